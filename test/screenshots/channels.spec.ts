import path from 'node:path';

import type { Page } from '@playwright/test';

import type { StandInData } from '@test/standInServer';

import { defineScenario } from './support/defineScenario';
import { lengthenNames } from './support/lengthenNames';

async function waitForChannels(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^3 +North News · The/ }).waitFor();
}

async function searchChannels(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Search channels' }).click();
  await page.getByRole('searchbox').fill(text);
}

/** Gives the channels a black and a white logo on transparency in turn. */
function assignMonochromeLogos(data: StandInData): StandInData {
  return {
    ...data,
    channels: data.channels.map((channel, index) => ({
      ...channel,
      icon: `imagecache/${(index % 2) + 1}`,
    })),
    events: data.events.map(event => ({ ...event, image: undefined })),
    images: {
      1: path.join(__dirname, 'support/logos/black.png'),
      2: path.join(__dirname, 'support/logos/white.png'),
    },
  };
}

defineScenario('list', {}, ({ page }) => waitForChannels(page));

defineScenario('loading', { settings: { delayMs: 60_000 } }, async ({ page }) => {
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScenario('empty', { selectData: () => ({}) }, async ({ page }) => {
  await page.getByText('No channels yet').waitFor();
});

defineScenario('unreachable', { settings: { isOff: true } }, async ({ page }) => {
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScenario('offline', {}, async ({ page, server }) => {
  await waitForChannels(page);
  await page.waitForLoadState('networkidle');
  server.configure({ isOff: true });
  await page.getByRole('button', { name: /^3 +North News/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Can’t reach Living room').waitFor();
});

defineScenario('refreshing', {}, async ({ page, server }) => {
  await waitForChannels(page);
  await page.waitForLoadState('networkidle');
  server.injectFault({ kind: 'hang', path: '/api/channel/grid' });
  await page.reload();
  await page.getByLabel('Refreshing').waitFor();
});

defineScenario('no favourites', { preferences: {} }, async ({ page }) => {
  await page.getByRole('button', { name: 'Favourites', exact: true }).click();
  await page.getByText('No favourites yet').waitFor();
});

defineScenario('search', {}, async ({ page }) => {
  await searchChannels(page, 'arena');
  await page.getByText('No programme information').waitFor();
});

defineScenario('no match', {}, async ({ page }) => {
  await searchChannels(page, 'zebra');
  await page.getByText('No channel matches').waitFor();
});

defineScenario('detail', {}, async ({ page }) => {
  await page.getByRole('button', { name: /^3 +North News/ }).click();
  await page.getByText('Scheduled', { exact: true }).first().waitFor();
});

defineScenario('detail without guide', {}, async ({ page }) => {
  await searchChannels(page, '40.2');
  await page.getByRole('button', { name: /^40\.2/ }).click();
  await page.getByText('No upcoming programmes').first().waitFor();
});

defineScenario('monochrome logos', { selectData: assignMonochromeLogos }, ({ page }) =>
  waitForChannels(page),
);

defineScenario('long names', { selectData: lengthenNames }, async ({ page }) => {
  await page.getByRole('button', { name: /^3 +North News.* · The/ }).waitFor();
});

defineScenario('detail with long names', { selectData: lengthenNames }, async ({ page }) => {
  await page.getByRole('button', { name: /^3 +North News/ }).click();
  await page.getByText('Scheduled', { exact: true }).first().waitFor();
});

defineScenario('detail error', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'serverError', path: '/api/epg' });
  await searchChannels(page, '40.2');
  await page.getByRole('button', { name: /^40\.2/ }).click();
  await page.getByRole('heading', { name: 'The server reported an error' }).waitFor();
});
