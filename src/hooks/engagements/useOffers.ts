import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { selectOffers, type Offer } from '@/store/selectors/offers';

export type { Offer };

export function useOffers(): readonly Offer[] {
  return useAppSelector(selectOffers);
}
