import type { Page } from '@playwright/test';

import { defineScenario } from './support/defineScenario';
import { openSearchTab, searchFor } from './support/searchSteps';

const EVENTS_PATH = '/api/epg/events/grid';

function waitForRails(page: Page): Promise<void> {
  return page.getByRole('heading', { name: 'Sport' }).waitFor();
}

defineScenario('start', {}, async ({ page }) => {
  await openSearchTab(page);
  await waitForRails(page);
});

defineScenario('start loading', { preferences: {} }, async ({ page, server }) => {
  server.injectFault({ kind: 'hang', path: EVENTS_PATH });
  await openSearchTab(page);
});

defineScenario('start empty', { selectData: () => ({}), preferences: {} }, async ({ page }) => {
  await openSearchTab(page);
  await page.getByText('Nothing listed right now').waitFor();
});

defineScenario('too short', {}, async ({ page }) => {
  await searchFor(page, 'n');
  await waitForRails(page);
});

defineScenario('too long', {}, async ({ page }) => {
  await searchFor(page, 'A storm cuts the island off. '.repeat(10));
  await waitForRails(page);
});

defineScenario('results', {}, async ({ page }) => {
  await searchFor(page, 'harbour');
  await page.getByText(/^\d+ results$/).waitFor();
});

defineScenario('results in descriptions', {}, async ({ page }) => {
  await searchFor(page, 'aurora');
  await page.getByRole('button', { name: 'Titles and descriptions' }).click();
  await page.getByText(/^\d+ results?$/).waitFor();
});

defineScenario('results capped', {}, async ({ page }) => {
  await searchFor(page, 'the');
  await page.getByText('The first 100 results').waitFor();
});

defineScenario('results loading', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'hang', matchRequest: ({ params }) => 'title' in params });
  await searchFor(page, 'news');
});

defineScenario('no match', {}, async ({ page }) => {
  await searchFor(page, 'zeppelin');
  await page.getByText('Nothing found').waitFor();
});

defineScenario('error', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'serverError', path: EVENTS_PATH });
  await searchFor(page, 'news');
  await page.getByText('The server reported an error').last().waitFor();
});

defineScenario('offline', {}, async ({ page, server }) => {
  await page.getByText('The World Tonight').first().waitFor();
  server.configure({ isOff: true });
  await searchFor(page, 'the');
  await page.getByText('saved on this device').first().waitFor();
});
