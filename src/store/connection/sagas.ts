import isEqual from 'fast-deep-equal';
import {
  cancel,
  delay,
  fork,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeEvery,
} from 'typed-redux-saga';

import { STABLE_CONNECTION_MS } from '@/configs/connection';
import type { Failure } from '@/models/failure';
import type { Server } from '@/models/server';
import type { AppServices } from '@/services/AppServices';
import type { TvServerClient } from '@/services/tvheadend/TvServerClient';

import { getActiveClient, getServices } from '../context';
import { callAbortable, callCache } from '../effects';
import { selectIsForeground } from '../lifecycle/selectors';
import { appForegrounded } from '../lifecycle/slice';
import { getActiveServer } from '../servers/getActiveServer';
import { callServer, convertError } from './callServer';
import { calculateRetryDelayMs } from './retryDelay';
import { connectionFailed, reconnectRequested, requestForbidden, serverConnected } from './slice';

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
  const services = yield* getServices();
  const activeClient = yield* getActiveClient();
  const server = yield* getActiveServer();
  try {
    yield* activateClient(yield* callAbortable(signal => signIn(services, server, signal)));
    const infoTask = yield* fork(watchServerInfo);
    const { payload: failure } = yield* take(connectionFailed);
    yield* cancel(infoTask);
    return failure;
  } catch (error) {
    const failure = yield* convertError(error);
    yield* put(connectionFailed(failure));
    return failure;
  } finally {
    activeClient.current = undefined;
  }
}

async function signIn(
  { secrets, connectTvServer }: AppServices,
  server: Server,
  signal: AbortSignal,
): Promise<TvServerClient> {
  return connectTvServer({ ...server, password: await secrets.getPassword(server.id) }, signal);
}

function* activateClient(client: TvServerClient): SagaGenerator<void> {
  (yield* getActiveClient()).current = client;
  yield* put(serverConnected(client.info));
}

/** The server does not announce a change of rights, so they are read again when one is likely. */
function* watchServerInfo(): SagaGenerator<void> {
  const services = yield* getServices();
  while (true) {
    yield* take([requestForbidden, appForegrounded]);
    const server = yield* getActiveServer();
    try {
      const client = yield* callServer((_client, signal) => signIn(services, server, signal));
      if (!isEqual(client.info, server.info)) {
        yield* activateClient(client);
      }
    } catch (error) {
      yield* convertError(error);
    }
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
