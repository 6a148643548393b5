import { ESCALATION_DELAY_MS } from '@domain/paging';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { offerTask } from '@test/support/scenarios';

import { selectOverdueGroups } from '../paging';

const fixture = setUpDeviceFixture();

/** The admin's device, once one task per entry of `taskOverrides` has gone unanswered. */
async function startDeviceWithOverdueTasks(taskOverrides) {
  const { admin, organization, server } = fixture;
  for (const overrides of taskOverrides) {
    await offerTask(admin, await organization.addMember(), overrides);
  }
  server.clock.advanceTime(ESCALATION_DELAY_MS);
  await server.runJobs();
  return fixture.startDevice(admin);
}

function listGroupSizes(device) {
  return selectOverdueGroups(device.getState()).map(({ offers }) => offers.length);
}

test('one task for three people is one overdue group', async () => {
  const device = await startDeviceWithOverdueTasks([{}, {}, {}]);

  expect(listGroupSizes(device)).toEqual([3]);
});

test.each([{ title: 'Roof check' }, { target_lat: 57.71 }])(
  'a task that differs by %j is a group of its own',
  async (overrides) => {
    const device = await startDeviceWithOverdueTasks([{}, overrides]);

    expect(listGroupSizes(device)).toEqual([1, 1]);
  },
);

test('withdrawing a group offline shows each of its tasks as cancelled', async () => {
  const device = await startDeviceWithOverdueTasks([{}, {}]);
  const [{ offers, subject }] = selectOverdueGroups(device.getState());
  await device.goOffline();

  await device.runCommand('withdrawOffers', offers, subject.title);

  const statuses = offers.map(({ task_id }) => device.getRow('tasks', task_id).status);
  expect(statuses).toEqual(['cancelled', 'cancelled']);
});
