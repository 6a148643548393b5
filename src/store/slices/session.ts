import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClientConfig } from '@domain/clientConfig';
import type { Member } from '@domain/members';

interface SessionIdentity {
  memberId: string;
  serverUrl: string;
}

interface SessionState {
  clientConfig: ClientConfig;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** A random id of this installation. Empty until the first start has created it. */
  deviceId: string;
  /** A copy of the member's own row, which opens the app offline if the stored cache is gone. */
  fallbackMember: Member | null;
  memberId: null | string;
  organizationName: null | string;
  /** `expired` is signed out by the server rather than by the member. Not persisted. */
  phase: 'expired' | 'signed_in' | 'signed_out' | 'starting';
  /** Kept after signing out, as the default for the next sign-in. */
  serverUrl: null | string;
}

const initialState: SessionState = {
  clientConfig: { map_style_url: null, mapbox_token: null },
  clockOffsetMs: 0,
  deviceId: '',
  fallbackMember: null,
  memberId: null,
  organizationName: null,
  phase: 'starting',
  serverUrl: null,
};

export const { actions: sessionActions, reducer: sessionReducer } = createSlice({
  name: 'session',
  initialState,
  reducers: {
    clientConfigReceived: (state, { payload }: PayloadAction<ClientConfig>) => {
      Object.assign(state.clientConfig, payload);
    },
    clockOffsetMeasured: (state, { payload }: PayloadAction<number>) => {
      state.clockOffsetMs = payload;
    },
    deviceIdCreated: (state, { payload }: PayloadAction<string>) => {
      state.deviceId = payload;
    },
    ended: (
      { clockOffsetMs, deviceId, serverUrl },
      { payload: phase }: PayloadAction<'expired' | 'signed_out'>,
    ) => ({
      ...initialState,
      clockOffsetMs,
      deviceId,
      phase,
      serverUrl,
    }),
    fallbackMemberChanged: (state, { payload }: PayloadAction<Member>) => {
      state.fallbackMember = payload;
    },
    memberIdentified: (state, { payload }: PayloadAction<SessionIdentity>) => {
      Object.assign(state, payload);
    },
    organizationNameReceived: (state, { payload }: PayloadAction<string>) => {
      state.organizationName = payload;
    },
    started: (state, { payload }: PayloadAction<SessionIdentity>) => {
      Object.assign(state, payload, { phase: 'signed_in' });
    },
  },
});
