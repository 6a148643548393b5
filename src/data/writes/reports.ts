import { UNSYNCED_SEQ } from '@domain/fields';
import { getTarget, type Coordinates } from '@domain/geo';
import { toPhotoPath } from '@domain/photos';
import { findReportCoordinates, resolveReportPosition, type ReportInput } from '@domain/reports';

import { patchReport, postReport } from '../services/reports';
import type { WriteDefinition } from './writeDefinition';

export const createReport: WriteDefinition<ReportInput> = {
  priority: 'normal',
  listChangedIds: ({ id }) => [id],
  listPhotoIds: ({ photo_ids }) => photo_ids,
  listReferencedIds: ({ fix, operation_id }) => [operation_id, fix?.engagement_id],
  hasCreatedRow: (rows, { id }) => id in rows.reports,
  sendWrite: async (api, input) => ({ reports: [await postReport(api, input)] }),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    const incident = rows.operations[input.operation_id ?? ''] ?? rows.tasks[input.task_id ?? ''];
    rows.reports[input.id] ??= {
      ...resolveReportPosition({
        fix: input.fix,
        pin: findReportCoordinates(input),
        target: incident && getTarget(incident),
      }),
      author_id: author.id,
      body: input.body,
      created_at: input.at ?? queuedAt,
      id: input.id,
      operation_id: input.operation_id ?? null,
      org_id: author.org_id,
      photo_paths: input.photo_ids.map(toPhotoPath),
      seq: UNSYNCED_SEQ,
    };
  },
};

export const moveReportPin: WriteDefinition<{ id: string; pin: Coordinates }> = {
  priority: 'normal',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id, pin }) => ({ reports: [await patchReport(api, id, pin)] }),
  applyOverlay: (rows, { id, pin }) => {
    Object.assign(rows.reports[id] ?? {}, resolveReportPosition({ pin }));
  },
};
