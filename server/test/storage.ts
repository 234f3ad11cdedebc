import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}

/** An empty data folder, and an empty database on the PostgreSQL server if there is one. Null means SQLite. */
export async function createStorage(postgresUrl: string | null = process.env.TEST_DATABASE_URL ?? null) {
  const folder = await mkdtemp(path.join(tmpdir(), 'athlete-test-'));
  const database = postgresUrl ? await createDatabase(postgresUrl) : undefined;
  return {
    env: { DATA_DIR: folder, DATABASE_URL: database?.url },
    remove: async () => {
      await database?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
