import type { ServerPreferences } from '@/models/settings';

import type { RootState } from '../rootReducer';

export function selectPreferences(state: RootState): ServerPreferences {
  return state.preferences;
}

export function selectIsFavourite(state: RootState, channelUuid: string): boolean {
  return state.preferences.favouriteChannelUuids.includes(channelUuid);
}
