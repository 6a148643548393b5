import { SECOND_MS } from '@domain/time';

import type { LocationPermission, Permissions } from '../location';
import { toLocationError } from '../shared/geolocation';

/** A browser has one location permission, which counts as `background`. */
export function createBrowserPermissions(): Permissions {
  // After a one-time answer, some browsers still report the state `prompt`.
  let lastAnswer: LocationPermission = 'undetermined';

  return {
    getLocationGrants: () => Promise.resolve(null),
    getLocationPermission: async () => {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      if (state === 'prompt') {
        return lastAnswer;
      }
      return state === 'granted' ? 'background' : 'denied';
    },
    openSystemSettings: null,
    requestLocationPermission: async () => {
      lastAnswer = await promptForLocation();
      return lastAnswer;
    },
  };
}

// Only a position request opens the prompt. Its timeout starts once permission is granted.
function promptForLocation(): Promise<LocationPermission> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => {
        resolve('background');
      },
      (error) => {
        resolve(toLocationError(error) === 'permission_denied' ? 'denied' : 'background');
      },
      { maximumAge: Infinity, timeout: SECOND_MS },
    );
  });
}
