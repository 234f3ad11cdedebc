import type { Locator, Page } from '@playwright/test';
import { button } from './athletes';

export async function openChatWith(page: Page, handle: string): Promise<void> {
  await page.goto(`/app/u/${handle}`);
  await button(page, 'Message').click();
}

export async function say(page: Page, text: string): Promise<void> {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await button(page, 'Send').click();
}

export function bubbles(page: Page): Locator {
  return page.getByTestId('message');
}
