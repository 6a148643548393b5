import { getSosTopic, type Sos } from '@domain/sos';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';

import { definePositionRetentionJob, eraseCopiedPositions } from '../fixes/copiedPositions';
import { withdrawPush } from '../pushes/sendPush';

/** Erases the position, and the push because it contains the sender's name. */
export const eraseSosOnAccountDeletion = defineChangeHandler('members', (context, { row }) => {
  if (row.deleted_at === null) {
    return;
  }
  const memberSos = selectRows(context, 'sos', 'WHERE member_id = ?', row.id);
  eraseCopiedPositions(context, 'sos', memberSos);
  for (const { id } of memberSos) {
    withdrawPush(context, getSosTopic(id));
  }
});

/** A withdrawal of consent deletes a fix, but leaves its copy in an SOS that is still open. */
export function eraseWithdrawnPosition(context: WriteContext, sos: Sos): void {
  const { member_id, position_recorded_at } = sos;
  const sql = 'SELECT 1 FROM fixes WHERE member_id = ? AND recorded_at = ?';
  if (position_recorded_at && !context.db.queryValue(sql, member_id, position_recorded_at)) {
    eraseCopiedPositions(context, 'sos', [sos]);
  }
}

export const sosRetentionJob = definePositionRetentionJob('sos');
