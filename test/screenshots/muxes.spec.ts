import type { Page } from '@playwright/test';

import { generateData } from '@test/standInServer';

import { defineScenario } from './support/defineScenario';
import { lengthenNames } from './support/lengthenNames';

const MUXES_PATH = '/api/mpegts/mux/grid';

async function openMuxes(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Status' }).click();
  await page.getByRole('button', { name: 'Muxes' }).click();
}

async function openLoadedMuxes(page: Page): Promise<void> {
  await openMuxes(page);
  await page.getByRole('button', { name: /City cable/ }).waitFor();
}

defineScenario('list', {}, ({ page }) => openLoadedMuxes(page));

defineScenario('collapsed networks', {}, async ({ page }) => {
  await openLoadedMuxes(page);
  await page.getByRole('button', { name: /City cable/ }).click();
  await page.getByRole('button', { name: /Rooftop aerial/ }).click();
});

defineScenario(
  '3000 muxes',
  { selectData: () => generateData({ channelCount: 1, dayCount: 1, muxCount: 3000 }) },
  async ({ page }) => {
    await openMuxes(page);
    await page.getByRole('button', { expanded: false }).nth(2).click();
  },
);

defineScenario('search', {}, async ({ page }) => {
  await openLoadedMuxes(page);
  await page.getByRole('searchbox').fill('dvb-t');
  await page.getByRole('button', { name: /City cable/ }).waitFor({ state: 'hidden' });
});

defineScenario('no match', {}, async ({ page }) => {
  await openLoadedMuxes(page);
  await page.getByRole('searchbox').fill('999');
  await page.getByText('No matching muxes').waitFor();
});

defineScenario('play sheet', {}, async ({ page }) => {
  await openLoadedMuxes(page);
  await page.getByRole('button', { name: /346 MHz/ }).click();
  await page.getByRole('button', { name: 'Watch here' }).waitFor();
});

defineScenario('loading', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'hang', path: MUXES_PATH });
  await openMuxes(page);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScenario('refreshing', {}, async ({ page, server }) => {
  await openLoadedMuxes(page);
  await page.getByRole('button', { name: 'Back' }).click();
  server.injectFault({ kind: 'hang', path: MUXES_PATH });
  await openLoadedMuxes(page);
});

defineScenario('empty', { selectData: () => ({}) }, async ({ page }) => {
  await openMuxes(page);
  await page.getByText('No muxes yet').waitFor();
});

defineScenario('error', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'serverError', path: MUXES_PATH });
  await openMuxes(page);
  await page.getByText('The server reported an error').waitFor();
});

defineScenario('offline', {}, async ({ page, server }) => {
  await openLoadedMuxes(page);
  await page.getByRole('button', { name: 'Back' }).click();
  server.configure({ isOff: true });
  await openLoadedMuxes(page);
  await page.getByRole('alert').filter({ hasText: 'Can’t reach' }).waitFor();
});

defineScenario('no permission', {}, async ({ page, server }) => {
  const releaseResponse = server.injectFault({ kind: 'hold', path: MUXES_PATH });
  await openMuxes(page);
  server.configure({ rights: { admin: ['webInterface', 'streaming'] } });
  releaseResponse();
  await page.getByText('Muxes are for administrators').waitFor();
});

defineScenario('long names', { selectData: lengthenNames }, async ({ page }) => {
  await openLoadedMuxes(page);
  await page.getByRole('button', { name: /City cable/ }).click();
});
