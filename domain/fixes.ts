import { z } from 'zod';

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  type Timestamp,
} from './fields';
import { getDistanceMeters, type Coordinates } from './geo';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

const MAX_ACCURACY_METERS = 100;
export const MAX_FIXES_PER_BATCH = 1000;
export const MAX_FUTURE_SKEW_MS = 2 * MINUTE_MS;
const EN_ROUTE_INTERVAL_MS = 10 * SECOND_MS;
const EN_ROUTE_DISTANCE_METERS = 25;
export const DEFAULT_INTERVAL_MS = 60 * SECOND_MS;
/** How long after its engagement ends a fix, and every copy of it, is kept. */
export const FIX_RETENTION_MS = 30 * DAY_MS;
/** A backdated withdrawal of consent deletes no fix older than this. */
export const MAX_WITHDRAWN_FIX_AGE_MS = DAY_MS;

export interface PositionFix extends Coordinates {
  accuracy_m: number;
  engagement_id: string;
  heading: null | number;
  id: number;
  member_id: string;
  org_id: string;
  recorded_at: Timestamp;
  speed_mps: null | number;
}

/** Location services report an unknown heading or speed as a negative number. */
function replaceNegativeWithNull(value: null | number | undefined): null | number | undefined {
  return typeof value === 'number' && value < 0 ? null : value;
}

export const fixInputSchema = z.object({
  accuracy_m: z.number().min(0),
  engagement_id: idSchema,
  heading: z.number().max(360).nullish().overwrite(replaceNegativeWithNull),
  lat: latitudeSchema,
  lng: longitudeSchema,
  recorded_at: timestampSchema,
  speed_mps: z.number().nullish().overwrite(replaceNegativeWithNull),
});
export type FixInput = z.output<typeof fixInputSchema>;

/** Elements are validated one by one, so that a bad fix never fails its batch. */
export const fixBatchSchema = z.object({ fixes: z.array(z.unknown()) });

export type FixDropReason =
  | 'duplicate'
  | 'expired'
  | 'future'
  | 'inaccurate'
  | 'invalid'
  | 'not_engaged'
  | 'outside_engagement'
  | 'sharing_off';

export interface FixBatchResult {
  dropped: { index: number; reason: FixDropReason }[];
  stored: number;
}

export function isAccurateEnough(accuracyMeters: number): boolean {
  return accuracyMeters <= MAX_ACCURACY_METERS;
}

export interface TimedCoordinates extends Coordinates {
  recordedAtMs: number;
}

/** The cadence: every 10 s or 25 m while en route, otherwise every 60 s. */
export function isFixDue(
  previous: null | TimedCoordinates,
  candidate: TimedCoordinates,
  isEnRoute: boolean,
): boolean {
  if (previous === null) {
    return true;
  }
  const elapsedMs = candidate.recordedAtMs - previous.recordedAtMs;
  if (!isEnRoute) {
    return elapsedMs >= DEFAULT_INTERVAL_MS;
  }
  return (
    elapsedMs >= EN_ROUTE_INTERVAL_MS ||
    (elapsedMs > 0 && getDistanceMeters(previous, candidate) >= EN_ROUTE_DISTANCE_METERS)
  );
}
