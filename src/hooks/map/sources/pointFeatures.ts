import type { Feature, GeoJsonProperties } from 'geojson';

import { toGeoJsonPosition, type Coordinates } from '@domain/geo';
import type { ThemeColors } from '@/assets/theme/colors';
import type { MapLayer } from '@/platform/map';

/** Minor features are labelled from this zoom on, so that they do not crowd the units. */
export const DETAIL_LABEL_MIN_ZOOM = 15;

export function createPointFeature(
  coordinates: Coordinates,
  properties: GeoJsonProperties,
): Feature {
  return {
    geometry: { coordinates: toGeoJsonPosition(coordinates), type: 'Point' },
    properties,
    type: 'Feature',
  };
}

export function createLabelPaint(textColor: string, colors: ThemeColors): MapLayer['paint'] {
  return { 'text-color': textColor, 'text-halo-color': colors.page, 'text-halo-width': 1.5 };
}

/** A dot inside a ring, so that a target differs from a unit by shape as well as by color. */
export function createTargetLayers(sourceId: string, colors: ThemeColors): MapLayer[] {
  return [
    {
      id: `${sourceId}-ring`,
      paint: {
        'circle-color': colors.dangerMark,
        'circle-opacity': 0.2,
        'circle-radius': 20,
        'circle-stroke-color': colors.dangerMark,
        'circle-stroke-width': 2,
      },
      type: 'circle',
    },
    {
      id: `${sourceId}-dot`,
      paint: { 'circle-color': colors.dangerMark, 'circle-radius': 4 },
      type: 'circle',
    },
  ];
}
