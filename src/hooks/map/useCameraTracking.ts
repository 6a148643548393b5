import { useEffect, useEffectEvent } from 'react';

import type { Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';

import type { MapFocus } from './useMapFocus';
import { useMapWorkspace } from './useMapWorkspace';

/** In a wide window, calls `centerOnPoint` as the followed unit moves and `showFocus` with each focus. */
export function useCameraTracking(
  centerOnPoint: (point: Coordinates) => void,
  showFocus: (focus: MapFocus) => void,
): void {
  const { focus, selection } = useMapWorkspace();
  const isWide = useIsWideWindow();
  const followedUnit = useLiveUnit(
    isWide && selection.isFollowing ? selection.selectedUnit?.id : null,
  );
  const { lat, lng } = getUnitPosition(followedUnit) ?? {};
  const moveCamera = useEffectEvent(centerOnPoint);
  const handleFocus = useEffectEvent((nextFocus: MapFocus) => {
    selection.setIsFollowing(false);
    showFocus(nextFocus);
  });

  useEffect(() => {
    if (focus) {
      handleFocus(focus);
    }
  }, [focus]);

  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      moveCamera({ lat, lng });
    }
  }, [lat, lng]);
}
