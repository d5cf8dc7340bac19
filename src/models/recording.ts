import type { Genre, TimeRange } from './epgEvent';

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
