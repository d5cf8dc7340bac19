import { RECONNECT_DELAYS_MS } from '@/configs/playback';

import { appBackgrounded, appForegrounded } from '../lifecycle/slice';
import { isStreamOpen } from './playbackState';
import { playbackActions, playbackSlice } from './slice';
import { getTimeoutMs } from './transitions';

const { pauseRequested, resumeRequested, seekRequested, timeoutElapsed, authorizationExpired } =
  playbackActions;

const PLAYING = { type: 'playing' };
const ENDED = { type: 'ended' };
const CONNECTION_FAILED = { type: 'failed', cause: 'connection' };
const FORMAT_FAILED = { type: 'failed', cause: 'format' };
const BACKGROUND = appBackgrounded();
const FOREGROUND = appForegrounded();

function createProgress(positionSeconds, durationSeconds = 3600) {
  return { type: 'progressed', positionSeconds, durationSeconds };
}

function createPictureInPictureChange(isActive) {
  return { type: 'pictureInPictureChanged', isActive };
}

/** Each step is an action, or a video event of the current attempt. */
function applySteps(initialState, ...steps) {
  return steps.reduce((state, step) => {
    const action = step.type.includes('/')
      ? step
      : playbackActions.videoEventReceived({ attemptId: state.attemptId, event: step });
    return playbackSlice.reducer(state, action);
  }, initialState);
}

function openTarget(kind, overrides = {}) {
  const start = { engineId: 'system', isStillRecording: false, positionSeconds: 0, ...overrides };
  return applySteps(
    null,
    playbackActions.playbackStarted({ target: { kind, uuid: 'a' }, ...start }),
  );
}

const playingChannel = applySteps(openTarget('channel'), PLAYING);
const playingRecording = applySteps(openTarget('recording'), PLAYING, createProgress(600));

describe('start', () => {
  it('fails without a retry when the server refuses the stream', () => {
    expect(applySteps(openTarget('channel'), CONNECTION_FAILED)).toMatchObject({
      status: 'failed',
      failure: { cause: 'notStarted' },
    });
  });

  it('fails when a live stream ends before it has played', () => {
    expect(applySteps(openTarget('channel'), ENDED).failure).toEqual({ cause: 'notStarted' });
  });

  it('fails after the startup timeout', () => {
    const state = applySteps(openTarget('channel'), { type: 'buffering' }, timeoutElapsed());

    expect(state.failure).toEqual({ cause: 'startTimeout' });
  });

  it('keeps the server failure when no ticket can be requested', () => {
    const state = openTarget('channel');
    const failure = { kind: 'unreachable' };

    expect(
      applySteps(state, playbackActions.sourceFailed({ attemptId: state.attemptId, failure }))
        .failure,
    ).toEqual({ cause: 'server', serverFailure: failure });
  });

  it('keeps the resume position until playback has started', () => {
    const state = applySteps(openTarget('recording', { positionSeconds: 600 }), createProgress(0));

    expect(state.positionSeconds).toBe(600);
  });

  it('requests the stream again on retry', () => {
    const failed = applySteps(openTarget('channel'), CONNECTION_FAILED);

    expect(applySteps(failed, resumeRequested())).toMatchObject({
      status: 'opening',
      failure: undefined,
      attemptId: failed.attemptId + 1,
    });
  });
});

describe('reconnection', () => {
  it('reopens a recording at its last position', () => {
    expect(applySteps(playingRecording, CONNECTION_FAILED, timeoutElapsed())).toMatchObject({
      status: 'opening',
      startPositionSeconds: 600,
    });
  });

  it('reconnects when the server closes a live stream', () => {
    expect(applySteps(playingChannel, ENDED).status).toBe('interrupted');
  });

  it('reconnects after the buffering timeout', () => {
    const state = applySteps(playingChannel, { type: 'buffering' }, timeoutElapsed());

    expect(state.status).toBe('interrupted');
  });

  it('reconnects when a recording ends long before its duration', () => {
    expect(applySteps(playingRecording, ENDED).status).toBe('interrupted');
  });

  it('waits longer before each attempt and then fails', () => {
    let state = applySteps(playingChannel, CONNECTION_FAILED);
    const delaysMs = [];
    while (state.status === 'interrupted') {
      delaysMs.push(getTimeoutMs(state));
      state = applySteps(state, timeoutElapsed(), CONNECTION_FAILED);
    }

    expect(delaysMs).toEqual(RECONNECT_DELAYS_MS);
    expect(state.failure).toEqual({ cause: 'connectionLost' });
  });

  it('fails when every attempt plays only briefly', () => {
    const briefAttempts = RECONNECT_DELAYS_MS.flatMap(() => [timeoutElapsed(), PLAYING, ENDED]);

    expect(applySteps(playingChannel, ENDED, ...briefAttempts).status).toBe('failed');
  });

  it('restores all attempts after stable playback', () => {
    const state = applySteps(playingChannel, ENDED, timeoutElapsed(), PLAYING, timeoutElapsed());

    expect(state).toMatchObject({ status: 'playing', reconnectCount: 0 });
  });

  it('ignores an event of an earlier attempt', () => {
    const reopened = applySteps(playingChannel, ENDED, timeoutElapsed());
    const staleEvent = { attemptId: playingChannel.attemptId, event: CONNECTION_FAILED };

    expect(applySteps(reopened, playbackActions.videoEventReceived(staleEvent))).toBe(reopened);
  });
});

