import { delay, put, race, type SagaGenerator, take } from 'typed-redux-saga';

import { CLOCK_TICK_MS } from '@/configs/time';
import type { Database } from '@/services/database';
import { getNowSeconds } from '@/utils/time';

import { getServices } from '../context';
import { callDatabase } from '../effects';
import { appForegrounded, clockTicked, saveFailed } from './slice';

export function* runClock(): SagaGenerator<void> {
  while (true) {
    yield* race([delay(CLOCK_TICK_MS - (Date.now() % CLOCK_TICK_MS)), take(appForegrounded)]);
    yield* put(clockTicked(getNowSeconds()));
  }
}

/** For a user's change that the store already shows. The user is told when it was not saved. */
export function* saveInBackground(
  operation: (database: Database) => Promise<void>,
): SagaGenerator<void> {
  try {
    yield* callDatabase(operation);
  } catch (error) {
    (yield* getServices()).reportError(error);
    yield* put(saveFailed());
  }
}
