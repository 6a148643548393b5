import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAIL_WIDTH } from '@/assets/theme/metrics';
import { PRESSABLE_SOURCES } from '@/components/organisms/CommandMap/pressableSources';
import { RenderBoundary } from '@/components/templates/RenderBoundary';
import { MapFocusContext } from '@/hooks/map/useMapFocus';
import { MapPointRequestContext } from '@/hooks/map/useMapPointRequest';
import { MapWorkspaceContext, useMapWorkspaceState } from '@/hooks/map/useMapWorkspace';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useConsoleColumns } from '@/hooks/theme/useConsoleColumns';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';
import { MapPane } from '@/screens/Map/MapScreen/MapPane';
import { FeatureSheet } from '@/screens/Map/tools/FeatureSheet';

import { AttentionPanel } from './AttentionPanel';

type Props = { children: ReactNode };

/**
 * In a wide window, puts the map and the dispatcher's panel beside `children`. `children` keeps its
 * position in the tree, so resizing the window loses neither the open screen nor typed text.
 */
export function ConsoleLayout({ children }: Props): ReactElement {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const { hasAttentionPanel, screenPanelWidth } = useConsoleColumns();
  const workspace = useMapWorkspaceState(PRESSABLE_SOURCES);
  const { registerFocus, registerPointRequest, selectedOperation, tools } = workspace;
  // Memoized, so that a selection on the map does not render the panel again.
  const attentionPanel = useMemo(
    () => <AttentionPanel operation={selectedOperation} />,
    [selectedOperation],
  );
  const panelStyle = [
    styles.panel,
    { borderColor: colors.line, width: insets.left + RAIL_WIDTH + screenPanelWidth },
  ];

  return (
    <MapWorkspaceContext value={workspace}>
      <View style={styles.columns}>
        <View style={isWide ? panelStyle : styles.fill}>
          <MapPointRequestContext value={isWide ? registerPointRequest : null}>
            <MapFocusContext value={isWide ? registerFocus : null}>{children}</MapFocusContext>
          </MapPointRequestContext>
        </View>
        {isWide && (
          <RenderBoundary>
            <MapPane />
          </RenderBoundary>
        )}
        {hasAttentionPanel && <RenderBoundary>{attentionPanel}</RenderBoundary>}
      </View>
      {tools.draft?.step === 'details' && <FeatureSheet draft={tools.draft} tools={tools} />}
    </MapWorkspaceContext>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: { borderRightWidth: 1 },
});
