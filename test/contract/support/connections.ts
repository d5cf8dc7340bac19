import { createNodeHttp } from '@test/support/createNodeHttp';

import type { ServerLogin } from '@/models/server';
import { createTvServerConnector } from '@/services/tvheadend';
import type { TvServerClient } from '@/services/tvheadend/TvServerClient';
import { TEST_LOGINS } from '@dev/credentials';
import type { StandInOptions, StandInServer, StandInVersion } from '@test/standInServer';
import { addCleanup } from '@test/support/addCleanup';
import { startTestServer } from '@test/support/startTestServer';

export const API_VERSIONS: StandInVersion[] = ['4.0', '4.2', '4.3'];
export const SUPPORTED_VERSIONS: StandInVersion[] = ['3.2', '3.4', ...API_VERSIONS];

const http = createNodeHttp();

export const connectTvServer = createTvServerConnector(http);

export function buildLogin(
  server: StandInServer,
  overrides: Partial<ServerLogin> = {},
): ServerLogin {
  const { host, port } = server;
  return { protocol: 'http', host, port, webRoot: '', ...TEST_LOGINS.admin, ...overrides };
}

/** Starts a stand-in, and fails the test if it receives a request that crashes a real server. */
export async function startServer(options: StandInOptions = {}): Promise<StandInServer> {
  const server = await startTestServer(options);
  addCleanup(() => expect(server.crashRequests).toEqual([]));
  return server;
}

/** Starts a stand-in and signs in. The requests of the sign-in are not in `server.requests`. */
export async function startAndConnect(
  options: StandInOptions = {},
  login: Partial<ServerLogin> = {},
): Promise<{ server: StandInServer; client: TvServerClient }> {
  const server = await startServer(options);
  const client = await connectTvServer(
    buildLogin(server, { webRoot: options.webRoot ?? '', ...login }),
  );
  server.clearRequests();
  return { server, client };
}

/** Requests `url` as a player or an image view does, and closes the response after its headers. */
export async function requestStatus(
  url: string,
  headers?: Record<string, string>,
): Promise<number> {
  const controller = new AbortController();
  const response = await http.get(url, {
    headers,
    responseType: 'stream',
    signal: controller.signal,
    validateStatus: null,
  });
  response.data.on('error', () => undefined);
  controller.abort();
  return response.status;
}
