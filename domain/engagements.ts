import { z } from 'zod';

import {
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  timestampSchema,
  utcTimestampSchema,
  type Timestamp,
} from './fields';
import { reasonSchema } from './members';

export const deviceKindSchema = z.enum(['phone', 'browser']).meta({ id: 'DeviceKind' });

const endReasonSchema = z.enum([
  'left',
  'offer_withdrawn',
  'operation_closed',
  'suspended',
  'task_cancelled',
  'task_completed',
]);
export type EndReason = z.output<typeof endReasonSchema>;

export const engagementSchema = syncedRowSchema
  .extend({
    accepted_at: nullableTimestampSchema.describe('Kept after the engagement ends.'),
    decline_reason: z.string().nullable(),
    delivered_at: nullableTimestampSchema,
    delivered_device: deviceKindSchema.nullable(),
    end_reason: endReasonSchema.nullable(),
    ended_at: nullableTimestampSchema,
    escalated_at: nullableTimestampSchema.describe(
      'When dispatchers were first told that the offer is unanswered.',
    ),
    member_id: idSchema,
    offered_at: utcTimestampSchema,
    operation_id: nullableIdSchema.describe("An engagement for a task has that task's operation."),
    paged_again_at: nullableTimestampSchema,
    responded_at: nullableTimestampSchema,
    seen_at: nullableTimestampSchema,
    seen_device: deviceKindSchema.nullable(),
    state: z.enum(['offered', 'accepted', 'declined', 'ended']),
    task_id: nullableIdSchema,
  })
  .meta({
    id: 'Engagement',
    description:
      "One member's answer to an operation or a task, and so their consent to share a position.",
  });
export type Engagement = z.output<typeof engagementSchema>;
export type EngagementState = Engagement['state'];

export const engagementResponseSchema = z.object({
  accept: z.boolean(),
  at: timestampSchema
    .optional()
    .describe('When the member tapped. The server keeps it between the offer and its own now.'),
  device_id: idSchema
    .optional()
    .describe('The accepting device, which becomes the one that records fixes.'),
  reason: reasonSchema.nullish(),
});
export type EngagementResponse = z.output<typeof engagementResponseSchema>;

export const engagementEndSchema = z.object({ at: timestampSchema.optional() });
export type EngagementEnd = z.output<typeof engagementEndSchema>;

export function isOpenEngagement({ state }: Pick<Engagement, 'state'>): boolean {
  return state === 'offered' || state === 'accepted';
}

/** The id of the engagement's task or, if it has none, of its operation. */
export function getSubjectId({ id, operation_id, task_id }: Engagement): string {
  const subjectId = task_id ?? operation_id;
  if (subjectId === null) {
    throw new Error(`Engagement ${id} has neither task_id nor operation_id`);
  }
  return subjectId;
}

export function createResponsePatch(
  { accept, reason }: EngagementResponse,
  respondedAt: Timestamp,
): Partial<Engagement> {
  return accept
    ? { accepted_at: respondedAt, responded_at: respondedAt, state: 'accepted' }
    : { decline_reason: reason || null, responded_at: respondedAt, state: 'declined' };
}

export function createEndPatch(reason: EndReason, endedAt: Timestamp): Partial<Engagement> {
  return { end_reason: reason, ended_at: endedAt, state: 'ended' };
}

/** The engagement that a member's fixes belong to: an operation's first, as it outlasts its tasks. */
export function pickRecordingEngagement(
  engagements: readonly Engagement[],
): Engagement | undefined {
  const accepted = engagements.filter(({ state }) => state === 'accepted');
  return accepted.find(({ task_id }) => task_id === null) ?? accepted[0];
}

/** Leaving an operation also ends the member's tasks in it. Leaving a task ends only that task. */
export function listEngagementsEndedByLeaving(
  left: Engagement,
  candidates: readonly Engagement[],
): Engagement[] {
  return candidates.filter(
    (candidate) =>
      isOpenEngagement(candidate) &&
      candidate.member_id === left.member_id &&
      (left.task_id === null
        ? candidate.operation_id === left.operation_id
        : candidate.id === left.id),
  );
}
