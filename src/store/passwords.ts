import { call, type SagaGenerator } from 'typed-redux-saga';

import type { Database } from '@/services/database';

import { getServices } from './context';
import { callDatabase } from './effects';

/** `ownerId` is the id of a server or a media centre. */
export function* readPassword(ownerId: string): SagaGenerator<string> {
  const { secrets } = yield* getServices();
  return yield* call(() => secrets.getPassword(ownerId));
}

/** Restores the previous password when `saveOwner` cannot write the owner's row. */
export function* saveWithPassword(
  ownerId: string,
  password: string,
  saveOwner: (database: Database) => Promise<void>,
): SagaGenerator<void> {
  const { secrets } = yield* getServices();
  const previousPassword = yield* readPassword(ownerId);
  yield* call(() => secrets.setPassword(ownerId, password));
  try {
    yield* callDatabase(saveOwner);
  } catch (error) {
    yield* call(() => secrets.setPassword(ownerId, previousPassword));
    throw error;
  }
}
