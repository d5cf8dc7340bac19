import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { castSlice } from './cast/slice';
import { channelsReducer } from './channels/slice';
import { connectionSlice } from './connection/slice';
import { guideSlice } from './guide/slice';
import { lifecycleSlice } from './lifecycle/slice';
import { logSlice } from './log/slice';
import { mediaCentresSlice } from './mediaCentres/slice';
import { muxList } from './muxes/slice';
import { installedPlayersReducer, streamProfileList } from './playTargets/slice';
import { playbackSlice } from './playback/slice';
import { preferencesSlice } from './preferences/slice';
import { recordingsReducer } from './recordings/slice';
import { searchSlice } from './search/slice';
import { activeServerChanged, serversSlice } from './servers/slice';
import { settingsSlice } from './settings/slice';
import { statusSlice } from './status/slice';

const deviceReducers = {
  cast: castSlice.reducer,
  installedPlayers: installedPlayersReducer,
  lifecycle: lifecycleSlice.reducer,
  mediaCentres: mediaCentresSlice.reducer,
  servers: serversSlice.reducer,
  settings: settingsSlice.reducer,
};

/** These slices describe the active server and are reset when it changes. */
const serverReducers = {
  channels: channelsReducer,
  connection: connectionSlice.reducer,
  guide: guideSlice.reducer,
  log: logSlice.reducer,
  muxes: muxList.reducer,
  playback: playbackSlice.reducer,
  preferences: preferencesSlice.reducer,
  recordings: recordingsReducer,
  search: searchSlice.reducer,
  status: statusSlice.reducer,
  streamProfiles: streamProfileList.reducer,
};

const combinedReducer = combineReducers({ ...deviceReducers, ...serverReducers });

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && activeServerChanged.match(action)) {
    const deviceEntries = Object.entries(state).filter(([name]) => name in deviceReducers);
    return combinedReducer(Object.fromEntries(deviceEntries), action);
  }
  return combinedReducer(state, action);
}
