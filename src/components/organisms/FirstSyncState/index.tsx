import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { useConnection } from '@/hooks/session/useConnection';

/** A screen's content until the first sync has finished. */
export function FirstSyncState(): ReactElement {
  const { t } = useTranslation();
  const { status } = useConnection();
  return status === 'offline' ? (
    <ErrorState message={t('errors.no_connection')} />
  ) : (
    <SkeletonList />
  );
}
