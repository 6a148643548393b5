import fc from 'fast-check';

import { isFixDue } from '../fixes';

fc.configureGlobal({ seed: 1 });

const METERS_PER_LATITUDE_DEGREE = 111_195;
const PREVIOUS_FIX = { lat: 41, lng: 29, recordedAtMs: 0 };
const distances = fc.nat(1000);

function isDueAfter(elapsedMs, distanceMeters, isEnRoute) {
  const lat = PREVIOUS_FIX.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE;
  return isFixDue(PREVIOUS_FIX, { ...PREVIOUS_FIX, lat, recordedAtMs: elapsedMs }, isEnRoute);
}

test('the first fix is due at once', () => {
  expect(isFixDue(null, PREVIOUS_FIX, false)).toBe(true);
});

test.each([
  [9999, 24.9, false],
  [10_000, 0, true],
  [1, 25.1, true],
])('en route, after %i ms and %d m, a fix is due: %s', (elapsedMs, distanceMeters, isDue) => {
  expect(isDueAfter(elapsedMs, distanceMeters, true)).toBe(isDue);
});

test('when not en route, a fix is due after 60 s whatever the distance', () => {
  fc.assert(
    fc.property(
      distances,
      (meters) => !isDueAfter(59_999, meters, false) && isDueAfter(60_000, meters, false),
    ),
  );
});

test('a fix that is not newer than the previous one is never due', () => {
  fc.assert(
    fc.property(
      fc.integer({ max: 0 }),
      distances,
      fc.boolean(),
      (elapsedMs, meters, isEnRoute) => !isDueAfter(elapsedMs, meters, isEnRoute),
    ),
  );
});
