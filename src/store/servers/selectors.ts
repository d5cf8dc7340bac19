import type { Server, ServerCapabilities } from '@/models/server';

import type { RootState } from '../rootReducer';

export function selectServers(state: RootState): Server[] {
  return state.servers.items;
}

export function selectServer(state: RootState, id: string | undefined): Server | undefined {
  return state.servers.items.find(server => server.id === id);
}

export function selectActiveServerId(state: RootState): string | undefined {
  return state.servers.activeId;
}

export function selectActiveServer(state: RootState): Server | undefined {
  return selectServer(state, state.servers.activeId);
}

/** The selectors below use the last successful connection, so they also hold offline. */
export function selectHasCapability(state: RootState, name: keyof ServerCapabilities): boolean {
  return selectActiveServer(state)?.info?.capabilities[name] ?? false;
}

export function selectCanRecord(state: RootState): boolean {
  return selectActiveServer(state)?.info?.rights.canRecord ?? false;
}

export function selectIsAdmin(state: RootState): boolean {
  return selectActiveServer(state)?.info?.rights.isAdmin ?? false;
}
