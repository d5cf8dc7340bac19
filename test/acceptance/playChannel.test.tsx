import { TEST_LOGINS } from '@dev/credentials';
import {
  CHANNELS,
  emitVideoEvents,
  findControl,
  LANDSCAPE_WINDOW,
  playChannel,
  pressControl,
  renderPlayerApp,
  waitForStream,
} from '@test/support/playerSteps';
import { changeAppState, press, resizeWindow } from '@test/support/renderApp';
import { setClock } from '@test/support/setClock';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { selectIsOffline } from '@/store/connection/selectors';
import { selectChannelGuide } from '@/store/guide/selectors';

const CONNECTION_FAILED = { type: 'failed', cause: 'connection' };

function createTracksEvent(audioLanguages) {
  const audio = audioLanguages.map((language, index) => ({ id: String(index), language }));
  const subtitles = [{ id: '9', language: 'fr' }];
  return { type: 'tracksChanged', tracks: { audio, subtitles, hasVideo: true } };
}

async function failToTune() {
  const app = await renderPlayerApp();
  await press('Play Aurora One');
  const stream = await waitForStream(app);
  emitVideoEvents(stream, CONNECTION_FAILED);
  return { ...app, stream };
}

describe('start', () => {
  it('sends at most one request between the tap on Play and the stream request', async () => {
    // The start of a new guide block during the test would add a request.
    setClock(new Date('2027-01-11T14:37Z'));
    const app = await renderPlayerApp();
    // The channel list has no request left once it has loaded the hours after the current one.
    await waitFor(() => {
      const guide = selectChannelGuide(app.runtime.store.getState(), CHANNELS[0].uuid);
      expect(Object.keys(guide.blockFetchTimes).length).toBeGreaterThan(1);
    });
    app.server.clearRequests();

    await press('Play Aurora One');

    await waitForStream(app);
    expect(app.server.requests.length).toBeLessThanOrEqual(1);
  });

  it('uses the stream profile saved for the server', async () => {
    const { stream } = await playChannel({ defaultProfile: 'matroska' });

    expect(stream.props.source.url).toContain('profile=matroska');
  });

  it('keeps the stream when the device rotates', async () => {
    const { videoEngines } = await playChannel();

    resizeWindow(LANDSCAPE_WINDOW);

    expect(videoEngines.streams).toMatchObject([{ isOpen: true }]);
  });
});

describe('no free tuner', () => {
  it('names the likely causes and releases the stream', async () => {
    const { stream } = await failToTune();

    expect(screen.getByText(/All tuners may be busy/)).toBeOnTheScreen();
    expect(screen.queryByText('Tuning…')).toBeNull();
    expect(stream.isOpen).toBe(false);
  });

  it('requests the stream again on Retry', async () => {
    const app = await failToTune();

    await press('Retry');

    expect((await waitForStream(app, 1)).isOpen).toBe(true);
  });

  it('offers another player', async () => {
    await failToTune();

    await press('Open in another player');

    expect(await screen.findByRole('button', { name: /VLC/ })).toBeOnTheScreen();
  });
});

describe('interruption', () => {
  it('reconnects after the server has restarted', async () => {
    const app = await playChannel();
    await app.server.restart();

    emitVideoEvents(app.stream, CONNECTION_FAILED);

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    await waitForStream(app, 1);
    expect(selectIsOffline(app.runtime.store.getState())).toBe(false);
  });

  it.each([
    ['a pause', () => pressControl('Pause'), () => pressControl('Play')],
    ['the background', () => changeAppState('background'), () => changeAppState('active')],
  ])('frees the tuner during %s and then tunes again', async (_state, interrupt, resume) => {
    const app = await playChannel();

    interrupt();
    expect(app.stream.isOpen).toBe(false);
    resume();

    expect((await waitForStream(app, 1)).isOpen).toBe(true);
  });
});

describe('changing channel', () => {
  it('frees the tuner before it tunes the next channel', async () => {
    const app = await playChannel();

    pressControl('Next channel');

    expect(app.stream.isOpen).toBe(false);
    expect((await waitForStream(app, 1)).props.source.url).toContain(CHANNELS[1].uuid);
  });

  it('tunes the channel chosen in the channel list', async () => {
    const app = await playChannel({ window: LANDSCAPE_WINDOW });
    pressControl('Channels');

    await press('Watch Cirrus');

    expect((await waitForStream(app, 1)).props.source.url).toContain(CHANNELS[2].uuid);
  });
});

describe('recording', () => {
  it('records the current programme', async () => {
    const { server } = await playChannel();

    await press('Record');

    await findControl('Stop recording');
    expect(server.state.recordings).toMatchObject([{ title: 'Night Train' }]);
  });

  it('has no Record button for a user without DVR rights', async () => {
    await playChannel({ login: TEST_LOGINS.watcher });

    expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
  });
});

describe('tracks', () => {
  it('selects the chosen subtitles', async () => {
    const { stream } = await playChannel();
    emitVideoEvents(stream, createTracksEvent(['en']));
    await press('Audio & subtitles');

    await press('French', 'radio');

    expect(stream.props.trackSelection.subtitleTrackId).toBe('9');
  });

  it('selects the chosen audio language on the next channel too', async () => {
    const app = await playChannel();
    emitVideoEvents(app.stream, createTracksEvent(['en', 'de']));
    await press('Audio & subtitles');
    await press('German', 'radio');

    pressControl('Next channel');
    const nextStream = await waitForStream(app, 1);
    emitVideoEvents(nextStream, createTracksEvent(['pl', 'en', 'de']));

    expect(nextStream.props.trackSelection.audioTrackId).toBe('2');
  });
});

if (Platform.OS === 'android') {
  describe('system engine', () => {
    it.each([
      ['a decode failure', stream => emitVideoEvents(stream, { type: 'failed', cause: 'format' })],
      ['"No sound or picture?"', () => pressControl('No sound or picture?')],
    ])(
      'is replaced by libVLC after %s, also for the next stream',
      async (_cause, replaceEngine) => {
        const app = await playChannel();
        replaceEngine(app.stream);
        emitVideoEvents(await waitForStream(app, 1), { type: 'playing' });

        pressControl('Close player');
        await press('Play Borealis');

        await waitForStream(app, 2);
        expect(app.videoEngines.streams.map(stream => stream.engineId)).toEqual([
          'system',
          'vlc',
          'vlc',
        ]);
      },
    );

    it('keeps the stream in the background during picture-in-picture', async () => {
      const { stream } = await playChannel();

      pressControl('Picture in picture');
      changeAppState('background');

      expect(stream.isOpen).toBe(true);
    });

    it('fills the screen on request', async () => {
      const { stream } = await playChannel({ window: LANDSCAPE_WINDOW });

      pressControl('Fill the screen');

      expect(stream.props.isFilling).toBe(true);
    });
  });
} else {
  it('offers no engine switch, because only libVLC can play a live stream', async () => {
    await playChannel();

    expect(screen.queryByRole('button', { name: 'No sound or picture?' })).toBeNull();
  });
}
