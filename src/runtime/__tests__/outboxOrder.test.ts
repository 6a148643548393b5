import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { buildOperationInput } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
// Receipts bypass the Outbox.
const listWrites = (device) =>
  device.network
    .listRequests(/^(POST|PATCH) \/(?!socket)/)
    .filter(({ line }) => !line.endsWith('/receipt'));
const listWriteLines = (device) => listWrites(device).map(({ line }) => line);
const waitForFailedAttempt = (device) => waitUntil(() => device.listOutboxItems()[0].attempts > 0);

/** Reconnects with the request that matches `pattern` held, and lets any other request go. */
async function reconnectHolding(device, pattern) {
  await waitForFailedAttempt(device);
  const hold = device.network.holdRequest(pattern);
  await device.goOnline();
  await hold.waitUntilHeld();
  await device.syncAndPersist();
  return hold;
}

async function queueOperationWithTask() {
  const device = await fixture.startDevice(fixture.admin);
  const operation = buildOperationInput();
  await device.goOffline();
  await device.runCommand('openOperation', operation);
  await device.runCommand('offerTasks', buildOperationInput({ operation_id: operation.id }), [
    fixture.member.id,
  ]);
  return { device, operation };
}

test('steps tapped offline reach the server with the time of each tap', async () => {
  const { device, engagement, task } = await fixture.startOfferedDevice();
  await device.goOffline();
  await device.runCommand('acceptOffer', engagement);
  for (const status of ['en_route', 'on_scene', 'completed']) {
    fixture.server.clock.advanceTime(MINUTE_MS);
    await device.runCommand('changeTaskStatus', device.getRow('tasks', task.id), status);
  }
  const { accepted_at, en_route_at, finished_at, on_scene_at } = device.getRow('tasks', task.id);
  fixture.server.clock.advanceTime(MINUTE_MS);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(await fixture.admin.listItems('/tasks')).toMatchObject([
    { accepted_at, en_route_at, finished_at, on_scene_at, status: 'completed' },
  ]);
});

test('a task waits for its operation', async () => {
  const { device } = await queueOperationWithTask();
  await reconnectHolding(device, /^POST \/operations$/);
  expect(listWriteLines(device)).toEqual(['POST /operations']);
});

test('closing an operation waits for its queued tasks', async () => {
  const { device, operation } = await queueOperationWithTask();
  await device.runCommand('closeOperation', operation);
  await reconnectHolding(device, /^POST \/tasks$/);
  expect(listWriteLines(device)).toEqual(['POST /operations', 'POST /tasks']);
});

test('a profile change waits for an earlier Accept', async () => {
  const { device, engagement } = await fixture.startOfferedDevice();
  await device.goOffline();
  await device.runCommand('acceptOffer', engagement);
  await device.runCommand('setSharingEnabled', false);
  await reconnectHolding(device, /respond$/);
  expect(listWriteLines(device)).toEqual([`POST /engagements/${engagement.id}/respond`]);
});

test('fixes wait for their Accept', async () => {
  const { device, engagement } = await fixture.startOfferedDevice();
  await device.goOffline();
  await device.runCommand('acceptOffer', engagement);
  await device.emitReadingAfter(SECOND_MS);
  const hold = await reconnectHolding(device, /respond$/);
  hold.release();
  await device.waitForEmptyOutbox();
  expect(await fixture.listStoredFixes()).toHaveLength(1);
});

test('fixes wait for the first sync after reconnecting', async () => {
  const { device, task } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS);
  await device.runCommand('changeTaskStatus', task, 'en_route');
  await waitForFailedAttempt(device);
  const hold = device.network.holdRequest(/^GET \/sync/);
  device.restoreNetwork();
  await hold.waitUntilHeld();
  await waitUntil(() => device.listOutboxItems()[0].state === 'stored');
  expect(listWriteLines(device)).not.toContain('POST /fixes');
});

describe('with a backlog of fixes', () => {
  async function queueBacklog() {
    const engaged = await fixture.startEngagedDevice();
    await engaged.device.goOffline();
    for (const lat of [57.1, 57.2, 57.3]) {
      await engaged.device.emitReadingAfter(MINUTE_MS, { lat });
    }
    return engaged;
  }

  test('the newest fix goes first', async () => {
    const { device } = await queueBacklog();
    await device.goOnline();
    await device.waitForEmptyOutbox();
    const batches = device.network.listRequests(/^POST \/fixes/).map(({ body }) => body.fixes);
    expect(batches).toMatchObject([[{ lat: 57.3 }], [{ lat: 57.1 }, { lat: 57.2 }]]);
  });

  test('a slow upload of it does not delay an urgent write', async () => {
    const { device, task } = await queueBacklog();
    const newestFixHold = device.network.holdRequest(/^POST \/fixes/);
    const backlogHold = device.network.holdRequest(/^POST \/fixes/);
    await device.goOnline();
    newestFixHold.release();
    await backlogHold.waitUntilHeld();
    await device.runCommand('changeTaskStatus', task, 'en_route');
    await waitUntil(() => device.listOutboxItems().length === 0);
    expect(device.getState().outbox.fixCount).toBe(2);
  });
});
