import type { Timestamp } from '@domain/fields';
import { selectLastContactAt } from '@/store/selectors/units';

import { useIsScreenVisible } from '../navigation/useIsScreenVisible';
import { useStoreSelector } from '../runtime/useStoreSelector';
import { usePositionFeed } from './useLiveUnits';

/** When the member's last fix or device report arrived. Null unless they are sharing and one has. */
export function useLastContactAt(memberId: string): null | Timestamp {
  usePositionFeed(useIsScreenVisible());
  return useStoreSelector((state) => selectLastContactAt(state, memberId));
}
