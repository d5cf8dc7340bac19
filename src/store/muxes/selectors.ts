import { createSelector } from '@reduxjs/toolkit';

import type { Mux } from '@/models/mux';
import { groupMuxesByNetwork } from '@/models/muxNetwork';

import type { CachedListState } from '../cachedList';
import type { RootState } from '../rootReducer';
import { selectHasCapability } from '../servers/selectors';
import { selectHasAdminAccess } from '../status/selectors';

export function selectMuxList(state: RootState): CachedListState<Mux> {
  return state.muxes;
}

function selectMuxes(state: RootState): Mux[] {
  return state.muxes.items;
}

const selectMuxesByUuid = createSelector(
  [selectMuxes],
  muxes => new Map(muxes.map(mux => [mux.uuid, mux])),
);

export function selectMux(state: RootState, uuid: string): Mux | undefined {
  return selectMuxesByUuid(state).get(uuid);
}

export const selectMuxNetworks = createSelector([selectMuxes], groupMuxesByNetwork);

export function selectCanBrowseMuxes(state: RootState): boolean {
  return selectHasAdminAccess(state) && selectHasCapability(state, 'muxes');
}
