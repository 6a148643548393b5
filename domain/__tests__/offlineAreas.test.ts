import fc from 'fast-check';

import { getDistanceMeters } from '../geo';
import { getAreaSpanMeters, getSurroundingBounds } from '../offlineAreas';

test('the surroundings reach 5 km from the target at any inhabited latitude', () => {
  fc.assert(
    fc.property(fc.integer({ max: 80, min: -80 }), (lat) => {
      const target = { lat, lng: 27 };
      const { northEast, southWest } = getSurroundingBounds(target);
      expect(getDistanceMeters(target, { ...target, lng: northEast.lng })).toBeCloseTo(5000, -1);
      expect(getDistanceMeters(target, { ...target, lat: southWest.lat })).toBeCloseTo(5000, -1);
    }),
    { seed: 1 },
  );
});

test('the span is the longer side', () => {
  const bounds = { northEast: { lat: 60.5, lng: 4 }, southWest: { lat: 59.5, lng: 0 } };
  expect(getAreaSpanMeters(bounds)).toBeCloseTo(222_390, -1);
});
