import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasRole, type Member } from '@domain/members';
import { MINUTE_MS } from '@domain/time';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { ColorDot } from '@/components/atoms/ColorDot';
import { getMessageTime, isUnsentMessage, type ThreadMessage } from '@/hooks/messages/threadRows';
import { useMessageSender } from '@/hooks/messages/useMessageSender';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useAppearance } from '@/hooks/theme/useAppearance';

import { DeliveryIcon } from '../DeliveryIcon';
import { RefusalActions } from './RefusalActions';

type Props = { message: ThreadMessage };

/** A message that was queued for this long says so, as what it reports may be out of date. */
const MIN_DISPLAYED_DELAY_MS = 2 * MINUTE_MS;

function SenderLine({ sender }: { sender: Member | undefined }): ReactElement {
  const { t } = useTranslation();
  const team = useRow('teams', sender?.team_id);
  const affiliation =
    sender && hasRole(sender, 'dispatcher') ? t(`labels.role.${sender.role}`) : team?.name;
  return (
    <View style={styles.line}>
      {team && <ColorDot color={team.color} />}
      <AppText color="accent" numberOfLines={2} variant="caption">
        {[sender?.full_name ?? t('common.formerMember'), affiliation].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

export function MessageBubble({ message }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { formatClockTime, formatDuration } = useFormatters();
  const { isOwn, sender } = useMessageSender(message);
  const isRefused = isUnsentMessage(message) && message.outboxItem.state === 'refused';
  const isFilled = isOwn && !isRefused;
  const captionColor = isFilled ? 'onFill' : 'mutedText';
  const bubbleColors = isFilled
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { backgroundColor: colors.card, borderColor: isRefused ? colors.danger : colors.line };
  const time = getMessageTime(message);
  const delayMs = Date.parse(time) - Date.parse(message.client_created_at);

  return (
    <View style={[styles.bubble, bubbleColors, isOwn && styles.trailing]}>
      {!isOwn && <SenderLine sender={sender} />}
      <AppText color={isFilled ? 'onFill' : 'text'} selectable variant="bodyLarge">
        {message.body}
      </AppText>
      <View style={[styles.line, isOwn && styles.trailing]}>
        <AppText color={captionColor} variant="caption">
          {delayMs < MIN_DISPLAYED_DELAY_MS
            ? formatClockTime(time)
            : t('messages.delayedTime', {
                delay: formatDuration(delayMs),
                time: formatClockTime(time),
              })}
        </AppText>
        {isOwn && <DeliveryIcon color={captionColor} message={message} />}
      </View>
      {isRefused && <RefusalActions item={message.outboxItem} key={message.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    gap: 2,
    marginTop: SPACING.md,
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  trailing: { alignSelf: 'flex-end' },
});
