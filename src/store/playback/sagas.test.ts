import { createRecording } from '@test/standInServer';
import { startRecordingRuntime } from '@test/support/startRecordingRuntime';
import { startTestServer } from '@test/support/startTestServer';

import {
  HEADER_LIFETIME_MS,
  STARTUP_TIMEOUT_MS,
  TICKET_LIFETIME_MS,
  CHANNEL_CHANGE_DEBOUNCE_MS,
} from '@/configs/playback';

import { selectPreferences } from '../preferences/selectors';
import { selectWatchState } from '../recordings/selectors';
import { selectPlayback } from './selectors';
import { playbackActions } from './slice';

const RECORDING = createRecording({ playPositionSeconds: 600 });
const RECORDING_TARGET = { kind: 'recording', uuid: RECORDING.uuid };
const CHANNEL_TARGET = { kind: 'channel', uuid: 'first' };

/** Starts playback once the recordings have loaded, under fake timers. */
async function startPlayback(target, { engineId = 'system', recording = RECORDING } = {}) {
  const server = await startTestServer({ data: { recordings: [recording] } });
  const { store } = await startRecordingRuntime(server);
  jest.useFakeTimers();
  store.dispatch(playbackActions.playbackStarted({ target, engineId, positionSeconds: 0 }));
  const getPlayback = () => selectPlayback(store.getState());
  return {
    store,
    getPlayback,
    getWatchState: () => selectWatchState(store.getState(), recording.uuid),
    emitEvent: event =>
      store.dispatch(
        playbackActions.videoEventReceived({ attemptId: getPlayback().attemptId, event }),
      ),
  };
}

async function closeRecordingAt(positionSeconds, recording = RECORDING) {
  const target = { kind: 'recording', uuid: recording.uuid };
  const { store, emitEvent, getWatchState } = await startPlayback(target, { recording });
  emitEvent({ type: 'playing' });
  emitEvent({ type: 'progressed', positionSeconds, durationSeconds: 3600 });
  store.dispatch(playbackActions.playbackClosed());
  return getWatchState();
}

afterEach(() => jest.useRealTimers());

describe('timers', () => {
  it('fails a stream that has not started by the startup timeout', async () => {
    const { getPlayback } = await startPlayback(CHANNEL_TARGET);

    await jest.advanceTimersByTimeAsync(STARTUP_TIMEOUT_MS);

    expect(getPlayback().failure).toEqual({ cause: 'startTimeout' });
  });

  it('cancels the startup timeout when playback starts', async () => {
    const { getPlayback, emitEvent } = await startPlayback(CHANNEL_TARGET);

    emitEvent({ type: 'playing' });
    await jest.advanceTimersByTimeAsync(STARTUP_TIMEOUT_MS);

    expect(getPlayback().status).toBe('playing');
  });

  it('tunes no channel that the user passes quickly', async () => {
    const { store, getPlayback } = await startPlayback(CHANNEL_TARGET);

    for (const channelUuid of ['second', 'third']) {
      store.dispatch(playbackActions.channelChanged(channelUuid));
      await jest.advanceTimersByTimeAsync(CHANNEL_CHANGE_DEBOUNCE_MS - 1);
    }

    expect(getPlayback().status).toBe('changingChannel');
  });

  it.each([
    ['system', HEADER_LIFETIME_MS],
    ['vlc', TICKET_LIFETIME_MS],
  ])('expires the authorization of the %s engine after %i ms', async (engineId, lifetimeMs) => {
    const { getPlayback, emitEvent } = await startPlayback(RECORDING_TARGET, { engineId });
    emitEvent({ type: 'playing' });

    await jest.advanceTimersByTimeAsync(lifetimeMs - 1);
    expect(getPlayback().isAuthorizationExpired).toBe(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(getPlayback().isAuthorizationExpired).toBe(true);
  });
});

describe('preferences', () => {
  it('adds only a channel that has played to the recent ones', async () => {
    const { store, emitEvent } = await startPlayback(CHANNEL_TARGET);

    store.dispatch(playbackActions.channelChanged('second'));
    await jest.advanceTimersByTimeAsync(CHANNEL_CHANGE_DEBOUNCE_MS);
    emitEvent({ type: 'playing' });

    expect(selectPreferences(store.getState()).recentChannelUuids).toEqual(['second']);
  });

  it('does not remember a fallback engine that fails too', async () => {
    const { store, emitEvent } = await startPlayback(CHANNEL_TARGET);

    emitEvent({ type: 'failed', cause: 'format' });
    emitEvent({ type: 'failed', cause: 'connection' });

    expect(selectPreferences(store.getState()).videoEngine).toBeUndefined();
  });
});

describe('watch state', () => {
  it('keeps the resume position when Start over never plays', async () => {
    const { store, emitEvent, getWatchState } = await startPlayback(RECORDING_TARGET);

    emitEvent({ type: 'failed', cause: 'connection' });
    store.dispatch(playbackActions.playbackClosed());

    expect(getWatchState().positionSeconds).toBe(600);
  });

  it('marks a recording that is closed during its credits as watched', async () => {
    expect(await closeRecordingAt(3500)).toEqual({ positionSeconds: 0, isWatched: true });
  });

  it('keeps the position at the end of a recording that is still running', async () => {
    const runningRecording = createRecording({ state: 'recording' });

    expect(await closeRecordingAt(3500, runningRecording)).toEqual({
      positionSeconds: 3500,
      isWatched: false,
    });
  });
});
