import { getTarget, type Coordinates } from '@domain/geo';
import { toPhotoPath } from '@domain/photos';
import {
  findReportCoordinates,
  resolveReportPosition,
  type Report,
  type ReportInput,
} from '@domain/reports';
import { ApiError } from '@server/core/apiError';
import type { MemberReadContext, MemberWriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';
import { getVisibleRow } from '@server/core/visibleRows';

import { storeConsentedFix } from '../fixes/intake';
import { attachOwnPhotos } from '../photos/photoRows';

/** The operation may be closed: a report written offline can arrive after that. */
function findTarget(
  context: MemberReadContext,
  { operation_id, task_id }: ReportInput,
): Coordinates | null {
  if (operation_id) {
    return getTarget(getRow(context, 'operations', operation_id, 'operation_id'));
  }
  const task = task_id ? getVisibleRow(context, 'tasks', task_id, 'task_id') : null;
  return task && !task.sos_id ? getTarget(task) : null;
}

export function createReport(
  context: MemberWriteContext,
  input: ReportInput,
): Created<Report> | Report {
  const { at, body, fix, id, operation_id, photo_ids } = input;
  return createRowOnce(context, 'reports', { authorColumn: 'author_id', id }, () => {
    attachOwnPhotos(context, photo_ids);
    return insertRow(context, 'reports', {
      ...resolveReportPosition({
        fix: fix && storeConsentedFix(context, fix),
        pin: findReportCoordinates(input),
        target: findTarget(context, input),
      }),
      author_id: context.caller.id,
      body,
      created_at: at && at < context.now ? at : context.now,
      id,
      operation_id,
      photo_paths: photo_ids.map(toPhotoPath),
    });
  });
}

export function moveReportPin(context: MemberWriteContext, id: string, pin: Coordinates): Report {
  if (getRow(context, 'reports', id).author_id !== context.caller.id) {
    throw new ApiError('forbidden', `Only the author of report ${id} may move its pin`);
  }
  return updateRow(context, 'reports', id, resolveReportPosition({ pin }));
}
