import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { AppServices } from './AppServices';
import { createDatabase } from './database';
import { createDeviceExternalPlayers } from './externalPlayers/createDeviceExternalPlayers';
import { inspectDeviceLogo } from './logos/inspectDeviceLogo';
import { memoizeByCacheKey } from './logos/LogoInspector';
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
    inspectLogo: memoizeByCacheKey(inspectDeviceLogo),
    videoEngines: createDeviceVideoEngines(),
    externalPlayers: createDeviceExternalPlayers(),
    mediaCentreClient: createKodiClient(http),
    createUuid: randomUUID,
    reportError: console.error,
  };
}
