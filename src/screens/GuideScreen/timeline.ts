import { fromUnixTime, getUnixTime, set, setHours } from 'date-fns';

import { SECONDS_PER_MINUTE } from '@/configs/time';
import type { TimeRange } from '@/models/epgEvent';
import { getDayStart } from '@/models/guideDays';

const SLOT_MINUTES = 30;

/** The interval of the ruler, and the step in which the viewport follows the scroll position. */
export const SLOT_SECONDS = SLOT_MINUTES * SECONDS_PER_MINUTE;

/** Leaves room for the label of the time line. The server keeps no events that have ended. */
const MIN_PAST_SECONDS = 10 * SECONDS_PER_MINUTE;

const NOW_SLOT_COUNT = 2;
const EVENING_START_HOUR = 19;

/** A shortcut is selected while the left edge of the viewport is within its range. */
export interface TimeShortcut extends TimeRange {
  kind: 'now' | 'tonight' | 'day';
}

/** It subtracts, because setting a local time is ambiguous in the hour that repeats in autumn. */
export function getTimelineStart(nowSeconds: number): number {
  const seconds = nowSeconds - MIN_PAST_SECONDS;
  const date = fromUnixTime(seconds);
  return seconds - (date.getMinutes() % SLOT_MINUTES) * SECONDS_PER_MINUTE - date.getSeconds();
}

export function listTimeShortcuts(timeline: TimeRange, todayStart: number): TimeShortcut[] {
  const nowStop = timeline.start + NOW_SLOT_COUNT * SLOT_SECONDS;
  const eveningStart = getUnixTime(setHours(fromUnixTime(todayStart), EVENING_START_HOUR));
  const shortcuts: TimeShortcut[] = [
    { kind: 'now', start: timeline.start, stop: nowStop },
    { kind: 'tonight', start: Math.max(eveningStart, nowStop), stop: getDayStart(todayStart, 1) },
  ];
  for (let dayOffset = 1; getDayStart(todayStart, dayOffset) < timeline.stop; dayOffset += 1) {
    shortcuts.push({
      kind: 'day',
      start: Math.max(getDayStart(todayStart, dayOffset), nowStop),
      stop: getDayStart(todayStart, dayOffset + 1),
    });
  }
  return shortcuts.filter(shortcut => shortcut.start < shortcut.stop);
}

/** A day opens at the time of day of `viewportStart`, so that evenings can be compared. */
export function getShortcutTarget(shortcut: TimeShortcut, viewportStart: number): number {
  if (shortcut.kind !== 'day') {
    return shortcut.start;
  }
  const viewportDate = fromUnixTime(viewportStart);
  const target = set(fromUnixTime(shortcut.start), {
    hours: viewportDate.getHours(),
    minutes: viewportDate.getMinutes(),
  });
  return Math.max(getUnixTime(target), shortcut.start);
}
