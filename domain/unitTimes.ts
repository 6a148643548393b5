import type { Timestamp } from './fields';
import type { Task } from './tasks';

/** A duration is null if the status at either end was skipped or has not been reached. */
export interface UnitTimes {
  memberId: string;
  /** From on scene until the task was completed or cancelled. */
  onSceneMs: null | number;
  taskId: string;
  taskTitle: string;
  /** From en route to on scene. */
  travelMs: null | number;
  /** From the offer to en route. */
  turnoutMs: null | number;
}

function getDurationMs(start: null | Timestamp, end: null | Timestamp): null | number {
  return start === null || end === null ? null : Date.parse(end) - Date.parse(start);
}

/** One element for each task that was accepted, in the order of the offers. */
export function listUnitTimes(tasks: readonly Task[]): UnitTimes[] {
  return tasks
    .filter(({ accepted_at }) => accepted_at !== null)
    .sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at))
    .map((task) => ({
      memberId: task.assignee_id,
      onSceneMs: getDurationMs(task.on_scene_at, task.finished_at),
      taskId: task.id,
      taskTitle: task.title,
      travelMs: getDurationMs(task.en_route_at, task.on_scene_at),
      turnoutMs: getDurationMs(task.created_at, task.en_route_at),
    }));
}
