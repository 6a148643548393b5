import type { ComponentType } from 'react';

import type { ClientConfig } from '@domain/clientConfig';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import type { MapViewProps } from '@/platform/map';

export function useMapRenderer(): { config: ClientConfig; MapView: ComponentType<MapViewProps> } {
  return {
    config: useStoreSelector((state) => state.session.clientConfig),
    MapView: useRuntime().platform.MapView,
  };
}
