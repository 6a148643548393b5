import { buildBackupPosition, type BackupRequest } from '@domain/backupRequests';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { definePositionRetentionJob } from '../fixes/copiedPositions';

function resetPositionToTarget(context: WriteContext, { id, task_id }: BackupRequest): void {
  const task = getRow(context, 'tasks', task_id);
  updateRow(context, 'backup_requests', id, buildBackupPosition(task, null));
}

export const clearPositionsOnAccountDeletion = defineChangeHandler(
  'members',
  (context, { row }) => {
    if (row.deleted_at === null) {
      return;
    }
    const condition = 'WHERE position_engagement_id IS NOT NULL AND requester_id = ?';
    for (const request of selectRows(context, 'backup_requests', condition, row.id)) {
      resetPositionToTarget(context, request);
    }
  },
);

export const positionRetentionJob = definePositionRetentionJob(
  'backup_requests',
  resetPositionToTarget,
);
