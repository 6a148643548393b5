import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { AppScreen } from '@/components/templates/AppScreen';
import { useOfflineMaps } from '@/hooks/offlineMaps/useOfflineMaps';

import { AreaList } from './AreaList';

export function OfflineMapsScreen(): ReactElement {
  const { t } = useTranslation();
  const offlineMaps = useOfflineMaps();
  return (
    <AppScreen title={t('offlineMaps.title')}>
      {offlineMaps ? (
        <AreaList offlineMaps={offlineMaps} />
      ) : (
        <EmptyState
          hint={t('offlineMaps.unavailableHint')}
          icon={Smartphone}
          title={t('offlineMaps.unavailable')}
        />
      )}
    </AppScreen>
  );
}
