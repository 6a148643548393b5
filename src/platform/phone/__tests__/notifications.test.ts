import { resetReactNative } from '@test/support/native/resetReactNative';
import { waitUntil } from '@test/support/waitUntil';

import { NOTIFICATION_CHANNELS } from '../../push';

jest.mock('@notifee/react-native', () => jest.requireActual('@test/support/native/notifee'));

const LABELS = { accept: 'Accept', decline: 'Decline', getChannelName: (id) => `en:${id}` };
const OFFER = {
  body: 'Gate <B>\nFloor 2',
  category: 'assignment',
  is_urgent: true,
  sent_at: '2026-01-01T10:00:00.000Z',
  target: { params: { taskId: '1' }, screen: 'Task' },
  title: 'Warehouse fire',
  topic: 'offer:1',
};

function setUpNotifications(os) {
  const setAppState = resetReactNative(os);
  const native = jest.requireActual('@test/support/native/notifee').nativeNotifee;
  const values = new Map();
  const adapter = jest.requireActual('../notifications').createPhoneNotifications({
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  });
  const [onOpen, onAction] = [jest.fn(), jest.fn()];
  const showPush = async (push) => {
    adapter.watchPresses(onOpen, onAction);
    await adapter.requestPermission();
    setAppState('background');
    await adapter.showNotification(push, LABELS);
    return native.notifications.get(push.topic);
  };
  return { adapter, native, onAction, onOpen, showPush };
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test.each([
    { android: 'offer', category: 'assignment', ios: 'offer.wav', is_urgent: true },
    { android: 'alarm', category: 'alert', ios: 'alarm.wav', is_urgent: true },
    { android: 'default', category: 'alert', ios: 'default', is_urgent: false },
  ])(
    '$category with is_urgent $is_urgent has sound $android',
    async ({ category, is_urgent, ...expected }) => {
      const { native, showPush } = setUpNotifications(os);
      const { android, ios } = await showPush({ ...OFFER, category, is_urgent, topic: 'other:1' });
      const { sound } = os === 'ios' ? ios : native.channels.get(android.channelId);
      expect(sound).toBe(expected[os]);
    },
  );

  test('a push with an empty body is shown', async () => {
    const { showPush } = setUpNotifications(os);
    expect(await showPush({ ...OFFER, body: '' })).toMatchObject({ title: OFFER.title });
  });

  test.each([
    { actionId: 'default', kinds: [], targets: [OFFER.target] },
    { actionId: 'accept', kinds: ['accept'], targets: [OFFER.target] },
    { actionId: 'decline', kinds: ['decline'], targets: [] },
  ])('a press on $actionId is reported in the background', async ({ actionId, kinds, targets }) => {
    const { native, onAction, onOpen, showPush } = setUpNotifications(os);
    await showPush(OFFER);
    await native.pressNotification(OFFER.topic, actionId);
    expect(onAction.mock.calls.flat()).toEqual(kinds.map((kind) => ({ kind, topic: OFFER.topic })));
    expect(onOpen.mock.calls.flat()).toEqual(targets);
  });

  test('the background event lasts until the action has been handled', async () => {
    const { native, onAction, showPush } = setUpNotifications(os);
    const onHandled = jest.fn();
    onAction.mockImplementation(() =>
      new Promise((resolve) => setTimeout(resolve)).then(onHandled),
    );
    await showPush(OFFER);
    await native.pressNotification(OFFER.topic, 'decline');
    expect(onHandled).toHaveBeenCalled();
  });

  test('the permission is undetermined until it has been refused', async () => {
    const { adapter, native } = setUpNotifications(os);
    native.permissionAnswer = 0;
    expect(await adapter.getPermission()).toBe('undetermined');
    expect(await adapter.requestPermission()).toBe('denied');
  });
});

test('on Android only Accept launches the activity', async () => {
  const { android } = await setUpNotifications('android').showPush(OFFER);
  expect(android.actions.map(({ pressAction }) => pressAction.launchActivity)).toEqual([
    'default',
    undefined,
  ]);
});

test('on Android text is escaped and keeps its line breaks', async () => {
  const { body } = await setUpNotifications('android').showPush(OFFER);
  expect(body).toBe('Gate &lt;B&gt;<br>Floor 2');
});

test('on Android a change of language renames every channel', async () => {
  const { adapter, native } = setUpNotifications('android');
  await adapter.registerLabels(LABELS);
  await adapter.registerLabels({ ...LABELS, getChannelName: (id) => `tr:${id}` });
  expect([...native.channels.values()].map(({ name }) => name)).toEqual(
    NOTIFICATION_CHANNELS.map((id) => `tr:${id}`),
  );
});

test('on Android the Accept that launched the app is reported', async () => {
  const { adapter, native, onAction, onOpen } = setUpNotifications('android');
  native.initialNotification = { notification: { id: OFFER.topic }, pressAction: { id: 'accept' } };
  adapter.watchPresses(onOpen, onAction);
  expect(await waitUntil(() => onAction.mock.lastCall)).toEqual([
    { kind: 'accept', topic: OFFER.topic },
  ]);
});

test('on iOS an offer is time-sensitive', async () => {
  const { ios } = await setUpNotifications('ios').showPush(OFFER);
  expect(ios.interruptionLevel).toBe('timeSensitive');
});
