import { expect, type Page } from '@playwright/test';

import { DEMO_LOG_LINES } from '@dev/demo/log';
import { createInput, createSubscription, type StandInServer } from '@test/standInServer';

import { defineScenario } from './support/defineScenario';
import { lengthenNames } from './support/lengthenNames';

const INPUTS_PATH = '/api/status/inputs';

async function openStatus(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Status' }).click();
}

async function openStatusWithLog(page: Page, server: StandInServer): Promise<void> {
  await openStatus(page);
  await expect.poll(() => server.requests.some(request => request.params.boxid)).toBe(true);
  await emitDemoLog(page, server);
}

async function emitDemoLog(page: Page, server: StandInServer): Promise<void> {
  DEMO_LOG_LINES.forEach(line => server.emitLogLine(line));
  await page.getByText('images are up to date').first().waitFor();
}

async function openFullLog(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open the full log' }).click();
  await page.getByRole('searchbox', { name: 'Filter the log' }).waitFor();
}

defineScenario('live', {}, async ({ page, server }) => {
  await openStatusWithLog(page, server);
  await page.getByText('DVB-T2 #0', { exact: true }).waitFor();
});

defineScenario('log preview paused', {}, async ({ page, server }) => {
  await openStatusWithLog(page, server);
  await page.getByRole('button', { name: 'Pause log' }).click();
  server.emitLogLine('epgdb: snapshot start');
  await page.getByText('Paused · 1 new line').waitFor();
  await page.getByRole('button', { name: 'Open the full log' }).scrollIntoViewIfNeeded();
});

defineScenario(
  'poor reception and a full disk',
  {
    selectData: demo => ({
      ...demo,
      diskSpace: { freeBytes: 38e9, totalBytes: 4e12 },
      inputs: [
        createInput({ name: 'Silicon Labs Si2168 #0 : DVB-T #0', signal: -81_500, snr: 11_200 }),
        createInput({
          name: 'IPTV #1',
          stream: 'Harbour Webcam in Internet streams',
          signalScale: 0,
          snrScale: 0,
        }),
      ],
      subscriptions: demo.subscriptions.flatMap(({ start }) => [
        createSubscription({
          start,
          channelName: 'Terra',
          username: 'bedroom',
          state: 'Bad',
          bytesPerSecond: 0,
        }),
        createSubscription({
          start,
          title: 'epggrab',
          channelName: undefined,
          hostname: undefined,
        }),
      ]),
    }),
  },
  async ({ page }) => {
    await openStatus(page);
    await page.getByText('Almost full').waitFor();
    await page.getByText('IPTV #1').waitFor();
  },
);

defineScenario('loading', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'hang', path: INPUTS_PATH });
  await openStatus(page);
  await page.getByText('Free space').waitFor();
});

defineScenario('empty', { selectData: () => ({}) }, async ({ page }) => {
  await openStatus(page);
  await page.getByText('Nothing is streaming').waitFor();
});

defineScenario('error', {}, async ({ page, server }) => {
  server.injectFault({ kind: 'serverError', path: INPUTS_PATH });
  server.injectFault({ kind: 'serverError', matchRequest: request => 'boxid' in request.params });
  await openStatus(page);
  await page.getByText('The log was interrupted').waitFor();
});

defineScenario('refreshing', {}, async ({ page, server }) => {
  await openStatus(page);
  await page.getByText('DVB-T2 #0', { exact: true }).waitFor();
  await page.getByRole('tab', { name: 'Search' }).click();
  server.injectFault({ kind: 'hang', path: INPUTS_PATH });
  await openStatus(page);
  await page.getByRole('progressbar', { name: 'Refreshing' }).waitFor();
});

defineScenario('offline', {}, async ({ page, server }) => {
  await openStatusWithLog(page, server);
  await page.getByText('DVB-T2 #0', { exact: true }).waitFor();
  server.configure({ isOff: true });
  await page.getByRole('alert').filter({ hasText: 'Can’t reach' }).waitFor();
});

defineScenario('offline from the start', { settings: { isOff: true } }, async ({ page }) => {
  await openStatus(page);
  await page.getByText('Not available offline').waitFor();
});

defineScenario('no permission', { loginName: 'viewer' }, async ({ page }) => {
  await openStatus(page);
  await page.getByText('Free space').waitFor();
});

defineScenario(
  'no permission on 3.4',
  { loginName: 'viewer', settings: { version: '3.4' } },
  ({ page, server }) => openStatusWithLog(page, server),
);

defineScenario('version 3.2', { settings: { version: '3.2' } }, ({ page, server }) =>
  openStatusWithLog(page, server),
);

defineScenario('full log', {}, async ({ page, server }) => {
  await openStatusWithLog(page, server);
  await openFullLog(page);
});

defineScenario('full log scrolled away', {}, async ({ page, server }) => {
  await openStatusWithLog(page, server);
  Array.from({ length: 8 }, () => DEMO_LOG_LINES)
    .flat()
    .forEach(line => server.emitLogLine(line));
  await page.getByText('108 lines').waitFor();
  await openFullLog(page);
  await page.getByTestId('logList').hover();
  await page.mouse.wheel(0, 400);
  await expect(async () => {
    server.emitLogLine('epgdb: snapshot start');
    await page.getByRole('button', { name: /new line/ }).waitFor({ timeout: 1000 });
  }).toPass();
});

defineScenario('full log without a match', {}, async ({ page, server }) => {
  await openStatusWithLog(page, server);
  await openFullLog(page);
  await page.getByRole('searchbox', { name: 'Filter the log' }).fill('descrambler');
  await page.getByText('No matching lines').waitFor();
});

defineScenario('long names', { selectData: lengthenNames }, async ({ page, server }) => {
  await openStatusWithLog(page, server);
  await page.getByText(/^DVB-T2 #0 and/).waitFor();
});
