import type { Page } from '@playwright/test';

import { START_TIME } from '@test/e2e/support/fixtures';
import { createChannel, createEvent, type StandInData } from '@test/standInServer';

import { defineScenario } from './support/defineScenario';

const EPG_PATH = '/api/epg';

async function openGuideTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Guide' }).click();
}

async function openLoadedGuide(page: Page): Promise<void> {
  await openGuideTab(page);
  await page.getByRole('button', { name: /^Bedtime Stories, 20:45/ }).waitFor();
}

async function scrollGuide(page: Page, left: number, top: number): Promise<void> {
  await page
    .getByTestId('guide-horizontal-scroll')
    .evaluate((view, x) => (view.scrollLeft = x), left);
  await page.getByTestId('guide-vertical-scroll').evaluate((view, y) => (view.scrollTop = y), top);
}

async function chooseFilter(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Filter channels' }).click();
  await page.getByRole('radio', { name }).click();
}

function createUnusualGuide(): Partial<StandInData> {
  const eightOClock = START_TIME.getTime() / 1000 - 37 * 60;
  const schedules: [name: string, ...events: [title: string, start: number, stop: number][]][] = [
    ['No title', ['', 0, 60]],
    ['Long title', ['A Very Long Title '.repeat(12), 0, 90]],
    ['Overlap', ['Late Film', 0, 75], ['Headlines', 55, 120]],
    ['Gap', ['Before the Gap', 0, 40], ['After the Gap', 75, 120]],
    ['Marathon', ['Twelve Hours of Snooker', -360, 360]],
    ['Short', ['Chat', 30, 50], ['Lottery', 50, 52], ['Weather', 52, 67], ['Quiz', 67, 120]],
    ['An International Documentary Channel HD'],
  ];
  const channels = schedules.map(([name], index) =>
    createChannel({ uuid: `${index}`.repeat(32), name, number: index + 1 }),
  );
  const events = schedules.flatMap(([, ...entries], index) =>
    entries.map(([title, startMinute, stopMinute]) =>
      createEvent({
        channelUuid: `${index}`.repeat(32),
        title,
        start: eightOClock + startMinute * 60,
        stop: eightOClock + stopMinute * 60,
      }),
    ),
  );
  return { channels, events };
}

defineScenario('now', {}, ({ page }) => openLoadedGuide(page));

defineScenario('scrolled', {}, async ({ page }) => {
  await openLoadedGuide(page);
  await scrollGuide(page, 730, 420);
});

defineScenario('later day', {}, async ({ page }) => {
  await openLoadedGuide(page);
  await page.getByRole('button', { name: 'Thu 14' }).click();
  await page.getByRole('button', { name: /^Night Mail to Vienna/ }).waitFor();
});

defineScenario('selected cell', {}, async ({ page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await openLoadedGuide(page);
  await page.getByRole('button', { name: /^Evening News, 21:00.*North News/ }).click();
});

defineScenario('unusual events', { selectData: createUnusualGuide }, async ({ page }) => {
  await openGuideTab(page);
  await page.getByRole('button', { name: /^Lottery/ }).waitFor();
});

defineScenario('filter menu', {}, async ({ page }) => {
  await openLoadedGuide(page);
  await page.getByRole('button', { name: 'Filter channels' }).click();
});

defineScenario('favourites', {}, async ({ page }) => {
  await openLoadedGuide(page);
  await chooseFilter(page, 'Favourites');
});

defineScenario('no favourites', { preferences: {} }, async ({ page }) => {
  await openLoadedGuide(page);
  await chooseFilter(page, 'Favourites');
});

defineScenario('loading channels', { settings: { delayMs: 60_000 } }, ({ page }) =>
  openGuideTab(page),
);

defineScenario('loading events', {}, async ({ page, server }) => {
  await openLoadedGuide(page);
  server.injectFault({ kind: 'hold', path: EPG_PATH });
  await page.getByRole('button', { name: 'Tomorrow', exact: true }).click();
});

defineScenario('no channels', { selectData: () => ({}) }, ({ page }) => openGuideTab(page));

defineScenario('unreachable', { settings: { isOff: true } }, async ({ page }) => {
  await openGuideTab(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScenario('server error', {}, async ({ page, server }) => {
  await openLoadedGuide(page);
  server.injectFault({ kind: 'serverError', path: EPG_PATH });
  await page.getByRole('button', { name: 'Tomorrow', exact: true }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScenario('offline', {}, async ({ page, server }) => {
  await openLoadedGuide(page);
  server.configure({ isOff: true });
  await page.getByRole('button', { name: 'Tomorrow', exact: true }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await page.getByRole('button', { name: 'Now', exact: true }).click();
});

defineScenario('without recording rights', { loginName: 'watcher' }, ({ page }) =>
  openLoadedGuide(page),
);
