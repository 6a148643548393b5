import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '@domain/fields';
import { MINUTE_MS } from '@domain/time';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { FONT_FAMILY } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';
import { getMessageTime, type ThreadRow } from '@/hooks/messages/threadRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useNow } from '@/hooks/time/useNow';

import { HistoryLoader } from './HistoryLoader';
import { MessageBubble } from './MessageBubble';

function DaySeparator({ time }: { time: Timestamp }): ReactElement {
  const { colors } = useAppearance();
  const { formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  return (
    <View style={[styles.day, { backgroundColor: colors.tint.neutral }]}>
      <AppText style={styles.dayLabel} variant="caption">
        {formatDay(time, nowMs)}
      </AppText>
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  gapEndOrdinal,
  isFirstOfDay,
  message,
}: ThreadRow): ReactElement {
  const daySeparator = isFirstOfDay && <DaySeparator time={getMessageTime(message)} />;
  return (
    <View>
      {gapEndOrdinal === null ? (
        daySeparator
      ) : (
        <HistoryLoader
          beforeOrdinal={gapEndOrdinal}
          channelId={message.channel_id}
          errorFooter={daySeparator}
        />
      )}
      <MessageBubble message={message} />
    </View>
  );
});

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  dayLabel: { fontFamily: FONT_FAMILY.semiBold },
});
