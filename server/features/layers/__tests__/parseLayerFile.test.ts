import fc from 'fast-check';
import { zipSync } from 'fflate';

import { MAX_LAYER_FILE_BYTES } from '@domain/layers';

import { parseLayerFile } from '../parsing/parseLayerFile';

const HOME = { lat: 37.2, lng: 28.3 };
const POINT = { coordinates: [28.364, 37.215], type: 'Point' };
const EXPECTED_FEATURES = [{ geometry: POINT, properties: { label: 'Çarşı' }, type: 'Feature' }];

function parseFile(extension, content) {
  return parseLayerFile(`map.${extension}`, Buffer.from(content), HOME);
}

function buildKml(coordinates) {
  return `<kml><Placemark><name>Çarşı</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark></kml>`;
}

test.each([
  ['csv', 'name,lat,lng\nÇarşı,37.215,28.364'],
  ['CSV', '\uFEFFHidrantlar, 2026;;\r\n;;\r\nBOYLAM;İSİM;Enlem\r\n\r\n28,364;Çarşı;37,215\r\n;;'],
  ['csv', 'Ad,Latitude (°),Longitude (°)\n Çarşı ,"37,215","28,364",'],
  ['csv', 'ad\tenlem\tboylam\nÇarşı\t37.215° K\t28.364°D'],
  ['csv', 'name,lat,lng\nÇarşı\0,37.215,28.364'.normalize('NFD')],
  [
    'geojson',
    JSON.stringify({
      ...EXPECTED_FEATURES[0],
      geometry: { ...POINT, coordinates: ['28.364', '37.215'] },
    }),
  ],
  ['gpx', '<gpx><wpt lat="37.215" lon="28.364"><name>Çarşı</name></wpt></gpx>'],
  ['kml', buildKml('28.364, 37.215, 0')],
  ['kmz', zipSync({ 'doc.kml': Buffer.from(buildKml('28.364,37.215')) })],
  ['json', JSON.stringify({ geometry: POINT, properties: { title: 'Çarşı' }, type: 'Feature' })],
])('%s sample %# gives the point with no issues', (extension, content) => {
  expect(parseFile(extension, content)).toMatchObject({
    features: EXPECTED_FEATURES,
    report: { skipped: [], warnings: [] },
  });
});

test('a CSV gives its coordinates in any column order, delimiter and decimal mark', () => {
  const degrees = fc.integer({ max: 90e6, min: -90e6 }).map((value) => value / 1e6);
  const columnOrder = fc.shuffledSubarray(['lat', 'lng', 'name'], { minLength: 3 });
  fc.assert(
    fc.property(
      degrees,
      degrees,
      columnOrder,
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('.', ','),
      (lat, lng, columns, delimiter, decimalMark) => {
        const cells = columns.map((column) =>
          `"${{ lat, lng, name: 'Well' }[column]}"`.replace('.', decimalMark),
        );
        const { features } = parseFile(
          'csv',
          `${columns.join(delimiter)}\n${cells.join(delimiter)}`,
        );
        expect(features[0].geometry.coordinates).toEqual([lng, lat]);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['extra_cells', 'A,37,215,28,364'],
  ['invalid_coordinate', 'A,37.215.100,28.364'],
  ['invalid_coordinate', 'A,28.364E,37.215N'],
  ['missing_coordinates', 'A,,28.364'],
  ['out_of_range', 'A,97.2,28.364'],
  ['projected_coordinates', 'A,4119500,621000'],
  ['unbalanced_quotes', '"A,37.215,28.364'],
])('a CSV row is skipped as %s: %s', (cause, line) => {
  expect(parseFile('csv', `name,lat,lng\n\n${line}`).report.skipped).toEqual([{ cause, row: 3 }]);
});

test.each([
  ['gpx', '<gpx><wpt lat="37,215" lon="28,364"/></gpx>'],
  ['kml', buildKml('28,36,37,21')],
])('decimal commas in %s are reported rather than truncated', (extension, content) => {
  expect(parseFile(extension, content).report.skipped).toEqual([
    { cause: 'invalid_coordinate', row: 1 },
  ]);
});

test.each([
  ['looks_swapped', 'A,28.364,37.215'],
  ['far_from_home', 'A,0,0'],
])('a row is imported with the warning %s', (cause, line) => {
  expect(parseFile('csv', `name,lat,lng\n${line}`).report).toMatchObject({
    count: 1,
    warnings: [{ cause, row: 2 }],
  });
});

test.each([
  ['layer_duplicate_columns', 'csv', 'lat,latitude,lng\n1,2,3'],
  ['layer_malformed', 'geojson', '{"type":'],
  ['layer_malformed', 'kml', '<kml><Placemark>'],
  ['layer_malformed', 'kmz', 'not an archive'],
  ['layer_missing_columns', 'csv', 'x,y\n1,2'],
  ['layer_not_utf8', 'csv', Buffer.from('name,lat,lng\nÇay,37,28', 'latin1')],
  [
    'layer_unsupported_crs',
    'json',
    JSON.stringify({ ...POINT, crs: { properties: { name: 'EPSG:3857' } } }),
  ],
  ['layer_unsupported_format', 'xlsx', ''],
  ['payload_too_large', 'kmz', zipSync({ 'doc.kml': Buffer.alloc(MAX_LAYER_FILE_BYTES + 1) })],
])('%s is thrown for a %s file', (code, extension, content) => {
  expect(() => parseFile(extension, content)).toThrow(expect.objectContaining({ code }));
});
