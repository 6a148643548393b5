import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@domain/time';
import { countRows } from '@/store/mergeRows';
import { cacheActions } from '@/store/slices/cache';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { createAcceptedTask, offerTask, openOperation, uploadFix } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
const patchMember = (patch) => fixture.admin.patch(`/members/${fixture.member.id}`, patch);
const getReplica = (device) => device.getState().cache.replica;

async function changeStatus(device, status) {
  await patchMember({ status });
  await device.waitForRow('members', fixture.member.id, (member) => member.status === status);
}

test('reconnecting brings what changed while offline', async () => {
  const device = await fixture.startDevice();
  await device.goOffline();
  const operation = await openOperation(fixture.admin);
  await device.goOnline();
  expect(device.listRows('operations')).toEqual([operation]);
});

test('a late sync reply does not undo a newer event', async () => {
  const device = await fixture.startDevice();
  const { id } = await openOperation(fixture.admin);
  const hold = device.network.holdReply(/^GET \/sync/);
  const synced = device.syncAndPersist();
  await hold.waitUntilHeld();
  await fixture.admin.post(`/operations/${id}/close`);
  await device.waitForRow('operations', id, ({ status }) => status === 'closed');
  hold.release();
  await synced;
  expect(device.getRow('operations', id).status).toBe('closed');
});

test("a promotion brings other members' older tasks", async () => {
  const { task } = await offerTask(fixture.admin, fixture.admin);
  const device = await fixture.startDevice();
  await patchMember({ role: 'dispatcher' });
  expect(await device.waitForRow('tasks', task.id)).toEqual(task);
});

test("a demotion removes other members' tasks", async () => {
  await offerTask(fixture.admin, fixture.admin);
  await patchMember({ role: 'dispatcher' });
  const device = await fixture.startDevice();
  await patchMember({ role: 'field' });
  await device.syncAndPersist();
  expect(device.listRows('tasks')).toEqual([]);
});

test('a suspension wipes the cache even if no request succeeds afterwards', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  device.network.holdRequest(/^GET \/me/);
  await changeStatus(device, 'suspended');
  expect(countRows(getReplica(device).rows)).toBe(1);
  expect([...device.storage.entries.values()].join()).not.toContain(task.title);
});

test('a sync reply from before a brief suspension does not leave the cache empty', async () => {
  const operation = await openOperation(fixture.admin);
  const device = await fixture.startDevice();
  const hold = device.network.holdReply(/^GET \/sync/);
  const synced = device.syncAndPersist();
  await hold.waitUntilHeld();
  await changeStatus(device, 'suspended');
  await changeStatus(device, 'active');
  hold.release();
  await synced;
  expect(device.listRows('operations')).toEqual([operation]);
});

test('a refusal from a suspension that has since ended does not leave the cache empty', async () => {
  const operation = await openOperation(fixture.admin);
  const device = await fixture.startDevice();
  device.network.failRequest(/^GET \/sync/, 'member_inactive');
  await device.syncAndPersist();
  expect(device.listRows('operations')).toEqual([operation]);
});

test('a snapshot from before a suspension does not refill the cache', async () => {
  const device = await fixture.startDevice();
  const snapshotHold = device.network.holdReply(/^GET \/sync/);
  const profileHold = device.network.holdRequest(/^GET \/me/);
  await patchMember({ role: 'dispatcher' });
  await snapshotHold.waitUntilHeld();
  await changeStatus(device, 'suspended');
  snapshotHold.release();
  await profileHold.waitUntilHeld();
  expect(countRows(getReplica(device).rows)).toBe(1);
});

test("an approval brings the organization's data", async () => {
  const operation = await openOperation(fixture.admin);
  const applicant = await fixture.organization.addMember({ status: 'pending' });
  const device = await fixture.startDevice(applicant);
  await fixture.admin.patch(`/members/${applicant.id}`, { status: 'active' });
  expect(await device.waitForRow('operations', operation.id)).toEqual(operation);
});

test('a cache that outgrew its bound is replaced by a snapshot', async () => {
  const operation = await openOperation(fixture.admin);
  const device = await fixture.startDevice();
  const operations = Array.from({ length: 1001 }, () => ({ ...operation, id: randomUUID() }));
  device.runtime.store.dispatch(cacheActions.rowsReceived({ operations }));
  await device.syncAndPersist();
  expect(device.listRows('operations')).toEqual([operation]);
});

test('"last sync" is the time of the last packet, not of the last request or the disconnect', async () => {
  const { clock } = fixture.server;
  const device = await fixture.startDevice();
  clock.advanceTime(10 * SECOND_MS);
  const beforePacketMs = device.runtime.clock.now();
  await device.waitForRow('operations', (await openOperation(fixture.admin)).id);
  device.network.setMode('unresponsive');
  const afterPacketMs = device.runtime.clock.now();
  clock.advanceTime(10 * SECOND_MS);
  await device.goOffline();
  const lastSyncMs = Date.parse(getReplica(device).lastSyncAt);
  expect(lastSyncMs).toBeGreaterThanOrEqual(beforePacketMs);
  expect(lastSyncMs).toBeLessThanOrEqual(afterPacketMs);
});

test('a frame changes only the live positions', async () => {
  const { admin, member, server } = fixture;
  const { engagement, task } = await createAcceptedTask(admin, member);
  // On scene a task has no ETA, so a fix changes no row.
  await member.post(`/tasks/${task.id}/status`, { status: 'on_scene' });
  await uploadFix(server, member, engagement);
  const device = await fixture.startDevice(admin);
  const hold = device.network.holdRequest(/^GET \/units/);
  device.getSession().positionFeed.addViewer();
  await hold.waitUntilHeld();
  const previousState = device.getState();

  await uploadFix(server, member, engagement, { lat: 57.8 });

  await waitUntil(() => device.getState().livePositions[member.id]?.lat === 57.8);
  const state = device.getState();
  expect(Object.keys(state).filter((key) => state[key] !== previousState[key])).toEqual([
    'livePositions',
  ]);
});
