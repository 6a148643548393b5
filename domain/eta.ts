import type { Timestamp } from './fields';
import { getDistanceMeters, type Coordinates } from './geo';
import { MINUTE_MS } from './time';

const ETA_REFRESH_DISTANCE_METERS = 200;
const ETA_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const FALLBACK_SPEED_METERS_PER_SECOND = 40_000 / 3600;

export interface EtaFields {
  /** True if the figures come from the straight line rather than from roads. */
  eta_approx: boolean | null;
  eta_distance_m: null | number;
  eta_seconds: null | number;
  eta_updated_at: null | Timestamp;
}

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

/** The reply of `GET /tasks/:id/route`. */
export interface TaskRoute {
  path: Coordinates[];
}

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
