import { createSelector } from '@reduxjs/toolkit';

import type { Channel } from '@/models/channel';

import { type CachedListState, isFirstLoadPending } from '../cachedList';
import type { RootState } from '../rootReducer';
import { ALL_CHANNELS, type ChannelFilter } from './slice';

export function selectChannelList(state: RootState): CachedListState<Channel> {
  return state.channels.list;
}

export function selectChannels(state: RootState): Channel[] {
  return state.channels.list.items;
}

export const selectChannelsByUuid = createSelector(
  [selectChannels],
  channels => new Map(channels.map(channel => [channel.uuid, channel])),
);

export function selectChannel(state: RootState, uuid: string): Channel | undefined {
  return selectChannelsByUuid(state).get(uuid);
}

/** Omits tags without a channel. */
export const selectChannelTags = createSelector(
  [(state: RootState) => state.channels.tags.items, selectChannels],
  (tags, channels) => {
    const usedUuids = new Set(channels.flatMap(channel => channel.tagUuids));
    return tags.filter(tag => usedUuids.has(tag.uuid));
  },
);

/** A filter on a tag that no longer exists selects all channels. */
export function selectChannelFilter(state: RootState): ChannelFilter {
  const { filter } = state.channels;
  const isObsolete =
    filter.kind === 'tag' && !selectChannelTags(state).some(tag => tag.uuid === filter.uuid);
  return isObsolete ? ALL_CHANNELS : filter;
}

export const selectFilteredChannels = createSelector(
  [
    selectChannels,
    selectChannelFilter,
    (state: RootState) => state.preferences.favouriteChannelUuids,
  ],
  (channels, filter, favouriteUuids) => {
    switch (filter.kind) {
      case 'all':
        return channels;
      case 'favourites':
        return channels.filter(channel => favouriteUuids.includes(channel.uuid));
      case 'tag':
        return channels.filter(channel => channel.tagUuids.includes(filter.uuid));
    }
  },
);

export const selectRecentChannels = createSelector(
  [selectChannelsByUuid, (state: RootState) => state.preferences.recentChannelUuids],
  (channelsByUuid, recentUuids) => recentUuids.flatMap(uuid => channelsByUuid.get(uuid) ?? []),
);

export function selectIsLoadingChannels(state: RootState): boolean {
  return isFirstLoadPending(selectChannelList(state));
}
