import { defineScenario } from './support/defineScenario';

defineScenario('status tab selected', {}, async ({ page }) => {
  await page.getByRole('tab', { name: 'Status' }).click();
  await page.getByRole('tab', { name: 'Status', selected: true }).waitFor();
});

defineScenario('storage recovery', { isFreshInstall: true }, async ({ page }) => {
  await page.addInitScript(() => {
    // SQLite runs in a worker. The resulting error is expected, so it is not reported.
    Worker.prototype.postMessage = () => {
      throw new Error('The database worker is unavailable');
    };
    window.reportError = () => undefined;
  });
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});
