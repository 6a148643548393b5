import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type { LocationGrants, LocationPermission, Permissions } from '../../location';
import type { KeyValueStorage } from '../../types';

// Android's check cannot tell a refusal from a permission never requested, so refusals are stored.
const REFUSAL_KEY = 'location-permission-refused';

export function createAndroidPermissions(installationStorage: KeyValueStorage): Permissions {
  const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PERMISSIONS.ANDROID;

  const getLocationGrants = async (): Promise<LocationGrants> => {
    const precise = (await check(ACCESS_FINE_LOCATION)) === RESULTS.GRANTED;
    const foreground = precise || (await check(ACCESS_COARSE_LOCATION)) === RESULTS.GRANTED;
    // Before Android 10 the status is UNAVAILABLE, and foreground location includes the background.
    const background = foreground && (await check(ACCESS_BACKGROUND_LOCATION)) !== RESULTS.DENIED;
    return { background, foreground, precise };
  };

  const getLocationPermission = async (): Promise<LocationPermission> => {
    const { background, precise } = await getLocationGrants();
    // A coarse position never meets the accuracy limit of a fix, so only fine location counts.
    if (!precise) {
      return (await installationStorage.getItem(REFUSAL_KEY)) === null ? 'undetermined' : 'denied';
    }
    return background ? 'background' : 'foreground';
  };

  return {
    getLocationGrants,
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
