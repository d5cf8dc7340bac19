import {
  BUFFERING_TIMEOUT_MS,
  RUNNING_RECORDING_REOPEN_DELAY_MS,
  PAUSE_RELEASE_MS,
  RECONNECT_DELAYS_MS,
  STABLE_PLAYBACK_MS,
  STARTUP_TIMEOUT_MS,
  CHANNEL_CHANGE_DEBOUNCE_MS,
} from '@/configs/playback';
import type { VideoEngineId, VideoEvent, VideoFailureCause } from '@/models/video';

import {
  canSeekInOpenStream,
  isIdle,
  isLiveTarget,
  isStreamOpen,
  type PlaybackFailure,
  type PlaybackState,
  type PlaybackStatus,
} from './playbackState';

/** libVLC reports a lost connection as the end of the file. An end this early is taken for one. */
const EARLY_END_SECONDS = 15;

/** Positions are whole seconds, so a smaller difference does not show that data was played. */
const MIN_PROGRESS_SECONDS = 2;

/** Requests the stream with new authorization, at the current position. */
export function openStream(state: PlaybackState): PlaybackState {
  if (state.isInBackground) {
    return releaseStream(state, 'suspended');
  }
  return {
    ...state,
    status: 'opening',
    failure: undefined,
    attemptId: state.attemptId + 1,
    isAuthorizationExpired: false,
    startPositionSeconds: state.positionSeconds,
    tracks: undefined,
    isPictureInPicture: false,
  };
}

export function releaseStream(state: PlaybackState, status: PlaybackStatus): PlaybackState {
  return { ...state, status, failure: undefined, isPictureInPicture: false };
}

export function pausePlayback(state: PlaybackState): PlaybackState {
  if (isIdle(state.status)) {
    return state;
  }
  const hasStarted = state.status === 'playing' || state.status === 'buffering';
  return hasStarted && !isLiveTarget(state.target)
    ? { ...state, status: 'paused' }
    : releaseStream(state, 'stopped');
}

/** Also retries after a failure, and starts a recording again after its end. */
export function resumePlayback(state: PlaybackState): PlaybackState {
  if (state.status === 'paused') {
    return { ...state, status: 'buffering' };
  }
  if (!isIdle(state.status)) {
    return state;
  }
  const positionSeconds = state.status === 'ended' ? 0 : state.positionSeconds;
  return openStream({ ...state, positionSeconds, reconnectCount: 0 });
}

export function seekPlayback(state: PlaybackState, positionSeconds: number): PlaybackState {
  const movedState = { ...state, positionSeconds };
  return canSeekInOpenStream(state) ? movedState : openStream({ ...movedState, reconnectCount: 0 });
}

export function changeEngine(state: PlaybackState, engineId: VideoEngineId): PlaybackState {
  return openStream({ ...state, engineId, reconnectCount: 0, chosenTracks: {} });
}

export function changeChannel(state: PlaybackState, channelUuid: string): PlaybackState {
  return {
    ...releaseStream(state, 'changingChannel'),
    target: { ...state.target, uuid: channelUuid },
    // A new id restarts the delay when the channel changes again.
    attemptId: state.attemptId + 1,
    reconnectCount: 0,
    hasPlayed: false,
    tracks: undefined,
    chosenTracks: {},
  };
}

export function changeVisibility(state: PlaybackState, isInBackground: boolean): PlaybackState {
  const nextState = { ...state, isInBackground };
  if (!isInBackground) {
    return state.status === 'suspended' ? openStream(nextState) : nextState;
  }
  if (state.isPictureInPicture) {
    return nextState;
  }
  if (state.status === 'paused') {
    return releaseStream(nextState, 'stopped');
  }
  return isIdle(state.status) ? nextState : releaseStream(nextState, 'suspended');
}

/** A stream that has never started is not retried: the server has refused it. */
export function failAttempt(state: PlaybackState, startFailure: PlaybackFailure): PlaybackState {
  if (state.status === 'opening' && state.reconnectCount === 0) {
    return failPlayback(state, startFailure);
  }
  return interruptPlayback(state);
}

