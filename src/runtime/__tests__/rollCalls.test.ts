import { selectDueAnswer } from '@/store/selectors/rollCalls';
import { selectRows } from '@/store/selectors/rows';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { startRollCall } from '@test/support/rollCalls';
import { createAcceptedOperation } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

test('a call for help given offline reaches the server as the one SOS that the device shows', async () => {
  const { admin, member } = fixture;
  const { operation } = await createAcceptedOperation(admin, [member]);
  await startRollCall(admin, operation);
  const device = await fixture.startDevice();
  const answer = await waitUntil(() => selectDueAnswer(device.getState()));
  await device.goOffline();
  await device.runCommand('answerRollCall', answer, false);
  const [{ id }] = selectRows(device.getState(), 'sos');

  await device.restartApp();
  await device.goOnline();
  await waitUntil(() => device.listOutboxItems().length === 0);

  expect(await admin.listItems('/sos')).toMatchObject([{ id }]);
  expect(await admin.listItems('/roll-calls')).toMatchObject([{ answers: [{ ok: false }] }]);
});
