import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { offerTask } from '@test/support/scenarios';

const fixture = setUpDeviceFixture();

test('a device with no screen reports an offer as delivered, not as seen', async () => {
  const device = await fixture.startDevice();
  device.setForeground(false);
  const { engagement } = await offerTask(fixture.admin, fixture.member);
  const offer = await device.waitForRow('engagements', engagement.id, (row) => row.delivered_at);
  expect(offer).toMatchObject({ delivered_device: 'phone', seen_at: null });
});

test('an offer seen offline is reported on reconnecting, without an Outbox item', async () => {
  const { device, engagement } = await fixture.startOfferedDevice();
  await device.goOffline();
  device.getSession().offerReceipts.markSeen(engagement.id);
  expect(device.listOutboxItems()).toEqual([]);
  await device.goOnline();
  await device.waitForRow('engagements', engagement.id, (row) => row.seen_at);
});

test('a duty change made offline reaches the server', async () => {
  const device = await fixture.startDevice();
  await device.goOffline();
  await device.runCommand('setOnDuty', false);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  expect((await fixture.member.get('/me')).body.member.on_duty).toBe(false);
});
