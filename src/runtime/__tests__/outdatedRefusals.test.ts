import { buildOperationInput } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

test('a refused write leaves the Outbox when its delayed first attempt is stored', async () => {
  const { admin, member } = fixture;
  const device = await fixture.startDevice(admin);
  const input = buildOperationInput({ member_ids: [member.id] });
  await admin.patch(`/members/${member.id}`, { status: 'suspended' });
  device.network.delayRequest(/^POST .operations$/);
  await device.runCommand('openOperation', input);
  await waitUntil(() => device.listOutboxItems()[0].error_code);
  await device.restartApp();
  await waitUntil(() => device.listOutboxItems()[0].state === 'refused');

  await admin.patch(`/members/${member.id}`, { status: 'active' });
  await device.network.deliverDelayedRequests();
  await device.waitForRow('operations', input.id);

  expect(device.listOutboxItems()).toEqual([]);
});
