import type { Push } from '@domain/pushes';

import { useStoreSelector } from '../runtime/useStoreSelector';

/** The stand-downs that the member has not confirmed, oldest first. */
export function useStandDowns(): readonly Push[] {
  return useStoreSelector((state) => state.pushes.standDowns);
}
