import { pushesActions } from '@/store/slices/pushes';

import type { Runtime } from '../types';
import { createActionHandler } from './notificationActions';
import { getNotificationLabels } from './presentPush';

/** Call it synchronously at startup: a headless start delivers its event right after the entry. */
export function bindNotifications(runtime: Runtime): void {
  const { i18n, platform, store } = runtime;
  platform.notifications.watchPresses((target) => {
    store.dispatch(pushesActions.changed({ pendingTarget: target }));
  }, createActionHandler(runtime));

  const registerLabels = (): void => {
    // Showing a notification registers them again, so a failure here loses nothing.
    platform.notifications.registerLabels?.(getNotificationLabels(i18n)).catch(() => undefined);
  };
  void runtime.ready.then(registerLabels);
  i18n.on('languageChanged', registerLabels);
}
