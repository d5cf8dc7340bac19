import { cancel, delay, fork, type SagaGenerator, take } from 'typed-redux-saga';

import { type Failure, isResponseFailure } from '@/models/failure';

import { calculateRetryDelayMs } from './retryDelay';
import { serverConnected } from './slice';

type Refresh = () => SagaGenerator<Failure | undefined>;

/**
 * Runs `refresh` now, after each connection and on each of the `triggers` actions, and repeats it
 * while it returns a response failure. A new run cancels the one in progress. It never returns.
 */
export function* keepRefreshed(
  refresh: Refresh,
  triggers: { type: string }[] = [],
): SagaGenerator<void> {
  const actionTypes = [serverConnected, ...triggers].map(action => action.type);
  while (true) {
    const task = yield* fork(retryResponseFailures, refresh);
    yield* take(actionTypes);
    yield* cancel(task);
  }
}

/** A connection failure needs no retry here, because the reconnection starts a new run. */
export function* retryResponseFailures(refresh: Refresh): SagaGenerator<void> {
  for (let failureCount = 1; ; failureCount++) {
    const failure = yield* refresh();
    if (!failure || !isResponseFailure(failure)) {
      return;
    }
    yield* delay(calculateRetryDelayMs(failureCount));
  }
}
