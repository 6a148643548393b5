import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnitContact } from '@domain/contact';
import type { Timestamp } from '@domain/fields';

import { livePositionsActions } from './livePositions';
import { sessionActions } from './session';

export interface LiveContact extends UnitContact {
  contact_at: Timestamp;
}

/** Contacts from `contact` frames, by unit id, until they move to the cache with the positions. */
const initialState: Record<string, LiveContact> = {};

export const { actions: liveContactsActions, reducer: liveContactsReducer } = createSlice({
  name: 'liveContacts',
  initialState,
  reducers: {
    received: (state, { payload }: PayloadAction<Record<string, LiveContact>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(livePositionsActions.cleared, () => initialState);
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
