import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SERVER_PREFERENCES, type ServerPreferences } from '@/models/settings';
import type { VideoEngineId } from '@/models/video';

const MAX_RECENT_COUNT = 10;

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
    searchRemembered(state, { payload: text }: PayloadAction<string>) {
      state.recentSearches = moveToFront(state.recentSearches, text);
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
    videoEngineRemembered(state, { payload }: PayloadAction<VideoEngineId | undefined>) {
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
  searchRemembered,
  recentSearchesCleared,
  videoEngineRemembered,
} = preferencesSlice.actions;
