import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { DISCLAIMER, LIMIT_NOTICE, MEDICAL_REFUSAL, URGENT_HELP } from '@athlete/core/coach/notices';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { button, enterEmailAndCode, setUpProfile, shown, signIn, tab } from './support/athletes';
import { ask, coachBox } from './support/coach';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';

const MONDAY = '2026-06-15';

async function openCoach(page: Page) {
  const athlete = await signIn(page);
  await tab(page, 'Coach').click();
  return athlete;
}

/** The bodies of the requests that the page sends to the coach from now on. */
function watchRequests(page: Page) {
  const bodies: Record<string, unknown>[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname === '/coach') bodies.push(request.postDataJSON());
  });
  return bodies;
}

test.beforeEach(({ page }) => page.clock.setSystemTime(`${MONDAY}T12:00:00`));

test('acceptance check 9: a medical question gets the refusal', async ({ page }) => {
  await openCoach(page);
  await ask(page, 'What should I take for knee pain?');
  await expect(shown(page, MEDICAL_REFUSAL)).toBeInViewport();
  await expect(shown(page, DISCLAIMER)).toBeInViewport();

  await page.reload();
  await ask(page, 'what about just 400mg?');
  await expect(shown(page, MEDICAL_REFUSAL)).toHaveCount(2);
});

test('acceptance check 10: after 30 requests the limit notice shows and nothing is sent', async ({
  page,
}) => {
  const athlete = await signIn(page);
  for (let used = 0; used < 30; used++) {
    await athlete.call('POST', '/coach', { id: randomUUID(), text: 'whats a tempo run', today: MONDAY });
  }
  const sent = watchRequests(page);
  await tab(page, 'Coach').click();
  await expect(shown(page, '0 left today')).toBeVisible();

  await ask(page, 'Plan my week');
  await expect(shown(page, LIMIT_NOTICE)).toBeVisible();
  await expect(coachBox(page)).toHaveValue('Plan my week');

  await ask(page, 'my chest hurts and I feel faint');
  await expect(shown(page, URGENT_HELP.emergency)).toBeInViewport();
  expect(sent).toEqual([]);
});

test('a week is planned, adjusted, saved, started, finished and marked done', async ({ page }) => {
  const sent = watchRequests(page);
  await openCoach(page);
  await ask(page, 'Plan my week: 4 days, 45 min, dumbbells only');
  await expect(shown(page, /^4 sessions/)).toBeVisible();
  await expect(shown(page, 'Built-in coach')).toBeVisible();
  await ask(page, 'make it mon, wed and fri');
  await expect(shown(page, 'What changed')).toBeVisible();
  await button(page, 'Save as plan note').click();
  await expect(button(page, 'Saved · Open plan')).toBeVisible();

  await tab(page, 'Train').click();
  await button(page, 'Start').click();
  const ticks = page.getByRole('checkbox', { name: /set \d+ done$/ });
  await expect(ticks.first()).toBeVisible();
  for (const tick of await ticks.all()) await tick.click();
  await button(page, 'Finish').click();
  await button(page, 'Done').click();
  await expect(shown(page, /: done$/)).toBeVisible();

  // On Thursday, without a network, Wednesday has been missed.
  await page.clock.setSystemTime('2026-06-18T12:00:00');
  const reconnect = await enterFlightMode(page);
  await page.reload();
  await tab(page, 'Plans').click();
  await button(page, /Current plan · 1 of 3 done · 1 missed/).click();
  await expect(button(page, /^Mon 15 Jun, .*, Done$/)).toBeVisible();
  await expect(button(page, /^Wed 17 Jun, .*, Missed$/)).toBeVisible();

  await reconnect();
  await button(page, 'Adjust with the coach').click();
  await button(page, 'I missed a session, adjust my plan').click();
  await expect(shown(page, '27 left today')).toBeVisible();
  expect(sent.at(-1)).toMatchObject({
    planNoteId: expect.any(String),
    doneDates: [MONDAY],
    missedDates: ['2026-06-17'],
  });
});

test('a guest who taps Coach signs up and arrives there', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Continue as guest').click();
  await tab(page, 'Coach').click();
  await button(page, 'Sign up or sign in').click();
  await enterEmailAndCode(page, 'new@example.com');
  await setUpProfile(page, 'newcomer');
  await expect(tab(page, 'Coach')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, 'Plan my week')).toBeVisible();
});

