import { TEST_LOGINS } from '@dev/credentials';

import { startStandInServer, type StandInServer } from './startStandInServer';
import type { StandInOptions } from './types';

const servers: StandInServer[] = [];

export interface TestServer extends StandInServer {
  /** Sends a GET request with the admin's Basic credentials. */
  get(path: string, params?: object, headers?: Record<string, string>): Promise<Response>;
  getJson(path: string, params?: object): Promise<unknown>;
}

export function createBasicHeaders({ username, password } = TEST_LOGINS.admin): {
  Authorization: string;
} {
  return { Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}` };
}

/** Starts a server that accepts Basic credentials unless `options.authMode` says otherwise. */
export async function startTestServer(options: StandInOptions = {}): Promise<TestServer> {
  const server = await startStandInServer({ authMode: 'basic', ...options });
  servers.push(server);
  const get: TestServer['get'] = (path, params = {}, headers = createBasicHeaders()) => {
    const query = new URLSearchParams(params as Record<string, string>).toString();
    return fetch(`${server.url}${path}${query && `?${query}`}`, { headers, redirect: 'manual' });
  };
  const getJson: TestServer['getJson'] = async (path, params) => (await get(path, params)).json();
  return Object.assign(server, { get, getJson });
}

export async function stopTestServers(): Promise<void> {
  await Promise.all(servers.splice(0).map(server => server.stop()));
}
