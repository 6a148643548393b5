import { createSelector } from '@reduxjs/toolkit';

import { getSubjectId, type Engagement } from '@domain/engagements';
import type { Operation } from '@domain/operations';
import { isOverdueOffer } from '@domain/paging';
import { getTaskGroupKey, type Task } from '@domain/tasks';

import type { RootState } from '../createStore';
import { selectRows, selectRowTable } from './rows';

/** The overdue offers of one operation, or of one task with all its assignees. */
export interface OverdueGroup {
  /** Oldest first. */
  offers: [Engagement, ...Engagement[]];
  /** That of the oldest offer. */
  subject: Operation | Task;
}

function selectEngagements(state: RootState): readonly Engagement[] {
  return selectRows(state, 'engagements');
}

export const selectUnansweredOfferByTaskId = createSelector(
  [selectEngagements],
  (engagements) =>
    new Map(
      engagements
        .filter(({ state, task_id }) => state === 'offered' && task_id !== null)
        .map((offer) => [offer.task_id, offer]),
    ),
);

export const selectOverdueGroups = createSelector(
  [
    selectEngagements,
    (state: RootState) => selectRowTable(state, 'operations'),
    (state: RootState) => selectRowTable(state, 'tasks'),
  ],
  (engagements, operations, tasks): OverdueGroup[] => {
    const offers = engagements
      .filter(isOverdueOffer)
      .sort((a, b) => Date.parse(a.offered_at) - Date.parse(b.offered_at));
    const groupsByKey = new Map<string, OverdueGroup>();
    for (const offer of offers) {
      const subjectId = getSubjectId(offer);
      const subject = offer.task_id === null ? operations[subjectId] : tasks[subjectId];
      if (subject === undefined) {
        continue;
      }
      const key = 'assignee_id' in subject ? getTaskGroupKey(subject) : subjectId;
      const group = groupsByKey.get(key);
      if (group) {
        group.offers.push(offer);
      } else {
        groupsByKey.set(key, { offers: [offer], subject });
      }
    }
    return [...groupsByKey.values()];
  },
);
