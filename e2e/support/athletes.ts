import type { AccountChanges } from '@athlete/core/api/accounts';
import { expect, type APIRequestContext, type Locator, type Page } from '@playwright/test';

export interface TestAthlete {
  id: string;
  handle: string;
  email: string;
  token: string;
  /** Calls the API as this athlete and returns the reply's body. Fails the test on an error. */
  call: <Body>(method: string, path: string, data?: object) => Promise<Body>;
}

/** Makes an account through the API, with its profile set up. */
export async function createAthlete(
  request: APIRequestContext,
  handle: string,
  changes: AccountChanges = {},
): Promise<TestAthlete> {
  const email = `${handle}@example.com`;
  const { token } = await (await request.post('/auth/verify', { data: { email, code: '000000' } })).json();
  const call = async (method: string, path: string, data?: object) => {
    const reply = await request.fetch(path, { method, data, headers: { authorization: `Bearer ${token}` } });
    await expect(reply).toBeOK();
    return reply.status() === 204 ? undefined : reply.json();
  };
  const { id } = await call('PATCH', '/me', { handle, displayName: `Test ${handle}`, ...changes });
  return { id, handle, email, token, call };
}

/** Fills in the two steps of the Sign-in screen. */
export async function enterEmailAndCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill('000000');
  await button(page, 'Sign in').click();
}

export async function setUpProfile(page: Page, handle: string): Promise<void> {
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('Display name').fill(`Test ${handle}`);
  await button(page, 'Save profile').click();
}

/** Opens the app and signs in through its screens, ending on Feed. */
export async function signIn(
  page: Page,
  handle = 'tester',
  changes: AccountChanges = {},
): Promise<TestAthlete> {
  const athlete = await createAthlete(page.request, handle, changes);
  await page.goto('/app/');
  await enterEmailAndCode(page, athlete.email);
  await expect(tab(page, 'Train')).toBeVisible();
  return athlete;
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function tab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

/** Screens under the open one stay in the page, hidden, so text is looked for among what shows. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
