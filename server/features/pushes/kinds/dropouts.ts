import { getEngagementTarget } from '@domain/pushes';
import { listDispatcherRooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import { getRow } from '@server/core/rowReads';

import { sendPush, withdrawPush } from '../sendPush';
import { getSubject } from './engagementSubject';

function getDropoutTopic(memberId: string, subjectId: string): string {
  return `dropout:${memberId}:${subjectId}`;
}

/** Tells dispatchers that a member has declined or left. */
export const pushDropout = defineChangeHandler('engagements', (context, { previous, row }) => {
  const hasLeft = row.end_reason === 'left';
  if (previous?.state === row.state || (!hasLeft && row.state !== 'declined')) {
    return;
  }
  const { id: subjectId, title } = getSubject(context, row);
  const name = getRow(context, 'members', row.member_id).full_name;
  const reason = row.decline_reason;
  sendPush(context, {
    category: 'dispatch',
    formatText: (t) => ({
      body: reason === null ? title : t('pushes.dropout.bodyWithReason', { reason, title }),
      title: t(hasLeft ? 'pushes.dropout.left' : 'pushes.dropout.declined', { name }),
    }),
    recipientRooms: listDispatcherRooms(row.org_id),
    target: getEngagementTarget(row),
    topic: getDropoutTopic(row.member_id, subjectId),
  });
});

export const withdrawDropoutOnReassignment = defineChangeHandler(
  'tasks',
  (context, { previous, row }) => {
    if (previous === null && row.reassigned_from !== null) {
      const replacedTask = getRow(context, 'tasks', row.reassigned_from);
      withdrawPush(context, getDropoutTopic(replacedTask.assignee_id, replacedTask.id));
    }
  },
);

export const withdrawDropoutOnDismissal = defineChangeHandler('tasks', (context, { row }) => {
  if (row.dismissed_at !== null) {
    withdrawPush(context, getDropoutTopic(row.assignee_id, row.id));
  }
});
