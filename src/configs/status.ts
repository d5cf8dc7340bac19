export const ACTIVITY_POLL_INTERVAL_MS = 2000;

/** The server queues lines between two polls, so a busy log arrives in a few batches a second. */
export const LOG_POLL_INTERVAL_MS = 200;
