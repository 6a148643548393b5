import type { Locale, ProfilePatch } from '@domain/members';
import { toTimestamp } from '@domain/time';
import { deviceStatusActions } from '@/store/slices/deviceStatus';
import { preferencesActions } from '@/store/slices/preferences';

import type { Runtime } from '../createRuntime';

function updateProfile({ sessions }: Runtime, patch: ProfilePatch): Promise<void> {
  const { memberId, outbox } = sessions.getSession();
  return outbox.enqueueWrite('updateProfile', { memberId, patch }, '');
}

export function setSharingEnabled(runtime: Runtime, isEnabled: boolean): Promise<void> {
  return updateProfile(runtime, {
    at: toTimestamp(runtime.clock.now()),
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

export async function requestLocationPermission({ platform, store }: Runtime): Promise<void> {
  const locationPermission = await platform.permissions.requestLocationPermission();
  store.dispatch(deviceStatusActions.changed({ locationPermission }));
}
