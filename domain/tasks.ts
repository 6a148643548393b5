import { z } from 'zod';

import type { ErrorCode } from './errors';
import { etaFieldsSchema } from './eta';
import {
  createTextSchema,
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  timestampSchema,
  utcTimestampSchema,
  type Timestamp,
} from './fields';
import { incidentDetailsSchema, storedIncidentDetailsSchema } from './incidents';

/** The forward order of a task. `declined` and `cancelled` leave it. */
export const TASK_PROGRESSION = [
  'offered',
  'accepted',
  'en_route',
  'on_scene',
  'completed',
] as const;
export const TASK_STATUSES = [...TASK_PROGRESSION, 'declined', 'cancelled'] as const;
/** What a dispatcher may record for the assignee. Acceptance is consent, so it is not among them. */
const RADIO_STATUSES = ['en_route', 'on_scene', 'completed'] as const;
export const MAX_DESCRIPTION_LENGTH = 2000;

export type RadioStatus = (typeof RADIO_STATUSES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const taskStatusSchema = z.enum(TASK_STATUSES).meta({ id: 'TaskStatus' });
const radioRecorderSchema = nullableIdSchema.describe('The dispatcher who entered it by radio.');

export const taskSchema = syncedRowSchema
  .extend({
    ...storedIncidentDetailsSchema.shape,
    ...etaFieldsSchema.shape,
    accepted_at: nullableTimestampSchema,
    assignee_id: idSchema,
    backup_of: nullableIdSchema.describe('The task that requested this one as backup.'),
    backup_request_id: nullableIdSchema,
    completed_recorded_by: radioRecorderSchema,
    created_at: utcTimestampSchema,
    created_by: idSchema,
    description: z.string().nullable(),
    dismissed_at: nullableTimestampSchema.describe(
      'When a dispatcher chose not to reassign this declined task.',
    ),
    en_route_at: nullableTimestampSchema,
    en_route_recorded_by: radioRecorderSchema,
    finished_at: nullableTimestampSchema.describe('When it was completed, declined or cancelled.'),
    on_scene_at: nullableTimestampSchema,
    on_scene_recorded_by: radioRecorderSchema,
    operation_id: nullableIdSchema,
    reassigned_from: nullableIdSchema.describe('The task that this one replaces.'),
    sos_id: nullableIdSchema.describe(
      'Set on the task by which the sender of an SOS shares their position. Ignore its target.',
    ),
    status: taskStatusSchema,
    updated_at: utcTimestampSchema.describe('The time of the last status change.'),
  })
  .meta({ id: 'Task' });
export type Task = z.output<typeof taskSchema>;

const descriptionSchema = createTextSchema(0, MAX_DESCRIPTION_LENGTH)
  .nullish()
  .overwrite((description) => (description === '' ? null : description));

export const taskInputSchema = incidentDetailsSchema.extend({
  assignee_id: idSchema,
  backup_request_id: idSchema.nullish(),
  description: descriptionSchema,
  id: idSchema,
  operation_id: idSchema.nullish(),
});
export type TaskInput = z.output<typeof taskInputSchema>;

export const taskPatchSchema = incidentDetailsSchema
  .extend({ description: descriptionSchema })
  .partial();
export type TaskPatch = z.output<typeof taskPatchSchema>;

export const statusChangeSchema = z.object({
  status: z.enum(['en_route', 'on_scene', 'completed', 'cancelled']),
  updated_at: timestampSchema.optional(),
});
export type StatusChange = z.output<typeof statusChangeSchema>;

export const reassignmentSchema = z.object({ assignee_id: idSchema, id: idSchema });
export type Reassignment = z.output<typeof reassignmentSchema>;

/** The column that records when a task reached each status. */
export const TIME_COLUMN_BY_STATUS = {
  accepted: 'accepted_at',
  cancelled: 'finished_at',
  completed: 'finished_at',
  declined: 'finished_at',
  en_route: 'en_route_at',
  offered: 'created_at',
  on_scene: 'on_scene_at',
} as const satisfies Record<TaskStatus, keyof Task>;

const NEXT_STATUS: Partial<Record<TaskStatus, StatusChange['status']>> = {
  accepted: 'en_route',
  en_route: 'on_scene',
  on_scene: 'completed',
};

/** The status that the assignee's main button sets, or null if there is none. */
export function getNextStatus(status: TaskStatus): null | StatusChange['status'] {
  return NEXT_STATUS[status] ?? null;
}

export function isFinalStatus(status: TaskStatus): boolean {
  return TIME_COLUMN_BY_STATUS[status] === 'finished_at';
}

/** True while the assignee is heading for the target, which is when a task has an ETA. */
export function isTravelStatus(status: TaskStatus): boolean {
  return status === 'accepted' || status === 'en_route';
}

/** The statuses that a dispatcher can still record for the assignee. */
export function listRadioStatuses(task: Task): RadioStatus[] {
  return RADIO_STATUSES.filter(
    (status) => !task.sos_id && findStatusChangeError(task, status, task.updated_at) === null,
  );
}

export function getRadioRecorderId(task: Task, status: TaskStatus): null | string {
  const radioStatus = RADIO_STATUSES.find((candidate) => candidate === status);
  return radioStatus ? task[`${radioStatus}_recorded_by`] : null;
}

/** A task for several people is stored as one row per assignee. Those rows share this key. */
export function getTaskGroupKey({ operation_id, target_lat, target_lng, title }: Task): string {
  return JSON.stringify([operation_id, target_lat, target_lng, title]);
}

/** The assignee of `task`, and whoever has an unfinished task of the same group. */
export function listGroupAssigneeIds(task: Task, tasks: readonly Task[]): string[] {
  const groupKey = getTaskGroupKey(task);
  const otherTasks = tasks.filter(
    (other) =>
      other.id !== task.id && !isFinalStatus(other.status) && getTaskGroupKey(other) === groupKey,
  );
  return [task, ...otherTasks].map(({ assignee_id }) => assignee_id);
}

export function canReassignTask(task: Pick<Task, 'sos_id' | 'status'>): boolean {
  return !task.sos_id && (task.status === 'declined' || !isFinalStatus(task.status));
}

/** The fields that change when a task moves to `status` at `changedAt`. */
export function createStatusPatch(status: TaskStatus, changedAt: Timestamp): Partial<Task> {
  return { status, [TIME_COLUMN_BY_STATUS[status]]: changedAt, updated_at: changedAt };
}

/** Returns why `task` cannot move to a different `status` stamped `changedAt`, or null if it can. */
export function findStatusChangeError(
  task: Pick<Task, 'status' | 'updated_at'>,
  status: StatusChange['status'],
  changedAt: Timestamp,
): ErrorCode | null {
  if (isFinalStatus(task.status)) {
    return 'task_finished';
  }
  if (status === 'cancelled') {
    return null;
  }
  if (task.status === 'offered') {
    return 'task_not_accepted';
  }
  if (TASK_STATUSES.indexOf(status) <= TASK_STATUSES.indexOf(task.status)) {
    return 'status_backward';
  }
  return status !== 'completed' && changedAt < task.updated_at ? 'status_outdated' : null;
}
