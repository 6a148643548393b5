import {
  listEngagementsEndedByLeaving,
  type Engagement,
  type EngagementResponse,
} from '@domain/engagements';
import { createLaterTimestamp } from '@domain/time';
import { toEngagementReference } from '@/data/writes/engagementReference';
import { selectEngagementSubject, selectOwnEngagements } from '@/store/selectors/sharing';

import { requestMissingLocation } from '../sharingConsent';
import type { Runtime } from '../types';

function respondToOffer(
  { clock, sessions, store }: Runtime,
  offer: Engagement,
  response: EngagementResponse,
): Promise<void> {
  const payload = {
    engagement: toEngagementReference(offer),
    memberId: offer.member_id,
    response: { ...response, at: createLaterTimestamp(offer.offered_at, clock.now()) },
  };
  return sessions
    .getSession()
    .outbox.enqueueWrite(
      'respondToOffer',
      payload,
      selectEngagementSubject(store.getState(), offer)?.title ?? '',
    );
}

/** The acceptance is recorded whatever the member then answers to the system's location prompt. */
export async function acceptOffer(runtime: Runtime, offer: Engagement): Promise<void> {
  const { session } = runtime.store.getState();
  await respondToOffer(runtime, offer, { accept: true, device_id: session.deviceId });
  void requestMissingLocation(runtime);
}

export function declineOffer(runtime: Runtime, offer: Engagement, reason: string): Promise<void> {
  return respondToOffer(runtime, offer, { accept: false, reason });
}

export function leaveEngagement(
  { clock, sessions, store }: Runtime,
  engagement: Engagement,
): Promise<void> {
  const state = store.getState();
  const payload = {
    affected: listEngagementsEndedByLeaving(engagement, selectOwnEngagements(state)).map(
      toEngagementReference,
    ),
    at: createLaterTimestamp(engagement.accepted_at ?? engagement.offered_at, clock.now()),
    id: engagement.id,
  };
  return sessions
    .getSession()
    .outbox.enqueueWrite(
      'leaveEngagement',
      payload,
      selectEngagementSubject(state, engagement)?.title ?? '',
    );
}
