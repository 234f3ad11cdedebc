import type { Workout } from '@athlete/core/api/workouts';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { leg } from '../core/test/traces';
import { aWorkout } from '../server/test/training';
import { accessFaults } from './support/access';
import { button, createAthlete, enterEmailAndCode, shown, signIn, tab } from './support/athletes';
import { expect, test } from './support/fixtures';
import { openRecorder, playFixes, simulateGps, startRun } from './support/gps';
import { postCard, publish } from './support/posts';
import { storedText } from './support/storage';

const inUseElsewhere = (page: Page) => shown(page, 'In use in another tab');
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function editWorkout(page: Page, name: string, text: string) {
  await button(page, 'Edit workout').click();
  await field(page, name).fill(text);
  await button(page, /^Save/).click();
  await expect(button(page, 'Edit workout')).toBeVisible();
}

test('unsynced edits of one workout in two tabs both reach the server', async ({ page, context, newTab }) => {
  const id = randomUUID();
  const athlete = await createAthlete(page.request, 'tester');
  await athlete.call('PUT', `/workouts/${id}`, aWorkout());
  await signIn(page);
  await context.route(`**/workouts/${id}`, (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await page.goto(`/app/workouts/${id}`);
  await expect(button(page, 'Edit workout')).toBeVisible();
  const second = await newTab(`/app/workouts/${id}`);
  await expect(inUseElsewhere(second)).toBeVisible();
  await editWorkout(page, 'Title', 'From the first');

  await button(second, 'Use here').click();
  await expect(inUseElsewhere(page)).toBeVisible();
  await editWorkout(second, 'Notes', 'From the second');
  await context.unrouteAll();
  await second.reload();
  await expect
    .poll(() => athlete.call<Workout>('GET', `/workouts/${id}`))
    .toMatchObject({ title: 'From the first', notes: 'From the second' });
});

test('a second tab leaves a run alone, reads posts, and takes over once the first is closed', async ({
  page,
  newTab,
}) => {
  const post = await publish(page, await createAthlete(page.request, 'author'), 'Shared around');
  await simulateGps(page);
  await signIn(page);
  await openRecorder(page);
  await startRun(page);

  const second = await newTab(`/app/p/${post.id}`);
  await Promise.all([second.waitForResponse(/\/like$/), button(second, 'Like, 0 likes').click()]);
  await button(second, 'Back').click();
  await tab(second, 'Train').click();
  await expect(inUseElsewhere(second)).toBeVisible();
  await expect(button(second, /Run interrupted/)).toBeHidden();
  await expect.poll(() => accessFaults(second)).toEqual([]);

  const fixes = leg({ metres: 200, seconds: 60 });
  await playFixes(page, fixes);
  await expect(page.getByRole('group', { name: 'Kilometres: 0.20' })).toBeVisible();
  await expect.poll(() => storedText(second)).toContain(String(fixes.at(-1)!.t));

  await page.close();
  await expect(async () => {
    await second.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
    await expect(button(second, /Run interrupted/)).toBeVisible({ timeout: 3_000 });
  }).toPass();
});

test('a half-typed run and an unsent comment outlast Use here', async ({ page, newTab }) => {
  const post = await publish(page, await createAthlete(page.request, 'author'), 'Shared around');
  const athlete = await signIn(page);
  await page.goto('/app/run/edit');
  await page.getByRole('radio', { name: 'Treadmill' }).click();
  await field(page, 'Distance (km)').fill('7.5');

  const second = await newTab(`/app/p/${post.id}`);
  await field(second, 'Add a comment').fill('Half a thought');
  await button(second, 'Back').click();
  await tab(second, 'Train').click();
  await button(second, 'Use here').click();
  await expect(shown(second, 'Log your first session')).toBeVisible();
  await tab(second, 'Feed').click();
  await button(second, '0 comments').click();
  await expect(field(second, 'Add a comment')).toHaveValue('Half a thought');

  await button(page, 'Use here').click();
  await expect(field(page, 'Distance (km)')).toHaveValue('7.5');
  await expect(field(second, 'Add a comment')).toHaveValue('Half a thought');
  await field(page, 'Time').fill('40:00');
  await button(page, 'Save run').click();
  await expect
    .poll(() => athlete.call('GET', '/runs'))
    .toMatchObject({ items: [{ title: 'Treadmill run', distanceM: 7_500, movingSec: 2_400 }] });
  await page.goto('/app/run/edit');
  await expect(field(page, 'Distance (km)')).toHaveValue('');
});

test('a tab that slept through a takeover cannot write over the new holder', async ({ page, newTab }) => {
  // It never hears that its lock is gone.
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks) as (...args: unknown[]) => Promise<unknown>;
    Object.assign(navigator.locks, {
      request: (...args: unknown[]) => request(...args).catch(() => undefined),
    });
  });
  await signIn(page);
  await page.goto('/app/workout/edit');
  await field(page, 'Title').fill('Begun in the first');
  await expect.poll(() => storedText(page)).toContain('Begun in the first');

  const second = await newTab('/app/workout/edit');
  await button(second, 'Use here').click();
  await expect(field(second, 'Title')).toHaveValue('Begun in the first');
  await field(page, 'Title').fill('Stale');
  await expect(shown(page, 'Athlete is in use in another tab. Reload this one.')).toBeVisible();
  expect(await storedText(second)).not.toContain('Stale');
});

test('guests read in every tab, and all tabs follow a sign-in and a sign-out', async ({ page, newTab }) => {
  const athlete = await createAthlete(page.request, 'tester');
  const post = await publish(page, athlete, 'Shared around');
  await page.goto('/');
  await button(page, 'Continue as guest').click();
  await expect(postCard(page, 'Shared around')).toBeVisible();

  const second = await newTab(`/app/p/${post.id}`);
  await button(second, 'Like, 0 likes').click();
  await button(second, 'Sign up or sign in').click();
  await enterEmailAndCode(second, athlete.email);
  await expect(button(second, 'Unlike, 1 like')).toBeVisible();

  await button(page, 'Your profile').click();
  await button(page, 'Settings').click();
  // The token stays good, so the second tab can learn of it only from the first.
  await page.route('**/auth/*', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect(button(second, 'Send code')).toBeVisible();
});
