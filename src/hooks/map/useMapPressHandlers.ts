import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getDistanceMeters, type Coordinates } from '@domain/geo';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';
import type { MapPress, ViewPoint } from '@/platform/map';

import { useMapWorkspace } from './useMapWorkspace';

export interface MenuAnchor {
  coordinates: Coordinates;
  viewPoint: ViewPoint;
}

interface MapPressHandlers {
  closeMenu: () => void;
  handleLongPress: (coordinates: Coordinates, viewPoint?: ViewPoint) => void;
  handlePress: (press: MapPress) => void;
  menuAnchor: MenuAnchor | null;
}

/** A form may round the clicked point by this much. */
const ROUNDING_TOLERANCE_METERS = 2;

/** Gives a press to the tool in use, else to the form beside the map, else to the selection or menu. */
export function useMapPressHandlers(showPoint: (point: Coordinates) => void): MapPressHandlers {
  const { pointRequest, selection, tools } = useMapWorkspace();
  const isWide = useIsWideWindow();
  const canOpenMenu = useHasRole('dispatcher') && isWide && !tools.draft && !pointRequest;
  const [menuAnchor, setMenuAnchor] = useState<MenuAnchor | null>(null);
  const clickedPointRef = useRef<Coordinates>(null);
  const moveCamera = useEffectEvent((point: Coordinates) => {
    selection.setIsFollowing(false);
    showPoint(point);
  });
  const pin = pointRequest?.value;
  if (menuAnchor && !canOpenMenu) {
    setMenuAnchor(null);
  }

  // The map moves to a typed pin, and stays still under a clicked one.
  useEffect(() => {
    const clickedPoint = clickedPointRef.current;
    clickedPointRef.current = null;
    if (
      pin &&
      (!clickedPoint || getDistanceMeters(pin, clickedPoint) > ROUNDING_TOLERANCE_METERS)
    ) {
      moveCamera(pin);
    }
  }, [pin]);

  function handleLongPress(coordinates: Coordinates, viewPoint?: ViewPoint): void {
    if (canOpenMenu && viewPoint) {
      setMenuAnchor({ coordinates, viewPoint });
    } else if (pointRequest && !tools.draft) {
      clickedPointRef.current = coordinates;
      pointRequest.onChange(coordinates);
    } else {
      tools.addPoint(coordinates);
    }
  }

  function handlePress(press: MapPress): void {
    const { coordinates, hits, viewPoint } = press;
    if (tools.draft ?? pointRequest) {
      handleLongPress(coordinates);
      return;
    }
    selection.handlePress(press);
    setMenuAnchor(
      canOpenMenu && viewPoint && hits.length === 0 && !menuAnchor
        ? { coordinates, viewPoint }
        : null,
    );
  }

  return { closeMenu: () => setMenuAnchor(null), handleLongPress, handlePress, menuAnchor };
}
