import { TEST_LOGINS } from '@dev/credentials';
import { startTestServer } from '@test/support/startTestServer';

import type { StandInServer } from './startStandInServer';
import type { StandInOptions } from './types';

export interface BasicServer extends StandInServer {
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
export async function startBasicServer(options: StandInOptions = {}): Promise<BasicServer> {
  const server = await startTestServer({ authMode: 'basic', ...options });

  const get: BasicServer['get'] = (path, params = {}, headers = createBasicHeaders()) => {
    const query = new URLSearchParams(params as Record<string, string>).toString();
    return fetch(`${server.url}${path}${query && `?${query}`}`, { headers, redirect: 'manual' });
  };
  const getJson: BasicServer['getJson'] = async (path, params) => (await get(path, params)).json();
  return Object.assign(server, { get, getJson });
}
