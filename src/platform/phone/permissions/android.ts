import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type { LocationPermission, Permissions } from '../../location';
import type { KeyValueStorage } from '../../types';

// Android's check cannot tell a refusal from a permission never requested, so refusals are stored.
const REFUSAL_KEY = 'location-permission-refused';

export function createAndroidPermissions(installationStorage: KeyValueStorage): Permissions {
  const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PERMISSIONS.ANDROID;

  const getLocationPermission = async (): Promise<LocationPermission> => {
    // A coarse position never meets the accuracy limit of a fix, so only fine location counts.
    if ((await check(ACCESS_FINE_LOCATION)) !== RESULTS.GRANTED) {
      return (await installationStorage.getItem(REFUSAL_KEY)) === null ? 'undetermined' : 'denied';
    }
    // Before Android 10 the status is UNAVAILABLE, and fine location includes the background.
    const backgroundStatus = await check(ACCESS_BACKGROUND_LOCATION);
    return backgroundStatus === RESULTS.DENIED ? 'foreground' : 'background';
  };

  return {
    getLocationPermission,
    openSystemSettings: () => openSettings(),
    requestLocationPermission: async () => {
      // Android 11 and later ignore a request that combines foreground and background location.
      const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
        await request(ACCESS_BACKGROUND_LOCATION);
        await installationStorage.removeItem(REFUSAL_KEY);
      } else {
        await installationStorage.setItem(REFUSAL_KEY, 'true');
      }
      return getLocationPermission();
    },
  };
}
