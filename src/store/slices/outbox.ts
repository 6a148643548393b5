import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@domain/fields';
import type { FailureCode } from '@/data/requestError';
import type { WriteKind } from '@/data/writes';

import { sessionActions } from './session';

export interface OutboxItem {
  attempts: number;
  /** Why the last attempt failed. */
  error_code: FailureCode | null;
  /** Also the request's Idempotency-Key. */
  id: string;
  kind: WriteKind;
  /** Null if the item is due. */
  next_try_at: null | Timestamp;
  /** Increases with each item. Clocks can step backward, so they do not order the queue. */
  ordinal: number;
  payload: unknown;
  queued_at: Timestamp;
  /**
   * `unconfirmed` waited too long to go out without asking its author. `stored` has reached the
   * server, and keeps its overlay until a sync has brought the rows that changed with it.
   */
  state: 'refused' | 'stored' | 'unconfirmed' | 'waiting';
  /** The member's own text that identifies the write, such as a task's title. */
  summary: string;
  /** How many of the write's photos the server has confirmed. */
  uploaded_photo_count: number;
}

/** A mirror for screens. The Outbox stores its items itself, one awaited key each. */
interface OutboxState {
  fixCount: number;
  items: OutboxItem[];
  /** The photo that is being uploaded, and its sent fraction from 0 to 1. */
  photoUpload: { fraction: number; photoId: string } | null;
}

const initialState: OutboxState = { fixCount: 0, items: [], photoUpload: null };

export const { actions: outboxActions, reducer: outboxReducer } = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    fixCountChanged: (state, { payload }: PayloadAction<number>) => {
      state.fixCount = payload;
    },
    itemsChanged: (state, { payload }: PayloadAction<OutboxItem[]>) => {
      state.items = payload;
    },
    photoUploadChanged: (state, { payload }: PayloadAction<OutboxState['photoUpload']>) => {
      state.photoUpload = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
