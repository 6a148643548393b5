import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type { LocationPermission, Permissions } from '../../location';

async function getLocationPermission(): Promise<LocationPermission> {
  const whenInUseStatus = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  // The library's DENIED means "not requested yet"; a refusal is BLOCKED.
  if (whenInUseStatus === RESULTS.DENIED) {
    return 'undetermined';
  }
  // An approximate position never meets the accuracy limit of a fix, so nothing could be shared.
  if (whenInUseStatus !== RESULTS.GRANTED || (await checkLocationAccuracy()) === 'reduced') {
    return 'denied';
  }
  const alwaysStatus = await check(PERMISSIONS.IOS.LOCATION_ALWAYS);
  return alwaysStatus === RESULTS.GRANTED ? 'background' : 'foreground';
}

export const iosPermissions: Permissions = {
  getLocationPermission,
  openSystemSettings: () => openSettings(),
  requestLocationPermission: async () => {
    if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === RESULTS.GRANTED) {
      await request(PERMISSIONS.IOS.LOCATION_ALWAYS);
    }
    return getLocationPermission();
  },
};
