import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '@domain/layers';
import { useLayerRename } from '@/hooks/layers/useLayerWrites';

import { NameSheet } from './NameSheet';

type Props = { layer: Layer; onClose: () => void };

export function RenameSheet({ layer, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { submitWrite, ...writeState } = useLayerRename(layer.id);

  async function renameLayer(name: string): Promise<void> {
    if (await submitWrite(name, t('layers.renamed'))) {
      onClose();
    }
  }

  return (
    <NameSheet
      {...writeState}
      initialName={layer.name}
      onClose={onClose}
      onSubmit={renameLayer}
      submitLabel={t('common.save')}
      title={t('layers.rename')}
    />
  );
}
