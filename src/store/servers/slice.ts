import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Server } from '@/models/server';

import { connectionFailed, serverConnected } from '../connection/slice';

interface ServersState {
  items: Server[];
  activeId?: string;
  /** Also increases when the active server is edited, which keeps its id. */
  activationCount: number;
}

const initialState: ServersState = { items: [], activationCount: 0 };

export const serversSlice = createSlice({
  name: 'servers',
  initialState,
  reducers: {
    serversRestored(state, { payload }: PayloadAction<Server[]>) {
      state.items = payload;
    },
    serverSaved(state, { payload }: PayloadAction<Server>) {
      const index = state.items.findIndex(server => server.id === payload.id);
      state.items[index === -1 ? state.items.length : index] = payload;
    },
    serverDeleted(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(server => server.id !== payload);
    },
    /** Cancels the sagas of the previous server and resets its slices. */
    activeServerChanged(state, { payload }: PayloadAction<string | undefined>) {
      state.activeId = payload;
      state.activationCount += 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(serverConnected, (state, { payload }) => {
        updateActiveServer(state, { lastStatus: 'ok', info: payload });
      })
      .addCase(connectionFailed, (state, { payload }) => {
        updateActiveServer(state, { lastStatus: payload.kind === 'auth' ? 'auth' : 'unreachable' });
      }),
});

function updateActiveServer(state: ServersState, changes: Partial<Server>): void {
  const activeServer = state.items.find(server => server.id === state.activeId);
  if (activeServer) {
    Object.assign(activeServer, changes);
  }
}

export const { serversRestored, serverSaved, serverDeleted, activeServerChanged } =
  serversSlice.actions;
