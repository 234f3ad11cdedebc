import type { Workout, WorkoutExercise } from '@athlete/core/api/workouts';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { button, shown, signIn, tab, type TestAthlete } from './support/athletes';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';

const tenAt60 = { reps: 10, weightKg: 60 };
const BENCH = { name: 'Bench Press', sets: [tenAt60, tenAt60, tenAt60] };

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const tickBox = (page: Page, set: string) => page.getByRole('checkbox', { name: `${set} done` });
const logCard = (page: Page, title: string) => button(page, new RegExp(`^${title}, `));

/** Signs in on Train, with one earlier workout called "Last week". */
async function withHistory(page: Page, exercises: WorkoutExercise[]): Promise<TestAthlete> {
  const athlete = await signIn(page);
  const workout = { date: '2024-03-04', title: 'Last week', type: 'strength', durationMin: 45, exercises };
  await athlete.call('PUT', `/workouts/${randomUUID()}`, workout);
  await page.reload();
  await tab(page, 'Train').click();
  await expect(logCard(page, 'Last week')).toBeVisible();
  return athlete;
}

async function begin(page: Page, choice: 'New workout' | 'Log past workout') {
  await button(page, 'Add a session').click();
  await button(page, choice).last().click();
}

async function pick(page: Page, search: string, row: string) {
  await button(page, 'Add exercise').click();
  await field(page, 'Search exercises').fill(search);
  await button(page, row).click();
}

async function expectNewestOnServer(athlete: TestAthlete, expected: Record<string, unknown>, count = 2) {
  await expect(async () => {
    const { items } = await athlete.call<{ items: Workout[] }>('GET', '/workouts');
    expect(items).toHaveLength(count);
    expect(items[0]).toMatchObject(expected);
  }).toPass({ timeout: 15_000 });
}

/** Counts in the page every tap and key that it receives from now on. */
async function countActions(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const counter = { actions: 0 };
    for (const type of ['pointerdown', 'input']) addEventListener(type, () => counter.actions++, true);
    return counter;
  });
  return () => counter.evaluate(({ actions }) => actions);
}

async function tapEach(targets: Locator[]) {
  for (const target of targets) await target.click();
}

const benchTicks = (page: Page) => [1, 2, 3].map((set) => tickBox(page, `Bench Press set ${set}`));

test('acceptance check 2: a first workout of 3 sets appears in Log and in the weekly count', async ({
  page,
}) => {
  const athlete = await signIn(page);
  await tab(page, 'Train').click();
  await expect(shown(page, 'Log your first session')).toBeVisible();

  await begin(page, 'New workout');
  await pick(page, 'bench ', 'Bench Press');
  await field(page, 'Bench Press set 1 kg').fill('60');
  await field(page, 'Bench Press set 1 reps').fill('10');
  const addSet = button(page, 'Add set to Bench Press');
  await tapEach([addSet, addSet]);
  await tapEach(benchTicks(page));
  await field(page, 'Title').fill('Push day');
  await tapEach([button(page, 'Finish'), button(page, 'Done')]);

  await expect(logCard(page, 'Push day')).toHaveAccessibleName(/3 sets, 1,800 kg/);
  await tab(page, 'Progress').click();
  await expect(shown(page, '1 workout, 0 runs').first()).toBeVisible();
  await expectNewestOnServer(athlete, { title: 'Push day', exercises: [BENCH] }, 1);
});

test('3 × 10 at 60 kg of an exercise done before takes 7 actions', async ({ page }) => {
  const athlete = await withHistory(page, [BENCH]);
  const actions = await countActions(page);
  await begin(page, 'New workout');
  await tapEach([button(page, 'Bench Press'), ...benchTicks(page), button(page, 'Finish')]);

  await expectNewestOnServer(athlete, { exercises: [BENCH] });
  expect(await actions()).toBe(7);
});

test('repeating a workout takes 3 actions and one a set', async ({ page }) => {
  const exercises = [BENCH, { name: 'Plank', sets: [{ seconds: 60 }] }];
  const athlete = await withHistory(page, exercises);
  const actions = await countActions(page);
  await tapEach([logCard(page, 'Last week'), button(page, 'Repeat workout')]);
  await tapEach([...benchTicks(page), tickBox(page, 'Plank set 1'), button(page, 'Finish')]);

  await expectNewestOnServer(athlete, { title: 'Last week', exercises });
  expect(await actions()).toBe(3 + 4);
});

test('a live workout survives a reload, with its clock, rest and half-typed set', async ({ page }) => {
  const athlete = await withHistory(page, [BENCH]);
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await tapEach([logCard(page, 'Last week'), button(page, 'Repeat workout')]);
  await field(page, 'Bench Press set 2 kg').fill('62,');
  await tickBox(page, 'Bench Press set 1').click();
  await expect(page.getByRole('timer')).toHaveText('2:00');
  await button(page, 'Back').click();

  await page.clock.setFixedTime(Math.ceil(start / 1_000) * 1_000 + 45_000);
  await page.goto('/app/train');
  await button(page, /^Last week 0:4[56] · Rest 1:1[45]/).click();
  await expect(tickBox(page, 'Bench Press set 1')).toBeChecked();
  await expect(field(page, 'Bench Press set 2 kg')).toHaveValue('62,');

  await button(page, 'Finish').click();
  await expect(shown(page, '2 sets not ticked')).toBeVisible();
  await button(page, 'Leave them out').click();
  await expectNewestOnServer(athlete, { exercises: [{ sets: [tenAt60] }] });
});

