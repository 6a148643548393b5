import { buildOfferedTask, buildReplacementTask, linkBackupTask } from '@domain/taskRows';
import {
  canReassignTask,
  isFinalStatus,
  type Reassignment,
  type Task,
  type TaskInput,
  type TaskPatch,
} from '@domain/tasks';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext } from '@server/core/context';
import { findRow, getRow, selectRows } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';

import { getAssignableRequest } from '../backupRequests/linkedTasks';
import { endEngagements, listOpenEngagements } from '../engagements/endings';
import { offerEngagement } from '../engagements/offers';
import { getActiveMember } from '../members/activeMembers';
import { getOpenOperation } from '../operations/operations';

function offerTask(context: MemberWriteContext, newTask: Task): Task {
  getActiveMember(context, newTask.assignee_id, 'assignee_id');
  if (newTask.operation_id !== null) {
    getOpenOperation(context, newTask.operation_id, 'operation_id');
  }
  const task = insertRow(context, 'tasks', newTask);
  offerEngagement(context, {
    member_id: task.assignee_id,
    operation_id: task.operation_id,
    task_id: task.id,
  });
  return task;
}

export function createTask(context: MemberWriteContext, input: TaskInput): Created<Task> | Task {
  return createRowOnce(context, 'tasks', { authorColumn: 'created_by', id: input.id }, () => {
    const task = buildOfferedTask(input, context.caller, context.now);
    if (!input.backup_request_id) {
      return offerTask(context, task);
    }
    const request = getAssignableRequest(context, input.backup_request_id);
    return offerTask(context, linkBackupTask(task, request));
  });
}

/** Cancels the task, unless it was declined, and offers a linked copy to the new assignee. */
export function reassignTask(
  context: MemberWriteContext,
  id: string,
  reassignment: Reassignment,
): Created<Task> | Task {
  const task = getRow(context, 'tasks', id);
  const existingTask = findRow(context, 'tasks', reassignment.id);
  if (existingTask !== undefined && existingTask.reassigned_from !== id) {
    throw new ApiError('id_taken', `Task ${reassignment.id} does not replace task ${id}`, 'id');
  }
  return createRowOnce(
    context,
    'tasks',
    { authorColumn: 'created_by', id: reassignment.id },
    () => {
      if (selectRows(context, 'tasks', 'WHERE reassigned_from = ?', id).length > 0) {
        throw new ApiError('task_reassigned', `Task ${id} has already been reassigned`);
      }
      if (!canReassignTask(task)) {
        throw createFinishedError(task);
      }
      if (reassignment.assignee_id === task.assignee_id) {
        throw new ApiError(
          'member_unavailable',
          `assignee_id is already the assignee of task ${id}`,
          'assignee_id',
        );
      }
      // Offered first, so that a linked backup request does not reopen in between.
      const replacement = offerTask(
        context,
        buildReplacementTask(task, reassignment, context.caller, context.now),
      );
      endEngagements(context, listOpenEngagements(context, 'task_id', id), 'task_cancelled');
      return replacement;
    },
  );
}

export function dismissTask(context: MemberWriteContext, id: string): Task {
  const { dismissed_at, status } = getRow(context, 'tasks', id);
  if (status !== 'declined') {
    throw new ApiError('task_not_declined', `Task ${id} is ${status}, expected declined`);
  }
  return updateRow(context, 'tasks', id, { dismissed_at: dismissed_at ?? context.now });
}

export function updateTask(context: MemberWriteContext, id: string, patch: TaskPatch): Task {
  const task = getRow(context, 'tasks', id);
  if (isFinalStatus(task.status)) {
    throw createFinishedError(task);
  }
  if (task.sos_id !== null) {
    throw new ApiError('forbidden', `SOS task ${id} has no details to change`);
  }
  return updateRow(context, 'tasks', id, patch);
}

function createFinishedError({ id, status }: Task): ApiError {
  return new ApiError('task_finished', `Task ${id} is ${status}, which is final`);
}
