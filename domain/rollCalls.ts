import { z } from 'zod';

import type { Engagement } from './engagements';
import {
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  timestampSchema,
  UNSYNCED_SEQ,
  utcTimestampSchema,
  type Author,
  type Timestamp,
} from './fields';

export const rollCallSchema = syncedRowSchema
  .extend({
    alert_id: nullableIdSchema.describe('The evacuation order that started it.'),
    ended_at: nullableTimestampSchema.describe(
      'Set when a newer roll call starts or the operation closes.',
    ),
    operation_id: idSchema,
    started_at: utcTimestampSchema,
    started_by: idSchema,
  })
  .meta({ id: 'RollCall' });
export type RollCall = z.output<typeof rollCallSchema>;

export const rollCallAnswerSchema = syncedRowSchema
  .extend({
    answered_at: nullableTimestampSchema,
    member_id: idSchema,
    ok: z.boolean().nullable().describe('Null until answered.'),
    recorded_by: nullableIdSchema.describe('The dispatcher who entered an answer heard by radio.'),
    roll_call_id: idSchema,
  })
  .meta({ id: 'RollCallAnswer', description: 'One row for each member who was asked.' });
export type RollCallAnswer = z.output<typeof rollCallAnswerSchema>;

export const rollCallWithAnswersSchema = rollCallSchema
  .extend({
    answers: z.array(rollCallAnswerSchema).describe('A field member receives only their own.'),
  })
  .meta({ id: 'RollCallWithAnswers' });
export type RollCallWithAnswers = z.output<typeof rollCallWithAnswersSchema>;

export const rollCallInputSchema = z.object({ id: idSchema, operation_id: idSchema });
export type RollCallInput = z.output<typeof rollCallInputSchema>;

export const rollCallAnswerInputSchema = z.object({
  at: timestampSchema
    .optional()
    .describe(
      'When the answer was given. The server keeps it between `started_at` and its own now.',
    ),
  member_id: idSchema
    .optional()
    .describe('Whose answer a dispatcher heard by radio. Defaults to the caller.'),
  ok: z.boolean(),
  sos_id: idSchema
    .optional()
    .describe(
      'The SOS that the device raised for this answer, so that the server raises no second one.',
    ),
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
