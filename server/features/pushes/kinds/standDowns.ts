import { getSubjectId, isOpenEngagement, type Engagement } from '@domain/engagements';
import type { IncidentDetails } from '@domain/incidents';
import { getEngagementTarget } from '@domain/pushes';
import { DAY_MS } from '@domain/time';
import { rooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';

import { listOpenEngagements } from '../../engagements/endings';
import { sendPush, withdrawPush } from '../sendPush';
import { getSubject } from './engagementSubject';

const STAND_DOWN_LIFETIME_MS = 7 * DAY_MS;

type StandDownReason = 'operation_closed' | 'target_moved' | 'task_cancelled' | 'task_completed';

function getStandDownTopic(engagement: Engagement, reason: StandDownReason): string {
  return `${reason}:${engagement.member_id}:${getSubjectId(engagement)}`;
}

function sendStandDown(
  context: WriteContext,
  engagement: Engagement,
  reason: StandDownReason,
): void {
  const { id: subjectId, title } = getSubject(context, engagement);
  sendPush(context, {
    category: 'stand_down',
    formatText: (t) => ({
      body: t(`pushes.standDown.${reason}.body`, { title }),
      title: t(`pushes.standDown.${reason}.title`),
    }),
    isMandatory: true,
    isUrgent: true,
    lifetimeMs: STAND_DOWN_LIFETIME_MS,
    recipientRooms: [rooms.forActiveMember(engagement.member_id)],
    target: getEngagementTarget(engagement),
    textCacheKey: `${reason}:${subjectId}`,
    topic: getStandDownTopic(engagement, reason),
  });
}

function hasTargetMoved(previous: IncidentDetails | null, row: IncidentDetails): boolean {
  return (
    previous !== null &&
    (previous.target_lat !== row.target_lat || previous.target_lng !== row.target_lng)
  );
}

function isCompletedByRadio(context: WriteContext, { task_id }: Engagement): boolean {
  return task_id !== null && getRow(context, 'tasks', task_id).completed_recorded_by !== null;
}

export const pushEngagementEnd = defineChangeHandler(
  'engagements',
  (context, { previous, row }) => {
    if (isOpenEngagement(row) || previous?.state === row.state) {
      return;
    }
    // The notice of a moved target ends with the engagement.
    withdrawPush(context, getStandDownTopic(row, 'target_moved'));
    if (row.accepted_at === null) {
      return;
    }
    if (row.end_reason === 'task_cancelled') {
      sendStandDown(context, row, row.end_reason);
    } else if (row.end_reason === 'task_completed' && isCompletedByRadio(context, row)) {
      sendStandDown(context, row, row.end_reason);
    } else if (row.end_reason === 'operation_closed') {
      // One notice for the operation, however many tasks the member had in it.
      sendStandDown(context, { ...row, task_id: null }, row.end_reason);
    }
  },
);

// A move also goes to members who have not answered: their Accept may be waiting in an Outbox.

export const pushTaskMove = defineChangeHandler('tasks', (context, { previous, row }) => {
  if (hasTargetMoved(previous, row)) {
    for (const engagement of listOpenEngagements(context, 'task_id', row.id)) {
      sendStandDown(context, engagement, 'target_moved');
    }
  }
});

export const pushOperationMove = defineChangeHandler('operations', (context, { previous, row }) => {
  if (hasTargetMoved(previous, row)) {
    const engagements = listOpenEngagements(context, 'operation_id', row.id);
    // A task keeps its own target.
    for (const engagement of engagements.filter(({ task_id }) => task_id === null)) {
      sendStandDown(context, engagement, 'target_moved');
    }
  }
});
