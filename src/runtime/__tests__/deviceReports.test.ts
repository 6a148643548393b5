import { MINUTE_MS } from '@domain/time';
import { selectLastContactAt } from '@/store/selectors/units';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

function waitForReportedUnit(isExpected = (_unit) => true) {
  return waitUntil(async () => {
    const [unit] = await fixture.admin.listItems('/units');
    return unit.device_report && isExpected(unit) && unit;
  });
}

test('a device without location permission still reports', async () => {
  await fixture.startEngagedDevice({ locationPermission: 'denied', permissionAnswer: 'denied' });
  const { device_report } = await waitForReportedUnit();
  expect(device_report).toEqual({
    battery: { is_charging: false, percent: 80 },
    gps: 'off',
    permission: 'denied',
  });
});

test("an unchanged report repeats after 60 s and advances a viewer's last contact", async () => {
  await fixture.startEngagedDevice();
  const { contact_at } = await waitForReportedUnit();
  const viewer = await fixture.startDevice(fixture.admin);
  viewer.getSession().positionFeed.addViewer();
  fixture.server.clock.advanceTime(MINUTE_MS);
  const getLastContactAt = () => selectLastContactAt(viewer.getState(), fixture.member.id);
  await waitUntil(() => getLastContactAt() > contact_at, 20_000);
  expect(Date.parse(getLastContactAt()) - Date.parse(contact_at)).toBeGreaterThan(MINUTE_MS);
});

test('offline changes queue nothing, and reconnecting reports the current state', async () => {
  const { device } = await fixture.startEngagedDevice();
  await waitForReportedUnit();
  await device.goOffline();
  device.setBattery({ is_charging: false, percent: 9 });
  device.emitLocationError('unavailable');
  expect(device.listOutboxItems()).toEqual([]);
  await device.goOnline();
  const unit = await waitForReportedUnit(
    ({ device_report }) => device_report.gps === 'unavailable',
  );
  expect(unit.device_report.battery.percent).toBe(9);
});
