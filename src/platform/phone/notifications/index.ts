import notifee, { AuthorizationStatus } from '@notifee/react-native';

import type { Push } from '@domain/pushes';

import type { NotificationLabels, NotificationPermission, Notifications } from '../../push';
import type { KeyValueStorage } from '../../types';
import { buildPushNotification, registerLabels } from './content';
import { watchPresses } from './presses';

const PERMISSION_REQUESTED_KEY = 'notification-permission-requested';

async function showNotification(push: Push, labels: NotificationLabels): Promise<void> {
  // Android drops a notification whose channel does not exist yet.
  await registerLabels(labels);
  await notifee.displayNotification(buildPushNotification(push, labels));
}

export function createPhoneNotifications(installationStorage: KeyValueStorage): Notifications {
  const getPermission = async (): Promise<NotificationPermission> => {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    const wasRequested = (await installationStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  };

  return {
    cancelNotification: (topic) => notifee.cancelDisplayedNotification(topic),
    getPermission,
    isSoundBlocked: () => false,
    // Notifee plays sound only with a notification. iOS hides its banner in the foreground.
    playSound: showNotification,
    registerLabels,
    requestPermission: async () => {
      await notifee.requestPermission();
      await installationStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    showNotification,
    watchPresses,
    watchSoundBlocked: () => () => undefined,
  };
}
