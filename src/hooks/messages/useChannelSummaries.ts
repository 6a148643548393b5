import { createSelector } from '@reduxjs/toolkit';

import type { Channel } from '@domain/messages';
import type { RootState } from '@/store/createStore';
import { selectMessagesByChannel, selectUnsentMessages } from '@/store/selectors/messages';
import { selectRows } from '@/store/selectors/rows';

import { useStoreSelector } from '../runtime/useStoreSelector';
import { getMessageTime, type ThreadMessage } from './threadRows';

export interface ChannelSummary extends Channel {
  lastMessage: ThreadMessage | undefined;
}

function getLastActivityMs({ created_at, lastMessage }: ChannelSummary): number {
  return Date.parse(lastMessage ? getMessageTime(lastMessage) : created_at);
}

function compareChannels(a: ChannelSummary, b: ChannelSummary): number {
  const closedOrder = Number(a.closed_at !== null) - Number(b.closed_at !== null);
  return closedOrder || getLastActivityMs(b) - getLastActivityMs(a);
}

const selectChannelSummaries = createSelector(
  [
    (state: RootState) => selectRows(state, 'channels'),
    selectMessagesByChannel,
    selectUnsentMessages,
  ],
  (channels, messagesByChannel, unsentMessages): ChannelSummary[] => {
    const lastUnsentByChannel = new Map(
      unsentMessages.map((message) => [message.channel_id, message]),
    );
    return channels
      .map((channel) => ({
        ...channel,
        lastMessage:
          lastUnsentByChannel.get(channel.id) ?? messagesByChannel.get(channel.id)?.at(-1),
      }))
      .sort(compareChannels);
  },
);

/** The most recently active first, and those of closed operations last. */
export function useChannelSummaries(): ChannelSummary[] {
  return useStoreSelector(selectChannelSummaries);
}
