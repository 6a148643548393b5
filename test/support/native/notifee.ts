// Usage: jest.mock('@notifee/react-native', () => jest.requireActual('@test/support/native/notifee'))
import { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
import { AndroidForegroundServiceType } from '@notifee/react-native/dist/types/NotificationAndroid';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateIosCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { AppState, Platform } from 'react-native';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';

const MANIFEST_SERVICE_TYPES = new Map([
  [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION, 'location'],
  [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE, 'specialUse'],
]);

const foregroundListeners = new Set();
let backgroundHandler;
let serviceRunner;

/** The native side's state and controls. `jest.resetModules` resets it. */
export const nativeNotifee = {
  authorizationStatus:
    Platform.OS === 'ios' ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED,
  categories: [],
  channels: new Map(),
  /** Exceptions that would have ended the process. JavaScript cannot catch them. */
  crashes: [],
  /** Replace it to follow another double's permission state. */
  hasLocationPermission: () => true,
  initialNotification: null,
  isBatteryOptimizationEnabled: true,
  notifications: new Map(),
  permissionAnswer: AuthorizationStatus.AUTHORIZED,
  /** In the background it resolves when the handler does, which ends Android's headless task. */
  pressNotification: async (id, actionId = 'default') => {
    const notification = nativeNotifee.notifications.get(id);
    const pressAction = listPressActions(notification).find((action) => action?.id === actionId);
    if (!pressAction) {
      throw new Error(`Notification ${id} has no action ${actionId}`);
    }
    if (notification.android?.autoCancel !== false) {
      nativeNotifee.notifications.delete(id);
    }
    const detail = { notification, pressAction };
    // Android keeps every press as a sticky event, besides emitting it.
    nativeNotifee.initialNotification = detail;
    const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
    if (AppState.currentState === 'background') {
      await backgroundHandler?.({ detail, type });
    } else {
      foregroundListeners.forEach((listener) => listener({ detail, type }));
    }
  },
  /** `{ notification, types }` while the foreground service runs, with the manifest's type names. */
  service: null,
};

function listPressActions({ android, ios }) {
  if (Platform.OS === 'android') {
    return [android.pressAction, ...(android.actions ?? []).map(({ pressAction }) => pressAction)];
  }
  const category = nativeNotifee.categories.find(({ id }) => id === ios.categoryId);
  return [{ id: 'default' }, ...(category?.actions ?? [])];
}

function findServiceCrash(types) {
  const { hasLocationPermission, service } = nativeNotifee;
  const isBackground = AppState.currentState === 'background';
  const addsLocation = types.includes('location') && !service?.types.includes('location');
  if (types.includes(undefined)) {
    return 'IllegalArgumentException: foregroundServiceType is not in the manifest';
  }
  if (isBackground && !service) {
    return 'ForegroundServiceStartNotAllowedException';
  }
  return addsLocation && (isBackground || !hasLocationPermission())
    ? 'SecurityException: type location needs the permission and a visible app'
    : null;
}

function stopService() {
  nativeNotifee.notifications.delete(nativeNotifee.service?.notification.id);
  nativeNotifee.service = null;
}

function startService(notification) {
  const previous = nativeNotifee.service;
  // Without explicit types, the service takes all those of the manifest.
  const typeFlags = notification.android.foregroundServiceTypes ?? MANIFEST_SERVICE_TYPES.keys();
  const types = [...typeFlags].map((flag) => MANIFEST_SERVICE_TYPES.get(flag));
  // A running service ignores a notification with another id.
  if (previous && previous.notification.id !== notification.id) {
    return;
  }
  const crash = findServiceCrash(types);
  if (crash) {
    nativeNotifee.crashes.push(crash);
    stopService();
    return;
  }
  nativeNotifee.service = { notification, types };
  nativeNotifee.notifications.set(notification.id, notification);
  if (!previous) {
    // A runner that ends demotes whichever service is running by then.
    void Promise.resolve(serviceRunner?.(notification)).then(stopService);
  }
}

const getNotificationSettings = async () => ({
  android: {},
  authorizationStatus: nativeNotifee.authorizationStatus,
  ios: {},
});

const notifee = {
  cancelDisplayedNotification: async (id) => {
    if (id !== nativeNotifee.service?.notification.id) {
      nativeNotifee.notifications.delete(id);
    }
  },
  createChannel: async (input) => {
    const channel = validateAndroidChannel(input);
    if (Platform.OS === 'ios') {
      return '';
    }
    // Sound, importance and vibration are frozen at creation.
    const existing = nativeNotifee.channels.get(channel.id);
    nativeNotifee.channels.set(channel.id, { ...(existing ?? channel), name: channel.name });
    return channel.id;
  },
  createChannels: (channels) => Promise.all(channels.map(notifee.createChannel)),
  displayNotification: async (input) => {
    const notification = validateNotification(input);
    if (Platform.OS === 'android' && !nativeNotifee.channels.has(notification.android.channelId)) {
      throw new Error(`Channel ${notification.android.channelId} does not exist`);
    }
    if (notification.android?.asForegroundService) {
      startService(notification);
    } else if (nativeNotifee.authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      nativeNotifee.notifications.set(notification.id, notification);
    }
    return notification.id;
  },
  getChannels: async () => [...nativeNotifee.channels.values()],
  getDisplayedNotifications: async () =>
    [...nativeNotifee.notifications].map(([id, notification]) => ({ id, notification })),
  getInitialNotification: async () => {
    const { initialNotification } = nativeNotifee;
    nativeNotifee.initialNotification = null;
    return initialNotification;
  },
  getNotificationSettings,
  isBatteryOptimizationEnabled: async () =>
    Platform.OS === 'android' && nativeNotifee.isBatteryOptimizationEnabled,
  onBackgroundEvent: (handler) => {
    backgroundHandler = handler;
  },
  onForegroundEvent: (listener) => {
    foregroundListeners.add(listener);
    return () => void foregroundListeners.delete(listener);
  },
  openBatteryOptimizationSettings: jest.fn(async () => undefined),
  openNotificationSettings: jest.fn(async () => undefined),
  registerForegroundService: (runner) => {
    serviceRunner = runner;
  },
  requestPermission: async () => {
    nativeNotifee.authorizationStatus = nativeNotifee.permissionAnswer;
    return getNotificationSettings();
  },
  setNotificationCategories: async (categories) => {
    nativeNotifee.categories = categories.map((category) => validateIosCategory(category));
  },
  stopForegroundService: async () => stopService(),
};

export default notifee;
