import { START } from './apiClient';
import { buildPerimeterInput } from './mapFeatures';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const SOUTH_EDGE = START.lat + 0.002;
const NORTH_EDGE = SOUTH_EDGE + 0.002;

/** A rectangle whose south edge is about 220 m north of `START`. */
export function buildHazardZoneInput(overrides = {}) {
  return buildPerimeterInput({
    coords: [
      [SOUTH_EDGE, START.lng - 0.002],
      [SOUTH_EDGE, START.lng + 0.002],
      [NORTH_EDGE, START.lng + 0.002],
      [NORTH_EDGE, START.lng - 0.002],
    ],
    is_hazard: true,
    label: 'Collapse risk',
    ...overrides,
  });
}

/** A position south of the zone. A negative `distanceMeters` is inside it. */
export function getPositionOutsideZone(distanceMeters) {
  return { lat: SOUTH_EDGE - distanceMeters / METERS_PER_LATITUDE_DEGREE, lng: START.lng };
}

export const INSIDE_ZONE = getPositionOutsideZone(-50);
