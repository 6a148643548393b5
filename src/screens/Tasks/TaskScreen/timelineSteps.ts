import type { Timestamp } from '@domain/fields';
import { TASK_PROGRESSION, TIME_COLUMN_BY_STATUS, type Task, type TaskStatus } from '@domain/tasks';

export interface TimelineStep {
  reachedAt: null | Timestamp;
  state: 'aborted' | 'pending' | 'reached' | 'skipped';
  status: TaskStatus;
}

function getReachedAt(task: Task, status: TaskStatus): null | Timestamp {
  // `finished_at` is also set on a declined or cancelled task.
  return status === 'completed' && task.status !== 'completed'
    ? null
    : task[TIME_COLUMN_BY_STATUS[status]];
}

export function listTimelineSteps(task: Task): TimelineStep[] {
  const steps = TASK_PROGRESSION.map((status, index): TimelineStep => {
    const reachedAt = getReachedAt(task, status);
    if (reachedAt !== null) {
      return { reachedAt, state: 'reached', status };
    }
    const isSkipped = TASK_PROGRESSION.slice(index + 1).some(
      (later) => getReachedAt(task, later) !== null,
    );
    return { reachedAt, state: isSkipped ? 'skipped' : 'pending', status };
  });
  if (task.status === 'declined' || task.status === 'cancelled') {
    return [
      ...steps.filter(({ state }) => state !== 'pending'),
      { reachedAt: task.finished_at, state: 'aborted', status: task.status },
    ];
  }
  return steps;
}
