import { setUpDeviceFixture } from '@test/support/device/deviceFixture';

const fixture = setUpDeviceFixture();

const acceptFirstOffer = () => fixture.startEngagedDevice({ locationPermission: 'undetermined' });

test('the first Accept shows the disclosure before the system prompt', async () => {
  const { device } = await acceptFirstOffer();
  expect(device.getState().deviceStatus).toMatchObject({
    isLocationDisclosurePending: true,
    locationPermission: 'undetermined',
  });
});

test('the server records the acceptance while the disclosure is unanswered', async () => {
  const { task } = await acceptFirstOffer();
  expect(await fixture.admin.listItems('/tasks')).toMatchObject([
    { id: task.id, status: 'accepted' },
  ]);
});

test('declining the disclosure requests no permission', async () => {
  const { device } = await acceptFirstOffer();
  await device.runCommand('answerLocationDisclosure', false);
  expect(device.getState().deviceStatus).toMatchObject({
    isLocationDisclosurePending: false,
    locationPermission: 'undetermined',
  });
});

test.each(['background', 'denied'])(
  'Accept with %s permission shows no disclosure',
  async (locationPermission) => {
    const { device } = await fixture.startEngagedDevice({ locationPermission });
    expect(device.getState().deviceStatus.isLocationDisclosurePending).toBe(false);
  },
);
