export const RECORDINGS_POLL_INTERVAL_MS = 30_000;

/** How long an entry is read again after it was due to start or finish. It allows for clock skew. */
export const TRANSITION_CHECK_SECONDS = 600;

export const MANUAL_DURATIONS_MINUTES = [30, 60, 120, 180, 240];

export const START_EARLY_MINUTES = [1, 2, 5, 10, 15, 30];
export const END_LATE_MINUTES = [2, 5, 10, 15, 30, 60];

export const MAX_CONTINUE_WATCHING_COUNT = 20;
