import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { buildOperationInput } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
const OPEN_OPERATION = /^POST \/operations$/;
let device;
let input;

const listOperations = () => fixture.admin.listItems('/operations');
const waitForItem = (isExpected) => waitUntil(() => device.listOutboxItems().find(isExpected));

beforeEach(async () => {
  device = await fixture.startDevice(fixture.admin);
  input = buildOperationInput();
});

async function queueOffline(mode?) {
  await device.goOffline(mode);
  await device.runCommand('openOperation', input);
  return waitForItem(({ attempts }) => attempts > 0);
}

async function queueAndExpireSession() {
  device.network.failRequest(OPEN_OPERATION, 'unauthenticated');
  await device.runCommand('openOperation', input);
  await waitUntil(() => device.getState().session.phase === 'expired');
}

test('a write queued offline survives a restart', async () => {
  await queueOffline();
  await device.restartApp();
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(await listOperations()).toMatchObject([{ id: input.id }]);
});

test('a write survives a 401 and goes out after the next sign-in', async () => {
  await queueAndExpireSession();
  await device.signIn(fixture.admin);
  await device.waitForEmptyOutbox();
  expect(await listOperations()).toMatchObject([{ id: input.id }]);
});

test("a member's write is not sent by the next member on the device", async () => {
  await queueAndExpireSession();
  await device.signIn(await fixture.organization.addMember({ role: 'dispatcher' }));
  await device.waitForEmptyOutbox();
  expect(await listOperations()).toEqual([]);
});

test('a write is not sent to another server address', async () => {
  await queueAndExpireSession();
  const { member } = (await fixture.admin.get('/me')).body;
  await device.runtime.sessions.signIn(fixture.server.url, { member, token: fixture.admin.token });
  await device.waitForEmptyOutbox();
  expect(await listOperations()).toEqual([]);
});

test('a write whose reply was lost is applied once', async () => {
  await device.runCommand('openOperation', input);
  device.network.dropReply(/^PATCH/);
  await device.runCommand('updateOperation', input, { title: 'First title' });
  await waitForItem(({ attempts }) => attempts > 0);
  await device.goOffline();
  await fixture.admin.patch(`/operations/${input.id}`, { title: 'Second title' });
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(await listOperations()).toMatchObject([{ title: 'Second title' }]);
});

test("a captive portal's page does not count as delivery", async () => {
  const item = await queueOffline('captive_portal');
  expect(item).toMatchObject({ error_code: 'no_connection', state: 'waiting' });
});

test('a request that hangs on a dead connection is repeated when the connection returns', async () => {
  await device.goOffline('unresponsive');
  await device.runCommand('openOperation', input);
  await waitUntil(() => device.network.listRequests(OPEN_OPERATION).length > 0);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(await listOperations()).toHaveLength(1);
});

describe('backoff', () => {
  test.each(['internal_error', 'rate_limited', 'storage_unavailable'])(
    '%s is retried',
    async (code) => {
      device.network.failRequest(OPEN_OPERATION, code);
      await device.runCommand('openOperation', input);
      expect(await waitForItem(({ error_code }) => error_code === code)).toMatchObject({
        state: 'waiting',
      });
    },
  );

  test('the second failure doubles the delay', async () => {
    await queueOffline();
    fixture.server.clock.advanceTime(5 * SECOND_MS);
    const retriedAtMs = device.runtime.clock.now();
    // Any new write makes the Outbox look for due items, as its timer would.
    await device.runCommand('setLocale', 'tr');
    const item = await waitForItem(({ attempts }) => attempts === 2);
    expect(Date.parse(item.next_try_at)).toBeGreaterThanOrEqual(retriedAtMs + 10 * SECOND_MS);
  });

  test('it resets when the connection returns', async () => {
    await queueOffline();
    const hold = device.network.holdRequest(OPEN_OPERATION);
    await device.goOnline();
    await hold.waitUntilHeld();
    expect(device.listOutboxItems()).toMatchObject([{ attempts: 0, next_try_at: null }]);
  });
});

describe('a refused write', () => {
  let item;
  beforeEach(async () => {
    device.network.failRequest(OPEN_OPERATION, 'forbidden');
    await device.runCommand('openOperation', input);
    item = await waitForItem(({ state }) => state === 'refused');
  });

  test('keeps its text and reason after a restart', async () => {
    await device.restartApp();
    expect(device.listOutboxItems()).toMatchObject([
      { error_code: 'forbidden', state: 'refused', summary: input.title },
    ]);
  });

  test('is not shown as a row', () => {
    expect(device.listRows('operations')).toEqual([]);
  });

  test('does not block later writes', async () => {
    await device.runCommand('openOperation', input);
    await device.waitForEmptyOutbox();
    expect(await listOperations()).toHaveLength(1);
  });

  test('can be retried', async () => {
    await device.runCommand('retryUnsentItem', item.id);
    await device.waitForEmptyOutbox();
    expect(await listOperations()).toHaveLength(1);
  });

  test('stays discarded after a restart', async () => {
    await device.runCommand('discardUnsentItem', item.id);
    await device.restartApp();
    expect(device.listOutboxItems()).toEqual([]);
  });
});

describe('an offer that waited', () => {
  async function reconnectAfter(elapsedMs) {
    await queueOffline();
    fixture.server.clock.advanceTime(elapsedMs);
    await device.goOnline();
  }

  test('goes out by itself after 9 minutes', async () => {
    await reconnectAfter(9 * MINUTE_MS);
    await device.waitForEmptyOutbox();
    expect(await listOperations()).toHaveLength(1);
  });

  test('is held back after 11 minutes', async () => {
    await reconnectAfter(11 * MINUTE_MS);
    await waitForItem(({ state }) => state === 'unconfirmed');
    expect(await listOperations()).toEqual([]);
  });

  test('goes out once its author confirms it', async () => {
    await reconnectAfter(11 * MINUTE_MS);
    const item = await waitForItem(({ state }) => state === 'unconfirmed');
    await device.runCommand('retryUnsentItem', item.id);
    await device.waitForEmptyOutbox();
    expect(await listOperations()).toHaveLength(1);
  });
});
