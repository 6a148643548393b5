import { createSelector } from '@reduxjs/toolkit';

import type { Message } from '@domain/messages';

import type { RootState } from '../createStore';
import { selectMessagesByChannel } from './messages';
import { selectRows } from './rows';

export interface UnreadCount {
  count: number;
  /** True if the cache lacks some of the messages after the read marker. */
  isLowerBound: boolean;
}

/** The ordinal of the last message read in each channel, on this device or another. */
export const selectReadOrdinals = createSelector(
  [
    (state: RootState) => selectRows(state, 'read_markers'),
    (state: RootState) => state.messaging.pendingReads,
  ],
  (markers, pendingReads): ReadonlyMap<string, number> => {
    const readOrdinals = new Map<string, number>();
    for (const { channel_id, ordinal } of [...markers, ...pendingReads]) {
      readOrdinals.set(channel_id, Math.max(ordinal, readOrdinals.get(channel_id) ?? 0));
    }
    return readOrdinals;
  },
);

function countUnreadMessages(
  messages: readonly Message[],
  readOrdinal: number,
  memberId: null | string,
): UnreadCount {
  const newerMessages = messages.filter(({ ordinal }) => ordinal > readOrdinal);
  const lastOrdinal = newerMessages.at(-1)?.ordinal ?? readOrdinal;
  return {
    count: newerMessages.filter(({ sender_id }) => sender_id !== memberId).length,
    isLowerBound: newerMessages.length < lastOrdinal - readOrdinal,
  };
}

export const selectUnreadCounts = createSelector(
  [
    (state: RootState) => selectRows(state, 'channels'),
    selectMessagesByChannel,
    selectReadOrdinals,
    (state: RootState) => state.session.memberId,
  ],
  (channels, messagesByChannel, readOrdinals, memberId): ReadonlyMap<string, UnreadCount> =>
    new Map(
      channels.map(({ id }) => [
        id,
        countUnreadMessages(messagesByChannel.get(id) ?? [], readOrdinals.get(id) ?? 0, memberId),
      ]),
    ),
);

export const selectTotalUnreadCount = createSelector(
  [selectUnreadCounts],
  (countsByChannel): UnreadCount => {
    const counts = [...countsByChannel.values()];
    return {
      count: counts.reduce((total, { count }) => total + count, 0),
      isLowerBound: counts.some(({ isLowerBound }) => isLowerBound),
    };
  },
);
