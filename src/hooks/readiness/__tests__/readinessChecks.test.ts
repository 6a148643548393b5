import { listReadinessChecks } from '../readinessChecks';

const READY_ANDROID = {
  clockOffsetMs: 0,
  connection: 'online',
  isBatteryOptimized: false,
  locationGrants: { background: true, foreground: true, precise: true },
  locationPermission: 'background',
  notificationPermission: 'granted',
};

function listCheckNames(status, overrides) {
  return listReadinessChecks({ ...READY_ANDROID, ...overrides })
    .filter((check) => check.status === status)
    .map(({ name }) => name);
}

test.each([
  ['clock', { clockOffsetMs: -120_001 }],
  ['connection', { connection: 'offline' }],
  ['battery', { isBatteryOptimized: true }],
  ['notifications', { notificationPermission: 'undetermined' }],
  [
    'backgroundLocation',
    { locationGrants: { background: false, foreground: true, precise: true } },
  ],
  ['preciseLocation', { locationGrants: { background: true, foreground: true, precise: false } }],
])('only %s fails with %j', (name, overrides) => {
  expect(listCheckNames('failed', overrides)).toEqual([name]);
});

test('the clock is unknown while offline', () => {
  expect(listCheckNames('unknown', { connection: 'offline' })).toEqual(['clock']);
});

test('a browser has no phone-only checks', () => {
  const checks = listReadinessChecks({
    ...READY_ANDROID,
    isBatteryOptimized: null,
    locationGrants: null,
  });
  expect(checks.map(({ name }) => name)).toEqual([
    'notifications',
    'location',
    'connection',
    'clock',
  ]);
});
