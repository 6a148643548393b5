import type { Geometry, Position } from 'geojson';

import type { SkipCause } from '@domain/layers';

import { isDecimalNumber } from './degrees';

/** A larger value is a distance in meters or feet rather than a mistyped angle. */
const MIN_PROJECTED_VALUE = 1000;
const MAX_COLLECTION_DEPTH = 8;

export class GeometryError extends Error {
  constructor(readonly skipCause: SkipCause) {
    super(`Geometry was rejected with cause ${skipCause}`);
  }
}

function parseList<Item>(
  value: unknown,
  minLength: number,
  parseItem: (item: unknown) => Item,
): Item[] {
  if (!Array.isArray(value) || value.length < minLength) {
    throw new GeometryError('invalid_geometry');
  }
  return value.map((item) => parseItem(item));
}

/** Some exporters write numbers as strings. Returns NaN for any other value. */
function parseCoordinate(value: unknown): number {
  const isNumeric =
    typeof value === 'number' || (typeof value === 'string' && isDecimalNumber(value));
  return isNumeric ? Number(value) : NaN;
}

/** Drops the altitude, and any numbers after it. */
function parsePosition(value: unknown): Position {
  const [lng = NaN, lat = NaN] = parseList(value, 2, parseCoordinate);
  if (Number.isNaN(lng) || Number.isNaN(lat)) {
    throw new GeometryError('invalid_coordinate');
  }
  if (Math.abs(lng) > 180 || Math.abs(lat) > 90) {
    const isProjected = Math.min(Math.abs(lng), Math.abs(lat)) >= MIN_PROJECTED_VALUE;
    throw new GeometryError(isProjected ? 'projected_coordinates' : 'out_of_range');
  }
  return [lng, lat];
}

function parseLine(value: unknown): Position[] {
  return parseList(value, 2, parsePosition);
}

/** Closes a ring whose last position is not its first. */
function parseRing(value: unknown): Position[] {
  const positions = parseList(value, 3, parsePosition);
  const isClosed = String(positions[0]) === String(positions.at(-1));
  if (isClosed && positions.length === 3) {
    throw new GeometryError('invalid_geometry');
  }
  return isClosed ? positions : [...positions, ...positions.slice(0, 1)];
}

function parsePolygon(value: unknown): Position[][] {
  return parseList(value, 1, parseRing);
}

/** Returns a valid two-dimensional geometry, or throws a `GeometryError`. */
export function parseGeometry(value: unknown, depth = 0): Geometry {
  if (value === null || value === undefined) {
    throw new GeometryError('missing_coordinates');
  }
  if (depth > MAX_COLLECTION_DEPTH) {
    throw new GeometryError('invalid_geometry');
  }
  const { coordinates, geometries, type } = value as Record<string, unknown>;
  switch (type) {
    case 'GeometryCollection':
      return {
        geometries: parseList(geometries, 1, (part) => parseGeometry(part, depth + 1)),
        type,
      };
    case 'LineString':
      return { coordinates: parseLine(coordinates), type };
    case 'MultiLineString':
      return { coordinates: parseList(coordinates, 1, parseLine), type };
    case 'MultiPoint':
      return { coordinates: parseList(coordinates, 1, parsePosition), type };
    case 'MultiPolygon':
      return { coordinates: parseList(coordinates, 1, parsePolygon), type };
    case 'Point':
      return { coordinates: parsePosition(coordinates), type };
    case 'Polygon':
      return { coordinates: parsePolygon(coordinates), type };
    default:
      throw new GeometryError('invalid_geometry');
  }
}

export function listPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPositions);
    case 'LineString':
    case 'MultiPoint':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    case 'Point':
      return [geometry.coordinates];
  }
}
