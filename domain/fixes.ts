import { z } from 'zod';

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nullableIdSchema,
  timestampSchema,
  utcTimestampSchema,
} from './fields';
import { coordinatesSchema, getDistanceMeters, type Coordinates } from './geo';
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

export const positionFixSchema = coordinatesSchema
  .extend({
    accuracy_m: z.number(),
    engagement_id: idSchema,
    heading: z.number().nullable().describe('Degrees clockwise from north.'),
    id: z.int(),
    member_id: idSchema,
    org_id: idSchema,
    recorded_at: utcTimestampSchema,
    speed_mps: z.number().nullable(),
  })
  .meta({ id: 'PositionFix' });
export type PositionFix = z.output<typeof positionFixSchema>;

export const copiedFixEngagementSchema = nullableIdSchema.describe(
  'Set while `lat` and `lng` are a copy of a fix, which expires with the fixes of this engagement.',
);

/** Location services report an unknown heading or speed as a negative number. */
function replaceNegativeWithNull(value: null | number | undefined): null | number | undefined {
  return typeof value === 'number' && value < 0 ? null : value;
}

export const fixInputSchema = z
  .object({
    accuracy_m: z.number().min(0),
    engagement_id: idSchema,
    heading: z.number().max(360).nullish().overwrite(replaceNegativeWithNull),
    lat: latitudeSchema,
    lng: longitudeSchema,
    recorded_at: timestampSchema,
    speed_mps: z.number().nullish().overwrite(replaceNegativeWithNull),
  })
  .meta({ id: 'FixInput' });
export type FixInput = z.output<typeof fixInputSchema>;

export const fixBatchSchema = z.object({
  fixes: z
    .array(z.unknown())
    .describe('Each is validated as a FixInput on its own, so a bad fix never fails its batch.'),
});

const fixDropReasonSchema = z.enum([
  'duplicate',
  'expired',
  'future',
  'inaccurate',
  'invalid',
  'not_engaged',
  'outside_engagement',
  'sharing_off',
]);
export type FixDropReason = z.output<typeof fixDropReasonSchema>;

export const fixBatchResultSchema = z
  .object({
    dropped: z.array(z.object({ index: z.int(), reason: fixDropReasonSchema })),
    stored: z.int(),
  })
  .meta({ id: 'FixBatchResult' });
export type FixBatchResult = z.output<typeof fixBatchResultSchema>;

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
