import { findPointWarning } from '../plausibility';

const ISTANBUL = { lat: 41.0082, lng: 28.9784 };
const ERZINCAN = { lat: 39.75, lng: 39.49 };

test('accepts a point near any point of the area', () => {
  expect(findPointWarning({ lat: 41.2, lng: 29.1 }, [ERZINCAN, ISTANBUL])).toBeNull();
});

test('accepts any point when the area is unknown', () => {
  expect(findPointWarning(ISTANBUL, [])).toBeNull();
});

test('warns of a distant point without offering a swap', () => {
  expect(findPointWarning(ERZINCAN, [ISTANBUL])).toMatchObject({ swappedPoint: null });
});

test.each([ISTANBUL, ERZINCAN])('offers to swap back to %j', (home) => {
  expect(findPointWarning({ lat: home.lng, lng: home.lat }, [home]).swappedPoint).toEqual(home);
});
