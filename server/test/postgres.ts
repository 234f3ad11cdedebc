import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function findProgram(name: string) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return (
    versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin', name)).findLast(existsSync) ?? name
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway PostgreSQL server on loopback. Tests skip its disk syncs; drills and benchmarks keep them. */
export async function startPostgres({ durable = false } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'athlete-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(findProgram(program), ['-D', path.join(folder, 'data'), ...args], {
      ...user,
      cwd: folder,
    });
  const flags = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=200 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', flags, 'start');
  /** Stops it as a crash would. */
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await run('initdb', '-U', 'athlete', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://athlete@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop().finally(() => rm(folder, { recursive: true, force: true }));
    },
  };
}
