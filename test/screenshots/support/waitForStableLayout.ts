import type { Page } from '@playwright/test';

const LIMITS = { idleMs: 400, timeoutMs: 2500 };

/** Waits until the DOM stops changing. A screen that animates forever is accepted at the timeout. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async ({ idleMs, timeoutMs }) => {
    await document.fonts.ready;
    await new Promise(resolve => {
      let idleTimer = setTimeout(resolve, idleMs);
      const observer = new MutationObserver(() => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(resolve, idleMs);
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      setTimeout(() => resolve(observer.disconnect()), timeoutMs);
    });
  }, LIMITS);
}
