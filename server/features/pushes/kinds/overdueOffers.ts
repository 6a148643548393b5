import { getSubjectId, type Engagement } from '@domain/engagements';
import { getOverdueKind, isOverdueOffer } from '@domain/paging';
import { listDispatcherRooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext, WriteContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';

import { sendPush, withdrawPush } from '../sendPush';
import { getSubject } from './engagementSubject';

function getOverdueTopic(offer: Engagement): string {
  return `overdue:${getSubjectId(offer)}`;
}

/** The overdue offers that have the same subject as `offer`. */
function listOverdueOffers(context: ReadContext, offer: Engagement, suffix = ''): Engagement[] {
  return selectRows(
    context,
    'engagements',
    `WHERE state = 'offered' AND escalated_at IS NOT NULL AND operation_id IS ? AND task_id IS ? ${suffix}`,
    offer.operation_id,
    offer.task_id,
  );
}

/** Tells dispatchers about all overdue offers of the subject of `offer`, in one push. */
export function sendOverduePush(context: WriteContext, offer: Engagement): void {
  const offers = listOverdueOffers(context, offer);
  const { title } = getSubject(context, offer);
  const name = getRow(context, 'members', offer.member_id).full_name;
  sendPush(context, {
    category: 'dispatch',
    formatText: (t) => ({
      body: t('paging.overdue', { count: offers.length, name, title }),
      title: t(`attention.kinds.${getOverdueKind(offers)}`),
    }),
    isUrgent: true,
    recipientRooms: listDispatcherRooms(offer.org_id),
    target: { screen: 'NeedsYou' },
    topic: getOverdueTopic(offer),
  });
}

export const withdrawOverduePush = defineChangeHandler(
  'engagements',
  (context, { previous, row }) => {
    const isResolved = previous !== null && isOverdueOffer(previous) && !isOverdueOffer(row);
    if (isResolved && listOverdueOffers(context, row, 'LIMIT 1').length === 0) {
      withdrawPush(context, getOverdueTopic(row));
    }
  },
);
