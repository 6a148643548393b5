import { useEffect } from 'react';

import { selectChannelMessages } from '@/store/selectors/messages';

import { useIsScreenVisible } from '../navigation/useIsScreenVisible';
import { useCommand } from '../outbox/useCommand';
import { useStoreSelector } from '../runtime/useStoreSelector';

/** Keeps the channel read for as long as the end of its thread is on screen. */
export function useMarkChannelRead(channelId: string, isScrolledToEnd: boolean): void {
  const markChannelRead = useCommand('markChannelRead');
  const isScreenVisible = useIsScreenVisible();
  const isForeground = useStoreSelector((state) => state.deviceStatus.isForeground);
  const lastMessage = useStoreSelector((state) => selectChannelMessages(state, channelId).at(-1));
  const isReading = isScrolledToEnd && isScreenVisible && isForeground;
  useEffect(() => {
    if (isReading && lastMessage) {
      void markChannelRead(lastMessage.channel_id);
    }
  }, [isReading, lastMessage, markChannelRead]);
}
