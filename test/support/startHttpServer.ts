import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { addCleanup } from './addCleanup';

/** Starts a plain HTTP server on loopback that stops after the current test. */
export async function startHttpServer(
  handleRequest: RequestListener,
): Promise<{ host: string; port: number; url: string }> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());
  const { address: host, port } = server.address() as AddressInfo;
  return { host, port, url: `http://${host}:${port}` };
}
