import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import type { Polygon } from 'geojson';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './fields';

export const coordinatesSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Coordinates' });
export type Coordinates = z.output<typeof coordinatesSchema>;

/** GeoJSON's order. The API uses latitude first; convert only with the functions below. */
export type GeoJsonPosition = [lng: number, lat: number];

export function toGeoJsonPosition({ lat, lng }: Coordinates): GeoJsonPosition {
  return [lng, lat];
}

export function toGeoJsonPolygon(corners: readonly Coordinates[]): Polygon {
  // A GeoJSON ring ends with its first position.
  const ring = [...corners, ...corners.slice(0, 1)].map(toGeoJsonPosition);
  return { coordinates: [ring], type: 'Polygon' };
}

export function fromGeoJsonPosition(position: readonly number[]): Coordinates {
  const [lng, lat] = position;
  if (lng === undefined || lat === undefined) {
    throw new RangeError(`GeoJSON position needs 2 numbers, received ${position.length}`);
  }
  return { lat, lng };
}

export const latLngPairSchema = z
  .tuple([latitudeSchema, longitudeSchema])
  .meta({ id: 'LatLngPair', description: 'Latitude first, unlike a GeoJSON position.' });
export type LatLngPair = z.output<typeof latLngPairSchema>;

export function toLatLngPair({ lat, lng }: Coordinates): LatLngPair {
  return [lat, lng];
}

export function fromLatLngPair([lat, lng]: LatLngPair): Coordinates {
  return { lat, lng };
}

export function getTarget(row: { target_lat: number; target_lng: number }): Coordinates {
  return { lat: row.target_lat, lng: row.target_lng };
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance(toGeoJsonPosition(from), toGeoJsonPosition(to), { units: 'meters' });
}

/** Degrees clockwise from north, in [0, 360). */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  return (bearing(toGeoJsonPosition(from), toGeoJsonPosition(to)) + 360) % 360;
}
