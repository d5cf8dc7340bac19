import { SECONDS_PER_HOUR } from './time';

/** The guide is requested, cached and evicted in blocks of one channel and this duration. */
export const GUIDE_BLOCK_SECONDS = 2 * SECONDS_PER_HOUR;

/** A block on screen is requested again at this age. */
export const GUIDE_MAX_AGE_MS = 10 * 60_000;

/** Lists request the guide for whole pages of channels, so that scrolling sends few requests. */
export const GUIDE_CHANNEL_PAGE_SIZE = 15;
