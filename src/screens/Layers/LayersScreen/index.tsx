import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useLayerDraft } from '@/hooks/layers/useLayerDraft';
import { useRows } from '@/hooks/rows/useRows';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { useFormatters } from '@/hooks/text/useFormatters';

import { ImportSheet } from './ImportSheet';
import { LayerCard } from './LayerCard';

export function LayersScreen(): ReactElement {
  const { t } = useTranslation();
  const { compareNames } = useFormatters();
  const { lastSyncAt } = useConnection();
  const isDispatcher = useHasRole('dispatcher');
  const layers = [...useRows('layers')].sort((a, b) => compareNames(a.name, b.name));
  const { discardDraft, draft, errorMessage, isLoading, pickFile } = useLayerDraft();

  const importControls = (
    <>
      {errorMessage !== null && <Banner message={errorMessage} tone="danger" />}
      <Button
        icon={FileUp}
        label={t('layers.import')}
        loading={isLoading}
        onPress={() => void pickFile()}
        size="large"
      />
    </>
  );
  const placeholder =
    lastSyncAt === null ? (
      <SkeletonList />
    ) : (
      <EmptyState
        hint={t(isDispatcher ? 'layers.emptyDispatcherHint' : 'layers.emptyHint')}
        icon={Layers}
        title={t('layers.empty')}
      />
    );

  return (
    <AppScreen footer={isDispatcher ? importControls : undefined} title={t('layers.title')}>
      {layers.length === 0 && placeholder}
      {layers.map((layer) => (
        <LayerCard isEditable={isDispatcher} key={layer.id} layer={layer} />
      ))}
      {draft && <ImportSheet draft={draft} onClose={discardDraft} />}
    </AppScreen>
  );
}
