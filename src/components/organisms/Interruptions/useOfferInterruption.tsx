import type { ReactElement } from 'react';

import { EngagementPrompt } from '@/components/organisms/EngagementPrompt';
import { useOffers } from '@/hooks/engagements/useOffers';

export function useOfferInterruption(): null | ReactElement {
  const offers = useOffers();
  const [offer] = offers;
  return offer ? (
    <EngagementPrompt key={offer.engagement.id} offer={offer} offerCount={offers.length} />
  ) : null;
}
