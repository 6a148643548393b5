import type { Timestamp } from '@domain/fields';
import {
  buildRollCall,
  isLatestAnswer,
  type RollCallAnswerInput,
  type RollCallInput,
  type RollCallWithAnswers,
} from '@domain/rollCalls';
import type { RowBatch } from '@domain/sync';

import { postRollCall, postRollCallAnswer } from '../services/rollCalls';
import type { WriteDefinition } from './writeDefinition';

function toRowBatch({ answers, ...rollCall }: RollCallWithAnswers): RowBatch {
  return { roll_call_answers: answers, roll_calls: [rollCall] };
}

export const startRollCall: WriteDefinition<RollCallInput> = {
  priority: 'urgent',
  isTimeSensitive: true,
  listChangedIds: ({ id }) => [id],
  hasCreatedRow: (rows, { id }) => id in rows.roll_calls,
  sendWrite: async (api, input) => toRowBatch(await postRollCall(api, input)),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    rows.roll_calls[input.id] ??= buildRollCall({ ...input, alert_id: null }, author, queuedAt);
  },
};

export const answerRollCall: WriteDefinition<{
  answerId: string;
  input: { at: Timestamp } & RollCallAnswerInput;
  rollCallId: string;
}> = {
  priority: 'urgent',
  listChangedIds: ({ answerId }) => [answerId],
  listReferencedIds: ({ input }) => [input.sos_id],
  sendWrite: async (api, { input, rollCallId }) =>
    toRowBatch(await postRollCallAnswer(api, rollCallId, input)),
  applyOverlay: (rows, { answerId, input: { at, ok } }, { author }) => {
    const answer = rows.roll_call_answers[answerId];
    if (answer && isLatestAnswer(answer, at)) {
      const recorded_by = answer.member_id === author.id ? null : author.id;
      Object.assign(answer, { answered_at: at, ok, recorded_by });
    }
  },
};
