import { build } from 'esbuild';
import { createHash } from 'node:crypto';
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

const files = (await readdir(dist, { recursive: true })).filter((file) =>
  /\.(js|css|wasm|ttf|png)$/.test(file),
);

// Training must work offline. What is large, or of no use without a network, waits for its first use.
const ON_USE = /canvaskit|mapbox|StreetMap|CoachTab|Report/;
const addresses = files.map((file) => `/app/${file.replaceAll(path.sep, '/')}`).sort();
await build({
  entryPoints: [path.join(MOBILE_DIR, 'serviceWorker/index.ts')],
  outfile: path.join(dist, 'serviceWorker.js'),
  bundle: true,
  define: {
    BUILD: JSON.stringify({
      id: createHash('sha256').update(addresses.join()).digest('hex'),
      fetchedAhead: addresses.filter((address) => !ON_USE.test(address)),
      keptOnUse: addresses.filter((address) => ON_USE.test(address)),
    }),
  },
});

await Promise.all(
  files
    .filter((file) => !file.endsWith('.png'))
    .map((file) => path.join(dist, file))
    .map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
);
