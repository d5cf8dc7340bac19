import { call, fork, put, type SagaGenerator, select } from 'typed-redux-saga';

import { buildBaseUrl, type Server, type ServerInfo, type ServerLogin } from '@/models/server';
import type { StreamProfile } from '@/models/stream';

import { getServices } from '../context';
import { callAbortable, callCache, callDatabase } from '../effects';
import { saveInBackground } from '../lifecycle/sagas';
import { saveWithPassword } from '../passwords';
import { selectActiveServerId, selectServer } from './selectors';
import { activeServerChanged, serverDeleted, serverSaved } from './slice';

export type ServerDraft = ServerLogin & Pick<Server, 'name' | 'streamPort' | 'defaultProfile'>;

export interface ServerTestResult {
  info: ServerInfo;
  channelCount: number;
  profiles: StreamProfile[];
}

export function* testServer(login: ServerLogin): SagaGenerator<ServerTestResult> {
  const { connectTvServer } = yield* getServices();
  return yield* callAbortable(async signal => {
    const client = await connectTvServer(login, signal);
    const [channels, profiles] = await Promise.all([
      client.channels.getChannels(signal),
      client.streams.getProfiles(signal),
    ]);
    return { info: client.info, channelCount: channels.length, profiles };
  });
}

/**
 * Adds a server, or updates the one with `serverId`. `info` is absent when it could not be reached.
 * It becomes the active server when there is none.
 */
export function* saveServer(
  { password, ...fields }: ServerDraft,
  info: ServerInfo | undefined,
  serverId: string | undefined,
): SagaGenerator<void> {
  const { createUuid } = yield* getServices();
  const previous = yield* select(selectServer, serverId);
  const hasSameData =
    previous &&
    buildBaseUrl(previous) === buildBaseUrl(fields) &&
    previous.username === fields.username;
  const server: Server = {
    ...fields,
    id: previous?.id ?? createUuid(),
    hasPassword: password !== '',
    lastStatus: info ? 'ok' : 'unreachable',
    info: info ?? (hasSameData ? previous.info : undefined),
    createdAt: previous?.createdAt ?? new Date().toISOString(),
  };
  yield* saveWithPassword(server.id, password, database => database.servers.save(server));
  yield* put(serverSaved(server));

  if (previous && !hasSameData) {
    // Not awaited: the queue then orders it after the old sagas' last write and before the new read.
    yield* fork(() => callCache(database => database.servers.clearCaches(server.id)));
  }
  const activeId = yield* select(selectActiveServerId);
  if (activeId === server.id) {
    yield* put(activeServerChanged(server.id));
  } else if (activeId === undefined) {
    yield* activateServer(server.id);
  }
}

export function* activateServer(serverId: string): SagaGenerator<void> {
  yield* put(activeServerChanged(serverId));
  yield* saveInBackground(database => database.servers.setActive(serverId));
}

export function* deleteServer(serverId: string): SagaGenerator<void> {
  const { secrets } = yield* getServices();
  if (serverId === (yield* select(selectActiveServerId))) {
    yield* put(activeServerChanged(undefined));
  }
  yield* callDatabase(database => database.servers.delete(serverId));
  yield* put(serverDeleted(serverId));
  yield* call(() => secrets.setPassword(serverId, ''));
}
