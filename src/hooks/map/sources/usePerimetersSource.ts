import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fromLatLngPair, type Coordinates } from '@domain/geo';
import { truncateLabel } from '@domain/text';
import type { ThemeColors } from '@/assets/theme/colors';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapLayer, MapSource } from '@/platform/map';

import { useMapFeatures } from '../useMapFeatures';
import { createLabelPaint, createPointFeature } from './pointFeatures';
import { createPolygonFeature } from './shapeFeatures';

export const PERIMETERS_SOURCE_ID = 'perimeters';
const HAZARD_OUTLINE_WIDTH = 5;

function createLayers(colors: ThemeColors): MapLayer[] {
  return [
    {
      id: 'perimeters-fill',
      paint: {
        'fill-color': ['case', ['get', 'isUnsent'], colors.warning, colors.dangerMark],
        'fill-opacity': ['case', ['get', 'isHazard'], 0.35, 0.18],
      },
      type: 'fill',
    },
    {
      filter: ['!', ['get', 'isUnsent']],
      id: 'perimeters-outline',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.dangerMark,
        'line-width': ['case', ['get', 'isHazard'], HAZARD_OUTLINE_WIDTH, 2.5],
      },
      type: 'line',
    },
    {
      filter: ['all', ['get', 'isHazard'], ['!', ['get', 'isUnsent']]],
      id: 'perimeters-hazard-stripes',
      paint: {
        'line-color': colors.text,
        'line-dasharray': [1.2, 1.8],
        'line-width': HAZARD_OUTLINE_WIDTH,
      },
      type: 'line',
    },
    {
      filter: ['get', 'isUnsent'],
      id: 'perimeters-unsent-outline',
      paint: { 'line-color': colors.warning, 'line-dasharray': [2, 2], 'line-width': 2.5 },
      type: 'line',
    },
    {
      filter: ['has', 'label'],
      id: 'perimeters-label',
      layout: {
        'text-field': ['get', 'label'],
        'text-radial-offset': 0.5,
        'text-size': 12,
        'text-variable-anchor': ['bottom', 'bottom-right', 'bottom-left', 'top'],
      },
      paint: createLabelPaint(colors.danger, colors),
      type: 'symbol',
    },
  ];
}

function getNorthernmostCorner(corners: Coordinates[]): Coordinates {
  return corners.reduce((northernmost, corner) =>
    corner.lat > northernmost.lat ? corner : northernmost,
  );
}

export function usePerimetersSource(): MapSource {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const perimeters = useMapFeatures('perimeter');

  return useMemo(() => {
    const features = perimeters.flatMap(({ coords, id, is_hazard: isHazard, isUnsent, label }) => {
      const corners = coords.map(fromLatLngPair);
      // A Set, because an unnamed hazard zone has its type as its label.
      const labelLines = new Set([
        isHazard && t('mapTools.types.hazard_zone'),
        truncateLabel(label),
        isUnsent && t('common.unsent'),
      ]);
      return [
        createPolygonFeature(corners, { id, isHazard, isUnsent }),
        // The label goes above the outline, because units and targets crowd the inside.
        createPointFeature(getNorthernmostCorner(corners), {
          id,
          isHazard,
          isUnsent,
          label: [...labelLines].filter(Boolean).join('\n'),
        }),
      ];
    });
    return {
      data: { features, type: 'FeatureCollection' },
      id: PERIMETERS_SOURCE_ID,
      isPressable: true,
      layers: createLayers(colors),
    };
  }, [colors, perimeters, t]);
}
