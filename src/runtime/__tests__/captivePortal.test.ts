import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

test.each([
  [200, { captive: true }],
  [403, { error: { code: 'forbidden' } }],
  [401, { error: { code: 'unauthenticated' } }],
])("a portal's JSON reply with status %i leaves the write waiting", async (status, body) => {
  const device = await fixture.startDevice();
  device.network.interceptRequest(/^POST .*messages$/, status, body);
  await device.runCommand('sendMessage', fixture.organization.id, 'Wind is turning west');
  await waitUntil(() => device.listOutboxItems()[0]?.error_code !== null);
  expect(device.listOutboxItems()).toMatchObject([
    { error_code: 'no_connection', state: 'waiting' },
  ]);
});
