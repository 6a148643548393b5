import type { LocationPermission } from '@/platform/location';
import type { Platform } from '@/platform/types';

import type { FrameLink } from './frameLink';

/** The page's location switch stands in for the system settings. */
export function createPermissionStandIns(
  link: FrameLink,
  { lifecycle, permissions }: Platform,
): Pick<Platform, 'lifecycle' | 'permissions'> {
  const getLocationPermission = (): Promise<LocationPermission> =>
    Promise.resolve(link.getState().isLocationDenied ? 'denied' : 'background');
  return {
    lifecycle: {
      ...lifecycle,
      // On a phone, a changed permission is followed by a return from the settings to the app.
      watchForeground: (listener) => {
        const stopForegroundWatch = lifecycle.watchForeground(listener);
        const stopPermissionWatch = link.watchField('isLocationDenied', () => {
          listener(lifecycle.isForeground());
        });
        return () => {
          stopForegroundWatch();
          stopPermissionWatch();
        };
      },
    },
    permissions: {
      ...permissions,
      getLocationPermission,
      openSystemSettings: () => {
        link.reportState({ isLocationDenied: false });
        return Promise.resolve();
      },
      requestLocationPermission: getLocationPermission,
    },
  };
}
