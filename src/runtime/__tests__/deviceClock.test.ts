import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
const SKEWS_MS = [3 * HOUR_MS, -3 * HOUR_MS];
const getErrorMs = (timeMs) => Math.abs(timeMs - fixture.server.clock.now());

async function getStoredFixErrorMs(device) {
  await device.waitForEmptyOutbox();
  const [fix] = await fixture.listStoredFixes();
  return getErrorMs(Date.parse(fix.recorded_at));
}

test.each(SKEWS_MS)(
  "a clock that is off by %d ms gives fixes the server's time",
  async (clockSkewMs) => {
    const { device } = await fixture.startEngagedDevice({ clockSkewMs });
    await device.emitReadingAfter(SECOND_MS);
    expect(await getStoredFixErrorMs(device)).toBeLessThan(MINUTE_MS);
  },
);

test.each(SKEWS_MS)('a clock changed by %d ms in the background is corrected', async (skewMs) => {
  const { device } = await fixture.startEngagedDevice();
  device.setForeground(false);
  device.setClockSkew(skewMs);
  await device.emitReadingAfter(SECOND_MS);
  await waitUntil(() => getErrorMs(device.runtime.clock.now()) < MINUTE_MS);
  await device.emitReadingAfter(SECOND_MS);
  expect(await getStoredFixErrorMs(device)).toBeLessThan(MINUTE_MS);
});

test('a clock set back while offline loses no fix', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS, { lat: 57.1 });
  device.setClockSkew(-3 * HOUR_MS);
  await device.emitReadingAfter(SECOND_MS);
  await device.emitReadingAfter(MINUTE_MS + SECOND_MS, { lat: 57.2 });
  await device.goOnline();
  await device.waitForEmptyOutbox();
  const fixes = await fixture.listStoredFixes();
  expect(fixes.map(({ lat }) => lat)).toEqual(expect.arrayContaining([57.1, 57.2]));
});

describe('a clock set forward while offline', () => {
  let device, emissionTimesMs;
  beforeEach(async () => {
    ({ device } = await fixture.startEngagedDevice());
    emissionTimesMs = [];
    await device.goOffline();
    await recordFix();
  });

  async function recordFix(elapsedMs = 2 * MINUTE_MS) {
    await device.emitReadingAfter(elapsedMs);
    emissionTimesMs.push(fixture.server.clock.now());
  }

  /** Uploads the queued fixes, and returns by how many whole minutes each is misdated. */
  async function listErrorMinutes() {
    await device.goOnline();
    await device.waitForEmptyOutbox();
    return (await fixture.listStoredFixes()).map(({ recorded_at }, index) =>
      Math.floor(Math.abs(Date.parse(recorded_at) - emissionTimesMs[index]) / MINUTE_MS),
    );
  }

  test('misdates no fix before or after the step', async () => {
    device.setClockSkew(3 * HOUR_MS);
    await recordFix();
    await recordFix();
    expect(await listErrorMinutes()).toEqual([0, 0, 0]);
  });

  test('misdates no fix if the app was not running', async () => {
    device.killApp();
    device.setClockSkew(3 * HOUR_MS);
    await device.launchApp();
    await recordFix();
    await device.restartApp();
    expect(await listErrorMinutes()).toEqual([0, 0]);
  });

  test('does not delay the first fix after its correction', async () => {
    device.setClockSkew(2 * MINUTE_MS);
    await recordFix();
    await device.goOnline();
    await recordFix(2.5 * MINUTE_MS);
    expect(await listErrorMinutes()).toEqual([0, 0, 0]);
  });

  test('is not confused with an earlier period without readings', async () => {
    await recordFix(2 * HOUR_MS);
    device.setClockSkew(HOUR_MS);
    await recordFix();
    expect(await listErrorMinutes()).toEqual([0, 0, 0]);
  });

  test('misdates no fix that is still queued at a restart after the sync', async () => {
    device.setClockSkew(3 * HOUR_MS);
    await recordFix();
    await device.runCommand('setSharingEnabled', false);
    await device.goOnline();
    await device.restartApp();
    await device.runCommand('setSharingEnabled', true);
    expect(await listErrorMinutes()).toEqual([0, 0]);
  });
});

test('the clock offset survives an offline restart', async () => {
  const device = await fixture.startDevice(fixture.member, { clockSkewMs: 3 * HOUR_MS });
  await device.goOffline();
  await device.restartApp();
  expect(getErrorMs(device.runtime.clock.now())).toBeLessThan(MINUTE_MS);
});

test('a switch-on counts although the clock was set back after the switch-off', async () => {
  const device = await fixture.startDevice();
  await device.goOffline();
  await device.runCommand('setSharingEnabled', false);
  device.setClockSkew(-HOUR_MS);
  await device.runCommand('setSharingEnabled', true);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect((await fixture.member.get('/me')).body.member.sharing_enabled).toBe(true);
});

test('a switch-off deletes no earlier fix although the clock was set back between two runs', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.emitReadingAfter(MINUTE_MS);
  await device.waitForEmptyOutbox();
  await device.syncAndPersist();
  await device.goOffline();
  device.killApp();
  device.setClockSkew(-3 * HOUR_MS);
  await device.launchApp();
  await device.runCommand('setSharingEnabled', false);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(await fixture.listStoredFixes()).toHaveLength(1);
});
