import type { Feature, GeoJsonProperties } from 'geojson';

import { toGeoJsonPolygon, toGeoJsonPosition, type Coordinates } from '@domain/geo';

export function createPolygonFeature(
  corners: readonly Coordinates[],
  properties: GeoJsonProperties,
): Feature {
  return { geometry: toGeoJsonPolygon(corners), properties, type: 'Feature' };
}

/** Empty for a `path` of fewer than 2 points, which is not a valid LineString. */
export function createLineFeatures(path: readonly Coordinates[]): Feature[] {
  const coordinates = path.map(toGeoJsonPosition);
  return path.length < 2
    ? []
    : [{ geometry: { coordinates, type: 'LineString' }, properties: {}, type: 'Feature' }];
}
