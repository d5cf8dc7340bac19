import { TEST_LOGINS } from '@dev/credentials';
import { createNodeHttp } from '@test/support/createNodeHttp';
import {
  emitVideoEvents,
  openRecording,
  pressControl,
  waitForStream,
} from '@test/support/playerSteps';
import { changeAppState, press } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

async function playRecordingAt(positionSeconds) {
  const app = await openRecording();
  const stream = await waitForStream(app);
  emitVideoEvents(
    stream,
    { type: 'playing' },
    { type: 'progressed', positionSeconds, durationSeconds: 3600 },
  );
  return { ...app, stream };
}

it('plays the /dvrfile/ URL of a completed recording', async () => {
  const app = await openRecording();

  const { source } = (await waitForStream(app)).props;

  expect(source.url.split('?')[0]).toBe(`${app.server.url}/dvrfile/${app.recording.uuid}`);
});

it('gives the system engine a header and libVLC a ticket', async () => {
  const { engineId, props } = await waitForStream(await openRecording());

  expect({ engineId, ...props.source }).toMatchObject(
    Platform.select({
      android: {
        engineId: 'system',
        headers: { Authorization: expect.stringMatching(/^Digest /) },
      },
      ios: { engineId: 'vlc', url: expect.stringMatching(/\?ticket=\w+$/) },
    }),
  );
});

it('keeps the credentials of the stream out of the store', async () => {
  const app = await openRecording({}, { standIn: { version: '3.4' } });
  const { url, headers } = (await waitForStream(app)).props.source;

  const storeText = JSON.stringify(app.runtime.store.getState());

  expect(storeText).not.toContain(TEST_LOGINS.admin.password);
  expect(storeText).not.toContain(headers.Authorization ?? url);
});

it('shows the recording, and not the channel with the same id, on 3.4', async () => {
  const app = await openRecording({ title: 'The Old Forest' }, { standIn: { version: '3.4' } });

  emitVideoEvents(await waitForStream(app), { type: 'playing' });

  expect(screen.getByRole('heading', { name: 'The Old Forest' })).toBeOnTheScreen();
});

it('shows the length and the time left of the file of a recording that was stopped early', async () => {
  const stream = await waitForStream(await openRecording());
  emitVideoEvents(
    stream,
    { type: 'playing' },
    { type: 'progressed', positionSeconds: 300, durationSeconds: 720 },
  );

  pressControl('Close player');

  expect(await screen.findAllByText(/\b7 min left/)).not.toEqual([]);
  expect(screen.getByText(/ · 12 min$/)).toBeOnTheScreen();
});

describe('a recording that another client left at 10:00', () => {
  it.each([
    ['Resume from 10:00', 600],
    ['Start over', 0],
  ])('starts after "%s" at %i s', async (buttonName, expectedSeconds) => {
    const app = await openRecording({ playPositionSeconds: 600 });

    await press(buttonName);

    expect((await waitForStream(app)).props.source.startPositionSeconds).toBe(expectedSeconds);
  });
});

describe('seeking', () => {
  afterEach(() => jest.useRealTimers());

  it('skips forward 30 seconds and back 10', async () => {
    const { stream } = await playRecordingAt(100);

    pressControl('Forward 30 seconds');
    pressControl('Back 10 seconds');

    expect(stream.seekPositions).toEqual([130, 120]);
  });

  it('does not skip back past the start', async () => {
    const { stream } = await playRecordingAt(4);

    pressControl('Back 10 seconds');

    expect(stream.seekPositions).toEqual([0]);
  });

  it('seeks to where the slider is released', async () => {
    const { stream } = await playRecordingAt(100);

    fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 1845.6);

    expect(stream.seekPositions).toEqual([1845]);
    expect(screen.getByText('30:45')).toBeOnTheScreen();
  });

  it('continues with a new nonce or ticket after a 10-minute pause', async () => {
    const app = await playRecordingAt(100);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    pressControl('Pause');
    act(() => jest.advanceTimersByTime(10 * 60_000));
    jest.useRealTimers();
    await waitFor(() => expect(app.stream.isOpen).toBe(false));
    app.server.expireNonces();
    app.server.expireTickets();

    pressControl('Forward 30 seconds');

    const { url, headers, startPositionSeconds } = (await waitForStream(app, 1)).props.source;
    expect(startPositionSeconds).toBe(130);
    expect((await createNodeHttp().get(url, { headers })).status).toBe(200);
  });
});

describe('watch state', () => {
  it.each([
    ['a pause', () => pressControl('Pause')],
    ['closing the player', () => pressControl('Close player')],
    ['entering the background', () => changeAppState('background')],
  ])('saves the position on the server after %s', async (_trigger, interruptPlayback) => {
    const { server } = await playRecordingAt(754);

    interruptPlayback();

    await waitFor(() => expect(server.state.recordings[0].playPositionSeconds).toBe(754));
  });

  it('marks the recording as watched at its end', async () => {
    const { server, stream } = await playRecordingAt(3599);

    emitVideoEvents(stream, { type: 'ended' });

    expect(screen.getByRole('button', { name: 'Watch again' })).toBeOnTheScreen();
    await waitFor(() => expect(server.state.recordings[0].playCount).toBe(1));
  });
});
