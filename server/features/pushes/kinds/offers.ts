import { getSubjectId, type Engagement } from '@domain/engagements';
import { getEngagementTarget, getOfferTopic } from '@domain/pushes';
import { rooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';

import { sendPush, withdrawPush } from '../sendPush';
import { getSubject } from './engagementSubject';

export function sendOfferPush(context: WriteContext, offer: Engagement): void {
  sendPush(context, {
    category: 'assignment',
    formatText: (t) => {
      const { priority, title, type } = getSubject(context, offer);
      return {
        body: t('pushes.offerBody', { priority, title }),
        title: t(offer.task_id === null ? 'offers.newOperation' : 'offers.newTask', {
          type: t(`labels.incidentType.${type}`),
        }),
      };
    },
    isUrgent: true,
    recipientRooms: [rooms.forActiveMember(offer.member_id)],
    target: getEngagementTarget(offer),
    textCacheKey: `offer:${getSubjectId(offer)}`,
    topic: getOfferTopic(offer.id),
  });
}

export const pushOffer = defineChangeHandler('engagements', (context, { previous, row }) => {
  if (row.state !== 'offered') {
    withdrawPush(context, getOfferTopic(row.id));
  } else if (previous === null) {
    sendOfferPush(context, row);
  }
});
