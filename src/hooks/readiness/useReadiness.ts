import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationAccess } from '../pushes/useNotificationAccess';
import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';
import { useSystemSetting } from '../settings/useSystemSetting';
import { listReadinessChecks, type ReadinessCheck } from './readinessChecks';

interface Readiness {
  checks: ReadinessCheck[];
  /** The worst status among `checks`. */
  status: ReadinessCheck['status'];
  summary: string;
}

export function useReadiness(): Readiness {
  const { t } = useTranslation();
  const { permissions, systemSettings } = useRuntime().platform;
  const locationPermission = useStoreSelector((state) => state.deviceStatus.locationPermission);
  const { refreshValue: refreshGrants, value: locationGrants } = useSystemSetting(
    'locationGrants',
    permissions.getLocationGrants,
  );
  useEffect(() => {
    refreshGrants();
  }, [locationPermission, refreshGrants]);

  const checks = listReadinessChecks({
    clockOffsetMs: useStoreSelector((state) => state.session.clockOffsetMs),
    connection: useStoreSelector((state) => state.deviceStatus.connection),
    isBatteryOptimized: useSystemSetting('battery', systemSettings.isBatteryOptimized).value,
    locationGrants,
    locationPermission: locationPermission ?? undefined,
    notificationPermission: useNotificationAccess().permission ?? undefined,
  });
  const count = checks.filter(({ status }) => status === 'failed').length;
  if (count > 0) {
    return { checks, status: 'failed', summary: t('readiness.summary.failed', { count }) };
  }
  const status = checks.every((check) => check.status === 'passed') ? 'passed' : 'unknown';
  return { checks, status, summary: t(`readiness.summary.${status}`) };
}
