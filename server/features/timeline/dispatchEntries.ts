import type { BackupRequest } from '@domain/backupRequests';
import type { Engagement } from '@domain/engagements';
import { incidentDetailsSchema, type IncidentDetails } from '@domain/incidents';
import type { Task } from '@domain/tasks';
import type { TimelineEntry, TimelineKind } from '@domain/timeline';
import { defineChangeHandler } from '@server/core/changeHandlers';
import { getRow } from '@server/core/rowReads';

import { appendEntry } from './entries';

const DETAIL_COLUMNS = incidentDetailsSchema.keyof().options;

const KIND_BY_BACKUP_STATUS: Record<BackupRequest['status'], TimelineKind> = {
  assigned: 'backup_assigned',
  cancelled: 'backup_cancelled',
  open: 'backup_reopened',
};

function haveDetailsChanged(previous: IncidentDetails, row: IncidentDetails): boolean {
  return DETAIL_COLUMNS.some((column) => previous[column] !== row[column]);
}

function getTaskFields(task: Task): Pick<TimelineEntry, 'member_id' | 'task_id' | 'task_title'> {
  return { member_id: task.assignee_id, task_id: task.id, task_title: task.title };
}

function getEngagementKind({ end_reason, state }: Engagement): TimelineKind {
  if (state === 'ended') {
    return end_reason === 'left' ? 'member_left' : 'member_removed';
  }
  return `member_${state}`;
}

const recordOperation = defineChangeHandler('operations', (context, { previous, row }) => {
  if (previous === null) {
    appendEntry(context, row.id, {
      actor_id: row.opened_by,
      kind: 'operation_opened',
      occurred_at: row.opened_at,
    });
  } else if (previous.status !== row.status) {
    appendEntry(context, row.id, { kind: 'operation_closed', occurred_at: row.closed_at });
  } else if (haveDetailsChanged(previous, row)) {
    appendEntry(context, row.id, { kind: 'operation_edited' });
  }
});

const recordEngagement = defineChangeHandler('engagements', (context, { previous, row }) => {
  if (
    row.task_id === null &&
    previous?.state !== row.state &&
    row.end_reason !== 'operation_closed'
  ) {
    appendEntry(context, row.operation_id, {
      kind: getEngagementKind(row),
      member_id: row.member_id,
      occurred_at: row.ended_at ?? row.responded_at ?? row.offered_at,
    });
  }
});

/** Follows the engagement, because only its `end_reason` distinguishes leaving from a cancellation. */
const recordTaskCancellation = defineChangeHandler('engagements', (context, { previous, row }) => {
  const hasJustEnded = row.state === 'ended' && previous?.state !== 'ended';
  if (hasJustEnded && row.task_id !== null && row.end_reason !== 'task_completed') {
    appendEntry(context, row.operation_id, {
      ...getTaskFields(getRow(context, 'tasks', row.task_id)),
      kind: row.end_reason === 'left' ? 'task_left' : 'task_cancelled',
      occurred_at: row.ended_at,
    });
  }
});

const recordTask = defineChangeHandler('tasks', (context, { previous, row }) => {
  const taskFields = getTaskFields(row);
  if (previous === null && row.reassigned_from !== null) {
    appendEntry(context, row.operation_id, {
      ...taskFields,
      kind: 'task_reassigned',
      previous_member_id: getRow(context, 'tasks', row.reassigned_from).assignee_id,
    });
  } else if (previous?.status !== row.status && row.status !== 'cancelled') {
    appendEntry(context, row.operation_id, {
      ...taskFields,
      kind: `task_${row.status}`,
      occurred_at: row.updated_at,
    });
  } else if (
    previous &&
    (haveDetailsChanged(previous, row) || previous.description !== row.description)
  ) {
    appendEntry(context, row.operation_id, { ...taskFields, kind: 'task_edited' });
  }
});

const recordBackupRequest = defineChangeHandler('backup_requests', (context, { previous, row }) => {
  if (previous?.status !== row.status) {
    appendEntry(context, row.operation_id, {
      ...getTaskFields(getRow(context, 'tasks', row.task_id)),
      count: row.count,
      kind: previous === null ? 'backup_requested' : KIND_BY_BACKUP_STATUS[row.status],
      occurred_at: previous === null ? row.created_at : context.now,
    });
  }
});

export const DISPATCH_HANDLERS = [
  recordOperation,
  recordEngagement,
  recordTaskCancellation,
  recordTask,
  recordBackupRequest,
];
