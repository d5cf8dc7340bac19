export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

/** A divisor of a minute, so that a tick falls on every programme boundary. */
export const CLOCK_TICK_MS = 10_000;
