import { randomUUID } from 'node:crypto';

import {
  isLatestAnswer,
  type RollCallAnswerInput,
  type RollCallWithAnswers,
} from '@domain/rollCalls';
import { clampTimestamp } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { requireRole } from '@server/core/sessions';
import { getVisibleRow } from '@server/core/visibleRows';

import { listOpenSos, raiseSos } from '../sos/sos';
import { withdrawRollCallPush } from './rollCallPushes';
import { attachAnswers } from './rollCalls';

/** Also accepts an answer to a roll call that has ended, since it may be a call for help. */
export function answerRollCall(
  context: MemberWriteContext,
  id: string,
  { at = context.now, member_id = context.caller.id, ok, sos_id }: RollCallAnswerInput,
): RollCallWithAnswers {
  const { caller, now } = context;
  const isByRadio = member_id !== caller.id;
  if (isByRadio) {
    requireRole(caller, 'dispatcher');
  }
  const rollCall = getVisibleRow(context, 'roll_calls', id);
  const condition = 'WHERE roll_call_id = ? AND member_id = ?';
  const [answer] = selectRows(context, 'roll_call_answers', condition, id, member_id);
  if (answer === undefined) {
    throw new ApiError('not_found', `Roll call ${id} did not ask member ${member_id}`, 'member_id');
  }

  const answered_at = clampTimestamp(at, rollCall.started_at, now);
  if (isLatestAnswer(answer, answered_at)) {
    const recorded_by = isByRadio ? caller.id : null;
    updateRow(context, 'roll_call_answers', answer.id, { answered_at, ok, recorded_by });
    withdrawRollCallPush(context, id, member_id);
  }
  if (!ok && (sos_id !== undefined || listOpenSos(context, member_id).length === 0)) {
    raiseSos(context, { at: answered_at, id: sos_id ?? randomUUID(), memberId: member_id });
  }
  return attachAnswers(context, rollCall);
}
