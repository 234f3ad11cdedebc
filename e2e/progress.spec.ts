import type { Locator, Page } from '@playwright/test';
import { runOn, workoutOn } from '../core/test/entries';
import { button, shown, signIn, tab } from './support/athletes';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';

const lift = (date: string, title: string, name: string, weightKg: number) => ({
  ...workoutOn(date, [
    {
      name,
      sets: [
        { reps: 6, weightKg },
        { reps: 6, weightKg },
      ],
    },
  ]),
  title,
});

// The streak runs through week 53 of 2026. The week of 14 December is empty.
const WORKOUTS = [
  lift('2025-03-03', 'First day', 'Bench Press', 40),
  lift('2026-12-22', 'Push day', 'bench ', 60),
  lift('2027-01-01', 'Leg day', 'Back Squat', 100),
  lift('2027-01-05', 'Heavy push', 'Bench Press', 70),
];
const RUNS = [
  runOn('2026-12-08', 10_000, 3_300, { title: 'Long loop' }),
  runOn('2027-01-03', 5_000, 1_500, { title: 'Parkrun' }),
];

async function openTrain(page: Page) {
  await page.clock.install({ time: new Date('2027-01-06T12:00:00Z') });
  const athlete = await signIn(page);
  for (const { id, ...workout } of WORKOUTS) await athlete.call('PUT', `/workouts/${id}`, workout);
  for (const { id, ...run } of RUNS) await athlete.call('PUT', `/runs/${id}`, run);
  await page.goto('/app/train');
  await expect(cards(page)).toHaveCount(6);
  return athlete;
}

const cards = (page: Page) => button(page, /, Synced$/);
const chart = (page: Page, title: string) => page.getByRole('group', { name: title });
const choose = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

async function expectPainted(within: Locator) {
  await within.scrollIntoViewIfNeeded();
  const inkedPixels = (canvas: HTMLCanvasElement) =>
    canvas
      .getContext('2d')!
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.filter((byte) => byte > 200).length / 2;
  await expect.poll(() => within.locator('canvas').evaluate(inkedPixels)).toBeGreaterThan(800);
}

test('a new account is offered its first session, and Log fetches no chart engine', async ({ page }) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await signIn(page);
  await tab(page, 'Train').click();

  await expect(shown(page, 'Log your first session')).toBeVisible();
  await expect(button(page, 'Import your history')).toBeVisible();
  await button(page, 'Add a session').click();
  for (const choice of ['New workout', 'Start run', 'Log past workout', 'Enter a run by hand']) {
    await expect(button(page, choice)).toBeVisible();
  }
  expect(fetched.filter((url) => url.includes('canvaskit'))).toEqual([]);
});

test('Log lists by date, filters by kind and searches titles and exercises', async ({ page }) => {
  await openTrain(page);
  await expect(
    button(page, 'Heavy push, Yesterday · Strength, 45 min, 2 sets, 840 kg, Synced'),
  ).toBeVisible();
  await expect(button(page, 'Parkrun, Sun 3 Jan, 5.00 km, 25:00, 5:00 /km, Synced')).toBeVisible();

  await choose(page, 'Runs');
  await expect(cards(page)).toHaveCount(2);
  await page.getByLabel('Search titles').fill('squat');
  await expect(shown(page, 'No sessions match')).toBeVisible();
  await choose(page, 'Workouts');
  await expect(cards(page)).toHaveText([/Leg day/]);

  await cards(page).click();
  await expect(page).toHaveURL(new RegExp(WORKOUTS[2]!.id));
});

test('Progress works in flight mode after a cold start', async ({ page }) => {
  await openTrain(page);
  await enterFlightMode(page);
  await page.reload();
  await tab(page, 'Progress').click();

  await expect(shown(page, '3-week streak')).toBeVisible();
  await expect(page.getByLabel('Sessions: 5')).toBeVisible();
  for (const title of [
    'Weekly sessions',
    'Weekly distance',
    'Best pace',
    'Exercise weight',
    'Weekly volume',
  ]) {
    await expectPainted(chart(page, title));
  }

  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByLabel('Sessions: 6')).toBeVisible();
  await page.getByRole('radio', { name: '4 weeks' }).click();
  // Only one band has a run in these weeks, and one value makes no picture.
  await expect(button(chart(page, 'Best pace'), /^5:00 \/km/)).toBeVisible();
  await expect(chart(page, 'Best pace').getByRole('img')).toBeHidden();
  await button(page, 'Show Weekly sessions as a list').click();
  await expect(button(chart(page, 'Weekly sessions'), /workout/)).toContainText([
    '1 workout, 0 runsThis week',
    '1 workout, 1 runLast week',
    '1 workout, 0 runsWeek of 21 Dec 2026',
    '0 workouts, 0 runsWeek of 14 Dec 2026',
  ]);
});

test('a point on a chart is read with one tap and opened with another', async ({ page }) => {
  await openTrain(page);
  await tab(page, 'Progress').click();
  const weight = chart(page, 'Exercise weight');
  await expect(weight.getByRole('img')).toHaveAccessibleName(
    /2 values from 22 Dec to 5 Jan\. Highest: 70 kg/,
  );

  await choose(page, 'Estimated 1RM');
  await weight.getByRole('img').tap({ position: { x: 20, y: 60 } });
  await expect(button(weight, /72 kg/)).toContainText('Tue 22 Dec 2026');
  await weight.getByRole('img').tap({ position: { x: 20, y: 60 } });
  await expect(page).toHaveURL(new RegExp(WORKOUTS[1]!.id));

  await button(page, 'Back').click();
  await button(page, 'Exercise: Bench Press').click();
  await button(page, /^Back Squat/).click();
  await expect(button(weight, /120 kg/)).toBeVisible();

  await button(page, 'Show Weekly sessions as a list').click();
  await button(chart(page, 'Weekly sessions'), /Last week/).click();
  await expect(shown(page, 'Week of 28 Dec 2026')).toBeVisible();
  await expect(cards(page)).toHaveText([/Leg day/, /Parkrun/]);
});

test('a chart whose engine cannot be fetched says so, and is drawn once it can', async ({ page }) => {
  await openTrain(page);
  await page.route('**/canvaskit.wasm', (route) => route.abort());
  await tab(page, 'Progress').click();
  await expect(chart(page, 'Weekly sessions')).toContainText('The picture needs a connection');

  await page.unroute('**/canvaskit.wasm');
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expectPainted(chart(page, 'Weekly sessions'));
});

test('the calendar opens a day, and a record opens the session that set it', async ({ page }) => {
  const athlete = await openTrain(page);
  await athlete.call('PATCH', '/me', { units: 'mi' });
  await page.reload();

  await button(page, 'Calendar').click();
  await button(page, 'Previous month').click();
  await button(page, 'Tue 8 Dec 2026, 1 run').click();
  await expect(cards(page)).toHaveText([/Long loop/]);

  await button(page, 'Back').click();
  await button(page, 'Records').click();
  await expect(page.getByLabel('Longest streak: 3 weeks')).toBeVisible();
  await expect(button(page, /^Best pace, 5 km/)).toContainText('8:03 /mi');
  await button(page, /^Heaviest weight.*70 kg/).click();
  await expect(shown(page, '2 records broken')).toBeVisible();
});
