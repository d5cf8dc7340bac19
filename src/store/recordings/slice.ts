import { combineReducers, createAction } from '@reduxjs/toolkit';

import { createCachedList } from '../cachedList';

export const recordingsRefreshRequested = createAction('recordings/refreshRequested');

export const recordingList = createCachedList('recordings', async (client, signal) =>
  client.info.rights.canRecord ? client.recordings.getRecordings(signal) : [],
);

export const recordingsReducer = combineReducers({ list: recordingList.reducer });
