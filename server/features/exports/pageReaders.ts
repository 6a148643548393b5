import path from 'node:path';

import type { Page, PageQuery } from '@domain/fields';
import type { RowByCollection } from '@domain/sync';
import type { ReadContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { getPhotoDirectory } from '@server/dataDirectory';

import { getPhotoFileName } from '../photos/photoRows';
import { listTimelineEntries } from '../timeline/entries';
import { listOperationFixes } from '../timeline/operationFixes';
import type { ExportRows, ReportWithPhotos, SharingPause, TrackPoint } from './types';

type PageReader<Row> = (context: ReadContext, operationId: string, query: PageQuery) => Page<Row>;

/** Reads oldest first. `next` is the id of the page's last row. */
function createCollectionReader<Name extends 'engagements' | 'reports' | 'tasks'>(
  name: Name,
  timeColumn: keyof RowByCollection[Name] & string,
): PageReader<RowByCollection[Name]> {
  return (context, operationId, { after = '', limit }) => {
    const items = selectRows(
      context,
      name,
      `WHERE operation_id = @operationId
         AND (${timeColumn}, id) > (coalesce((SELECT ${timeColumn} FROM ${name} WHERE id = @after), ''), @after)
       ORDER BY ${timeColumn}, id LIMIT @limit`,
      { after, limit, operationId },
    );
    return { items, next: items[limit - 1]?.id ?? null };
  };
}

const listReports = createCollectionReader('reports', 'created_at');

const listReportsWithPhotos: PageReader<ReportWithPhotos> = (context, operationId, query) => {
  const directory = getPhotoDirectory(context.services.config, context.orgId);
  const getFilePath = (photoPath: string): string =>
    path.join(directory, getPhotoFileName(context, path.posix.basename(photoPath)));
  const { items, next } = listReports(context, operationId, query);
  return {
    items: items.map((report) => ({
      ...report,
      photoFilePaths: report.photo_paths.map(getFilePath),
    })),
    next,
  };
};

const listTrackPoints: PageReader<TrackPoint> = (context, operationId, query) => {
  const { items, next } = listOperationFixes(context, operationId, query);
  return {
    items: items.map(({ lat, lng, member_id, recorded_at }) => ({
      lat,
      lng,
      member_id,
      recorded_at,
    })),
    next,
  };
};

const listSharingPauses: PageReader<SharingPause> = (context, operationId) => {
  const { closed_at, opened_at } = getRow(context, 'operations', operationId);
  const items = context.db.queryRows<SharingPause>(
    'SELECT member_id, started_at FROM sharing_pauses WHERE started_at BETWEEN ? AND ?',
    opened_at,
    closed_at ?? context.now,
  );
  return { items, next: null };
};

export const PAGE_READERS: { [Name in keyof ExportRows]: PageReader<ExportRows[Name][number]> } = {
  engagements: createCollectionReader('engagements', 'offered_at'),
  entries: listTimelineEntries,
  pauses: listSharingPauses,
  points: listTrackPoints,
  reports: listReportsWithPhotos,
  tasks: createCollectionReader('tasks', 'created_at'),
};
