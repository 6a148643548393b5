import type { Coordinates } from '@domain/geo';

import type { MapFocus } from './useMapFocus';
import { useMapTargets } from './useMapTargets';

/** The target of `focus`, or null if an open operation or task already marks it on the map. */
export function useFocusPin(focus: MapFocus | null): Coordinates | null {
  const mapTargets = useMapTargets();
  if (focus === null) {
    return null;
  }
  const { lat, lng } = focus.target;
  const isMarked = mapTargets.some(
    ({ coordinates }) => coordinates.lat === lat && coordinates.lng === lng,
  );
  return isMarked ? null : focus.target;
}
