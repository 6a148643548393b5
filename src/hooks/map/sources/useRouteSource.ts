import { useMemo } from 'react';

import type { Coordinates } from '@domain/geo';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapSource } from '@/platform/map';

import { createLineFeatures } from './shapeFeatures';

export function useRouteSource(path: readonly Coordinates[]): MapSource {
  const { colors } = useAppearance();

  return useMemo(() => {
    return {
      data: { features: createLineFeatures(path), type: 'FeatureCollection' },
      id: 'route',
      layers: [
        {
          id: 'route-line',
          layout: { 'line-cap': 'round', 'line-join': 'round' },
          paint: { 'line-color': colors.accentMark, 'line-width': 4 },
          type: 'line',
        },
      ],
    };
  }, [colors, path]);
}
