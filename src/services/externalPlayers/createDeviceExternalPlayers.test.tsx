import { TEST_LOGINS } from '@dev/credentials';
import { getApplicationIconAsync, startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import appConfig from '../../../app.json';
import { createDeviceExternalPlayers } from './createDeviceExternalPlayers';

jest.mock('expo-intent-launcher', () => ({
  getApplicationIconAsync: jest.fn(),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const USER_INFO = `${TEST_LOGINS.plus.username}:${encodeURIComponent(TEST_LOGINS.plus.password)}`;
const STREAM = {
  url: `http://${USER_INFO}@tv.local:9981/stream/channel/1?profile=pass`,
  title: 'News',
};
const ENCODED_URL = encodeURIComponent(STREAM.url);

function createPlayersOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceExternalPlayers();
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('on iOS', () => {
  it('lists only the players whose scheme can be opened', async () => {
    jest.mocked(canOpenURL).mockImplementation(async url => url === 'infuse://');

    expect(await createPlayersOn('ios').getInstalledPlayers()).toEqual([
      { id: 'infuse', name: 'Infuse' },
    ]);
  });

  it('queries only schemes that app.json declares', async () => {
    jest.mocked(canOpenURL).mockResolvedValue(false);

    await createPlayersOn('ios').getInstalledPlayers();

    const schemes = jest.mocked(canOpenURL).mock.calls.map(([url]) => url.replace('://', ''));
    expect(appConfig.expo.ios.infoPlist.LSApplicationQueriesSchemes).toEqual(
      expect.arrayContaining(schemes),
    );
  });

  it.each([
    ['vlc', `vlc-x-callback://x-callback-url/stream?url=${ENCODED_URL}`],
    ['infuse', `infuse://x-callback-url/play?url=${ENCODED_URL}`],
    ['outplayer', `outplayer://${STREAM.url}`],
    ['nplayer', `nplayer-${STREAM.url}`],
  ])('opens %s through its URL scheme', async (playerId, expectedUrl) => {
    await createPlayersOn('ios').openStream(playerId, STREAM);

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('replaces a native error that quotes the URL', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error(`Unable to open URL: ${STREAM.url}`));

    await expect(createPlayersOn('ios').openStream('vlc', STREAM)).rejects.toThrow(
      new Error('Failed to launch external player: vlc'),
    );
  });

  it('shares the stream as a URL', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createPlayersOn('ios').shareStream(STREAM);

    expect(Share.share).toHaveBeenCalledWith({ url: STREAM.url }, expect.anything());
  });

  it('returns false when the share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    expect(await createPlayersOn('ios').shareStream(STREAM)).toBe(false);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.useFakeTimers());

  it('lists only installed packages, including one with an empty icon', async () => {
    jest.mocked(getApplicationIconAsync).mockImplementation(async packageName => {
      if (packageName !== 'is.xyz.mpv') {
        throw new Error(`Package not found: ${packageName}`);
      }
      return '';
    });

    expect(await createPlayersOn('android').getInstalledPlayers()).toEqual([
      { id: 'mpv', name: 'mpv' },
    ]);
  });

  it('queries exactly the packages that app.json declares', async () => {
    await createPlayersOn('android').getInstalledPlayers();

    const packageNames = jest.mocked(getApplicationIconAsync).mock.calls.flat();
    expect(appConfig.expo.plugins).toContainEqual([
      'expo-build-properties',
      expect.objectContaining({
        android: expect.objectContaining({ manifestQueries: { package: packageNames } }),
      }),
    ]);
  });

  it('starts the player activity with an explicit component', async () => {
    await createPlayersOn('android').openStream('vlc', STREAM);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      packageName: 'org.videolan.vlc',
      className: 'org.videolan.vlc.gui.video.VideoPlayerActivity',
      data: STREAM.url,
      type: 'video/*',
      extra: { title: STREAM.title },
    });
  });

  it('resolves while the player is still open', async () => {
    jest.mocked(startActivityAsync).mockReturnValue(new Promise(() => {}));

    const launch = createPlayersOn('android').openStream('vlc', STREAM);
    jest.runOnlyPendingTimers();

    await expect(launch).resolves.toBeUndefined();
  });

  it('rejects when the activity cannot start', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('Activity not found'));

    await expect(createPlayersOn('android').openStream('vlc', STREAM)).rejects.toThrow('vlc');
  });

  it('shares the stream as a message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createPlayersOn('android').shareStream(STREAM);

    expect(Share.share).toHaveBeenCalledWith(
      { message: STREAM.url, title: STREAM.title },
      expect.anything(),
    );
  });
});
