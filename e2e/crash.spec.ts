import type { Page } from '@playwright/test';
import { leg } from '../core/test/traces';
import { button, shown, signIn, tab } from './support/athletes';
import { expect, test } from './support/fixtures';
import { openRecorder, playFixes, simulateGps, startRun } from './support/gps';

const RECORDS_SCRIPT = /\/Records-\w+\.js/;

async function crashRecords(page: Page) {
  await page.route(RECORDS_SCRIPT, (route) => route.abort());
  await button(page, 'Records').click();
  await expect(shown(page, 'This screen stopped working')).toBeVisible();
}

test('a screen that crashes shows a way back, and the workout in progress is kept', async ({ page }) => {
  await signIn(page);
  await tab(page, 'Train').click();
  await button(page, 'Start a workout').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Leg day');
  await button(page, 'Back').click();

  await crashRecords(page);
  await button(page, 'Go back').click();
  await button(page, /^Leg day/).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Leg day');
});

test('a run goes on recording under a crashed screen, which can be tried again', async ({ page }) => {
  const fixes = leg({ metres: 1_000, seconds: 300 });
  await simulateGps(page);
  await signIn(page);
  await openRecorder(page);
  await startRun(page);
  await playFixes(page, fixes.slice(0, 150));
  await button(page, 'Back').click();

  await crashRecords(page);
  await playFixes(page, fixes.slice(150));
  await page.unroute(RECORDS_SCRIPT);
  await button(page, 'Try again').click();
  await button(page, 'Back').click();
  await button(page, /Run in progress/).click();
  await expect(page.getByRole('group', { name: 'Kilometres: 1.00' })).toBeVisible();
});
