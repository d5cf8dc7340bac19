import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { clickButton } from './support/player';

const MIN_TARGET_SIZE = 44;

/** The rules that also hold on a device. The others concern the structure of a web page. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

const WINDOW_SIZES = { phone: { width: 360, height: 740 }, tablet: { width: 1194, height: 834 } };

function clickRow(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function waitForButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().waitFor();
}

/** A phone shows the tabs only on the first screen of the stack. */
async function openTab(page: Page, name: string): Promise<void> {
  if (await page.getByRole('button', { name: 'Back', exact: true }).isVisible()) {
    await clickButton(page, 'Back');
  }
  await page.getByRole('tab', { name }).click();
}

/** In order: each step starts on the screen of the previous one. */
const SCREEN_STEPS: Record<string, (page: Page) => Promise<void>> = {
  Channels: page => waitForButton(page, /North News · The World Tonight/),
  async 'Channel detail'(page) {
    await clickRow(page, /^3 +North News/);
    await waitForButton(page, /Evening News · Scheduled/);
  },
  async 'Play sheet'(page) {
    await clickButton(page, 'Watch');
    await waitForButton(page, 'Bedroom Kodi');
  },
  async Player(page) {
    await clickButton(page, 'Watch here');
    await clickButton(page, 'Pause');
  },
  async Guide(page) {
    await clickButton(page, 'Close player');
    await page.getByRole('button', { name: 'Watch', exact: true }).waitFor();
    await openTab(page, 'Guide');
    await waitForButton(page, /^Bedtime Stories, 20:45/);
  },
  async Search(page) {
    await openTab(page, 'Search');
    await page.getByRole('heading', { name: 'Sport' }).waitFor();
  },
  async 'Search results'(page) {
    await page.getByRole('searchbox').fill('Under Northern Skies');
    await page.getByText(/^\d+ results/).waitFor();
  },
  async 'Event detail'(page) {
    await clickRow(page, /^Under Northern Skies/);
    await page.getByRole('list', { name: 'Other airings' }).waitFor();
  },
  async Recordings(page) {
    await openTab(page, 'Recordings');
    await waitForButton(page, 'Play The Old Forest');
  },
  async Status(page) {
    await openTab(page, 'Status');
    await page.getByText('DVB-T2 #0', { exact: true }).waitFor();
  },
  async Muxes(page) {
    await clickButton(page, 'Muxes');
    await waitForButton(page, 'City cable');
  },
  async Servers(page) {
    await openTab(page, 'Status');
    await clickRow(page, /Switch server/);
    await waitForButton(page, 'Add server');
  },
  async 'Server form'(page) {
    await clickButton(page, 'Add server');
    await clickButton(page, 'Advanced');
    await clickButton(page, 'Save');
    await page.getByText('Enter a name.').waitFor();
  },
  async Settings(page) {
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');
    await page.getByLabel('Settings', { exact: true }).last().click();
    await page.getByText('In-app engine').waitFor();
  },
};

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations, incomplete } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    // axe aborts its contrast rule on the pinned titles of the guide cells.
    .exclude('[data-testid=guide-horizontal-scroll]')
    .analyze();
  const abortedRules = incomplete.filter(result => 'error' in result);
  return [...violations, ...abortedRules].flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

function listSmallTargets(page: Page): Promise<string[]> {
  const controls = page.locator('button, input, [role=tab], [role=radio], [role=switch]');
  return controls
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => `${element.ariaLabel}: ${element.offsetWidth} x ${element.offsetHeight}`),
      MIN_TARGET_SIZE,
    );
}

for (const [deviceName, windowSize] of Object.entries(WINDOW_SIZES)) {
  test(`meets the name, contrast and target size rules on a ${deviceName}`, async ({
    page,
    openApp,
  }) => {
    test.slow();
    await page.setViewportSize(windowSize);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp();
    // An inactive tab stays behind the active one, where axe cannot tell the background colour.
    await page.addStyleTag({ content: '[aria-hidden=true] { visibility: hidden }' });

    for (const [screenName, openScreen] of Object.entries(SCREEN_STEPS)) {
      await openScreen(page);
      expect.soft(await listAxeViolations(page), `violations on ${screenName}`).toEqual([]);
      expect.soft(await listSmallTargets(page), `small targets on ${screenName}`).toEqual([]);
    }
  });
}
