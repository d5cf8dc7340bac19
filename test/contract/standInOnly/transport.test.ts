import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import axios from 'axios';

import { MAX_RESPONSE_BYTES } from '@/configs/network';
import { sendRequest } from '@/services/tvheadend/http/sendRequest';

import { startServer } from '../support/connections';

const HEADERS = { Authorization: 'Basic dGVzdA==' };

let server: Server;

async function listenWith(handleRequest: RequestListener): Promise<string> {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

describe.each(['http', 'fetch'] as const)('sendRequest with the %s adapter', adapter => {
  function sendGet(baseUrl: string, timeoutMs = 30_000) {
    const http = axios.create({ adapter, proxy: false });
    return sendRequest(http, baseUrl, { method: 'GET', path: '/', timeoutMs }, HEADERS);
  }

  it('times out while the body is incomplete', async () => {
    const baseUrl = await listenWith((_request, response) => response.write('{"entries":['));

    await expect(sendGet(baseUrl, 200)).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('refuses a body above MAX_RESPONSE_BYTES', async () => {
    const baseUrl = await listenWith((_request, response) =>
      response.end(Buffer.alloc(MAX_RESPONSE_BYTES + 1)),
    );

    await expect(sendGet(baseUrl)).rejects.toMatchObject({ kind: 'tooLarge' });
  });

  it('does not carry Authorization to another origin', async () => {
    const otherServer = await startServer();
    const baseUrl = await listenWith((_request, response) =>
      response.writeHead(302, { Location: `${otherServer.url}/api/serverinfo` }).end(),
    );

    await sendGet(baseUrl);

    expect(otherServer.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });
});
