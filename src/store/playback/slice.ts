import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/models/failure';
import type { TrackSelection, VideoEngineId, VideoEvent } from '@/models/video';

import { appBackgrounded, appForegrounded } from '../lifecycle/slice';
import type { PlaybackState } from './playbackState';
import {
  applyTimeout,
  applyVideoEvent,
  changeChannel,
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

type PlaybackStart = Pick<
  PlaybackState,
  'target' | 'isStillRecording' | 'engineId' | 'positionSeconds'
>;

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
        hasPlayed: false,
        chosenTracks: {},
        isAuthorizationExpired: false,
        startPositionSeconds: 0,
        isPictureInPicture: false,
        isInBackground: false,
      }),
    playbackClosed: () => null,
    pauseRequested: state => state && pausePlayback(state),
    resumeRequested: state => state && resumePlayback(state),
    /** Playback continues on a cast receiver. */
    releaseRequested: state => state && releaseStream(state, 'stopped'),
    seekRequested: (state, { payload }: PayloadAction<number>) =>
      state && seekPlayback(state, payload),
    channelChanged: (state, { payload: channelUuid }: PayloadAction<string>) =>
      state && changeChannel(state, channelUuid),
    tracksChosen: (state, { payload }: PayloadAction<TrackSelection>) =>
      state && { ...state, chosenTracks: { ...state.chosenTracks, ...payload } },
    engineChanged: (state, { payload }: PayloadAction<VideoEngineId>) =>
      state && changeEngine(state, payload),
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
  extraReducers: builder =>
    builder
      .addCase(appBackgrounded, state => state && changeVisibility(state, true))
      .addCase(appForegrounded, state => state && changeVisibility(state, false)),
});

export const playbackActions = playbackSlice.actions;
