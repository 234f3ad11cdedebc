import { randomUUID } from 'node:crypto';
import { MAX_ROUTE_FIXES } from '@athlete/core/api/runs';
import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { aRun, aWorkout, steadyRoute } from '../../test/training';

const server = serverForTests();

test('null in an optional field is the same as leaving it out', async () => {
  const athlete = await server.signIn();
  const path = `/workouts/${randomUUID()}`;
  const sets = [{ reps: 10, weightKg: 60, seconds: null, warmup: null }];
  const saved = await athlete.put(path, {
    ...aWorkout(),
    notes: null,
    exercises: [{ name: 'Bench Press', sets }],
  });
  expect(saved.status).toBe(200);
  expect((await athlete.put(path, aWorkout())).body).toEqual(saved.body);
});

test('null keeps its meaning where it has one, and is refused where a value is needed', async () => {
  const athlete = await server.signIn();
  await athlete.patch('/me', { sport: 'Rowing' });
  expect((await athlete.patch('/me', { handle: null, sport: null })).body).toMatchObject({
    handle: athlete.handle,
    sport: null,
  });
  for (const [changes, field] of [
    [{ title: null }, 'title'],
    [{ exercises: [null] }, 'exercises.0'],
  ] as const) {
    const { status, body } = await athlete.put(`/workouts/${randomUUID()}`, { ...aWorkout(), ...changes });
    expect([status, body.error.field]).toEqual([400, field]);
  }
  expect((await athlete.patch('/me', null)).status).toBe(400);
});

test('an empty query value takes the default', async () => {
  const athlete = await server.signIn();
  expect((await athlete.get('/progress?weeks=&today=')).body.weeks).toHaveLength(12);
  expect((await server.guest.get('/feed?segment=&cursor=')).status).toBe(200);
});

test('an id may be a UUID of any version', async () => {
  const id = '11111111-1111-1111-1111-11111111111A';
  const { body } = await (await server.signIn()).put(`/workouts/${id}`, aWorkout());
  expect(body.id).toBe(id.toLowerCase());
});

test('a body with more values than the longest route is refused unparsed', async () => {
  const athlete = await server.signIn();
  const put = (route: unknown[]) => athlete.put(`/runs/${randomUUID()}?route=false`, { ...aRun(), route });
  expect((await put(Array(1_100_000).fill({}))).status).toBe(413);
  expect((await put(Array(MAX_ROUTE_FIXES).fill(steadyRoute(0)[0]))).status).toBe(200);
});
