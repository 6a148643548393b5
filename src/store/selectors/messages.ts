import { createSelector } from '@reduxjs/toolkit';

import type { Message, MessageInput } from '@domain/messages';

import type { RootState } from '../createStore';
import type { OutboxItem } from '../slices/outbox';
import { selectUnsentItems } from './outbox';
import { selectRows, selectRowTable } from './rows';

export interface UnsentMessage extends MessageInput {
  outboxItem: OutboxItem;
}

const NO_MESSAGES: readonly Message[] = [];

/** Each channel's cached messages, oldest first. */
export const selectMessagesByChannel = createSelector(
  [(state: RootState) => selectRows(state, 'messages')],
  (messages): ReadonlyMap<string, readonly Message[]> => {
    const messagesByChannel = new Map<string, Message[]>();
    for (const message of [...messages].sort((a, b) => a.ordinal - b.ordinal)) {
      const channelMessages = messagesByChannel.get(message.channel_id) ?? [];
      channelMessages.push(message);
      messagesByChannel.set(message.channel_id, channelMessages);
    }
    return messagesByChannel;
  },
);

export function selectChannelMessages(state: RootState, channelId: string): readonly Message[] {
  return selectMessagesByChannel(state).get(channelId) ?? NO_MESSAGES;
}

/** Waiting and refused messages, oldest first, except those that the socket has already delivered. */
export const selectUnsentMessages = createSelector(
  [selectUnsentItems, (state: RootState) => selectRowTable(state, 'messages')],
  (items, storedMessages): UnsentMessage[] =>
    items
      .filter(({ kind }) => kind === 'sendMessage')
      .map((outboxItem) => ({ ...(outboxItem.payload as MessageInput), outboxItem }))
      .filter(({ id }) => !(id in storedMessages)),
);

export function selectDraftText(state: RootState, channelId: string): string {
  return state.messaging.drafts.find((draft) => draft.channelId === channelId)?.text ?? '';
}
