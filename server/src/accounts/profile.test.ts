import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const server = serverForTests();

test('a change touches only the fields that it names', async () => {
  const athlete = await server.signIn();
  await athlete.patch('/me', { sport: ' Trail running ', units: 'mi', timeZone: 'America/Denver' });
  await athlete.patch('/me', { hideRouteEnds: false, role: 'moderator', followerCount: 9 });

  expect((await athlete.get('/me')).body).toMatchObject({
    handle: athlete.handle,
    sport: 'Trail running',
    units: 'mi',
    weightUnit: 'kg',
    hideRouteEnds: false,
    timeZone: 'America/Denver',
    role: 'athlete',
    followerCount: 0,
    createdAt: '2026-06-17T12:00:00.000Z',
  });
  expect((await athlete.patch('/me', { sport: '' })).body.sport).toBeNull();
  expect((await athlete.patch('/me', {})).status).toBe(200);
});

test('handles are unique whatever their case, and keep the case that was typed', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  expect((await first.patch('/me', { handle: '@Fast_Fox' })).body.handle).toBe('Fast_Fox');

  const taken = await second.patch('/me', { handle: 'fast_fox', sport: 'Rowing' });
  expect(taken).toMatchObject({ status: 409, body: { error: { code: 'handle_taken', field: 'handle' } } });
  expect((await second.get('/me')).body.sport).toBeNull();
  expect((await first.patch('/me', { handle: 'FAST_FOX' })).status).toBe(200);
});

test.each([
  ['handle', 'ab'],
  ['displayName', '  '],
  ['displayName', 'a\0b'],
  ['timeZone', 'Mars/Olympus'],
  ['avatarUrl', 'https://elsewhere.example/me.jpg'],
])('a bad %s gets a 400 that names it', async (field, value) => {
  const { status, body } = await (await server.signIn()).patch('/me', { [field]: value });
  expect(status).toBe(400);
  expect(body.error).toMatchObject({ field, message: expect.stringContaining(field) });
});
