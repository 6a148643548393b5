import type { Report } from '@domain/reports';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { definePositionRetentionJob } from '../fixes/copiedPositions';

function clearPosition(context: WriteContext, { id }: Report): void {
  updateRow(context, 'reports', id, { lat: null, lng: null, position_engagement_id: null });
}

export const clearDeletedMemberPositions = defineChangeHandler('members', (context, { row }) => {
  if (row.deleted_at === null) {
    return;
  }
  const condition = 'WHERE position_engagement_id IS NOT NULL AND author_id = ?';
  for (const report of selectRows(context, 'reports', condition, row.id)) {
    clearPosition(context, report);
  }
});

export const positionRetentionJob = definePositionRetentionJob('reports', clearPosition);
