import notifee from '@notifee/react-native';
import { Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { SystemSettings } from '../systemSettings';

export const androidSystemSettings: SystemSettings = {
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  openerByPage: {
    battery: () => notifee.openBatteryOptimizationSettings(),
    clock: () => Linking.sendIntent('android.settings.DATE_SETTINGS'),
    connection: () => Linking.sendIntent('android.settings.WIRELESS_SETTINGS'),
    notifications: () => openSettings('notifications'),
  },
};

// iOS opens only the app's own pages. Its main page has the mobile data and local network switches.
export const iosSystemSettings: SystemSettings = {
  isBatteryOptimized: () => Promise.resolve(null),
  openerByPage: {
    connection: () => openSettings(),
    notifications: () => openSettings('notifications'),
  },
};
