import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { VirtualList } from '@/components/molecules/VirtualList';
import { AlertsLink } from '@/components/organisms/AlertsLink';
import { FirstSyncState } from '@/components/organisms/FirstSyncState';
import { AppScreen } from '@/components/templates/AppScreen';
import { useChannelSummaries, type ChannelSummary } from '@/hooks/messages/useChannelSummaries';
import { useConnection } from '@/hooks/session/useConnection';

import { ChannelCard } from './ChannelCard';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const { lastSyncAt } = useConnection();
  const channels = useChannelSummaries();
  const firstClosedId = channels.find(({ closed_at }) => closed_at !== null)?.id;

  function renderChannel({ item }: { item: ChannelSummary }): ReactElement {
    return (
      <View style={styles.item}>
        {item.id === firstClosedId && <SectionTitle title={t('messages.closedSection')} />}
        <ChannelCard channel={item} />
      </View>
    );
  }

  if (lastSyncAt === null) {
    return (
      <AppScreen title={t('tabs.messages')}>
        <FirstSyncState />
      </AppScreen>
    );
  }
  return (
    <AppScreen scrollable={false} title={t('tabs.messages')}>
      <VirtualList
        data={channels}
        ListHeaderComponent={AlertsLink}
        ListHeaderComponentStyle={styles.header}
        renderItem={renderChannel}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  item: { gap: SPACING.md },
});
