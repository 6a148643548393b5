import type { Engagement } from '@domain/engagements';
import { MAX_OFFERS_PER_REQUEST, type OfferIds } from '@domain/paging';

import type { Runtime } from '../types';

async function enqueueInBatches(
  { sessions }: Runtime,
  kind: 'repeatOffers' | 'withdrawOffers',
  offers: readonly Engagement[],
  title: string,
): Promise<void> {
  const batches: OfferIds[] = [];
  for (let index = 0; index < offers.length; index += MAX_OFFERS_PER_REQUEST) {
    const ids = offers.slice(index, index + MAX_OFFERS_PER_REQUEST).map(({ id }) => id);
    batches.push({ ids });
  }
  await sessions.getSession().outbox.enqueueWrites(kind, batches, title);
}

export function repeatOffers(
  runtime: Runtime,
  offers: readonly Engagement[],
  title: string,
): Promise<void> {
  return enqueueInBatches(runtime, 'repeatOffers', offers, title);
}

export function withdrawOffers(
  runtime: Runtime,
  offers: readonly Engagement[],
  title: string,
): Promise<void> {
  return enqueueInBatches(runtime, 'withdrawOffers', offers, title);
}
