import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTarget } from '@domain/geo';
import type { Operation } from '@domain/operations';
import { RADIUS } from '@/assets/theme/metrics';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { MapCanvas } from '@/components/organisms/MapCanvas';
import { usePinSource } from '@/hooks/map/sources/usePinSource';
import { useReplaySource } from '@/hooks/map/sources/useReplaySource';
import type { ReplayTrack } from '@/hooks/replay/replayTracks';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapCamera } from '@/platform/map';

type Props = { operation: Operation; timeMs: number; tracks: readonly ReplayTrack[] };

export function ReplayMap({ operation, timeMs, tracks }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const camera = useMemo(
    (): MapCamera => ({
      kind: 'fit',
      points: [getTarget(operation), ...tracks.flatMap(({ segments }) => segments.flat())],
    }),
    [operation, tracks],
  );
  const sources = [usePinSource(getTarget(operation)), useReplaySource(tracks, timeMs)];

  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <MapCanvas
        accessibilityLabel={t('replay.map')}
        camera={camera}
        fallback={<MapUnavailable hint={t('replay.noMap')} />}
        sources={sources}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, borderWidth: 1, flex: 1, minHeight: 200, overflow: 'hidden' },
});
