import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { Banner } from '@/components/molecules/Banner';
import { useMessagePage } from '@/hooks/messages/useMessagePage';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  beforeOrdinal?: number;
  channelId: string;
  /** Shown if the server has no such messages. */
  emptyState?: ReactElement;
  /** Shown under the error if the messages cannot be loaded. */
  errorFooter?: ReactNode;
};

/** A placeholder for messages that the cache lacks. It loads them as soon as the list renders it. */
export function HistoryLoader({
  beforeOrdinal,
  channelId,
  emptyState,
  errorFooter,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { data: messageCount, error, refetch } = useMessagePage(channelId, beforeOrdinal);
  if (emptyState && messageCount === 0) {
    return emptyState;
  }
  if (error) {
    return (
      <View style={styles.failure}>
        <Banner
          action={{ label: t('common.retry'), onPress: refetch }}
          message={t('messages.historyFailed')}
          shape="rounded"
          tone="neutral"
        />
        {errorFooter}
      </View>
    );
  }
  return (
    <View style={[styles.spinner, { backgroundColor: colors.page }]}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.mutedText} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingTop: SPACING.md },
  // Takes no height: the list anchors on the row's top, so the message would move after the load.
  spinner: {
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    padding: SPACING.sm,
    position: 'absolute',
    top: 0,
    zIndex: 1,
  },
});
