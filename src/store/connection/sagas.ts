import { delay, put, race, type SagaGenerator, select, take, takeEvery } from 'typed-redux-saga';

import { STABLE_CONNECTION_MS } from '@/configs/connection';
import type { Failure } from '@/models/failure';

import { getActiveClient, getServices } from '../context';
import { callAbortable, callCache } from '../effects';
import { selectIsForeground } from '../lifecycle/selectors';
import { appForegrounded } from '../lifecycle/slice';
import { getActiveServer } from '../servers/getActiveServer';
import { convertError } from './callServer';
import { calculateRetryDelayMs } from './retryDelay';
import { connectionFailed, reconnectRequested, serverConnected } from './slice';

/** Keeps the active server connected. Every connection detects the version and rights again. */
export function* maintainConnection(): SagaGenerator<void> {
  yield* takeEvery([serverConnected, connectionFailed], saveServerStatus);
  let failureCount = 0;
  while (true) {
    const startTime = Date.now();
    const failure = yield* connectUntilFailure();
    const wasStable = Date.now() - startTime > STABLE_CONNECTION_MS;
    failureCount = wasStable ? 1 : failureCount + 1;
    yield* waitForRetry(failure, calculateRetryDelayMs(failureCount));
  }
}

function* connectUntilFailure(): SagaGenerator<Failure> {
  const { secrets, connectTvServer } = yield* getServices();
  const activeClient = yield* getActiveClient();
  const server = yield* getActiveServer();
  try {
    const client = yield* callAbortable(async signal =>
      connectTvServer({ ...server, password: await secrets.getPassword(server.id) }, signal),
    );
    activeClient.current = client;
    yield* put(serverConnected(client.info));
    return (yield* take(connectionFailed)).payload;
  } catch (error) {
    const failure = yield* convertError(error);
    yield* put(connectionFailed(failure));
    return failure;
  } finally {
    activeClient.current = undefined;
  }
}

function* waitForRetry(failure: Failure, retryDelayMs: number): SagaGenerator<void> {
  // Repeating a rejected login can get the device banned, so only the user retries it.
  if (failure.kind === 'auth') {
    yield* take(reconnectRequested);
    return;
  }
  const retryActions = [reconnectRequested, appForegrounded];
  if (yield* select(selectIsForeground)) {
    yield* race([take(retryActions), delay(retryDelayMs)]);
  } else {
    yield* take(retryActions);
  }
}

function* saveServerStatus(): SagaGenerator<void> {
  const { id, lastStatus, info } = yield* getActiveServer();
  yield* callCache(database => database.servers.updateStatus(id, { lastStatus, info }));
}
