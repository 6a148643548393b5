import { randomUUID } from 'node:crypto';

import { cacheActions } from '@/store/slices/cache';
import { writeAsSystem } from '@server/core/transactions';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { buildMarkerInput } from '@test/support/mapFeatures';
import { createAcceptedTask, openOperation, uploadFix } from '@test/support/scenarios';

const fixture = setUpDeviceFixture();

/** Makes the next sync a snapshot, as a restore or the deletion of a hazard entry does. */
function changeEpoch() {
  return writeAsSystem(fixture.server.services, fixture.organization.id, ({ db, orgId }) =>
    db.execute('UPDATE main.sync_states SET epoch = ? WHERE org_id = ?', randomUUID(), orgId),
  );
}

test('the snapshot of a new epoch does not undo a later switch-off', async () => {
  const { device } = await fixture.startEngagedDevice();
  await changeEpoch();
  const snapshotHold = device.network.holdReply(/^GET \/sync/);
  const nextPageHold = device.network.holdRequest(/^GET \/sync/);
  void device.syncAndPersist();
  await snapshotHold.waitUntilHeld();
  await device.runCommand('setSharingEnabled', false);
  await device.waitForEmptyOutbox();
  snapshotHold.release();
  await nextPageHold.waitUntilHeld();
  expect(device.isWatchingLocation()).toBe(false);
});

test('the snapshot after a restore removes a row that the backup does not have', async () => {
  const operation = await openOperation(fixture.admin);
  const device = await fixture.startDevice();
  const lostOperation = { ...operation, id: randomUUID(), seq: operation.seq + 1000 };
  device.runtime.store.dispatch(cacheActions.rowsReceived({ operations: [lostOperation] }));
  await changeEpoch();
  await device.syncAndPersist();
  expect(device.listRows('operations')).toEqual([operation]);
});

describe('a reply from before a snapshot', () => {
  test('does not bring back a deleted marker', async () => {
    const device = await fixture.startDevice(fixture.admin);
    const marker = buildMarkerInput();
    const hold = device.network.holdReply(/^POST \/features/);
    await device.runCommand('addFeature', marker);
    await hold.waitUntilHeld();
    await fixture.admin.delete(`/features/${marker.id}`);
    await changeEpoch();
    await device.syncAndPersist();
    hold.release();
    await device.waitForEmptyOutbox();
    expect(device.listRows('features')).toEqual([]);
  });

  test('does not bring back the position of a member who has left', async () => {
    const { admin, member, server } = fixture;
    const { engagement } = await createAcceptedTask(admin, member);
    await uploadFix(server, member, engagement);
    const device = await fixture.startDevice(admin);
    const sendRequest = jest.spyOn(device.getSession().api, 'sendRequest');
    const hold = device.network.holdReply(/^GET \/units/);
    device.getSession().positionFeed.addViewer();
    await hold.waitUntilHeld();
    await member.post(`/engagements/${engagement.id}/end`, {});
    await changeEpoch();
    await device.syncAndPersist();
    hold.release();
    await Promise.all(sendRequest.mock.results.map(({ value }) => value));
    expect(device.listRows('units')).toEqual([]);
  });
});
