import { differenceInCalendarDays, formatDistanceStrict, fromUnixTime } from 'date-fns';
import { t } from 'i18next';
import prettyBytes from 'pretty-bytes';

import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '@/configs/time';
import type { TimeRange } from '@/models/epgEvent';
import type { SignalMeasurement } from '@/models/serverStatus';

const MINUTES_PER_HOUR = 60;

/** An older date without its year could be mistaken for an upcoming one. */
const MAX_DAYS_WITHOUT_YEAR = 300;
const KILO = 1e3;
const MEGA = 1e6;
const GIGA = 1e9;

interface FormatOptions {
  locale: string;
  /** Undefined uses the locale's own clock. */
  uses24HourClock?: boolean;
  /** Epoch seconds of local midnight. */
  todayStart: number;
}

/** Every time is in epoch seconds. */
export interface Formatters {
  /** `20:00` */
  formatTime(seconds: number): string;
  /** `20:00 – 21:00` */
  formatTimeRange(range: TimeRange): string;
  /** `Tomorrow`, `Saturday 9 January` */
  formatDay(seconds: number): string;
  /** `Tomorrow`, `Wed 13` */
  formatShortDay(seconds: number): string;
  /** `Tomorrow 14:00`, `Wed 13 Jan 20:00` */
  formatDayAndTime(seconds: number): string;
  /** `2.1 GB` */
  formatBytes(byteCount: number): string;
  /** `7.8 Mb/s`, `192 kb/s` */
  formatBitRate(bitsPerSecond: number): string;
  /** `586 MHz`, `11.494 GHz` */
  formatFrequency(frequencyHz: number): string;
  /** `86%`, `31.2 dB`, `-48.5 dBm` */
  formatSignal(measurement: SignalMeasurement): string;
}

export function createFormatters({
  locale,
  uses24HourClock,
  todayStart,
}: FormatOptions): Formatters {
  const today = fromUnixTime(todayStart);
  const is24Hour = uses24HourClock ?? !hasLocale12HourClock(locale);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: is24Hour ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
  });

  function createDayFormatter(options: Intl.DateTimeFormatOptions): (seconds: number) => string {
    const dayFormat = new Intl.DateTimeFormat(locale, options);
    const yearFormat = new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    return seconds => {
      const date = fromUnixTime(seconds);
      const dayOffset = differenceInCalendarDays(date, today);
      const isEarlierYear = dayOffset < -MAX_DAYS_WITHOUT_YEAR;
      return getRelativeDayName(dayOffset) ?? (isEarlierYear ? yearFormat : dayFormat).format(date);
    };
  }

  const formatDate = createDayFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatTime = (seconds: number): string => timeFormat.format(fromUnixTime(seconds));
  return {
    formatTime,
    formatTimeRange: ({ start, stop }) => `${formatTime(start)} – ${formatTime(stop)}`,
    formatDay: createDayFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatShortDay: createDayFormatter({ weekday: 'short', day: 'numeric' }),
    formatDayAndTime: seconds => `${formatDate(seconds)} ${formatTime(seconds)}`,
    formatBytes: byteCount => prettyBytes(byteCount, { locale, maximumFractionDigits: 1 }),
    ...createReceptionFormatters(locale),
  };
}

function createReceptionFormatters(
  locale: string,
): Pick<Formatters, 'formatBitRate' | 'formatFrequency' | 'formatSignal'> {
  const tenthsFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const megahertzFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const gigahertzFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 3 });
  return {
    formatBitRate: bitsPerSecond =>
      bitsPerSecond < MEGA
        ? `${Math.round(bitsPerSecond / KILO)} kb/s`
        : `${tenthsFormat.format(bitsPerSecond / MEGA)} Mb/s`,
    formatFrequency: frequencyHz =>
      frequencyHz < GIGA
        ? `${megahertzFormat.format(frequencyHz / MEGA)} MHz`
        : `${gigahertzFormat.format(frequencyHz / GIGA)} GHz`,
    formatSignal: ({ value, unit }) =>
      unit === 'percent' ? `${Math.round(value)}%` : `${tenthsFormat.format(value)} ${unit}`,
  };
}

function hasLocale12HourClock(locale: string): boolean {
  return new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12 === true;
}

function getRelativeDayName(dayOffset: number): string | undefined {
  switch (dayOffset) {
    case -1:
      return t('yesterday');
    case 0:
      return t('today');
    case 1:
      return t('tomorrow');
    default:
      return undefined;
  }
}

/** `1 h 30 min`. A part of a minute counts as one, so that nothing running shows `0 min`. */
export function formatDuration(durationSeconds: number): string {
  const totalMinutes = Math.max(Math.ceil(durationSeconds / SECONDS_PER_MINUTE), 0);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('duration.minutes', { minutes });
  }
  return minutes === 0 ? t('duration.hours', { hours }) : t('duration.both', { hours, minutes });
}

/** `12 minutes ago`. Both times are in epoch milliseconds. */
export function formatAge(time: number, now: number): string {
  return now - time < SECONDS_PER_MINUTE * MS_PER_SECOND
    ? t('momentAgo')
    : formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** Guide entries can lack a title. */
export function formatTitle({ title }: { title: string }): string {
  return title.trim() || t('untitled');
}
