import {
  createEndPatch,
  listEngagementsEndedByLeaving,
  type EndReason,
  type Engagement,
  type EngagementEnd,
} from '@domain/engagements';
import type { Timestamp } from '@domain/fields';
import { createStatusPatch, getRadioRecorderId } from '@domain/tasks';
import { clampTimestamp } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { MemberWriteContext, ReadContext, WriteContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { resolveWithdrawalInterval } from '../fixes/consents';
import { resolveWithdrawalTime } from '../fixes/withdrawnConsent';
import { getOwnEngagement } from './offers';

export const OPEN_ENGAGEMENT_CONDITION = "state IN ('offered', 'accepted')";

export function listOpenEngagements(
  context: ReadContext,
  column: 'member_id' | 'operation_id' | 'task_id',
  id: string,
): Engagement[] {
  return selectRows(
    context,
    'engagements',
    `WHERE ${column} = ? AND ${OPEN_ENGAGEMENT_CONDITION}`,
    id,
  );
}

/** The one way that consent ends. It also finishes the task of each engagement that has one. */
export function endEngagements(
  context: WriteContext,
  engagements: readonly Engagement[],
  reason: EndReason,
  requestedAt: Timestamp = context.now,
): void {
  for (const engagement of engagements) {
    const task = engagement.task_id === null ? null : getRow(context, 'tasks', engagement.task_id);
    const startedAt = engagement.accepted_at ?? engagement.offered_at;
    // A status that a dispatcher recorded is no sign of the member's consent.
    const lastChangeAt =
      task && !getRadioRecorderId(task, task.status) ? task.updated_at : startedAt;
    const withdrawnAt = resolveWithdrawalTime(context, requestedAt, engagement.id);
    const endedAt = clampTimestamp(withdrawnAt, lastChangeAt, context.now);
    if (task !== null) {
      const status = reason === 'task_completed' ? 'completed' : 'cancelled';
      const finishedAt = clampTimestamp(endedAt, task.updated_at, context.now);
      updateRow(context, 'tasks', task.id, createStatusPatch(status, finishedAt));
    }
    updateRow(context, 'engagements', engagement.id, createEndPatch(reason, endedAt));
  }
}

export function leaveEngagement(
  context: MemberWriteContext,
  id: string,
  { at = context.now }: EngagementEnd,
): Engagement {
  const engagement = getOwnEngagement(context, id);
  if (engagement.state === 'ended') {
    return engagement;
  }
  if (engagement.state !== 'accepted') {
    throw new ApiError(
      'engagement_closed',
      `Engagement state is ${engagement.state}, expected accepted`,
    );
  }
  const openEngagements = listOpenEngagements(context, 'member_id', engagement.member_id);
  const { endedAt: nextConsentAt } = resolveWithdrawalInterval(context, at);
  // A task that the member has accepted on another device since the tap is their later choice.
  const isAcceptedSince = ({ accepted_at }: Engagement): boolean =>
    accepted_at !== null && nextConsentAt !== null && accepted_at >= nextConsentAt;
  const endedEngagements = listEngagementsEndedByLeaving(engagement, openEngagements).filter(
    (candidate) => candidate.id === id || !isAcceptedSince(candidate),
  );
  endEngagements(context, endedEngagements, 'left', at);
  return getRow(context, 'engagements', id);
}

export const endEngagementsOnSuspension = defineChangeHandler(
  'members',
  (context, { previous, row }) => {
    if (previous?.status === 'active' && row.status !== 'active') {
      endEngagements(context, listOpenEngagements(context, 'member_id', row.id), 'suspended');
    }
  },
);
