import type { Operation } from '@domain/operations';
import type { RollCallAnswer } from '@domain/rollCalls';
import { createLaterTimestamp, toTimestamp } from '@domain/time';
import { selectRow, selectRows } from '@/store/selectors/rows';

import type { Runtime } from '../types';
import { raiseSos } from './sos';

export function startRollCall(
  { platform, sessions }: Runtime,
  { id, title }: Operation,
): Promise<void> {
  const input = { id: platform.device.createUuid(), operation_id: id };
  return sessions.getSession().outbox.enqueueWrite('startRollCall', input, title);
}

/** Resolves with the id of the member's open SOS. */
async function raiseOwnSos(runtime: Runtime, memberId: string): Promise<string | undefined> {
  await raiseSos(runtime);
  return selectRows(runtime.store.getState(), 'sos').find(
    ({ cleared_at, member_id }) => member_id === memberId && cleared_at === null,
  )?.id;
}

/** The member's own call for help is queued as an SOS first. The server raises one heard by radio. */
export async function answerRollCall(
  runtime: Runtime,
  { answered_at, id, member_id, roll_call_id }: RollCallAnswer,
  ok: boolean,
): Promise<void> {
  const { clock, sessions, store } = runtime;
  const { memberId, outbox } = sessions.getSession();
  const at =
    answered_at === null
      ? toTimestamp(clock.now())
      : createLaterTimestamp(answered_at, clock.now());
  const sos_id = !ok && member_id === memberId ? await raiseOwnSos(runtime, memberId) : undefined;
  await outbox.enqueueWrite(
    'answerRollCall',
    { answerId: id, input: { at, member_id, ok, sos_id }, rollCallId: roll_call_id },
    selectRow(store.getState(), 'members', member_id)?.full_name ?? '',
  );
}
