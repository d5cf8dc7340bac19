import { type SagaGenerator, select } from 'typed-redux-saga';

import type { Server } from '@/models/server';

import { selectActiveServer } from './selectors';

export function* getActiveServer(): SagaGenerator<Server> {
  const server = yield* select(selectActiveServer);
  if (!server) {
    throw new Error('getActiveServer was called without an active server');
  }
  return server;
}
