import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectMapTargets, type MapTarget } from '@/store/selectors/mapTargets';

export type { MapTarget };

/** Open operations, most urgent first, then unfinished tasks. */
export function useMapTargets(): readonly MapTarget[] {
  return useStoreSelector(selectMapTargets);
}
