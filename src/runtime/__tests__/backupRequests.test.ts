import { randomUUID } from 'node:crypto';

import { buildBackupTaskDetails } from '@domain/backupRequests';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { createAcceptedTask } from '@test/support/scenarios';

const fixture = setUpDeviceFixture();

test('a request made offline follows the acceptance of its task', async () => {
  const { device, engagement, task } = await fixture.startOfferedDevice();
  await device.goOffline();
  await device.runCommand('acceptOffer', engagement);
  await device.runCommand('requestBackup', task, { count: 2 });
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(await fixture.admin.listItems('/backup-requests')).toMatchObject([{ count: 2 }]);
});

test('an assignment made offline counts once, before and after it is sent', async () => {
  const { task } = await createAcceptedTask(fixture.admin, fixture.member);
  const { body: request } = await fixture.member.post('/backup-requests', {
    count: 2,
    id: randomUUID(),
    task_id: task.id,
  });
  const device = await fixture.startDevice(fixture.admin);
  await device.goOffline();
  await device.runCommand('offerTasks', buildBackupTaskDetails(request, task, 'Backup'), [
    fixture.admin.id,
  ]);
  expect(device.getRow('backup_requests', request.id).assigned_count).toBe(1);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect(device.getRow('backup_requests', request.id).assigned_count).toBe(1);
});
