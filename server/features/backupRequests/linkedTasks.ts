import { createAssignmentPatch, type BackupRequest } from '@domain/backupRequests';
import { ApiError } from '@server/core/apiError';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { OPEN_ENGAGEMENT_CONDITION } from '../engagements/endings';

/** A dispatcher may send more members than were requested, but none for a cancelled request. */
export function getAssignableRequest(context: ReadContext, id: string): BackupRequest {
  const field = 'backup_request_id';
  const request = getRow(context, 'backup_requests', id, field);
  if (request.status === 'cancelled') {
    throw new ApiError('backup_request_cancelled', `Backup request ${id} is cancelled`, field);
  }
  return request;
}

/** Follows engagements rather than tasks for `end_reason`: closing an operation reopens nothing. */
export const recountLinkedTasks = defineChangeHandler('engagements', (context, { row }) => {
  if (row.task_id === null || row.end_reason === 'operation_closed') {
    return;
  }
  const requestId = getRow(context, 'tasks', row.task_id).backup_request_id;
  if (requestId === null) {
    return;
  }
  const request = getRow(context, 'backup_requests', requestId);
  const taskIds = context.db.queryColumn<string>(
    `SELECT tasks.id FROM tasks CROSS JOIN engagements ON engagements.task_id = tasks.id
     WHERE tasks.backup_request_id = ?
       AND (${OPEN_ENGAGEMENT_CONDITION} OR end_reason = 'task_completed')`,
    requestId,
  );
  updateRow(context, 'backup_requests', requestId, createAssignmentPatch(request, taskIds.length));
});
