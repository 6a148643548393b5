import { createSelector } from '@reduxjs/toolkit';

import type { Engagement } from '@domain/engagements';
import type { Operation } from '@domain/operations';
import type { Task } from '@domain/tasks';

import type { RootState } from '../createStore';
import { selectRowTable } from './rows';
import { selectOwnEngagements } from './sharing';

export interface Offer {
  engagement: Engagement;
  operation: Operation | undefined;
  /** The task or, if there is none, the operation. */
  subject: Operation | Task;
  task: Task | undefined;
}

function compareUrgency(a: Offer, b: Offer): number {
  return (
    a.subject.priority - b.subject.priority ||
    Date.parse(a.engagement.offered_at) - Date.parse(b.engagement.offered_at)
  );
}

/** The member's unanswered offers: the most urgent first, then the oldest. */
export const selectOffers = createSelector(
  [
    selectOwnEngagements,
    (state: RootState) => selectRowTable(state, 'operations'),
    (state: RootState) => selectRowTable(state, 'tasks'),
  ],
  (engagements, operations, tasks): Offer[] =>
    engagements
      .filter(({ state }) => state === 'offered')
      .flatMap((engagement) => {
        const { operation_id, task_id } = engagement;
        const operation = operation_id === null ? undefined : operations[operation_id];
        const task = task_id === null ? undefined : tasks[task_id];
        const subject = task_id === null ? operation : task;
        return subject ? [{ engagement, operation, subject, task }] : [];
      })
      .sort(compareUrgency),
);
