import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import { SECOND_MS } from '@domain/time';

import { useFormatters } from '../text/useFormatters';
import { useNow } from '../time/useNow';

const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** "1 of 2 assigned · 3 min ago" */
export function useBackupSummary({ assigned_count, count, created_at }: BackupRequest): string {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const progress = t('backup.progress', { assigned: assigned_count, requested: count });
  return `${progress} · ${formatAge(nowMs - Date.parse(created_at))}`;
}
