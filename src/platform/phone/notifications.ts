// The only module that imports Notifee.
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type { Push, PushTarget } from '@domain/pushes';

import type { NotificationPermission, Notifications } from '../push';
import type { KeyValueStorage } from '../types';

const PERMISSION_REQUESTED_KEY = 'notification-permission-requested';

async function buildAndroidContent(push: Push, categoryName: string): Promise<Notification> {
  // Creating an existing channel only renames it, which follows a change of language.
  const channelId = await notifee.createChannel({
    id: push.category,
    importance: AndroidImportance.HIGH,
    name: categoryName,
    sound: 'default',
  });
  // Notifee parses the texts as HTML on Android.
  const body = escapeHtml(push.body);
  return {
    android: {
      channelId,
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { text: body, type: AndroidStyle.BIGTEXT },
      timestamp: Date.parse(push.sent_at),
    },
    body,
    title: escapeHtml(push.title),
  };
}

function buildIosContent({ body, category, is_urgent, title }: Push): Notification {
  return {
    body,
    ios: {
      foregroundPresentationOptions: { alert: false, banner: false, list: false, sound: true },
      interruptionLevel: is_urgent ? 'timeSensitive' : 'active',
      sound: 'default',
      threadId: category,
    },
    title,
  };
}

async function showNotification(push: Push, categoryName: string): Promise<void> {
  const content =
    Platform.OS === 'ios' ? buildIosContent(push) : await buildAndroidContent(push, categoryName);
  await notifee.displayNotification({
    ...content,
    data: push.target === null ? {} : { targetJson: JSON.stringify(push.target) },
    id: push.topic,
  });
}

function watchPresses(listener: (target: PushTarget) => void): void {
  const reportPress = (notification: Notification | undefined): void => {
    const targetJson = notification?.data?.targetJson;
    if (typeof targetJson === 'string') {
      listener(JSON.parse(targetJson) as PushTarget);
    }
  };
  const handleEvent = ({ detail, type }: Event): void => {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => {
      reportPress(initial?.notification);
    });
  }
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
