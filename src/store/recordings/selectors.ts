import { createSelector } from '@reduxjs/toolkit';

import { type EpgEvent, isOverlapping } from '@/models/epgEvent';
import { isUpcoming, type Recording } from '@/models/recording';

import type { RootState } from '../rootReducer';

export function selectRecordings(state: RootState): Recording[] {
  return state.recordings.list.items;
}

export function selectRecording(state: RootState, uuid: string): Recording | undefined {
  return selectRecordings(state).find(recording => recording.uuid === uuid);
}

const selectUpcomingByChannel = createSelector([selectRecordings], recordings => {
  const recordingsByChannel: Record<string, Recording[]> = {};
  for (const recording of recordings.filter(isUpcoming)) {
    (recordingsByChannel[recording.channelUuid] ??= []).push(recording);
  }
  return recordingsByChannel;
});

/** Returns the scheduled or running recording of `event`. Servers before 4.0 give no event id. */
export function selectEventRecording(state: RootState, event: EpgEvent): Recording | undefined {
  return selectUpcomingByChannel(state)[event.channelUuid]?.find(
    recording =>
      (recording.eventId === event.eventId && isOverlapping(recording, event)) ||
      (recording.start === event.start && recording.stop === event.stop),
  );
}
