import { useSyncExternalStore } from 'react';

import type { NotificationPermission } from '@/platform/push';

import { useRuntime } from '../runtime/useRuntime';
import { useSystemSetting } from '../settings/useSystemSetting';

interface NotificationAccess {
  isSoundBlocked: boolean;
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  requestPermission: () => void;
}

export function useNotificationAccess(): NotificationAccess {
  const { notifications } = useRuntime().platform;
  const { refreshValue, value } = useSystemSetting('notifications', notifications.getPermission);

  return {
    isSoundBlocked: useSyncExternalStore(
      notifications.watchSoundBlocked,
      notifications.isSoundBlocked,
    ),
    permission: value ?? null,
    requestPermission: () => void notifications.requestPermission().then(refreshValue),
  };
}
