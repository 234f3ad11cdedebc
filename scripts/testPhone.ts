import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { startTrialServer } from './trialServer';

// Runs the phone's Jest tests against a real server. Arguments go to Jest.
const server = await startTrialServer();
const jest = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('jest/bin/jest'), ...process.argv.slice(2)],
  {
    cwd: path.join(import.meta.dirname, '../mobile'),
    env: { ...process.env, ATHLETE_SERVER_URL: server.url, ATHLETE_DATA_DIR: server.dataDir },
    stdio: 'inherit',
  },
);
const [code] = (await once(jest, 'exit')) as [number | null];
await server.stop();
process.exitCode = code ?? 1;
