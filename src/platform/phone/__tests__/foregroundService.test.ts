import { resetReactNative } from '@test/support/native/resetReactNative';

jest.mock('@notifee/react-native', () => jest.requireActual('@test/support/native/notifee'));
jest.useFakeTimers();

const TEXTS = { body: 'Body', channelName: 'Status', stopSharingLabel: 'Stop', title: 'Gate <B>' };

let emitAppState;
let native;
let service;

async function setType(type) {
  service.setServiceState(type && { ...TEXTS, type });
  await jest.runAllTimersAsync();
}

async function setAppState(appState) {
  emitAppState(appState);
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  emitAppState = resetReactNative('android');
  native = jest.requireActual('@test/support/native/notifee').nativeNotifee;
  native.authorizationStatus = native.permissionAnswer;
  const { appStateLifecycle } = jest.requireActual('../../shared/lifecycle');
  const { createForegroundService } = jest.requireActual('../notifications/foregroundService');
  service = createForegroundService(appStateLifecycle);
});

afterEach(() => expect(native.crashes).toEqual([]));

test('sharing runs with type location, an escaped title and Stop sharing', async () => {
  await setType('location');
  expect(native.service).toMatchObject({
    notification: {
      android: { actions: [{ pressAction: { id: 'stop_sharing' } }] },
      title: 'Gate &lt;B&gt;',
    },
    types: ['location'],
  });
});

test('holding the connection needs no location permission', async () => {
  native.hasLocationPermission = () => false;
  await setType('connection');
  expect(native.service.types).toEqual(['specialUse']);
});

test('drops the location type in the background', async () => {
  await setType('location');
  await setAppState('background');
  await setType('connection');
  expect(native.service.types).toEqual(['specialUse']);
});

test('stops in the background', async () => {
  await setType('location');
  await setAppState('background');
  await setType(null);
  expect(native.service).toBeNull();
});

test('defers a start until the foreground', async () => {
  await setAppState('background');
  await setType('location');
  expect(native.service).toBeNull();
  await setAppState('active');
  expect(native.service.types).toEqual(['location']);
});

test('defers the location type until the foreground, but shows Stop sharing at once', async () => {
  await setType('connection');
  await setAppState('background');
  await setType('location');
  expect(native.service.notification.android.actions).toHaveLength(1);
  await setAppState('active');
  expect(native.service.types).toEqual(['location']);
});

test('a stop supersedes a start that is in progress', async () => {
  service.setServiceState({ ...TEXTS, type: 'location' });
  await Promise.resolve();
  await setType(null);
  expect(native.service).toBeNull();
});

test('a service that the system ended restarts in the foreground', async () => {
  await setType('location');
  await setAppState('background');
  native.service = null;
  native.notifications.clear();
  await setAppState('active');
  expect(native.service.types).toEqual(['location']);
});
