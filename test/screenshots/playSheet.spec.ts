import type { Page } from '@playwright/test';

import { defineScenario } from './support/defineScenario';
import { lengthenNames } from './support/lengthenNames';

/** Holds the button until the sheet opens, because a busy page misses a long press of fixed length. */
async function openChannelSheet(page: Page, name = /^1\s+Meridian One/): Promise<void> {
  await page.getByRole('button', { name }).first().hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Watch here' }).waitFor();
  await page.mouse.up();
}

async function pressTarget(page: Page, name: string): Promise<void> {
  await openChannelSheet(page);
  await page.getByRole('button', { name }).click();
}

defineScenario('channel', {}, async ({ page }) => {
  await openChannelSheet(page);
  await page.getByRole('button', { name: 'matroska', exact: true }).waitFor();
});

defineScenario(
  'channel without guide',
  { selectData: demo => ({ ...demo, events: [] }) },
  ({ page }) => openChannelSheet(page),
);

defineScenario('legacy server', { settings: { version: '3.2' } }, ({ page }) =>
  openChannelSheet(page),
);

defineScenario('media centre refused', {}, async ({ page }) => {
  await pressTarget(page, 'Bedroom Kodi');
  await page.getByText('Can’t send this to Bedroom Kodi').waitFor();
});

defineScenario(
  'media centre starting',
  { settings: { authMode: 'none' } },
  async ({ page, mediaCentre }) => {
    mediaCentre.state.canOpenStreams = false;
    await pressTarget(page, 'Bedroom Kodi');
    await page.getByText('Waiting for it to start playing…').waitFor();
  },
);

defineScenario(
  'media centre unreachable',
  { settings: { authMode: 'none' } },
  async ({ page, mediaCentre }) => {
    await mediaCentre.stop();
    await pressTarget(page, 'Bedroom Kodi');
    await page.getByText('Can’t reach Bedroom Kodi').waitFor();
  },
);

defineScenario('casting', {}, async ({ page }) => {
  await pressTarget(page, 'Kitchen display');
  await page.getByText('Playing on Kitchen display').waitFor();
});

defineScenario('cast failed', { isRunPerSize: true }, async ({ page }) => {
  await pressTarget(page, 'Kitchen display');
  await page.getByText('Playing on Kitchen display').waitFor();
  await page.evaluate(() => window.yagiFakes.cast.failSession());
  await page.getByText('Cast failed').waitFor();
});

defineScenario('offline', {}, async ({ page, server }) => {
  await openChannelSheet(page);
  await page.getByRole('heading', { name: 'The Keeper’s Light' }).waitFor();
  await page.getByRole('button', { name: 'Open in VLC' }).hover();
  server.configure({ isOff: true });
  // A background request can detect the outage first, which disables the row.
  await page.getByRole('button', { name: 'Open in VLC' }).click({ force: true });
  await page.getByRole('button', { name: 'Watch here', disabled: true }).waitFor();
});

defineScenario('partly watched recording', {}, async ({ page }) => {
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await page.getByRole('button', { name: 'More options for Harbour Street' }).first().click();
  await page.getByRole('button', { name: 'Play on…' }).click();
  await page.getByRole('button', { name: 'Start over' }).waitFor();
});

defineScenario('long names', { selectData: lengthenNames }, async ({ page }) => {
  await pressTarget(page, 'Kitchen display');
  await page.getByText('Playing on Kitchen display').waitFor();
});
