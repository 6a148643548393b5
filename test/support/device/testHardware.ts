import { randomUUID } from 'node:crypto';

import { createSocketPushGateway } from '@/platform/shared/socketPushGateway';

import { START } from '../apiClient';
import { createMemoryPhotos } from './memoryPhotos';
import { createMemoryStorage } from './memoryStorage';
import { createTestNotifications } from './testNotifications';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A phone's state and the controls that a test changes it with. `createPlatform` starts a process on it. */
export function createTestHardware(
  serverClock,
  serverUrl,
  { clockSkewMs = 0, locationPermission = 'background', permissionAnswer = 'background' },
) {
  const state = {
    battery: { is_charging: false, percent: 80 },
    clockSkewMs,
    isForeground: true,
    locationPermission,
    processId: 0,
    serviceState: null,
    token: null,
  };
  const foregroundListeners = new Set();
  const locationObservers = new Set();
  const networkListeners = new Set();
  const notifications = createTestNotifications();
  const photos = createMemoryPhotos();
  const storage = createMemoryStorage();
  const clock = { now: () => serverClock.now() + state.clockSkewMs };

  const createPlatform = () => {
    const { processId } = state;
    return {
      clock,
      connectivity: { watchNetwork: (_url, listener) => addListener(networkListeners, listener) },
      createPushGateway: createSocketPushGateway,
      device: {
        createUuid: randomUUID,
        getLanguageTags: () => ['en-GB'],
        kind: 'phone',
        readBattery: async () => state.battery,
      },
      files: { pickFile: async () => null, saveDownload: async () => false },
      foregroundService: {
        setServiceState: (serviceState) => {
          if (state.processId === processId) {
            state.serviceState = serviceState;
          }
        },
      },
      keyboard: null,
      lifecycle: {
        isForeground: () => state.isForeground,
        watchForeground: (listener) => addListener(foregroundListeners, listener),
      },
      location: { watchLocation: (observer) => addListener(locationObservers, observer) },
      MapView: () => null,
      notifications: notifications.adapter,
      offlineMaps: null,
      openMapsApp: null,
      otherTabs: null,
      permissions: {
        getLocationGrants: async () => {
          const background = state.locationPermission === 'background';
          const foreground = background || state.locationPermission === 'foreground';
          return { background, foreground, precise: foreground };
        },
        getLocationPermission: async () => state.locationPermission,
        openSystemSettings: null,
        requestLocationPermission: async () => (state.locationPermission = permissionAnswer),
      },
      photos: photos.adapter,
      secrets: {
        deleteToken: async () => void (state.token = null),
        readToken: async () => state.token,
        writeToken: async (token) => void (state.token = token),
      },
      server: { defaultUrl: serverUrl, isEditable: true },
      storage: storage.openAdapter(() => state.processId === processId),
      systemSettings: { isBatteryOptimized: async () => null, openerByPage: {} },
      textSharing: { copyText: async () => undefined, shareText: null },
    };
  };

  return {
    controls: {
      emitLocationError: (error) => locationObservers.forEach(({ onError }) => onError(error)),
      /** Delivers one GPS reading, if the app is watching. */
      emitReading: (overrides = {}) =>
        locationObservers.forEach(({ onReading }) =>
          onReading({
            accuracyMeters: 8,
            headingDegrees: null,
            speedMetersPerSecond: null,
            timestampMs: clock.now(),
            ...START,
            ...overrides,
          }),
        ),
      getServiceState: () => state.serviceState,
      getStoredToken: () => state.token,
      isWatchingLocation: () => locationObservers.size > 0,
      notifications,
      photos,
      setBattery: (battery) => {
        state.battery = battery;
      },
      /** Sets the device's clock to the server's plus `skewMs`. */
      setClockSkew: (skewMs) => {
        state.clockSkewMs = skewMs;
      },
      setForeground: (isForeground) => {
        state.isForeground = isForeground;
        foregroundListeners.forEach((listener) => listener(isForeground));
      },
      /** As in the system settings: the app finds out when it returns to the foreground. */
      setLocationPermission: (permission) => {
        state.locationPermission = permission;
      },
      storage,
    },
    createPlatform,
    killProcess: () => {
      state.processId += 1;
      state.serviceState = null;
      [foregroundListeners, locationObservers, networkListeners].forEach((set) => set.clear());
    },
    reportReachability: (isReachable) =>
      networkListeners.forEach((listener) => listener(isReachable)),
  };
}
