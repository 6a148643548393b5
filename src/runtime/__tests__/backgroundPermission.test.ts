import { MINUTE_MS } from '@domain/time';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

test.each([
  { fixCount: 1, isForeground: true, locationPermission: 'foreground' },
  { fixCount: 0, isForeground: false, locationPermission: 'foreground' },
  { fixCount: 1, isForeground: false, locationPermission: 'background' },
])(
  'permission $locationPermission with isForeground $isForeground queues $fixCount fixes',
  async ({ fixCount, isForeground, locationPermission }) => {
    const { device } = await fixture.startEngagedDevice({
      locationPermission,
      permissionAnswer: locationPermission,
    });
    await device.goOffline();
    device.setForeground(isForeground);
    await device.emitReadingAfter(MINUTE_MS);
    expect(device.getState().outbox.fixCount).toBe(fixCount);
  },
);

test('without background permission, sharing resumes in the foreground', async () => {
  const { device } = await fixture.startEngagedDevice({
    locationPermission: 'foreground',
    permissionAnswer: 'foreground',
  });
  device.setForeground(false);
  device.setForeground(true);
  await waitUntil(device.isWatchingLocation);
  await device.emitReadingAfter(MINUTE_MS);
  const fixCount = await waitUntil(() => fixture.listStoredFixes().then(({ length }) => length));
  expect(fixCount).toBe(1);
});
