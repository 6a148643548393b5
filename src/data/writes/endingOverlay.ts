import {
  createEndPatch,
  isOpenEngagement,
  type EndReason,
  type Engagement,
} from '@domain/engagements';
import type { Timestamp } from '@domain/fields';
import { createStatusPatch, isFinalStatus } from '@domain/tasks';
import type { RowTables } from '@/types/rows';

/** Ends the open ones of `engagements` and finishes their tasks, as the server will. */
export function overlayEndedEngagements(
  rows: RowTables,
  engagements: Engagement[],
  reason: EndReason,
  endedAt: Timestamp,
): void {
  for (const engagement of engagements.filter(isOpenEngagement)) {
    Object.assign(engagement, createEndPatch(reason, endedAt));
    if (engagement.task_id !== null) {
      overlayFinishedTask(rows, engagement.task_id, 'cancelled', endedAt);
    }
  }
}

export function overlayFinishedTask(
  rows: RowTables,
  taskId: string,
  status: 'cancelled' | 'completed',
  finishedAt: Timestamp,
): void {
  const task = rows.tasks[taskId];
  if (task && !isFinalStatus(task.status)) {
    Object.assign(task, createStatusPatch(status, finishedAt));
    const engagements = Object.values(rows.engagements).filter(({ task_id }) => task_id === taskId);
    overlayEndedEngagements(rows, engagements, `task_${status}`, finishedAt);
  }
}
