import { z } from 'zod';

import type { Timestamp } from './fields';
import { MINUTE_MS } from './time';

export const DEVICE_REPORT_INTERVAL_MS = MINUTE_MS;
export const CONTACT_TIMEOUT_MS = 5 * MINUTE_MS;
const LOW_BATTERY_PERCENT = 20;

const batterySchema = z.object({ is_charging: z.boolean(), percent: z.int().min(0).max(100) });
export type Battery = z.output<typeof batterySchema>;

export const deviceReportSchema = z.object({
  /** Null on a device that does not expose its battery. */
  battery: batterySchema.nullable().default(null),
  /** `off` means that the permission does not allow a location watch at the moment. */
  gps: z.enum(['ok', 'searching', 'inaccurate', 'unavailable', 'storage_full', 'off']),
  permission: z.enum(['background', 'foreground', 'denied', 'undetermined']),
});
export type DeviceReport = z.output<typeof deviceReportSchema>;

/** The contacts of one interval that no `fix` frame implies. */
export type ContactFrame = [unitNumber: number, contactAtMs: number, report: DeviceReport | null][];

/** Every field is null while the member is not sharing. */
export interface UnitContact {
  /** When the last fix or device report arrived. */
  contact_at: null | Timestamp;
  device_report: DeviceReport | null;
}

/** `level` is a fraction from 0 to 1. Systems report an unknown level as a negative number. */
export function toBattery(level: number, isCharging: boolean): Battery | null {
  return level < 0 ? null : { is_charging: isCharging, percent: Math.round(level * 100) };
}

export function isBatteryLow({ is_charging, percent }: Battery): boolean {
  return !is_charging && percent <= LOW_BATTERY_PERCENT;
}
