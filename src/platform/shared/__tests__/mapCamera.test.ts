import fc from 'fast-check';

import { getCameraPadding, getFitBounds } from '../mapCamera';

const coordinates = fc.record({
  lat: fc.double({ max: 85, min: -85, noNaN: true }),
  lng: fc.double({ max: 180, min: -180, noNaN: true }),
});
const length = fc.integer({ max: 2000, min: 1 });

describe('getFitBounds', () => {
  it('returns null for no points', () => {
    expect(getFitBounds([])).toBeNull();
  });

  it('gives a single point a minimum span', () => {
    expect(getFitBounds([{ lat: 41, lng: 29 }])).toEqual({
      northEast: { lat: 41.0015, lng: 29.0015 },
      southWest: { lat: 40.9985, lng: 28.9985 },
    });
  });

  it('contains every point', () => {
    fc.assert(
      fc.property(fc.array(coordinates, { minLength: 1 }), (points) => {
        const { northEast, southWest } = getFitBounds(points);
        return points.every(
          ({ lat, lng }) =>
            lat >= southWest.lat &&
            lat <= northEast.lat &&
            lng >= southWest.lng &&
            lng <= northEast.lng,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getCameraPadding', () => {
  it('adds the edge margin to the insets', () => {
    expect(
      getCameraPadding({ height: 800, width: 390 }, { bottom: 200, right: 64, top: 100 }),
    ).toEqual({
      bottom: 244,
      left: 44,
      right: 108,
      top: 144,
    });
  });

  it('never fills the view', () => {
    fc.assert(
      fc.property(
        fc.record({ height: length, width: length }),
        fc.record({ bottom: length, right: length, top: length }),
        (size, insets) => {
          const { bottom, left, right, top } = getCameraPadding(size, insets);
          return top + bottom < size.height && left + right < size.width;
        },
      ),
      { seed: 1 },
    );
  });
});
