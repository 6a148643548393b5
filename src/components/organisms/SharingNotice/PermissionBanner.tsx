import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/molecules/Banner';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useOpenSystemSettings } from '@/hooks/sharing/useOpenSystemSettings';
import { useSharingStatus } from '@/hooks/sharing/useSharingStatus';

export function PermissionBanner(): null | ReactElement {
  const { t } = useTranslation();
  const { locationPermission } = useSharingStatus();
  const startLocationRequest = useCommand('startLocationRequest');
  const openSystemSettings = useOpenSystemSettings();
  const settingsAction = openSystemSettings
    ? { label: t('sharing.openSettings'), onPress: () => void openSystemSettings() }
    : undefined;

  switch (locationPermission) {
    case 'background':
    case null:
      return null;
    case 'denied':
      return (
        <Banner
          action={settingsAction}
          icon={MapPinOff}
          message={t(settingsAction ? 'sharing.permissionMissing' : 'sharing.blockedByBrowser')}
          tone="danger"
        />
      );
    case 'foreground':
      return (
        <Banner action={settingsAction} message={t('sharing.foregroundOnly')} tone="warning" />
      );
    case 'undetermined':
      return (
        <Banner
          action={{ label: t('sharing.allow'), onPress: () => void startLocationRequest() }}
          icon={MapPinOff}
          message={t('sharing.permissionMissing')}
          tone="warning"
        />
      );
  }
}
