import type { Page } from '@playwright/test';

import { START_TIME } from '@test/e2e/support/fixtures';
import { createChannel, createRecording } from '@test/standInServer';

import { defineScenario } from './support/defineScenario';
import { lengthenNames, LONG_SUFFIX } from './support/lengthenNames';
import { searchFor } from './support/searchSteps';

const RECORDINGS_PATH = '/api/dvr/entry/grid';

function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function pressForDialog(page: Page, name: string | RegExp): Promise<void> {
  await pressFirstButton(page, name);
  await page.getByRole('dialog').waitFor();
}

function openRecordings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Recordings' }).click();
}

async function openSegment(page: Page, segment: string): Promise<void> {
  await openRecordings(page);
  await page.getByRole('tab', { name: new RegExp(`^${segment} \\d`) }).click();
}

async function openMenu(page: Page, segment: string, title: string): Promise<void> {
  await openSegment(page, segment);
  await pressForDialog(page, `More options for ${title}`);
}

async function openDetail(page: Page, segment: string, title: string): Promise<void> {
  await openMenu(page, segment, title);
  await pressFirstButton(page, 'Details');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}

async function filterBy(page: Page, text: string): Promise<void> {
  await openSegment(page, 'Finished');
  await pressFirstButton(page, 'Filter recordings');
  await page.getByRole('searchbox', { name: 'Title or channel' }).fill(text);
}

async function openEvent(page: Page, title: string): Promise<void> {
  await searchFor(page, title);
  await pressFirstButton(page, new RegExp(`^${title}.* · `));
}

for (const segment of ['Upcoming', 'Finished', 'Failed']) {
  defineScenario(segment.toLowerCase(), {}, ({ page }) => openSegment(page, segment));

  defineScenario(
    `${segment.toLowerCase()} empty`,
    { selectData: demo => ({ ...demo, recordings: [], seriesRules: [] }) },
    ({ page }) => openSegment(page, segment),
  );
}

defineScenario('series rules', {}, async ({ page }) => {
  await openSegment(page, 'Upcoming');
  await pressFirstButton(page, 'Series recordings');
});

defineScenario('grouping menu', {}, async ({ page }) => {
  await openSegment(page, 'Finished');
  await pressForDialog(page, 'Group recordings');
});

defineScenario('by series', {}, async ({ page }) => {
  await openSegment(page, 'Finished');
  await pressFirstButton(page, 'Group recordings');
  await page.getByRole('radio', { name: 'By series' }).click();
  await pressFirstButton(page, 'Harbour Street, 3 recordings');
});

defineScenario('filtered', {}, ({ page }) => filterBy(page, 'harbour'));

defineScenario('no match', {}, ({ page }) => filterBy(page, 'snooker'));

defineScenario(
  'long text',
  {
    selectData: () => ({
      recordings: [
        createRecording({
          title: `The Long Road${', and What Was Found at the End of It'.repeat(5)}`,
          channelName: 'Heritage and History International',
          start: START_TIME.getTime() / 1000 - 7200,
        }),
        createRecording({ title: '', start: START_TIME.getTime() / 1000 - 400 * 86_400 }),
      ],
    }),
  },
  ({ page }) => openSegment(page, 'Finished'),
);

defineScenario('loading', { settings: { delayMs: 60_000 } }, ({ page }) => openRecordings(page));

defineScenario('error', { settings: { isOff: true } }, async ({ page }) => {
  await openRecordings(page);
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
});

defineScenario('refreshing', {}, async ({ page, server }) => {
  await openSegment(page, 'Finished');
  await page.getByRole('tab', { name: 'Channels' }).click();
  server.injectFault({ kind: 'hang', path: RECORDINGS_PATH });
  await openRecordings(page);
});

defineScenario('offline', {}, async ({ page, server }) => {
  await openSegment(page, 'Finished');
  await page.getByRole('tab', { name: 'Channels' }).click();
  server.configure({ isOff: true });
  await openRecordings(page);
  await page.getByText('Can’t reach Living room').last().waitFor();
});

defineScenario('no permission', { loginName: 'watcher' }, async ({ page }) => {
  await openRecordings(page);
  await page.getByText('Recording isn’t available').waitFor();
});

