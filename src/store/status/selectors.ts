import type { Failure } from '@/models/failure';
import type { DiskSpace } from '@/models/serverStatus';

import { selectCanPoll, selectIsConnecting, selectIsOffline } from '../connection/selectors';
import type { RootState } from '../rootReducer';
import { selectCanRecord, selectIsAdmin } from '../servers/selectors';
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

/** Only the first response of the long poll tells whether the server reports its disk space. */
export function selectIsDiskSpacePending(state: RootState): boolean {
  const { mailboxId, failure } = state.log;
  return selectCanRecord(state) && !selectIsOffline(state) && !mailboxId && !failure;
}

/** True when the long poll has updated exactly the tuned inputs since the last activity poll. */
export function selectAreInputsCurrent({ status }: RootState): boolean {
  const { activity, updatedInputIds } = status;
  const tunedInputs = activity?.inputs.filter(input => input.streamName !== undefined) ?? [];
  return (
    tunedInputs.length > 0 &&
    tunedInputs.length === updatedInputIds.length &&
    tunedInputs.every(input => updatedInputIds.includes(input.id))
  );
}

export function selectHasAdminAccess(state: RootState): boolean {
  return selectIsAdmin(state) && !state.status.isAdminRightDenied;
}

export function selectShouldPollActivity(state: RootState): boolean {
  return state.status.isVisible && selectCanPoll(state) && selectHasAdminAccess(state);
}

export function selectIsStatusRefreshing(state: RootState): boolean {
  return (
    selectIsConnecting(state) || (state.status.isRefreshing && selectShouldPollActivity(state))
  );
}
