import { getSosTopic, listCoveredSos, type Sos } from '@domain/sos';
import { toTimestamp } from '@domain/time';
import { selectRow, selectRows } from '@/store/selectors/rows';
import { sosActions } from '@/store/slices/sos';

import { createSwitchTimestamp, requestMissingLocation } from '../sharingConsent';
import type { Runtime } from '../types';

function getSenderName({ store }: Runtime, { member_id }: Sos): string {
  return selectRow(store.getState(), 'members', member_id)?.full_name ?? '';
}

export function raiseSos({ clock, platform, sessions }: Runtime): Promise<void> {
  const { outbox, tracker } = sessions.getSession();
  const input = {
    at: toTimestamp(clock.now()),
    // Without a fresh fix, as indoors, the server attaches the unit's last position.
    fix: tracker.findLatestFix() ?? undefined,
    id: platform.device.createUuid(),
  };
  return outbox.enqueueWrite('raiseSos', input, '');
}

/** Creates and accepts an SOS task, and turns sharing on. */
export async function shareSosPosition(runtime: Runtime, { id }: Sos): Promise<void> {
  const { platform, sessions, store } = runtime;
  const { memberId, outbox } = sessions.getSession();
  const sharing = {
    at: createSwitchTimestamp(runtime),
    device_id: store.getState().session.deviceId,
    engagement_id: platform.device.createUuid(),
    task_id: platform.device.createUuid(),
  };
  await outbox.enqueueWrite('shareSosPosition', { id, memberId, sharing }, '');
  void requestMissingLocation(runtime);
}

/** Closes the prompt and its notification on this device. The SOS stays open. */
export function dismissSosPrompt({ sessions, store }: Runtime, { id }: Sos): Promise<void> {
  store.dispatch(sosActions.promptDismissed(id));
  return sessions.getSession().pushInbox.dismissTopic(getSosTopic(id));
}

export async function acknowledgeSos(runtime: Runtime, sos: Sos): Promise<void> {
  const { outbox } = runtime.sessions.getSession();
  // First, so that a device that cannot store the write is not blocked by the prompt.
  await dismissSosPrompt(runtime, sos);
  await outbox.enqueueWrite('acknowledgeSos', { id: sos.id }, getSenderName(runtime, sos));
}

/** One write for each covered SOS, because unsent ones can reach the server in any order. */
export async function clearSos(runtime: Runtime, sos: Sos): Promise<void> {
  const { memberId, outbox } = runtime.sessions.getSession();
  const at = toTimestamp(runtime.clock.now());
  const isWithdrawal = sos.member_id === memberId;
  const payloads = listCoveredSos(sos, selectRows(runtime.store.getState(), 'sos')).map(
    ({ id }) => ({ at, id, isWithdrawal }),
  );
  await outbox.enqueueWrites('clearSos', payloads, getSenderName(runtime, sos));
}
