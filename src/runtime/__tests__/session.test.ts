import { SECOND_MS } from '@domain/time';
import { createApiClient } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

test('signing out offline leaves nothing of the member on the device', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  await device.goOffline('unresponsive');
  await device.runCommand('changeTaskStatus', task, 'en_route');
  fixture.server.clock.advanceTime(SECOND_MS);
  device.emitReading();

  await device.runtime.sessions.signOut();

  expect(JSON.stringify([...device.storage.entries])).not.toContain(fixture.member.id);
  expect(device.getStoredToken()).toBeNull();
});

test('signing out stops the tracker', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.runtime.sessions.signOut();
  expect(device.isWatchingLocation()).toBe(false);
});

test('signing out revokes the token', async () => {
  const device = await fixture.startDevice();
  const client = createApiClient(fixture.server.url, device.getStoredToken());
  const hold = device.network.holdReply(/logout$/);
  await device.runtime.sessions.signOut();
  await hold.waitUntilHeld();
  expect((await client.get('/me')).status).toBe(401);
});

test('a session revoked on the server expires and wipes the cache', async () => {
  const { device } = await fixture.startEngagedDevice();
  await createApiClient(fixture.server.url, device.getStoredToken()).post('/auth/logout');
  await waitUntil(() => device.getState().session.phase === 'expired');
  expect(device.listRows('tasks')).toEqual([]);
});

test('signing in twice leaves one tracker', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.signIn(fixture.member);
  await device.emitReadingAfter(SECOND_MS);
  await device.waitForEmptyOutbox();
  await device.syncAndPersist();
  expect(device.network.listRequests(/^POST \/fixes/)).toHaveLength(1);
});
