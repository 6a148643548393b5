import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toTimestamp } from '@domain/time';
import { describeTimelineEntry } from '@translations/timelineEntries';
import { TYPOGRAPHY } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';
import { useRowTable } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useTimeline } from '@/hooks/timeline/useTimeline';

type Props = { operationId: string; timeMs: number };

const LINE_COUNT = 2;

/** The last timeline entry at or before `timeMs`. */
export function LatestEntry({ operationId, timeMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const members = useRowTable('members');
  const timestamp = toTimestamp(timeMs);
  const entry = useTimeline(operationId).data?.find(({ occurred_at }) => occurred_at <= timestamp);

  return (
    <AppText numberOfLines={LINE_COUNT} style={styles.text}>
      {entry &&
        `${formatClockTime(entry.occurred_at)} · ${describeTimelineEntry(t, entry, (id) => members[id]?.full_name)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Reserved, so that the map keeps its size during playback.
  text: { minHeight: LINE_COUNT * TYPOGRAPHY.body.lineHeight },
});
