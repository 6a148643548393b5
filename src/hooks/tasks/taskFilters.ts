import { isFinalStatus, type Task } from '@domain/tasks';
import type { RowTable } from '@/types/rows';

/** In list order: what needs a dispatcher's attention comes first. */
export const OPEN_STATUSES = ['declined', 'offered', 'accepted', 'en_route', 'on_scene'] as const;

export type TaskFilter = 'finished' | 'open' | (typeof OPEN_STATUSES)[number];

export type TasksByFilter = Record<TaskFilter, Task[]>;

/** Declined tasks that nobody has taken over or dismissed, unless their operation has closed. */
export function listTasksAwaitingReassignment(
  tasks: readonly Task[],
  operations: RowTable<'operations'>,
): Task[] {
  const reassignedIds = new Set(tasks.map(({ reassigned_from }) => reassigned_from));
  return tasks.filter(
    ({ dismissed_at, id, operation_id, status }) =>
      status === 'declined' &&
      !dismissed_at &&
      !reassignedIds.has(id) &&
      (operation_id === null || operations[operation_id]?.status === 'open'),
  );
}

function compareUrgency(a: Task, b: Task): number {
  return a.priority - b.priority || Date.parse(b.created_at) - Date.parse(a.created_at);
}

/** `awaitingReassignment` holds the declined tasks that count as open rather than finished. */
export function groupTasksByFilter(
  tasks: readonly Task[],
  awaitingReassignment: readonly Task[],
): TasksByFilter {
  const awaiting = new Set(awaitingReassignment);
  const isOpen = (task: Task): boolean => !isFinalStatus(task.status) || awaiting.has(task);
  const openTasks = tasks.filter(isOpen).sort(compareUrgency);
  const listOpenTasks = (status: Task['status']): Task[] =>
    openTasks.filter((task) => task.status === status);
  return {
    accepted: listOpenTasks('accepted'),
    declined: listOpenTasks('declined'),
    en_route: listOpenTasks('en_route'),
    finished: tasks
      .filter((task) => !isOpen(task))
      .sort((a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at)),
    offered: listOpenTasks('offered'),
    on_scene: listOpenTasks('on_scene'),
    open: OPEN_STATUSES.flatMap(listOpenTasks),
  };
}
