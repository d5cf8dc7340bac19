export const FIRST_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 15_000;

/** A connection that lasted this long resets the reconnect delay. */
export const STABLE_CONNECTION_MS = 60_000;

export const SAGA_RESTART_DELAY_MS = 2000;
