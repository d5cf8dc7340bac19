import { put, type SagaGenerator, select, take } from 'typed-redux-saga';

import { type Failure, isConnectionFailure } from '@/models/failure';
import { ServerError, toFailure } from '@/services/tvheadend/ServerError';
import type { TvServerClient } from '@/services/tvheadend/TvServerClient';

import { getActiveClient, getServices } from '../context';
import { callAbortable } from '../effects';
import { selectConnectionFailure, selectIsConnecting } from './selectors';
import { connectionFailed, requestForbidden, serverConnected } from './slice';

/**
 * Runs `operation` on the active server. It waits for a connection attempt in progress, throws at
 * once while offline, and takes the app offline when the server or the login has stopped working.
 */
export function* callServer<Result>(
  operation: (client: TvServerClient, signal: AbortSignal) => Promise<Result>,
): SagaGenerator<Result> {
  const client = yield* waitForClient();
  try {
    return yield* callAbortable(signal => operation(client, signal));
  } catch (error) {
    const failure = toFailure(error);
    const isCurrentClient = client === (yield* getActiveClient()).current;
    if (isCurrentClient && (isConnectionFailure(failure) || failure.kind === 'auth')) {
      yield* put(connectionFailed(failure));
    } else if (isCurrentClient && failure.kind === 'forbidden') {
      yield* put(requestForbidden());
    }
    throw error;
  }
}

/** Converts a caught error for the store or the user, and reports it when it is unexpected. */
export function* convertError(error: unknown): SagaGenerator<Failure> {
  const failure = toFailure(error);
  if (failure.kind === 'unexpected') {
    (yield* getServices()).reportError(error);
  }
  return failure;
}

function* waitForClient(): SagaGenerator<TvServerClient> {
  if (yield* select(selectIsConnecting)) {
    yield* take([serverConnected, connectionFailed]);
  }
  const failure = yield* select(selectConnectionFailure);
  const client = (yield* getActiveClient()).current;
  if (client && !failure) {
    return client;
  }
  const kind = !failure || failure.kind === 'unexpected' ? 'unreachable' : failure.kind;
  throw new ServerError(kind, `The server is not connected: ${kind}`, failure?.httpStatus);
}
