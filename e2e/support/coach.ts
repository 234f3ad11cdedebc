import type { Locator, Page } from '@playwright/test';
import { button } from './athletes';

export function coachBox(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Ask the coach' });
}

export async function ask(page: Page, text: string): Promise<void> {
  await coachBox(page).fill(text);
  await button(page, 'Send').click();
}
