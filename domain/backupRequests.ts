import { z } from 'zod';

import type { ErrorCode } from './errors';
import {
  createTextSchema,
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  timestampSchema,
  UNSYNCED_SEQ,
  utcTimestampSchema,
  type Timestamp,
} from './fields';
import { copiedFixEngagementSchema, fixInputSchema, type FixInput } from './fixes';
import { coordinatesSchema, getTarget } from './geo';
import { MAX_TITLE_LENGTH } from './incidents';
import { isFinalStatus, type Task, type TaskInput } from './tasks';
import { truncateText } from './text';

export const MIN_BACKUP_COUNT = 1;
export const MAX_BACKUP_COUNT = 10;
export const MAX_BACKUP_NOTE_LENGTH = 500;

const backupPositionSchema = coordinatesSchema.extend({
  position_engagement_id: copiedFixEngagementSchema,
  position_recorded_at: nullableTimestampSchema,
  position_source: z
    .enum(['fix', 'target'])
    .describe("`target` means that the coordinates are the task's, not the requester's."),
});
export type BackupPosition = z.output<typeof backupPositionSchema>;

export const backupRequestSchema = syncedRowSchema
  .extend({
    ...backupPositionSchema.shape,
    assigned_count: z.int().describe('Linked tasks that are neither declined nor cancelled.'),
    cancelled_at: nullableTimestampSchema,
    cancelled_by: nullableIdSchema,
    count: z.int(),
    created_at: utcTimestampSchema,
    note: z.string().nullable(),
    operation_id: nullableIdSchema,
    requester_id: idSchema,
    status: z.enum(['open', 'assigned', 'cancelled']),
    task_id: idSchema,
  })
  .meta({ id: 'BackupRequest' });
export type BackupRequest = z.output<typeof backupRequestSchema>;

export const backupDetailsSchema = z.object({
  count: z.number().int().min(MIN_BACKUP_COUNT).max(MAX_BACKUP_COUNT),
  note: createTextSchema(0, MAX_BACKUP_NOTE_LENGTH).nullish(),
});
export type BackupDetails = z.output<typeof backupDetailsSchema>;

export const backupRequestInputSchema = backupDetailsSchema.extend({
  at: timestampSchema.optional(),
  // An invalid fix never fails the request.
  fix: fixInputSchema.nullish().catch(null),
  id: idSchema,
  task_id: idSchema,
});
export type BackupRequestInput = z.output<typeof backupRequestInputSchema>;

/** Returns why the assignee of `task` cannot request backup, or null if they can. */
export function findBackupRequestError({ status }: Task): ErrorCode | null {
  if (isFinalStatus(status)) {
    return 'task_finished';
  }
  return status === 'offered' ? 'task_not_accepted' : null;
}

/** The position of `fix`, or the target of `task` without one. */
export function buildBackupPosition(task: Task, fix: FixInput | null): BackupPosition {
  const { lat, lng } = fix ?? getTarget(task);
  return {
    lat,
    lng,
    position_engagement_id: fix?.engagement_id ?? null,
    position_recorded_at: fix?.recorded_at ?? null,
    position_source: fix ? 'fix' : 'target',
  };
}

export function buildBackupRequest(
  input: BackupRequestInput,
  task: Task,
  createdAt: Timestamp,
): BackupRequest {
  return {
    ...buildBackupPosition(task, input.fix ?? null),
    assigned_count: 0,
    cancelled_at: null,
    cancelled_by: null,
    count: input.count,
    created_at: createdAt,
    id: input.id,
    note: input.note || null,
    operation_id: task.operation_id,
    org_id: task.org_id,
    requester_id: task.assignee_id,
    seq: UNSYNCED_SEQ,
    status: 'open',
    task_id: task.id,
  };
}

/** The fields that change when `request` has `assignedCount` linked tasks. Cancelled is final. */
export function createAssignmentPatch(
  request: BackupRequest,
  assignedCount: number,
): Partial<BackupRequest> {
  if (request.status === 'cancelled') {
    return { assigned_count: assignedCount };
  }
  return {
    assigned_count: assignedCount,
    status: assignedCount >= request.count ? 'assigned' : 'open',
  };
}

export function createCancellationPatch(
  memberId: null | string,
  cancelledAt: Timestamp,
): Partial<BackupRequest> {
  return { cancelled_at: cancelledAt, cancelled_by: memberId, status: 'cancelled' };
}

/**
 * The task that answers `request`, with `title` truncated to fit. Its target is the requesting
 * task's: a task is kept indefinitely, so it must hold no copy of a fix.
 */
export function buildBackupTaskDetails(
  request: BackupRequest,
  { address, operation_id, priority, target_lat, target_lng, type }: Task,
  title: string,
): Omit<TaskInput, 'assignee_id' | 'id'> {
  return {
    address,
    backup_request_id: request.id,
    description: request.note,
    operation_id,
    priority,
    target_lat,
    target_lng,
    title: truncateText(title, MAX_TITLE_LENGTH),
    type,
  };
}
