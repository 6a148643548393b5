import { useMemo } from 'react';

import { getUnitPosition } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';
import { useUnitTrail } from '@/hooks/units/useUnitTrail';
import type { MapSource } from '@/platform/map';

import { createPointFeature } from './pointFeatures';
import { createLineFeatures } from './shapeFeatures';

/** A ring around the selected unit, and its trail: dotted, to differ from the route ahead. */
export function useTrailSource(unit: undefined | Unit): MapSource {
  const { colors } = useAppearance();
  const trail = useUnitTrail(unit);
  const { lat, lng } = getUnitPosition(useLiveUnit(unit?.id)) ?? {};

  return useMemo(() => {
    const rings =
      lat === undefined || lng === undefined ? [] : [createPointFeature({ lat, lng }, {})];
    return {
      data: { features: [...createLineFeatures(trail), ...rings], type: 'FeatureCollection' },
      id: 'trail',
      layers: [
        {
          id: 'trail-line',
          layout: { 'line-cap': 'round', 'line-join': 'round' },
          paint: { 'line-color': colors.text, 'line-dasharray': [0.1, 2], 'line-width': 3.5 },
          type: 'line',
        },
        {
          filter: ['==', ['geometry-type'], 'Point'],
          id: 'trail-ring',
          paint: {
            'circle-color': colors.accentMark,
            'circle-opacity': 0.3,
            'circle-radius': 20,
            'circle-stroke-color': colors.accent,
            'circle-stroke-width': 2,
          },
          type: 'circle',
        },
      ],
    };
  }, [colors, lat, lng, trail]);
}
