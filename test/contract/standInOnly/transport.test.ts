import { createBasicHeaders } from '@test/standInServer/startBasicServer';
import { startHttpServer } from '@test/support/startHttpServer';
import axios from 'axios';

import { MAX_RESPONSE_BYTES } from '@/configs/network';
import { sendRequest } from '@/services/tvheadend/http/sendRequest';

import { startServer } from '../support/connections';

describe.each(['http', 'fetch'] as const)('sendRequest with the %s adapter', adapter => {
  function sendGet(baseUrl: string, timeoutMs = 30_000) {
    const http = axios.create({ adapter, proxy: false });
    return sendRequest(
      http,
      baseUrl,
      { method: 'GET', path: '/', timeoutMs },
      createBasicHeaders(),
    );
  }

  it('times out while the body is incomplete', async () => {
    const { url } = await startHttpServer((_request, response) => response.write('{"entries":['));

    await expect(sendGet(url, 200)).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('refuses a body above MAX_RESPONSE_BYTES', async () => {
    const { url } = await startHttpServer((_request, response) =>
      response.end(Buffer.alloc(MAX_RESPONSE_BYTES + 1)),
    );

    await expect(sendGet(url)).rejects.toMatchObject({ kind: 'tooLarge' });
  });

  it('does not carry Authorization to another origin', async () => {
    const otherServer = await startServer();
    const { url } = await startHttpServer((_request, response) =>
      response.writeHead(302, { Location: `${otherServer.url}/api/serverinfo` }).end(),
    );

    await sendGet(url);

    expect(otherServer.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });
});
