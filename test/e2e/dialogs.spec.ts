import { expect } from '@playwright/test';
import { addMinutes } from 'date-fns';

import { START_TIME, test } from './support/fixtures';

test('deletes nothing on a double tap on Delete in a menu', async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp();
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await page.getByRole('button', { name: 'More options for The Old Forest' }).first().click();
  // The confirmation has its own Delete button at this position of the menu's.
  await page
    .getByRole('button', { name: 'Delete', exact: true })
    .hover({ position: { x: 300, y: 28 } });
  const keepButton = page.getByRole('button', { name: 'Keep it' });
  await page.clock.pauseAt(addMinutes(START_TIME, 5));

  await page.mouse.down();
  await page.mouse.up();
  await expect(keepButton).toBeInViewport({ ratio: 1 });
  await page.mouse.down();
  await page.mouse.up();

  await expect(keepButton).toBeVisible();
});
