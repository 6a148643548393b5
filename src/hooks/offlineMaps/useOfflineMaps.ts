import type { AreaBounds } from '@domain/offlineAreas';
import { toTimestamp } from '@domain/time';
import type { OfflineArea, OfflineMaps } from '@/platform/offlineMaps';

import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';

export interface ConfiguredOfflineMaps extends Pick<OfflineMaps, 'deleteArea' | 'resumeArea'> {
  listAreas: () => Promise<OfflineArea[]>;
  saveArea: (title: string, bounds: AreaBounds) => Promise<void>;
}

/** Null in a browser, and when the server has no Mapbox token. */
export function useOfflineMaps(): ConfiguredOfflineMaps | null {
  const { clock, platform } = useRuntime();
  const { device, offlineMaps } = platform;
  const config = useStoreSelector((state) => state.session.clientConfig);
  if (offlineMaps === null || config.mapbox_token === null) {
    return null;
  }
  return {
    ...offlineMaps,
    listAreas: () => offlineMaps.listAreas(config),
    saveArea: (title, bounds) => {
      const label = { id: device.createUuid(), savedAt: toTimestamp(clock.now()), title };
      return offlineMaps.saveArea(label, bounds, config);
    },
  };
}
