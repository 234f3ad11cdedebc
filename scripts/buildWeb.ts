import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { expo, MOBILE_DIR } from './expo';

const dist = path.join(MOBILE_DIR, 'dist');

console.log('Building the web app (a minute or two the first time)');
expo(['export', '--platform', 'web']);

// The chart engine and the map's styles are served by us, and fetched only where a chart or map shows.
const require = createRequire(import.meta.url);
for (const asset of ['canvaskit-wasm/bin/canvaskit.wasm', 'mapbox-gl/dist/mapbox-gl.css']) {
  await copyFile(require.resolve(asset), path.join(dist, path.basename(asset)));
}

const files = await readdir(dist, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|wasm|ttf)$/.test(file))
    .map((file) => path.join(dist, file))
    .map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
);
