import { createSelector } from '@reduxjs/toolkit';

import { UNSYNCED_SEQ } from '@domain/fields';
import type { RollCall, RollCallAnswer } from '@domain/rollCalls';

import type { RootState } from '../createStore';
import { selectCurrentMember, selectRows, selectRowTable } from './rows';

export interface RollCallSummary extends RollCall {
  answers: RollCallAnswer[];
  isOpen: boolean;
  /** The members who have not answered. */
  missingMemberIds: string[];
  okCount: number;
}

export function isAwaitingAnswers({ isOpen, missingMemberIds, seq }: RollCallSummary): boolean {
  return isOpen && (seq === UNSYNCED_SEQ || missingMemberIds.length > 0);
}

/** Open roll calls first, then the newest. */
export const selectRollCallSummaries = createSelector(
  [
    (state: RootState) => selectRows(state, 'roll_calls'),
    (state: RootState) => selectRows(state, 'roll_call_answers'),
    (state: RootState) => selectRowTable(state, 'operations'),
  ],
  (rollCalls, allAnswers, operations): RollCallSummary[] =>
    rollCalls
      .map((rollCall) => {
        const answers = allAnswers.filter(({ roll_call_id }) => roll_call_id === rollCall.id);
        return {
          ...rollCall,
          answers,
          isOpen:
            rollCall.ended_at === null && operations[rollCall.operation_id]?.status !== 'closed',
          missingMemberIds: answers
            .filter(({ ok }) => ok === null)
            .map(({ member_id }) => member_id),
          okCount: answers.filter(({ ok }) => ok).length,
        };
      })
      .sort(
        (a, b) =>
          Number(b.isOpen) - Number(a.isOpen) ||
          Date.parse(b.started_at) - Date.parse(a.started_at),
      ),
);

/** The signed-in member's unanswered row of an open roll call. */
export const selectDueAnswer = createSelector(
  [selectRollCallSummaries, selectCurrentMember],
  (rollCalls, member) =>
    rollCalls
      .flatMap(({ answers, isOpen }) => (isOpen ? answers : []))
      .find(({ member_id, ok }) => member_id === member?.id && ok === null),
);
