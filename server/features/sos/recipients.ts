import type { Sos } from '@domain/sos';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

/** Everyone who accepted one of the sender's open operations or a task in it, finished or not. */
export function resolveRecipients(
  { db }: ReadContext,
  senderId: string,
): Pick<Sos, 'operation_ids' | 'recipient_ids'> {
  const operationIds = db.queryColumn<string>(
    `SELECT id FROM operations WHERE status = 'open' AND EXISTS (
       SELECT 1 FROM engagements
       WHERE member_id = ? AND operation_id = operations.id AND accepted_at IS NOT NULL
     )`,
    senderId,
  );
  const memberIds = operationIds.flatMap((operationId) =>
    db.queryColumn<string>(
      `SELECT member_id FROM engagements
       WHERE operation_id = ? AND accepted_at IS NOT NULL AND end_reason IS NOT 'left'`,
      operationId,
    ),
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
