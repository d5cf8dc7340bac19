export const SEARCH_DEBOUNCE_MS = 400;

export const MIN_SEARCH_LENGTH = 2;

/** Keeps the percent-encoded pattern well below the 8 kB request line of common reverse proxies. */
export const MAX_SEARCH_LENGTH = 100;

/** Of a search, and of the airings of one title. */
export const MAX_RESULT_COUNT = 100;

/** Enough to fill the genre rails. A row takes about 700 bytes. */
export const MAX_RUNNING_EVENT_COUNT = 200;
