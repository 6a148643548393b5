import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '@domain/messages';

import { sessionActions } from './session';

export type MessageReference = Pick<Message, 'channel_id' | 'id' | 'ordinal'>;

interface Draft {
  channelId: string;
  text: string;
}

interface MessagingState {
  drafts: Draft[];
  /** The last message read in each channel, until the server has stored its read marker. */
  pendingReads: MessageReference[];
}

const initialState: MessagingState = { drafts: [], pendingReads: [] };

export const { actions: messagingActions, reducer: messagingReducer } = createSlice({
  name: 'messaging',
  initialState,
  reducers: {
    draftChanged: (state, { payload }: PayloadAction<Draft>) => {
      const otherDrafts = state.drafts.filter(({ channelId }) => channelId !== payload.channelId);
      state.drafts = payload.text === '' ? otherDrafts : [...otherDrafts, payload];
    },
    messageRead: (
      state,
      { payload: { channel_id, id, ordinal } }: PayloadAction<MessageReference>,
    ) => {
      const otherReads = state.pendingReads.filter((read) => read.channel_id !== channel_id);
      state.pendingReads = [...otherReads, { channel_id, id, ordinal }];
    },
    pendingReadSettled: (state, { payload: messageId }: PayloadAction<string>) => {
      state.pendingReads = state.pendingReads.filter(({ id }) => id !== messageId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
