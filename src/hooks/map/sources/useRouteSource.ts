import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { toGeoJsonPosition, type Coordinates } from '@domain/geo';
import { useTheme } from '@/hooks/theme/useTheme';
import type { MapSource } from '@/platform/map';

export function useRouteSource(path: readonly Coordinates[]): MapSource {
  const { colors } = useTheme();

  return useMemo(() => {
    const line: Feature = {
      geometry: { coordinates: path.map(toGeoJsonPosition), type: 'LineString' },
      properties: {},
      type: 'Feature',
    };
    return {
      data: { features: path.length < 2 ? [] : [line], type: 'FeatureCollection' },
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
