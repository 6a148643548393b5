import { FIX_RETENTION_MS } from '@domain/fixes';
import { HOUR_MS, toTimestamp } from '@domain/time';
import { UPDATE_BATCH_SIZE, writeInBatches } from '@server/core/batches';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { updateRow } from '@server/core/rowWrites';

function clearPositions(context: WriteContext, reportIds: readonly string[]): void {
  for (const id of reportIds) {
    updateRow(context, 'reports', id, { lat: null, lng: null, position_engagement_id: null });
  }
}

export const clearDeletedMemberPositions = defineChangeHandler('members', (context, { row }) => {
  if (row.deleted_at) {
    const reportIds = context.db.queryColumn<string>(
      'SELECT id FROM reports WHERE position_engagement_id IS NOT NULL AND author_id = ?',
      row.id,
    );
    clearPositions(context, reportIds);
  }
});

export const positionRetentionJob: Job = {
  name: 'clear-expired-report-positions',
  intervalMs: HOUR_MS,
  run: (services, orgId) =>
    writeInBatches(services, orgId, (context) => {
      const reportIds = context.db.queryColumn<string>(
        `SELECT id FROM reports
         WHERE position_engagement_id IS NOT NULL
           AND (SELECT ended_at FROM engagements WHERE id = position_engagement_id) < ?
         LIMIT ${UPDATE_BATCH_SIZE}`,
        toTimestamp(services.clock.now() - FIX_RETENTION_MS),
      );
      clearPositions(context, reportIds);
      return reportIds.length;
    }),
};
