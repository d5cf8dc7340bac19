import { all, call, put, type SagaGenerator, select } from 'typed-redux-saga';

import { ACTIVITY_POLL_INTERVAL_MS, DISK_SPACE_POLL_INTERVAL_MS } from '@/configs/status';

import { callServer } from '../connection/callServer';
import { selectCanReadLog } from '../log/selectors';
import type { RootState } from '../rootReducer';
import { selectCanRecord, selectHasCapability } from '../servers/selectors';
import { runPoll } from './polling';
import { selectCanPoll, selectShouldPollActivity } from './selectors';
import { activityFailed, activityReceived, diskSpaceReceived } from './slice';

export function* watchStatus(): SagaGenerator<void> {
  yield* all([
    call(runPoll, {
      selectIsEnabled: selectShouldPollActivity,
      request: fetchActivity,
      intervalMs: ACTIVITY_POLL_INTERVAL_MS,
      failed: activityFailed,
    }),
    call(runPoll, {
      selectIsEnabled: selectShouldPollDiskSpace,
      request: fetchDiskSpace,
      intervalMs: DISK_SPACE_POLL_INTERVAL_MS,
    }),
  ]);
}

function* fetchActivity(): SagaGenerator<void> {
  const hasSubscriptions = yield* select(selectHasCapability, 'subscriptions');
  const [inputs, subscriptions] = yield* callServer(({ status }, signal) =>
    Promise.all([
      status.getInputs(signal),
      hasSubscriptions ? status.getSubscriptions(signal) : [],
    ]),
  );
  yield* put(activityReceived({ inputs, subscriptions, fetchTime: Date.now() }));
}

/** Disk space needs the DVR right. A user who reads the log receives it with the log. */
function selectShouldPollDiskSpace(state: RootState): boolean {
  return (
    state.status.isVisible &&
    selectCanPoll(state) &&
    selectCanRecord(state) &&
    !selectCanReadLog(state)
  );
}

/** Opens a new mailbox each time, because 4.2 sends this user nothing after the first response. */
function* fetchDiskSpace(): SagaGenerator<void> {
  const { diskSpace } = yield* callServer(({ status }, signal) =>
    status.pollNotifications(undefined, signal),
  );
  if (diskSpace) {
    yield* put(diskSpaceReceived(diskSpace));
  }
}
