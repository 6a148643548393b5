import { useEffect, useState } from 'react';

import type { Coordinates } from '@domain/geo';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import type { MapCamera } from '@/platform/map';
import { selectActionCamera } from '@/store/selectors/mapCamera';

const STREET_ZOOM = 15;

export function createPinCamera(center: Coordinates): MapCamera {
  return { center, kind: 'center', zoom: STREET_ZOOM };
}

/** Moves to each new `center`, and stays while it is null. Without one, it starts on the action. */
export function usePickerCamera(center: Coordinates | null): MapCamera {
  const { store } = useRuntime();
  const [camera, setCamera] = useState(() =>
    center ? createPinCamera(center) : selectActionCamera(store.getState()),
  );
  const { lat, lng } = center ?? {};

  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      setCamera(createPinCamera({ lat, lng }));
    }
  }, [lat, lng]);

  return camera;
}
