import type { Page } from '@playwright/test';

export function openSearchTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Search' }).click();
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await openSearchTab(page);
  await page.getByRole('searchbox', { name: 'Search programmes' }).fill(text);
}
