import { setTimeout } from 'node:timers/promises';
import type { Message } from '@athlete/core/api/chat';
import type { Page } from '@athlete/core/api/envelope';
import type { Environment } from '../src/settings';
import type { Client } from '../test/client';
import { bodyOf } from '../test/club';
import { startProcess, type ServerProcess } from '../test/process';
import { createStorage } from '../test/storage';

/** A throwaway PostgreSQL that syncs to disk, shared by the drills. */
export interface Postgres {
  url: string;
  start: () => Promise<unknown>;
  stop: () => Promise<unknown>;
}

/** Runs a scenario, prints its figures, and throws if a promise was broken. */
export type Drill = (postgres: Postgres) => Promise<void>;

export function say(line: string): void {
  console.log(`  ${line}`);
}

export function engines(postgres: Postgres): [name: string, url: string | null][] {
  return [
    ['SQLite', null],
    ['PostgreSQL', postgres.url],
  ];
}

type StartServer = (env?: Environment, flags?: string[]) => Promise<ServerProcess>;

/** Gives `work` a way to start built servers on one empty database, and stops them all afterwards. */
export async function withServers(
  postgresUrl: string | null,
  work: (start: StartServer, env: Environment) => Promise<void>,
): Promise<void> {
  const storage = await createStorage(postgresUrl);
  const servers: ServerProcess[] = [];
  try {
    await work(async (env, flags) => {
      const server = await startProcess({ ...storage.env, ...env }, { flags });
      servers.push(server);
      return server;
    }, storage.env);
  } finally {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await storage.remove();
  }
}

/** Waits for a condition, and gives the milliseconds that it took. */
export async function until(what: string, isMet: () => boolean | Promise<boolean>): Promise<number> {
  const start = performance.now();
  while (!(await isMet())) {
    if (performance.now() - start > 30_000) throw new Error(`Waited 30 s in vain for ${what}.`);
    await setTimeout(20);
  }
  return Math.round(performance.now() - start);
}

export async function readPages<Item>(client: Client, address: string): Promise<Item[]> {
  const items: Item[] = [];
  const url = new URL(address, 'http://server');
  for (;;) {
    const page = bodyOf(await client.get(url.pathname + url.search)) as Page<Item>;
    items.push(...page.items);
    if (!page.nextCursor) return items;
    url.searchParams.set('cursor', page.nextCursor);
  }
}

export function readMessages(client: Client, conversationId: string, after = ''): Promise<Message[]> {
  return readPages(client, `/conversations/${conversationId}/messages?after=${after}`);
}
