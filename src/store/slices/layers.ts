import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionActions } from './session';

interface LayersState {
  /** The layers that the member has switched on, on this device. */
  enabledIds: string[];
}

const initialState: LayersState = { enabledIds: [] };

export const { actions: layersActions, reducer: layersReducer } = createSlice({
  name: 'layers',
  initialState,
  reducers: {
    toggled: (state, { payload }: PayloadAction<{ isEnabled: boolean; layerId: string }>) => {
      const otherIds = state.enabledIds.filter((id) => id !== payload.layerId);
      state.enabledIds = payload.isEnabled ? [...otherIds, payload.layerId] : otherIds;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => initialState);
  },
});
