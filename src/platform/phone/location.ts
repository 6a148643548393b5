import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { SECOND_MS } from '@domain/time';

import type { LocationObserver, LocationProvider } from '../location';
import { deviceClock } from '../shared/clock';
import { toLocationError, toLocationReading } from '../shared/geolocation';

const WATCH_OPTIONS: GeolocationOptions = {
  // The default of 100 m would suppress the readings of a stationary unit.
  distanceFilter: 0,
  enableHighAccuracy: true,
  fastestInterval: SECOND_MS,
  interval: 2 * SECOND_MS,
  maximumAge: 0,
};

const WATCH_RETRY_MS = 5 * SECOND_MS;

/** Play Services starts a watch asynchronously. Cleared before that, it would keep the GPS on for good. */
const MIN_ANDROID_WATCH_MS = 2 * SECOND_MS;

/** Android's errors for a watch that never started, because location was switched off. */
const WATCH_NOT_STARTED_PATTERN = /FusedLocationProvider\/settings|No location provider available/;

function configureLibrary(needsBackgroundUpdates: boolean): void {
  Geolocation.setRNConfiguration({
    authorizationLevel: 'always',
    // Android honors `interval` only with this provider.
    locationProvider: 'playServices',
    // iOS enables background updates only inside the library's own authorization request, which
    // would show an unexplained prompt to a member who has not granted "Always".
    skipPermissionRequests: Platform.OS === 'android' || !needsBackgroundUpdates,
  });
}

/** Observers share one native watch: the library reuses the ids of overlapping watches. */
export function createPhoneLocation(): LocationProvider {
  const observers = new Set<LocationObserver>();
  let watchId: null | number = null;
  let startedAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const handlePosition = (position: GeolocationResponse): void => {
    // iOS marks invalid coordinates with a negative accuracy.
    if (position.coords.accuracy < 0) {
      return;
    }
    for (const observer of observers) {
      observer.onReading(toLocationReading(position));
    }
  };
  const handleError = (error: GeolocationError): void => {
    if (WATCH_NOT_STARTED_PATTERN.test(error.message)) {
      stopWatch();
      timer = setTimeout(startWatch, WATCH_RETRY_MS);
    }
    for (const observer of observers) {
      observer.onError(toLocationError(error));
    }
  };
  const startWatch = (): void => {
    clearTimeout(timer);
    if (watchId === null) {
      configureLibrary([...observers].some((observer) => observer.needsBackgroundUpdates));
      startedAtMs = deviceClock.now();
      watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    }
  };
  const stopWatch = (): void => {
    clearTimeout(timer);
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  };
  const releaseWatch = (): void => {
    if (Platform.OS === 'android' && deviceClock.now() - startedAtMs < MIN_ANDROID_WATCH_MS) {
      clearTimeout(timer);
      timer = setTimeout(stopWatch, MIN_ANDROID_WATCH_MS);
    } else {
      stopWatch();
    }
  };

  return {
    watchLocation: (observer) => {
      observers.add(observer);
      startWatch();
      return () => {
        observers.delete(observer);
        if (observers.size === 0) {
          releaseWatch();
        }
      };
    },
  };
}
