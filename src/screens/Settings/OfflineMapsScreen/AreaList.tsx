import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { useOfflineAreas } from '@/hooks/offlineMaps/useOfflineAreas';
import type { ConfiguredOfflineMaps } from '@/hooks/offlineMaps/useOfflineMaps';
import type { OfflineArea } from '@/platform/offlineMaps';

import { AreaCard } from './AreaCard';

type Props = { offlineMaps: ConfiguredOfflineMaps };

export function AreaList({ offlineMaps }: Props): ReactElement {
  const { t } = useTranslation();
  const { areas, deleteArea, isError, reloadAreas, resumeArea } = useOfflineAreas(offlineMaps);
  const [areaToDelete, setAreaToDelete] = useState<null | OfflineArea>(null);

  if (isError) {
    return <ErrorState message={t('offlineMaps.loadFailed')} onRetry={reloadAreas} />;
  }
  if (areas === undefined) {
    return <SkeletonList />;
  }
  if (areas.length === 0) {
    return (
      <EmptyState
        hint={t('offlineMaps.emptyHint')}
        icon={Download}
        title={t('offlineMaps.empty')}
      />
    );
  }
  return (
    <>
      {areas.map((area) => (
        <AreaCard
          area={area}
          key={area.id}
          onDelete={() => setAreaToDelete(area)}
          onResume={() => resumeArea(area.id)}
        />
      ))}
      {areaToDelete && (
        <ConfirmSheet
          confirmLabel={t('common.delete')}
          message={t('offlineMaps.deleteMessage', { title: areaToDelete.title })}
          onClose={() => setAreaToDelete(null)}
          onConfirm={() => {
            setAreaToDelete(null);
            deleteArea(areaToDelete.id);
          }}
          title={t('offlineMaps.deleteTitle')}
          visible
        />
      )}
    </>
  );
}
