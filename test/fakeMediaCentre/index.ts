import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { TestLogin } from '@dev/credentials';

import { createKodiMethods, type FakeKodiState } from './createKodiMethods';

export interface FakeMediaCentreOptions {
  /** Absent means that authentication is off. */
  login?: TestLogin;
  /** Defaults to a free port. */
  port?: number;
}

export interface FakeMediaCentre {
  host: string;
  port: number;
  /** Mutable. */
  state: FakeKodiState;
  /** Every HTTP request, including those that were rejected. */
  readonly requestCount: number;
  calls: { method: string; params?: unknown }[];
  stop(): Promise<void>;
}

const HOST = '127.0.0.1';
const METHOD_NOT_FOUND = { error: { code: -32601, message: 'Method not found.' } };

/** The browser preview calls the fake from another origin. */
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
]);

function isAuthorized(request: IncomingMessage, login: TestLogin | undefined): boolean {
  if (!login) {
    return true;
  }
  const token = Buffer.from(`${login.username}:${login.password}`).toString('base64');
  return request.headers.authorization === `Basic ${token}`;
}

/** Serves Kodi's JSON-RPC endpoint on loopback. */
export async function startFakeMediaCentre({
  login,
  port = 0,
}: FakeMediaCentreOptions = {}): Promise<FakeMediaCentre> {
  const state: FakeKodiState = { canOpenStreams: true, playingUrl: undefined };
  const methods = createKodiMethods(state);
  const calls: FakeMediaCentre['calls'] = [];
  let requestCount = 0;

  async function handleCall(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { id, method, params } = JSON.parse(await text(request));
    if (id === undefined) {
      response.destroy();
      return;
    }
    calls.push({ method, params });
    const outcome = methods[method]?.(params) ?? METHOD_NOT_FOUND;
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify({ id, jsonrpc: '2.0', ...outcome }));
  }

  const server = createServer((request, response) => {
    requestCount += 1;
    response.setHeaders(CORS_HEADERS);
    const contentType = request.headers['content-type'] ?? 'application/json';
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (!isAuthorized(request, login)) {
      response.writeHead(401, { 'WWW-Authenticate': 'Basic realm="Kodi"' }).end();
    } else if (request.url !== '/jsonrpc') {
      response.writeHead(404).end();
    } else if (!contentType.startsWith('application/json')) {
      response.writeHead(415).end();
    } else {
      handleCall(request, response).catch(() => response.destroy());
    }
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    host: HOST,
    port: (server.address() as AddressInfo).port,
    state,
    get requestCount() {
      return requestCount;
    },
    calls,
    async stop() {
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
