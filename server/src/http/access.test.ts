import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createClient } from '../../test/client';
import { serverForTests, startServer } from '../../test/server';
import type { Routes } from './routes';

/** All that a guest may call. Opening another route to guests means adding it here. */
const FOR_GUESTS = [
  /^GET \/(health|openapi\.json|app|app\/.*|p\/:\w+|u\/:\w+|media\/.*|\.well-known\/.*)?$/,
  /^POST \/auth\/(request|verify)$/,
  /^GET \/(feed|search|users\/:\w+(\/posts)?|posts\/:\w+(\/comments)?)$/,
];

describe('the real routes', () => {
  const server = serverForTests();
  const calls = () =>
    server.routes.flatMap(({ method, url, config }) =>
      [method].flat().map((verb) => ({
        verb,
        name: `${verb === 'HEAD' ? 'GET' : verb} ${url}`,
        path: url.replace(/:\w+|\*/g, randomUUID()),
        access: config?.access,
      })),
    );

  test('every route answers 401 without a valid token, before it looks at input, unless it is for guests', async () => {
    expect(calls().length).toBeGreaterThan(10);
    for (const { verb, name, path } of calls()) {
      const body = verb === 'GET' || verb === 'HEAD' ? undefined : 'not what it takes';
      const isOpen = FOR_GUESTS.some((pattern) => pattern.test(name));
      const { status } = await server.guest.send(verb, path, body);
      expect(status === 401, `${name} answered ${status}`).toBe(!isOpen);
      if (!isOpen)
        expect((await createClient(server.url, 'stale').send(verb, path, body)).status, name).toBe(401);
    }
  });

  test('every route under /moderation is for moderators', () => {
    const open = calls().filter(
      ({ path, access }) => path.startsWith('/moderation') && access !== 'moderator',
    );
    expect(open).toEqual([]);
  });

  test('/openapi.json describes the routes', async () => {
    const { paths } = (await server.guest.get('/openapi.json')).body;
    expect(paths['/me'].patch.security).toEqual([{ token: [] }]);
    expect(paths['/auth/verify'].post.requestBody.content['application/json'].schema.required).toEqual([
      'email',
      'code',
    ]);
    expect(Object.keys(paths['/auth/request'].post.responses)).toEqual(['204', '4XX']);
  });
});

describe('access levels', () => {
  const LEVELS = ['guest', 'athlete', 'participant', 'moderator'] as const;
  const routes: Routes = (app) => {
    for (const access of LEVELS) app.get(`/${access}`, { config: { access } }, () => ({}));
    app.patch('/me', { config: { access: 'athlete' } }, ({ viewer }) => viewer);
  };
  const server = serverForTests({ routes: [routes] });

  test.each([
    [{ handle: null }, [200, 200, 'profile_required', 'forbidden']],
    [{ handle: 'ada' }, [200, 200, 200, 'forbidden']],
    [{ handle: 'ada', role: 'moderator' }, [200, 200, 200, 200]],
    [{ handle: 'ada', role: 'moderator', status: 'suspended' }, [200, 200, 'suspended', 'suspended']],
    [{ status: 'deleted' }, Array(4).fill('unauthorized')],
  ] as const)('an account with %o', async (columns, expected) => {
    const athlete = await server.signIn();
    await server.db.updateTable('users').set(columns).where('id', '=', athlete.id).execute();
    const replies = await Promise.all(LEVELS.map((level) => athlete.get(`/${level}`)));
    expect(replies.map(({ status, body }) => body.error?.code ?? status)).toEqual(expected);
  });

  test('a route that declares no access stops the server from starting', async () => {
    const undeclared: Routes = (app) => void app.get('/open', () => ({}));
    await expect(startServer({ routes: [undeclared] })).rejects.toThrow(
      'GET /open must declare config.access.',
    );
  });
});
