import type { i18n as I18n } from 'i18next';

import { hasOwnPrompt, isPushMuted, type Push } from '@domain/pushes';
import { pushesActions } from '@/store/slices/pushes';

import type { SessionContext } from '../sessionContext';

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
  const categoryName = i18n.t(`notifications.categories.${push.category}`);
  if (!deviceStatus.isForeground) {
    await notifications.showNotification(push, categoryName);
    return;
  }
  if (!hasOwnPrompt(push)) {
    store.dispatch(pushesActions.changed({ pendingToast: push }));
  }
  if (push.is_urgent) {
    await notifications.playSound(push, categoryName);
  }
}
