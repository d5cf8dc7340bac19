import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NamedStream } from '@/models/stream';
import type { CastReceiver } from '@/services/cast/CastService';

export interface CastSession extends NamedStream {
  status: 'connecting' | 'playing';
}

interface CastState {
  receiver?: CastReceiver;
  session?: CastSession;
  /** Each increase shows "Cast failed". */
  failureCount: number;
}

const initialState: CastState = { failureCount: 0 };

export const castSlice = createSlice({
  name: 'cast',
  initialState,
  reducers: {
    castReceiverFound(state, { payload }: PayloadAction<CastReceiver>) {
      state.receiver = payload;
    },
    /** Replaces any session. */
    castRequested(state, { payload }: PayloadAction<NamedStream>) {
      state.session = { ...payload, status: 'connecting' };
    },
    castStarted(state) {
      if (state.session) {
        state.session.status = 'playing';
      }
    },
    castStopRequested(state) {
      state.session = undefined;
    },
    castFailed(state) {
      if (state.session) {
        state.session = undefined;
        state.failureCount += 1;
      }
    },
  },
});

export const { castReceiverFound, castRequested, castStarted, castStopRequested, castFailed } =
  castSlice.actions;
