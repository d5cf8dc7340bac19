import { DEFAULT_SERVER_PREFERENCES } from '@/models/settings';
import type { AppServices } from '@/services/AppServices';

import { ANONYMOUS_LOGIN, TEST_LOGINS } from './credentials';
import type { DemoServerSetup, DemoSetup } from './demoSetup';

type Storage = Pick<AppServices, 'database' | 'secrets'>;

/** Saves the server and the media centre of `setup`, which are reached at `host`. */
export async function saveDemoSetup(
  storage: Storage,
  setup: DemoSetup,
  host: string,
): Promise<void> {
  if (setup.server) {
    await saveServer(storage, setup.server, host);
  }
  if (setup.mediaCentrePort) {
    await storage.database.mediaCentres.save({
      id: 'demo-media-centre',
      name: 'Bedroom Kodi',
      host,
      port: setup.mediaCentrePort,
      username: '',
      hasPassword: false,
    });
  }
}

async function saveServer(storage: Storage, setup: DemoServerSetup, host: string): Promise<void> {
  const { servers } = storage.database;
  const savedServer = (await servers.getAll()).find(server => server.id === setup.id);
  if (!savedServer) {
    await addServer(storage, setup, host);
  } else if (savedServer.host !== host || savedServer.port !== setup.port) {
    // The port changes with each `npm run dev`, and the cached image URLs contain the old one.
    await servers.save({ ...savedServer, host, port: setup.port });
    await servers.clearCaches(setup.id);
  } else {
    return;
  }
  await servers.setActive(setup.id);
}

async function addServer(
  { database, secrets }: Storage,
  { loginName, preferences, ...serverFields }: DemoServerSetup,
  host: string,
): Promise<void> {
  const { username, password } = loginName ? TEST_LOGINS[loginName] : ANONYMOUS_LOGIN;
  await secrets.setPassword(serverFields.id, password);
  await database.servers.save({
    ...serverFields,
    protocol: 'http',
    host,
    username,
    hasPassword: password !== '',
    streamPort: 9982,
    lastStatus: 'unknown',
    createdAt: new Date().toISOString(),
  });
  await database.settings.saveServerPreferences(serverFields.id, {
    ...DEFAULT_SERVER_PREFERENCES,
    ...preferences,
  });
}
