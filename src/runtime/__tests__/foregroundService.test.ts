import { SECOND_MS } from '@domain/time';
import { preferencesActions } from '@/store/slices/preferences';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

const disableReachability = (device) =>
  device.runtime.store.dispatch(preferencesActions.changed({ isReachableInBackground: false }));

test('holds the connection without location while an offer is unanswered', async () => {
  const { device } = await fixture.startOfferedDevice();
  expect(device.getServiceState()).toMatchObject({
    title: 'You are reachable',
    type: 'connection',
  });
});

test('reports a lost connection', async () => {
  const device = await fixture.startDevice();
  await device.goOffline();
  expect(device.getServiceState().title).toMatch(/^No connection/);
});

test('names the task in the language of the member while sharing', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  await device.emitReadingAfter(SECOND_MS);
  await device.runCommand('setLocale', 'tr');
  await device.waitForEmptyOutbox();
  expect(device.getServiceState()).toMatchObject({
    body: 'Konumunuz kurumunuzla paylaşılıyor.',
    stopSharingLabel: 'Paylaşımı durdur',
    title: task.title,
    type: 'location',
  });
});

test('with reachability off, runs only while sharing', async () => {
  const { device } = await fixture.startEngagedDevice();
  disableReachability(device);
  expect(device.getServiceState().type).toBe('location');
  await device.runCommand('setSharingEnabled', false);
  expect(device.getServiceState()).toBeNull();
});

test('drops location when the engagement ends', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  device.setForeground(false);
  await fixture.admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' });
  await waitUntil(() => !device.isWatchingLocation());
  expect(device.getServiceState().type).toBe('connection');
});

test('drops location off screen with foreground-only permission', async () => {
  const { device } = await fixture.startEngagedDevice({ locationPermission: 'foreground' });
  device.setForeground(false);
  expect(device.getServiceState().type).toBe('connection');
});

test('stops on suspension', async () => {
  const { device } = await fixture.startEngagedDevice();
  await fixture.admin.patch(`/members/${fixture.member.id}`, { status: 'suspended' });
  await device.waitForRow('members', fixture.member.id, ({ status }) => status === 'suspended');
  expect(device.getServiceState()).toBeNull();
});

test('stops on sign-out', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.runtime.sessions.signOut();
  expect(device.getServiceState()).toBeNull();
});

test('resumes location after an offline restart during a task', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  await device.syncAndPersist();
  await device.goOffline();
  await device.restartApp();
  expect(device.getServiceState()).toMatchObject({ title: task.title, type: 'location' });
});
