import { z } from 'zod';

import { nullableTimestampSchema } from './fields';
import { coordinatesSchema, getDistanceMeters, type Coordinates } from './geo';
import { MINUTE_MS } from './time';

const ETA_REFRESH_DISTANCE_METERS = 200;
const ETA_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const FALLBACK_SPEED_METERS_PER_SECOND = 40_000 / 3600;

export const etaFieldsSchema = z.object({
  eta_approx: z
    .boolean()
    .nullable()
    .describe('True if the figures come from the straight line rather than from roads.'),
  eta_distance_m: z.int().nullable(),
  eta_seconds: z.int().nullable(),
  eta_updated_at: nullableTimestampSchema,
});
export type EtaFields = z.output<typeof etaFieldsSchema>;

export const NO_ETA: EtaFields = {
  eta_approx: null,
  eta_distance_m: null,
  eta_seconds: null,
  eta_updated_at: null,
};

export interface TravelEstimate {
  distanceMeters: number;
  durationSeconds: number;
  isApproximate: boolean;
  /** The road geometry. Empty for a straight-line estimate. */
  path: Coordinates[];
}

export const taskRouteSchema = z
  .object({ path: z.array(coordinatesSchema) })
  .meta({ id: 'TaskRoute' });
export type TaskRoute = z.output<typeof taskRouteSchema>;

export function estimateStraightLine(from: Coordinates, to: Coordinates): TravelEstimate {
  const distanceMeters = getDistanceMeters(from, to);
  return {
    distanceMeters: Math.round(distanceMeters),
    durationSeconds: Math.round(distanceMeters / FALLBACK_SPEED_METERS_PER_SECOND),
    isApproximate: true,
    path: [],
  };
}

export function isEtaRefreshDue(
  previous: { computedAtMs: number; origin: Coordinates },
  position: Coordinates,
  nowMs: number,
): boolean {
  return (
    nowMs - previous.computedAtMs >= ETA_REFRESH_INTERVAL_MS ||
    getDistanceMeters(previous.origin, position) > ETA_REFRESH_DISTANCE_METERS
  );
}
