import type { Page } from '@playwright/test';

import { MEDIA_CENTRE_LOGIN } from '@dev/credentials';

import { defineScenario } from './support/defineScenario';
import { pressButton } from './support/pressButton';

const WIDE_MIN_WIDTH = 1000;

async function openSettings(page: Page): Promise<void> {
  await page.getByLabel('Settings', { exact: true }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
}

async function openNewForm(page: Page): Promise<void> {
  await openSettings(page);
  await pressButton(page, 'Add media centre');
}

async function fillForm(page: Page, address: string): Promise<void> {
  await openNewForm(page);
  await page.getByLabel('Name', { exact: true }).fill('Kitchen Kodi');
  await page.getByLabel('Host').fill(address);
  await page.getByLabel('Password', { exact: true }).fill(MEDIA_CENTRE_LOGIN.password);
}

defineScenario('overview', {}, ({ page }) => openSettings(page));

for (const section of ['Media centres', 'Guide and log', 'Servers', 'About']) {
  defineScenario(section.toLowerCase(), { isRunPerSize: true }, async ({ page, size }) => {
    await openSettings(page);
    if (size.width >= WIDE_MIN_WIDTH) {
      await pressButton(page, section);
    }
    await page
      .getByRole('heading', { name: section })
      .evaluate(heading => heading.scrollIntoView());
  });
}

defineScenario('engine menu', {}, async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'In-app engine');
});

defineScenario('licence', {}, async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'libVLC');
});

defineScenario('media centre menu', {}, async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Options for Bedroom Kodi');
});

defineScenario('delete confirmation', {}, async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Options for Bedroom Kodi');
  await pressButton(page, 'Delete');
});

defineScenario('no media centre or player', {}, async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Options for Bedroom Kodi');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await page.evaluate(() => {
    window.yagiFakes.externalPlayers.installedPlayers = [];
    // The app detects players when it returns to the foreground.
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await page.getByText('No player app was found').waitFor();
});

defineScenario('form errors', {}, async ({ page }) => {
  await openNewForm(page);
  await page.getByLabel('Port', { exact: true }).fill('70000');
  await pressButton(page, 'Save');
  await page.getByText('65535').waitFor();
});

defineScenario('form connected', {}, async ({ page, mediaCentre }) => {
  await fillForm(page, `http://${mediaCentre.host}:${mediaCentre.port}/`);
  await pressButton(page, 'Test');
  await page.getByText('Kodi 20.1').waitFor();
});

defineScenario('form unreachable', {}, async ({ page, mediaCentre }) => {
  await mediaCentre.stop();
  await fillForm(page, `${mediaCentre.host}:${mediaCentre.port}`);
  await pressButton(page, 'Test');
  await page.getByText('Can’t reach Kitchen Kodi').waitFor();
});
