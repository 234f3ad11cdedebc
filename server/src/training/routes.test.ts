import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { aRun, aWorkout, steadyRoute, START_MS } from '../../test/training';

const server = serverForTests();

describe('workouts', () => {
  test('a save sent twice is one workout, and an edit keeps when it was created', async () => {
    const athlete = await server.signIn();
    const path = `/workouts/${randomUUID()}`;
    const first = await athlete.put(path, aWorkout());
    server.clock.advance(60_000);
    expect((await athlete.put(path, aWorkout())).body).toEqual(first.body);

    const edit = { ...aWorkout({ title: 'Pull' }), baseRev: first.body.rev };
    const edited = await athlete.put(path, edit);
    expect(edited.body).toMatchObject({ title: 'Pull', rev: 2, createdAt: first.body.createdAt });
    expect(edited.body.updatedAt).not.toBe(first.body.updatedAt);
    expect((await athlete.put(path, edit)).body).toEqual(edited.body);
    expect((await athlete.get('/workouts')).body).toEqual({ items: [edited.body], nextCursor: null });
  });

  test('of edits made at once on one revision, one wins and the others get 409', async () => {
    const athlete = await server.signIn();
    const path = `/workouts/${randomUUID()}`;
    await athlete.put(path, aWorkout());
    const replies = await Promise.all(
      ['A', 'B', 'C'].map((title) => athlete.put(path, { ...aWorkout({ title }), baseRev: 1 })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await athlete.delete(`${path}?baseRev=1`)).status).toBe(409);
  });

  test('a deleted workout comes back only with its tombstone’s revision', async () => {
    const athlete = await server.signIn();
    const path = `/workouts/${randomUUID()}`;
    await athlete.put(path, aWorkout());
    const tombstone = (await athlete.delete(path)).body;
    expect((await athlete.delete(`${path}?baseRev=1`)).body).toEqual(tombstone);
    expect((await athlete.get(path)).status).toBe(404);
    expect((await athlete.put(path, aWorkout())).status).toBe(409);
    expect((await athlete.put(path, { ...aWorkout(), baseRev: 1 })).status).toBe(409);
    expect((await athlete.put(path, { ...aWorkout(), baseRev: tombstone.rev })).status).toBe(200);
  });

  test('two athletes may use one id, and neither sees the other’s record', async () => {
    const [ada, ben] = [await server.signIn(), await server.signIn()];
    const path = `/workouts/${randomUUID()}`;
    await ada.put(path, aWorkout({ title: 'Ada’s' }));
    expect((await ben.get(path)).status).toBe(404);
    expect((await ben.delete(path)).status).toBe(404);
    expect((await ben.put(path, aWorkout({ title: 'Ben’s' }))).status).toBe(200);
    expect((await ada.get(path)).body.title).toBe('Ada’s');
    expect((await server.guest.get(path)).status).toBe(401);
  });

  test('the list pages by date, newest first', async () => {
    const athlete = await server.signIn();
    const dates = Array.from({ length: 25 }, (_, index) => `2026-05-${10 + (index % 7)}`);
    for (const date of dates) await athlete.put(`/workouts/${randomUUID()}`, aWorkout({ date }));
    const first = (await athlete.get('/workouts')).body;
    const second = (await athlete.get(`/workouts?cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(({ date }) => date)).toEqual(dates.sort().reverse());
    expect(second.nextCursor).toBeNull();
  });

  test('invalid input names its field', async () => {
    const athlete = await server.signIn();
    const exercises = [{ name: 'Squat', sets: [{ reps: -1 }] }];
    const { status, body } = await athlete.put(`/workouts/${randomUUID()}`, aWorkout({ exercises }));
    expect([status, body.error.field]).toEqual([400, 'exercises.0.sets.0.reps']);
  });
});

describe('runs', () => {
  test('a route is measured, and stored without its poor, repeated and stray fixes', async () => {
    const athlete = await server.signIn();
    const path = `/runs/${randomUUID()}`;
    const route = steadyRoute(1_500);
    const fix = route[700]!;
    const noise = [fix, { ...fix, t: fix.t + 1, acc: 80 }, { ...fix, t: fix.t + 500, lat: 10 }];
    const run = aRun({ route: route.toSpliced(701, 0, ...noise) });
    const { body } = await athlete.put(path, run);
    expect(body).toMatchObject({ status: 'saved', movingSec: 1_500, hasRoute: true });
    expect(body.distanceM).toBeCloseTo(5_000, -1);
    expect(body.bestEfforts.map(({ name }: { name: string }) => name)).toEqual(['1k', 'mile', '5k']);
    expect((await athlete.put(path, run)).body).toEqual(body);
    expect((await athlete.get(path)).body).toEqual({ ...body, route });
    expect((await athlete.get('/runs')).body.items).toEqual([{ ...body, route: undefined }]);
  });

  test('an edit without a route keeps the route, totals and efforts', async () => {
    const athlete = await server.signIn();
    const path = `/runs/${randomUUID()}`;
    await athlete.put(path, aRun({ route: steadyRoute(1_500), distanceM: 5_040, movingSec: 1_490 }));
    const before = (await athlete.get(path)).body;
    await athlete.put(path, { ...aRun({ title: 'Parkrun' }), baseRev: before.rev });
    expect((await athlete.get(path)).body).toEqual({ ...before, title: 'Parkrun', rev: 2 });
  });

  test('a deleted run’s route waits 30 days for Undo, and is then erased', async () => {
    const athlete = await server.signIn();
    const path = `/runs/${randomUUID()}`;
    const restore = async (baseRev: number) =>
      (await athlete.put(path, { ...aRun({ distanceM: 5_000 }), baseRev })).body;
    await athlete.put(path, aRun({ route: steadyRoute(1_500) }));
    expect((await restore((await athlete.delete(path)).body.rev)).hasRoute).toBe(true);
    server.clock.advance(31 * 86_400_000);
    await server.runJobs();
    expect((await athlete.get(path)).body.route).toHaveLength(1_501);

    const { rev } = (await athlete.delete(path)).body;
    server.clock.advance(31 * 86_400_000);
    await server.runJobs();
    expect((await restore(rev)).hasRoute).toBe(false);
  });

  test('48 hours at one fix a second are saved whole', async () => {
    const athlete = await server.signIn();
    const path = `/runs/${randomUUID()}`;
    const seconds = 48 * 3_600;
    const endedAt = new Date(START_MS + seconds * 1_000).toISOString();
    const { body } = await athlete.put(path, aRun({ endedAt, route: steadyRoute(seconds) }));
    expect(body.distanceM / 576_000).toBeCloseTo(1, 2);
    expect((await athlete.get(path)).body.route).toHaveLength(seconds + 1);
  });

  test.each([
    ['distanceM', aRun()],
    ['endedAt', aRun({ distanceM: 5_000, endedAt: '2020-01-01T00:00:00Z' })],
  ])('a run with a bad %s is refused', async (field, run) => {
    const { status, body } = await (await server.signIn()).put(`/runs/${randomUUID()}`, run);
    expect([status, body.error.field]).toEqual([400, field]);
  });
});

test('the changes cursor misses nothing while saves race with it', async () => {
  const athlete = await server.signIn();
  const ids = Array.from({ length: 230 }, () => randomUUID());
  const seen = new Set<string>();
  let cursor = '';
  const pull = async () => {
    const { body } = await athlete.get(`/training/changes?cursor=${cursor}`);
    for (const { id } of body.items) seen.add(id);
    cursor = body.cursor;
    return body;
  };
  let isSaving = true;
  const saving = Promise.all(ids.map((id) => athlete.put(`/workouts/${id}`, aWorkout()))).finally(
    () => (isSaving = false),
  );
  while (isSaving) await pull();
  await saving;
  while ((await pull()).nextCursor);
  expect(seen).toEqual(new Set(ids));

  await athlete.delete(`/workouts/${ids[0]}`);
  expect((await pull()).items).toEqual([{ kind: 'workout', id: ids[0], rev: 231, record: null }]);
});

test('the purge leaves none of an athlete’s training', async () => {
  const athlete = await server.signIn();
  await athlete.put(`/runs/${randomUUID()}`, aRun({ route: steadyRoute(100) }));
  await server.services.purgeAccount(athlete.id);
  for (const table of ['trainingEntries', 'trainingRevisions', 'runRoutes'] as const) {
    expect(
      await server.db.selectFrom(table).select('userId').where('userId', '=', athlete.id).execute(),
    ).toEqual([]);
  }
});

test('saving a run replies with its route, unless asked not to', async () => {
  const athlete = await server.signIn();
  const [path, route] = [`/runs/${randomUUID()}`, steadyRoute(60)];
  const { body } = await athlete.put(path, aRun({ route }));
  expect(body.route).toEqual(route);
  expect((await athlete.get(path)).body).toEqual(body);
  expect((await athlete.put(`${path}?route=false`, aRun({ route }))).body).toEqual({
    ...body,
    route: undefined,
  });
});

test('a moving time with a fraction is rounded', async () => {
  const athlete = await server.signIn();
  const { body } = await athlete.put(`/runs/${randomUUID()}`, aRun({ distanceM: 5_000, movingSec: 1_499.6 }));
  expect(body).toMatchObject({ movingSec: 1_500, avgPaceSecPerKm: 300 });
});

test('an edit that moves a run away from the route it sends is refused, not stripped of it', async () => {
  const athlete = await server.signIn();
  const [path, route] = [`/runs/${randomUUID()}`, steadyRoute(60)];
  const { body } = await athlete.put(path, aRun({ route }));
  const moved = { startedAt: '2026-06-15T08:00:00Z', endedAt: '2026-06-15T08:25:00Z', baseRev: body.rev };
  expect((await athlete.put(path, { ...body, ...moved })).body.error.field).toBe('route');
  expect((await athlete.get(path)).body.route).toEqual(route);
});

test('fixes may lack an accuracy, and pauses may be instants', async () => {
  const athlete = await server.signIn();
  const { body } = await athlete.put(`/runs/${randomUUID()}`, {
    ...aRun(),
    route: steadyRoute(1_500).map(({ lat, lng, t }) => ({ lat, lng, t })),
    pauses: [{ from: '2026-06-15T07:05:00Z', to: '2026-06-15T07:10:00Z' }],
  });
  expect(body).toMatchObject({ movingSec: 1_200, distanceM: expect.closeTo(4_000, 0) });
  expect(body.route[0].acc).toBeNull();
});
