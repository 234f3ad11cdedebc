// As `npm run phone` serves the app. Browsers keep locks, ids, the clipboard and GPS from such an address.
import type { Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from '../server/test/freePort';
import { startMailbox } from '../server/test/mailbox';
import { startProcess } from '../server/test/process';
import { button, setUpProfile, shown, tab } from './support/athletes';
import { browserOptions } from './support/browser';
import { expect, test as base } from './support/fixtures';
import { openRecorder } from './support/gps';
import { storedText } from './support/storage';

const HOST = 'club.local';
const EMAIL = 'tester@example.com';

const test = base.extend<{ mailbox: Awaited<ReturnType<typeof startMailbox>> }>({
  mailbox: async ({}, use) => {
    const mailbox = await startMailbox(await freePort());
    await use(mailbox);
    await mailbox.close();
  },
  baseURL: async ({ mailbox }, use) => {
    const PORT = String(await freePort());
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'athlete-'));
    const env = { PORT, DATA_DIR, PUBLIC_URL: `http://${HOST}:${PORT}`, SMTP_URL: mailbox.url };
    const server = await startProcess(env, { flags: [] });
    await use(server.url);
    await server.stop();
    await rm(DATA_DIR, { recursive: true, force: true });
  },
});

test.use({
  launchOptions: {
    ...browserOptions(),
    args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1`, '--no-proxy-server'],
  },
});

test.beforeEach(async ({ page, mailbox }) => {
  await page.goto('/app/');
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await page.getByLabel('E-mail', { exact: true }).fill(EMAIL);
  await button(page, 'Send code').click();
  await expect.poll(() => mailbox.mails).toHaveLength(1);
  await page.getByLabel('Code', { exact: true }).fill(mailbox.lastCodeFor(EMAIL));
  await button(page, 'Sign in').click();
  await setUpProfile(page, 'tester');
});

const title = (page: Page) => page.getByRole('textbox', { name: 'Title', exact: true });

test('a workout moves to the newest tab, and back on Use here', async ({ page, newTab }) => {
  await tab(page, 'Train').click();
  await button(page, 'Add a session').click();
  await button(page, 'New workout').last().click();
  await title(page).fill('From the first');
  await expect.poll(() => storedText(page)).toContain('From the first');

  const second = await newTab(page.url());
  await expect(title(second)).toHaveValue('From the first');
  await expect(shown(page, 'In use in another tab')).toBeVisible();
  await title(second).fill('From the second');
  await expect.poll(() => storedText(page)).toContain('From the second');

  await button(page, 'Use here').click();
  await expect(title(page)).toHaveValue('From the second');
  await expect(shown(second, 'In use in another tab')).toBeVisible();
});

test('sharing and the recorder say what works here instead', async ({ page }) => {
  await button(page, 'Your profile').click();
  await button(page, 'Share profile').click();
  await expect(shown(page, new RegExp(`^http://${HOST}:\\d+/u/tester$`))).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await openRecorder(page);
  await expect(shown(page, 'No GPS at this address')).toBeVisible();
  await expect(button(page, 'Enter a run by hand')).toBeVisible();
});
