import { get } from 'node:http';

import { ANONYMOUS_LOGIN, TEST_LOGINS, type TestLogin } from '@dev/credentials';
import { createFakeCastService } from '@dev/fakeCastService';
import { createChannel, type StandInOptions } from '@test/standInServer';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { startTestRuntime, waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';

import { castRequested } from '../cast/slice';
import { selectChannels } from '../channels/selectors';
import { appForegrounded } from '../lifecycle/slice';
import { openInExternalPlayer, shareStream } from './sagas';
import { selectCanShare, selectInstalledPlayers } from './selectors';

const SERVERS: StandInOptions[] = [
  { version: '3.4', authMode: 'basic' },
  { version: '4.0', authMode: 'basic' },
  { version: '4.2', authMode: 'both' },
  { version: '4.3', authMode: 'basic' },
  { version: '4.3', authMode: 'digest' },
];
const SPECIAL_LOGINS = [TEST_LOGINS.symbols, TEST_LOGINS.plus, TEST_LOGINS.umlaut];

async function startWithChannel(options: StandInOptions, login: TestLogin) {
  const server = await startTestServer({ ...options, data: { channels: [createChannel()] } });
  const cast = createFakeCastService();
  const device = await createTestDevice({ cast });
  await saveActiveServer(device, server, { login, webRoot: options.webRoot ?? '' });
  const runtime = await startTestRuntime(device);
  await waitForState(runtime, state => selectChannels(state).length > 0);
  const { uuid } = selectChannels(runtime.store.getState())[0]!;
  const stream = { target: { kind: 'channel', uuid }, title: 'Aurora One' } as const;
  return { ...device, server, cast, runtime, stream };
}

/** Like VLC, sends `user:pass@` as Basic and answers no Digest challenge. */
function getStreamStatus(url = '') {
  return new Promise((resolve, reject) => {
    get(url, response => {
      resolve(response.statusCode);
      response.destroy();
    }).on('error', reject);
  });
}

describe.each(SERVERS)('on $version with $authMode authentication', options => {
  describe.each(SPECIAL_LOGINS)('as $username', login => {
    it('gives an external player a URL that the server accepts', async () => {
      const { runtime, stream, externalPlayers } = await startWithChannel(options, login);

      await runtime.runCommand(() => openInExternalPlayer('vlc', stream), 'server');

      expect(await getStreamStatus(externalPlayers.openedStreams[0]?.url)).toBe(200);
    });

    it('gives the cast receiver a URL that the server accepts', async () => {
      const { runtime, stream, cast } = await startWithChannel(options, login);

      runtime.store.dispatch(castRequested(stream));
      await waitForState(runtime, state => state.cast.session?.status !== 'connecting');

      expect(await getStreamStatus(cast.activeUrl)).toBe(200);
    });

    it('shares a working URL whose only credential is a ticket', async () => {
      const { runtime, stream, externalPlayers } = await startWithChannel(options, login);

      await runtime.runCommand(() => shareStream(stream), 'server');

      const url = externalPlayers.sharedStreams[0]?.url;
      expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/stream\/[\w/]+\?ticket=\w+$/);
      expect(await getStreamStatus(url)).toBe(200);
    });
  });
});

it('gives an external player the plain URL when the server has no password', async () => {
  const { runtime, stream, externalPlayers, server } = await startWithChannel(
    { authMode: 'none' },
    ANONYMOUS_LOGIN,
  );

  await runtime.runCommand(() => openInExternalPlayer('vlc', stream), 'server');

  expect(externalPlayers.openedStreams).toEqual([
    {
      playerId: 'vlc',
      title: 'Aurora One',
      url: `${server.url}/stream/channel/${stream.target.uuid}`,
    },
  ]);
});

it('does not report a launch error, which can quote the password', async () => {
  const { runtime, stream, externalPlayers, reportedErrors } = await startWithChannel(
    { authMode: 'basic' },
    TEST_LOGINS.viewer,
  );
  externalPlayers.openStream = (_, { url }) => Promise.reject(new Error(`Cannot open ${url}`));

  const result = await runtime.runCommand(() => openInExternalPlayer('vlc', stream), 'server');

  expect(result).toEqual({ status: 'succeeded', value: { isLaunched: false } });
  expect(reportedErrors).toEqual([]);
});

it.each([
  ['a channel on 3.4', { version: '3.4' }, 'channel', true],
  ['a channel on 3.4 under a web root', { version: '3.4', webRoot: '/tv' }, 'channel', false],
  ['a mux on 3.4', { version: '3.4' }, 'mux', false],
  ['a mux on 4.3', { version: '4.3' }, 'mux', true],
] as const)('offers sharing only with a ticket: %s', async (_, options, kind, expected) => {
  const { runtime } = await startWithChannel(options, TEST_LOGINS.viewer);

  expect(selectCanShare(runtime.store.getState(), kind)).toBe(expected);
});

it('detects the installed players again when the app returns to the foreground', async () => {
  const device = await createTestDevice();
  const runtime = await startTestRuntime(device);
  device.externalPlayers.installedPlayers = [{ id: 'mpv', name: 'mpv' }];

  runtime.store.dispatch(appForegrounded());
  await waitForState(runtime, state => selectInstalledPlayers(state).length === 1);

  expect(selectInstalledPlayers(runtime.store.getState())).toEqual([{ id: 'mpv', name: 'mpv' }]);
});
