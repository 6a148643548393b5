import { FIX_RETENTION_MS } from '@domain/fixes';
import { buildSosPosition, getSosTopic } from '@domain/sos';
import { HOUR_MS, toTimestamp } from '@domain/time';
import { UPDATE_BATCH_SIZE, writeInBatches } from '@server/core/batches';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { Job } from '@server/core/jobs';
import { selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { withdrawPush } from '../pushes/sendPush';

/** Erases the position, and the push because it contains the sender's name. */
export const eraseSosOnAccountDeletion = defineChangeHandler('members', (context, { row }) => {
  if (row.deleted_at === null) {
    return;
  }
  for (const { id } of selectRows(context, 'sos', 'WHERE member_id = ?', row.id)) {
    updateRow(context, 'sos', id, buildSosPosition(null));
    withdrawPush(context, getSosTopic(id));
  }
});

export const sosRetentionJob: Job = {
  name: 'clear-expired-sos-positions',
  intervalMs: HOUR_MS,
  run: (services, orgId) =>
    writeInBatches(services, orgId, (context) => {
      const expiredRows = selectRows(
        context,
        'sos',
        `WHERE (SELECT ended_at FROM engagements WHERE id = position_engagement_id) < ?
         LIMIT ${UPDATE_BATCH_SIZE}`,
        toTimestamp(services.clock.now() - FIX_RETENTION_MS),
      );
      for (const { id } of expiredRows) {
        updateRow(context, 'sos', id, buildSosPosition(null));
      }
      return expiredRows.length;
    }),
};