describe('engine fallback', () => {
  it('changes to libVLC when the system engine cannot decode the stream', () => {
    expect(applySteps(playingRecording, FORMAT_FAILED)).toMatchObject({
      status: 'opening',
      engineId: 'vlc',
      startPositionSeconds: 600,
    });
  });

  it('fails when libVLC cannot decode it either', () => {
    const state = applySteps(openTarget('channel'), FORMAT_FAILED, FORMAT_FAILED);

    expect(state.failure).toEqual({ cause: 'format' });
  });
});

describe('stream release', () => {
  it.each([
    ['live TV is paused', playingChannel, [pauseRequested()]],
    ['the system pauses live TV', playingChannel, [{ type: 'paused' }]],
    ['a recording stays paused', playingRecording, [pauseRequested(), timeoutElapsed()]],
    ['the app enters the background', playingChannel, [BACKGROUND]],
    ['a paused recording enters the background', playingRecording, [pauseRequested(), BACKGROUND]],
    ['playback moves to another device', playingChannel, [playbackActions.releaseRequested()]],
    ['the channel changes', playingChannel, [playbackActions.channelChanged('b')]],
    [
      'picture-in-picture closes in the background',
      playingChannel,
      [createPictureInPictureChange(true), BACKGROUND, createPictureInPictureChange(false)],
    ],
    [
      'a reconnection is due in the background',
      playingChannel,
      [createPictureInPictureChange(true), BACKGROUND, ENDED, timeoutElapsed()],
    ],
  ])('holds no stream after %s', (_situation, state, steps) => {
    expect(isStreamOpen(applySteps(state, ...steps).status)).toBe(false);
  });

  it('keeps playing in the background during picture-in-picture', () => {
    const state = applySteps(playingChannel, createPictureInPictureChange(true), BACKGROUND);

    expect(state.status).toBe('playing');
  });

  it('reopens on return to the foreground', () => {
    expect(applySteps(playingChannel, BACKGROUND, FOREGROUND).status).toBe('opening');
  });

  it('stays paused on return to the foreground', () => {
    const state = applySteps(playingRecording, pauseRequested(), BACKGROUND, FOREGROUND);

    expect(state.status).toBe('stopped');
  });

  it('returns to the live picture after a pause', () => {
    const state = applySteps(
      playingChannel,
      createProgress(40),
      pauseRequested(),
      resumeRequested(),
    );

    expect(state).toMatchObject({ status: 'opening', startPositionSeconds: 0 });
  });

  it('continues a briefly paused recording in the same stream', () => {
    const state = applySteps(playingRecording, pauseRequested(), resumeRequested(), PLAYING);

    expect(state).toMatchObject({ status: 'playing', attemptId: playingRecording.attemptId });
  });
});

describe('seek', () => {
  it('stays in the open stream while its authorization is valid', () => {
    expect(applySteps(playingRecording, seekRequested(900))).toMatchObject({
      attemptId: playingRecording.attemptId,
      positionSeconds: 900,
    });
  });

  it('reopens the stream when its authorization has expired', () => {
    expect(applySteps(playingRecording, authorizationExpired(), seekRequested(900))).toMatchObject({
      status: 'opening',
      startPositionSeconds: 900,
      isAuthorizationExpired: false,
    });
  });
});

describe('end of a recording', () => {
  const runningRecording = applySteps(
    openTarget('recording', { isStillRecording: true }),
    PLAYING,
    createProgress(120, 120),
  );

  it('ends at the duration', () => {
    expect(applySteps(playingRecording, createProgress(3599), ENDED).status).toBe('ended');
  });

  it('ends when the duration was overstated and the reopened stream ends at once', () => {
    expect(applySteps(playingRecording, ENDED, timeoutElapsed(), ENDED).status).toBe('ended');
  });

  it('starts from the beginning when played again', () => {
    const state = applySteps(playingRecording, createProgress(3599), ENDED, resumeRequested());

    expect(state).toMatchObject({ status: 'opening', startPositionSeconds: 0 });
  });

  it('reopens a running recording at the end of what had been written', () => {
    expect(applySteps(runningRecording, ENDED, timeoutElapsed())).toMatchObject({
      status: 'opening',
      startPositionSeconds: 120,
    });
  });

  it('ends a running recording once it no longer grows', () => {
    const state = applySteps(runningRecording, ENDED, timeoutElapsed(), PLAYING, ENDED);

    expect(state.status).toBe('ended');
  });
});
