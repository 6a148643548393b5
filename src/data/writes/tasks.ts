import { createAssignmentPatch } from '@domain/backupRequests';
import { buildOfferedTask, buildReplacementTask, linkBackupTask } from '@domain/taskRows';
import {
  canReassignTask,
  createStatusPatch,
  findStatusChangeError,
  isFinalStatus,
  type Reassignment,
  type StatusChange,
  type TaskInput,
  type TaskPatch,
} from '@domain/tasks';

import {
  patchTask,
  postReassignment,
  postTask,
  postTaskDismissal,
  postTaskStatus,
} from '../services/tasks';
import { overlayFinishedTask } from './endingOverlay';
import type { WriteDefinition } from './writeDefinition';

export const createTask: WriteDefinition<TaskInput> = {
  priority: 'urgent',
  hasSideEffects: true,
  isTimeSensitive: true,
  listChangedIds: ({ backup_request_id, id }) =>
    backup_request_id ? [id, backup_request_id] : [id],
  listReferencedIds: ({ operation_id }) => [operation_id],
  hasCreatedRow: (rows, { id }) => id in rows.tasks,
  sendWrite: async (api, input) => ({ tasks: [await postTask(api, input)] }),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    if (rows.tasks[input.id]) {
      return;
    }
    const task = buildOfferedTask(input, author, queuedAt);
    const request = input.backup_request_id
      ? rows.backup_requests[input.backup_request_id]
      : undefined;
    rows.tasks[input.id] = request ? linkBackupTask(task, request) : task;
    if (request) {
      Object.assign(request, createAssignmentPatch(request, request.assigned_count + 1));
    }
  },
};

export const updateTask: WriteDefinition<{ id: string; patch: TaskPatch }> = {
  priority: 'urgent',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id, patch }) => ({ tasks: [await patchTask(api, id, patch)] }),
  applyOverlay: (rows, { id, patch }) => {
    Object.assign(rows.tasks[id] ?? {}, patch);
  },
};

export const changeTaskStatus: WriteDefinition<{ change: Required<StatusChange>; id: string }> = {
  priority: 'urgent',
  hasSideEffects: true,
  withdrawsConsent: ({ change }) => isFinalStatus(change.status),
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { change, id }) => ({ tasks: [await postTaskStatus(api, id, change)] }),
  applyOverlay: (rows, { change: { status, updated_at }, id }) => {
    const task = rows.tasks[id];
    if (!task || findStatusChangeError(task, status, updated_at) !== null) {
      return;
    }
    if (status === 'completed' || status === 'cancelled') {
      overlayFinishedTask(rows, id, status, updated_at);
    } else {
      Object.assign(task, createStatusPatch(status, updated_at));
    }
  },
};

export const reassignTask: WriteDefinition<{ id: string; reassignment: Reassignment }> = {
  priority: 'urgent',
  hasSideEffects: true,
  isTimeSensitive: true,
  listChangedIds: ({ id, reassignment }) => [id, reassignment.id],
  hasCreatedRow: (rows, { reassignment }) => reassignment.id in rows.tasks,
  sendWrite: async (api, { id, reassignment }) => ({
    tasks: [await postReassignment(api, id, reassignment)],
  }),
  applyOverlay: (rows, { id, reassignment }, { author, queuedAt }) => {
    const task = rows.tasks[id];
    if (task && canReassignTask(task)) {
      rows.tasks[reassignment.id] ??= buildReplacementTask(task, reassignment, author, queuedAt);
      overlayFinishedTask(rows, id, 'cancelled', queuedAt);
    }
  },
};

export const dismissTask: WriteDefinition<{ id: string }> = {
  priority: 'normal',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id }) => ({ tasks: [await postTaskDismissal(api, id)] }),
  applyOverlay: (rows, { id }, { queuedAt }) => {
    Object.assign(rows.tasks[id] ?? {}, { dismissed_at: queuedAt });
  },
};
