import type { Failure } from '@/models/failure';

import { selectIsForeground } from '../lifecycle/selectors';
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

/** False while connecting, so that a poll uses the rights of the new connection. */
export function selectCanPoll(state: RootState): boolean {
  return selectIsForeground(state) && !selectIsConnecting(state) && !selectIsOffline(state);
}
