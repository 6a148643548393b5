import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { ToastHost } from '@/components/molecules/ToastHost';
import { CommandMap } from '@/components/organisms/CommandMap';
import { SosButton } from '@/components/organisms/SosButton';
import { useShortcut } from '@/hooks/keyboard/useShortcut';
import { useDraftSource } from '@/hooks/map/sources/useDraftSource';
import { usePinSource } from '@/hooks/map/sources/usePinSource';
import { useActionCamera } from '@/hooks/map/useActionCamera';
import { useCameraTracking } from '@/hooks/map/useCameraTracking';
import { useFocusPin } from '@/hooks/map/useFocusPin';
import { useMapPressHandlers } from '@/hooks/map/useMapPressHandlers';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useOwnAssignment } from '@/hooks/map/useOwnAssignment';
import { useRow } from '@/hooks/rows/useRows';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { Toolbar } from '../tools/Toolbar';
import { BottomPanel } from './BottomPanel';
import { GestureObserver } from './GestureObserver';
import { HitsSheet } from './HitsSheet';
import { MapBanners } from './MapBanners';
import { MapButtons } from './MapButtons';
import { PointMenu } from './PointMenu';
import { SaveViewportButton } from './SaveViewportButton';
import { SoundBlockedBanner } from './SoundBlockedBanner';
import { UnitsSheet } from './UnitsSheet';

const SOS_DIAMETER = 64;
/** The attribution in the map's bottom right corner. */
const ATTRIBUTION_HEIGHT = 36;
const BUTTON_COLUMN_WIDTH = SOS_DIAMETER + SPACING.lg;
/** With less height between the top and bottom panels, the buttons wrap into a second column. */
const SINGLE_COLUMN_MIN_HEIGHT = 320;
const TOOLBAR_MIN_WIDTH = 490;

/** The map with its controls: a tab on a phone, and the middle column of a wide window. */
export function MapPane(): ReactElement {
  const { colors } = useAppearance();
  const safeArea = useSafeAreaInsets();
  const [size, setSize] = useState({ height: 0, width: 0 });
  const isWide = useIsWideWindow();
  const hasToolbar = isWide && size.width >= TOOLBAR_MIN_WIDTH;
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const freeHeight = size.height - safeArea.top - topHeight - bottomHeight;
  const secondColumnWidth = freeHeight < SINGLE_COLUMN_MIN_HEIGHT ? MIN_TOUCH_SIZE : 0;
  const [isUnitListOpen, setIsUnitListOpen] = useState(false);
  const { focus, pointRequest, selection, tools, viewportRef } = useMapWorkspace();
  const {
    camera,
    centerOnPoint,
    centerOnUnit,
    recenterCamera,
    showFocus,
    showPoint,
    suspendAutoFit,
  } = useActionCamera(topHeight + bottomHeight, viewportRef);
  const { closeMenu, handleLongPress, handlePress, menuAnchor } = useMapPressHandlers(showPoint);
  const focusPin = useFocusPin(focus);
  const pinSource = usePinSource(pointRequest?.value ?? menuAnchor?.coordinates ?? focusPin);
  const draftSource = useDraftSource(tools.draft);
  const { ownTask } = useOwnAssignment();
  const selectedTask = useRow('tasks', selection.selectedUnit?.task_id ?? focus?.taskId);
  useCameraTracking(centerOnPoint, showFocus);
  useShortcut('recenter', showAction, isWide);

  function showListedUnit(memberId: string): void {
    setIsUnitListOpen(false);
    selection.selectUnit(memberId);
    centerOnUnit(memberId);
  }

  function releaseCamera(): void {
    selection.setIsFollowing(false);
    suspendAutoFit();
  }

  function showAction(): void {
    selection.setIsFollowing(false);
    recenterCamera();
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.screen,
        {
          backgroundColor: colors.page,
          paddingLeft: isWide ? 0 : safeArea.left,
          paddingRight: safeArea.right,
          paddingTop: safeArea.top,
        },
      ]}
    >
      <GestureObserver onGestureStart={releaseCamera} onWheel={suspendAutoFit}>
        <CommandMap
          camera={camera}
          extraSources={[draftSource, pinSource]}
          insets={{
            bottom: bottomHeight,
            bottomRight: hasToolbar ? safeArea.bottom : bottomHeight,
            right: safeArea.right + BUTTON_COLUMN_WIDTH + secondColumnWidth,
            top: safeArea.top + topHeight,
          }}
          onLongPress={handleLongPress}
          onPress={handlePress}
          onViewportChange={(viewport) => {
            viewportRef.current = viewport;
            closeMenu();
          }}
          routeTask={selectedTask ?? ownTask}
          selectedUnit={selection.selectedUnit}
        />
      </GestureObserver>
      {menuAnchor && <PointMenu anchor={menuAnchor} mapSize={size} onClose={closeMenu} />}
      <View
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
        style={[styles.topPanel, !isWide && styles.phoneTopPanel]}
      >
        {!isWide && <MapBanners />}
        {hasToolbar && <Toolbar mapWidth={size.width} tools={tools} />}
        {isWide && <SoundBlockedBanner />}
      </View>
      <MapButtons onOpenUnits={() => setIsUnitListOpen(true)} onRecenter={showAction}>
        <SaveViewportButton viewportRef={viewportRef} />
      </MapButtons>
      <View
        style={[
          styles.sos,
          hasToolbar && [styles.wideSos, { bottom: safeArea.bottom, right: safeArea.right }],
        ]}
      >
        <SosButton diameter={SOS_DIAMETER} />
      </View>
      <View
        onLayout={({ nativeEvent }) => setBottomHeight(nativeEvent.layout.height)}
        style={[
          styles.bottomPanel,
          isWide ? { marginBottom: safeArea.bottom } : styles.phoneBottomPanel,
          hasToolbar && styles.besideSos,
        ]}
      >
        <BottomPanel hasToolbar={hasToolbar} selection={selection} tools={tools} />
      </View>
      <ToastHost
        style={{
          left: isWide ? 0 : safeArea.left + SPACING.sm,
          right: safeArea.right + BUTTON_COLUMN_WIDTH,
          top: safeArea.top + topHeight - SPACING.sm,
        }}
      />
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
    </View>
  );
}

const styles = StyleSheet.create({
  besideSos: { marginRight: BUTTON_COLUMN_WIDTH, paddingBottom: ATTRIBUTION_HEIGHT },
  bottomPanel: {
    flexShrink: 1,
    gap: SPACING.sm,
    maxWidth: MAX_DIALOG_WIDTH,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  phoneBottomPanel: { paddingBottom: SPACING.sm },
  phoneTopPanel: { paddingVertical: SPACING.sm },
  screen: { flex: 1 },
  sos: {
    alignSelf: 'flex-end',
    marginBottom: ATTRIBUTION_HEIGHT,
    marginRight: SPACING.lg,
    marginTop: SPACING.xs,
  },
  topPanel: { gap: SPACING.sm, padding: SPACING.lg, pointerEvents: 'box-none' },
  wideSos: { position: 'absolute' },
});
