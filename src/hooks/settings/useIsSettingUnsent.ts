import type { ProfilePatch } from '@domain/members';
import type { WritePayload } from '@/data/writes';
import { useUnsentItems } from '@/hooks/outbox/useUnsentItems';

/** True while a change to this one setting is waiting in the Outbox. */
export function useIsSettingUnsent(setting: keyof ProfilePatch): boolean {
  return useUnsentItems().some(
    ({ kind, payload, state }) =>
      kind === 'updateProfile' &&
      state !== 'refused' &&
      setting in (payload as WritePayload<'updateProfile'>).patch,
  );
}
