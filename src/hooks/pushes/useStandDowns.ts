import type { Push } from '@domain/pushes';

import { useAppSelector } from '../runtime/useAppSelector';

/** The stand-downs that the member has not confirmed, oldest first. */
export function useStandDowns(): readonly Push[] {
  return useAppSelector((state) => state.pushes.standDowns);
}
