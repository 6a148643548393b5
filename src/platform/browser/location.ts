import { SECOND_MS } from '@domain/time';

import type { LocationObserver, LocationProvider } from '../location';
import { toLocationError, toLocationReading } from '../shared/geolocation';
import type { Unsubscribe } from '../types';

const RESTART_DELAY_MS = 4 * SECOND_MS;
const WATCH_OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  timeout: 30 * SECOND_MS,
};

/**
 * A browser's watch reports once and then only on movement. Restarting an idle watch makes the
 * browser confirm the position; repeating the last reading would hide a lost signal.
 */
function watchLocation(observer: LocationObserver): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let watchId = startWatch();

  function startWatch(): number {
    return navigator.geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    navigator.geolocation.clearWatch(watchId);
  }

  function scheduleRestart(): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      watchId = startWatch();
    }, RESTART_DELAY_MS);
  }

  function handlePosition({ coords }: GeolocationPosition): void {
    scheduleRestart();
    // `maximumAge: 0` yields a current position, but an unchanged one can keep its first timestamp.
    observer.onReading(toLocationReading({ coords, timestamp: Date.now() }));
  }

  function handleError(positionError: GeolocationPositionError): void {
    const error = toLocationError(positionError);
    if (error === 'permission_denied') {
      stopWatch();
    } else {
      scheduleRestart();
    }
    observer.onError(error);
  }

  return stopWatch;
}

export const browserLocation: LocationProvider = { watchLocation };
