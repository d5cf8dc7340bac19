import { combineReducers, createAction, createReducer } from '@reduxjs/toolkit';

import { createCachedList } from '../cachedList';

/** Shared by Channels, the Guide and the player's previous and next channel. */
export type ChannelFilter =
  { kind: 'all' } | { kind: 'favourites' } | { kind: 'tag'; uuid: string };

export const ALL_CHANNELS: ChannelFilter = { kind: 'all' };

export const channelsRefreshRequested = createAction('channels/refreshRequested');
export const channelFilterChanged = createAction<ChannelFilter>('channels/filterChanged');

export const channelList = createCachedList(
  'channels',
  (client, signal) => client.channels.getChannels(signal),
  channel => channel.uuid,
);

export const tagList = createCachedList('channelTags', (client, signal) =>
  client.channels.getTags(signal),
);

export const channelsReducer = combineReducers({
  list: channelList.reducer,
  tags: tagList.reducer,
  filter: createReducer<ChannelFilter>(ALL_CHANNELS, builder =>
    builder.addCase(channelFilterChanged, (_state, { payload }) => payload),
  ),
});
