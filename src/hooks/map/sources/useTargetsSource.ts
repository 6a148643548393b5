import { useMemo } from 'react';

import type { ThemeColors } from '@/assets/theme/colors';
import { useTheme } from '@/hooks/theme/useTheme';
import type { MapLayer, MapSource } from '@/platform/map';

import { useMapTargets } from '../useMapTargets';
import { createPointFeature, createTargetLayers } from './pointFeatures';

export const TARGETS_SOURCE_ID = 'targets';

function createLabelLayer(colors: ThemeColors): MapLayer {
  return {
    id: 'targets-label',
    layout: {
      // Where labels collide, an operation's is kept.
      'symbol-sort-key': ['case', ['==', ['get', 'kind'], 'operation'], 0, 1],
      'text-anchor': 'bottom',
      'text-field': ['get', 'label'],
      'text-offset': [0, -2],
      'text-size': 12,
    },
    paint: { 'text-color': colors.danger, 'text-halo-color': colors.page, 'text-halo-width': 1.5 },
    type: 'symbol',
  };
}

export function useTargetsSource(): MapSource {
  const { colors } = useTheme();
  const targets = useMapTargets();

  return useMemo(() => {
    const features = targets.map(({ coordinates, id, kind, title }) =>
      createPointFeature(coordinates, { id, kind, label: title }),
    );
    return {
      data: { features, type: 'FeatureCollection' },
      id: TARGETS_SOURCE_ID,
      isPressable: true,
      layers: [...createTargetLayers(TARGETS_SOURCE_ID, colors), createLabelLayer(colors)],
    };
  }, [colors, targets]);
}
