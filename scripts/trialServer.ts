import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BUILT, runCommand, startProcess } from '../server/test/process';

export interface TrialServer {
  url: string;
  dataDir: string;
  /** Runs another `athlete` command on the same database. */
  run: (...args: string[]) => Promise<{ code: number | null; output: string }>;
  stop: () => Promise<void>;
}

/** Runs the built `athlete serve --local` on a free port, with a database that is deleted when it stops. */
export async function startTrialServer({ samples = false } = {}): Promise<TrialServer> {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'athlete-')) };
  const server = await startProcess(env, { flags: samples ? ['--local', '--samples'] : ['--local'] });
  return {
    url: server.url,
    dataDir: env.DATA_DIR,
    run: (...args) => runCommand(args, env, BUILT),
    stop: async () => {
      await server.stop();
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
