import {
  createStatusPatch,
  findStatusChangeError,
  type StatusChange,
  type Task,
} from '@domain/tasks';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { requireRole } from '@server/core/sessions';
import { getVisibleRow } from '@server/core/visibleRows';
import type { Caller } from '@server/db/unscoped';

import { endEngagements, listOpenEngagements } from '../engagements/endings';

function requireStatusPermission(caller: Caller, task: Task, status: StatusChange['status']): void {
  const isAssignee = task.assignee_id === caller.id;
  if (status === 'cancelled' || !isAssignee) {
    requireRole(caller, 'dispatcher');
  }
  if (status !== 'cancelled' && !isAssignee && task.sos_id !== null) {
    throw new ApiError('forbidden', `Only the assignee can set status ${status} on an SOS task`);
  }
}

export function changeTaskStatus(
  context: MemberWriteContext,
  id: string,
  { status, updated_at = context.now }: StatusChange,
): Task {
  const task = getVisibleRow(context, 'tasks', id);
  requireStatusPermission(context.caller, task, status);
  if (task.status === status) {
    return task;
  }

  const changedAt = updated_at < context.now ? updated_at : context.now;
  const errorCode = findStatusChangeError(task, status, changedAt);
  if (errorCode !== null) {
    const message = `status cannot change from ${task.status} (${task.updated_at}) to ${status} (${changedAt})`;
    throw new ApiError(errorCode, message, 'status');
  }

  if (status !== 'cancelled' && task.assignee_id !== context.caller.id) {
    updateRow(context, 'tasks', id, { [`${status}_recorded_by`]: context.caller.id });
  }
  if (status === 'completed' || status === 'cancelled') {
    // Only the assignee can backdate the end of their consent, which deletes the later fixes.
    const endedAt = task.assignee_id === context.caller.id ? changedAt : context.now;
    endEngagements(context, listOpenEngagements(context, 'task_id', id), `task_${status}`, endedAt);
    return getRow(context, 'tasks', id);
  }
  return updateRow(context, 'tasks', id, createStatusPatch(status, changedAt));
}
