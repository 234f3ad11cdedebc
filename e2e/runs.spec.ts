import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Run, RunSummary } from '@athlete/core/api/runs';
import { leg, runAlong, staircase } from '../core/test/traces';
import { button, enterEmailAndCode, shown, signIn, tab, type TestAthlete } from './support/athletes';
import { expect, test } from './support/fixtures';
import { finishRun, holdClockAt, openRecorder, playFixes, simulateGps, startRun } from './support/gps';

const fiveKm = leg({ metres: 5_000, seconds: 1_500 });
const firstKm = fiveKm.slice(0, 301);

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function syncedRuns(athlete: TestAthlete, count: number): Promise<RunSummary[]> {
  const list = async () => (await athlete.call<{ items: RunSummary[] }>('GET', '/runs')).items;
  await expect.poll(list).toHaveLength(count);
  return list();
}

async function beginRunning(page: Page): Promise<TestAthlete> {
  await simulateGps(page);
  const athlete = await signIn(page);
  await openRecorder(page);
  await startRun(page);
  return athlete;
}

/** Saves a run on the server and opens its page. */
async function openSavedRun(page: Page, athlete: TestAthlete, run: object): Promise<string> {
  const id = randomUUID();
  await athlete.call('PUT', `/runs/${id}`, run);
  await page.goto(`/app/runs/${id}`);
  return id;
}

/** The app is killed only once the disk has caught up, which in real time takes a moment and not a kilometre. */
async function reloadOnceWritten(page: Page, text: string): Promise<void> {
  const readDisk = () =>
    new Promise<string>((resolve) => {
      indexedDB.open('athlete').onsuccess = ({ target }) => {
        const all = (target as IDBOpenDBRequest).result
          .transaction('records')
          .objectStore('records')
          .getAll();
        all.onsuccess = () => resolve(all.result.join());
      };
    });
  await expect.poll(async () => (await page.evaluate(readDisk)).includes(text)).toBe(true);
  await page.reload();
}

test('acceptance check 3: 5 km in 25:00 reads 5.00 km at 5:00 /km, and is saved, synced and counted', async ({
  page,
}) => {
  const athlete = await beginRunning(page);
  await playFixes(page, fiveKm);
  for (const name of [
    'Kilometres: 5.00',
    'Time: 25:00',
    'Pace /km: 5:00',
    'Average /km: 5:00',
    'Split 5: 5:00 /km',
  ]) {
    await expect(figure(page, name)).toBeVisible();
  }
  await finishRun(page);
  await expect(shown(page, '5.00 km')).toBeVisible();
  await expect(shown(page, '5:00 /km')).toBeVisible();
  await button(page, 'Save run').click();

  await expect(button(page, /5\.00 km, 25:00, 5:00 \/km, Synced/)).toBeVisible();
  expect(await syncedRuns(athlete, 1)).toMatchObject([
    { movingSec: 1_500, distanceM: expect.closeTo(5_000, 0) },
  ]);
  await tab(page, 'Progress').click();
  await expect(shown(page, '0 workouts, 1 run')).toBeVisible();
});

test('acceptance check 4: in miles the same run reads 3.11 mi at 8:03 /mi', async ({ page }) => {
  const athlete = await signIn(page);
  await openSavedRun(page, athlete, runAlong(fiveKm));
  await expect(figure(page, 'Distance: 5.00 km')).toBeVisible();
  await athlete.call('PATCH', '/me', { units: 'mi' });
  await page.reload();
  for (const name of ['Distance: 3.11 mi', 'Average pace: 8:03 /mi', 'Split 3: 8:03 /mi']) {
    await expect(figure(page, name)).toBeVisible();
  }
});

