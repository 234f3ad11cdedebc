import { execSync } from 'node:child_process';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const mobile = path.join(import.meta.dirname, '../mobile');
const dist = path.join(mobile, 'dist');

console.log('Building the web app (a minute or two the first time)');
execSync('npx expo export --platform web', {
  cwd: mobile,
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});

// The chart engine is served by us, not by a CDN.
await copyFile(
  createRequire(import.meta.url).resolve('canvaskit-wasm/bin/canvaskit.wasm'),
  path.join(dist, 'canvaskit.wasm'),
);

const files = await readdir(dist, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|wasm|ttf)$/.test(file))
    .map((file) => path.join(dist, file))
    .map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
);