export function applyVideoEvent(state: PlaybackState, event: VideoEvent): PlaybackState {
  switch (event.type) {
    case 'playing':
      // The picture-in-picture window has a play button of its own.
      return state.status !== 'paused' || state.isPictureInPicture
        ? { ...state, status: 'playing', hasPlayed: true }
        : state;
    case 'buffering':
      return state.status === 'playing' ? { ...state, status: 'buffering' } : state;
    case 'paused':
      return pausePlayback(state);
    case 'progressed':
      return applyProgress(state, event.positionSeconds, event.durationSeconds);
    case 'tracksChanged':
      return { ...state, tracks: event.tracks };
    case 'pictureInPictureChanged':
      return changeVisibility(
        { ...state, isPictureInPicture: event.isActive },
        state.isInBackground,
      );
    case 'ended':
      return applyEnd(state);
    case 'failed':
      return applyEngineFailure(state, event.cause);
  }
}

/** Returns how long the current status may last, or undefined when it has no limit. */
export function getTimeoutMs({ status, reconnectCount }: PlaybackState): number | undefined {
  const timeoutsMs: Partial<Record<PlaybackStatus, number>> = {
    opening: STARTUP_TIMEOUT_MS,
    playing: reconnectCount > 0 ? STABLE_PLAYBACK_MS : undefined,
    buffering: BUFFERING_TIMEOUT_MS,
    paused: PAUSE_RELEASE_MS,
    changingChannel: CHANNEL_CHANGE_DEBOUNCE_MS,
    interrupted: RECONNECT_DELAYS_MS[reconnectCount - 1],
    awaitingData: RUNNING_RECORDING_REOPEN_DELAY_MS,
  };
  return timeoutsMs[status];
}

export function applyTimeout(state: PlaybackState): PlaybackState {
  switch (state.status) {
    case 'opening':
    case 'buffering':
      return failAttempt(state, { cause: 'startTimeout' });
    case 'playing':
      return { ...state, reconnectCount: 0 };
    case 'paused':
      return releaseStream(state, 'stopped');
    case 'changingChannel':
    case 'interrupted':
    case 'awaitingData':
      return openStream(state);
    default:
      return state;
  }
}

function failPlayback(state: PlaybackState, failure: PlaybackFailure): PlaybackState {
  return { ...releaseStream(state, 'failed'), failure };
}

function interruptPlayback(state: PlaybackState): PlaybackState {
  if (state.status === 'paused') {
    return releaseStream(state, 'stopped');
  }
  if (state.reconnectCount >= RECONNECT_DELAYS_MS.length) {
    return failPlayback(state, { cause: 'connectionLost' });
  }
  return releaseStream({ ...state, reconnectCount: state.reconnectCount + 1 }, 'interrupted');
}

function applyProgress(
  state: PlaybackState,
  exactPositionSeconds: number,
  durationSeconds = state.durationSeconds,
): PlaybackState {
  if (state.status !== 'playing' && state.status !== 'buffering') {
    return state;
  }
  if (isLiveTarget(state.target)) {
    return state.status === 'playing' ? state : { ...state, status: 'playing' };
  }
  const positionSeconds = Math.floor(exactPositionSeconds);
  return { ...state, status: 'playing', positionSeconds, durationSeconds };
}

function applyEnd(state: PlaybackState): PlaybackState {
  if (isLiveTarget(state.target)) {
    return failAttempt(state, { cause: 'notStarted' });
  }
  const { positionSeconds, startPositionSeconds, durationSeconds = 0 } = state;
  // An attempt that ends where it started has reached the real end, whatever the duration says.
  const hasMoved = Math.abs(positionSeconds - startPositionSeconds) >= MIN_PROGRESS_SECONDS;
  if (hasMoved && state.isStillRecording) {
    return releaseStream(state, 'awaitingData');
  }
  if (hasMoved && durationSeconds - positionSeconds > EARLY_END_SECONDS) {
    return interruptPlayback(state);
  }
  return releaseStream(state, 'ended');
}

function applyEngineFailure(state: PlaybackState, cause: VideoFailureCause): PlaybackState {
  if (cause === 'connection') {
    return failAttempt(state, { cause: 'notStarted' });
  }
  return state.engineId === 'system' ? changeEngine(state, 'vlc') : failPlayback(state, { cause });
}

/** Events of a released or replaced stream can arrive until React has unmounted its surface. */
export function isCurrentAttempt(state: PlaybackState, attemptId: number): boolean {
  return state.attemptId === attemptId && isStreamOpen(state.status);
}
