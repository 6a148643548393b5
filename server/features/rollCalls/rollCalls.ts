import { randomUUID } from 'node:crypto';

import {
  buildRollCall,
  listParticipantIds,
  type RollCall,
  type RollCallInput,
  type RollCallWithAnswers,
} from '@domain/rollCalls';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type {
  MemberReadContext,
  MemberWriteContext,
  ReadContext,
  WriteContext,
} from '@server/core/context';
import { selectRows } from '@server/core/rowReads';
import { Created, createRowOnce, insertRow, insertRows, updateRow } from '@server/core/rowWrites';
import { selectAudienceRows } from '@server/core/visibleRows';

import { getOpenOperation } from '../operations/operations';
import { pushRollCall, withdrawRollCallPush } from './rollCallPushes';

export function listActiveParticipantIds(context: ReadContext, operationId: string): string[] {
  const condition = `WHERE operation_id = ?
    AND EXISTS (SELECT 1 FROM members WHERE id = engagements.member_id AND status = 'active')`;
  return listParticipantIds(selectRows(context, 'engagements', condition, operationId));
}

export function attachAnswers(context: MemberReadContext, rollCall: RollCall): RollCallWithAnswers {
  const filter = { condition: 'roll_call_id = ?', parameters: [rollCall.id] };
  return { ...rollCall, answers: selectAudienceRows(context, 'roll_call_answers', filter) };
}

function endOpenRollCall(context: WriteContext, operationId: string): void {
  const condition = 'WHERE operation_id = ? AND ended_at IS NULL';
  for (const { id } of selectRows(context, 'roll_calls', condition, operationId)) {
    updateRow(context, 'roll_calls', id, { ended_at: context.now });
    withdrawRollCallPush(context, id);
  }
}

/** Supersedes the operation's open roll call. */
export function insertRollCall(
  context: MemberWriteContext,
  fields: Pick<RollCall, 'alert_id' | 'id' | 'operation_id'>,
  memberIds: readonly string[],
): RollCall {
  endOpenRollCall(context, fields.operation_id);
  const rollCall = insertRow(
    context,
    'roll_calls',
    buildRollCall(fields, context.caller, context.now),
  );
  insertRows(
    context,
    'roll_call_answers',
    memberIds.map((member_id) => ({
      answered_at: null,
      id: randomUUID(),
      member_id,
      ok: null,
      recorded_by: null,
      roll_call_id: rollCall.id,
    })),
  );
  pushRollCall(context, rollCall, memberIds);
  return rollCall;
}

export function startRollCall(
  context: MemberWriteContext,
  { id, operation_id }: RollCallInput,
): Created<RollCallWithAnswers> | RollCallWithAnswers {
  const result = createRowOnce(context, 'roll_calls', { authorColumn: 'started_by', id }, () => {
    const operation = getOpenOperation(context, operation_id, 'operation_id');
    const memberIds = listActiveParticipantIds(context, operation.id);
    return insertRollCall(context, { alert_id: null, id, operation_id }, memberIds);
  });
  return result instanceof Created
    ? new Created(attachAnswers(context, result.row))
    : attachAnswers(context, result);
}

export const endRollCallOnClose = defineChangeHandler('operations', (context, { row }) => {
  if (row.status === 'closed') {
    endOpenRollCall(context, row.id);
  }
});
