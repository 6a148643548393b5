import type { BackupRequest } from './backupRequests';
import { NO_ETA } from './eta';
import { UNSYNCED_SEQ, type Author, type Timestamp } from './fields';
import type { Reassignment, Task, TaskInput } from './tasks';

// The server stores these rows, and a device shows the same ones while the write is in its Outbox.

export function buildOfferedTask(input: TaskInput, author: Author, now: Timestamp): Task {
  return {
    ...NO_ETA,
    accepted_at: null,
    address: input.address || null,
    assignee_id: input.assignee_id,
    backup_of: null,
    backup_request_id: null,
    completed_recorded_by: null,
    created_at: now,
    created_by: author.id,
    description: input.description || null,
    dismissed_at: null,
    en_route_at: null,
    en_route_recorded_by: null,
    finished_at: null,
    id: input.id,
    on_scene_at: null,
    on_scene_recorded_by: null,
    operation_id: input.operation_id ?? null,
    org_id: author.org_id,
    priority: input.priority,
    reassigned_from: null,
    seq: UNSYNCED_SEQ,
    sos_id: null,
    status: 'offered',
    target_lat: input.target_lat,
    target_lng: input.target_lng,
    title: input.title,
    type: input.type,
    updated_at: now,
  };
}

/** A backup task joins the requester's operation, unless it names one itself. */
export function linkBackupTask(task: Task, request: BackupRequest): Task {
  return {
    ...task,
    backup_of: request.task_id,
    backup_request_id: request.id,
    operation_id: task.operation_id ?? request.operation_id,
  };
}

export function buildReplacementTask(
  task: Task,
  reassignment: Reassignment,
  author: Author,
  now: Timestamp,
): Task {
  return {
    ...buildOfferedTask({ ...task, ...reassignment }, author, now),
    backup_of: task.backup_of,
    backup_request_id: task.backup_request_id,
    reassigned_from: task.id,
  };
}
