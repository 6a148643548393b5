import { getCompassPoint } from '../compass';

test.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [337, 'nw'],
  [338, 'n'],
])('a bearing of %d degrees is %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint);
});
