import { randomUUID } from 'node:crypto';

import { createResponsePatch, type Engagement, type EngagementResponse } from '@domain/engagements';
import { createStatusPatch } from '@domain/tasks';
import { clampTimestamp } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import type { MemberReadContext, MemberWriteContext, WriteContext } from '@server/core/context';
import { insertRow, updateRow } from '@server/core/rowWrites';
import { getVisibleRow } from '@server/core/visibleRows';

import { recordConsent } from '../fixes/consents';

export function offerEngagement(
  context: WriteContext,
  subject: Pick<Engagement, 'member_id' | 'operation_id' | 'task_id'>,
): Engagement {
  return insertRow(context, 'engagements', {
    ...subject,
    id: randomUUID(),
    offered_at: context.now,
    state: 'offered',
  });
}

/** Consent is personal: not even an admin may answer or end another member's engagement. */
export function getOwnEngagement(context: MemberReadContext, id: string): Engagement {
  const engagement = getVisibleRow(context, 'engagements', id);
  if (engagement.member_id !== context.caller.id) {
    throw new ApiError('forbidden', `Engagement ${id} belongs to another member`);
  }
  return engagement;
}

export function respondToOffer(
  context: MemberWriteContext,
  id: string,
  response: EngagementResponse,
): Engagement {
  const offer = getOwnEngagement(context, id);
  const answer = response.accept ? 'accepted' : 'declined';
  if (offer.state === answer) {
    return offer;
  }
  if (offer.state !== 'offered') {
    throw new ApiError('engagement_closed', `Engagement state is ${offer.state}, expected offered`);
  }

  const respondedAt = clampTimestamp(response.at ?? context.now, offer.offered_at, context.now);
  if (response.accept) {
    const member = updateRow(context, 'members', offer.member_id, {
      sharing_device_id: response.device_id ?? null,
    });
    if (member.sharing_enabled) {
      recordConsent(context, respondedAt);
    }
  }
  const engagement = updateRow(
    context,
    'engagements',
    id,
    createResponsePatch(response, respondedAt),
  );
  if (offer.task_id !== null) {
    updateRow(context, 'tasks', offer.task_id, createStatusPatch(answer, respondedAt));
  }
  return engagement;
}
