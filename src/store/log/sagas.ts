import { put, type SagaGenerator, select } from 'typed-redux-saga';

import { LOG_POLL_INTERVAL_MS } from '@/configs/status';

import { callServer } from '../connection/callServer';
import { selectSettings } from '../settings/selectors';
import { runPoll } from '../status/polling';
import { diskSpaceReceived } from '../status/slice';
import { selectLogMailboxId, selectShouldPollLog } from './selectors';
import { logBatchReceived, logPollFailed } from './slice';

export function* watchLog(): SagaGenerator<void> {
  yield* runPoll({
    selectIsEnabled: selectShouldPollLog,
    request: fetchLogBatch,
    intervalMs: LOG_POLL_INTERVAL_MS,
    failed: logPollFailed,
  });
}

function* fetchLogBatch(): SagaGenerator<void> {
  const previousMailboxId = yield* select(selectLogMailboxId);
  const { mailboxId, logLines, diskSpace } = yield* callServer(({ status }, signal) =>
    status.pollNotifications(previousMailboxId, signal),
  );
  if (diskSpace) {
    yield* put(diskSpaceReceived(diskSpace));
  }
  const { logCap } = yield* select(selectSettings);
  yield* put(logBatchReceived({ mailboxId, texts: logLines, logCap }));
}
