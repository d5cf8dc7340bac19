import { createSelector } from '@reduxjs/toolkit';

import type { StreamProfile, StreamTarget } from '@/models/stream';
import type { ExternalPlayer } from '@/services/externalPlayers/ExternalPlayers';

import type { RootState } from '../rootReducer';
import { selectActiveServer, selectHasCapability } from '../servers/selectors';

export function selectInstalledPlayers(state: RootState): ExternalPlayer[] {
  return state.installedPlayers;
}

/** Undefined when none is chosen, or when the chosen one is no longer installed. */
export function selectPreferredPlayer(state: RootState): ExternalPlayer | undefined {
  return state.installedPlayers.find(({ id }) => id === state.settings.preferredPlayerId);
}

export const selectPlayersPreferredFirst = createSelector(
  [selectInstalledPlayers, selectPreferredPlayer],
  (players, preferredPlayer) => moveMatchesToFront(players, player => player === preferredPlayer),
);

function selectStreamProfiles(state: RootState): StreamProfile[] {
  return state.streamProfiles.items;
}

/** The profile from the server form while the server has it. Undefined leaves it to the server. */
export function selectDefaultProfileName(state: RootState): string | undefined {
  const profiles = selectStreamProfiles(state);
  const savedName = selectActiveServer(state)?.defaultProfile;
  const isRemoved = profiles.length > 0 && !profiles.some(({ name }) => name === savedName);
  return isRemoved ? undefined : savedName;
}

export const selectProfilesDefaultFirst = createSelector(
  [selectStreamProfiles, selectDefaultProfileName],
  (profiles, defaultName) => moveMatchesToFront(profiles, ({ name }) => name === defaultName),
);

/** A shared link never contains the password, so a server with one must support tickets. */
export function selectCanShare(state: RootState, kind: StreamTarget['kind']): boolean {
  const hasTickets = selectHasCapability(state, kind === 'mux' ? 'muxTickets' : 'streamTickets');
  return hasTickets || !selectActiveServer(state)?.hasPassword;
}

function moveMatchesToFront<Item>(items: Item[], isMatch: (item: Item) => boolean): Item[] {
  return [...items.filter(isMatch), ...items.filter(item => !isMatch(item))];
}
