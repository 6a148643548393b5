import type { ComponentType } from 'react';

import type { ClientConfig } from '@domain/clientConfig';
import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import type { MapViewProps } from '@/platform/map';

export function useMapRenderer(): { config: ClientConfig; MapView: ComponentType<MapViewProps> } {
  return {
    config: useAppSelector((state) => state.session.clientConfig),
    MapView: useRuntime().platform.MapView,
  };
}
