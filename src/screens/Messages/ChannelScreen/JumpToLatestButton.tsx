import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { CountBadge } from '@/components/atoms/CountBadge';
import { IconButton } from '@/components/atoms/IconButton';
import { useChannelUnreadCount } from '@/hooks/messages/useChannelUnreadCount';

type Props = { channelId: string; onPress: () => void };

export function JumpToLatestButton({ channelId, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useChannelUnreadCount(channelId);
  return (
    <View style={styles.container}>
      <IconButton
        icon={ArrowDown}
        label={t('messages.jumpToLatest')}
        onPress={onPress}
        variant="surface"
      />
      <View style={styles.badge}>
        <CountBadge {...unreadCount} tone="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { left: -SPACING.sm, pointerEvents: 'none', position: 'absolute', top: -SPACING.sm },
  container: { bottom: SPACING.sm, position: 'absolute', right: 0 },
});
