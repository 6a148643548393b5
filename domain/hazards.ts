import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { z } from 'zod';

import { idSchema, nullableTimestampSchema, syncedRowSchema, utcTimestampSchema } from './fields';
import type { FixInput } from './fixes';
import { fromLatLngPair, toGeoJsonPolygon, toGeoJsonPosition, type Coordinates } from './geo';
import type { MapFeature } from './mapFeatures';

const EXIT_MARGIN_METERS = 20;

export const hazardEntrySchema = syncedRowSchema
  .extend({
    acknowledged_at: nullableTimestampSchema,
    ended_at: nullableTimestampSchema.describe(
      'When the member left, stopped sharing, or the zone ceased to be a hazard.',
    ),
    entered_at: utcTimestampSchema.describe(
      "The time of the first fix inside, or of the zone's marking if the member was already there.",
    ),
    feature_id: idSchema,
    member_id: idSchema,
  })
  .meta({ id: 'HazardEntry', description: 'One stay of a sharing member in a hazard zone.' });
export type HazardEntry = z.output<typeof hazardEntrySchema>;

type Zone = Pick<MapFeature, 'coords'>;

export function isHazardZone({ deleted_at, is_hazard }: MapFeature): boolean {
  return is_hazard && deleted_at === null;
}

// The two predicates form a hysteresis: a stay starts at a position inside the zone, and ends only at
// one that is clear of it. Positions in between, such as GPS jitter at the edge, change nothing.

export function isInsideZone({ coords }: Zone, position: Coordinates): boolean {
  return booleanPointInPolygon(
    toGeoJsonPosition(position),
    toGeoJsonPolygon(coords.map(fromLatLngPair)),
  );
}

export function isClearOfZone(
  zone: Zone,
  fix: Pick<FixInput, 'accuracy_m' | 'lat' | 'lng'>,
): boolean {
  if (isInsideZone(zone, fix)) {
    return false;
  }
  const polygon = toGeoJsonPolygon(zone.coords.map(fromLatLngPair));
  const distanceMeters = pointToPolygonDistance(toGeoJsonPosition(fix), polygon, {
    units: 'meters',
  });
  return distanceMeters > EXIT_MARGIN_METERS + fix.accuracy_m;
}
