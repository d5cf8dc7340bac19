import type { Action } from '@reduxjs/toolkit';
import { cancel, delay, fork, type SagaGenerator, take } from 'typed-redux-saga';

import { type Failure, isResponseFailure } from '@/models/failure';

import { calculateRetryDelayMs } from './retryDelay';
import { serverConnected } from './slice';

type Refresh = () => SagaGenerator<Failure | undefined>;

/** Every action creator is one. */
interface Trigger {
  match(action: Action): boolean;
}

/**
 * Runs `refresh` now, after each connection and on each of the `triggers` actions, and repeats it
 * while it returns a response failure. A new run cancels the one in progress. It never returns.
 */
export function* keepRefreshed(refresh: Refresh, triggers: Trigger[] = []): SagaGenerator<void> {
  const allTriggers = [serverConnected, ...triggers];
  while (true) {
    const task = yield* fork(retryResponseFailures, refresh);
    yield* take((action: Action) => allTriggers.some(trigger => trigger.match(action)));
    yield* cancel(task);
  }
}

/** A connection failure needs no retry here, because the reconnection starts a new run. */
function* retryResponseFailures(refresh: Refresh): SagaGenerator<void> {
  for (let failureCount = 1; ; failureCount++) {
    const failure = yield* refresh();
    if (!failure || !isResponseFailure(failure)) {
      return;
    }
    yield* delay(calculateRetryDelayMs(failureCount));
  }
}
