import { expect, type Locator, type Page } from '@playwright/test';

import { generateData } from '@test/standInServer';

import { START_TIME, test } from './support/fixtures';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const COLUMN_WIDTH = 72;

test.use({ viewport: PHONE_VIEWPORT });

async function openGuide(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Guide' }).click();
  await page.getByTestId('guide-row').first().getByRole('button').first().waitFor();
}

async function turnWheel(page: Page, deltaX: number, deltaY: number): Promise<void> {
  await page.mouse.move(250, 300);
  await page.mouse.wheel(deltaX, deltaY);
}

async function getLeft(locator: Locator): Promise<number> {
  return Math.round((await locator.boundingBox())?.x ?? NaN);
}

test('scrolls 2,000 channels in both directions and opens a cell', async ({ page, openApp }) => {
  const nowSeconds = START_TIME.getTime() / 1000;
  await openApp({
    selectData: () => generateData({ channelCount: 2000, dayCount: 3, nowSeconds }),
  });
  await openGuide(page);

  await turnWheel(page, 0, 1500 * 64);
  await expect(page.getByRole('button', { name: /^Schedule for 1503\s/ })).toBeInViewport();
  await turnWheel(page, 24 * 220, 0);

  await expect(page.getByRole('button', { name: /^Schedule for 1503\s/ })).toBeInViewport();
  await expect(page.getByTestId('guide-ruler').getByText('20:30')).toBeInViewport();
  await expect(page.getByTestId('guide-ruler').getByText('Tomorrow')).toBeInViewport();
  expect(await page.getByTestId('guide-row').count()).toBeLessThan(25);
  await page
    .getByRole('button', { name: /– 2[12]:.* 1503, Tomorrow$/ })
    .first()
    .click();
  await expect(page.getByText(/1503 · Tomorrow/)).toBeVisible();
});

test('pins a title to the visible edge of its cell', async ({ page, openApp }) => {
  await openApp();
  await openGuide(page);
  const row = page.getByTestId('guide-row').nth(3);

  await turnWheel(page, 200, 0);

  await expect.poll(() => getLeft(row.getByRole('button').first())).toBe(COLUMN_WIDTH - 200);
  await expect.poll(() => getLeft(row.getByText('Cup Night Live'))).toBe(COLUMN_WIDTH + 10);
});

test('aligns the ruler with the cells', async ({ page, openApp }) => {
  await openApp();
  await openGuide(page);

  await page.getByRole('button', { name: 'Tonight', exact: true }).click();

  const cell = page
    .getByRole('button', { name: /^Evening News, 21:00.*Meridian One, Today/ })
    .first();
  await expect.poll(() => getLeft(cell)).toBe(COLUMN_WIDTH);
  const slot = page.getByTestId('guide-ruler').getByText('21:00').locator('..');
  await expect.poll(() => getLeft(slot)).toBe(COLUMN_WIDTH);
});

test('keeps the hour and the channel through a rotation and a tab change', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openGuide(page);
  await page.getByRole('button', { name: 'Wed 13' }).click();
  await turnWheel(page, 0, 8 * 64);
  const orbit = page.getByRole('button', { name: /^Schedule for 9\s/ });
  await expect(page.getByRole('button', { name: /^Schedule for 1\s/ })).not.toBeInViewport();

  await page.setViewportSize({ width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width });
  await page.getByRole('tab', { name: 'Status' }).click();
  await page.getByRole('tab', { name: 'Guide' }).click();

  await expect(orbit).toBeInViewport();
  await expect(page.getByTestId('guide-ruler').getByText('Wed 13')).toBeInViewport();
  await expect(page.getByTestId('guide-ruler').getByText('20:00')).toBeInViewport();
});
