/** @jest-environment ./test/support/LondonEnvironment.js */
import { format, fromUnixTime, getUnixTime } from 'date-fns';

import { SECONDS_PER_HOUR } from '@/configs/time';
import { getDayStart, getGuideStop } from '@/models/guideDays';

import { getShortcutTarget, getTimelineStart, listTimeShortcuts } from './timeline';

function parseTime(localTime: string) {
  return getUnixTime(new Date(localTime));
}

function formatTime(seconds: number) {
  return format(fromUnixTime(seconds), 'd MMM HH:mm');
}

function listShortcutsAt(localTime: string, dayCount = 2) {
  const todayStart = getDayStart(parseTime(localTime));
  const start = getTimelineStart(parseTime(localTime));
  return listTimeShortcuts({ start, stop: getGuideStop(todayStart, dayCount) }, todayStart);
}

function describeShortcutsAt(localTime: string, dayCount?: number) {
  return listShortcutsAt(localTime, dayCount).map(
    ({ kind, start }) => `${kind} ${formatTime(start)}`,
  );
}

it.each([
  ['2027-01-11T20:37', '11 Jan 20:00'],
  ['2027-01-11T20:40', '11 Jan 20:30'],
  ['2027-01-12T00:05', '11 Jan 23:30'],
])('starts the timeline of %s at %s', (now, expectedStart) => {
  expect(formatTime(getTimelineStart(parseTime(now)))).toBe(expectedStart);
});

it('starts the timeline shortly before now in the hour that repeats in autumn', () => {
  const nowSeconds = parseTime('2027-10-31T01:45Z');

  expect(getTimelineStart(nowSeconds)).toBe(parseTime('2027-10-31T01:30Z'));
});

it('offers Now, Tonight and one shortcut for each day', () => {
  expect(describeShortcutsAt('2027-01-11T14:20')).toEqual([
    'now 11 Jan 14:00',
    'tonight 11 Jan 19:00',
    'day 12 Jan 00:00',
    'day 13 Jan 00:00',
  ]);
});

it('starts Tonight after Now during the evening', () => {
  expect(describeShortcutsAt('2027-01-11T20:37')).toContain('tonight 11 Jan 21:00');
});

it('omits Tonight when Now reaches midnight', () => {
  expect(describeShortcutsAt('2027-01-11T23:45', 1)).toEqual([
    'now 11 Jan 23:30',
    'day 12 Jan 00:30',
  ]);
});

it('counts the days from the new day just after midnight', () => {
  expect(describeShortcutsAt('2027-01-12T00:05', 1)).toEqual([
    'now 11 Jan 23:30',
    'tonight 12 Jan 19:00',
    'day 13 Jan 00:00',
  ]);
});

describe.each([
  { season: 'spring', now: '2027-03-27T20:15', dayHours: 23, targets: ['28 Mar', '29 Mar'] },
  { season: 'autumn', now: '2027-10-30T20:15', dayHours: 25, targets: ['31 Oct', '1 Nov'] },
])('when the clocks change in $season', ({ now, dayHours, targets }) => {
  const listDays = () => listShortcutsAt(now).filter(({ kind }) => kind === 'day');

  it(`gives that day ${dayHours} hours`, () => {
    const hours = listDays().map(({ start, stop }) => (stop - start) / SECONDS_PER_HOUR);

    expect(hours).toEqual([dayHours, 24]);
  });

  it('opens each day at the same local time', () => {
    const viewportStart = getTimelineStart(parseTime(now));

    expect(listDays().map(day => formatTime(getShortcutTarget(day, viewportStart)))).toEqual(
      targets.map(date => `${date} 20:00`),
    );
  });
});
