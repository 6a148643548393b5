import type { Push, PushTarget } from '@domain/pushes';

import type { NotificationPermission, Notifications } from '../push';
import { TonePlayer } from './tonePlayer';

const CHIME_FREQUENCIES_HZ = [660, 880];
const ALARM_FREQUENCIES_HZ = [988, 740, 988, 740, 988, 740, 988, 740];

function getPermission(): Promise<NotificationPermission> {
  // Safari on iOS has no Notification API in a tab.
  const permission = 'Notification' in globalThis ? Notification.permission : 'unsupported';
  return Promise.resolve(permission === 'default' ? 'undetermined' : permission);
}

export function createBrowserNotifications(): Notifications {
  const notificationByTopic = new Map<string, Notification>();
  const tonePlayer = new TonePlayer();
  let pressListener: ((target: PushTarget) => void) | undefined;

  const playSound = ({ is_urgent }: Push): Promise<void> => {
    tonePlayer.playNotes(is_urgent ? ALARM_FREQUENCIES_HZ : CHIME_FREQUENCIES_HZ);
    return Promise.resolve();
  };

  return {
    cancelNotification: (topic) => {
      notificationByTopic.get(topic)?.close();
      notificationByTopic.delete(topic);
      return Promise.resolve();
    },
    getPermission,
    isSoundBlocked: () => tonePlayer.isBlocked(),
    playSound,
    requestPermission: () => Notification.requestPermission().then(getPermission),
    showNotification: async (push) => {
      await playSound(push);
      if ((await getPermission()) !== 'granted') {
        return;
      }
      // Replacing a notification by its tag alone would not show it again.
      notificationByTopic.get(push.topic)?.close();
      const notification = new Notification(push.title, {
        body: push.body,
        requireInteraction: push.is_urgent,
        tag: push.topic,
      });
      notification.addEventListener('click', () => {
        focus();
        notification.close();
        if (push.target !== null) {
          pressListener?.(push.target);
        }
      });
      notificationByTopic.set(push.topic, notification);
    },
    watchPresses: (listener) => {
      pressListener = listener;
    },
    watchSoundBlocked: (listener) => tonePlayer.watchBlocked(listener),
  };
}
