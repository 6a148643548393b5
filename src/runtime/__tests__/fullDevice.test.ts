import { TARGET } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';

const fixture = setUpDeviceFixture();
const DETAILS = {
  description: 'x'.repeat(2000),
  priority: 1,
  title: 'Water supply',
  type: 'fire',
  ...TARGET,
};

describe('offering two tasks on a device with space for one', () => {
  let device, assigneeIds, outcome;
  beforeEach(async () => {
    assigneeIds = [fixture.member.id, (await fixture.organization.addMember()).id];
    device = await fixture.startDevice(fixture.admin);
    // redux-persist logs every failed write.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await device.runtime.store.deleteStoredCache();
    device.storage.fillUp(1.5 * DETAILS.description.length);
    [outcome] = await Promise.allSettled([device.runCommand('offerTasks', DETAILS, assigneeIds)]);
  });
  afterAll(() => jest.restoreAllMocks());

  test('reports the full device', () => {
    expect(outcome.reason).toMatchObject({ code: 'device_storage' });
  });

  test('queues neither task', () => {
    expect(device.listOutboxItems()).toEqual([]);
  });

  test('creates each task once when retried with free space', async () => {
    device.storage.freeSpace();
    await device.restartApp();
    await device.runCommand('offerTasks', DETAILS, assigneeIds);
    await device.waitForEmptyOutbox();
    expect(await fixture.admin.listItems('/tasks')).toHaveLength(2);
  });
});
