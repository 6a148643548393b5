import { getEngagementTarget, getOfferTopic } from '@domain/pushes';
import { rooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';

import { sendPush, withdrawPush } from '../sendPush';
import { getSubject } from './engagementSubject';

export const pushOffer = defineChangeHandler('engagements', (context, { previous, row }) => {
  const topic = getOfferTopic(row.id);
  if (row.state !== 'offered') {
    withdrawPush(context, topic);
  } else if (previous === null) {
    const { id: subjectId, priority, title, type } = getSubject(context, row);
    sendPush(context, {
      category: 'assignment',
      formatText: (t) => ({
        body: t('pushes.offerBody', { priority, title }),
        title: t(row.task_id === null ? 'offers.newOperation' : 'offers.newTask', {
          type: t(`labels.incidentType.${type}`),
        }),
      }),
      isUrgent: true,
      recipientRooms: [rooms.forActiveMember(row.member_id)],
      target: getEngagementTarget(row),
      textCacheKey: `offer:${subjectId}`,
      topic,
    });
  }
});
