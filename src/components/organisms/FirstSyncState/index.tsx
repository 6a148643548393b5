import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { useConnection } from '@/hooks/session/useConnection';

/** A screen's content until the first sync has finished. */
export function FirstSyncState(): ReactElement {
  const { t } = useTranslation();
  const { status } = useConnection();
  return status === 'offline' ? (
    <EmptyState
      hint={t('connection.notSynced')}
      icon={CloudOff}
      title={t('errors.no_connection')}
      tone="warning"
    />
  ) : (
    <SkeletonList />
  );
}
