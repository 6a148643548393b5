import { buildSosPosition, getSosTopic, type Sos } from '@domain/sos';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { definePositionRetentionJob } from '../fixes/copiedPositions';
import { withdrawPush } from '../pushes/sendPush';

function clearPosition(context: WriteContext, { id }: Sos): void {
  updateRow(context, 'sos', id, buildSosPosition(null));
}

/** Erases the position, and the push because it contains the sender's name. */
export const eraseSosOnAccountDeletion = defineChangeHandler('members', (context, { row }) => {
  if (row.deleted_at === null) {
    return;
  }
  for (const sos of selectRows(context, 'sos', 'WHERE member_id = ?', row.id)) {
    clearPosition(context, sos);
    withdrawPush(context, getSosTopic(sos.id));
  }
});

export const sosRetentionJob = definePositionRetentionJob('sos', clearPosition);
