import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Locale } from '@domain/members';
import type { PushCategory } from '@domain/pushes';

/** Settings of this device, which outlast a sign-out. */
export interface Preferences {
  colorScheme: 'dark' | 'light';
  hasSeenReadiness: boolean;
  /** Holds the connection off screen, where the platform can. */
  isReachableInBackground: boolean;
  /** The language while signed out. Null follows the device. */
  locale: Locale | null;
  mutedPushCategories: PushCategory[];
}

const initialState: Preferences = {
  colorScheme: 'dark',
  hasSeenReadiness: false,
  isReachableInBackground: true,
  locale: null,
  mutedPushCategories: [],
};

export const { actions: preferencesActions, reducer: preferencesReducer } = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<Preferences>>) => {
      Object.assign(state, payload);
    },
  },
});
