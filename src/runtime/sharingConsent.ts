import type { Timestamp } from '@domain/fields';
import { toTimestamp } from '@domain/time';
import type { WritePayload } from '@/data/writes';
import { deviceStatusActions } from '@/store/slices/deviceStatus';

import type { Runtime } from './types';

/** Later than every queued switch, because the server ignores a switch-on that is not the newest. */
export function createSwitchTimestamp({ clock, store }: Runtime): Timestamp {
  const earliestTimesMs = store
    .getState()
    .outbox.items.filter(({ kind }) => kind === 'updateProfile')
    .flatMap(({ payload }) => (payload as WritePayload<'updateProfile'>).patch.at ?? [])
    .map((switchedAt) => Date.parse(switchedAt) + 1);
  return toTimestamp(Math.max(clock.now(), ...earliestTimesMs));
}

export async function requestLocationPermission({ platform, store }: Runtime): Promise<void> {
  const locationPermission = await platform.permissions.requestLocationPermission();
  store.dispatch(deviceStatusActions.changed({ locationPermission }));
}

/** On a phone, the system's prompt waits for the member's answer to our own disclosure. */
export async function startLocationRequest(runtime: Runtime): Promise<void> {
  if (runtime.platform.device.kind === 'phone') {
    runtime.store.dispatch(deviceStatusActions.changed({ isLocationDisclosurePending: true }));
  } else {
    await requestLocationPermission(runtime);
  }
}

/** Both phone systems can also prompt to raise an approximate location to a precise one. */
export async function requestMissingLocation(runtime: Runtime): Promise<void> {
  const grants = await runtime.platform.permissions.getLocationGrants();
  const isApproximate = grants !== null && grants.foreground && !grants.precise;
  if (
    isApproximate ||
    runtime.store.getState().deviceStatus.locationPermission === 'undetermined'
  ) {
    await startLocationRequest(runtime);
  }
}
