import { resolveLocation } from '../location';

const MARKERS = [
  { coords: [[41, 29]], id: 'gate', label: 'Işıklı Kapı' },
  { coords: [[41.1, 29]], id: 'first-hydrant', label: 'Hydrant' },
  { coords: [[41.2, 29]], id: 'second-hydrant', label: 'Hydrant' },
];

test("resolves a marker's name, ignoring case, accents and spacing", () => {
  expect(resolveLocation(' isikli  KAPI ', MARKERS).coordinates).toEqual({ lat: 41, lng: 29 });
});

test('lists a partial match without resolving it', () => {
  expect(resolveLocation('kapı', MARKERS)).toMatchObject({
    coordinates: null,
    matches: [{ id: 'gate' }],
  });
});

test('refuses a name that two markers share', () => {
  expect(resolveLocation('hydrant', MARKERS).error).toBe('ambiguous_marker');
});
