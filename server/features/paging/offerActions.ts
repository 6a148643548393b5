import type { Engagement } from '@domain/engagements';
import type { Page } from '@domain/fields';
import { createReceiptPatch, type OfferIds, type Receipt } from '@domain/paging';
import type { MemberWriteContext, ReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { endEngagements } from '../engagements/endings';
import { getOwnEngagement } from '../engagements/offers';
import { sendOfferPush } from '../pushes/kinds/offers';
import { startDeadlines } from './deadlines';

function getEngagements(context: ReadContext, ids: string[]): Engagement[] {
  return [...new Set(ids)].map((id) => getRow(context, 'engagements', id, 'ids'));
}

/** A member may have answered since the dispatcher's screen listed `ids`. */
function listUnansweredOffers(context: ReadContext, ids: string[]): Engagement[] {
  return getEngagements(context, ids).filter(({ state }) => state === 'offered');
}

export function recordReceipt(
  context: MemberWriteContext,
  id: string,
  receipt: Receipt,
): Engagement {
  const offer = getOwnEngagement(context, id);
  return updateRow(context, 'engagements', id, createReceiptPatch(offer, receipt, context.now));
}

export function repeatOffers(context: MemberWriteContext, { ids }: OfferIds): Page<Engagement> {
  for (const offer of listUnansweredOffers(context, ids)) {
    updateRow(context, 'engagements', offer.id, { paged_again_at: context.now });
    sendOfferPush(context, offer);
    startDeadlines(context, offer.id);
  }
  return { items: getEngagements(context, ids), next: null };
}

export function withdrawOffers(context: MemberWriteContext, { ids }: OfferIds): Page<Engagement> {
  endEngagements(context, listUnansweredOffers(context, ids), 'offer_withdrawn');
  return { items: getEngagements(context, ids), next: null };
}
