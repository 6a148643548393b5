import { toBattery, type Battery } from '@domain/contact';

/** The Battery Status API, which only Chromium implements and TypeScript's DOM types omit. */
interface BatteryNavigator extends Navigator {
  getBattery?: () => Promise<{ charging: boolean; level: number }>;
}

export async function readBrowserBattery(): Promise<Battery | null> {
  const manager = await (navigator as BatteryNavigator).getBattery?.();
  return manager ? toBattery(manager.level, manager.charging) : null;
}
