import type { Timestamp } from '@domain/fields';
import type { Locale, ProfilePatch } from '@domain/members';
import { toTimestamp } from '@domain/time';
import type { WritePayload } from '@/data/writes';
import { deviceStatusActions } from '@/store/slices/deviceStatus';
import { preferencesActions } from '@/store/slices/preferences';

import type { Runtime } from '../types';

function updateProfile({ sessions }: Runtime, patch: ProfilePatch): Promise<void> {
  const { memberId, outbox } = sessions.getSession();
  return outbox.enqueueWrite('updateProfile', { memberId, patch }, '');
}

/** Later than every queued switch, because the server ignores a switch-on that is not the newest. */
function createSwitchTimestamp({ clock, store }: Runtime): Timestamp {
  const earliestTimesMs = store
    .getState()
    .outbox.items.filter(({ kind }) => kind === 'updateProfile')
    .flatMap(({ payload }) => (payload as WritePayload<'updateProfile'>).patch.at ?? [])
    .map((switchedAt) => Date.parse(switchedAt) + 1);
  return toTimestamp(Math.max(clock.now(), ...earliestTimesMs));
}

export function setSharingEnabled(runtime: Runtime, isEnabled: boolean): Promise<void> {
  return updateProfile(runtime, {
    at: createSwitchTimestamp(runtime),
    sharing_enabled: isEnabled,
  });
}

/** Takes over recording from the member's other device. */
export function shareFromThisDevice(runtime: Runtime): Promise<void> {
  return updateProfile(runtime, { sharing_device_id: runtime.store.getState().session.deviceId });
}

/** Also works while signed out. */
export async function setLocale(runtime: Runtime, locale: Locale): Promise<void> {
  runtime.store.dispatch(preferencesActions.changed({ locale }));
  if (runtime.sessions.findSession()) {
    await updateProfile(runtime, { locale });
  }
}

async function requestLocationPermission({ platform, store }: Runtime): Promise<void> {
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

export async function answerLocationDisclosure(
  runtime: Runtime,
  isAccepted: boolean,
): Promise<void> {
  const { isLocationDisclosurePending } = runtime.store.getState().deviceStatus;
  runtime.store.dispatch(deviceStatusActions.changed({ isLocationDisclosurePending: false }));
  if (isAccepted && isLocationDisclosurePending) {
    await requestLocationPermission(runtime);
  }
}
