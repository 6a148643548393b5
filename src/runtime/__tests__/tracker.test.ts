import { SECOND_MS } from '@domain/time';
import { START } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
const METERS_PER_DEGREE_LATITUDE = 111_195;

test.each([
  { elapsedMs: 59_999, expectedCount: 1, movedMeters: 500, status: 'on_scene' },
  { elapsedMs: 60_000, expectedCount: 2, movedMeters: 0, status: 'on_scene' },
  { elapsedMs: 9999, expectedCount: 1, movedMeters: 24, status: 'en_route' },
  { elapsedMs: 10_000, expectedCount: 2, movedMeters: 0, status: 'en_route' },
  { elapsedMs: 1000, expectedCount: 2, movedMeters: 26, status: 'en_route' },
])(
  '$status, two readings $elapsedMs ms and $movedMeters m apart queue $expectedCount',
  async ({ elapsedMs, expectedCount, movedMeters, status }) => {
    const { device, task } = await fixture.startEngagedDevice();
    await device.goOffline();
    await device.runCommand('changeTaskStatus', task, status);
    const timestampMs = fixture.server.clock.now() + SECOND_MS;
    await device.emitReadingAfter(SECOND_MS, { timestampMs });
    await device.emitReadingAfter(elapsedMs, {
      lat: START.lat + movedMeters / METERS_PER_DEGREE_LATITUDE,
      timestampMs: timestampMs + elapsedMs,
    });
    expect(device.getState().outbox.fixCount).toBe(expectedCount);
  },
);

test.each([
  [100, 1, 'ok'],
  [100.1, 0, 'inaccurate'],
])('a reading accurate to %d m queues %d', async (accuracyMeters, fixCount, gps) => {
  const { device } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS, { accuracyMeters });
  expect(device.getState()).toMatchObject({ deviceStatus: { gps }, outbox: { fixCount } });
});

test('a reading measured before the Accept is not queued', async () => {
  const { device, engagement } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(0, { timestampMs: Date.parse(engagement.accepted_at) - SECOND_MS });
  expect(device.getState().outbox.fixCount).toBe(0);
});

test('Accept is recorded although location permission is denied', async () => {
  const { device, engagement } = await fixture.startEngagedDevice({ locationPermission: 'denied' });
  expect(engagement.state).toBe('accepted');
  expect(device.isWatchingLocation()).toBe(false);
});

test('accepting the location disclosure requests permission and starts tracking', async () => {
  const { device } = await fixture.startEngagedDevice({ locationPermission: 'undetermined' });
  await device.runCommand('answerLocationDisclosure', true);
  expect(device.isWatchingLocation()).toBe(true);
});

test.each([
  ['background', true],
  ['foreground', false],
])('with %s permission, tracking in the background is %s', async (locationPermission, expected) => {
  const { device } = await fixture.startEngagedDevice({ locationPermission });
  device.setForeground(false);
  expect(device.isWatchingLocation()).toBe(expected);
});

test('a permission granted in the system settings starts the tracker on return', async () => {
  const { device } = await fixture.startEngagedDevice({ locationPermission: 'denied' });
  device.setLocationPermission('background');
  device.setForeground(true);
  expect(await waitUntil(device.isWatchingLocation)).toBe(true);
});

test('a permission revoked while tracking stops the tracker', async () => {
  const { device } = await fixture.startEngagedDevice();
  device.emitLocationError('permission_denied');
  expect(device.isWatchingLocation()).toBe(false);
});
