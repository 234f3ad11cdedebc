import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface TrialServer {
  url: string;
  stop: () => Promise<void>;
}

/** Runs the built `athlete serve --local` on a free port, with a database that is deleted when it stops. */
export async function startTrialServer({ samples = false } = {}): Promise<TrialServer> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'athlete-'));
  const command = path.join(import.meta.dirname, '../server/dist/athlete.js');
  const child = spawn(process.execPath, [command, 'serve', '--local', ...(samples ? ['--samples'] : [])], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    exited.then(
      () => reject(new Error('The server stopped before it was ready. Has it been built?')),
      reject,
    );
  });
  return {
    url,
    stop: async () => {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true });
    },
  };
}
