export const RECORDINGS_POLL_INTERVAL_MS = 30_000;

/** After the first channel list. It leaves the open connections to the events of the first rows. */
export const FIRST_RECORDINGS_DELAY_MS = 100;

/** How long an entry is read again after it was due to start or finish. It allows for clock skew. */
export const TRANSITION_CHECK_SECONDS = 600;

export const MANUAL_DURATIONS_MINUTES = [30, 60, 120, 180, 240];

/** The server reads 0 as its default padding. */
export const PADDING_CHOICES_MINUTES = {
  startEarlyMinutes: [0, 1, 2, 5, 10, 15, 30],
  endLateMinutes: [0, 2, 5, 10, 15, 30, 60],
};

export const MAX_CONTINUE_WATCHING_COUNT = 20;
