import { buildBackupPosition, type BackupRequest } from '@domain/backupRequests';
import { FIX_RETENTION_MS } from '@domain/fixes';
import { HOUR_MS, toTimestamp } from '@domain/time';
import { UPDATE_BATCH_SIZE, writeInBatches } from '@server/core/batches';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

function resetPositionsToTarget(context: WriteContext, requests: readonly BackupRequest[]): void {
  for (const { id, task_id } of requests) {
    const task = getRow(context, 'tasks', task_id);
    updateRow(context, 'backup_requests', id, buildBackupPosition(task, null));
  }
}

export const clearPositionsOnAccountDeletion = defineChangeHandler(
  'members',
  (context, { row }) => {
    if (row.deleted_at !== null) {
      const condition = "WHERE requester_id = ? AND position_source = 'fix'";
      resetPositionsToTarget(context, selectRows(context, 'backup_requests', condition, row.id));
    }
  },
);

export const positionRetentionJob: Job = {
  name: 'clear-expired-backup-request-positions',
  intervalMs: HOUR_MS,
  run: (services, orgId) =>
    writeInBatches(services, orgId, (context) => {
      const expiredRequests = selectRows(
        context,
        'backup_requests',
        `WHERE position_source = 'fix'
           AND (SELECT ended_at FROM engagements WHERE id = position_engagement_id) < ?
         LIMIT ${UPDATE_BATCH_SIZE}`,
        toTimestamp(services.clock.now() - FIX_RETENTION_MS),
      );
      resetPositionsToTarget(context, expiredRequests);
      return expiredRequests.length;
    }),
};
