import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNSYNCED_SEQ } from '@domain/fields';
import type { Operation } from '@domain/operations';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { EvacuationSheet } from '@/components/organisms/EvacuationSheet';
import { RollCallCard } from '@/components/organisms/RollCallCard';
import { useOpenRollCall } from '@/hooks/rollCalls/useOpenRollCall';
import { useLatestRollCall } from '@/hooks/rollCalls/useRollCalls';

type Props = { operation: Operation };

/** Hidden while the operation is unsent, since it has no participants yet. */
export function SafetyActions({ operation }: Props): null | ReactElement {
  const { t } = useTranslation();
  const rollCall = useLatestRollCall(operation.id);
  const openRollCall = useOpenRollCall();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (operation.seq === UNSYNCED_SEQ) {
    return null;
  }

  return (
    <>
      <View style={styles.actions}>
        <Button
          icon={ListChecks}
          label={t('rollCalls.title')}
          onPress={() => void openRollCall(operation)}
          style={styles.action}
          variant="secondary"
        />
        <Button
          icon={LogOut}
          label={t('alerts.evacuation.action')}
          onPress={() => setIsSheetVisible(true)}
          style={styles.action}
          variant="dangerOutline"
        />
      </View>
      {rollCall && <RollCallCard rollCall={rollCall} />}
      {isSheetVisible && (
        <EvacuationSheet onClose={() => setIsSheetVisible(false)} operation={operation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
