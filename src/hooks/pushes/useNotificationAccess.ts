import { useEffect, useState, useSyncExternalStore } from 'react';

import type { NotificationPermission } from '@/platform/push';

import { useAppSelector } from '../runtime/useAppSelector';
import { useRuntime } from '../runtime/useRuntime';

interface NotificationAccess {
  isSoundBlocked: boolean;
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  requestPermission: () => void;
}

export function useNotificationAccess(): NotificationAccess {
  const { notifications } = useRuntime().platform;
  const isForeground = useAppSelector((state) => state.deviceStatus.isForeground);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  // The permission can change in the system settings, so it is read again on each return.
  useEffect(() => {
    if (isForeground) {
      void notifications.getPermission().then(setPermission);
    }
  }, [isForeground, notifications]);

  return {
    isSoundBlocked: useSyncExternalStore(
      notifications.watchSoundBlocked,
      notifications.isSoundBlocked,
    ),
    permission,
    requestPermission: () => void notifications.requestPermission().then(setPermission),
  };
}
