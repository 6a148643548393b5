import type { Locale, ProfilePatch } from '@domain/members';
import { deviceStatusActions } from '@/store/slices/deviceStatus';
import { preferencesActions } from '@/store/slices/preferences';

import { createSwitchTimestamp, requestLocationPermission } from '../sharingConsent';
import type { Runtime } from '../types';

export { startLocationRequest } from '../sharingConsent';

function updateProfile({ sessions }: Runtime, patch: ProfilePatch): Promise<void> {
  const { memberId, outbox } = sessions.getSession();
  return outbox.enqueueWrite('updateProfile', { memberId, patch }, '');
}

export function setSharingEnabled(runtime: Runtime, isEnabled: boolean): Promise<void> {
  return updateProfile(runtime, {
    at: createSwitchTimestamp(runtime),
    sharing_enabled: isEnabled,
  });
}

export function setOnDuty(runtime: Runtime, isOnDuty: boolean): Promise<void> {
  return updateProfile(runtime, { on_duty: isOnDuty });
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
