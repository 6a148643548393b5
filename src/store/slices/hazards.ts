import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionActions } from './session';

export interface HazardStay {
  isWarningConfirmed: boolean;
  zoneId: string;
}

/** The hazard zones that this device is in. Persisted, so that a restart does not repeat an alarm. */
const initialState: { stays: HazardStay[] } = { stays: [] };

export const { actions: hazardsActions, reducer: hazardsReducer } = createSlice({
  name: 'hazards',
  initialState,
  reducers: {
    stayEnded: (state, { payload: zoneId }: PayloadAction<string>) => {
      state.stays = state.stays.filter((stay) => stay.zoneId !== zoneId);
    },
    stayStarted: (state, { payload: zoneId }: PayloadAction<string>) => {
      state.stays.push({ isWarningConfirmed: false, zoneId });
    },
    warningConfirmed: (state, { payload: zoneId }: PayloadAction<string>) => {
      state.stays = state.stays.map((stay) =>
        stay.zoneId === zoneId ? { ...stay, isWarningConfirmed: true } : stay,
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
