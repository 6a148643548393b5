import { NO_ETA, type TaskRoute, type TravelEstimate } from '@domain/eta';
import type { Coordinates } from '@domain/geo';
import { isTravelStatus, type Task } from '@domain/tasks';
import type { ReadContext, WriteContext } from '@server/core/context';
import type { RowChange } from '@server/core/events';
import { findRow, getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

/** True if an estimate computed for `previous` still applies to `current`. */
export function isSameTrip(previous: Task, current: Task): boolean {
  return (
    isTravelStatus(previous.status) &&
    isTravelStatus(current.status) &&
    previous.target_lat === current.target_lat &&
    previous.target_lng === current.target_lng
  );
}

export function hasLostPosition({ previous, row }: RowChange<'units'>): boolean {
  return previous !== null && previous.lat !== null && row.lat === null;
}

/** Null before the member's first fix, and whenever they are not sharing. */
export function findUnitPosition(context: ReadContext, memberId: string): Coordinates | null {
  const { lat = null, lng = null } = findRow(context, 'units', memberId) ?? {};
  return lat === null || lng === null ? null : { lat, lng };
}

/** `task` is the row that `estimate` was computed for. An estimate that no longer applies is discarded. */
export function storeEstimate(context: WriteContext, task: Task, estimate: TravelEstimate): void {
  if (
    !isSameTrip(task, getRow(context, 'tasks', task.id)) ||
    findUnitPosition(context, task.assignee_id) === null
  ) {
    return;
  }
  context.db.execute(
    `INSERT INTO main.task_routes (task_id, org_id, path_json) VALUES (?, ?, ?)
     ON CONFLICT (task_id) DO UPDATE SET path_json = excluded.path_json`,
    task.id,
    context.orgId,
    JSON.stringify(estimate.path),
  );
  updateRow(context, 'tasks', task.id, {
    eta_approx: estimate.isApproximate,
    eta_distance_m: estimate.distanceMeters,
    eta_seconds: estimate.durationSeconds,
    eta_updated_at: context.now,
  });
}

export function clearEstimate(context: WriteContext, taskId: string): void {
  context.db.execute('DELETE FROM main.task_routes WHERE task_id = ?', taskId);
  updateRow(context, 'tasks', taskId, NO_ETA);
}

export function getTaskRoute({ db }: ReadContext, taskId: string): TaskRoute {
  const pathJson = db.queryValue<string>(
    'SELECT path_json FROM task_routes WHERE task_id = ?',
    taskId,
  );
  return { path: pathJson === undefined ? [] : (JSON.parse(pathJson) as Coordinates[]) };
}
