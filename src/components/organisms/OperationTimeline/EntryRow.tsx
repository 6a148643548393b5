import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS } from '@domain/time';
import type { TimelineEntry, TimelineKind } from '@domain/timeline';
import { describeTimelineEntry } from '@translations/timelineEntries';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { useRowTable } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { entry: TimelineEntry; newerEntry: TimelineEntry | undefined };

const EMERGENCY_KINDS = new Set<TimelineKind>([
  'contact_lost',
  'evacuation_ordered',
  'hazard_entered',
  'roll_call_not_ok',
  'sos_raised',
]);

export function EntryRow({ entry, newerEntry }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDay, formatDuration } = useFormatters();
  const members = useRowTable('members');
  const nowMs = useNow(MINUTE_MS);
  const day = formatDay(entry.occurred_at, nowMs);
  const delayMs = Date.parse(entry.received_at) - Date.parse(entry.occurred_at);

  return (
    <View accessible>
      {day !== formatDay(newerEntry?.occurred_at ?? nowMs, nowMs) && (
        <AppText color="mutedText" style={styles.day} variant="caption">
          {day}
        </AppText>
      )}
      <View style={styles.row}>
        <AppText color="mutedText" style={styles.time}>
          {formatClockTime(entry.occurred_at)}
        </AppText>
        <View style={styles.texts}>
          <AppText color={EMERGENCY_KINDS.has(entry.kind) ? 'danger' : 'text'}>
            {describeTimelineEntry(t, entry, (memberId) => members[memberId]?.full_name)}
          </AppText>
          {delayMs >= MINUTE_MS && (
            <AppText color="mutedText" variant="caption">
              {t('timeline.receivedLate', { duration: formatDuration(delayMs) })}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'], minWidth: 44 },
});
