import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@domain/layers';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Banner } from '@/components/molecules/Banner';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useLayerSwitches } from '@/hooks/layers/useLayerSwitches';
import { useLayerDeletion } from '@/hooks/layers/useLayerWrites';

import { DownloadStatus } from './DownloadStatus';
import { RenameSheet } from './RenameSheet';

type Props = { isEditable: boolean; layer: Layer };

export function LayerCard({ isEditable, layer }: Props): ReactElement {
  const { t } = useTranslation();
  const { enabledIds, setLayerEnabled } = useLayerSwitches();
  const deletion = useLayerDeletion();
  const [openSheet, setOpenSheet] = useState<'delete' | 'rename' | null>(null);
  const { count, id, name } = layer;
  const isEnabled = enabledIds.includes(id);

  return (
    <Card>
      <SwitchRow
        leading={<IconTile icon={Layers} tone={isEnabled ? 'accent' : 'neutral'} />}
        onValueChange={(value) => setLayerEnabled(id, value)}
        subtitle={t('layers.shapeCount', { count })}
        title={name}
        value={isEnabled}
      />
      {isEnabled && <DownloadStatus layerId={id} />}
      {isEditable && (
        <View style={styles.actions}>
          <Button
            aria-label={`${t('layers.rename')}: ${name}`}
            label={t('layers.rename')}
            onPress={() => setOpenSheet('rename')}
            style={styles.action}
            variant="secondary"
          />
          <Button
            aria-label={`${t('common.delete')}: ${name}`}
            label={t('common.delete')}
            onPress={() => setOpenSheet('delete')}
            style={styles.action}
            variant="dangerOutline"
          />
        </View>
      )}
      {openSheet === 'rename' && <RenameSheet layer={layer} onClose={() => setOpenSheet(null)} />}
      <ConfirmSheet
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        message={t('layers.deleteMessage', { name })}
        onClose={() => setOpenSheet(null)}
        onConfirm={() => void deletion.submitWrite(id, t('layers.deleted'))}
        title={t('layers.deleteTitle')}
        visible={openSheet === 'delete'}
      >
        {deletion.errorMessage !== undefined && (
          <Banner message={deletion.errorMessage} tone="danger" />
        )}
      </ConfirmSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
