import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../test/client';
import { readAll, useEverything } from '../../test/club';
import { runCommand } from '../../test/process';
import { serverForTests, startServer, type TestServerOptions } from '../../test/server';
import { createStorage } from '../../test/storage';
import { aWorkout } from '../../test/training';
import { backUp, moveToPostgres, restore } from './backups';

const STORED = path.join(import.meta.dirname, '../../test/stored');
const quietly = () => {};

const server = serverForTests();
const spare = await createStorage(null);
const newFolder = () => path.join(spare.env.DATA_DIR, randomUUID());
afterAll(spare.remove);

let club: Awaited<ReturnType<typeof useEverything>>;
beforeAll(async () => void (club = await useEverything(server)));

async function anotherServer(options?: TestServerOptions) {
  const other = await startServer(options);
  onTestFinished(other.close);
  return other;
}

test('the commands back up a server that is being written to, and restore all that it had acknowledged', async () => {
  const saved: string[] = [];
  const save = async () => {
    const id = randomUUID();
    expect((await club.ben.put(`/workouts/${id}`, aWorkout())).status).toBeLessThan(300);
    saved.push(id);
  };
  // More rows than one batch holds.
  while (saved.length < 250) await save();
  const folder = newFolder();
  let backup: Awaited<ReturnType<typeof runCommand>> | undefined;
  void runCommand(['backup', folder], server.env).then((result) => (backup = result));
  while (!backup) await save();
  expect(backup).toEqual({ code: 0, output: expect.stringContaining('media: ') });

  const restored = await anotherServer();
  expect(await runCommand(['restore', folder], restored.env)).toEqual({
    code: 0,
    output: expect.stringContaining('users: 3'),
  });
  expect(await readAll(createClient(restored.url, club.ada.token), club.addresses)).toEqual(
    await readAll(club.ada, club.addresses),
  );

  const ben = createClient(restored.url, club.ben.token);
  const found: string[] = [];
  for (let page = { nextCursor: '' as string | null, items: [] }; page.nextCursor !== null;) {
    page = (await ben.get(`/training/changes${page.nextCursor && `?cursor=${page.nextCursor}`}`)).body;
    found.push(...page.items.map(({ id }) => id));
  }
  expect(found).toEqual(saved.slice(0, Math.max(250, found.length)));
  // The revision counter came from the same moment as the records.
  expect((await ben.put(`/workouts/${randomUUID()}`, aWorkout())).body.rev).toBe(found.length + 1);
}, 180_000);

test('nothing is overwritten, and a mistaken folder is named', async () => {
  const folder = newFolder();
  await backUp(server.services, folder, quietly);
  await expect(backUp(server.services, folder, quietly)).rejects.toThrow('is not empty');
  await expect(restore(server.services, folder, quietly)).rejects.toThrow('already has accounts');

  const empty = await anotherServer();
  await expect(backUp(empty.services, newFolder(), quietly)).rejects.toThrow('has no accounts');
  await expect(restore(empty.services, newFolder(), quietly)).rejects.toThrow('is not a backup');
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a stopped server moves from SQLite to PostgreSQL, and a running one is refused',
  async () => {
    const onSqlite = await startServer({ beside: spare });
    const { ada, addresses } = await useEverything(onSqlite);
    const before = await readAll(ada, addresses);
    const onPostgres = await anotherServer({ env: { DATA_DIR: spare.env.DATA_DIR } });

    await expect(moveToPostgres(onPostgres.services, quietly)).rejects.toThrow('Stop it first');
    await onSqlite.close();
    await moveToPostgres(onPostgres.services, quietly);
    expect(await readAll(createClient(onPostgres.url, ada.token), addresses)).toEqual(before);
  },
);

const versions = (await readdir(STORED)).filter((name) => /^\d/.test(name));

test.each(versions)('the data stored by version %s still opens', async (version) => {
  const { token, replies } = JSON.parse(await readFile(path.join(STORED, version, 'replies.json'), 'utf8'));
  const current = await anotherServer();
  await restore(current.services, path.join(STORED, version), quietly);
  expect(await readAll(createClient(current.url, token), Object.keys(replies))).toMatchObject(replies);
});
