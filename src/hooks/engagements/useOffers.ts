import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectOffers, type Offer } from '@/store/selectors/offers';

export type { Offer };

export function useOffers(): readonly Offer[] {
  return useStoreSelector(selectOffers);
}
