import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { createAcceptedOperation } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
const cancelTask = (task) =>
  fixture.admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' });
const listUploadedFixes = (device) =>
  device.network.listRequests(/^POST \/fixes/).flatMap(({ body }) => body.fixes);

afterEach(() => jest.restoreAllMocks());

test('an unanswered offer does not start the tracker', async () => {
  const { device } = await fixture.startOfferedDevice();
  expect(device.isWatchingLocation()).toBe(false);
});

test('Accept starts the tracker offline, at once and after a restart', async () => {
  const { device, engagement } = await fixture.startOfferedDevice();
  await device.goOffline();
  await device.runCommand('acceptOffer', engagement);
  expect(device.isWatchingLocation()).toBe(true);
  await device.restartApp();
  expect(device.isWatchingLocation()).toBe(true);
});

describe.each([
  ['Completed', ({ device, task }) => device.runCommand('changeTaskStatus', task, 'completed')],
  ['Leave', ({ device, engagement }) => device.runCommand('leaveEngagement', engagement)],
  ['switching sharing off', ({ device }) => device.runCommand('setSharingEnabled', false)],
])('%s', (_name, withdrawConsent) => {
  let device;
  let engaged;
  beforeEach(async () => {
    engaged = await fixture.startEngagedDevice();
    device = engaged.device;
    // redux-persist logs every failed write.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  test('stops the tracker offline, at once and after a restart', async () => {
    await device.goOffline();
    await withdrawConsent(engaged);
    expect(device.isWatchingLocation()).toBe(false);
    await device.restartApp();
    expect(device.isWatchingLocation()).toBe(false);
  });

  test('survives a restart on a device with no free space', async () => {
    await device.goOffline();
    device.storage.fillUp();
    await withdrawConsent(engaged);
    await device.restartApp();
    await device.goOnline();
    await device.waitForEmptyOutbox();
    expect(device.isWatchingLocation()).toBe(false);
  });

  test('stops the tracker although nothing can be stored', async () => {
    await device.goOffline();
    device.storage.failWrites();
    await expect(withdrawConsent(engaged)).rejects.toMatchObject({ code: 'device_storage' });
    expect(device.isWatchingLocation()).toBe(false);
  });

  test.each([
    ['is still full', () => undefined],
    ['has free space again', () => device.storage.freeSpace()],
  ])('that was lost with the app switches sharing off on a device that %s', async (_, prepare) => {
    await device.goOffline();
    device.storage.failWrites();
    await withdrawConsent(engaged).catch(() => undefined);
    device.killApp();
    prepare();
    await device.launchApp();
    await device.goOnline();
    await device.waitForEmptyOutbox();
    expect(device.isWatchingLocation()).toBe(false);
    expect((await fixture.member.get('/me')).body.member.sharing_enabled).toBe(false);
  });

  test('is not undone by an outdated cache that could not be overwritten', async () => {
    device.storage.failWrites();
    await withdrawConsent(engaged).catch(() => undefined);
    await device.waitForEmptyOutbox();
    await device.goOffline();
    await device.restartApp();
    expect(device.isWatchingLocation()).toBe(false);
  });
});

test('a switch-on after a lost withdrawal survives a restart', async () => {
  const { device } = await fixture.startEngagedDevice();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await device.goOffline();
  device.storage.failWrites();
  await device.runCommand('setSharingEnabled', false).catch(() => undefined);
  device.killApp();
  device.storage.freeSpace();
  await device.launchApp();
  await device.runCommand('setSharingEnabled', true);
  await device.restartApp();
  await device.goOnline();
  expect(device.isWatchingLocation()).toBe(true);
});

test('an unstored Completed that reached the server leaves sharing on after a restart', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await device.goOffline();
  device.storage.failWrites();
  await device.runCommand('changeTaskStatus', task, 'completed').catch(() => undefined);
  device.storage.freeSpace();
  await device.goOnline();
  await device.waitForEmptyOutbox();
  await device.syncAndPersist();
  await device.restartApp();
  expect(device.getRow('members', fixture.member.id).sharing_enabled).toBe(true);
});

test('a restart right after a cancellation does not resume tracking', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  await cancelTask(task);
  await waitUntil(() => !device.isWatchingLocation());
  await device.restartApp();
  expect(device.isWatchingLocation()).toBe(false);
});

test('a refused Accept stops the tracker, and its fixes never leave the device', async () => {
  const { device, engagement, task } = await fixture.startOfferedDevice();
  await device.goOffline();
  await cancelTask(task);
  await device.runCommand('acceptOffer', engagement);
  await device.emitReadingAfter(SECOND_MS);
  await device.goOnline();
  await waitUntil(() => device.getState().outbox.fixCount === 0);
  expect(device.listOutboxItems()).toMatchObject([
    { error_code: 'engagement_closed', state: 'refused' },
  ]);
  expect(device.isWatchingLocation()).toBe(false);
  expect(listUploadedFixes(device)).toEqual([]);
});

test('of fixes queued across an ending, only the earlier ones leave the device', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS, { lat: 57.1 });
  fixture.server.clock.advanceTime(SECOND_MS);
  await cancelTask(task);
  await device.emitReadingAfter(MINUTE_MS, { lat: 57.2 });
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(listUploadedFixes(device)).toMatchObject([{ lat: 57.1 }]);
});

test('a fix queued after its operation closed is kept while another task is accepted', async () => {
  const { operation } = await createAcceptedOperation(fixture.admin, [fixture.member]);
  const { device, engagement } = await fixture.startEngagedDevice();
  await device.goOffline();
  await fixture.admin.post(`/operations/${operation.id}/close`);
  await device.emitReadingAfter(MINUTE_MS);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(await fixture.listStoredFixes()).toMatchObject([{ engagement_id: engagement.id }]);
});

test('queued fixes wait while sharing is off', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS);
  await device.runCommand('setSharingEnabled', false);
  await device.goOnline();
  await waitUntil(() => device.listOutboxItems().length === 0);
  expect(listUploadedFixes(device)).toEqual([]);
  await device.runCommand('setSharingEnabled', true);
  await device.waitForEmptyOutbox();
  expect(await fixture.listStoredFixes()).toHaveLength(1);
});

test('sharing lasts while a second engagement is accepted', async () => {
  await createAcceptedOperation(fixture.admin, [fixture.member]);
  const { device, task } = await fixture.startEngagedDevice();
  await device.runCommand('changeTaskStatus', task, 'completed');
  await device.waitForEmptyOutbox();
  expect(device.isWatchingLocation()).toBe(true);
});

describe('with two devices', () => {
  test('only the one that accepted records', async () => {
    const { device } = await fixture.startEngagedDevice();
    const otherDevice = await fixture.startDevice();
    expect([device.isWatchingLocation(), otherDevice.isWatchingLocation()]).toEqual([true, false]);
  });

  test('the other can take over', async () => {
    const { device } = await fixture.startEngagedDevice();
    const otherDevice = await fixture.startDevice();
    await otherDevice.runCommand('shareFromThisDevice');
    await waitUntil(() => !device.isWatchingLocation());
    expect(otherDevice.isWatchingLocation()).toBe(true);
  });
});
