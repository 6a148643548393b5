import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@domain/fields';
import type { Coordinates } from '@domain/geo';

import { sessionActions } from './session';

export interface LivePosition extends Coordinates {
  recorded_at: Timestamp;
  /** The unit row's `seq` when this arrived. A later row carries its own position, or none. */
  seq: number;
}

/** Positions from `fix` frames, by unit id. Not persisted: they change ten times a second. */
const initialState: Record<string, LivePosition> = {};

export const { actions: livePositionsActions, reducer: livePositionsReducer } = createSlice({
  name: 'livePositions',
  initialState,
  reducers: {
    cleared: () => initialState,
    received: (state, { payload }: PayloadAction<Record<string, LivePosition>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
