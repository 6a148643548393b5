import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, SPACING } from '@/assets/theme/metrics';
import { ScrollArea } from '@/components/atoms/ScrollArea';
import { CommandMap } from '@/components/organisms/CommandMap';
import { PRESSABLE_SOURCES } from '@/components/organisms/CommandMap/pressableSources';
import { ConnectionBanner } from '@/components/organisms/ConnectionBanner';
import { UnitCard } from '@/components/organisms/UnitCard';
import { useActionCamera } from '@/hooks/map/useActionCamera';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useOwnAssignment } from '@/hooks/map/useOwnAssignment';
import { useRow } from '@/hooks/rows/useRows';
import { useTheme } from '@/hooks/theme/useTheme';

import { GestureObserver } from './GestureObserver';
import { HitsSheet } from './HitsSheet';
import { MapButtons } from './MapButtons';
import { OperationBanner } from './OperationBanner';
import { OwnActions } from './OwnActions';
import { UnitsSheet } from './UnitsSheet';

export function MapScreen(): ReactElement {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const [isUnitListOpen, setIsUnitListOpen] = useState(false);
  const { camera, centerOnUnit, recenterCamera, suspendAutoFit } = useActionCamera(
    topHeight + bottomHeight,
  );
  const { ambiguousHits, clearSelection, handlePress, openHit, selectedUnit, selectUnit } =
    useMapSelection(PRESSABLE_SOURCES);
  const { ownTask } = useOwnAssignment();
  const selectedTask = useRow('tasks', selectedUnit?.task_id);

  function showListedUnit(memberId: string): void {
    setIsUnitListOpen(false);
    selectUnit(memberId);
    centerOnUnit(memberId);
  }

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.page,
          paddingLeft: safeArea.left,
          paddingRight: safeArea.right,
          paddingTop: safeArea.top,
        },
      ]}
    >
      <GestureObserver onGestureStart={suspendAutoFit}>
        <CommandMap
          camera={camera}
          insets={{ bottom: bottomHeight, top: safeArea.top + topHeight }}
          onPress={handlePress}
          routeTask={selectedTask ?? ownTask}
        />
      </GestureObserver>
      <View
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
        style={[styles.panel, styles.topPanel]}
      >
        <OperationBanner />
        <ConnectionBanner shape="rounded" />
      </View>
      <MapButtons onOpenUnits={() => setIsUnitListOpen(true)} onRecenter={recenterCamera} />
      <View
        onLayout={({ nativeEvent }) => setBottomHeight(nativeEvent.layout.height)}
        style={[styles.panel, styles.bottomPanel]}
      >
        <ScrollArea contentContainerStyle={styles.bottomContent}>
          {selectedUnit ? (
            <UnitCard memberId={selectedUnit.id} onClose={clearSelection} />
          ) : (
            <OwnActions />
          )}
        </ScrollArea>
      </View>
      {isUnitListOpen && (
        <UnitsSheet onClose={() => setIsUnitListOpen(false)} onSelect={showListedUnit} />
      )}
      {ambiguousHits.length > 0 && (
        <HitsSheet hits={ambiguousHits} onClose={clearSelection} onSelect={openHit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomContent: { gap: SPACING.sm },
  bottomPanel: { flexShrink: 1 },
  panel: {
    maxWidth: MAX_DIALOG_WIDTH,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  screen: { flex: 1 },
  topPanel: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
