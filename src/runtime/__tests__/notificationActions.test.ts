import { getOfferTopic } from '@domain/pushes';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { offerTask } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

const getServerStatus = async (task) => (await fixture.admin.get(`/tasks/${task.id}`)).body.status;

/** The process has ended with an offer in the tray, before its cache was stored. */
async function startKilledDeviceWithOffer() {
  const device = await fixture.startDevice();
  device.setForeground(false);
  const { engagement, task } = await offerTask(fixture.admin, fixture.member);
  await waitUntil(() => device.notifications.shownPushes.length === 1);
  device.killApp();
  return { device, task, topic: getOfferTopic(engagement.id) };
}

test.each([
  ['accept', 'accepted'],
  ['decline', 'declined'],
])('%s on a headless start reaches the server before the handler ends', async (kind, expected) => {
  const { device, task, topic } = await startKilledDeviceWithOffer();
  void device.launchApp();
  await device.notifications.pressAction(kind, topic);
  expect(await getServerStatus(task)).toBe(expected);
});

test('Stop sharing on a headless start reaches the server before the handler ends', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.syncAndPersist();
  device.setForeground(false);
  void device.restartApp();
  await device.notifications.pressAction('stop_sharing', 'service');
  expect(device.isWatchingLocation()).toBe(false);
  expect((await fixture.member.get('/me')).body.member.sharing_enabled).toBe(false);
});

test('an offline press that is reported twice stores one answer', async () => {
  const { device, engagement } = await fixture.startOfferedDevice();
  await device.goOffline();
  const pressAccept = () =>
    device.notifications.pressAction('accept', getOfferTopic(engagement.id));
  await Promise.all([pressAccept(), pressAccept()]);
  await device.restartApp();
  expect(device.listOutboxItems()).toMatchObject([{ kind: 'respondToOffer' }]);
});

test('Decline does not change an offer that is already accepted', async () => {
  const { device, engagement, task } = await fixture.startEngagedDevice();
  await device.notifications.pressAction('decline', getOfferTopic(engagement.id));
  expect(device.listOutboxItems()).toEqual([]);
  expect(await getServerStatus(task)).toBe('accepted');
});

test('an answer that cannot be saved shows the offer again', async () => {
  const { device, topic } = await startKilledDeviceWithOffer();
  await device.launchApp();
  jest.spyOn(device.getSession().outbox, 'enqueueWrite').mockRejectedValue(new Error('ENOSPC'));
  await device.notifications.pressAction('decline', topic);
  expect(device.notifications.listVisiblePushes()).toMatchObject([
    { body: expect.stringContaining('not saved'), topic },
  ]);
});
