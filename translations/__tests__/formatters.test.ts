import { createI18n } from '..';
import { createFormatters } from '../formatters';
import { getInitials } from '../names';

const english = createFormatters(createI18n('en').t, 'en', 'Europe/Istanbul');
const turkish = createFormatters(createI18n('tr').t, 'tr', 'Europe/Istanbul');

test.each([
  [-5000, '0\u00A0s'],
  [59_999, '59\u00A0s'],
  [60_000, '1\u00A0min'],
  [3_600_000, '1\u00A0h'],
  [3_900_000, '1\u00A0h 5\u00A0min'],
  [86_400_000, '1\u00A0d'],
  [93_600_000, '1\u00A0d 2\u00A0h'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test('formats an age in each language', () => {
  expect([english.formatAge(4000), turkish.formatAge(4000)]).toEqual([
    '4\u00A0s ago',
    '4\u00A0sn önce',
  ]);
});

test('formats a negative age as just now', () => {
  expect(english.formatAge(-3000)).toBe('just now');
});

test.each([
  [175, false, '3\u00A0min'],
  [360, true, 'approx. 6\u00A0min'],
  [10, false, '1\u00A0min'],
  [3590, false, '1\u00A0h'],
  [null, null, null],
])('formats eta_seconds %s with eta_approx %s as %s', (eta_seconds, eta_approx, expected) => {
  expect(english.formatEta({ eta_approx, eta_seconds })).toBe(expected);
});

test.each([
  [120.4, '120\u00A0m'],
  [999.6, '1\u00A0km'],
  [1760, '1.8\u00A0km'],
])('formats %d meters as %s', (meters, expected) => {
  expect(english.formatDistance(meters)).toBe(expected);
});

test('uses a decimal comma for Turkish distances', () => {
  expect(turkish.formatDistance(1760)).toBe('1,8\u00A0km');
});

test('keeps decimal points in Turkish coordinates', () => {
  expect(turkish.formatCoordinates({ lat: 57.7005, lng: 11.9705 })).toBe('57.70050, 11.97050');
});

test('formats a date and a 24-hour time in the given zone', () => {
  expect(turkish.formatDateTime('2027-01-08T11:02:00.000Z')).toBe('8 Oca 2027, 14:02');
});

test.each([
  ['2027-01-07T21:00:00.000Z', 'Today'],
  ['2027-01-07T20:59:00.000Z', 'Yesterday'],
  ['2027-01-06T20:59:00.000Z', 'Jan 6, 2027'],
])('formats %s as %s, by the midnight of the given zone', (timestamp, expected) => {
  expect(english.formatDay(timestamp, '2027-01-08T09:00:00.000Z')).toBe(expected);
});

test('sorts names by the Turkish alphabet', () => {
  expect(['İpek', 'Çağla', 'Işık', 'Cem'].sort(turkish.compareNames)).toEqual([
    'Cem',
    'Çağla',
    'Işık',
    'İpek',
  ]);
});

test('sorts numbers in names by value', () => {
  expect(english.compareNames('Engine 2', 'Engine 10')).toBeLessThan(0);
});

test.each([
  [' İpek  Nur Şahin ', 'İpek Ş.'],
  ['Elif', 'Elif'],
])('shortens "%s" to %s', (fullName, expected) => {
  expect(english.formatShortName(fullName)).toBe(expected);
});

test('takes initials from the first and last name', () => {
  expect(getInitials('İpek Nur Şahin')).toBe('İŞ');
});
