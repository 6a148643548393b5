import { useMemo } from 'react';

import { truncateLabel } from '@domain/text';
import type { ThemeColors } from '@/assets/theme/colors';
import { useLayerContents } from '@/hooks/layers/useLayerContents';
import { useRows } from '@/hooks/rows/useRows';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapLayer, MapSource } from '@/platform/map';

import { createLabelPaint, DETAIL_LABEL_MIN_ZOOM } from './pointFeatures';

export const LAYERS_SOURCE_ID = 'layers';

const SHAPE_LABEL_MIN_ZOOM = 11;
const IS_POINT = ['match', ['geometry-type'], ['Point', 'MultiPoint'], true, false];
const IS_POLYGON = ['match', ['geometry-type'], ['Polygon', 'MultiPolygon'], true, false];

/** Small and in the text's color, so that imported features never pass for units or hazards. */
export function createImportedFeatureLayers(colors: ThemeColors): MapLayer[] {
  const labelLayout = { 'text-field': ['get', 'label'], 'text-size': 12 };
  const labelPaint = createLabelPaint(colors.mutedText, colors);
  return [
    {
      filter: IS_POLYGON,
      id: 'layers-fill',
      paint: { 'fill-color': colors.text, 'fill-opacity': 0.08 },
      type: 'fill',
    },
    {
      filter: ['!', IS_POINT],
      id: 'layers-line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.text, 'line-width': 1.5 },
      type: 'line',
    },
    {
      filter: IS_POINT,
      id: 'layers-point',
      paint: {
        'circle-color': colors.text,
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 10, 2.5, 16, 5],
        'circle-stroke-color': colors.page,
        'circle-stroke-width': 1.5,
      },
      type: 'circle',
    },
    {
      filter: ['!', IS_POINT],
      id: 'layers-shape-label',
      layout: labelLayout,
      minzoom: SHAPE_LABEL_MIN_ZOOM,
      paint: labelPaint,
      type: 'symbol',
    },
    {
      filter: IS_POINT,
      id: 'layers-point-label',
      layout: { ...labelLayout, 'text-anchor': 'top', 'text-offset': [0, 0.7] },
      minzoom: DETAIL_LABEL_MIN_ZOOM,
      paint: labelPaint,
      type: 'symbol',
    },
  ];
}

/** An imported feature has no row to open, so its `id` is the text that names it on a press. */
export function useLayersSource(): MapSource {
  const { colors } = useAppearance();
  const contents = useLayerContents();
  const layers = useRows('layers');
  return useMemo(() => {
    const namedFeatures = contents.flatMap(({ features, layerId }) => {
      const layerName = layers.find(({ id }) => id === layerId)?.name;
      return features.map(({ geometry, properties: { label }, type }) => ({
        geometry,
        properties: {
          id: [label, layerName].filter(Boolean).join(' · '),
          label: truncateLabel(label),
        },
        type,
      }));
    });
    return {
      data: { features: namedFeatures, type: 'FeatureCollection' },
      id: LAYERS_SOURCE_ID,
      isPressable: true,
      layers: createImportedFeatureLayers(colors),
    };
  }, [colors, contents, layers]);
}
