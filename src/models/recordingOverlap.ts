import { SECONDS_PER_MINUTE } from '@/configs/time';

import { compareByStart, type EpgEvent, isOverlapping, type TimeRange } from './epgEvent';
import {
  isRecordingOfEvent,
  type PlannedRecording,
  type Recording,
  type RecordingPadding,
} from './recording';

type Episode = Pick<EpgEvent, 'title' | 'episode' | 'subtitle'>;

export interface RecordingSchedule {
  upcomingRecordings: Recording[];
  /** The padding that a new recording gets. */
  defaultPadding: RecordingPadding;
}

/**
 * Returns the recordings that would run at the same time as one of `event`, sorted by start.
 * It does not use `paddedRange`, whose warm-up time makes all consecutive programmes overlap.
 */
export function findOverlaps(event: PlannedRecording, schedule: RecordingSchedule): Recording[] {
  const eventRange = applyPadding(event, schedule.defaultPadding);
  return schedule.upcomingRecordings
    .filter(recording => !isRecordingOfEvent(recording, event))
    .filter(recording => isOverlapping(applyPadding(recording, recording.padding), eventRange))
    .sort(compareByStart);
}

/** Returns the first of `airings` that repeats `event`, is not scheduled and overlaps nothing. */
export function findFreeAiring(
  event: Episode,
  airings: EpgEvent[],
  schedule: RecordingSchedule,
): EpgEvent | undefined {
  return airings.find(
    airing =>
      !isDifferentEpisode(event, airing) &&
      !schedule.upcomingRecordings.some(recording => isRecordingOfEvent(recording, airing)) &&
      findOverlaps(airing, schedule).length === 0,
  );
}

/** False when the guide has too little data to tell. */
export function isDifferentEpisode(first: Episode, second: Episode): boolean {
  if (first.episode && second.episode) {
    return first.episode !== second.episode;
  }
  return Boolean(first.subtitle && second.subtitle) && first.subtitle !== second.subtitle;
}

export function applyPadding({ start, stop }: TimeRange, padding: RecordingPadding): TimeRange {
  return {
    start: start - padding.startEarlyMinutes * SECONDS_PER_MINUTE,
    stop: stop + padding.endLateMinutes * SECONDS_PER_MINUTE,
  };
}
