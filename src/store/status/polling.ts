import type { ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { call, delay, put, race, type SagaGenerator, select, take } from 'typed-redux-saga';

import type { Failure } from '@/models/failure';

import { convertError } from '../connection/callServer';
import { calculateRetryDelayMs } from '../connection/retryDelay';
import { waitUntil } from '../effects';
import type { RootState } from '../rootReducer';
import { adminRightDenied, statusRefreshRequested } from './slice';

interface Poll {
  /** A request in progress is aborted when this becomes false. */
  selectIsEnabled(state: RootState): boolean;
  request(): SagaGenerator<void>;
  /** From the end of a successful request to the start of the next. */
  intervalMs: number;
  failed?: ActionCreatorWithPayload<Failure>;
}

/** Repeats `poll.request` whenever the poll is enabled. It never returns. */
export function* runPoll(poll: Poll): SagaGenerator<void> {
  while (true) {
    yield* waitUntil(poll.selectIsEnabled);
    yield* race([call(repeatRequest, poll), call(waitUntilDisabled, poll)]);
  }
}

function* waitUntilDisabled({ selectIsEnabled }: Poll): SagaGenerator<void> {
  while (yield* select(selectIsEnabled)) {
    yield* waitUntil(state => !selectIsEnabled(state));
    // One screen loses focus just before the next gains it. The server discards the messages of an
    // aborted long poll, so the poll must continue through that transition.
    yield* delay(0);
  }
}

function* repeatRequest({ request, intervalMs, failed }: Poll): SagaGenerator<void> {
  let failureCount = 0;
  while (true) {
    try {
      yield* request();
      failureCount = 0;
    } catch (error) {
      const failure = yield* convertError(error);
      failureCount += 1;
      if (failure.kind === 'forbidden') {
        yield* put(adminRightDenied());
      } else if (failed) {
        yield* put(failed(failure));
      }
    }
    const delayMs =
      failureCount === 0 ? intervalMs : Math.max(intervalMs, calculateRetryDelayMs(failureCount));
    yield* race([delay(delayMs), take(statusRefreshRequested)]);
  }
}
