import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationPermission } from '@/platform/location';

export interface DeviceStatus {
  /** `online` means that the socket is connected and the cache has caught up. */
  connection: 'connecting' | 'offline' | 'online';
  /** What the tracker is getting from the location provider while it runs. */
  gps: 'inaccurate' | 'ok' | 'searching' | 'storage_full' | 'unavailable';
  isForeground: boolean;
  /** The explanation that precedes the system's location prompt awaits the member's answer. */
  isLocationDisclosurePending: boolean;
  /** Null until the system has been asked. */
  locationPermission: LocationPermission | null;
}

const initialState: DeviceStatus = {
  connection: 'connecting',
  gps: 'searching',
  isForeground: true,
  isLocationDisclosurePending: false,
  locationPermission: null,
};

export const { actions: deviceStatusActions, reducer: deviceStatusReducer } = createSlice({
  name: 'deviceStatus',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<DeviceStatus>>) => {
      Object.assign(state, payload);
    },
  },
});
