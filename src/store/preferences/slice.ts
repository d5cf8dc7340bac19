import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_SERVER_PREFERENCES,
  type RecordingDuration,
  type ServerPreferences,
} from '@/models/settings';
import type { VideoEngineId } from '@/models/video';

const MAX_RECENT_COUNT = 10;
const MAX_RECORDING_DURATION_COUNT = 100;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_SERVER_PREFERENCES,
  reducers: {
    preferencesRestored: (_state, { payload }: PayloadAction<ServerPreferences>) => payload,
    favouriteToggled(state, { payload: channelUuid }: PayloadAction<string>) {
      const favourites = state.favouriteChannelUuids;
      state.favouriteChannelUuids = favourites.includes(channelUuid)
        ? favourites.filter(uuid => uuid !== channelUuid)
        : [channelUuid, ...favourites];
    },
    channelWatched(state, { payload: channelUuid }: PayloadAction<string>) {
      state.recentChannelUuids = moveToFront(state.recentChannelUuids, channelUuid);
    },
    recentSearchAdded(state, { payload: text }: PayloadAction<string>) {
      state.recentSearches = moveToFront(state.recentSearches, text);
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
    recordingDurationMeasured(state, { payload }: PayloadAction<RecordingDuration>) {
      const otherDurations = state.recordingDurations.filter(
        ({ recordingUuid }) => recordingUuid !== payload.recordingUuid,
      );
      state.recordingDurations = [payload, ...otherDurations].slice(
        0,
        MAX_RECORDING_DURATION_COUNT,
      );
    },
    fallbackEngineConfirmed(state, { payload }: PayloadAction<VideoEngineId | undefined>) {
      state.videoEngine = payload;
    },
  },
});

function moveToFront(recentValues: string[], value: string): string[] {
  return [value, ...recentValues.filter(other => other !== value)].slice(0, MAX_RECENT_COUNT);
}

export const {
  preferencesRestored,
  favouriteToggled,
  channelWatched,
  recentSearchAdded,
  recentSearchesCleared,
  recordingDurationMeasured,
  fallbackEngineConfirmed,
} = preferencesSlice.actions;
