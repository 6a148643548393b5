import { useEffect, useRef, useState } from 'react';

import type { Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import type { MapCamera } from '@/platform/map';
import { selectActionCamera, selectActionCameraKey } from '@/store/selectors/mapCamera';
import { selectCurrentTask } from '@/store/selectors/sharing';
import { selectLiveUnit } from '@/store/selectors/units';

interface ActionCamera {
  camera: MapCamera;
  centerOnPoint: (center: Coordinates) => void;
  /** Leaves the camera unchanged if the unit has no position. */
  centerOnUnit: (memberId: string) => void;
  recenterCamera: () => void;
  /** Stops automatic moves until the member re-centers or accepts a task. */
  suspendAutoFit: () => void;
}

/** `coveredHeight` is the total height of the cards over the map, which the view must clear. */
export function useActionCamera(coveredHeight: number): ActionCamera {
  const { clock, store } = useRuntime();
  const [camera, setCamera] = useState(() => selectActionCamera(store.getState()));
  const cameraKey = useAppSelector(selectActionCameraKey);
  const acceptedAt = useAppSelector((state) => selectCurrentTask(state)?.accepted_at);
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

  return { camera, centerOnPoint, centerOnUnit, recenterCamera, suspendAutoFit };
}
