import type { StandInOptions, StandInServer } from '@test/standInServer';
import { waitFor } from '@testing-library/react-native';

import { openTab, press, renderApp, type RenderedApp } from './renderApp';
import { startTestServer } from './startTestServer';

type AppOptions = Parameters<typeof renderApp>[0];

export interface StatusEnvironment {
  server: StandInServer;
  app: RenderedApp;
}

export async function renderStatus(
  serverOptions?: StandInOptions,
  appOptions?: AppOptions,
): Promise<StatusEnvironment> {
  const server = await startTestServer(serverOptions);
  const app = await renderApp({ server, ...appOptions });
  await openTab('Status');
  return { server, app };
}

export async function renderMuxes(
  serverOptions?: StandInOptions,
  appOptions?: AppOptions,
): Promise<StatusEnvironment> {
  const environment = await renderStatus(serverOptions, appOptions);
  await press('Muxes');
  return environment;
}

/** The long polls that the server has not answered and the app has not aborted. */
export function listOpenLogPolls(server: StandInServer): StandInServer['requests'] {
  return server.requests.filter(
    ({ path, params, processingMs }) =>
      path === '/comet/poll' && params.boxid && processingMs === undefined,
  );
}

/** A log line reaches only a mailbox that exists. */
export async function waitForLogPoll(server: StandInServer): Promise<void> {
  await waitFor(() => expect(listOpenLogPolls(server)).toHaveLength(1));
}
