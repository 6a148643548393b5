import type { RowByCollection } from '@domain/sync';
import { HOUR_MS } from '@domain/time';
import { UPDATE_BATCH_SIZE, writeInBatches } from '@server/core/batches';
import type { WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { selectRows } from '@server/core/rowReads';

import { getRetentionCutoff } from './retention';

/** Expires the positions copied from fixes. `clearPosition` must set `position_engagement_id` to null. */
export function definePositionRetentionJob<Name extends 'backup_requests' | 'reports' | 'sos'>(
  name: Name,
  clearPosition: (context: WriteContext, row: RowByCollection[Name]) => void,
): Job {
  return {
    name: `clear-expired-positions:${name}`,
    intervalMs: HOUR_MS,
    run: (services, orgId) =>
      writeInBatches(services, orgId, (context) => {
        const expiredRows = selectRows(
          context,
          name,
          `WHERE position_engagement_id IS NOT NULL
             AND (SELECT ended_at FROM engagements WHERE id = position_engagement_id) <= ?
           LIMIT ${UPDATE_BATCH_SIZE}`,
          getRetentionCutoff(context),
        );
        for (const row of expiredRows) {
          clearPosition(context, row);
        }
        return expiredRows.length;
      }),
  };
}
