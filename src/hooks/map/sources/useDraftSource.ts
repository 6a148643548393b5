import { useMemo } from 'react';

import { isValidPointCount } from '@domain/mapFeatures';
import type { ThemeColors } from '@/assets/theme/colors';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapLayer, MapSource } from '@/platform/map';

import type { FeatureDraft } from '../featureDraft';
import { createPointFeature } from './pointFeatures';
import { createLineFeatures, createPolygonFeature } from './shapeFeatures';

function createLayers(colors: ThemeColors): MapLayer[] {
  return [
    {
      filter: ['==', ['geometry-type'], 'Polygon'],
      id: 'draft-fill',
      paint: { 'fill-color': colors.accentMark, 'fill-opacity': 0.2 },
      type: 'fill',
    },
    {
      id: 'draft-outline',
      paint: { 'line-color': colors.accent, 'line-dasharray': [2, 1], 'line-width': 2.5 },
      type: 'line',
    },
    {
      filter: ['has', 'label'],
      id: 'draft-point',
      paint: {
        'circle-color': colors.accentFill,
        'circle-radius': 11,
        'circle-stroke-color': colors.onFill,
        'circle-stroke-width': 1.5,
      },
      type: 'circle',
    },
    {
      filter: ['has', 'label'],
      id: 'draft-label',
      layout: { 'text-allow-overlap': true, 'text-field': ['get', 'label'], 'text-size': 12 },
      paint: { 'text-color': colors.onFill },
      type: 'symbol',
    },
  ];
}

/** The marker or perimeter that is being drawn. A perimeter's corners are numbered. */
export function useDraftSource(draft: FeatureDraft | null): MapSource {
  const { colors } = useAppearance();

  return useMemo(() => {
    const points = draft?.points ?? [];
    const outline = isValidPointCount('perimeter', points.length)
      ? [createPolygonFeature(points, {})]
      : createLineFeatures(points);
    const corners = points.map((point, index) =>
      createPointFeature(point, { label: draft?.kind === 'perimeter' ? String(index + 1) : '+' }),
    );
    return {
      data: { features: [...outline, ...corners], type: 'FeatureCollection' },
      id: 'draft',
      layers: createLayers(colors),
    };
  }, [colors, draft]);
}
