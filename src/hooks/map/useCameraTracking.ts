import { useEffect, useEffectEvent } from 'react';

import type { Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';

import { useMapWorkspace } from './useMapWorkspace';

/** In a wide window, calls `centerOnPoint` with each focused point and each move of the followed unit. */
export function useCameraTracking(centerOnPoint: (point: Coordinates) => void): void {
  const { focusedPoint, selection } = useMapWorkspace();
  const isWide = useIsWideWindow();
  const followedUnit = useLiveUnit(
    isWide && selection.isFollowing ? selection.selectedUnit?.id : null,
  );
  const { lat, lng } = getUnitPosition(followedUnit) ?? {};
  const moveCamera = useEffectEvent(centerOnPoint);

  useEffect(() => {
    if (isWide && focusedPoint) {
      moveCamera(focusedPoint);
    }
  }, [focusedPoint, isWide]);

  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      moveCamera({ lat, lng });
    }
  }, [lat, lng]);
}
