import { parseTargetParams } from '../formValues';

test('parseTargetParams accepts zero and negative degrees', () => {
  expect(parseTargetParams({ lat: '0', lng: '-11.5' })).toEqual({
    target_lat: 0,
    target_lng: -11.5,
  });
});

test.each([undefined, '', ' ', '91', '57,7', 'north'])(
  'parseTargetParams rejects lat %p',
  (lat) => {
    expect(parseTargetParams({ lat, lng: '11.5' })).toBeUndefined();
  },
);