test('acceptance check 5: with location denied, Start run explains and takes a typed run', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  const athlete = await signIn(page);
  await openRecorder(page);
  await expect(shown(page, 'Location access is denied')).toBeVisible();
  await button(page, 'Enter a run by hand').click();

  await page.getByRole('radio', { name: 'Treadmill' }).click();
  await page.getByLabel('Distance (km)').fill('12,5');
  await page.getByLabel('Time', { exact: true }).fill('1:05');
  await button(page, 'Save run').click();
  await expect(shown(page, /Nobody runs 12.50 km in 1:05/)).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('1:05:00');
  await button(page, 'Save run').click();
  await expect(button(page, /^Treadmill run.*12\.50 km, 1:05:00/)).toBeVisible();
  expect(await syncedRuns(athlete, 1)).toMatchObject([
    { source: 'manual', distanceM: 12_500, movingSec: 3_900 },
  ]);
});

test('a run survives a reload in motion and on the summary, and the lost time is a pause', async ({
  page,
}) => {
  const athlete = await beginRunning(page);
  await playFixes(page, firstKm);
  await reloadOnceWritten(page, `"t":${firstKm.at(-1)!.t}`);
  await expect(shown(page, 'Your run was interrupted')).toBeVisible();
  await expect(figure(page, 'Distance: 1.00 km')).toBeVisible();
  await expect(button(page, 'Save run')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Run interrupted/).click();
  await holdClockAt(page, 720);
  await button(page, 'Resume').click();
  await playFixes(page, leg({ metres: 1_000, seconds: 300, fromM: 1_700, fromSec: 720 }));
  await finishRun(page);
  await page.getByLabel('Title').fill('Two halves');
  await reloadOnceWritten(page, 'Two halves');
  await expect(page.getByLabel('Title')).toHaveValue('Two halves');
  await button(page, 'Save run').click();
  expect(await syncedRuns(athlete, 1)).toMatchObject([
    { title: 'Two halves', movingSec: 600, distanceM: expect.closeTo(2_000, 0) },
  ]);
});

test('racing a 5:00 /km run at 4:50 /km reads 10 s ahead at 1 km', async ({ page }) => {
  await simulateGps(page);
  const athlete = await signIn(page);
  const past = runAlong(fiveKm.map((fix) => ({ ...fix, t: fix.t - 86_400_000 })));
  await openSavedRun(page, athlete, { ...past, date: '2026-03-09', startedAt: '2026-03-09T07:00:00Z' });
  await button(page, 'Race this run').click();
  await button(page, /^Race yourself.*5\.00 km on 9 Mar/).click();
  await button(page, /^Best 5 km/).click();
  await startRun(page);
  await playFixes(page, leg({ metres: 1_000, seconds: 290 }));
  await expect(shown(page, '10 s ahead')).toBeVisible();
  await finishRun(page);
  await expect(shown(page, 'When you stopped: Best 5 km')).toBeVisible();
  await expect(shown(page, 'Fastest 1 km')).toBeVisible();
});

test('a run with only poor fixes warns, and takes a typed distance', async ({ page }) => {
  const athlete = await beginRunning(page);
  await playFixes(
    page,
    firstKm.map((fix) => ({ ...fix, acc: 65 })),
  );
  await expect(shown(page, 'GPS is too weak')).toBeVisible();
  await finishRun(page);
  await page.getByLabel('Distance (km)').fill('1');
  await expect(figure(page, 'Average pace: 5:00 /km')).toBeVisible();
  await button(page, 'Save run').click();
  expect(await syncedRuns(athlete, 1)).toMatchObject([{ distanceM: 1_000, movingSec: 300 }]);
});

test('a tap does not finish a run, and a short one is discarded only on a yes', async ({ page }) => {
  await beginRunning(page);
  await playFixes(page, fiveKm.slice(0, 20));
  await button(page, 'Pause').click();
  await button(page, 'Hold to finish').tap();
  await button(page, 'Hold to finish').press('Enter');
  await expect(shown(page, 'Finish this run?')).toBeVisible();
  await button(page, 'Finish').click();
  await button(page, 'Save run').click();
  await expect(shown(page, 'Discard short run?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save run').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, 'Log your first session')).toBeVisible();
  await expect(button(page, /Run not saved yet/)).toHaveCount(0);
});

