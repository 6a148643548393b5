import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, SPACING } from '@/assets/theme/metrics';
import { CommandMap } from '@/components/organisms/CommandMap';
import { PRESSABLE_SOURCES } from '@/components/organisms/CommandMap/pressableSources';
import { ConnectionBanner } from '@/components/organisms/ConnectionBanner';
import { HazardBanner } from '@/components/organisms/HazardBanner';
import { SosBanner } from '@/components/organisms/SosBanner';
import { SosButton } from '@/components/organisms/SosButton';
import { useDraftSource } from '@/hooks/map/sources/useDraftSource';
import { useActionCamera } from '@/hooks/map/useActionCamera';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapTools } from '@/hooks/map/useMapTools';
import { useOwnAssignment } from '@/hooks/map/useOwnAssignment';
import { useOpenReadinessOnce } from '@/hooks/readiness/useOpenReadinessOnce';
import { useRow } from '@/hooks/rows/useRows';
import { useOpenSos } from '@/hooks/sos/useOpenSos';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';
import { useTheme } from '@/hooks/theme/useTheme';
import type { MapPress, MapViewport } from '@/platform/map';

import { FeatureSheet } from '../tools/FeatureSheet';
import { Toolbar } from '../tools/Toolbar';
import { BottomPanel } from './BottomPanel';
import { GestureObserver } from './GestureObserver';
import { HitsSheet } from './HitsSheet';
import { MapButtons } from './MapButtons';
import { OperationBanner } from './OperationBanner';
import { SaveViewportButton } from './SaveViewportButton';
import { UnitsSheet } from './UnitsSheet';

const SOS_DIAMETER = 72;
/** The attribution in the map's bottom right corner. */
const ATTRIBUTION_HEIGHT = 36;
const BUTTON_COLUMN_WIDTH = SOS_DIAMETER + SPACING.lg;

export function MapScreen(): ReactElement {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const [isUnitListOpen, setIsUnitListOpen] = useState(false);
  const { camera, centerOnUnit, recenterCamera, suspendAutoFit } = useActionCamera(
    topHeight + bottomHeight,
  );
  const selection = useMapSelection(PRESSABLE_SOURCES);
  const tools = useMapTools();
  const draftSource = useDraftSource(tools.draft);
  const { ownTask } = useOwnAssignment();
  const selectedTask = useRow('tasks', selection.selectedUnit?.task_id);
  const { ownSos, receivedSos } = useOpenSos();
  const hasOpenSos = ownSos !== undefined || receivedSos.length > 0;
  const viewportRef = useRef<MapViewport>(null);
  useOpenReadinessOnce();

  function showListedUnit(memberId: string): void {
    setIsUnitListOpen(false);
    selection.selectUnit(memberId);
    centerOnUnit(memberId);
  }

  function handleMapPress(press: MapPress): void {
    if (tools.draft) {
      tools.addPoint(press.coordinates);
    } else {
      selection.handlePress(press);
    }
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
          extraSources={[draftSource]}
          insets={{
            bottom: bottomHeight,
            bottomRight: isWide ? safeArea.bottom : bottomHeight,
            right: safeArea.right + BUTTON_COLUMN_WIDTH,
            top: safeArea.top + topHeight,
          }}
          onLongPress={tools.addPoint}
          onPress={handleMapPress}
          onViewportChange={(viewport) => {
            viewportRef.current = viewport;
          }}
          routeTask={selectedTask ?? ownTask}
        />
      </GestureObserver>
      <View
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
        style={styles.topPanel}
      >
        <View style={styles.banners}>
          {hasOpenSos ? <SosBanner shape="rounded" /> : <OperationBanner />}
          <HazardBanner shape="rounded" />
          <ConnectionBanner shape="rounded" />
        </View>
        {isWide && <Toolbar tools={tools} />}
      </View>
      <MapButtons onOpenUnits={() => setIsUnitListOpen(true)} onRecenter={recenterCamera}>
        <SaveViewportButton viewportRef={viewportRef} />
      </MapButtons>
      <View
        style={[
          styles.sos,
          isWide && [styles.wideSos, { bottom: safeArea.bottom, right: safeArea.right }],
        ]}
      >
        <SosButton diameter={SOS_DIAMETER} />
      </View>
      <View
        onLayout={({ nativeEvent }) => setBottomHeight(nativeEvent.layout.height)}
        style={styles.bottomPanel}
      >
        <BottomPanel selection={selection} tools={tools} />
      </View>
      {isUnitListOpen && (
        <UnitsSheet onClose={() => setIsUnitListOpen(false)} onSelect={showListedUnit} />
      )}
      {selection.ambiguousHits.length > 0 && (
        <HitsSheet
          hits={selection.ambiguousHits}
          onClose={selection.clearSelection}
          onSelect={selection.openHit}
        />
      )}
      {tools.draft?.step === 'details' && <FeatureSheet draft={tools.draft} tools={tools} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    gap: SPACING.sm,
    maxWidth: MAX_DIALOG_WIDTH - 2 * SPACING.lg,
    pointerEvents: 'box-none',
    width: '100%',
  },
  bottomPanel: {
    flexShrink: 1,
    gap: SPACING.sm,
    maxWidth: MAX_DIALOG_WIDTH,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  screen: { flex: 1 },
  sos: {
    alignSelf: 'flex-end',
    marginBottom: ATTRIBUTION_HEIGHT,
    marginRight: SPACING.lg,
    marginTop: SPACING.sm,
  },
  topPanel: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: SPACING.lg,
    justifyContent: 'space-between',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  wideSos: { position: 'absolute' },
});
