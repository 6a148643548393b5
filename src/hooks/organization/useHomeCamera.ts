import { useState } from 'react';

import { useRuntime } from '@/hooks/runtime/useRuntime';
import type { MapCamera } from '@/platform/map';
import { selectIdleCamera } from '@/store/selectors/mapCamera';

/** The view of an idle map, read once so that later updates do not move the map. */
export function useHomeCamera(): MapCamera {
  const { store } = useRuntime();
  const [camera] = useState(() => selectIdleCamera(store.getState()));
  return camera;
}
