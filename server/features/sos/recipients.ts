import { listParticipantIds } from '@domain/rollCalls';
import type { Sos } from '@domain/sos';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

/** The participants of each open operation that the sender has accepted, even if they have left it. */
export function resolveRecipients(
  context: ReadContext,
  senderId: string,
): Pick<Sos, 'operation_ids' | 'recipient_ids'> {
  const operationIds = context.db.queryColumn<string>(
    `SELECT id FROM operations WHERE status = 'open' AND EXISTS (
       SELECT 1 FROM engagements
       WHERE member_id = ? AND operation_id = operations.id AND accepted_at IS NOT NULL
     )`,
    senderId,
  );
  const memberIds = operationIds.flatMap((operationId) =>
    listParticipantIds(selectRows(context, 'engagements', 'WHERE operation_id = ?', operationId)),
  );
  return { operation_ids: operationIds, recipient_ids: [...new Set([senderId, ...memberIds])] };
}

export const addJoiningRecipient = defineChangeHandler('engagements', (context, { row }) => {
  const { member_id, operation_id, state } = row;
  if (state !== 'accepted' || operation_id === null) {
    return;
  }
  for (const sos of selectRows(context, 'sos', 'WHERE cleared_at IS NULL')) {
    if (sos.operation_ids.includes(operation_id) && !sos.recipient_ids.includes(member_id)) {
      updateRow(context, 'sos', sos.id, { recipient_ids: [...sos.recipient_ids, member_id] });
    }
  }
});
