import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './test/e2e/support/findChromiumPath';

// The expected times and programmes hold when the stand-in and the browser are in this time zone.
const TIME_ZONE = 'Europe/London';
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/servePreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: Number(process.env.SCALE ?? 1) },
    },
  ],
});
