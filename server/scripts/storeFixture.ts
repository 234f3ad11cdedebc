// Keeps a small backup made by this version in test/stored, where a test has every later version open it.
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { version } from '../../package.json';
import { sqliteFile } from '../src/db/open';
import { readAll, useEverything } from '../test/club';
import { runCommand, FROM_SOURCE, startProcess } from '../test/process';
import { createStorage } from '../test/storage';

/** Cursors are opaque, so a later version may spell them differently. */
const withoutCursors = (name: string, value: unknown): unknown => (/cursor$/i.test(name) ? undefined : value);

const folder = path.join(import.meta.dirname, '../test/stored', version);
const { env, remove } = await createStorage(null);
const server = await startProcess(env, { program: FROM_SOURCE });
try {
  const { ada, addresses } = await useEverything(server);
  const replies = await readAll(ada, addresses);
  await rm(folder, { recursive: true, force: true });
  const { code, output } = await runCommand(['backup', folder], env);
  if (code !== 0) throw new Error(output);
  // Nearly every page is empty, so small ones keep the file small.
  new Sqlite(sqliteFile(folder)).exec('pragma page_size = 512; vacuum').close();
  await writeFile(
    path.join(folder, 'replies.json'),
    `${JSON.stringify({ token: ada.token, replies }, withoutCursors)}\n`,
  );
  console.log(`Stored ${path.relative('.', folder)}`);
} finally {
  await server.stop();
  await remove();
}
