import type { StreamTarget } from '@/models/stream';
import { ANONYMOUS_LOGIN, TEST_LOGINS } from '@dev/credentials';
import {
  createChannel,
  createMux,
  createRecording,
  type StandInOptions,
} from '@test/standInServer';

import { requestStatus, startAndConnect, SUPPORTED_VERSIONS } from '../support/connections';

const channel = createChannel({ icon: 'imagecache/1' });
const recording = createRecording({ channelUuid: channel.uuid });
const mux = createMux({ networkUuid: '' });
const data = {
  channels: [channel],
  recordings: [recording],
  muxes: [mux],
  images: { 1: Uint8Array.of(1) },
};

const CHANNEL_TARGET: StreamTarget = { kind: 'channel', uuid: channel.uuid };

const SERVERS: StandInOptions[] = [
  ...SUPPORTED_VERSIONS.map(version => ({ version })),
  { authMode: 'basic' },
];

describe.each(SERVERS)('passwords that need encoding, on %j', options => {
  it.each([TEST_LOGINS.symbols, TEST_LOGINS.plus, TEST_LOGINS.umlaut])(
    'plays every URL as $username',
    async login => {
      const { client } = await startAndConnect({ ...options, data }, login);
      const { streams } = client;
      const target: StreamTarget = {
        kind: 'recording',
        uuid: (await client.recordings.getRecordings())[0]!.uuid,
      };
      const headerRequest = await streams.createHeaderRequest(target);

      const statuses = [
        await requestStatus(headerRequest.url, headerRequest.headers),
        await requestStatus(await streams.createHeaderlessUrl(target)),
        await requestStatus(await streams.createExternalUrl(target)),
        await requestStatus((await streams.createShareLink(target)).url),
      ];

      expect(statuses).toEqual([200, 200, 200, 200]);
    },
  );
});

describe('stream URLs', () => {
  it('gives another app the plain URL of a server without a login', async () => {
    const { server, client } = await startAndConnect({ authMode: 'none', data }, ANONYMOUS_LOGIN);

    expect(await client.streams.createExternalUrl(CHANNEL_TARGET)).toBe(
      `${server.url}/stream/channel/${channel.uuid}`,
    );
  });

  it('gives another app percent-encoded user info for a Basic server', async () => {
    const { client } = await startAndConnect({ version: '4.0', data }, TEST_LOGINS.symbols);

    const { password } = new URL(await client.streams.createExternalUrl(CHANNEL_TARGET));

    expect(password).toBe(encodeURIComponent(TEST_LOGINS.symbols.password));
  });

  it.each([
    ['a Digest server', {}],
    ['a password that needed the encoded retry', { authMode: 'basic' }],
  ] as const)('gives another app a ticket for %s', async (_case, options) => {
    const { client } = await startAndConnect({ ...options, data }, TEST_LOGINS.plus);

    expect(await client.streams.createExternalUrl(CHANNEL_TARGET)).toMatch(/^[^@]+\?ticket=\w+$/);
  });

  it('states the lifetime of a shared ticket', async () => {
    const { client } = await startAndConnect({ data });

    expect(await client.streams.createShareLink(CHANNEL_TARGET)).toMatchObject({
      lifetimeSeconds: 300,
    });
  });

  it('plays a mux with a ticket', async () => {
    const { client } = await startAndConnect({ data });

    const url = await client.streams.createHeaderlessUrl({ kind: 'mux', uuid: mux.uuid });

    expect(await requestStatus(url)).toBe(200);
  });

  it.each([
    'createHeaderRequest',
    'createHeaderlessUrl',
    'createExternalUrl',
    'createShareLink',
  ] as const)('sends one request for %s', async method => {
    const { server, client } = await startAndConnect({ data });

    await client.streams[method](CHANNEL_TARGET);

    expect(server.requests).toHaveLength(1);
  });

  it('gives a player a valid nonce after the previous one expired', async () => {
    const { server, client } = await startAndConnect({ data });
    server.expireNonces();

    const { url, headers } = await client.streams.createHeaderRequest(CHANNEL_TARGET);

    expect(await requestStatus(url, headers)).toBe(200);
  });
});

describe('image headers', () => {
  it('are empty for another origin', async () => {
    const { server, client } = await startAndConnect();

    expect(client.images.getHeaders(`http://${server.host}:${server.port + 1}/logo.png`)).toEqual(
      {},
    );
  });

  it('are equal between calls', async () => {
    const { server, client } = await startAndConnect();
    const url = `${server.url}/imagecache/1`;

    expect(client.images.getHeaders(url)).toEqual(client.images.getHeaders(url));
  });

  it('work again after a renewal', async () => {
    const { server, client } = await startAndConnect({ data }, TEST_LOGINS.umlaut);
    const url = `${server.url}/imagecache/1`;
    server.expireNonces();

    await client.images.renewAuthorization();

    expect(await requestStatus(url, client.images.getHeaders(url))).toBe(200);
  });

  it('are renewed with one request for concurrent calls', async () => {
    const { server, client } = await startAndConnect();

    await Promise.all([client.images.renewAuthorization(), client.images.renewAuthorization()]);

    expect(server.requests).toHaveLength(1);
  });
});
