import { test as baseTest, expect } from '@playwright/test';

import type { ServerPreferences } from '@/models/settings';
import type { TEST_LOGINS } from '@dev/credentials';
import { createDemoData } from '@dev/demo/createDemoData';
import { DEMO_SERVER } from '@dev/demo/savedServer';
import type { DemoSetup } from '@dev/demoSetup';
import { startCorsProxy } from '@dev/host/startCorsProxy';
import { startFakeMediaCentre, type FakeMediaCentre } from '@test/fakeMediaCentre';
import {
  startStandInServer,
  type StandInData,
  type StandInServer,
  type StandInSettings,
} from '@test/standInServer';

/** The clocks of the browser and the stand-in start here in every test, and then run. */
export const START_TIME = new Date(2027, 0, 11, 20, 37);

export interface AppOptions {
  /** The stand-in's switches. The default is version 4.3 with Digest authentication. */
  settings?: Partial<StandInSettings>;
  /** Returns the data to serve instead of the demo data. Omitted lists are empty. */
  selectData?: (demoData: StandInData) => Partial<StandInData>;
  /** The saved login. The default is `admin`, or none when `settings.authMode` is `none`. */
  loginName?: keyof typeof TEST_LOGINS;
  /** Replaces the demo's favourites, recently watched channels and recent searches. */
  preferences?: Partial<ServerPreferences>;
  /** Starts without a saved server or media centre. */
  isFreshInstall?: boolean;
}

export interface AppEnvironment {
  server: StandInServer;
  /** The host and port at which the browser reaches `server`, for the server form. */
  serverAddress: { host: string; port: number };
  mediaCentre: FakeMediaCentre;
}

interface Fixtures {
  /** Starts a stand-in and a media centre for this test, and loads the app. */
  openApp(options?: AppOptions): Promise<AppEnvironment>;
}

export const test = baseTest.extend<Fixtures>({
  async openApp({ page }, runTest) {
    const services: { stop(): Promise<void> }[] = [];
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));

    await runTest(async (options = {}) => {
      const server = await startDemoStandIn(options);
      const proxy = await startCorsProxy(server.url, server.host);
      const mediaCentre = await startFakeMediaCentre();
      services.push(proxy, server, mediaCentre);

      const setup = createSetup(options, proxy.port, mediaCentre.port);
      const query = new URLSearchParams({ setup: JSON.stringify(setup) });
      await page.clock.setSystemTime(START_TIME);
      await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
      return { server, serverAddress: { host: server.host, port: proxy.port }, mediaCentre };
    });

    await Promise.all(services.map(service => service.stop()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

function startDemoStandIn({ settings, selectData }: AppOptions): Promise<StandInServer> {
  const demoData = createDemoData(START_TIME);
  const clockOffsetMs = START_TIME.getTime() - Date.now();
  return startStandInServer({
    version: '4.3',
    getNowMs: () => Date.now() + clockOffsetMs,
    data: selectData?.(demoData) ?? demoData,
    ...settings,
  });
}

function createSetup(options: AppOptions, serverPort: number, mediaCentrePort: number): DemoSetup {
  if (options.isFreshInstall) {
    return {};
  }
  const { authMode, webRoot = '' } = options.settings ?? {};
  const loginName = options.loginName ?? (authMode === 'none' ? undefined : DEMO_SERVER.loginName);
  const preferences = options.preferences ?? DEMO_SERVER.preferences;
  const server = { ...DEMO_SERVER, port: serverPort, webRoot, loginName, preferences };
  return { server, mediaCentrePort };
}
