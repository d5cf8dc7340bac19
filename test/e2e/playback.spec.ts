import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  clickButton,
  getVideoTime,
  playChannel,
  playRecording,
  waitForVideo,
} from './support/player';

test('advances the video time of a live channel', async ({ page, openApp }) => {
  await openApp();
  await playChannel(page, 'Meridian One');
  await waitForVideo(page);

  const startTime = await getVideoTime(page);

  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(startTime + 1);
});

test('advances the video time of a recording from its resume position', async ({
  page,
  openApp,
}) => {
  await openApp();
  await playRecording(page, 'Harbour Street');

  await clickButton(page, 'Resume from 42:00');

  await waitForVideo(page);
  expect(await getVideoTime(page)).toBeGreaterThan(42 * 60);
});

test('frees the tuner when the player closes', async ({ page, openApp }) => {
  const { server } = await openApp();
  await playChannel(page, 'Meridian One');
  await expect.poll(() => server.openStreamCount).toBe(1);

  await clickButton(page, 'Close player');

  await expect.poll(() => server.openStreamCount).toBe(0);
});

test('plays after Retry once a tuner is free', async ({ page, openApp }) => {
  const { server } = await openApp({ settings: { hasNoFreeTuner: true } });
  await playChannel(page, 'Meridian One');
  await expect(page.getByText(/All tuners may be busy/)).toBeVisible();
  server.configure({ hasNoFreeTuner: false });

  await clickButton(page, 'Retry');

  await waitForVideo(page);
});
