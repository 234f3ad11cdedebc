import { randomUUID } from 'node:crypto';
import type { Workout } from '@athlete/core/api/workouts';
import type { Page } from '@playwright/test';
import { aRun, aWorkout, steadyRoute } from '../server/test/training';
import {
  button,
  createAthlete,
  enterEmailAndCode,
  shown,
  signIn,
  tab,
  type TestAthlete,
} from './support/athletes';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';
import { storedText } from './support/storage';

const logCard = (page: Page, title: string, state = 'Synced') =>
  button(page, new RegExp(`^${title}, .*, ${state}$`));

async function coldStart(page: Page) {
  await page.goto('/app/');
  await tab(page, 'Train').click();
}

/** Signs in on Train, with a workout called "Push" that has synced. */
async function withWorkout(page: Page) {
  const athlete = await createAthlete(page.request, 'tester');
  await athlete.call('PUT', `/workouts/${randomUUID()}`, aWorkout());
  await signIn(page);
  await tab(page, 'Train').click();
  await expect(logCard(page, 'Push')).toBeVisible();
  return athlete;
}

async function rename(page: Page, from: string, to: string) {
  await logCard(page, from, '.*').click();
  await button(page, 'Edit workout').click();
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(to);
  await button(page, /^Save/).click();
  await expect(button(page, 'Edit workout')).toBeVisible();
  await coldStart(page);
}

async function titlesOnServer(athlete: TestAthlete) {
  return (await athlete.call<{ items: Workout[] }>('GET', '/workouts')).items
    .map(({ title }) => title)
    .sort();
}

test('in flight mode after a cold start, the log has what is not synced, and it syncs on landing', async ({
  page,
}) => {
  const athlete = await withWorkout(page);
  const land = await enterFlightMode(page);
  await coldStart(page);
  await rename(page, 'Push', 'Airborne');
  await expect(logCard(page, 'Airborne', 'Not synced yet')).toBeVisible();
  expect(await titlesOnServer(athlete)).toEqual(['Push']);

  await land();
  await expect(logCard(page, 'Airborne')).toBeVisible();
  expect(await titlesOnServer(athlete)).toEqual(['Airborne']);
});

test('a network that never answers holds nothing up and loses nothing', async ({ page }) => {
  const athlete = await withWorkout(page);
  await page.route(/\/(workouts\/[\w-]{36}|training\/changes.*)$/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : undefined,
  );
  await rename(page, 'Push', 'Patient');
  await expect(logCard(page, 'Patient', 'Not synced yet')).toBeVisible();
  await page.unrouteAll();
  await coldStart(page);
  await expect.poll(() => titlesOnServer(athlete)).toEqual(['Patient']);
});

test('after a 401 the queue waits for its own account, and never goes to another', async ({ page }) => {
  const athlete = await withWorkout(page);
  const refusing = /\/workouts\/[\w-]{36}$/;
  const land = await enterFlightMode(page);
  await rename(page, 'Push', 'Mine');
  await expect(logCard(page, 'Mine', 'Not synced yet')).toBeVisible();
  await page.route(refusing, (route) => route.fulfill({ status: 401, json: {} }), { times: 1 });
  await land();

  const other = await createAthlete(page.request, 'other');
  await enterEmailAndCode(page, other.email);
  await tab(page, 'Train').click();
  await expect(shown(page, 'Log your first session')).toBeVisible();
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await enterEmailAndCode(page, athlete.email);
  await expect.poll(() => titlesOnServer(athlete)).toEqual(['Mine']);
  expect(await titlesOnServer(other)).toEqual([]);
});

test('a new phone pulls the whole history, and a route only when its run is opened', async ({ page }) => {
  const athlete = await createAthlete(page.request, 'tester');
  const runId = randomUUID();
  for (let count = 0; count < 205; count++)
    await athlete.call('PUT', `/workouts/${randomUUID()}`, aWorkout({ date: '2025-01-06' }));
  await athlete.call('PUT', `/runs/${runId}`, aRun({ title: 'Canal', route: steadyRoute(1_500) }));
  const routeRequests: string[] = [];
  page.on('request', (request) => request.url().endsWith(runId) && routeRequests.push(request.url()));

  await signIn(page);
  await tab(page, 'Train').click();
  await expect(logCard(page, 'Canal')).toBeVisible();
  expect(routeRequests).toEqual([]);
  await logCard(page, 'Canal').click();
  await expect(shown(page, 'Splits per kilometre')).toBeVisible();
  expect(routeRequests).toHaveLength(1);
});

test('when two phones edit one workout, the athlete sees both versions and can keep both', async ({
  page,
  newPhone,
}) => {
  const athlete = await withWorkout(page);
  const land = await enterFlightMode(page);
  await rename(page, 'Push', 'From the first');

  const second = await newPhone();
  await signIn(second);
  await tab(second, 'Train').click();
  await rename(second, 'Push', 'From the second');
  await expect(logCard(second, 'From the second')).toBeVisible();

  await land();
  await expect(shown(page, 'Changed on two devices')).toBeVisible();
  await expect(shown(page, 'From the second')).toBeVisible();
  await button(page, 'Keep both').click();
  await expect(logCard(page, 'From the first')).toBeVisible();
  await expect(logCard(page, 'From the second')).toBeVisible();
  expect(await titlesOnServer(athlete)).toEqual(['From the first', 'From the second']);
});

const editors = [
  { kind: 'workout', content: aWorkout() },
  { kind: 'run', content: aRun({ title: 'Push', distanceM: 5_000, movingSec: 1_500 }) },
];
for (const { kind, content } of editors) {
  test(`the ${kind} editor asks before it saves over another phone’s change`, async ({ page }) => {
    const id = randomUUID();
    const athlete = await createAthlete(page.request, 'tester');
    const { rev } = await athlete.call<Workout>('PUT', `/${kind}s/${id}`, content);
    await signIn(page);
    await page.goto(`/app/${kind}/edit/${id}`);
    await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Mine');

    const land = await enterFlightMode(page);
    await athlete.call('PUT', `/${kind}s/${id}`, { ...content, title: 'Theirs', baseRev: rev });
    await land();
    await expect.poll(() => storedText(page)).toContain('Theirs');
    await button(page, /^Save/).click();
    await expect(shown(page, 'Changed since you began editing')).toBeVisible();
    await button(page, 'Save anyway').click();
    await expect.poll(() => athlete.call('GET', `/${kind}s/${id}`)).toMatchObject({ title: 'Mine' });
  });
}
