import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/models/failure';
import type { ServerInfo } from '@/models/server';

interface ConnectionState {
  isConnecting: boolean;
  /** Set from a failure until the next successful connection. */
  failure?: Failure;
  /** Increases with each successful connection. */
  connectionCount: number;
}

const initialState: ConnectionState = { isConnecting: true, connectionCount: 0 };

/** The server accepted the login, but refused a request for lack of a right. */
export const requestForbidden = createAction('connection/requestForbidden');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    /** Has no effect while connected. */
    reconnectRequested(state) {
      state.isConnecting ||= state.failure !== undefined;
    },
    serverConnected(state, _action: PayloadAction<ServerInfo>) {
      state.isConnecting = false;
      state.failure = undefined;
      state.connectionCount += 1;
    },
    connectionFailed(state, { payload }: PayloadAction<Failure>) {
      state.isConnecting = false;
      state.failure = payload;
    },
  },
});

export const { reconnectRequested, serverConnected, connectionFailed } = connectionSlice.actions;
