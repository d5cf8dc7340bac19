export const MIN_EPG_DAYS = 1;
export const MAX_EPG_DAYS = 14;

export const LOG_CAP_OPTIONS = [100, 500, 1000, 2000];
