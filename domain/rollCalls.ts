import { z } from 'zod';

import type { Engagement } from './engagements';
import {
  idSchema,
  timestampSchema,
  UNSYNCED_SEQ,
  type Author,
  type SyncedRow,
  type Timestamp,
} from './fields';

export interface RollCall extends SyncedRow {
  /** The evacuation order that started it. */
  alert_id: null | string;
  /** Set when a newer roll call starts or the operation closes. */
  ended_at: null | Timestamp;
  operation_id: string;
  started_at: Timestamp;
  started_by: string;
}

/** One row for each member who was asked. */
export interface RollCallAnswer extends SyncedRow {
  answered_at: null | Timestamp;
  member_id: string;
  /** Null until answered. */
  ok: boolean | null;
  /** The dispatcher who entered an answer heard by radio. */
  recorded_by: null | string;
  roll_call_id: string;
}

/** The routes' reply. A field member receives only their own answer. */
export interface RollCallWithAnswers extends RollCall {
  answers: RollCallAnswer[];
}

export const rollCallInputSchema = z.object({ id: idSchema, operation_id: idSchema });
export type RollCallInput = z.output<typeof rollCallInputSchema>;

export const rollCallAnswerInputSchema = z.object({
  /** When the answer was given. The server keeps it between `started_at` and its own now. */
  at: timestampSchema.optional(),
  /** Whose answer a dispatcher heard by radio. Defaults to the caller. */
  member_id: idSchema.optional(),
  ok: z.boolean(),
  /** The SOS that the device raised for this answer, so that the server raises no second one. */
  sos_id: idSchema.optional(),
});
export type RollCallAnswerInput = z.output<typeof rollCallAnswerInputSchema>;

export function buildRollCall(
  fields: Pick<RollCall, 'alert_id' | 'id' | 'operation_id'>,
  author: Author,
  startedAt: Timestamp,
): RollCall {
  return {
    ...fields,
    ended_at: null,
    org_id: author.org_id,
    seq: UNSYNCED_SEQ,
    started_at: startedAt,
    started_by: author.id,
  };
}

/**
 * Who a roll call or an evacuation addresses, given one operation's engagements: each member who
 * holds an accepted one, or whose last accepted one ended because its task did.
 */
export function listParticipantIds(engagements: readonly Engagement[]): string[] {
  const endings = engagements
    .flatMap(({ accepted_at, ended_at, ...fields }) =>
      accepted_at && ended_at ? [{ ...fields, endedAtMs: Date.parse(ended_at) }] : [],
    )
    .sort((a, b) => a.endedAtMs - b.endedAtMs || a.seq - b.seq);
  const lastEndings = new Map(endings.map((ending) => [ending.member_id, ending]));
  const finished = [...lastEndings.values()].filter(
    ({ end_reason }) => end_reason === 'task_completed' || end_reason === 'task_cancelled',
  );
  const accepted = engagements.filter(({ state }) => state === 'accepted');
  return [...new Set([...accepted, ...finished].map(({ member_id }) => member_id))];
}

/** False for an answer that was queued offline before the stored one was given. */
export function isLatestAnswer({ answered_at }: RollCallAnswer, at: Timestamp): boolean {
  return answered_at === null || Date.parse(at) >= Date.parse(answered_at);
}
