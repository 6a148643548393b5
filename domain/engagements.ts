import { z } from 'zod';

import { idSchema, timestampSchema, type SyncedRow, type Timestamp } from './fields';
import { reasonSchema } from './members';

export const DEVICE_KINDS = ['phone', 'browser'] as const;

type DeviceKind = (typeof DEVICE_KINDS)[number];

export type EngagementState = 'accepted' | 'declined' | 'ended' | 'offered';

export type EndReason =
  | 'left'
  | 'offer_withdrawn'
  | 'operation_closed'
  | 'suspended'
  | 'task_cancelled'
  | 'task_completed';

/**
 * One member's answer to an operation or a task, and so their consent to share a position.
 * An engagement for a task also carries that task's `operation_id`.
 */
export interface Engagement extends SyncedRow {
  /** Set once the member accepts, and kept after the engagement ends. */
  accepted_at: null | Timestamp;
  decline_reason: null | string;
  delivered_at: null | Timestamp;
  delivered_device: DeviceKind | null;
  end_reason: EndReason | null;
  ended_at: null | Timestamp;
  /** When dispatchers were first told that the offer is unanswered. */
  escalated_at: null | Timestamp;
  member_id: string;
  offered_at: Timestamp;
  operation_id: null | string;
  paged_again_at: null | Timestamp;
  responded_at: null | Timestamp;
  seen_at: null | Timestamp;
  seen_device: DeviceKind | null;
  state: EngagementState;
  task_id: null | string;
}

export const engagementResponseSchema = z.object({
  accept: z.boolean(),
  /** When the member tapped. The server keeps it between the offer and its own now. */
  at: timestampSchema.optional(),
  /** The accepting device, which becomes the one that records fixes. */
  device_id: idSchema.optional(),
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
