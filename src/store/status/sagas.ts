import { put, type SagaGenerator, select } from 'typed-redux-saga';

import { ACTIVITY_POLL_INTERVAL_MS } from '@/configs/status';

import { callServer } from '../connection/callServer';
import { selectHasCapability } from '../servers/selectors';
import { runPoll } from './polling';
import { selectAreInputsCurrent, selectShouldPollActivity } from './selectors';
import { activityFailed, activityReceived } from './slice';

export function* watchStatus(): SagaGenerator<void> {
  yield* runPoll({
    selectIsEnabled: selectShouldPollActivity,
    request: fetchActivity,
    intervalMs: ACTIVITY_POLL_INTERVAL_MS,
    failed: activityFailed,
  });
}

function* fetchActivity(): SagaGenerator<void> {
  const hasSubscriptions = yield* select(selectHasCapability, 'subscriptions');
  // Each request for the inputs distorts their bit rates, for every client of the server.
  const areInputsCurrent = yield* select(selectAreInputsCurrent);
  const [inputs, subscriptions] = yield* callServer(({ status }, signal) =>
    Promise.all([
      areInputsCurrent ? undefined : status.getInputs(signal),
      hasSubscriptions ? status.getSubscriptions(signal) : [],
    ]),
  );
  yield* put(activityReceived({ inputs, subscriptions, fetchTime: Date.now() }));
}
