import type { Reassignment, StatusChange, Task, TaskInput, TaskPatch } from '@domain/tasks';
import { createLaterTimestamp } from '@domain/time';

import type { Runtime } from '../types';

/** Creates one task for each assignee. */
export async function offerTasks(
  { platform, sessions }: Runtime,
  details: Omit<TaskInput, 'assignee_id' | 'id'>,
  assigneeIds: readonly string[],
): Promise<void> {
  const inputs = assigneeIds.map((assignee_id) => ({
    ...details,
    assignee_id,
    id: platform.device.createUuid(),
  }));
  await sessions.getSession().outbox.enqueueWrites('createTask', inputs, details.title);
}

export function updateTask(
  { sessions }: Runtime,
  { id, title }: Task,
  patch: TaskPatch,
): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('updateTask', { id, patch }, title);
}

export function changeTaskStatus(
  { clock, sessions }: Runtime,
  task: Task,
  status: StatusChange['status'],
): Promise<void> {
  const change = { status, updated_at: createLaterTimestamp(task.updated_at, clock.now()) };
  return sessions
    .getSession()
    .outbox.enqueueWrite('changeTaskStatus', { change, id: task.id }, task.title);
}

export function reassignTask(
  { sessions }: Runtime,
  { id, title }: Task,
  reassignment: Reassignment,
): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('reassignTask', { id, reassignment }, title);
}

export function dismissTask({ sessions }: Runtime, { id, title }: Task): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('dismissTask', { id }, title);
}
