import { latitudeSchema, longitudeSchema } from '../fields';
import type { Coordinates } from '../geo';

export type CoordinateError =
  | 'ambiguous_comma'
  | 'band_mismatch'
  | 'conflicting_directions'
  | 'invalid_format'
  | 'invalid_grid'
  | 'invalid_minutes'
  | 'link_without_point'
  | 'missing_band'
  | 'out_of_range'
  | 'short_link'
  | 'uneven_digits';

export type ParsedCoordinates =
  { coordinates: Coordinates; error: null } | { coordinates: null; error: CoordinateError };

export function createFailure(error: CoordinateError): ParsedCoordinates {
  return { coordinates: null, error };
}

export function validatePoint({ lat, lng }: Coordinates): ParsedCoordinates {
  return latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lng).success
    ? { coordinates: { lat, lng }, error: null }
    : createFailure('out_of_range');
}
