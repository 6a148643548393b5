import { buildBackupPosition, type BackupRequest } from '@domain/backupRequests';
import { FIX_RETENTION_MS, type FixInput, type PositionFix } from '@domain/fixes';
import { HOUR_MS, toTimestamp } from '@domain/time';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { MemberWriteContext, WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { findRow, getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';

import { storeConsentedFix } from '../fixes/intake';

/** The attached fix if it passes the consent rule, otherwise the fix behind the caller's marker. */
export function resolveRequesterFix(
  context: MemberWriteContext,
  attachedFix: FixInput | null | undefined,
): null | PositionFix {
  const { caller, db } = context;
  const attachedAt = attachedFix ? storeConsentedFix(context, attachedFix)?.recorded_at : null;
  const recordedAt = attachedAt ?? findRow(context, 'units', caller.id)?.recorded_at;
  if (!recordedAt) {
    return null;
  }
  // Not an equality: for a fix dated in the future, the unit holds the time of arrival.
  const fix = db.queryRow<PositionFix>(
    'SELECT * FROM fixes WHERE member_id = ? AND recorded_at >= ? ORDER BY recorded_at LIMIT 1',
    caller.id,
    recordedAt,
  );
  return fix ?? null;
}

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
    writeAsSystem(services, orgId, (context) => {
      const expiredRequests = selectRows(
        context,
        'backup_requests',
        `WHERE position_source = 'fix'
           AND (SELECT ended_at FROM engagements WHERE id = position_engagement_id) < ?`,
        toTimestamp(services.clock.now() - FIX_RETENTION_MS),
      );
      resetPositionsToTarget(context, expiredRequests);
    }),
};
