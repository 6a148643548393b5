import { useEffect, useRef, useState, type RefObject } from 'react';

import type { Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import type { MapCamera, MapViewport } from '@/platform/map';
import { selectActionCamera, selectActionCameraKey } from '@/store/selectors/mapCamera';
import { selectCurrentTask } from '@/store/selectors/sharing';
import { selectLiveUnit, selectLiveUnits } from '@/store/selectors/units';

import type { MapFocus } from './useMapFocus';
import { createPinCamera } from './usePickerCamera';

/** Below this zoom, a pin cannot be checked against the streets. */
const MIN_PIN_ZOOM = 12;

interface ActionCamera {
  camera: MapCamera;
  centerOnPoint: (center: Coordinates) => void;
  /** Leaves the camera unchanged if the unit has no position. */
  centerOnUnit: (memberId: string) => void;
  recenterCamera: () => void;
  /** Frames the target, with the unit of the focused task if it has a position. */
  showFocus: (focus: MapFocus) => void;
  /** Centers on `point`, and zooms in if the map is below MIN_PIN_ZOOM. */
  showPoint: (point: Coordinates) => void;
  /** Stops automatic moves until the member re-centers or accepts a task. */
  suspendAutoFit: () => void;
}

/** `coveredHeight` is the total height of the cards over the map, which the view must clear. */
export function useActionCamera(
  coveredHeight: number,
  viewportRef: RefObject<MapViewport | null>,
): ActionCamera {
  const { clock, store } = useRuntime();
  const [camera, setCamera] = useState(() => selectActionCamera(store.getState()));
  const cameraKey = useStoreSelector(selectActionCameraKey);
  const acceptedAt = useStoreSelector((state) => selectCurrentTask(state)?.accepted_at);
  const suspendedAtMsRef = useRef<number>(null);
  const unitPositionRef = useRef<Coordinates>(null);

  useEffect(() => {
    const suspendedAtMs = suspendedAtMsRef.current;
    if (suspendedAtMs === null || (acceptedAt && Date.parse(acceptedAt) > suspendedAtMs)) {
      unitPositionRef.current = null;
      setCamera(selectActionCamera(store.getState()));
    }
  }, [acceptedAt, cameraKey, coveredHeight, store]);

  // A unit's card is measured only after the camera has started to move to the unit.
  useEffect(() => {
    if (unitPositionRef.current) {
      setCamera({ center: unitPositionRef.current, kind: 'center' });
      unitPositionRef.current = null;
    }
  }, [coveredHeight]);

  function suspendAutoFit(): void {
    unitPositionRef.current = null;
    suspendedAtMsRef.current = clock.now();
  }

  function recenterCamera(): void {
    unitPositionRef.current = null;
    suspendedAtMsRef.current = null;
    setCamera(selectActionCamera(store.getState()));
  }

  function centerOnPoint(center: Coordinates): void {
    suspendAutoFit();
    setCamera({ center, kind: 'center' });
  }

  function centerOnUnit(memberId: string): void {
    suspendAutoFit();
    const center = getUnitPosition(selectLiveUnit(store.getState(), memberId));
    if (center) {
      unitPositionRef.current = center;
      setCamera({ center, kind: 'center' });
    }
  }

  function showPoint(point: Coordinates): void {
    const zoom = viewportRef.current?.zoom ?? 0;
    suspendAutoFit();
    setCamera(zoom < MIN_PIN_ZOOM ? createPinCamera(point) : { center: point, kind: 'center' });
  }

  function showFocus({ target, taskId }: MapFocus): void {
    const unit = selectLiveUnits(store.getState()).find(({ task_id }) => task_id === taskId);
    const position = getUnitPosition(unit);
    if (position) {
      suspendAutoFit();
      setCamera({ kind: 'fit', points: [target, position] });
    } else {
      showPoint(target);
    }
  }

  return {
    camera,
    centerOnPoint,
    centerOnUnit,
    recenterCamera,
    showFocus,
    showPoint,
    suspendAutoFit,
  };
}
