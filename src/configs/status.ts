export const ACTIVITY_POLL_INTERVAL_MS = 2000;

/** The server measures its disk space at this interval. */
export const DISK_SPACE_POLL_INTERVAL_MS = 15_000;

/** The server queues lines between two polls, so a busy log arrives in a few batches a second. */
export const LOG_POLL_INTERVAL_MS = 200;

export const FIRST_POLL_RETRY_DELAY_MS = 1000;
export const MAX_POLL_RETRY_DELAY_MS = 30_000;
