import { startStandInServer, type StandInServer } from '@test/standInServer';

import { startCorsProxy, type CorsProxy } from './startCorsProxy';

let server: StandInServer;
let proxy: CorsProxy;

function requestServerInfo(origin = 'http://localhost:8081') {
  return fetch(`http://127.0.0.1:${proxy.port}/api/serverinfo`, { headers: { Origin: origin } });
}

beforeEach(async () => {
  server = await startStandInServer();
  proxy = await startCorsProxy(server.url, server.host);
});

afterEach(() => Promise.all([proxy.stop(), server.stop()]));

describe('startCorsProxy', () => {
  it('exposes the challenge to a loopback origin', async () => {
    const { headers } = await requestServerInfo();

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-expose-headers': '*',
      'www-authenticate': expect.stringContaining('Digest'),
    });
  });

  it('does not allow another origin', async () => {
    const { headers } = await requestServerInfo('https://example.com');

    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  it('resets the connection when the target is off', async () => {
    server.configure({ isOff: true });

    await expect(requestServerInfo()).rejects.toThrow('fetch failed');
  });
});
