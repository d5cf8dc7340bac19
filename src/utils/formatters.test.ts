import { initializeTranslations } from '@/locales';

import { createFormatters, formatAge, formatDuration, formatTitle } from './formatters';

function toSeconds(day, hour = 0, year = 2027) {
  return new Date(year, 0, day, hour).getTime() / 1000;
}

function createTestFormatters(options = {}) {
  return createFormatters({ locale: 'en-GB', todayStart: toSeconds(11), ...options });
}

beforeAll(initializeTranslations);

it.each([
  ['en-GB', undefined, /^00:00$/],
  ['en-US', undefined, /^12:00\sAM$/],
  ['en-US', true, /^00:00$/],
  ['en-GB', false, /^12:00\sam$/],
])('formats midnight in %s with uses24HourClock %s', (locale, uses24HourClock, expected) => {
  expect(createTestFormatters({ locale, uses24HourClock }).formatTime(toSeconds(12))).toMatch(
    expected,
  );
});

it.each([
  [toSeconds(10, 23), 'Yesterday'],
  [toSeconds(11, 23), 'Today'],
  [toSeconds(12), 'Tomorrow'],
  [toSeconds(16), 'Saturday 16 January'],
  [toSeconds(16, 0, 2025), '16 Jan 2025'],
])('names the day of %d as %s', (seconds, expected) => {
  expect(createTestFormatters().formatDay(seconds)).toBe(expected);
});

it.each([
  [1, '1 min'],
  [3600, '1 h'],
  [5400, '1 h 30 min'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it('formats the age of a cache', () => {
  expect(formatAge(0, 12.5 * 60_000)).toBe('12 minutes ago');
});

it('names a programme without a title', () => {
  expect(formatTitle({ title: ' ' })).toBe('Untitled programme');
});
