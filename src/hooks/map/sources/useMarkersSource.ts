import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fromLatLngPair } from '@domain/geo';
import { getMarkerIcon } from '@domain/mapFeatures';
import { truncateLabel } from '@domain/text';
import type { ThemeColors } from '@/assets/theme/colors';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapLayer, MapSource } from '@/platform/map';

import { useMapFeatures } from '../useMapFeatures';
import { createLabelPaint, createPointFeature } from './pointFeatures';

export const MARKERS_SOURCE_ID = 'markers';

function createLayers(colors: ThemeColors): MapLayer[] {
  return [
    {
      filter: ['get', 'isUnsent'],
      id: 'markers-unsent-ring',
      paint: {
        'circle-color': colors.page,
        'circle-radius': 19,
        'circle-stroke-color': colors.warning,
        'circle-stroke-width': 2,
      },
      type: 'circle',
    },
    {
      id: 'markers-icon',
      layout: {
        'icon-allow-overlap': true,
        'icon-image': ['get', 'imageId'],
        // The images have two pixels per point.
        'icon-size': ['interpolate', ['linear'], ['zoom'], 11, 0.25, 15, 0.5],
      },
      type: 'symbol',
    },
    {
      id: 'markers-label',
      layout: {
        'text-field': ['get', 'label'],
        'text-max-width': 14,
        'text-radial-offset': ['case', ['get', 'isUnsent'], 2, 1.4],
        'text-size': 12,
        'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
      },
      minzoom: 13,
      paint: createLabelPaint(colors.mutedText, colors),
      type: 'symbol',
    },
  ];
}

export function useMarkersSource(): MapSource {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const markers = useMapFeatures('marker');

  return useMemo(() => {
    const features = markers.flatMap(({ coords, icon, id, isUnsent, label }) =>
      coords.map((position) =>
        createPointFeature(fromLatLngPair(position), {
          id,
          imageId: `marker:${getMarkerIcon(icon)}`,
          isUnsent,
          label: [truncateLabel(label), isUnsent && t('common.unsent')].filter(Boolean).join('\n'),
        }),
      ),
    );
    return {
      data: { features, type: 'FeatureCollection' },
      id: MARKERS_SOURCE_ID,
      isPressable: true,
      layers: createLayers(colors),
    };
  }, [colors, markers, t]);
}
