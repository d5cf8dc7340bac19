import type { Failure } from '@/models/failure';

import type { RootState } from '../rootReducer';

export function selectConnectionFailure(state: RootState): Failure | undefined {
  return state.connection.failure;
}

/** False during the first connection attempt, because requests wait for its result. */
export function selectIsOffline(state: RootState): boolean {
  return state.connection.failure !== undefined;
}

export function selectIsConnecting(state: RootState): boolean {
  return state.connection.isConnecting;
}
