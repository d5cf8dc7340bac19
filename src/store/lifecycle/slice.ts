import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getNowSeconds } from '@/utils/time';

interface LifecycleState {
  startup: 'loading' | 'ready' | 'failed';
  isForeground: boolean;
  /** In the store, so that a selector re-renders its component only when its result changes. */
  nowSeconds: number;
  saveFailureCount: number;
}

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: (): LifecycleState => ({
    startup: 'loading',
    isForeground: true,
    nowSeconds: getNowSeconds(),
    saveFailureCount: 0,
  }),
  reducers: {
    startupRetried(state) {
      state.startup = 'loading';
    },
    startupCompleted(state) {
      state.startup = 'ready';
    },
    startupFailed(state) {
      state.startup = 'failed';
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    clockTicked(state, { payload }: PayloadAction<number>) {
      state.nowSeconds = payload;
    },
    saveFailed(state) {
      state.saveFailureCount += 1;
    },
  },
});

export const {
  startupRetried,
  startupCompleted,
  startupFailed,
  appForegrounded,
  appBackgrounded,
  clockTicked,
  saveFailed,
} = lifecycleSlice.actions;
