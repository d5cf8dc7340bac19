import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/models/failure';
import type { StreamTarget } from '@/models/stream';
import type { VideoEngineId, VideoEvent } from '@/models/video';

import type { PlaybackState } from './playbackState';
import {
  applyTimeout,
  applyVideoEvent,
  changeEngine,
  changeVisibility,
  failAttempt,
  isCurrentAttempt,
  openStream,
  pausePlayback,
  releaseStream,
  resumePlayback,
  seekPlayback,
} from './transitions';

type PlaybackStart = Pick<PlaybackState, 'target' | 'isGrowing' | 'engineId' | 'positionSeconds'>;

/** Null while the player is closed. */
type State = PlaybackState | null;

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: null as State,
  reducers: {
    playbackStarted: (state, { payload }: PayloadAction<PlaybackStart>) =>
      openStream({
        ...payload,
        status: 'stopped',
        attemptId: state?.attemptId ?? 0,
        reconnectCount: 0,
        isAuthorizationExpired: false,
        startPositionSeconds: 0,
        isPictureInPicture: false,
        isInBackground: false,
      }),
    playbackClosed: () => null,
    pauseRequested: state => state && pausePlayback(state),
    resumeRequested: state => state && resumePlayback(state),
    /** Playback continues elsewhere: on a cast receiver or in another app. */
    releaseRequested: state => state && releaseStream(state, 'stopped'),
    seekRequested: (state, { payload }: PayloadAction<number>) =>
      state && seekPlayback(state, payload),
    channelChanged: (state, { payload: target }: PayloadAction<StreamTarget>) =>
      state &&
      releaseStream(
        { ...state, target, attemptId: state.attemptId + 1, reconnectCount: 0, tracks: undefined },
        'zapping',
      ),
    engineChanged: (state, { payload }: PayloadAction<VideoEngineId>) =>
      state && changeEngine(state, payload),
    visibilityChanged: (state, { payload }: PayloadAction<{ isInBackground: boolean }>) =>
      state && changeVisibility(state, payload.isInBackground),
    timeoutElapsed: state => state && applyTimeout(state),
    authorizationExpired: state => state && { ...state, isAuthorizationExpired: true },
    videoEventReceived: (
      state,
      { payload }: PayloadAction<{ attemptId: number; event: VideoEvent }>,
    ) =>
      state && isCurrentAttempt(state, payload.attemptId)
        ? applyVideoEvent(state, payload.event)
        : state,
    sourceFailed: (state, { payload }: PayloadAction<{ attemptId: number; failure: Failure }>) =>
      state && isCurrentAttempt(state, payload.attemptId)
        ? failAttempt(state, { cause: 'server', serverFailure: payload.failure })
        : state,
  },
});

export const playbackActions = playbackSlice.actions;
