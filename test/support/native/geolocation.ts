// Usage: jest.mock('@react-native-community/geolocation', () => jest.requireActual('@test/support/native/geolocation'))
import { AppState, Platform } from 'react-native';

import { getDistanceMeters } from '@domain/geo';

const DEFAULT_DISTANCE_FILTER_METERS = 100;
const FIRST_WATCH_ID = 1000;
const POSITION_UNAVAILABLE = 2;

const subscriptions = new Map();
let lastCoordinates = null;

/** The native side's state and controls. `jest.resetModules` resets it. */
export const nativeGeolocation = {
  allowsBackgroundUpdates: false,
  /** How often the library has asked the system for permission, which may show a prompt. */
  authorizationRequestCount: 0,
  configuration: { skipPermissionRequests: false },
  /** Exceptions that would have ended the process. JavaScript cannot catch them. */
  crashes: [],
  emitError: (code, message = '') => {
    [...subscriptions.values()].forEach(({ onError }) => onError?.({ code, message }));
  },
  /** Takes W3C coordinate fields and `timestamp`. Returns whether the position was delivered. */
  emitPosition: ({ timestamp = Date.now(), ...overrides } = {}) => {
    const isIos = Platform.OS === 'ios';
    const { allowsBackgroundUpdates, watchOptions } = nativeGeolocation;
    const unknownMotion = isIos ? { heading: -1, speed: -1 } : { heading: 0, speed: 0 };
    const coords = {
      accuracy: 8,
      latitude: 38.42,
      longitude: 27.14,
      ...unknownMotion,
      ...overrides,
    };
    const coordinates = { lat: coords.latitude, lng: coords.longitude };
    const isSuspended = isIos && AppState.currentState === 'background' && !allowsBackgroundUpdates;
    const movedMeters = lastCoordinates
      ? getDistanceMeters(lastCoordinates, coordinates)
      : Infinity;
    if (
      !watchOptions ||
      isSuspended ||
      movedMeters < (watchOptions.distanceFilter ?? DEFAULT_DISTANCE_FILTER_METERS)
    ) {
      return false;
    }
    lastCoordinates = coordinates;
    const position = { coords, mocked: false, timestamp: isIos ? timestamp + 0.25 : timestamp };
    [...subscriptions.values()].forEach(({ onPosition }) => onPosition(position));
    return true;
  },
  /** Replace it to follow another double's permission state. */
  hasLocationPermission: () => true,
  /** The system's location switch. */
  isLocationEnabled: true,
  /** The options of the running native watch, or null. */
  watchOptions: null,
};

function startObserving(options) {
  const { configuration, hasLocationPermission, isLocationEnabled } = nativeGeolocation;
  if (!configuration.skipPermissionRequests) {
    nativeGeolocation.authorizationRequestCount += 1;
    // iOS never reads `enableBackgroundLocationUpdates`.
    nativeGeolocation.allowsBackgroundUpdates ||= configuration.authorizationLevel !== 'whenInUse';
  }
  if (Platform.OS === 'android' && !hasLocationPermission()) {
    nativeGeolocation.crashes.push('SecurityException: location permission is missing');
  } else if (Platform.OS === 'android' && !isLocationEnabled) {
    // No updates are requested, so none arrive after location is switched on.
    void Promise.resolve().then(() =>
      nativeGeolocation.emitError(
        POSITION_UNAVAILABLE,
        'Location not available (FusedLocationProvider/settings).',
      ),
    );
  } else {
    lastCoordinates = null;
    nativeGeolocation.watchOptions = options;
  }
}

export default {
  clearWatch: (watchId) => {
    subscriptions.delete(watchId);
    if (subscriptions.size === 0) {
      nativeGeolocation.watchOptions = null;
    }
  },
  getCurrentPosition: () => {
    throw new Error('getCurrentPosition ends a running watch on iOS');
  },
  setRNConfiguration: (configuration) => {
    nativeGeolocation.configuration = configuration;
  },
  watchPosition: (onPosition, onError, options = {}) => {
    // The options of later watches are ignored, and ids are reused.
    if (subscriptions.size === 0) {
      startObserving(options);
    }
    const watchId = FIRST_WATCH_ID + subscriptions.size;
    subscriptions.set(watchId, { onError, onPosition });
    return watchId;
  },
};
