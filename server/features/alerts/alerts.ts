import { randomUUID } from 'node:crypto';

import {
  buildAlert,
  type Alert,
  type AlertAcknowledgement,
  type AlertInput,
  type AlertReceipt,
} from '@domain/alerts';
import { clampTimestamp } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext, ReadContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';

/** Dispatchers read every alert, but are recipients of a team's only if they belong to that team. */
function listRecipientIds({ db }: ReadContext, { sent_by, team_id }: Alert): string[] {
  return db.queryColumn<string>(
    `SELECT id FROM members
     WHERE status = 'active' AND id <> @sent_by AND (@team_id IS NULL OR team_id = @team_id)`,
    { sent_by, team_id },
  );
}

export function sendAlert(context: MemberWriteContext, input: AlertInput): Alert | Created<Alert> {
  return createRowOnce(context, 'alerts', { authorColumn: 'sent_by', id: input.id }, () => {
    const team = input.team_id ? getRow(context, 'teams', input.team_id, 'team_id') : undefined;
    const alert = insertRow(
      context,
      'alerts',
      buildAlert({ ...input, team_id: team?.id }, context.caller, context.now),
    );
    for (const member_id of listRecipientIds(context, alert)) {
      insertRow(context, 'alert_receipts', { alert_id: alert.id, id: randomUUID(), member_id });
    }
    return alert;
  });
}

export function acknowledgeAlert(
  context: MemberWriteContext,
  alertId: string,
  { at = context.now }: AlertAcknowledgement,
): AlertReceipt {
  const condition = 'WHERE alert_id = ? AND member_id = ?';
  const [receipt] = selectRows(context, 'alert_receipts', condition, alertId, context.caller.id);
  if (receipt === undefined) {
    throw new ApiError('not_found', `No alert with id ${alertId} is addressed to the caller`);
  }
  const { sent_at } = getRow(context, 'alerts', alertId);
  return updateRow(context, 'alert_receipts', receipt.id, {
    acknowledged_at: receipt.acknowledged_at ?? clampTimestamp(at, sent_at, context.now),
  });
}
