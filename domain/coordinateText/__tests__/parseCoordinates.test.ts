import fc from 'fast-check';
import Dms from 'geodesy/dms.js';
import { LatLon } from 'geodesy/mgrs.js';

import { parseCoordinates } from '..';
import { getDistanceMeters } from '../../geo';

fc.configureGlobal({ numRuns: 300, seed: 1 });

const ISTANBUL = { lat: 41.0082, lng: 28.9784 };

function expectPoint(text, expected) {
  const { coordinates, error } = parseCoordinates(text);
  expect(error).toBeNull();
  expect(getDistanceMeters(coordinates, expected)).toBeLessThan(3);
}

test.each([
  '41.0082, 28.9784',
  '41.0082,28.9784',
  '41.0082 28.9784',
  '\u200E41.0082\t28.9784\r\n',
  '(41.0082°,\u00A028.9784°)',
  '41,0082; 28,9784',
  '41,0082, 28,9784',
  '41,0082,28,9784',
  '41,0082 28,9784',
  'Enlem: 41,0082 Boylam: 28,9784',
  '41,00820° K, 28,97840° D',
  '28.9784E 41.0082N',
  '41.0082 kuzey 28.9784 doğu',
  "N 41° 00.492' E 028° 58.704'",
  'K41 00,492 D28 58,704',
  '41 00.492 28 58.704',
  `41°00'29.5"N 28°58'42.2"E`,
  '41º00’29,5” K - 28º58’42,2” D',
  "41° 0′ 29.5″ k, 28° 58' 42.2'' d",
  '41 0 29.5 28 58 42.2',
  '41:00:29.5N 28:58:42.2E',
  '35T 666370 4541552',
  '35 t 0666370mE 4541552mN',
  'UTM 35N 666370,5 4541552,2',
  '35T PF 66370 41552',
  '35tpf6637041552',
  'geo:41.0082,28.9784,40;u=10',
  'geo:0,0?q=41.0082,28.9784(North gate)',
  'https://www.google.com/maps/@41.0082,28.9784,15z',
  'https://www.google.com/maps/place/Ayasofya/@41.1,28.8,12z/data=!4m6!3m5!8m2!3d41.0082!4d28.9784!16s',
  "https://www.google.com.tr/maps/place/41%C2%B000'29.5%22N+28%C2%B058'42.2%22E/@41.1,28.8,12z",
  'https://www.google.com/maps/search/?api=1&query=41.0082%2C28.9784',
  'https://www.google.com/maps/dir/40.9,29.1/41.0082,28.9784/@41.1,28.8,12z/data=!3m1!4b1',
  'https://www.google.com/maps/dir/?api=1&origin=40.9,29.1&destination=41.0082%2C28.9784',
  'https://www.google.com/maps/dir//Ayasofya/@41.1,28.8,12z/data=!4m8!4m7!1m0!1m5!1m1!1s0x1:0x2!2m2!1d28.9784!2d41.0082',
  'https://www.google.com/maps/@?api=1&map_action=map&center=41.0082%2C28.9784&zoom=12',
  'Konum: https://maps.google.com/?q=41.0082,28.9784',
  'maps.google.com/maps?q=loc:41.0082, 28.9784',
  'https://maps.apple.com/?ll=41.0082,28.9784&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=41.0082,28.9784&name=Gate',
  'https://maps.apple.com/?ll=41.0082,28.9784&q=12%2034',
  'https://maps.apple.com/search?query=41.0082,28.9784&center=41.1,28.8',
  'https://maps.apple.com/directions?source=40.9,29.1&destination=41.0082,28.9784',
  'https://www.openstreetmap.org/directions?from=40.9,29.1&to=41.0082%2C28.9784#map=12/41.1/28.8',
  'https://www.openstreetmap.org/directions?route=40.9%2C29.1%3B41.0082%2C28.9784',
  'https://www.openstreetmap.org/#map=17/41.0082/28.9784',
  'https://www.openstreetmap.org/?mlat=41.0082&mlon=28.9784#map=12/41.1/28.8',
  'https://yandex.com.tr/harita/11508/istanbul/?ll=28.9784%2C41.0082&z=16',
  'https://yandex.com/maps/?ll=28.8,41.1&rtext=40.9,29.1~41.0082,28.9784',
  'https://yandex.com/maps/?ll=28.8,41.1&pt=28.9784,41.0082,pm2rdm',
  'https://yandex.com.tr/harita/?ll=28.8%2C41.1&whatshere%5Bpoint%5D=28.9784%2C41.0082',
])('parses %j', (text) => {
  expectPoint(text, ISTANBUL);
});

test.each(['\u22120.5, \u221270.6', "0°30'G 70°36'B", "-0°30' -70°36'", 'S0.5 W70.6'])(
  'parses %j as south and west',
  (text) => {
    expectPoint(text, { lat: -0.5, lng: -70.6 });
  },
);

test('reads the S of 35S as a latitude band in Türkiye', () => {
  expect(parseCoordinates('35S 512464 4252836').coordinates).toEqual({
    lat: expect.closeTo(38.42),
    lng: expect.closeTo(27.14),
  });
});

