import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/molecules/Banner';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import type { LayerDraft } from '@/hooks/layers/useLayerDraft';
import { useLayerSwitches } from '@/hooks/layers/useLayerSwitches';
import { useLayerImport } from '@/hooks/layers/useLayerWrites';

import { IssueList } from './IssueList';
import { NameSheet } from './NameSheet';
import { PreviewMap } from './PreviewMap';

type Props = { draft: LayerDraft; onClose: () => void };

export function ImportSheet({ draft: { file, preview }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { setLayerEnabled } = useLayerSwitches();
  const { submitWrite, ...writeState } = useLayerImport(file);
  const { count, skipped_count: skippedCount, warning_count: warningCount } = preview;
  const skippedTitle = t('layers.skipped', { skippedCount });
  const warningTitle = t('layers.warnings', { warningCount });
  const skippedList = (
    <IssueList issues={preview.skipped} title={skippedTitle} totalCount={skippedCount} />
  );

  async function importLayer(name: string): Promise<void> {
    if (await submitWrite(name, t('layers.added'))) {
      setLayerEnabled(file.layerId, true);
      onClose();
    }
  }

  if (count === 0) {
    return (
      <BottomSheet onClose={onClose} title={t('layers.preview')} visible>
        <Banner message={t('errors.layer_empty')} tone="danger" />
        {skippedList}
      </BottomSheet>
    );
  }
  const summaryParts = [
    t('layers.shapeCount', { count }),
    skippedCount > 0 && skippedTitle,
    warningCount > 0 && warningTitle,
  ];
  return (
    <NameSheet
      {...writeState}
      initialName={file.fileName.replace(/\.\w+$/, '')}
      onClose={onClose}
      onSubmit={importLayer}
      submitLabel={t('layers.add')}
      title={t('layers.preview')}
    >
      <Banner
        message={summaryParts.filter(Boolean).join(' · ')}
        tone={skippedCount + warningCount > 0 ? 'warning' : 'success'}
      />
      <PreviewMap geojson={preview.geojson} />
      {skippedList}
      <IssueList issues={preview.warnings} title={warningTitle} totalCount={warningCount} />
    </NameSheet>
  );
}
