// Serves on the local network with real one-time codes, beside Metro, for a development build.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { EXPO_CLI, MOBILE_DIR } from './expo';

const root = path.join(import.meta.dirname, '..');
const address = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
const url = process.env.PUBLIC_URL ?? (address && `http://${address}:${process.env.PORT ?? 3000}`);
if (!url) throw new Error('This computer is on no network. Join the same Wi-Fi as your phone.');

const children = [
  // It shares the terminal, where it shows sign-in codes unless SMTP_URL is set.
  spawn(process.execPath, ['server/dist/athlete.js', 'serve', '--samples'], {
    cwd: root,
    env: { ...process.env, HOST: '0.0.0.0', PUBLIC_URL: url },
    stdio: 'inherit',
  }),
  spawn(process.execPath, [EXPO_CLI, 'start', '--dev-client'], {
    cwd: MOBILE_DIR,
    env: { ...process.env, ATHLETE_SERVER_URL: url, EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  }),
];

for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    children.forEach((other) => other.kill());
  });
}
