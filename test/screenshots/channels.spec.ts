import type { Page } from '@playwright/test';

import { defineScenario } from './support/defineScenario';

async function waitForChannels(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^3 +North News · The/ }).waitFor();
}

async function searchChannels(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Search channels' }).click();
  await page.getByRole('searchbox').fill(text);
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
