import { useRowTable } from '@/hooks/rows/useRows';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import type { HazardStay } from '@/store/slices/hazards';

/** The hazard zones that this device is in, first entered first. */
export function useHazardStays(): (HazardStay & { label: string })[] {
  const features = useRowTable('features');
  return useStoreSelector((state) => state.hazards.stays).flatMap((stay) => {
    const zone = features[stay.zoneId];
    return zone ? [{ ...stay, label: zone.label }] : [];
  });
}
