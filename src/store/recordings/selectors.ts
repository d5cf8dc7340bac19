import { createSelector } from '@reduxjs/toolkit';

import { MAX_CONTINUE_WATCHING_COUNT } from '@/configs/recordings';
import { type EpgEvent, hasEnded, isRunning } from '@/models/epgEvent';
import {
  getWatchStatus,
  isPlayable,
  isRecordingOfEvent,
  isRuleOfEvent,
  isUpcoming,
  type Recording,
  type SeriesRule,
  UNWATCHED,
  type WatchState,
} from '@/models/recording';
import { splitIntoSegments } from '@/models/recordingSections';

import type { CachedListState } from '../cachedList';
import { selectNowSeconds } from '../lifecycle/selectors';
import { selectPreferences } from '../preferences/selectors';
import type { RootState } from '../rootReducer';
import type { DeviceWatchStates } from './slice';

export function selectRecordingList(state: RootState): CachedListState<Recording> {
  return state.recordings.list;
}

export function selectRecordings(state: RootState): Recording[] {
  return state.recordings.list.items;
}

export const selectRecordingsByUuid = createSelector(
  [selectRecordings],
  recordings => new Map(recordings.map(recording => [recording.uuid, recording])),
);

export function selectRecording(state: RootState, uuid: string): Recording | undefined {
  return selectRecordingsByUuid(state).get(uuid);
}

export const selectUpcomingRecordings = createSelector([selectRecordings], recordings =>
  recordings.filter(isUpcoming),
);

const selectUpcomingByChannel = createSelector([selectUpcomingRecordings], recordings => {
  const recordingsByChannel: Record<string, Recording[]> = {};
  for (const recording of recordings) {
    (recordingsByChannel[recording.channelUuid] ??= []).push(recording);
  }
  return recordingsByChannel;
});

/** Returns the scheduled or running recording of `event`. A cached one expires at its end. */
export function selectEventRecording(state: RootState, event: EpgEvent): Recording | undefined {
  return selectUpcomingByChannel(state)[event.channelUuid]?.find(
    recording =>
      isRecordingOfEvent(recording, event) &&
      !hasEnded(recording.paddedRange, selectNowSeconds(state)),
  );
}

/** Returns the recording that covers the present on a channel, with or without an event. */
export function selectChannelRecording(
  state: RootState,
  channelUuid: string,
): Recording | undefined {
  const nowSeconds = selectNowSeconds(state);
  return selectUpcomingByChannel(state)[channelUuid]?.find(recording =>
    isRunning(recording.paddedRange, nowSeconds),
  );
}

export function selectSeriesRuleList(state: RootState): CachedListState<SeriesRule> {
  return state.recordings.seriesRules;
}

export function selectSeriesRules(state: RootState): SeriesRule[] {
  return state.recordings.seriesRules.items;
}

export function selectEventSeriesRule(state: RootState, event: EpgEvent): SeriesRule | undefined {
  const ruleUuid = selectEventRecording(state, event)?.seriesRuleUuid;
  return selectSeriesRules(state).find(
    rule => rule.uuid === ruleUuid || isRuleOfEvent(rule, event),
  );
}

export function selectDeviceWatchStates(state: RootState): DeviceWatchStates {
  return state.recordings.deviceWatchStates;
}

export function selectWatchState(state: RootState, recordingUuid: string): WatchState {
  const recording = selectRecording(state, recordingUuid) ?? { uuid: recordingUuid };
  return resolveWatchState(recording, selectDeviceWatchStates(state));
}

/** The length of the file. Falls back to the planned length until it has played. */
export function selectRecordedSeconds(state: RootState, { uuid, paddedRange }: Recording): number {
  const measured = selectPreferences(state).recordingDurations.find(
    ({ recordingUuid }) => recordingUuid === uuid,
  );
  return measured?.durationSeconds ?? paddedRange.stop - paddedRange.start;
}

export const selectRecordingSegments = createSelector([selectRecordings], splitIntoSegments);

/** The newest recordings that have a resume position. */
export const selectStartedRecordings = createSelector(
  [selectRecordings, selectDeviceWatchStates],
  (recordings, deviceStates) =>
    recordings
      .filter(isPlayable)
      .filter(recording => getWatchStatus(resolveWatchState(recording, deviceStates)) === 'started')
      .sort((first, second) => second.start - first.start)
      .slice(0, MAX_CONTINUE_WATCHING_COUNT),
);

function resolveWatchState(
  { uuid, watchState }: Pick<Recording, 'uuid' | 'watchState'>,
  deviceStates: DeviceWatchStates,
): WatchState {
  return deviceStates[uuid] ?? watchState ?? UNWATCHED;
}
