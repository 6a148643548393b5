import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { selectMapTargets, type MapTarget } from '@/store/selectors/mapTargets';

export type { MapTarget };

/** Open operations, most urgent first, then unfinished tasks. */
export function useMapTargets(): readonly MapTarget[] {
  return useAppSelector(selectMapTargets);
}
