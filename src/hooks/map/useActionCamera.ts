import { useEffect, useRef, useState } from 'react';

import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import type { MapCamera } from '@/platform/map';
import { selectActionCamera, selectActionCameraKey } from '@/store/selectors/mapCamera';
import { selectCurrentTask } from '@/store/selectors/sharing';

interface ActionCamera {
  camera: MapCamera;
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

  useEffect(() => {
    const suspendedAtMs = suspendedAtMsRef.current;
    if (suspendedAtMs === null || (acceptedAt && Date.parse(acceptedAt) > suspendedAtMs)) {
      setCamera(selectActionCamera(store.getState()));
    }
  }, [acceptedAt, cameraKey, coveredHeight, store]);

  return {
    camera,
    recenterCamera: () => {
      suspendedAtMsRef.current = null;
      setCamera(selectActionCamera(store.getState()));
    },
    suspendAutoFit: () => {
      suspendedAtMsRef.current = clock.now();
    },
  };
}
