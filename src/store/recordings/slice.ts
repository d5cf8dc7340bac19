import { combineReducers, createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WatchState } from '@/models/recording';

import { createCachedList } from '../cachedList';

export const recordingsRefreshRequested = createAction('recordings/refreshRequested');
export const recordingsScreenFocused = createAction('recordings/screenFocused');
export const recordingsScreenBlurred = createAction('recordings/screenBlurred');

export const recordingList = createCachedList(
  'recordings',
  async (client, signal) =>
    client.info.rights.canRecord ? client.recordings.getRecordings(signal) : [],
  recording => recording.uuid,
);

export const seriesRuleList = createCachedList(
  'seriesRules',
  async (client, signal) =>
    client.info.rights.canRecord ? client.recordings.getSeriesRules(signal) : [],
  rule => rule.uuid,
);

/** By recording uuid. Each state takes precedence over the server's. */
export type DeviceWatchStates = Record<string, WatchState>;

interface WatchStateChange {
  recordingUuid: string;
  watchState: WatchState;
}

const deviceWatchStatesSlice = createSlice({
  name: 'deviceWatchStates',
  initialState: {} as DeviceWatchStates,
  reducers: {
    watchStatesRestored: (state, { payload }: PayloadAction<DeviceWatchStates>) => ({
      ...payload,
      ...state,
    }),
    watchStateChanged(state, { payload }: PayloadAction<WatchStateChange>) {
      state[payload.recordingUuid] = payload.watchState;
    },
    deviceWatchStateDiscarded(state, { payload: recordingUuid }: PayloadAction<string>) {
      delete state[recordingUuid];
    },
  },
});

export const { watchStatesRestored, watchStateChanged, deviceWatchStateDiscarded } =
  deviceWatchStatesSlice.actions;

export const recordingsReducer = combineReducers({
  list: recordingList.reducer,
  seriesRules: seriesRuleList.reducer,
  deviceWatchStates: deviceWatchStatesSlice.reducer,
});
