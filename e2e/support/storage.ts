import type { Page } from '@playwright/test';

/** All that the app has written to the browser's storage, as text. */
export async function storedText(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
