import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FIX_RETENTION_MS } from '@domain/fixes';
import type { Operation } from '@domain/operations';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { Banner } from '@/components/molecules/Banner';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { usePlayback } from '@/hooks/replay/usePlayback';
import type { Replay } from '@/hooks/replay/useReplay';
import { useFormatters } from '@/hooks/text/useFormatters';

import { LatestEntry } from './LatestEntry';
import { ReplayMap } from './ReplayMap';
import { TimeSlider } from './TimeSlider';

type Props = { operation: Operation; replay: Replay };

const DEFAULT_SPEED = 60;
const SPEED_OPTIONS = [10, DEFAULT_SPEED, 600].map((value) => ({ label: `${value}×`, value }));

function findNotice(
  { isTruncated, loadedAtMs, tracks }: Replay,
  startMs: number,
): 'empty' | 'expired' | 'truncated' | null {
  if (isTruncated) {
    return 'truncated';
  }
  if (loadedAtMs - startMs >= FIX_RETENTION_MS) {
    return 'expired';
  }
  return tracks.length === 0 ? 'empty' : null;
}

export function ReplayPlayer({ operation, replay }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatElapsedTime } = useFormatters();
  const [speed, setSpeed] = useState(DEFAULT_SPEED);
  const startMs = Date.parse(operation.opened_at);
  const endMs = operation.closed_at === null ? replay.loadedAtMs : Date.parse(operation.closed_at);
  const durationMs = Math.max(1, endMs - startMs);
  const { isPlaying, seekTo, timeMs, togglePlayback } = usePlayback(startMs, endMs, speed);
  const timeText = `${formatDateTime(timeMs)} · +${formatElapsedTime(timeMs - startMs)}`;
  const notice = findNotice(replay, startMs);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {notice && <Banner message={t(`replay.notices.${notice}`)} shape="rounded" tone="warning" />}
      <ReplayMap operation={operation} timeMs={timeMs} tracks={replay.tracks} />
      <AppText variant="subheading">{timeText}</AppText>
      <LatestEntry operationId={operation.id} timeMs={timeMs} />
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'replay.pause' : 'replay.play')}
          onPress={togglePlayback}
          variant="primary"
        />
        <TimeSlider
          fraction={(timeMs - startMs) / durationMs}
          onChange={(fraction) => seekTo(startMs + Math.round(fraction * durationMs))}
          valueText={timeText}
        />
      </View>
      <ChipGroup
        label={t('replay.speed')}
        onChange={setSpeed}
        options={SPEED_OPTIONS}
        value={speed}
      />
      <AppText color="mutedText" variant="caption">
        {t('replay.gapsHint')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.md, userSelect: 'none' },
  controls: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
});
