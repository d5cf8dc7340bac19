import { clampValue } from '@/utils/clampValue';

/** The top-level content categories of ETSI EN 300 468. */
export type Genre =
  | 'drama'
  | 'news'
  | 'show'
  | 'sport'
  | 'children'
  | 'music'
  | 'arts'
  | 'society'
  | 'science'
  | 'leisure';

export type EventFlag = 'new' | 'repeat' | 'hd' | 'subtitled' | 'audioDescribed';

/** Epoch seconds. `start` is inclusive and `stop` is exclusive. */
export interface TimeRange {
  start: number;
  stop: number;
}

export interface EpgEvent extends TimeRange {
  eventId: number;
  channelUuid: string;
  /** Empty when the guide has no title. */
  title: string;
  subtitle?: string;
  description?: string;
  /** For display, such as `S2 E4`. */
  episode?: string;
  genre?: Genre;
  /** Absolute http or https URL. */
  imageUrl?: string;
  starRatingPercent?: number;
  minimumAge?: number;
  year?: number;
  flags?: EventFlag[];
}

export function isRunning(range: TimeRange, nowSeconds: number): boolean {
  return range.start <= nowSeconds && nowSeconds < range.stop;
}

export function hasEnded(range: TimeRange, nowSeconds: number): boolean {
  return range.stop <= nowSeconds;
}

type EventPhase = 'upcoming' | 'running' | 'ended';

export function getEventPhase(range: TimeRange, nowSeconds: number): EventPhase {
  if (hasEnded(range, nowSeconds)) {
    return 'ended';
  }
  return isRunning(range, nowSeconds) ? 'running' : 'upcoming';
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.stop && second.start < first.stop;
}

/** Returns the elapsed fraction of `range`, from 0 to 1. */
export function calculateProgress(range: TimeRange, nowSeconds: number): number {
  const durationSeconds = range.stop - range.start;
  if (durationSeconds <= 0) {
    return 0;
  }
  return clampValue((nowSeconds - range.start) / durationSeconds, 0, 1);
}

export function compareByStart(first: TimeRange, second: TimeRange): number {
  return first.start - second.start;
}