test('a run goes on through a 401 and is saved after signing in again', async ({ page }) => {
  const athlete = await beginRunning(page);
  await playFixes(page, firstKm.slice(0, 150));
  await page.route(
    '**/me',
    (route) => route.fulfill({ status: 401, json: { error: { code: 'unauthorized', message: 'Sign in.' } } }),
    { times: 1 },
  );
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, 'Send code')).toBeVisible();
  await playFixes(page, firstKm.slice(150));
  await enterEmailAndCode(page, athlete.email);
  await button(page, /Run in progress/).click();
  await finishRun(page);
  await button(page, 'Save run').click();
  expect(await syncedRuns(athlete, 1)).toMatchObject([
    { movingSec: 300, distanceM: expect.closeTo(1_000, 0) },
  ]);
});

test("a run's page hides its ends, trims off a ride, edits, and undoes a delete", async ({ page }) => {
  const athlete = await signIn(page);
  const ride = leg({ metres: 3_000, seconds: 300, fromM: 5_000, fromSec: 1_500 });
  const id = await openSavedRun(page, athlete, runAlong([...fiveKm, ...ride]));
  await expect(shown(page, 'Start and end 200 m hidden')).toBeVisible();
  await button(page, 'Show').click();
  await expect(shown(page, 'Start and end are showing')).toBeVisible();
  await expect(figure(page, 'Pace').getByText('2 km', { exact: true })).toBeVisible();

  await button(page, 'Trim run').click();
  await button(page, 'Cut it').click();
  await button(page, 'Save trim').click();
  await expect(shown(page, 'Best efforts')).toBeVisible();
  await expect(figure(page, 'Average pace: 5:00 /km')).toBeVisible();

  await button(page, 'Edit run').click();
  await page.getByLabel('Notes').fill('Got a lift home');
  await button(page, 'Save run').click();
  await button(page, 'Delete run').click();
  await syncedRuns(athlete, 0);
  await button(page, 'Undo').click();
  await syncedRuns(athlete, 1);
  const saved = await athlete.call<Run>('GET', `/runs/${id}`);
  expect(saved).toMatchObject({ notes: 'Got a lift home', avgPaceSecPerKm: expect.closeTo(300, 0) });
  expect(saved.route.length).toBeCloseTo(1_500, -1);
});

test('a 48-hour run across the date line is measured by the server and opens', async ({ page }) => {
  const athlete = await signIn(page);
  const home = { lat: -16.8, lng: 179.9 };
  await openSavedRun(
    page,
    athlete,
    runAlong(leg({ metres: 345_600, seconds: 172_800, course: staircase, home })),
  );
  await expect(figure(page, 'Moving time: 48:00:00')).toBeVisible();
  await expect(figure(page, 'Route map')).toBeVisible();
  await expect(button(page, /^Show all 34\d$/)).toBeVisible();
});

test.describe('with a Mapbox token', () => {
  // The test's server has no token of its own, so its policy would not let the page ask.
  test.use({ bypassCSP: true });

  test('the route is still drawn when the map cannot be fetched', async ({ page }) => {
    await page.route('**/app/config.json', (route) =>
      route.fulfill({ json: { local: true, mapboxToken: 'pk.test.test' } }),
    );
    await page.context().route(/mapbox\.com/, (route) => route.abort());
    const athlete = await signIn(page);
    const mapScript = page.waitForResponse(/StreetMap/);
    await openSavedRun(page, athlete, runAlong(fiveKm));
    await mapScript;
    await expect(figure(page, 'Route map').locator('polyline')).toHaveCount(1);
    await expect(figure(page, 'Distance: 5.00 km')).toBeVisible();
  });
});
