import { SECOND_MS } from '@domain/time';
import { selectLiveUnit } from '@/store/selectors/units';
import { buildOperationInput, START } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

test("a task offered on the dispatcher's device reaches the member's", async () => {
  const dispatcherDevice = await fixture.startDevice(fixture.admin);
  const device = await fixture.startDevice();

  await dispatcherDevice.runCommand('offerTasks', buildOperationInput(), [fixture.member.id]);

  await waitUntil(() => device.listRows('engagements').length > 0);
  expect(device.listRows('tasks')).toMatchObject([{ status: 'offered', title: 'Warehouse fire' }]);
});

test("an engaged member's position reaches the dispatcher's map", async () => {
  const dispatcherDevice = await fixture.startDevice(fixture.admin);
  dispatcherDevice.getSession().positionFeed.addViewer();
  const { device } = await fixture.startEngagedDevice();
  const getUnit = () => selectLiveUnit(dispatcherDevice.getState(), fixture.member.id);

  await device.emitReadingAfter(SECOND_MS);

  await waitUntil(() => getUnit()?.lat);
  expect(getUnit()).toMatchObject(START);
});

test("a status change reaches the dispatcher's device", async () => {
  const dispatcherDevice = await fixture.startDevice(fixture.admin);
  const { device, task } = await fixture.startEngagedDevice();

  await device.runCommand('changeTaskStatus', task, 'en_route');

  const row = await dispatcherDevice.waitForRow('tasks', task.id, ({ en_route_at }) => en_route_at);
  expect(row.status).toBe('en_route');
});

test("cancelling a task stops the member's tracker", async () => {
  const { device, task } = await fixture.startEngagedDevice();
  const dispatcherDevice = await fixture.startDevice(fixture.admin);
  expect(device.isWatchingLocation()).toBe(true);

  await dispatcherDevice.runCommand('changeTaskStatus', task, 'cancelled');

  await waitUntil(() => !device.isWatchingLocation());
  expect(device.getRow('tasks', task.id).status).toBe('cancelled');
});
