import type { Engagement, EngagementState } from '@domain/engagements';

export type Answer = 'left' | 'took_part' | 'unanswered' | EngagementState;

export function getAnswer({ accepted_at, end_reason, state }: Engagement): Answer {
  if (end_reason === 'left') {
    return 'left';
  }
  if (end_reason === 'operation_closed' || end_reason === 'offer_withdrawn') {
    return accepted_at === null ? 'unanswered' : 'took_part';
  }
  return state;
}

/**
 * Each member's latest offer of the operation itself, else of an accepted task, else of any task.
 * `engagements` must be oldest first.
 */
export function listLatestOffers(engagements: readonly Engagement[]): Engagement[] {
  // A Map keeps the last entry of each key.
  const offers = [
    ...engagements,
    ...engagements.filter(({ state }) => state === 'accepted'),
    ...engagements.filter(({ task_id }) => task_id === null),
  ];
  return [...new Map(offers.map((offer) => [offer.member_id, offer])).values()];
}
