import type { Feature, GeoJsonProperties } from 'geojson';

import { toGeoJsonPosition, type Coordinates } from '@domain/geo';

export function createPolygonFeature(
  corners: readonly Coordinates[],
  properties: GeoJsonProperties,
): Feature {
  // A GeoJSON ring ends with its first position.
  const ring = [...corners, ...corners.slice(0, 1)].map(toGeoJsonPosition);
  return { geometry: { coordinates: [ring], type: 'Polygon' }, properties, type: 'Feature' };
}

/** Empty for a `path` of fewer than 2 points, which is not a valid LineString. */
export function createLineFeatures(path: readonly Coordinates[]): Feature[] {
  const coordinates = path.map(toGeoJsonPosition);
  return path.length < 2
    ? []
    : [{ geometry: { coordinates, type: 'LineString' }, properties: {}, type: 'Feature' }];
}
