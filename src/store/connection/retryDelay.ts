import { FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/configs/connection';

/** Doubles with each consecutive failure. `failureCount` is at least 1. */
export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
