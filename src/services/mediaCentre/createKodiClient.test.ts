import { type RequestListener } from 'node:http';
import { inspect } from 'node:util';

import { createNodeHttp } from '@test/support/createNodeHttp';
import { startHttpServer } from '@test/support/startHttpServer';
import { startTestMediaCentre } from '@test/support/startTestMediaCentre';

import { ANONYMOUS_LOGIN, MEDIA_CENTRE_LOGIN, TEST_LOGINS, WRONG_PASSWORD } from '@dev/credentials';
import { type FakeMediaCentreOptions } from '@test/fakeMediaCentre';

import { createKodiClient } from './createKodiClient';

const STREAM_URL = 'http://tv.local:9981/stream/channel/1?profile=pass';
const TIMING = {
  requestTimeoutMs: 10_000,
  openTimeoutMs: 10_000,
  confirmationTimeoutMs: 10_000,
  pollIntervalMs: 1,
};

const client = createKodiClient(createNodeHttp(), TIMING);
const singlePollClient = createKodiClient(createNodeHttp(), {
  ...TIMING,
  confirmationTimeoutMs: 0,
});

async function startKodi(options?: FakeMediaCentreOptions) {
  const kodi = await startTestMediaCentre(options);
  return {
    kodi,
    login: { host: kodi.host, port: kodi.port, ...(options?.login ?? ANONYMOUS_LOGIN) },
  };
}

async function startOtherServer(handleRequest: RequestListener) {
  const { host, port } = await startHttpServer(handleRequest);
  return { host, port, ...ANONYMOUS_LOGIN };
}

describe('getInfo', () => {
  it('returns the product name and version', async () => {
    const { login } = await startKodi();

    expect(await client.getInfo(login)).toEqual({ productName: 'Kodi', version: '20.1' });
  });

  it.each([TEST_LOGINS.symbols, TEST_LOGINS.plus, TEST_LOGINS.umlaut])(
    'signs in with the password of $username',
    async testLogin => {
      const { login } = await startKodi({ login: testLogin });

      expect(await client.getInfo(login)).toMatchObject({ productName: 'Kodi' });
    },
  );

  it('rejects a wrong password with auth', async () => {
    const { login } = await startKodi({ login: MEDIA_CENTRE_LOGIN });

    await expect(client.getInfo({ ...login, password: WRONG_PASSWORD })).rejects.toMatchObject({
      kind: 'auth',
    });
  });

  it('rejects a closed port with unreachable', async () => {
    const { kodi, login } = await startKodi();
    await kodi.stop();

    await expect(client.getInfo(login)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('omits the password from a connection error', async () => {
    const { kodi, login } = await startKodi({ login: MEDIA_CENTRE_LOGIN });
    await kodi.stop();

    const error = await client.getInfo(login).catch(reason => reason);

    expect(inspect(error, { depth: null })).not.toContain(MEDIA_CENTRE_LOGIN.password);
  });

  it('rejects a server that never responds with timeout', async () => {
    const login = await startOtherServer(() => {});
    const shortTimeoutClient = createKodiClient(createNodeHttp(), {
      ...TIMING,
      requestTimeoutMs: 20,
    });

    await expect(shortTimeoutClient.getInfo(login)).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('rejects another web server with notMediaCentre', async () => {
    const login = await startOtherServer((_, response) => response.end('<html>Router</html>'));

    await expect(client.getInfo(login)).rejects.toMatchObject({ kind: 'notMediaCentre' });
  });
});

describe('playStream', () => {
  it('sends the URL with Player.Open', async () => {
    const { kodi, login } = await startKodi();

    await client.playStream(login, STREAM_URL);

    expect(kodi.calls[0]).toEqual({
      method: 'Player.Open',
      params: { item: { file: STREAM_URL } },
    });
  });

  it('polls until a player is active', async () => {
    const { kodi, login } = await startKodi();

    await client.playStream(login, STREAM_URL);

    expect(kodi.calls.map(({ method }) => method)).toEqual([
      'Player.Open',
      'Player.GetActivePlayers',
      'Player.GetActivePlayers',
      'Player.GetItem',
    ]);
  });

  it('rejects with notPlaying when Kodi answers OK but starts no player', async () => {
    const { kodi, login } = await startKodi();
    kodi.state.canOpenStreams = false;

    await expect(singlePollClient.playStream(login, STREAM_URL)).rejects.toMatchObject({
      kind: 'notPlaying',
    });
  });

  it('does not accept the previous item as confirmation', async () => {
    const { kodi, login } = await startKodi();
    kodi.state.canOpenStreams = false;
    kodi.state.playingUrl = '/films/previous.mkv';

    await expect(singlePollClient.playStream(login, STREAM_URL)).rejects.toMatchObject({
      kind: 'notPlaying',
    });
  });

  it('rejects a JSON-RPC error with rejected', async () => {
    const body = { error: { code: -32602, message: 'Invalid params.' }, id: 1, jsonrpc: '2.0' };
    const login = await startOtherServer((_, response) => response.end(JSON.stringify(body)));

    await expect(client.playStream(login, STREAM_URL)).rejects.toMatchObject({ kind: 'rejected' });
  });
});
