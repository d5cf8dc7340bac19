import { put, type SagaGenerator, select } from 'typed-redux-saga';

import { LOG_POLL_INTERVAL_MS } from '@/configs/status';

import { callServer } from '../connection/callServer';
import { selectSettings } from '../settings/selectors';
import { runPoll } from '../status/polling';
import { selectLogMailboxId, selectShouldPollLog } from './selectors';
import { logPollFailed, notificationsReceived } from './slice';

/** The long poll of the log also delivers the disk space and the tuners' measurements. */
export function* watchLog(): SagaGenerator<void> {
  yield* runPoll({
    selectIsEnabled: selectShouldPollLog,
    request: fetchNotifications,
    intervalMs: LOG_POLL_INTERVAL_MS,
    failed: logPollFailed,
  });
}

function* fetchNotifications(): SagaGenerator<void> {
  const mailboxId = yield* select(selectLogMailboxId);
  const notifications = yield* callServer(({ status }, signal) =>
    status.pollNotifications(mailboxId, signal),
  );
  const { logCap } = yield* select(selectSettings);
  yield* put(notificationsReceived({ ...notifications, logCap }));
}
