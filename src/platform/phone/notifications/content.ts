import notifee, {
  AndroidImportance,
  AndroidStyle,
  type AndroidAction,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import { isOfferTopic, type Push, type PushText } from '@domain/pushes';

import {
  NOTIFICATION_CHANNELS,
  type NotificationAction,
  type NotificationChannel,
  type NotificationLabels,
} from '../../push';

const IOS_OFFER_CATEGORY_ID = 'offer';
const LONG_VIBRATION_PATTERN_MS = [100, 800, 300, 800, 300, 800];

// Android freezes a channel's sound and importance at creation: changing them needs a new id.
const SOUND_BY_CHANNEL: Partial<Record<NotificationChannel, string>> = {
  alarm: 'alarm',
  assignment: 'offer',
  stand_down: 'alarm',
};

function getChannelId({ category, is_urgent }: Push): NotificationChannel {
  return is_urgent && SOUND_BY_CHANNEL[category] === undefined ? 'alarm' : category;
}

/** Registers Android's channels or iOS's buttons. Calling it again only renames them. */
export async function registerLabels(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'ios') {
    const actions = [
      { foreground: true, id: 'accept', title: labels.accept },
      { destructive: true, id: 'decline', title: labels.decline },
    ];
    await notifee.setNotificationCategories([{ actions, id: IOS_OFFER_CATEGORY_ID }]);
    return;
  }
  await notifee.createChannels(
    NOTIFICATION_CHANNELS.map((id) => ({
      id,
      importance: AndroidImportance.HIGH,
      name: labels.getChannelName(id),
      sound: SOUND_BY_CHANNEL[id] ?? 'default',
      ...(id in SOUND_BY_CHANNEL && { vibrationPattern: LONG_VIBRATION_PATTERN_MS }),
    })),
  );
}

export function buildAndroidAction(id: NotificationAction['kind'], title: string): AndroidAction {
  // The service can take the location type only while the activity is visible.
  return { pressAction: id === 'accept' ? { id, launchActivity: 'default' } : { id }, title };
}

export function buildAndroidContent(text: PushText, options: NotificationAndroid): Notification {
  // Notifee parses the texts as HTML on Android.
  const body = escapeHtml(text.body).replace(/\n/g, '<br>');
  return {
    android: {
      pressAction: { id: 'default' },
      smallIcon: 'ic_notification',
      // Notifee rejects this style with an empty text.
      ...(body !== '' && { style: { text: body, type: AndroidStyle.BIGTEXT } }),
      ...options,
    },
    body,
    title: escapeHtml(text.title),
  };
}

function buildAndroidPushContent(push: Push, labels: NotificationLabels): Notification {
  return buildAndroidContent(push, {
    actions: isOfferTopic(push.topic)
      ? [buildAndroidAction('accept', labels.accept), buildAndroidAction('decline', labels.decline)]
      : [],
    channelId: getChannelId(push),
    showTimestamp: true,
    timestamp: Date.parse(push.sent_at),
  });
}

function buildIosPushContent(push: Push): Notification {
  const sound = SOUND_BY_CHANNEL[getChannelId(push)];
  return {
    body: push.body,
    ios: {
      ...(isOfferTopic(push.topic) && { categoryId: IOS_OFFER_CATEGORY_ID }),
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- `alert` defaults to true, and applies when `banner` and `list` are false.
      foregroundPresentationOptions: { alert: false, banner: false, list: false, sound: true },
      interruptionLevel: push.is_urgent ? 'timeSensitive' : 'active',
      sound: sound === undefined ? 'default' : `${sound}.wav`,
      threadId: push.category,
    },
    title: push.title,
  };
}

export function buildPushNotification(push: Push, labels: NotificationLabels): Notification {
  return {
    ...(Platform.OS === 'ios' ? buildIosPushContent(push) : buildAndroidPushContent(push, labels)),
    data: push.target === null ? {} : { targetJson: JSON.stringify(push.target) },
    id: push.topic,
  };
}
