import { TEST_LOGINS, WRONG_PASSWORD } from '@dev/credentials';
import type { Page } from '@playwright/test';

import { defineScenario } from './support/defineScenario';
import { pressButton } from './support/pressButton';

const FRESH_INSTALL = { isFreshInstall: true };

async function fillForm(page: Page, { host, port }: { host: string; port: number }): Promise<void> {
  await pressButton(page, 'Add your TV server');
  await page.getByLabel('Name', { exact: true }).fill('Living room');
  await page.getByLabel('Host').fill(`${host}:${port}`);
  await page.getByLabel('Username').fill(TEST_LOGINS.viewer.username);
  await page.getByLabel('Password', { exact: true }).fill(TEST_LOGINS.viewer.password);
}

defineScenario('welcome', FRESH_INSTALL, ({ page }) =>
  page.getByText('Watch live channels').waitFor(),
);

defineScenario('list', {}, async ({ page }) => {
  await pressButton(page, /Connected. Switch server/);
  await page.getByText('Active').waitFor();
});

defineScenario('swiped row', {}, async ({ page }) => {
  await pressButton(page, /Connected. Switch server/);
  await page.getByText('Active').waitFor();
  // A touch, because a mouse drag ends in a click that opens the server.
  const session = await page.context().newCDPSession(page);
  for (let x = 300; x >= 100; x -= 20) {
    const type = x === 300 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 145 }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
});

defineScenario('long name', {}, async ({ page }) => {
  await pressButton(page, /Connected. Switch server/);
  await pressButton(page, 'Options for Living room');
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Grandmother’s cottage by the lighthouse');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Grandmother/ }).waitFor();
});

defineScenario('delete', {}, async ({ page }) => {
  await pressButton(page, /Switch server/);
  await pressButton(page, 'Options for Living room');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('Delete “Living room”?').waitFor();
});

defineScenario(
  'form connected',
  { ...FRESH_INSTALL, isRunPerSize: true },
  async ({ page, serverAddress }) => {
    await fillForm(page, serverAddress);
    await pressButton(page, 'Test');
    await page.getByText('Connected').waitFor();
  },
);

defineScenario('form advanced', FRESH_INSTALL, async ({ page, serverAddress }) => {
  await fillForm(page, serverAddress);
  await pressButton(page, 'Test');
  await pressButton(page, 'Advanced');
  await page.getByRole('button', { name: 'matroska', exact: true }).scrollIntoViewIfNeeded();
});

defineScenario('form invalid', FRESH_INSTALL, async ({ page }) => {
  await pressButton(page, 'Add your TV server');
  await page.getByLabel('Host').fill('my tv');
  await page.getByLabel('Port').fill('99999');
  await pressButton(page, 'Save');
  await page.getByText('Enter a name.').waitFor();
});

defineScenario(
  'form unsupported',
  { ...FRESH_INSTALL, settings: { version: '3.0' } },
  async ({ page, serverAddress }) => {
    await fillForm(page, serverAddress);
    await pressButton(page, 'Test');
    await page.getByText('Server version not supported').waitFor();
  },
);

defineScenario(
  'form unreachable',
  { ...FRESH_INSTALL, settings: { isOff: true } },
  async ({ page, serverAddress }) => {
    await fillForm(page, serverAddress);
    await pressButton(page, 'Save');
    await page.getByText('Save without a connection?').waitFor();
  },
);

defineScenario(
  'login rejected',
  { settings: { passwords: { admin: WRONG_PASSWORD } } },
  async ({ page }) => {
    await page.getByText('Edit server').waitFor();
    await page.getByRole('button', { name: 'Test' }).waitFor();
  },
);
