const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

/** `bearingDegrees` is clockwise from north, in [0, 360). */
export function getCompassPoint(bearingDegrees: number): (typeof COMPASS_POINTS)[number] {
  // From 337.5 degrees on, the index rounds past the last point, which is north again.
  return COMPASS_POINTS[Math.round(bearingDegrees / DEGREES_PER_POINT)] ?? 'n';
}
