import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Banner } from '@/components/molecules/Banner';
import { useMessagePage } from '@/hooks/messages/useMessagePage';
import { useTheme } from '@/hooks/theme/useTheme';

type Props = {
  beforeOrdinal?: number;
  channelId: string;
  /** Shown if the server has no such messages. */
  emptyState?: ReactElement;
};

/** A placeholder for messages that the cache lacks. It loads them as soon as the list renders it. */
export function HistoryLoader({ beforeOrdinal, channelId, emptyState }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: messageCount, error, refetch } = useMessagePage(channelId, beforeOrdinal);
  if (emptyState && messageCount === 0) {
    return emptyState;
  }
  return (
    <View style={styles.container}>
      {error ? (
        <Banner
          action={{ label: t('common.retry'), onPress: refetch }}
          message={t('messages.historyFailed')}
          shape="rounded"
          tone="neutral"
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.mutedText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
});
