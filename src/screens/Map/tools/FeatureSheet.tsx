import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@domain/geo';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { TargetPicker } from '@/components/organisms/TargetPicker';
import { useCloseGuard } from '@/hooks/forms/useCloseGuard';
import type { FeatureDraft } from '@/hooks/map/featureDraft';
import { useFeatureForm } from '@/hooks/map/useFeatureForm';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { FeatureFields } from './FeatureFields';

type Props = {
  draft: FeatureDraft;
  tools: MapTools;
};

export function FeatureSheet({ draft, tools }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [typedPoint, setTypedPoint] = useState<Coordinates | null>(null);
  const form = useFeatureForm(draft, typedPoint ? [typedPoint] : draft.points, tools.closeDraft);
  const guard = useCloseGuard(form.isDirty || typedPoint !== null);
  const isNew = draft.editedFeature === undefined;
  const [pressedPoint] = draft.points;

  function closeSheet(): void {
    if (isNew && draft.kind === 'perimeter') {
      tools.setStep('points');
    } else {
      tools.closeDraft();
    }
  }

  function dispatchTo({ lat, lng }: Coordinates, screenName: 'NewOperation' | 'NewTask'): void {
    guard.requestExit(() => {
      tools.closeDraft();
      navigation.navigate(screenName, { lat: String(lat), lng: String(lng) });
    });
  }

  return (
    <BottomSheet
      footer={
        <Button
          label={t('common.save')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
          size="large"
        />
      }
      onClose={() => guard.requestExit(closeSheet)}
      title={t(`mapTools.${draft.kind}.${isNew ? 'newTitle' : 'editTitle'}`)}
      visible
    >
      {draft.kind === 'marker' && pressedPoint && (
        <View style={styles.row}>
          <Button
            label={t('mapTools.newOperationHere')}
            onPress={() => dispatchTo(pressedPoint, 'NewOperation')}
            style={styles.button}
            variant="secondary"
          />
          <Button
            label={t('mapTools.newTaskHere')}
            onPress={() => dispatchTo(pressedPoint, 'NewTask')}
            style={styles.button}
            variant="secondary"
          />
        </View>
      )}
      {isNew && !pressedPoint && (
        <TargetPicker
          error={form.isSubmitted && !typedPoint ? t('validation.required') : undefined}
          isInSheet
          onChange={setTypedPoint}
          value={typedPoint}
        />
      )}
      <FeatureFields draft={draft} form={form} />
      {/* Nested, because iOS presents a second modal only from inside the first. */}
      <DiscardSheet guard={guard} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
