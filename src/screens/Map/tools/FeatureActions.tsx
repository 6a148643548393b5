import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canDeleteFeature, type MapFeature } from '@domain/mapFeatures';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useCurrentMember, useHasRole } from '@/hooks/session/useCurrentMember';

type Props = {
  feature: MapFeature;
  onEdit: MapTools['editFeature'];
};

export function FeatureActions({ feature, onEdit }: Props): null | ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const isDispatcher = useHasRole('dispatcher');
  const removeFeature = useCommand('removeFeature');
  const [isDeletePending, setIsDeletePending] = useState(false);
  const { isSubmitting, submitOnce } = useSubmitOnce(() => setIsDeletePending(false));
  if (!member || !canDeleteFeature(member, feature)) {
    return null;
  }

  return (
    <View style={styles.row}>
      {isDispatcher && (
        <>
          <Button
            label={t('common.edit')}
            onPress={() => onEdit(feature, 'details')}
            style={styles.button}
            variant="secondary"
          />
          <Button
            label={t(`mapTools.${feature.kind}.changePoints`)}
            onPress={() => onEdit(feature, 'points')}
            style={styles.button}
            variant="secondary"
          />
        </>
      )}
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setIsDeletePending(true)}
        variant="dangerOutline"
      />
      <ConfirmSheet
        confirmLabel={t('common.delete')}
        loading={isSubmitting}
        message={t('mapTools.deleteMessage', { label: feature.label })}
        onClose={() => setIsDeletePending(false)}
        onConfirm={() => void submitOnce(() => removeFeature(feature))}
        title={t(`mapTools.${feature.kind}.deleteTitle`)}
        visible={isDeletePending}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
