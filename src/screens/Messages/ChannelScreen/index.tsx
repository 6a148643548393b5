import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '@domain/messages';
import { SPACING } from '@/assets/theme/metrics';
import { VirtualList } from '@/components/molecules/VirtualList';
import { AppScreen } from '@/components/templates/AppScreen';
import { RowLoader } from '@/components/templates/RowLoader';
import type { ThreadRow } from '@/hooks/messages/threadRows';
import { useMarkChannelRead } from '@/hooks/messages/useMarkChannelRead';
import { useThreadRows } from '@/hooks/messages/useThreadRows';
import type { ScreenProps } from '@/types/navigation';

import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { useAutoScroll } from './useAutoScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

function renderRow({ item }: { item: ThreadRow }): ReactElement {
  return <MessageRow {...item} />;
}

function ChannelThread({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const rows = useThreadRows(channel.id);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const { isScrolledToEnd, listHandlers, scrollToEnd } = useAutoScroll(listRef);
  useMarkChannelRead(channel.id, isScrolledToEnd);

  return (
    <AppScreen
      footer={<Composer channelId={channel.id} onSend={scrollToEnd} />}
      scrollable={false}
      subtitle={t(`messages.audience.${channel.closed_at === null ? channel.kind : 'closed'}`)}
      title={channel.name}
    >
      <View style={styles.thread}>
        {rows.length === 0 ? (
          <EmptyThread channel={channel} />
        ) : (
          <VirtualList
            {...listHandlers}
            contentContainerStyle={undefined}
            data={rows}
            ItemSeparatorComponent={null}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            ref={listRef}
            renderItem={renderRow}
            tabIndex={0}
          />
        )}
        {!isScrolledToEnd && <JumpToLatestButton channelId={channel.id} onPress={scrollToEnd} />}
      </View>
    </AppScreen>
  );
}

export function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RowLoader collection="channels" id={route.params.channelId} title={t('tabs.messages')}>
      {(channel) => <ChannelThread channel={channel} key={channel.id} />}
    </RowLoader>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's top padding, so that messages scroll up to the header.
  thread: { flex: 1, marginTop: -SPACING.lg },
});
