import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { UnitRow } from '@/components/organisms/UnitRow';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = { memberId: string };

export function SelectableUnitRow({ memberId }: Props): ReactElement {
  const { colors } = useAppearance();
  const { selectedUnit, selectUnit } = useMapWorkspace().selection;
  // Memoized, because every change of the workspace renders this component.
  const unitRow = useMemo(
    () => <UnitRow memberId={memberId} onPress={() => selectUnit(memberId)} />,
    [memberId, selectUnit],
  );
  const rowColors =
    selectedUnit?.id === memberId
      ? { backgroundColor: colors.card, borderColor: colors.accentMark }
      : { borderColor: colors.page };

  return <View style={[styles.row, rowColors]}>{unitRow}</View>;
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.control, borderWidth: 1, padding: SPACING.xs },
});
