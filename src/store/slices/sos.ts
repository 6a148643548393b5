import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionActions } from './session';

const MAX_DISMISSED_COUNT = 200;

interface SosState {
  /** Each SOS whose prompt the member has closed on this device. */
  dismissedIds: string[];
  isConfirmationOpen: boolean;
}

const initialState: SosState = { dismissedIds: [], isConfirmationOpen: false };

export const { actions: sosActions, reducer: sosReducer } = createSlice({
  name: 'sos',
  initialState,
  reducers: {
    confirmationToggled: (state, { payload }: PayloadAction<boolean>) => {
      state.isConfirmationOpen = payload;
    },
    promptDismissed: (state, { payload: sosId }: PayloadAction<string>) => {
      state.dismissedIds = [...state.dismissedIds, sosId].slice(-MAX_DISMISSED_COUNT);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
