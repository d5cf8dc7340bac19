import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { AppServices } from './AppServices';
import { createDatabase } from './database';
import { createDeviceExternalPlayers } from './externalPlayers/createDeviceExternalPlayers';
import { createKodiClient } from './mediaCentre/createKodiClient';
import { createDeviceSecretStore } from './secrets/createDeviceSecretStore';
import { createTvServerConnector } from './tvheadend';
import { createDeviceVideoEngines } from './videoEngines/createDeviceVideoEngines';

export function createDeviceServices(): AppServices {
  const http = axios.create();
  return {
    database: createDatabase(() => openDatabaseAsync('yagi.db')),
    secrets: createDeviceSecretStore(),
    connectTvServer: createTvServerConnector(http),
    videoEngines: createDeviceVideoEngines(),
    externalPlayers: createDeviceExternalPlayers(),
    mediaCentreClient: createKodiClient(http),
    createUuid: randomUUID,
    reportError: console.error,
  };
}
