import type { RollCallAnswer } from '@domain/rollCalls';

/** In list order. */
export const ANSWER_STATES = ['missing', 'needsHelp', 'ok'] as const;

export type AnswerState = (typeof ANSWER_STATES)[number];

export function getAnswerState({ ok }: RollCallAnswer): AnswerState {
  if (ok === null) {
    return 'missing';
  }
  return ok ? 'ok' : 'needsHelp';
}
