import { defineScenario } from './support/defineScenario';

defineScenario('status tab selected', {}, async ({ page }) => {
  await page.getByRole('tab', { name: 'Status' }).click();
  await page.getByRole('tab', { name: 'Status', selected: true }).waitFor();
});
