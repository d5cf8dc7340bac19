import { createSelector } from '@reduxjs/toolkit';

import { isSameSource } from '@/models/stream';
import type { Channel } from '@/models/channel';
import type { MediaTrack, TrackSelection } from '@/models/video';

import { selectCastSession } from '../cast/selectors';
import type { CastSession } from '../cast/slice';
import { selectChannels, selectFilteredChannels } from '../channels/selectors';
import { selectRecordedSeconds, selectRecording } from '../recordings/selectors';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/selectors';
import type { PlaybackState } from './playbackState';

export function selectPlayback(state: RootState): PlaybackState | null {
  return state.playback;
}

export const selectTrackSelection = createSelector(
  [
    (state: RootState) => state.playback?.tracks,
    (state: RootState) => state.playback?.chosenTracks,
    selectSettings,
  ],
  (tracks, chosenTracks, { audioLanguage, subtitleLanguage }): TrackSelection => ({
    audioTrackId: findTrackId(tracks?.audio, chosenTracks?.audioTrackId, audioLanguage),
    subtitleTrackId: findTrackId(
      tracks?.subtitles,
      chosenTracks?.subtitleTrackId,
      subtitleLanguage,
    ),
  }),
);

function findTrackId(
  tracks: MediaTrack[] = [],
  chosenId: string | undefined,
  preferredLanguage: string | undefined,
): string | undefined {
  const track =
    tracks.find(({ id }) => id === chosenId) ??
    tracks.find(({ language }) => language !== undefined && language === preferredLanguage);
  return track?.id;
}

/**
 * Returns the channel after (`step` 1) or before (`step` -1) the one that is playing, wrapping
 * around. It stays within the channel filter when the playing channel matches that filter.
 */
export function selectAdjacentChannel(state: RootState, step: 1 | -1): Channel | undefined {
  const isPlaying = ({ uuid }: Channel): boolean => uuid === state.playback?.target.uuid;
  const filteredChannels = selectFilteredChannels(state);
  const channels = filteredChannels.some(isPlaying) ? filteredChannels : selectChannels(state);
  const index = channels.findIndex(isPlaying);
  return channels.length > 1 ? channels.at((index + step) % channels.length) : undefined;
}

/** Undefined unless the cast session is for the target of the player. */
export function selectCastStatus(state: RootState): CastSession['status'] | undefined {
  const session = selectCastSession(state);
  const target = state.playback?.target;
  return session && target && isSameSource(session.target, target) ? session.status : undefined;
}

export function selectIsCasting(state: RootState): boolean {
  return selectCastStatus(state) === 'playing';
}

/** Falls back to the expected length of the recording while the engine reports no duration. */
export function selectDurationSeconds(state: RootState): number {
  const { target, positionSeconds = 0, durationSeconds } = state.playback ?? {};
  const recording = target && selectRecording(state, target.uuid);
  const lengthSeconds =
    durationSeconds ?? (recording ? selectRecordedSeconds(state, recording) : 0);
  return Math.max(Math.floor(lengthSeconds), positionSeconds);
}
