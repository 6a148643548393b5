import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { selectSharingState } from '@/store/selectors/sharing';
import { createApiClient, START } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const SOS_REQUEST = /^POST \/sos$/;
const fixture = setUpDeviceFixture();
afterEach(() => jest.restoreAllMocks());

async function submitReport(device) {
  await device.runCommand('updateReportDraft', { body: 'The roof has collapsed' });
  await device.runCommand('submitReportDraft');
}

async function reconnectDevice(device) {
  await device.goOnline();
  await device.waitForEmptyOutbox();
}

test('an SOS is sent although the device cannot store it', async () => {
  const device = await fixture.startDevice();
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  device.storage.failWrites();
  await device.runCommand('raiseSos');
  await device.waitForEmptyOutbox();
  expect(await fixture.admin.listItems('/sos')).toHaveLength(1);
});

test('an unsent SOS keeps its fix across a restart', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS);
  await device.runCommand('raiseSos');
  await device.restartApp();
  await reconnectDevice(device);
  expect(await fixture.admin.listItems('/sos')).toMatchObject([START]);
});

test('an unsent SOS keeps its fix across an expired session', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS);
  await device.runCommand('raiseSos');
  await createApiClient(fixture.server.url, device.getStoredToken()).post('/auth/logout');
  device.restoreNetwork();
  await waitUntil(() => device.getState().session.phase === 'expired');
  await device.signIn(fixture.member);
  await device.waitForEmptyOutbox();
  expect(device.network.listRequests(SOS_REQUEST).at(-1).body.fix).toMatchObject(START);
});

test('an SOS that overtakes a switch-off and a switch-on leaves sharing on', async () => {
  const { device } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.runCommand('setSharingEnabled', false);
  await device.runCommand('setSharingEnabled', true);
  await device.emitReadingAfter(SECOND_MS);
  await device.runCommand('raiseSos');
  await reconnectDevice(device);
  expect(selectSharingState(device.getState())).toBe('sharing');
});

test('the retry delay of an SOS does not grow', async () => {
  const device = await fixture.startDevice();
  await device.goOffline();
  await device.runCommand('raiseSos');
  const item = await waitUntil(() => device.listOutboxItems().find(({ attempts }) => attempts > 1));
  expect(Date.parse(item.next_try_at) - device.runtime.clock.now()).toBeLessThanOrEqual(3000);
});

test('an SOS aborts an upload in flight without counting a failure', async () => {
  const device = await fixture.startDevice();
  const reportHold = device.network.holdRequest(/^POST \/reports/);
  await submitReport(device);
  await reportHold.waitUntilHeld();
  const sosHold = device.network.holdReply(SOS_REQUEST);
  await device.runCommand('raiseSos');
  await sosHold.waitUntilHeld();
  expect(device.listOutboxItems()[0]).toMatchObject({ attempts: 0, kind: 'createReport' });
  sosHold.release();
  await device.waitForEmptyOutbox();
  expect(device.network.listRequests(/^POST \/reports/)).toHaveLength(2);
});

test.each([
  ['/sos', (device) => device.runCommand('raiseSos')],
  ['/backup-requests', (device, task) => device.runCommand('requestBackup', task, { count: 1 })],
  ['/reports', submitReport],
])('a queued POST %s loses its fix when sharing is switched off', async (path, queueWrite) => {
  const { device, task } = await fixture.startEngagedDevice();
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS);
  await queueWrite(device, task);
  await device.runCommand('setSharingEnabled', false);
  await device.goOnline();
  await waitUntil(() => device.listOutboxItems().length === 0);
  const bodies = device.network.listRequests(new RegExp(`^POST ${path}$`)).map(({ body }) => body);
  expect(new Set(bodies.map(({ fix }) => fix))).toEqual(new Set([null]));
});

describe('Share my position, tapped offline with sharing off', () => {
  let device, sos;
  beforeEach(async () => {
    await fixture.member.patch('/me', { sharing_enabled: false });
    device = await fixture.startDevice();
    await device.runCommand('raiseSos');
    await device.waitForEmptyOutbox();
    [sos] = device.listRows('sos');
    await device.goOffline();
    fixture.server.clock.advanceTime(SECOND_MS);
    await device.runCommand('shareSosPosition', sos);
  });

  test('delivers the fixes recorded meanwhile', async () => {
    await device.emitReadingAfter(SECOND_MS);
    await reconnectDevice(device);
    expect(await fixture.listStoredFixes()).toMatchObject([START]);
  });

  test('stops when a dispatcher clears the SOS', async () => {
    await reconnectDevice(device);
    await fixture.admin.post(`/sos/${sos.id}/clear`);
    await device.syncAndPersist();
    expect(selectSharingState(device.getState())).toBe('not_engaged');
  });

  test('uploads no fix recorded after the SOS was cleared', async () => {
    await fixture.admin.post(`/sos/${sos.id}/clear`);
    await device.emitReadingAfter(MINUTE_MS);
    await reconnectDevice(device);
    expect(device.network.listRequests(/^POST \/fixes/)).toEqual([]);
  });

  test('stops at once on withdrawal', async () => {
    await device.runCommand('clearSos', sos);
    expect(selectSharingState(device.getState())).toBe('not_engaged');
  });
});
