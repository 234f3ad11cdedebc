import { PROGRESS_RANGES } from '@athlete/core/api/progress';
import type { RunEntry, WorkoutEntry } from '@athlete/core/api/training';
import { shiftDate } from '@athlete/core/calendar';
import { summarizeProgress } from '@athlete/core/progress/summary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runOn, workoutOn } from '../../../core/test/entries';
import { longHistory } from '../../../core/test/longHistory';
import type { Client } from '../../test/client';
import { serverForTests, startServer } from '../../test/server';
import { purgeTraining } from './removal';

const server = serverForTests();
const TODAY = '2027-01-06';

async function save(athlete: Client, { id, ...content }: WorkoutEntry | RunEntry, baseRev?: number) {
  const reply = await athlete.put(`/${'exercises' in content ? 'workouts' : 'runs'}/${id}`, {
    ...content,
    baseRev,
  });
  expect(reply.status).toBeLessThan(300);
  return reply.body;
}

test('gives what the phone works out, with a streak longer than the range', async () => {
  const athlete = await server.signIn();
  const history = longHistory(30, TODAY);
  for (const entry of [...history.workouts, ...history.runs]) await save(athlete, entry);

  for (const range of PROGRESS_RANGES) {
    const { body } = await athlete.get(`/progress?weeks=${range}&today=${TODAY}`);
    expect(body).toEqual(summarizeProgress(history, range, TODAY));
    expect(body.streakWeeks).toBe(9);
  }
});

test('follows saves, edits and deletions made through another process, and only the caller’s', async () => {
  const other = await startServer({ beside: server });
  const [here, there, stranger] = [
    await server.signIn('mover'),
    await other.signIn('mover'),
    await server.signIn(),
  ];
  const thisWeek = async (athlete = here) =>
    (await athlete.get(`/progress?weeks=4&today=${TODAY}`)).body.weeks[3];
  const run = runOn(TODAY);

  expect(await thisWeek()).toMatchObject({ runs: 0 });
  await save(stranger, workoutOn(TODAY));
  const { rev } = await save(there, run);
  expect(await thisWeek()).toMatchObject({ workouts: 0, runs: 1, distanceM: 5_000 });
  expect(await thisWeek(stranger)).toMatchObject({ workouts: 1, runs: 0 });
  const edited = await save(there, { ...run, distanceM: 6_000 }, rev);
  expect(await thisWeek()).toMatchObject({ runs: 1, distanceM: 6_000 });
  await there.delete(`/runs/${run.id}?baseRev=${edited.rev}`);
  expect(await thisWeek()).toMatchObject({ runs: 0, distanceM: 0 });
  await other.close();
});

test('gives what the phone works out after any edits, moves across the range and deletions', async () => {
  const edit = fc.record({
    slot: fc.integer({ min: 0, max: 5 }),
    /** Null deletes. */
    daysAgo: fc.option(fc.integer({ min: -10, max: 200 }), { freq: 4 }),
    isRead: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 10, maxLength: 20 }), async (edits) => {
      const athlete = await server.signIn();
      const history = longHistory(3, TODAY);
      const slots = [...history.workouts, ...history.runs].map((entry) => ({
        entry,
        rev: undefined,
        isLive: false,
      }));
      for (const { slot, daysAgo, isRead } of edits) {
        const held = slots[slot]!;
        if (daysAgo !== null) {
          held.entry = { ...held.entry, date: shiftDate(TODAY, -daysAgo) };
          held.rev = (await save(athlete, held.entry, held.rev)).rev;
        } else if (held.isLive) {
          held.rev = (await athlete.delete(`/${slot < 3 ? 'workouts' : 'runs'}/${held.entry.id}`)).body.rev;
        }
        held.isLive = daysAgo !== null;
        if (!isRead) continue;
        const live = slots.filter(({ isLive }) => isLive).map(({ entry }) => entry);
        const now = {
          workouts: live.filter((entry) => 'exercises' in entry),
          runs: live.filter((entry) => 'movingSec' in entry),
        };
        for (const range of ['12', 'all'] as const) {
          const { body } = await athlete.get(`/progress?weeks=${range}&today=${TODAY}`);
          expect(body).toEqual(summarizeProgress(now, range, TODAY));
        }
      }
    }),
    { seed: 5, numRuns: 8 },
  );
});

test('forgets what a restore from backup took away, though its revisions are handed out again', async () => {
  const athlete = await server.signIn();
  const thisWeek = async () => (await athlete.get(`/progress?weeks=4&today=${TODAY}`)).body.weeks[3];
  await save(athlete, runOn(TODAY));
  expect(await thisWeek()).toMatchObject({ workouts: 0, runs: 1 });

  await purgeTraining(server.services, athlete.id);
  server.clock.advance(3_600_000);
  for (let count = 0; count < 2; count++) await save(athlete, workoutOn(TODAY));
  expect(await thisWeek()).toMatchObject({ workouts: 2, runs: 0 });
});

test('takes today from the athlete’s time zone when it is left out', async () => {
  const athlete = await server.signIn();
  const thisMonday = async () => (await athlete.get('/progress')).body.weeks[11].start;
  server.clock.set('2026-11-09T03:30:00Z');

  await athlete.patch('/me', { timeZone: 'America/Los_Angeles' });
  expect(await thisMonday()).toBe('2026-11-02');
  await athlete.patch('/me', { timeZone: 'Pacific/Auckland' });
  expect(await thisMonday()).toBe('2026-11-09');
});

test('refuses a guest, and names a field that is wrong', async () => {
  const athlete = await server.signIn();
  expect((await server.guest.get('/progress?weeks=5')).status).toBe(401);
  expect((await athlete.get('/progress?weeks=5')).body.error.field).toBe('weeks');
  expect((await athlete.get('/progress?today=2027-02-30')).body.error.field).toBe('today');
  expect((await athlete.get('/progress?weeks=all&today=0001-01-01')).body.weeks).toHaveLength(1);
});
