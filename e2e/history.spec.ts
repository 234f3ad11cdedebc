import { readFile } from 'node:fs/promises';
import type { Workout } from '@athlete/core/api/workouts';
import type { Page } from '@playwright/test';
import { gpxOf, STRONG_CSV, zipOf } from '../server/test/historyFiles';
import { aWorkout, steadyRoute } from '../server/test/training';
import { button, shown, signIn, tab } from './support/athletes';
import { expect, test } from './support/fixtures';

async function chooseFile(page: Page, name: string, content: Buffer | string) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (
    await choosing
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('an archive is previewed, imported in pounds, shown in Log and undone', async ({ page }) => {
  const athlete = await signIn(page);
  await tab(page, 'Train').click();
  await button(page, /^Import/).click();
  await expect(shown(page, 'Strava')).toBeVisible();
  await chooseFile(page, 'notes.txt', 'Buy milk');
  await expect(page.getByRole('alert')).toContainText('Not a GPX, TCX or FIT file');

  const route = steadyRoute(1_500);
  const files = {
    'strong.csv': STRONG_CSV,
    'run.gpx': gpxOf([route]),
    'ride.gpx': gpxOf([route], '<type>cycling</type>'),
  };
  await chooseFile(page, 'history.zip', await zipOf(files));
  await expect(shown(page, 'Mon 2 Mar 2026 to Mon 15 Jun 2026')).toBeVisible();
  await expect(shown(page, 'Not a run: cycling.')).toBeVisible();
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await button(page, 'Import 2 workouts and 1 run').click();
  await expect(button(page, 'Undo import of history.zip')).toBeVisible();
  const { items } = await athlete.call<{ items: Workout[] }>('GET', '/workouts');
  expect(items[0]?.exercises[0]?.sets[0]?.weightKg).toBeCloseTo(45.36);

  await button(page, 'Back').click();
  await expect(button(page, /^Run, .*5\.00 km/)).toBeVisible();

  await page.goto('/app/import');
  await chooseFile(page, 'strong.csv', STRONG_CSV);
  await expect(shown(page, 'Nothing new to add')).toBeVisible();
  await button(page, 'Undo import of history.zip').click();
  await button(page, 'Undo import').click();
  await expect(shown(page, 'Import undone')).toBeVisible();
  await page.goto('/app/');
  await tab(page, 'Train').click();
  await expect(shown(page, 'Log your first session')).toBeVisible();
});

test('the export from Settings can be imported into another account', async ({ page, newPhone }) => {
  const athlete = await signIn(page);
  await athlete.call('PUT', `/workouts/${crypto.randomUUID()}`, aWorkout());
  await page.goto('/app/settings');
  const downloading = page.waitForEvent('download');
  await button(page, /^Export/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^athlete-export-[\d-]{10}\.zip$/);

  const second = await newPhone();
  await signIn(second, 'newcomer');
  await second.goto('/app/import');
  await chooseFile(second, 'export.zip', await readFile(await download.path()));
  await expect(button(second, 'Import 1 workout')).toBeVisible();
  await expect(shown(second, 'Which unit are its weights in?')).toHaveCount(0);
});
