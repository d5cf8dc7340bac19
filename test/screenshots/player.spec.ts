import { expect, type Page } from '@playwright/test';

import { clickButton, playChannel, playRecording, waitForVideo } from '@test/e2e/support/player';

import { defineScenario } from './support/defineScenario';
import { lengthenNames, LONG_SUFFIX } from './support/lengthenNames';

/** Stops the page's timers, so that the controls and a transient state stay on screen. */
async function stopLongTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    const setTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0) =>
        delayMs < 2_000 ? setTimer(handler, delayMs) : 0,
    });
  });
}

async function showChannel(page: Page, name: string): Promise<void> {
  await stopLongTimers(page);
  await playChannel(page, name);
  await waitForVideo(page);
}

defineScenario('live', {}, ({ page }) => showChannel(page, 'Meridian One'));

defineScenario('live without controls', {}, async ({ page }) => {
  await playChannel(page, 'Terra');
  await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
});

defineScenario('live paused', {}, async ({ page }) => {
  await showChannel(page, 'Terra');
  await clickButton(page, 'Pause');
  await expect(page.getByText('Paused. Play returns to live.')).toBeVisible();
});

defineScenario('channel list', { isRunPerSize: true }, async ({ page, size }) => {
  await showChannel(page, 'Meridian One');
  if (size.width > size.height) {
    await clickButton(page, 'Channels');
  }
  await expect(page.getByRole('button', { name: 'Watch Meridian Two' })).toBeVisible();
});

defineScenario('tracks', {}, async ({ page }) => {
  await showChannel(page, 'Terra');
  await clickButton(page, 'Audio & subtitles');
  await expect(page.getByRole('radio', { name: 'Off' })).toBeVisible();
});

defineScenario(
  'radio',
  {
    selectData: demo => ({
      ...demo,
      channels: demo.channels.filter(({ number }) => number === 701),
    }),
  },
  ({ page }) => showChannel(page, 'Meridian Radio'),
);

defineScenario('no guide', { selectData: demo => ({ ...demo, events: [] }) }, ({ page }) =>
  showChannel(page, 'Terra'),
);

defineScenario('tuning', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'hang', path: /^\/stream/ });
  await playChannel(page, 'Terra');
  await expect(page.getByText('Tuning…')).toBeVisible();
  await expect(page.getByText(/^Next: /).last()).toBeVisible();
});

defineScenario('buffering', {}, async ({ page }) => {
  await showChannel(page, 'Terra');
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.playbackRate = 0;
    setInterval(() => video.dispatchEvent(new Event('waiting')), 100);
  });
  await expect(page.getByText('Buffering…')).toBeVisible();
});

defineScenario('reconnecting', {}, async ({ page, server }) => {
  await showChannel(page, 'Terra');
  server.injectFault({ kind: 'hang', path: /^\/stream/ });
  server.closeStreams();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
});

defineScenario('no free tuner', { settings: { hasNoFreeTuner: true } }, async ({ page }) => {
  await playChannel(page, 'Terra');
  await expect(page.getByText('Can’t tune in')).toBeVisible();
  await expect(page.getByText(/^Next: /).last()).toBeVisible();
});

defineScenario('casting', {}, async ({ page }) => {
  await showChannel(page, 'Terra');
  await clickButton(page, 'Cast to Kitchen display');
  await expect(page.getByRole('button', { name: 'Stop casting' })).toBeVisible();
});

defineScenario('resume prompt', {}, async ({ page }) => {
  await playRecording(page, 'Harbour Street');
  await expect(page.getByRole('button', { name: 'Start over' })).toBeVisible();
});

defineScenario('recording', {}, async ({ page }) => {
  await stopLongTimers(page);
  await playRecording(page, 'Harbour Street');
  await clickButton(page, 'Resume from 42:00');
  await waitForVideo(page);
});

defineScenario('ended', {}, async ({ page }) => {
  await playRecording(page, 'The Old Forest');
  await waitForVideo(page);
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.currentTime = video.duration - 2;
  });
  await expect(page.getByRole('button', { name: 'Watch again' })).toBeVisible();
});

defineScenario('long names', { selectData: lengthenNames }, ({ page }) =>
  showChannel(page, `Meridian One${LONG_SUFFIX}`),
);

defineScenario('white picture', {}, async ({ page }) => {
  await showChannel(page, 'Terra');
  await page.addStyleTag({ content: 'video { filter: brightness(0) invert(1) }' });
});

defineScenario('mux', {}, async ({ page }) => {
  await stopLongTimers(page);
  await page.getByRole('tab', { name: 'Status' }).click();
  await clickButton(page, 'Muxes');
  await page.getByRole('button', { name: /346 MHz/ }).click();
  await clickButton(page, 'Watch here');
  await waitForVideo(page);
});

defineScenario('offline', {}, async ({ page, server }) => {
  await showChannel(page, 'Terra');
  await clickButton(page, 'Pause');
  await expect.poll(() => server.openStreamCount).toBe(0);
  server.configure({ isOff: true });
  await clickButton(page, 'Play');
  await expect(page.getByRole('button', { name: 'Open in another player' })).toBeVisible();
});
