import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { PushTarget } from '@domain/pushes';

import { NOTIFICATION_ACTION_KINDS, type NotificationActionHandler } from '../../push';

export function watchPresses(
  onOpen: (target: PushTarget) => void,
  onAction: NotificationActionHandler,
): void {
  const handlePress = async ({ notification, pressAction }: EventDetail): Promise<void> => {
    const kind = NOTIFICATION_ACTION_KINDS.find((candidate) => candidate === pressAction?.id);
    const targetJson = notification?.data?.targetJson;
    if (typeof targetJson === 'string' && kind !== 'decline') {
      onOpen(JSON.parse(targetJson) as PushTarget);
    }
    if (kind !== undefined && notification?.id !== undefined) {
      await onAction({ kind, topic: notification.id });
    }
  };
  const handleEvent = async ({ detail, type }: Event): Promise<void> => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await handlePress(detail);
    }
  };

  notifee.onForegroundEvent((event) => void handleEvent(event));
  // Android's headless task, and with it JavaScript timers, lasts until the handler resolves.
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => handlePress(initial ?? {}));
  }
}
