import { addDays, fromUnixTime, getUnixTime, startOfDay } from 'date-fns';

/** The guide covers the rest of today and `dayCount` whole days. */
export function getGuideStop(todayStart: number, dayCount: number): number {
  return getDayStart(todayStart, dayCount + 1);
}

/** Days are calendar days, which have 23 or 25 hours when the clocks change. */
export function getDayStart(seconds: number, dayOffset = 0): number {
  return getUnixTime(startOfDay(addDays(fromUnixTime(seconds), dayOffset)));
}
