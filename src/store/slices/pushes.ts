import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Push, PushTarget } from '@domain/pushes';

import { sessionActions } from './session';

/** What screens need of pushes. The PushInbox stores the pushes itself. */
interface PushesState {
  /** The screen of a pressed notification, until the navigator has opened it. */
  pendingTarget: null | PushTarget;
  /** A push that arrived in the foreground, until its toast is shown. */
  pendingToast: null | Push;
  /** Unconfirmed, oldest first. */
  standDowns: Push[];
}

const initialState: PushesState = { pendingTarget: null, pendingToast: null, standDowns: [] };

export const { actions: pushesActions, reducer: pushesReducer } = createSlice({
  name: 'pushes',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<PushesState>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
