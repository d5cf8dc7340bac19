import type { Failure } from '@/models/failure';
import type { DiskSpace } from '@/models/serverStatus';

import { selectConnectionFailure, selectIsConnecting } from '../connection/selectors';
import { selectIsForeground } from '../lifecycle/selectors';
import type { RootState } from '../rootReducer';
import { selectIsAdmin } from '../servers/selectors';
import type { ServerActivity } from './slice';

export function selectActivity(state: RootState): ServerActivity | undefined {
  return state.status.activity;
}

export function selectActivityFailure(state: RootState): Failure | undefined {
  return state.status.failure;
}

export function selectDiskSpace(state: RootState): DiskSpace | undefined {
  return state.status.diskSpace;
}

export function selectHasAdminAccess(state: RootState): boolean {
  return selectIsAdmin(state) && !state.status.isAdminRightDenied;
}

/** Waiting for the connection means that a poll uses the rights of that connection. */
export function selectCanPoll(state: RootState): boolean {
  return selectIsForeground(state) && !selectIsConnecting(state) && !selectConnectionFailure(state);
}

export function selectShouldPollActivity(state: RootState): boolean {
  return state.status.isVisible && selectCanPoll(state) && selectHasAdminAccess(state);
}

export function selectIsStatusRefreshing(state: RootState): boolean {
  return (
    selectIsConnecting(state) || (state.status.isRefreshing && selectShouldPollActivity(state))
  );
}