test.each([
  ['', 'invalid_format'],
  ['41.0082', 'invalid_format'],
  ['41.1, 28.9, 12', 'invalid_format'],
  ['41 28 58', 'invalid_format'],
  ['41,5 28.9', 'invalid_format'],
  ['1e1, 2', 'invalid_format'],
  ['north gate', 'invalid_format'],
  ['41,28', 'ambiguous_comma'],
  ['41,5,28', 'ambiguous_comma'],
  ['90.1, 0', 'out_of_range'],
  ['0, -180.1', 'out_of_range'],
  ["41°60'N 28°58'E", 'invalid_minutes'],
  ['41.1N 28.9N', 'conflicting_directions'],
  ['-41.1N 28.9E', 'conflicting_directions'],
  ['41.1N -28.9E', 'conflicting_directions'],
  ['35 666370 4541552', 'missing_band'],
  ['35S 666370 4541552', 'band_mismatch'],
  ['61T 666370 4541552', 'invalid_grid'],
  ['35T AF 66370 41552', 'invalid_grid'],
  ['35T PA 66370 41552', 'invalid_grid'],
  ['35T PF 663 41552', 'uneven_digits'],
  ['https://maps.app.goo.gl/AbCdEf123', 'short_link'],
  ['https://yandex.com.tr/harita/-/CDabcXYZ', 'short_link'],
  ['geo:0,0?q=Taksim', 'link_without_point'],
  ['https://www.google.com/maps/dir/40.9,29.1/Taksim/@41.1,28.8,12z', 'link_without_point'],
  [
    'https://www.google.com/maps/dir/Moda/Taksim/@41.1,28.8,12z/data=!4m8!4m7!1m5!1m1!1s0x1:0x2!2m2!1d29.1!2d40.9!1m0',
    'link_without_point',
  ],
  ['https://www.google.com/maps/place/%C2', 'link_without_point'],
  ['https://example.org/?ll=41.1,28.9', 'link_without_point'],
])('refuses %j with %s', (text, expectedError) => {
  expect(parseCoordinates(text).error).toBe(expectedError);
});

test.each([
  'https://www.google.com/maps/search/Taksim/@41.1,28.8,12z',
  'https://maps.google.com/?q=Taksim&ll=41.1,28.8',
  'https://maps.apple.com/search?query=Taksim&center=41.1,28.8',
  'https://www.openstreetmap.org/search?query=Taksim#map=12/41.1/28.8',
  'https://yandex.com.tr/harita/?ll=28.8,41.1&text=Taksim',
])('does not use the viewport of the search link %j', (text) => {
  expect(parseCoordinates(text).error).toBe('link_without_point');
});

const createDegreesArbitrary = (limit) =>
  fc.integer({ max: limit * 1e5, min: -limit * 1e5 }).map((value) => value / 1e5);
const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(79),
  lng: createDegreesArbitrary(179),
});

const formatDecimal = ({ lat, lng }) => `${lat.toFixed(5)} ${lng.toFixed(5)}`;
const formatDms = ({ lat, lng }) => `${Dms.toLat(lat, 'dms', 2)} ${Dms.toLon(lng, 'dms', 2)}`;
const translateDirections = (text) =>
  text.replaceAll(/[NSEW]/g, (letter) => ({ E: 'D', N: 'K', S: 'G', W: 'B' })[letter]);

function formatUtm({ lat, lng }) {
  const utm = new LatLon(lat, lng).toUtm();
  return `${utm.zone}${utm.toMgrs().band} ${Math.floor(utm.easting)} ${Math.floor(utm.northing)}`;
}

test.each([
  ['decimal points', formatDecimal],
  ['decimal commas', (point) => formatDecimal(point).replaceAll('.', ',')],
  ['DM', ({ lat, lng }) => `${Dms.toLat(lat, 'dm', 4)}, ${Dms.toLon(lng, 'dm', 4)}`],
  ['DMS', formatDms],
  ['Turkish DMS', (point) => translateDirections(formatDms(point)).replaceAll('.', ',')],
  ['UTM', formatUtm],
  ['MGRS', ({ lat, lng }) => new LatLon(lat, lng).toUtm().toMgrs().toString()],
  ['a geo: URI', ({ lat, lng }) => `geo:0,0?q=${lat},${lng}`],
  ['a Yandex link', ({ lat, lng }) => `https://yandex.com/maps/?pt=${lng},${lat}`],
])('parses any point formatted as %s', (_name, formatPoint) => {
  fc.assert(fc.property(pointArbitrary, (point) => expectPoint(formatPoint(point), point)));
});

test('returns either a point or an error for any text', () => {
  const prefixArbitrary = fc.constantFrom('', 'geo:', '35T ', 'https://google.com/maps/');

  fc.assert(
    fc.property(prefixArbitrary, fc.string(), (prefix, text) => {
      const { coordinates, error } = parseCoordinates(prefix + text);
      expect(coordinates === null).toBe(error !== null);
    }),
  );
});
