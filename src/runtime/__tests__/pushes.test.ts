import { PUSH_CATEGORIES } from '@domain/pushes';
import { DAY_MS } from '@domain/time';
import { preferencesActions } from '@/store/slices/preferences';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { offerTask } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

const cancelTask = (task) =>
  fixture.admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' });
const countAcks = () => fixture.server.db.queryValue('SELECT count(*) FROM main.push_acks');
const listStandDowns = (device) => device.getState().pushes.standDowns;
const waitForStandDown = (device) => waitUntil(() => listStandDowns(device)[0]);
const waitForNotification = (device) =>
  waitUntil(() => device.notifications.listVisiblePushes()[0]);

function muteEveryCategory(device) {
  device.runtime.store.dispatch(
    preferencesActions.changed({ mutedPushCategories: [...PUSH_CATEGORIES] }),
  );
}

async function startBackgroundDevice() {
  const device = await fixture.startDevice();
  device.setForeground(false);
  return device;
}

async function startDeviceWithStandDown() {
  const { device, task } = await fixture.startEngagedDevice();
  await cancelTask(task);
  return { device, standDown: await waitForStandDown(device) };
}

test('the installation id is stored as push_token', async () => {
  const device = await fixture.startDevice();
  const member = await device.waitForRow('members', fixture.member.id, (row) => row.push_token);
  expect(member.push_token).toBe(device.getState().session.deviceId);
});

test('an offer in the foreground rings without a notification or a toast', async () => {
  const { device } = await fixture.startOfferedDevice();
  await waitUntil(() => device.notifications.soundedPushes.length === 1);
  expect(device.notifications.shownPushes).toEqual([]);
  expect(device.getState().pushes.pendingToast).toBeNull();
});

test("a press on an offer's notification requests its task", async () => {
  const device = await startBackgroundDevice();
  const { task } = await offerTask(fixture.admin, fixture.member);
  device.notifications.pressNotification(await waitForNotification(device));
  expect(device.getState().pushes.pendingTarget).toEqual({
    params: { taskId: task.id },
    screen: 'Task',
  });
});

test('a push whose ack was lost is not shown again after a restart', async () => {
  const device = await startBackgroundDevice();
  const { adapter } = device.notifications;
  const showNotification = jest
    .spyOn(adapter, 'showNotification')
    .mockImplementationOnce(async () => device.killApp());
  await offerTask(fixture.admin, fixture.member);
  await waitUntil(() => showNotification.mock.calls.length === 1);
  expect(countAcks()).toBe(0);

  await device.launchApp();

  await waitUntil(() => countAcks() === 1);
  expect(showNotification).toHaveBeenCalledTimes(1);
});

test('a push that cannot be stored is shown but not acked', async () => {
  const device = await startBackgroundDevice();
  device.storage.failWrites();
  await offerTask(fixture.admin, fixture.member);
  await waitForNotification(device);
  device.storage.freeSpace();
  await device.syncAndPersist();
  expect(countAcks()).toBe(0);
});

test("an offer's notification is withdrawn after a cancellation while offline", async () => {
  const device = await startBackgroundDevice();
  const { task } = await offerTask(fixture.admin, fixture.member);
  await waitForNotification(device);
  await device.goOffline();
  await cancelTask(task);
  await device.goOnline();
  expect(device.notifications.listVisiblePushes()).toEqual([]);
});

test('a muted push is acked but not shown', async () => {
  const device = await startBackgroundDevice();
  muteEveryCategory(device);
  await offerTask(fixture.admin, fixture.member);
  await waitUntil(() => countAcks() === 1);
  expect(device.notifications.shownPushes).toEqual([]);
});

describe('a stand-down', () => {
  test('rings whatever is muted', async () => {
    const { device, task } = await fixture.startEngagedDevice();
    muteEveryCategory(device);
    await cancelTask(task);
    const standDown = await waitForStandDown(device);
    expect(device.notifications.soundedPushes).toContainEqual(standDown);
  });

  test('arrives after a day offline', async () => {
    const { device, task } = await fixture.startEngagedDevice();
    await device.goOffline();
    await cancelTask(task);
    fixture.server.clock.advanceTime(DAY_MS);
    await device.goOnline();
    expect(await waitForStandDown(device)).toMatchObject({ title: 'Task cancelled' });
  });

  test('survives a restart offline', async () => {
    const { device, standDown } = await startDeviceWithStandDown();
    await device.goOffline();
    await device.restartApp();
    expect(listStandDowns(device)).toEqual([standDown]);
  });

  test('stays confirmed after a restart', async () => {
    const { device, standDown } = await startDeviceWithStandDown();
    await device.runCommand('confirmStandDown', standDown);
    await device.restartApp();
    await device.waitForConnection('online');
    expect(listStandDowns(device)).toEqual([]);
  });

  test('is wiped by signing out', async () => {
    const { device } = await startDeviceWithStandDown();
    await device.runtime.sessions.signOut();
    expect([...device.storage.entries.values()].join()).not.toContain('Water supply');
  });
});

describe('a refused Accept', () => {
  async function startDeviceWithRefusedAccept() {
    const { device, engagement, task } = await fixture.startOfferedDevice();
    await device.goOffline();
    await device.runCommand('acceptOffer', engagement);
    await cancelTask(task);
    await device.goOnline();
    return { device, standDown: await waitForStandDown(device) };
  }

  test('rings once, also across a restart', async () => {
    const { device } = await startDeviceWithRefusedAccept();
    await device.restartApp();
    await device.waitForConnection('online');
    expect(device.notifications.soundedPushes.map(({ title }) => title)).toEqual([
      'New task · Fire',
      'Acceptance not recorded',
    ]);
  });

  test('leaves the Outbox once it is confirmed', async () => {
    const { device, standDown } = await startDeviceWithRefusedAccept();
    await device.runCommand('confirmStandDown', standDown);
    expect([device.listOutboxItems(), listStandDowns(device)]).toEqual([[], []]);
  });
});
