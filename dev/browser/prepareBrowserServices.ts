import axios from 'axios';
import { openDatabaseAsync } from 'expo-sqlite';

import type { AppServices } from '@/services/AppServices';
import { createDatabase } from '@/services/database';
import { memoizeByCacheKey } from '@/services/logos/LogoInspector';
import { createKodiClient } from '@/services/mediaCentre/createKodiClient';
import { createTvServerConnector } from '@/services/tvheadend';

import type { DemoSetup } from '../demoSetup';
import { createFakeCastService, type FakeCastService } from '../fakeCastService';
import { createFakeExternalPlayers, type FakeExternalPlayers } from '../fakeExternalPlayers';
import { saveDemoSetup } from '../saveDemoSetup';
import { acquireDatabaseLock } from './acquireDatabaseLock';
import { createBrowserSecretStore } from './createBrowserSecretStore';
import { createBrowserVideoEngines } from './createBrowserVideoEngines';
import { inspectBrowserLogo } from './inspectBrowserLogo';

declare global {
  interface Window {
    /** Lets the browser console and the end-to-end tests control the fakes. */
    yagiFakes: { cast: FakeCastService; externalPlayers: FakeExternalPlayers };
  }
}

/**
 * `?empty` starts without data, in a database that is not saved.
 * `?setup=JSON` replaces `defaultSetup`, which gives each end-to-end test its own servers.
 */
export async function prepareBrowserServices(defaultSetup: DemoSetup): Promise<AppServices> {
  await acquireDatabaseLock();
  const query = new URLSearchParams(location.search);
  const isEmpty = query.has('empty');
  // Unlike XMLHttpRequest, fetch without credentials never opens the browser's login dialog.
  const http = axios.create({ adapter: 'fetch', withCredentials: false });
  window.yagiFakes = {
    cast: createFakeCastService(),
    externalPlayers: createFakeExternalPlayers(),
  };

  const services: AppServices = {
    ...window.yagiFakes,
    database: createDatabase(() => openDatabaseAsync(isEmpty ? ':memory:' : 'yagi.db')),
    secrets: createBrowserSecretStore(),
    connectTvServer: createTvServerConnector(http),
    inspectLogo: memoizeByCacheKey(inspectBrowserLogo),
    videoEngines: createBrowserVideoEngines(),
    mediaCentreClient: createKodiClient(http),
    createUuid: () => crypto.randomUUID(),
    // An unexpected error counts as uncaught, which fails an end-to-end test.
    reportError: error => window.reportError(error),
  };
  if (!isEmpty) {
    const setupJson = query.get('setup');
    const setup = setupJson ? JSON.parse(setupJson) : defaultSetup;
    await saveDemoSetup(services, setup, location.hostname);
  }
  return services;
}
