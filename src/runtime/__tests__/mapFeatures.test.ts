import { buildOperationInput } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { buildMarkerInput, createFeature } from '@test/support/mapFeatures';

const fixture = setUpDeviceFixture();

test('a marker that is added and edited offline is stored once, after its operation', async () => {
  const device = await fixture.startDevice(fixture.admin);
  const operation = buildOperationInput();
  const marker = buildMarkerInput({ operation_id: operation.id });
  await device.goOffline();
  await device.runCommand('openOperation', operation);
  await device.runCommand('addFeature', marker);
  await device.runCommand('updateFeature', marker, { label: 'South gate' });
  const expectedRows = [{ ...marker, label: 'South gate' }];
  expect(device.listRows('features')).toMatchObject(expectedRows);

  await device.goOnline();
  await device.waitForEmptyOutbox();

  expect(await fixture.member.listItems('/features')).toMatchObject(expectedRows);
});

test('a marker that is deleted offline is hidden at once and deleted on reconnect', async () => {
  const marker = await createFeature(fixture.admin, buildMarkerInput());
  const device = await fixture.startDevice(fixture.admin);
  await device.goOffline();
  await device.runCommand('removeFeature', device.getRow('features', marker.id));
  expect(device.listRows('features')).toEqual([]);

  await device.goOnline();
  await device.waitForEmptyOutbox();

  expect(await fixture.member.listItems('/features')).toEqual([]);
});
