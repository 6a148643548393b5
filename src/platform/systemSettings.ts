type SettingsPage = 'battery' | 'clock' | 'connection' | 'notifications';

export interface SystemSettings {
  /** Resolves null on a system without per-app battery optimization. */
  isBatteryOptimized: () => Promise<boolean | null>;
  /** Has an entry for each page of the system settings that an app can open. */
  openerByPage: Partial<Record<SettingsPage, () => Promise<void>>>;
}
