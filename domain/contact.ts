import { z } from 'zod';

import { nullableTimestampSchema } from './fields';
import { MINUTE_MS } from './time';

export const DEVICE_REPORT_INTERVAL_MS = MINUTE_MS;
export const CONTACT_TIMEOUT_MS = 5 * MINUTE_MS;
const LOW_BATTERY_PERCENT = 20;

const batterySchema = z.object({ is_charging: z.boolean(), percent: z.int().min(0).max(100) });
export type Battery = z.output<typeof batterySchema>;

export const deviceReportSchema = z.object({
  battery: batterySchema
    .nullable()
    .default(null)
    .describe('Null on a device that does not expose its battery.'),
  gps: z
    .enum(['ok', 'searching', 'inaccurate', 'unavailable', 'storage_full', 'off'])
    .describe('`off` means that the permission does not allow a location watch at the moment.'),
  permission: z.enum(['background', 'foreground', 'denied', 'undetermined']),
});
export type DeviceReport = z.output<typeof deviceReportSchema>;

export const deviceReportResultSchema = z
  .object({ is_stored: z.boolean() })
  .meta({ id: 'DeviceReportResult' });
export type DeviceReportResult = z.output<typeof deviceReportResultSchema>;

/** The contacts of one interval that no `fix` frame implies. */
export type ContactFrame = [unitNumber: number, contactAtMs: number, report: DeviceReport | null][];

export const unitContactSchema = z.object({
  contact_at: nullableTimestampSchema.describe(
    'When the last fix or device report arrived. Null while the member is not sharing.',
  ),
  device_report: deviceReportSchema
    .required()
    .nullable()
    .describe('Null while the member is not sharing.'),
});
export type UnitContact = z.output<typeof unitContactSchema>;

/** `level` is a fraction from 0 to 1. Systems report an unknown level as a negative number. */
export function toBattery(level: number, isCharging: boolean): Battery | null {
  return level < 0 ? null : { is_charging: isCharging, percent: Math.round(level * 100) };
}

export function isBatteryLow({ is_charging, percent }: Battery): boolean {
  return !is_charging && percent <= LOW_BATTERY_PERCENT;
}
