import fc from 'fast-check';

import { buildHazardZoneInput, getPositionOutsideZone } from '@test/support/hazards';

import { isClearOfZone, isInsideZone } from '../hazards';

fc.configureGlobal({ seed: 1 });

const ZONE = buildHazardZoneInput();
const accuracies = fc.nat(100);
// A coarse grid, so that corners repeat and outlines cross themselves.
const corners = fc
  .tuple(fc.nat(4), fc.nat(4))
  .map(([row, column]) => [41 + row / 1000, 29 + column / 1000]);
const zones = fc.record({ coords: fc.array(corners, { maxLength: 12, minLength: 3 }) });

function buildFix(distanceMeters, accuracyMeters) {
  return { ...getPositionOutsideZone(distanceMeters), accuracy_m: accuracyMeters };
}

test('a position is inside exactly when it is past the edge', () => {
  fc.assert(
    fc.property(fc.integer({ max: 200, min: 1 }), (distanceMeters) => {
      expect(isInsideZone(ZONE, getPositionOutsideZone(-distanceMeters))).toBe(true);
      expect(isInsideZone(ZONE, getPositionOutsideZone(distanceMeters))).toBe(false);
    }),
  );
});

test('jitter within 20 m plus the accuracy never ends a stay', () => {
  fc.assert(
    fc.property(accuracies, fc.integer({ max: 19, min: -150 }), (accuracy, offsetMeters) => {
      expect(isClearOfZone(ZONE, buildFix(accuracy + offsetMeters, accuracy))).toBe(false);
    }),
  );
});

test('a fix beyond 20 m plus the accuracy always ends a stay', () => {
  fc.assert(
    fc.property(accuracies, fc.integer({ max: 100_000, min: 21 }), (accuracy, offsetMeters) => {
      expect(isClearOfZone(ZONE, buildFix(accuracy + offsetMeters, accuracy))).toBe(true);
    }),
  );
});

test('a distant fix is clear of any outline, including a degenerate one', () => {
  fc.assert(
    fc.property(zones, (zone) => isClearOfZone(zone, { accuracy_m: 8, lat: 41.01, lng: 29 })),
  );
});
