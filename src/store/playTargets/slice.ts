import { createAction, createReducer } from '@reduxjs/toolkit';

import type { ExternalPlayer } from '@/services/externalPlayers/ExternalPlayers';

import { createCachedList } from '../cachedList';

export const installedPlayersDetected = createAction<ExternalPlayer[]>('installedPlayers/detected');

export const installedPlayersReducer = createReducer<ExternalPlayer[]>([], builder =>
  builder.addCase(installedPlayersDetected, (_state, { payload }) => payload),
);

export const streamProfileList = createCachedList('streamProfiles', (client, signal) =>
  client.streams.getProfiles(signal),
);
