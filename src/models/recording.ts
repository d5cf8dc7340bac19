import { type EpgEvent, type Genre, isOverlapping, type TimeRange } from './epgEvent';

export type RecordingStatus = 'scheduled' | 'recording' | 'completed' | 'failed' | 'missed';

export type RecordingFailureCause =
  'noTuner' | 'missed' | 'fileMissing' | 'noSpace' | 'noSignal' | 'scrambled' | 'aborted' | 'other';

export interface RecordingPadding {
  startEarlyMinutes: number;
  endLateMinutes: number;
}

export interface WatchState {
  /** 0 when there is nothing to resume. */
  positionSeconds: number;
  isWatched: boolean;
}

/** `start` and `stop` are the times of the programme, without padding. */
export interface Recording extends TimeRange {
  uuid: string;
  /** Empty when the channel no longer exists. */
  channelUuid: string;
  channelName: string;
  eventId?: number;
  seriesRuleUuid?: string;
  title: string;
  subtitle?: string;
  description?: string;
  episode?: string;
  genre?: Genre;
  imageUrl?: string;
  padding: RecordingPadding;
  /** The time during which the server needs a tuner. */
  paddedRange: TimeRange;
  status: RecordingStatus;
  failureCause?: RecordingFailureCause;
  /** The server's own description of the failure. */
  error?: string;
  /** Bytes. Absent when there is no file. */
  filesize?: number;
  /** Lower case, without the dot. */
  fileExtension?: string;
  /** Absent when the server lacks the `watchState` capability. */
  watchState?: WatchState;
}

/** An event, or the time of a manual recording, which has no `eventId`. */
export interface PlannedRecording extends TimeRange {
  channelUuid: string;
  title: string;
  eventId?: number;
}

export interface SeriesRule {
  uuid: string;
  /** For display: not a regular expression. */
  title: string;
  /** Absent when the rule applies to every channel. */
  channelUuid?: string;
  isEnabled: boolean;
}

export function isUpcoming({ status }: Recording): boolean {
  return status === 'scheduled' || status === 'recording';
}

export const UNWATCHED: WatchState = { positionSeconds: 0, isWatched: false };

type WatchStatus = 'new' | 'started' | 'watched';

/** The position decides first, because the server counts a play as soon as the file is opened. */
export function getWatchStatus({ positionSeconds, isWatched }: WatchState): WatchStatus {
  if (positionSeconds > 0) {
    return 'started';
  }
  return isWatched ? 'watched' : 'new';
}

/** A running recording, and a failed one that has a file, can be played too. */
export function isPlayable({ status, filesize }: Recording): boolean {
  return status === 'recording' || (status !== 'scheduled' && filesize !== undefined);
}

/** Servers before 4.0 give no event id, and a reloaded guide has new ones. */
export function isRecordingOfEvent(recording: Recording, event: PlannedRecording): boolean {
  const hasSameId = event.eventId !== undefined && recording.eventId === event.eventId;
  return (
    recording.channelUuid === event.channelUuid &&
    ((hasSameId && isOverlapping(recording, event)) ||
      (recording.start === event.start && recording.stop === event.stop))
  );
}

export function isRuleOfEvent(rule: SeriesRule, event: EpgEvent): boolean {
  return (
    rule.isEnabled &&
    rule.title.toLowerCase() === event.title.toLowerCase() &&
    (rule.channelUuid === undefined || rule.channelUuid === event.channelUuid)
  );
}

/** The time at which the server is due to start or to finish an upcoming recording. */
export function getNextTransitionTime({ status, paddedRange }: Recording): number {
  return status === 'scheduled' ? paddedRange.start : paddedRange.stop;
}

export function countScheduledByRule(recordings: Recording[], ruleUuid: string): number {
  return recordings.filter(
    ({ status, seriesRuleUuid }) => status === 'scheduled' && seriesRuleUuid === ruleUuid,
  ).length;
}
