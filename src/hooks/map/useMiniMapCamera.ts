import { useState } from 'react';

import type { Coordinates } from '@domain/geo';
import type { MapCamera } from '@/platform/map';

/** Fits again when `target` moves, or `position` or `path` appears or disappears; not per fix. */
export function useMiniMapCamera(
  target: Coordinates,
  position: Coordinates | null,
  path: readonly Coordinates[],
): MapCamera {
  const key = JSON.stringify([target.lat, target.lng, position !== null, path.length > 0]);
  const camera: MapCamera = { kind: 'fit', points: [target, position ?? target, ...path] };
  const [fitted, setFitted] = useState({ camera, key });
  if (fitted.key !== key) {
    setFitted({ camera, key });
  }
  return fitted.camera;
}