defineScenario('menu', {}, ({ page }) => openMenu(page, 'Finished', 'Harbour Street'));

defineScenario('delete dialog', {}, async ({ page }) => {
  await openMenu(page, 'Finished', 'The Old Forest');
  await pressForDialog(page, 'Delete');
});

defineScenario('cancel dialog', {}, async ({ page }) => {
  await openMenu(page, 'Upcoming', 'Evening News');
  await pressForDialog(page, 'Cancel recording');
});

defineScenario('stop dialog', {}, async ({ page }) => {
  await openMenu(page, 'Upcoming', 'The Keeper’s Light');
  await pressForDialog(page, 'Stop recording');
});

defineScenario('delete series dialog', {}, async ({ page }) => {
  await openSegment(page, 'Upcoming');
  await pressFirstButton(page, 'Series recordings');
  await pressForDialog(page, 'Delete series Harbour Street');
});

defineScenario('record series dialog', {}, async ({ page }) => {
  await openEvent(page, 'Under Northern Skies');
  await pressForDialog(page, 'Record series');
});

defineScenario('overlap dialog', {}, async ({ page }) => {
  await openEvent(page, 'Under Northern Skies');
  await pressForDialog(page, 'Record');
});

defineScenario(
  'duration dialog',
  { selectData: () => ({ channels: [createChannel({ name: 'Arena Events' })] }) },
  async ({ page }) => {
    await pressFirstButton(page, /^1\s+Arena Events/);
    await pressForDialog(page, 'Record now');
  },
);

defineScenario('padding dialog', {}, async ({ page }) => {
  await openDetail(page, 'Upcoming', 'Evening News');
  await pressForDialog(page, 'End late');
});

defineScenario('move dialog', {}, async ({ page }) => {
  await openDetail(page, 'Upcoming', 'Harbour Street');
  await page.getByRole('button', { name: /^Show \d+ more$/ }).click();
  await page
    .getByRole('button', { name: /^Move to / })
    .last()
    .click();
  await page.getByRole('dialog').waitFor();
});

defineScenario('detail scheduled', {}, ({ page }) => openDetail(page, 'Upcoming', 'Evening News'));

defineScenario('detail running', {}, ({ page }) =>
  openDetail(page, 'Upcoming', 'The Keeper’s Light'),
);

defineScenario('detail new', {}, ({ page }) => openDetail(page, 'Finished', 'The Old Forest'));

defineScenario('detail started', {}, ({ page }) => openDetail(page, 'Finished', 'Harbour Street'));

defineScenario('detail failed', {}, ({ page }) => openDetail(page, 'Failed', 'Cup Night Live'));

defineScenario('detail failed with file', {}, ({ page }) =>
  openDetail(page, 'Failed', 'Rings of Saturn'),
);

defineScenario('detail gone', {}, async ({ page, server }) => {
  await openDetail(page, 'Upcoming', 'The Keeper’s Light');
  server.state.recordings = [];
  await pressFirstButton(page, 'Stop recording');
  await page.getByRole('dialog').getByRole('button', { name: 'Stop recording' }).click();
  await page.getByText('This recording is gone').waitFor();
  await page.getByText('This recording has changed').waitFor({ state: 'hidden' });
});

defineScenario('detail offline', {}, async ({ page, server }) => {
  await openDetail(page, 'Finished', 'The Old Forest');
  server.configure({ isOff: true });
  // A background request can detect the outage first, which disables the button.
  await page.getByRole('button', { name: 'Mark as watched' }).click({ force: true });
  await page.getByRole('button', { name: 'Delete', disabled: true }).waitFor();
});

defineScenario('long names in series rules', { selectData: lengthenNames }, async ({ page }) => {
  await openSegment(page, 'Upcoming');
  await pressFirstButton(page, 'Series recordings');
});

defineScenario('long names in menu', { selectData: lengthenNames }, ({ page }) =>
  openMenu(page, 'Finished', `Harbour Street${LONG_SUFFIX}`),
);

defineScenario('long names in detail', { selectData: lengthenNames }, ({ page }) =>
  openDetail(page, 'Upcoming', `Evening News${LONG_SUFFIX}`),
);
