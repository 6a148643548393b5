import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toLatLngPair } from '@domain/geo';
import { isValidPointCount, POINT_LIMITS_BY_KIND } from '@domain/mapFeatures';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { ListRow } from '@/components/molecules/ListRow';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useCloseGuard } from '@/hooks/forms/useCloseGuard';
import { useShortcut } from '@/hooks/keyboard/useShortcut';
import type { FeatureDraft } from '@/hooks/map/featureDraft';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = {
  draft: FeatureDraft;
  tools: MapTools;
};

/** Shown while presses on the map set the points of `draft`. */
export function DrawingCard({ draft, tools }: Props): ReactElement {
  const { editedFeature, kind, points } = draft;
  const { t } = useTranslation();
  const updateFeature = useCommand('updateFeature');
  const { isSubmitting, submitOnce } = useSubmitOnce(tools.closeDraft);
  const guard = useCloseGuard(kind === 'perimeter' && points.length > 0);
  const title = editedFeature?.label ?? t(`mapTools.${kind}.newTitle`);
  const cancelDrawing = (): void => guard.requestExit(tools.closeDraft);
  useAndroidBack(cancelDrawing);
  useShortcut('close', cancelDrawing);

  function getHint(): string {
    if (kind === 'marker') {
      return t('mapTools.marker.hint');
    }
    const { maximum, minimum } = POINT_LIMITS_BY_KIND.perimeter;
    const count = points.length;
    if (count < minimum) {
      return t('mapTools.perimeter.tooFewHint', { count, minimum });
    }
    return t(`mapTools.perimeter.${count < maximum ? 'hint' : 'fullHint'}`, { pointCount: count });
  }

  function savePoints(): void {
    if (editedFeature) {
      void submitOnce(() => updateFeature(editedFeature, { coords: points.map(toLatLngPair) }));
    } else {
      tools.setStep('details');
    }
  }

  return (
    <Card aria-label={title} tone="accent">
      <View aria-live="polite">
        <ListRow
          subtitle={getHint()}
          title={title}
          trailing={<IconButton icon={X} label={t('common.cancel')} onPress={cancelDrawing} />}
        />
      </View>
      {kind === 'marker' && !editedFeature ? (
        <Button
          label={t('mapTools.marker.typeCoordinates')}
          onPress={() => tools.setStep('details')}
          variant="secondary"
        />
      ) : (
        <View style={styles.row}>
          <Button
            disabled={points.length === 0}
            icon={Undo}
            label={t('mapTools.undo')}
            onPress={tools.undoPoint}
            size="large"
            variant="secondary"
          />
          <Button
            disabled={!isValidPointCount(kind, points.length)}
            label={t('common.save')}
            loading={isSubmitting}
            onPress={savePoints}
            size="large"
            style={styles.saveButton}
          />
        </View>
      )}
      <DiscardSheet guard={guard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  saveButton: { flexGrow: 1 },
});
