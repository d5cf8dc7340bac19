import { all, call, delay, type SagaGenerator, select, take } from 'typed-redux-saga';

import { SAGA_RESTART_DELAY_MS } from '@/configs/connection';
import type { Database } from '@/services/database';

import { getServices } from './context';
import type { RootState } from './rootReducer';

/** Calls `operation` with a signal that aborts when the calling saga is cancelled. */
export function* callAbortable<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): SagaGenerator<Result> {
  const controller = new AbortController();
  try {
    return (yield* call(operation, controller.signal)) as Result;
  } finally {
    controller.abort();
  }
}

export function* callDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): SagaGenerator<Result> {
  const { database } = yield* getServices();
  return (yield* call(operation, database)) as Result;
}

/** For cached data only: the app works without it, so a failure is reported and not thrown. */
export function* callCache<Result>(
  operation: (database: Database) => Promise<Result>,
): SagaGenerator<Result | undefined> {
  try {
    return yield* callDatabase(operation);
  } catch (error) {
    (yield* getServices()).reportError(error);
    return undefined;
  }
}

/** Returns at once when `predicate` holds, and otherwise after the action that makes it hold. */
export function* waitUntil(predicate: (state: RootState) => boolean): SagaGenerator<void> {
  while (!(yield* select(predicate))) {
    yield* take();
  }
}

/** Runs `sagas` concurrently. One that throws is restarted, and the others continue. */
export function* superviseSagas(sagas: (() => SagaGenerator<void>)[]): SagaGenerator<void> {
  yield* all(sagas.map(saga => call(restartOnError, saga)));
}

function* restartOnError(saga: () => SagaGenerator<void>): SagaGenerator<void> {
  while (true) {
    try {
      return yield* call(saga);
    } catch (error) {
      (yield* getServices()).reportError(error);
      yield* delay(SAGA_RESTART_DELAY_MS);
    }
  }
}
