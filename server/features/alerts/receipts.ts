import { randomUUID } from 'node:crypto';

import type { Alert, AlertAcknowledgement, AlertReceipt } from '@domain/alerts';
import type { Page, PageQuery } from '@domain/fields';
import { clampTimestamp } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext, ReadContext, WriteContext } from '@server/core/context';
import { createPage } from '@server/core/pages';
import { getRow, selectRows } from '@server/core/rowReads';
import { insertRow, insertRows, updateRow } from '@server/core/rowWrites';

const ID_COUNTER_LENGTH = 6;

export function insertReceipts(
  context: WriteContext,
  { id, sent_by }: Alert,
  memberIds: readonly string[],
): void {
  // Ascending keys keep one alert's index entries on adjacent pages.
  const idPrefix = randomUUID().slice(0, -ID_COUNTER_LENGTH);
  insertRows(
    context,
    'alert_receipts',
    [...memberIds].sort().map((member_id, index) => ({
      acknowledged_at: null,
      alert_id: id,
      id: idPrefix + index.toString(16).padStart(ID_COUNTER_LENGTH, '0'),
      member_id,
    })),
  );
  insertRow(context, 'alert_tallies', { id, recipient_count: memberIds.length, sent_by });
}

/** Unacknowledged receipts first. */
export function listReceipts(
  context: ReadContext,
  alertId: string,
  { after = '', limit }: PageQuery,
): Page<AlertReceipt> {
  const cursorSql = '(acknowledged_at IS NOT NULL) || member_id';
  const receipts = selectRows(
    context,
    'alert_receipts',
    `WHERE alert_id = ? AND ${cursorSql} > ? ORDER BY ${cursorSql} LIMIT ?`,
    getRow(context, 'alerts', alertId).id,
    after,
    limit + 1,
  );
  return createPage(
    receipts,
    limit,
    ({ acknowledged_at, member_id }) => `${Number(acknowledged_at !== null)}${member_id}`,
  );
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
  if (receipt.acknowledged_at !== null) {
    return receipt;
  }
  const { acknowledged_count } = getRow(context, 'alert_tallies', alertId);
  updateRow(context, 'alert_tallies', alertId, { acknowledged_count: acknowledged_count + 1 });
  const { sent_at } = getRow(context, 'alerts', alertId);
  return updateRow(context, 'alert_receipts', receipt.id, {
    acknowledged_at: clampTimestamp(at, sent_at, context.now),
  });
}
