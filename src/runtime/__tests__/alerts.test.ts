import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';
import { selectUnreadAlerts } from '@/store/selectors/alerts';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
const ALERT = { body: 'Evacuate block B', level: 'critical' };

test('an alert queued for 11 minutes waits for its author', async () => {
  const device = await fixture.startDevice(fixture.admin);
  await device.goOffline();
  await device.runCommand('sendAlert', ALERT);
  await waitUntil(() => device.listOutboxItems().some(({ attempts }) => attempts > 0));
  fixture.server.clock.advanceTime(11 * MINUTE_MS);
  await device.goOnline();
  await waitUntil(() => device.listOutboxItems().some(({ state }) => state === 'unconfirmed'));
  expect(await fixture.admin.listItems('/alerts')).toEqual([]);
});

test('an alert acknowledged offline stays acknowledged after a restart', async () => {
  await fixture.admin.post('/alerts', { ...ALERT, id: randomUUID() });
  const device = await fixture.startDevice();
  const alert = await waitUntil(() => selectUnreadAlerts(device.getState())[0]);
  await device.goOffline();
  await device.runCommand('acknowledgeAlert', alert, alert.receipt);
  await device.restartApp();
  expect(device.getRow('alert_receipts', alert.receipt.id)).toMatchObject({
    acknowledged_at: expect.any(String),
  });
});