test('62,5 is 62.5 and breaks a record, 1,2,3 gets a message, and 1000 kg is questioned', async ({
  page,
}) => {
  const athlete = await withHistory(page, [BENCH]);
  await begin(page, 'Log past workout');
  await button(page, 'Bench Press').click();
  const weight = field(page, 'Bench Press set 1 kg');

  await weight.fill('1,2,3');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a number such as 62.5.').first()).toBeVisible();
  await weight.fill('1000');
  await button(page, 'Save').click();
  await expect(shown(page, /Bench Press: 1000 kg × 10/)).toBeVisible();
  await button(page, 'Go back').click();
  await weight.fill('62,5');
  await button(page, 'Save').click();

  await expect(shown(page, /records? broken/)).toBeVisible();
  await expectNewestOnServer(athlete, { exercises: [{ sets: Array(3).fill({ reps: 10, weightKg: 62.5 }) }] });
});

test('225 lb is 225 lb after ten edits and unit switches', async ({ page }) => {
  test.slow();
  const athlete = await signIn(page, 'tester', { weightUnit: 'lb' });
  await tab(page, 'Train').click();
  await begin(page, 'Log past workout');
  await pick(page, 'squat', 'Squat');
  await field(page, 'Squat set 1 lb').fill('225');
  await field(page, 'Squat set 1 reps').fill('5');
  await button(page, 'Save').click();

  for (let edit = 1; edit <= 10; edit++) {
    const [weightUnit, weight] = edit % 2 === 1 ? ['kg', '102.06'] : ['lb', '225'];
    await expect(button(page, 'Edit workout')).toBeVisible();
    await athlete.call('PATCH', '/me', { weightUnit });
    await page.reload();
    await button(page, 'Edit workout').click();
    const cell = field(page, `Squat set 1 ${weightUnit}`);
    await expect(cell).toHaveValue(weight);
    await cell.clear();
    await cell.fill(weight);
    await field(page, 'Squat set 1 reps').fill(String(edit));
    await button(page, 'Save').click();
  }

  await expect(shown(page, '225 lb × 10')).toBeVisible();
  await expectNewestOnServer(
    athlete,
    { exercises: [{ sets: [{ reps: 10, weightKg: 225 * 0.45359237 }] }] },
    1,
  );
});

test('an edit takes every field, a warm-up, a new order and a custom exercise', async ({ page }) => {
  const athlete = await withHistory(page, [BENCH]);
  await tapEach([logCard(page, 'Last week'), button(page, 'Edit workout')]);
  await field(page, 'Title').fill('Mixed');
  await page.getByLabel('Date', { exact: true }).fill('2024-03-05');
  await field(page, 'Minutes').fill('50');
  await page.getByRole('checkbox', { name: 'Sport' }).click();
  await field(page, 'Notes').fill('Windy');
  await tapEach([button(page, 'Bench Press set 1 options'), button(page, 'Make it a warm-up')]);
  await tapEach([button(page, 'Bench Press set 2 options'), button(page, 'Remove set')]);
  await button(page, 'Add exercise').click();
  await field(page, 'Search exercises').fill('Sled drag');
  await button(page, /^Add “Sled drag”/).click();
  await tapEach([
    button(page, 'Sled drag options'),
    button(page, 'Track weight, reps or time'),
    button(page, 'Time'),
  ]);
  await field(page, 'Sled drag set 1 time').fill('90');
  await tapEach([button(page, 'Sled drag options'), button(page, 'Move up')]);

  await tapEach([button(page, 'Back'), button(page, 'Keep editing')]);
  await page.reload();
  await expect(field(page, 'Sled drag set 1 time')).toHaveValue('1:30');
  await button(page, 'Save').click();

  const exercises = [
    { name: 'Sled drag', sets: [{ seconds: 90 }] },
    { name: 'Bench Press', sets: [{ ...tenAt60, warmup: true }, tenAt60] },
  ];
  const details = { title: 'Mixed', date: '2024-03-05', durationMin: 50, type: 'sport', notes: 'Windy' };
  await expectNewestOnServer(athlete, { ...details, exercises }, 1);
});

test('a deletion can be undone', async ({ page }) => {
  await withHistory(page, [BENCH]);
  await tapEach([logCard(page, 'Last week'), button(page, 'Delete workout')]);
  await expect(shown(page, 'Log your first session')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(logCard(page, 'Last week')).toBeVisible();
});

test('two exercises merge into one history', async ({ page }) => {
  const athlete = await withHistory(page, [BENCH, { name: 'Flat press', sets: [tenAt60] }]);
  await page.goto('/app/exercises');
  await button(page, /^Flat press/).click();
  await field(page, 'Name').fill('bench');
  await tapEach([button(page, 'Bench Press'), button(page, 'Merge')]);
  await expectNewestOnServer(athlete, { exercises: [BENCH, { name: 'Bench Press' }] }, 1);
});

test('in flight mode last time is filled in, and a second start cannot overwrite the workout', async ({
  page,
}) => {
  const athlete = await withHistory(page, [BENCH]);
  const reconnect = await enterFlightMode(page);
  await page.reload();
  await begin(page, 'New workout');
  await tapEach([button(page, 'Bench Press'), ...benchTicks(page), button(page, 'Back')]);

  await tapEach([logCard(page, 'Last week'), button(page, 'Repeat workout'), button(page, 'Go back to it')]);
  await expect(tickBox(page, 'Bench Press set 3')).toBeChecked();
  await tapEach([button(page, 'Finish'), button(page, 'Done')]);
  await reconnect();
  await expectNewestOnServer(athlete, { title: 'Chest', exercises: [BENCH] });
});
