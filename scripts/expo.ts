import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const MOBILE_DIR = path.join(import.meta.dirname, '../mobile');
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line with no telemetry and no call to Expo's servers, and returns what it printed. */
export function expo(args: string[], env: NodeJS.ProcessEnv = {}): string {
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: MOBILE_DIR,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}
