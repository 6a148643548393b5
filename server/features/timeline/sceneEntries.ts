import { defineChangeHandler } from '@server/core/changeHandlers';

import { appendEntry } from './entries';

const recordReport = defineChangeHandler('reports', (context, { previous, row }) => {
  if (previous === null) {
    appendEntry(context, row.operation_id, {
      count: row.photo_paths.length,
      kind: 'report_sent',
      member_id: row.author_id,
      occurred_at: row.created_at,
    });
  }
});

const recordMapFeature = defineChangeHandler('features', (context, { previous, row }) => {
  const update = row.deleted_at === null ? 'changed' : 'removed';
  appendEntry(context, row.operation_id, {
    kind: `${row.kind}_${previous === null ? 'added' : update}`,
    text: row.label,
  });
});

export const SCENE_HANDLERS = [recordReport, recordMapFeature];
