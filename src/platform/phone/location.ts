import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { SECOND_MS } from '@domain/time';

import type { LocationObserver, LocationProvider } from '../location';
import { toLocationError, toLocationReading } from '../shared/geolocation';

const WATCH_OPTIONS: GeolocationOptions = {
  // The default of 100 m would suppress the readings of a stationary unit.
  distanceFilter: 0,
  enableHighAccuracy: true,
  fastestInterval: SECOND_MS,
  interval: 2 * SECOND_MS,
  maximumAge: 0,
};

/** Observers share one native watch: the library reuses the ids of overlapping watches. */
export function createPhoneLocation(): LocationProvider {
  const observers = new Set<LocationObserver>();
  let watchId: null | number = null;

  Geolocation.setRNConfiguration({
    authorizationLevel: 'always',
    // Android honors `interval` only with this provider.
    locationProvider: 'playServices',
    // iOS enables background updates only inside the library's own authorization request.
    skipPermissionRequests: Platform.OS === 'android',
  });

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
    for (const observer of observers) {
      observer.onError(toLocationError(error));
    }
  };

  return {
    watchLocation: (observer) => {
      observers.add(observer);
      watchId ??= Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
      return () => {
        observers.delete(observer);
        if (observers.size === 0 && watchId !== null) {
          Geolocation.clearWatch(watchId);
          watchId = null;
        }
      };
    },
  };
}
