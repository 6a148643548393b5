import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  RESULTS,
} from 'react-native-permissions';

import type { LocationGrants, LocationPermission, Permissions } from '../../location';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'dispatch';

async function getLocationGrants(): Promise<LocationGrants> {
  const foreground = (await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === RESULTS.GRANTED;
  return {
    background: (await check(PERMISSIONS.IOS.LOCATION_ALWAYS)) === RESULTS.GRANTED,
    foreground,
    // checkLocationAccuracy rejects unless location is granted.
    precise: foreground && (await checkLocationAccuracy()) === 'full',
  };
}

async function getLocationPermission(): Promise<LocationPermission> {
  // The library's DENIED means "not requested yet"; a refusal is BLOCKED.
  if ((await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === RESULTS.DENIED) {
    return 'undetermined';
  }
  const { background, precise } = await getLocationGrants();
  // An approximate position never meets the accuracy limit of a fix, so nothing could be shared.
  if (!precise) {
    return 'denied';
  }
  return background ? 'background' : 'foreground';
}

export const iosPermissions: Permissions = {
  getLocationGrants,
  getLocationPermission,
  openSystemSettings: () => openSettings(),
  requestLocationPermission: async () => {
    if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === RESULTS.GRANTED) {
      // Prompts only if accuracy is reduced, and rejects if iOS declines to show the prompt.
      await requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY }).catch(
        () => undefined,
      );
      await request(PERMISSIONS.IOS.LOCATION_ALWAYS);
    }
    return getLocationPermission();
  },
};
