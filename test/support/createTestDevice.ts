import { randomUUID } from 'node:crypto';

import { TEST_LOGINS, type TestLogin } from '@dev/credentials';
import { createFakeExternalPlayers } from '@dev/fakeExternalPlayers';
import type { StandInServer } from '@test/standInServer';
import type { Database as SqlJsDatabase } from 'sql.js';

import type { Server } from '@/models/server';
import type { AppServices } from '@/services/AppServices';
import { createDatabase } from '@/services/database';
import { createKodiClient } from '@/services/mediaCentre/createKodiClient';
import { createTvServerConnector } from '@/services/tvheadend';

import { createFakeVideoEngines } from './createFakeVideoEngines';
import { createNodeHttp } from './createNodeHttp';
import { createSqlJsConnection, openSqlJsDatabase } from './createSqlJsConnection';

/** The storage and services of one device. They outlive an app launch. */
export interface TestDevice {
  services: AppServices;
  sqlite: SqlJsDatabase;
  passwords: Map<string, string>;
  videoEngines: ReturnType<typeof createFakeVideoEngines>;
  externalPlayers: ReturnType<typeof createFakeExternalPlayers>;
  reportedErrors: unknown[];
}

export async function createTestDevice(overrides: Partial<AppServices> = {}): Promise<TestDevice> {
  const sqlite = await openSqlJsDatabase();
  const passwords = new Map<string, string>();
  const videoEngines = createFakeVideoEngines();
  const externalPlayers = createFakeExternalPlayers();
  const reportedErrors: unknown[] = [];
  const http = createNodeHttp();
  const services: AppServices = {
    database: createDatabase(async () => createSqlJsConnection(sqlite)),
    secrets: {
      getPassword: async ownerId => passwords.get(ownerId) ?? '',
      async setPassword(ownerId, password) {
        if (password === '') {
          passwords.delete(ownerId);
        } else {
          passwords.set(ownerId, password);
        }
      },
    },
    connectTvServer: createTvServerConnector(http),
    inspectLogo: async () => false,
    videoEngines,
    externalPlayers,
    mediaCentreClient: createKodiClient(http),
    createUuid: randomUUID,
    reportError: error => reportedErrors.push(error),
    ...overrides,
  };
  return { services, sqlite, passwords, videoEngines, externalPlayers, reportedErrors };
}

export interface SavedServerOptions extends Partial<Server> {
  login?: TestLogin;
}

/** Stores `standIn` as the active server, as if it had been added in an earlier launch. */
export async function saveActiveServer(
  { services }: TestDevice,
  standIn: Pick<StandInServer, 'host' | 'port'>,
  { login = TEST_LOGINS.admin, ...overrides }: SavedServerOptions = {},
): Promise<Server> {
  const server: Server = {
    id: randomUUID(),
    name: 'Living room',
    protocol: 'http',
    host: standIn.host,
    port: standIn.port,
    webRoot: '',
    username: login.username,
    hasPassword: login.password !== '',
    streamPort: 9982,
    lastStatus: 'unknown',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  await services.secrets.setPassword(server.id, login.password);
  await services.database.servers.save(server);
  await services.database.servers.setActive(server.id);
  return server;
}

/** A device whose active server is `standIn`. */
export async function createDeviceWithServer(standIn: StandInServer): Promise<TestDevice> {
  const device = await createTestDevice();
  await saveActiveServer(device, standIn);
  return device;
}
