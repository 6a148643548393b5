import fc from 'fast-check';

import { parseCoordinates } from '../coordinateText';

fc.configureGlobal({ seed: 1 });

test.each([
  '41.0082, 28.9784',
  '41.0082,28.9784',
  '41.0082 28.9784',
  '41.0082\t28.9784\r\n',
  '(41.0082°,\u00A028.9784°)',
  '41,0082; 28,9784',
  '41,0082, 28,9784',
  '41,0082 28,9784',
])('parses %j', (text) => {
  expect(parseCoordinates(text).coordinates).toEqual({ lat: 41.0082, lng: 28.9784 });
});

test('parses a typographic minus sign', () => {
  expect(parseCoordinates('\u221233.9, \u221270.6').coordinates).toEqual({
    lat: -33.9,
    lng: -70.6,
  });
});

test.each(['', '41.0082', '41,28', '41,5,28', '41.1, 28.9, 12', '1e1, 2', 'north gate'])(
  'refuses the format of %j',
  (text) => {
    expect(parseCoordinates(text).error).toBe('invalid_format');
  },
);

test.each(['90.1, 0', '0, -180.1'])('refuses the range of %j', (text) => {
  expect(parseCoordinates(text).error).toBe('out_of_range');
});

test('parses any point written with five decimals', () => {
  const createDegreesArbitrary = (limit) =>
    fc.integer({ max: limit * 1e5, min: -limit * 1e5 }).map((value) => value / 1e5);

  fc.assert(
    fc.property(createDegreesArbitrary(90), createDegreesArbitrary(180), (lat, lng) => {
      expect(parseCoordinates(`${lat.toFixed(5)}, ${lng.toFixed(5)}`).coordinates).toEqual({
        lat,
        lng,
      });
    }),
  );
});
