import { expect, type Page } from '@playwright/test';

/** Clicks the last match, because a covered screen can have a button of the same name. */
export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function playChannel(page: Page, name: string): Promise<void> {
  await clickButton(page, `Play ${name}`);
}

/** Plays the newest finished recording with this title, from its row. */
export async function playRecording(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await page
    .getByRole('button', { name: `Play ${title}`, exact: true })
    .first()
    .click();
}

export function getVideoTime(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

/** Waits until the browser has decoded and played one second of media. */
export async function waitForVideo(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const played = document.querySelector('video')?.played;
    return played?.length && played.end(played.length - 1) - played.start(played.length - 1) >= 1;
  });
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
}
