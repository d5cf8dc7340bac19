import type { Page } from '@playwright/test';

import { START_TIME, type AppOptions } from '@test/e2e/support/fixtures';
import { createChannel, createEvent, type StandInEvent } from '@test/standInServer';

import { defineScenario } from './support/defineScenario';
import { searchFor } from './support/searchSteps';

const START_SECONDS = START_TIME.getTime() / 1000;

async function findResult(page: Page, title: string, time = ''): Promise<() => Promise<void>> {
  await searchFor(page, title);
  const row = page.getByRole('button', { name: new RegExp(`^${title}.* · ${time}`) }).first();
  await page.getByText(/^(The first )?\d+ results?/).waitFor();
  return async () => {
    await row.click();
    await page.getByRole('heading', { name: 'Other airings' }).waitFor();
  };
}

async function openEvent(page: Page, title: string, time?: string): Promise<void> {
  await (
    await findResult(page, title, time)
  )();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}

function serveEvent(overrides: Partial<StandInEvent>): AppOptions {
  const channel = createChannel({ name: 'Heritage and History International', number: 112 });
  const event = createEvent({ channelUuid: channel.uuid, start: START_SECONDS, ...overrides });
  return { selectData: () => ({ channels: [channel], events: [event] }) };
}

defineScenario('running', {}, ({ page }) => openEvent(page, 'Under Northern Skies'));

defineScenario('recording', {}, ({ page }) => openEvent(page, 'The Keeper’s Light'));

defineScenario('scheduled', {}, ({ page }) => openEvent(page, 'Evening News', '.*Scheduled'));

defineScenario('upcoming', {}, ({ page }) => openEvent(page, 'Harbour Street', 'Tomorrow'));

defineScenario('scrolled', { isRunPerSize: true }, async ({ page, size }) => {
  await openEvent(page, 'Evening News');
  await page
    .getByRole('button', { name: /^Show \d+ more$/ })
    .last()
    .click();
  await page.mouse.move(size.width - 40, size.height / 2);
  await page.mouse.wheel(0, 200);
});

defineScenario('ended', serveEvent({ title: 'Weather' }), async ({ page }) => {
  await openEvent(page, 'Weather');
  await page.clock.setSystemTime(new Date(2027, 0, 11, 21, 45));
  await page.getByText('Ended', { exact: true }).waitFor();
});

defineScenario(
  'long text',
  serveEvent({
    title: `The Long Road${', and What Was Found at the End of It'.repeat(5)}`,
    subtitle: 'In which the expedition loses its maps, its mules and very nearly its nerve',
    description: 'The party crosses the last pass before winter closes it. '.repeat(12),
    genres: [16],
    copyrightYear: 1987,
    ageRating: 12,
    starRating: 78,
    isHd: true,
    isRepeat: true,
    isSubtitled: true,
  }),
  ({ page }) => openEvent(page, 'The Long Road'),
);

defineScenario('no recording right', { loginName: 'watcher' }, ({ page }) =>
  openEvent(page, 'Under Northern Skies'),
);

defineScenario('airings loading', {}, async ({ page, server }) => {
  const openResult = await findResult(page, 'Under Northern Skies');
  server.injectFault({ kind: 'hang', path: '/api/epg/events/grid' });
  await openResult();
});

defineScenario('airings error', {}, async ({ page, server }) => {
  const openResult = await findResult(page, 'Under Northern Skies');
  server.injectFault({ kind: 'serverError', path: '/api/epg/events/grid' });
  await openResult();
  await page.getByText('The server reported an error').last().waitFor();
});

defineScenario('offline', {}, async ({ page, server }) => {
  const openResult = await findResult(page, 'Under Northern Skies');
  server.configure({ isOff: true });
  await openResult();
  await page.getByText('saved on this device').last().waitFor();
});

defineScenario('toast', { isRunPerSize: true }, async ({ page, server }) => {
  await openEvent(page, 'Under Northern Skies');
  server.injectFault({ kind: 'serverError', path: '/api/dvr/entry/create' });
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await page.getByRole('button', { name: 'Record anyway' }).click();
  await page.getByText('The server reported an error').waitFor();
});
