import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '@domain/geo';

import { sessionActions } from './session';

export interface ReportDraft {
  body: string;
  operationId: null | string;
  photoIds: string[];
  pin: Coordinates | null;
  /** Changes with every edit, so that the server deduplicates identical submissions and no others. */
  reportId: string;
}

export type ReportDraftPatch = Partial<Omit<ReportDraft, 'reportId'>>;

/** A mirror for screens. `ReportDraftStore` stores the draft itself. */
export const { actions: reportDraftActions, reducer: reportDraftReducer } = createSlice({
  name: 'reportDraft',
  initialState: null as null | ReportDraft,
  reducers: {
    changed: (_state, { payload }: PayloadAction<null | ReportDraft>) => payload,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionActions.ended, () => null);
  },
});
