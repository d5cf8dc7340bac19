import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`The condition is still false after ${TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
