import {
  buildBackupRequest,
  createCancellationPatch,
  findBackupRequestError,
  type BackupRequest,
  type BackupRequestInput,
} from '@domain/backupRequests';
import { clampTimestamp } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { MemberWriteContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';
import { getVisibleRow } from '@server/core/visibleRows';

import { resolveMemberFix } from '../fixes/attachedFix';

export function requestBackup(
  context: MemberWriteContext,
  input: BackupRequestInput,
): BackupRequest | Created<BackupRequest> {
  const { at = context.now, id } = input;
  return createRowOnce(context, 'backup_requests', { authorColumn: 'requester_id', id }, () => {
    const task = getVisibleRow(context, 'tasks', input.task_id, 'task_id');
    if (task.assignee_id !== context.caller.id) {
      throw new ApiError('forbidden', `Only the assignee of task ${task.id} can request backup`);
    }
    if (task.sos_id !== null) {
      throw new ApiError('forbidden', `SOS task ${task.id} has no target for backup`, 'task_id');
    }
    const errorCode = findBackupRequestError(task);
    if (errorCode !== null) {
      const message = `Task ${task.id} is ${task.status}, expected accepted, en_route or on_scene`;
      throw new ApiError(errorCode, message, 'task_id');
    }
    const fix = resolveMemberFix(context, context.caller.id, input.fix);
    const createdAt = clampTimestamp(at, task.created_at, context.now);
    const request = buildBackupRequest({ ...input, fix }, task, createdAt);
    return insertRow(context, 'backup_requests', request);
  });
}

/** Linked tasks continue: standing a member down is a dispatcher's separate decision. */
export function cancelBackupRequest(context: MemberWriteContext, id: string): BackupRequest {
  // A request is visible to exactly those who may cancel it: its requester and dispatchers.
  const request = getVisibleRow(context, 'backup_requests', id);
  if (request.status === 'cancelled') {
    return request;
  }
  const patch = createCancellationPatch(context.caller.id, context.now);
  return updateRow(context, 'backup_requests', id, patch);
}

export const cancelRequestsOnOperationClose = defineChangeHandler(
  'operations',
  (context, { row }) => {
    if (row.status !== 'closed') {
      return;
    }
    const patch = createCancellationPatch(context.caller?.id ?? null, context.now);
    const condition = "WHERE status = 'open' AND operation_id = ?";
    for (const { id } of selectRows(context, 'backup_requests', condition, row.id)) {
      updateRow(context, 'backup_requests', id, patch);
    }
  },
);
