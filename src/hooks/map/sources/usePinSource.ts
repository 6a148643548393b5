import { useMemo } from 'react';

import type { Coordinates } from '@domain/geo';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapSource } from '@/platform/map';

import { createPointFeature, createTargetLayers } from './pointFeatures';

const PIN_SOURCE_ID = 'pin';

/** One unlabelled target. `coordinates` is compared by value. */
export function usePinSource(coordinates: Coordinates | null): MapSource {
  const { colors } = useAppearance();
  const { lat, lng } = coordinates ?? {};

  return useMemo(() => {
    const features =
      lat === undefined || lng === undefined ? [] : [createPointFeature({ lat, lng }, {})];
    return {
      data: { features, type: 'FeatureCollection' },
      id: PIN_SOURCE_ID,
      layers: createTargetLayers(PIN_SOURCE_ID, colors),
    };
  }, [colors, lat, lng]);
}
