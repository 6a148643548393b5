import { MINUTE_MS } from '@domain/time';
import type { LocationGrants, LocationPermission } from '@/platform/location';
import type { NotificationPermission } from '@/platform/push';
import type { DeviceStatus } from '@/store/slices/deviceStatus';

const CHECK_NAMES = [
  'notifications',
  'location',
  'backgroundLocation',
  'preciseLocation',
  'battery',
  'connection',
  'clock',
] as const;

export type CheckName = (typeof CHECK_NAMES)[number];

export interface ReadinessCheck {
  name: CheckName;
  status: 'failed' | 'passed' | 'unknown';
}

/** A system value is undefined while it is being read, and null where the platform lacks it. */
interface DeviceState {
  clockOffsetMs: number;
  connection: DeviceStatus['connection'];
  isBatteryOptimized: boolean | null | undefined;
  locationGrants: LocationGrants | null | undefined;
  locationPermission: LocationPermission | undefined;
  notificationPermission: NotificationPermission | undefined;
}

const MAX_CLOCK_OFFSET_MS = 2 * MINUTE_MS;

function toStatus(isKnown: boolean, hasPassed: boolean): ReadinessCheck['status'] {
  if (!isKnown) {
    return 'unknown';
  }
  return hasPassed ? 'passed' : 'failed';
}

/** Lists the checks that apply to the platform, in display order. */
export function listReadinessChecks(state: DeviceState): ReadinessCheck[] {
  const { connection, isBatteryOptimized, locationGrants, locationPermission } = state;
  const getGrantStatus = (grant: keyof LocationGrants): null | ReadinessCheck['status'] =>
    locationGrants === null
      ? null
      : toStatus(locationGrants !== undefined, locationGrants?.[grant] === true);

  const statusByName = {
    backgroundLocation: getGrantStatus('background'),
    battery:
      isBatteryOptimized === null
        ? null
        : toStatus(isBatteryOptimized !== undefined, isBatteryOptimized === false),
    // The offset is current only while the server answers.
    clock: toStatus(connection === 'online', Math.abs(state.clockOffsetMs) <= MAX_CLOCK_OFFSET_MS),
    connection: toStatus(connection !== 'connecting', connection === 'online'),
    location:
      getGrantStatus('foreground') ??
      toStatus(locationPermission !== undefined, locationPermission === 'background'),
    notifications: toStatus(
      state.notificationPermission !== undefined,
      state.notificationPermission === 'granted',
    ),
    preciseLocation: getGrantStatus('precise'),
  };
  return CHECK_NAMES.flatMap((name) => {
    const status = statusByName[name];
    return status === null ? [] : [{ name, status }];
  });
}
