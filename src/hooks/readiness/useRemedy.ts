import { useTranslation } from 'react-i18next';

import { useCommand } from '../outbox/useCommand';
import { useNotificationAccess } from '../pushes/useNotificationAccess';
import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';
import { displayToast } from '../toasts/displayToast';
import type { CheckName } from './readinessChecks';

interface Remedy {
  action?: { label: string; onPress: () => void };
  instruction?: string;
}

/** How to make a failed check pass: the system's prompt if it is still unanswered, else its settings. */
export function useRemedy(name: CheckName): Remedy {
  const { t } = useTranslation();
  const { device, permissions, systemSettings } = useRuntime().platform;
  const locationPermission = useStoreSelector((state) => state.deviceStatus.locationPermission);
  const startLocationRequest = useCommand('startLocationRequest');
  const notifications = useNotificationAccess();
  const isLocationCheck =
    name === 'location' || name === 'backgroundLocation' || name === 'preciseLocation';

  if (isLocationCheck && locationPermission === 'undetermined') {
    return { action: { label: t('readiness.allow'), onPress: () => void startLocationRequest() } };
  }
  if (name === 'notifications' && notifications.permission === 'undetermined') {
    return { action: { label: t('readiness.allow'), onPress: notifications.requestPermission } };
  }
  if (name === 'notifications' && notifications.permission === 'unsupported') {
    return { instruction: t('notifications.permission.unsupported') };
  }
  if (device.kind === 'browser' && (isLocationCheck || name === 'notifications')) {
    return { instruction: t('readiness.browserInstruction') };
  }

  const instruction = t(`readiness.checks.${name}.instruction`);
  const openSettings = isLocationCheck
    ? permissions.openSystemSettings
    : systemSettings.openerByPage[name];
  if (!openSettings) {
    return { instruction };
  }
  const handlePress = (): void => {
    openSettings().catch(() => {
      displayToast({ message: t('readiness.settingsUnavailable'), tone: 'danger' });
    });
  };
  return { action: { label: t('sharing.openSettings'), onPress: handlePress }, instruction };
}
