import Building from 'lucide-react-native/icons/building';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '@domain/fields';
import { MINUTE_MS } from '@domain/time';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { CountBadge } from '@/components/atoms/CountBadge';
import { IconTile } from '@/components/atoms/IconTile';
import { getMessageTime, type ThreadMessage } from '@/hooks/messages/threadRows';
import type { ChannelSummary } from '@/hooks/messages/useChannelSummaries';
import { useChannelUnreadCount } from '@/hooks/messages/useChannelUnreadCount';
import { useMessageSender } from '@/hooks/messages/useMessageSender';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

import { DeliveryIcon } from '../DeliveryIcon';

type Props = { channel: ChannelSummary };

const TILE_BY_KIND = {
  operation: { icon: Siren, tone: 'danger' },
  org: { icon: Building, tone: 'accent' },
  team: { icon: Users, tone: 'success' },
} as const;

function ActivityTime({ time }: { time: Timestamp }): ReactElement {
  const { formatClockTime, formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const day = formatDay(time, nowMs);
  return (
    <AppText color="mutedText" variant="caption">
      {day === formatDay(nowMs, nowMs) ? formatClockTime(time) : day}
    </AppText>
  );
}

function MessagePreview({ message }: { message: ThreadMessage }): ReactElement {
  const { t } = useTranslation();
  const { formatShortName } = useFormatters();
  const { isOwn, sender } = useMessageSender(message);
  const senderName = sender ? formatShortName(sender.full_name) : t('common.formerMember');
  return (
    <>
      {isOwn && <DeliveryIcon color="mutedText" message={message} />}
      <AppText color="mutedText" numberOfLines={1} style={styles.fill}>
        {isOwn ? t('messages.you') : senderName}: {message.body}
      </AppText>
    </>
  );
}

export function ChannelCard({
  channel: { closed_at, id, kind, lastMessage, name },
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useChannelUnreadCount(id);
  const { icon, tone } = TILE_BY_KIND[kind];
  return (
    <Card onPress={() => navigation.navigate('Channel', { channelId: id })} style={styles.card}>
      <IconTile icon={icon} tone={closed_at === null ? tone : 'neutral'} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText numberOfLines={2} style={styles.fill} variant="subheading">
            {name}
          </AppText>
          {lastMessage && <ActivityTime time={getMessageTime(lastMessage)} />}
        </View>
        <View style={styles.line}>
          {lastMessage ? (
            <MessagePreview message={lastMessage} />
          ) : (
            <AppText color="mutedText">{t('messages.empty')}</AppText>
          )}
          <CountBadge {...unreadCount} tone="accent" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  fill: { flex: 1 },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
});
