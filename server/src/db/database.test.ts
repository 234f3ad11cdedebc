import { describe, expect, test, vi } from 'vitest';
import { sql } from 'kysely';
import { serverForTests, startServer } from '../../test/server';
import { createStorage } from '../../test/storage';
import { runDueJobs } from '../jobs/runner';
import { notificationsMissed, type Topic } from './notifications';
import { checkMode } from './open';
import { lock, transaction } from './transaction';

const server = serverForTests();
const dueAt = async (name: string, db = server.db) =>
  (await db.selectFrom('jobRuns').select('dueAt').where('name', '=', name).executeTakeFirst())?.dueAt;
const insert = (name: string, db = server.db) =>
  db.insertInto('jobRuns').values({ name, dueAt: 0 }).execute();

test('a transaction neither shows its writes to others nor takes theirs with it when it fails', async () => {
  let outside: Promise<unknown> | undefined;
  const failing = transaction(server.db, async (trx) => {
    await insert('inside', trx);
    outside = insert('outside');
    expect(await dueAt('inside')).toBeUndefined();
    expect(await dueAt('inside', trx)).toBe(0);
    throw new Error('Changed its mind');
  });
  await expect(failing).rejects.toThrow('Changed its mind');
  await outside;
  expect([await dueAt('inside'), await dueAt('outside')]).toEqual([undefined, 0]);
});

test('transactions that lock one key lose no update', async () => {
  await insert('counter');
  const increment = () =>
    transaction(server.db, async (trx) => {
      await lock(trx, 'counter');
      const next = (await dueAt('counter', trx))! + 1;
      await trx.updateTable('jobRuns').set({ dueAt: next }).where('name', '=', 'counter').execute();
    });
  await Promise.all(Array.from({ length: 30 }, increment));
  expect(await dueAt('counter')).toBe(30);
});

test('a job runs once across servers, again when due, and soon after it failed', async () => {
  const other = await startServer({ beside: server });
  const run = vi.fn(async () => {});
  const runOnBoth = async (afterMs: number) => {
    for (const { clock } of [server, other]) clock.advance(afterMs);
    await Promise.all(
      [server, other].map(({ services }) => runDueJobs(services, [{ name: 'job', everyMs: 600_000, run }])),
    );
    return run.mock.calls.length;
  };
  try {
    expect([await runOnBoth(0), await runOnBoth(599_999)]).toEqual([1, 1]);
    run.mockRejectedValueOnce(new Error('Not this time'));
    expect([await runOnBoth(1), await runOnBoth(1), await runOnBoth(60_000)]).toEqual([2, 2, 3]);
  } finally {
    await other.close();
  }
});

test.each([
  [true, 'can only be opened with --local'],
  [false, 'holds real accounts'],
])(
  'a database is served only in the mode that it was first served in (local: %s)',
  async (local, refusal) => {
    const { db, close } = await startServer();
    await checkMode(db, local);
    await checkMode(db, local);
    await expect(checkMode(db, !local)).rejects.toThrow(refusal);
    await close();
  },
);

test('a database from a newer version is refused', async () => {
  const newer = await startServer();
  await sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(newer.db);
  await expect(startServer({ beside: newer })).rejects.toThrow('newer version');
  await newer.close();
});

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('servers that start together on an empty database all come up', async () => {
    const storage = await createStorage();
    const servers = await Promise.all([1, 2, 3].map(() => startServer({ beside: storage })));
    for (const { guest } of servers) expect((await guest.get('/health')).status).toBe(200);
    await Promise.all(servers.map(({ close }) => close()));
    await storage.remove();
  });

  test('a notification reaches each server once, also after the connections were cut', async () => {
    const topic: Topic<number> = 'numbers';
    const other = await startServer({ beside: server });
    const [here, there, missed] = [vi.fn(), vi.fn(), vi.fn()];
    server.services.notifications.subscribe(topic, here);
    other.services.notifications.subscribe(topic, there);
    other.services.notifications.subscribe(notificationsMissed, missed);

    await server.services.notifications.publish(topic, 1);
    await vi.waitFor(() => expect(there).toHaveBeenCalled(), 20_000);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen%'`.execute(server.db);
    await vi.waitFor(() => expect(missed).toHaveBeenCalled(), 20_000);
    await server.services.notifications.publish(topic, 2);
    await vi.waitFor(() => expect(there.mock.calls).toEqual([[1], [2]]), 20_000);
    expect(here.mock.calls).toEqual([[1], [2]]);
    await other.close();
  });
});
