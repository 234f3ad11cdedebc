import { deepStrictEqual } from 'node:assert';
import type { RouteOptions } from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import { startSession } from '../src/accounts/sessions';
import { findOrCreateUser } from '../src/accounts/signIn';
import { areas } from '../src/areas';
import { createApp, type AppOptions } from '../src/http/app';
import type { Routes } from '../src/http/routes';
import { createLog } from '../src/log';
import { closeServices, openServices } from '../src/openServices';
import { readSettings, type Environment } from '../src/settings';
import { createClient, setUpAthlete } from './client';
import { createStorage } from './storage';

export interface TestServerOptions {
  /** False turns on real codes and rate limits. */
  local?: boolean;
  env?: Environment;
  /** Another server whose database and files this one shares. */
  beside?: { env: Environment };
  /** Routes to serve instead of the areas'. */
  routes?: Routes[];
}

/** Fails a reply that breaks its schema or carries a field that the schema lacks. */
const strictSerializer: AppOptions['serializer'] =
  ({ schema }) =>
  (body) => {
    const json = JSON.stringify(body);
    if (json !== undefined)
      deepStrictEqual(JSON.parse(json), JSON.parse(JSON.stringify(schema.parse(JSON.parse(json)))));
    return json;
  };

/** Stands still at noon on Wednesday 17 June 2026 until a test moves it. */
function createClock() {
  let time = Date.parse('2026-06-17T12:00:00Z');
  return {
    now: () => time,
    set: (instant: string) => void (time = Date.parse(instant)),
    advance: (ms: number) => void (time += ms),
  };
}

let athletes = 0;

/** The real server on a free port. Jobs run only when a test calls `runJobs`. */
export async function startServer(options: TestServerOptions = {}) {
  const storage = options.beside ? undefined : await createStorage();
  const env: Environment = { ...(options.beside ?? storage)?.env, ...options.env };
  const settings = readSettings({ LOG_LEVEL: 'debug', ...env }, options.local ?? true);
  const clock = createClock();
  const logLines: string[] = [];
  const log = createLog(settings, {
    write(line) {
      logLines.push(line);
      if (line.includes('Something went wrong')) console.error(JSON.parse(line).err?.stack);
    },
  });
  const services = await openServices(settings, { now: clock.now, log });
  const routes: RouteOptions[] = [];
  const app = await createApp(services, options.routes ?? areas.flatMap((area) => area.routes ?? []), {
    serializer: strictSerializer,
    beforeRoutes: (scope) => scope.addHook('onRoute', (route) => void routes.push(route)),
  });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  /** Signs in an athlete with a profile. The same handle gives the same account, with a new token. */
  async function signIn(handle = `athlete${++athletes}`) {
    const { id } = await findOrCreateUser(services.db, `${handle.toLowerCase()}@example.com`, clock.now());
    return setUpAthlete(url, await startSession(services.db, id, clock.now()), handle);
  }

  return {
    url,
    env,
    services,
    db: services.db,
    clock,
    logLines,
    routes,
    guest: createClient(url),
    signIn,
    async signInModerator() {
      const moderator = await signIn();
      await services.db
        .updateTable('users')
        .set({ role: 'moderator' })
        .where('id', '=', moderator.id)
        .execute();
      return moderator;
    },
    /** Runs every job once, due or not. */
    async runJobs() {
      for (const job of areas.flatMap((area) => area.jobs ?? [])) await job.run(services);
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await closeServices(services);
      await storage?.remove();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** One server for the tests of a file or a `describe`. Its fields are there once the tests run. */
export function serverForTests(options: TestServerOptions = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close?.());
  return server;
}
