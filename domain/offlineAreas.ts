import type { Coordinates } from './geo';

export interface AreaBounds {
  northEast: Coordinates;
  southWest: Coordinates;
}

/** Mapbox allows a device 750 tile packs in total, so one area must leave room for others. */
export const MAX_AREA_SPAN_METERS = 30_000;

const SURROUNDINGS_RADIUS_METERS = 5000;

const METERS_PER_LATITUDE_DEGREE = 111_195;

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The length of the longer side. */
export function getAreaSpanMeters({ northEast, southWest }: AreaBounds): number {
  const middleLat = (northEast.lat + southWest.lat) / 2;
  return Math.max(
    Math.abs(northEast.lat - southWest.lat) * METERS_PER_LATITUDE_DEGREE,
    Math.abs(northEast.lng - southWest.lng) * getMetersPerLongitudeDegree(middleLat),
  );
}

export function getSurroundingBounds({ lat, lng }: Coordinates): AreaBounds {
  const latOffset = SURROUNDINGS_RADIUS_METERS / METERS_PER_LATITUDE_DEGREE;
  const lngOffset = SURROUNDINGS_RADIUS_METERS / getMetersPerLongitudeDegree(lat);
  return {
    northEast: { lat: lat + latOffset, lng: lng + lngOffset },
    southWest: { lat: lat - latOffset, lng: lng - lngOffset },
  };
}
