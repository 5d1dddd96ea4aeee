import type { Page } from '@playwright/test';

/** All that this page's browser has stored, as one text. */
export async function storedText(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
