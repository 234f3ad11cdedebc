import { randomUUID } from 'node:crypto';
import { PROGRESS_RANGES } from '@athlete/core/api/progress';
import type { RunEntry, WorkoutEntry } from '@athlete/core/api/training';
import { shiftDate } from '@athlete/core/calendar';
import { summarizeProgress } from '@athlete/core/progress/summary';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { runOn, workoutOn } from '../../../core/test/entries';
import { longHistory } from '../../../core/test/longHistory';
import { createClient, type Client, type Json } from '../../test/client';
import { uploadOf } from '../../test/historyFiles';
import { serverForTests, startServer } from '../../test/server';
import { readAll } from '../../test/social';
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

async function storedHistory(athlete: Client) {
  return { workouts: await readAll(athlete, '/workouts'), runs: await readAll(athlete, '/runs') };
}

/** One exercise in two spellings, on days that lie in several periods. */
function importOf(daysAgo: number) {
  const rows = [0, 1, 30, 90].map(
    (days) => `${shiftDate(TODAY, -daysAgo - days)},${days ? 'Back Squat' : 'back squat'},${100 + days},5`,
  );
  return uploadOf(['Date,Exercise,Weight (kgs),Reps', ...rows].join('\n'));
}

test('gives what the phone works out after any saves, moves, deletions, imports and undos, in two processes', async () => {
  const other = await startServer({ beside: server });
  onTestFinished(() => other.close());
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'move', 'move', 'delete', 'restore', 'import', 'undo'),
    pick: fc.nat(),
    daysAgo: fc.integer({ min: -10, max: 200 }),
    /** `during` also reads while the change is being made. */
    read: fc.constantFrom('never', 'after', 'during'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
      const writer = await server.signIn();
      const reader = createClient(other.url, writer.token);
      const deleted: Json[] = [];
      const progress = (range: string) => reader.get(`/progress?weeks=${range}&today=${TODAY}`);

      async function act({ action, pick, daysAgo }: (typeof steps)[number]) {
        const oneOf = (list: Json[]) => list[pick % list.length];
        const date = shiftDate(TODAY, -daysAgo);
        const entry = oneOf(Object.values(await storedHistory(writer)).flat());
        if (action === 'import') return writer.post('/imports', importOf(daysAgo));
        if (action === 'undo') {
          const imported = oneOf((await writer.get('/imports')).body.items);
          return imported && writer.delete(`/imports/${imported.id}`);
        }
        if (action === 'move' && entry) return save(writer, { ...entry, date }, entry.rev);
        if (action === 'delete' && entry) {
          const { body } = await writer.delete(`/${entry.exercises ? 'workouts' : 'runs'}/${entry.id}`);
          return deleted.push({ ...entry, rev: body.rev });
        }
        const undone = action === 'restore' && deleted.pop();
        if (undone) return save(writer, undone, undone.rev);
        return save(writer, {
          ...oneOf(Object.values(longHistory(3, TODAY)).flat()),
          id: randomUUID(),
          date,
        });
      }

      for (const next of steps) {
        let isActing = true;
        const acting = act(next).finally(() => (isActing = false));
        for (let count = 0; next.read === 'during' && isActing && count < 10; count++) await progress('all');
        await acting;
        if (next.read === 'never') continue;
        const history = await storedHistory(writer);
        for (const range of ['12', 'all'] as const)
          expect((await progress(range)).body).toEqual(summarizeProgress(history, range, TODAY));
      }
    }),
    { seed: 5, numRuns: Number(process.env.FUZZ_RUNS ?? 6) },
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
