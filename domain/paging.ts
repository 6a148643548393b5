import { z } from 'zod';

import { deviceKindSchema, type Engagement } from './engagements';
import { idSchema, type Timestamp } from './fields';
import { SECOND_MS } from './time';

/** Both delays count from the offer, or from the dispatcher's latest Page again. */
export const SECOND_RING_DELAY_MS = 30 * SECOND_MS;
export const ESCALATION_DELAY_MS = 60 * SECOND_MS;
export const MAX_OFFERS_PER_REQUEST = 2000;

export const receiptSchema = z.object({
  device: deviceKindSchema.optional(),
  state: z.enum(['delivered', 'seen']),
});
export type Receipt = z.output<typeof receiptSchema>;

export const offerIdsSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_OFFERS_PER_REQUEST),
});
export type OfferIds = z.output<typeof offerIdsSchema>;

export const presenceSchema = z
  .object({ connected_member_ids: z.array(idSchema) })
  .meta({ id: 'Presence' });
export type Presence = z.output<typeof presenceSchema>;

/** A phone's receipt supersedes a browser's, because a browser may be open at an empty desk. */
export function isNewReceipt(offer: Engagement, { device, state }: Receipt): boolean {
  return (
    offer.state === 'offered' &&
    (offer[`${state}_at`] === null || (device === 'phone' && offer[`${state}_device`] !== 'phone'))
  );
}

/** `seen` implies `delivered`. Each state keeps the time of its first receipt. */
export function createReceiptPatch(
  offer: Engagement,
  receipt: Receipt,
  receivedAt: Timestamp,
): Partial<Engagement> {
  if (!isNewReceipt(offer, receipt)) {
    return {};
  }
  const { device, state } = receipt;
  return state === 'delivered'
    ? { delivered_at: offer.delivered_at ?? receivedAt, delivered_device: device }
    : {
        ...createReceiptPatch(offer, { device, state: 'delivered' }, receivedAt),
        seen_at: offer.seen_at ?? receivedAt,
        seen_device: device,
      };
}

export function getReceiptState({ delivered_at, seen_at }: Engagement): 'sent' | Receipt['state'] {
  if (seen_at !== null) {
    return 'seen';
  }
  return delivered_at === null ? 'sent' : 'delivered';
}

export function isOverdueOffer({ escalated_at, state }: Engagement): boolean {
  return state === 'offered' && escalated_at !== null;
}

/** One offer that has reached no device makes the whole group undelivered. */
export function getOverdueKind(
  offers: readonly Engagement[],
): 'unanswered_offer' | 'undelivered_offer' {
  return offers.some(({ delivered_at }) => delivered_at === null)
    ? 'undelivered_offer'
    : 'unanswered_offer';
}