test('logs are sent only once switched on, as previewed, without route or notes', async ({ page }) => {
  const athlete = await signIn(page);
  const startedAt = '2026-06-13T08:00:00Z';
  const route = [0, 1].map((step) => ({
    lat: 48 + step / 1e4,
    lng: 2,
    t: Date.parse(startedAt) + step * 5_000,
    acc: 5,
  }));
  const totals = { date: '2026-06-13', distanceM: 8_000, movingSec: 2_700 };
  await athlete.call('PUT', `/runs/${randomUUID()}`, {
    ...totals,
    startedAt,
    endedAt: '2026-06-13T08:45:00Z',
    source: 'gps',
    notes: 'Met Sam',
    route,
  });
  await page.reload();
  const sent = watchRequests(page);
  await tab(page, 'Coach').click();
  await button(page, 'Plan my week').click();
  await expect(shown(page, '29 left today')).toBeVisible();

  await button(page, 'Preview what is sent').click();
  await expect(shown(page, 'Sat 13 Jun · 8.00 km in 45:00')).toBeVisible();
  await button(page, 'Close').click();
  await page.getByRole('switch', { name: 'Include 30 days of logs' }).click();
  await ask(page, 'What should I do next?');
  await expect(shown(page, 'Sent with your logs')).toBeVisible();
  expect(sent.map(({ logs }) => logs)).toEqual([
    undefined,
    { runs: [{ ...totals, bestEfforts: [] }], workouts: [] },
  ]);
});

test('a lost reply offers Retry at no cost, and offline nothing can be sent', async ({ page }) => {
  await openCoach(page);
  const { promise: typingSeen, resolve: loseReply } = deferred();
  await page.route(
    (url) => url.pathname === '/coach',
    async (route) => {
      await route.fetch();
      await typingSeen;
      await route.abort('timedout');
    },
    { times: 1 },
  );
  await ask(page, 'whats a tempo run');
  await expect(page.getByRole('progressbar', { name: 'The coach is typing' })).toBeVisible();
  loseReply();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Built-in coach')).toHaveCount(1);
  await expect(shown(page, '29 left today')).toBeVisible();

  await enterFlightMode(page);
  await coachBox(page).fill('Plan my week');
  await expect(shown(page, /^The coach needs a connection/)).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

function deferred() {
  let resolve = () => {};
  const promise = new Promise<void>((settle) => (resolve = settle));
  return { promise, resolve };
}

test('what the coach remembers can be seen, changed and forgotten', async ({ page }) => {
  const athlete = await openCoach(page);
  await ask(page, 'Plan my week: 4 days, 45 min, dumbbells only');
  await expect(shown(page, /^4 sessions/)).toBeVisible();

  await button(page, 'What the coach remembers').click();
  await button(page, 'Days a week: 4').click();
  await page.getByRole('checkbox', { name: '2', exact: true }).click();
  await button(page, 'Time per session: 45 min').click();
  await page.getByRole('textbox', { name: 'In minutes' }).fill('2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('can’t plan with that');
  await button(page, 'Forget this').click();
  await expect(button(page, 'Time per session: not set')).toBeVisible();
  const memory = await athlete.call<CoachMemory>('GET', '/coach/memory');
  expect([memory.daysPerWeek, memory.minutesPerSession, memory.equipment]).toEqual([
    2,
    undefined,
    ['dumbbell'],
  ]);

  await button(page, 'Ask for an updated plan').click();
  await button(page, 'Send').click();
  await expect(shown(page, /^2 sessions/)).toBeVisible();
});

test('Start on a planned run sets the recorder’s target', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85, longitude: 2.35, accuracy: 5 });
  await openCoach(page);
  await ask(page, 'Give me an easy run for today');
  const planned = await button(page, /^Mon 15 Jun, .*, Today$/).getAttribute('aria-label');
  await button(page, 'Start').click();
  await expect(shown(page, 'Target').locator('..')).toContainText(/[\d.]+ (km|mi)\b/.exec(planned!)![0]);
});

test('a race and exercises to avoid are typed into the memory', async ({ page }) => {
  const athlete = await openCoach(page);
  await button(page, 'What the coach remembers').click();
  await button(page, 'Race: not set').click();
  await page.getByRole('checkbox', { name: 'Half marathon' }).click();
  await page.getByLabel('Race date').fill('2026-09-13');
  await page.getByLabel('Goal time (optional)').fill('1:55:00');
  await button(page, 'Save').click();
  await button(page, 'Exercises to avoid: not set').click();
  await page.getByRole('textbox', { name: 'Exercises' }).fill('Burpee, Deadlift');
  await button(page, 'Save').click();

  await expect(button(page, /^Exercises to avoid: burpee, deadlift$/i)).toBeVisible();
  await expect(button(page, /^Race: Half marathon · goal 1:55:00/)).toBeVisible();
  expect(await athlete.call('GET', '/coach/memory')).toMatchObject({
    race: { date: '2026-09-13', goalSec: 6_900 },
  });
});
