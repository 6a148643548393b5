import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/molecules/Banner';
import { useNotificationAccess } from '@/hooks/pushes/useNotificationAccess';
import { useOpenSystemSettings } from '@/hooks/sharing/useOpenSystemSettings';

export function NotificationPermissionBanner(): null | ReactElement {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { permission, requestPermission } = useNotificationAccess();
  if (permission === null || permission === 'granted') {
    return null;
  }
  const actionByPermission = {
    denied: openSystemSettings
      ? { label: t('notifications.openSettings'), onPress: () => void openSystemSettings() }
      : undefined,
    undetermined: { label: t('notifications.allow'), onPress: requestPermission },
    unsupported: undefined,
  };
  return (
    <Banner
      action={actionByPermission[permission]}
      icon={BellOff}
      message={t(`notifications.permission.${permission}`)}
      tone="warning"
    />
  );
}
