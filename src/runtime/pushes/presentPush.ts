import type { i18n as I18n } from 'i18next';

import { hasOwnPrompt, isPushMuted, type Push } from '@domain/pushes';
import type { NotificationLabels } from '@/platform/push';
import { pushesActions } from '@/store/slices/pushes';

import type { SessionContext } from '../sessionContext';

export function getNotificationLabels(i18n: I18n): NotificationLabels {
  return {
    accept: i18n.t('offers.accept'),
    decline: i18n.t('offers.decline'),
    getChannelName: (channel) =>
      channel === 'alarm'
        ? i18n.t('background.alarmChannelName')
        : i18n.t(`notifications.categories.${channel}`),
  };
}

/** Shows a system notification in the background, and a toast or only a sound in the foreground. */
export async function presentPush(
  { platform: { notifications }, store }: SessionContext,
  i18n: I18n,
  push: Push,
): Promise<void> {
  const { deviceStatus, preferences } = store.getState();
  if (isPushMuted(push, preferences.mutedPushCategories)) {
    return;
  }
  const labels = getNotificationLabels(i18n);
  if (!deviceStatus.isForeground) {
    await notifications.showNotification(push, labels);
    return;
  }
  if (!hasOwnPrompt(push)) {
    store.dispatch(pushesActions.changed({ pendingToast: push }));
  }
  if (push.is_urgent) {
    await notifications.playSound(push, labels);
  }
}
