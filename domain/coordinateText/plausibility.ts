import { getDistanceMeters, type Coordinates } from '../geo';
import { validatePoint } from './result';

const AREA_RADIUS_METERS = 100_000;
/** Where latitude and longitude are close, as in eastern Türkiye, a swapped point stays in the area. */
const MIN_SWAP_GAIN_METERS = 25_000;

export interface PointWarning {
  distanceMeters: number;
  /** The point with its latitude and longitude exchanged, if that fits the area better. */
  swappedPoint: Coordinates | null;
}

function getAreaDistance(point: Coordinates, areaPoints: readonly Coordinates[]): number {
  return Math.min(...areaPoints.map((areaPoint) => getDistanceMeters(point, areaPoint)));
}

/** Returns null if `point` is plausible, or if there are no `areaPoints` to compare it with. */
export function findPointWarning(
  point: Coordinates,
  areaPoints: readonly Coordinates[],
): null | PointWarning {
  if (areaPoints.length === 0) {
    return null;
  }
  const distanceMeters = getAreaDistance(point, areaPoints);
  const swappedPoint = validatePoint({ lat: point.lng, lng: point.lat }).coordinates;
  const swappedMeters = swappedPoint ? getAreaDistance(swappedPoint, areaPoints) : Infinity;
  if (
    swappedMeters <= AREA_RADIUS_METERS &&
    distanceMeters - swappedMeters >= MIN_SWAP_GAIN_METERS
  ) {
    return { distanceMeters, swappedPoint };
  }
  return distanceMeters > AREA_RADIUS_METERS ? { distanceMeters, swappedPoint: null } : null;
}
