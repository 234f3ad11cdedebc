import { PROGRESS_RANGES } from '@athlete/core/api/progress';
import type { RunEntry, WorkoutEntry } from '@athlete/core/api/training';
import { summarizeProgress } from '@athlete/core/progress/summary';
import { expect, test } from 'vitest';
import { runOn, workoutOn } from '../../../core/test/entries';
import { longHistory } from '../../../core/test/longHistory';
import type { Client } from '../../test/client';
import { serverForTests, startServer } from '../../test/server';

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
