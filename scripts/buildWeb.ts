import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo, MOBILE_DIR } from './expo';

const dist = path.join(MOBILE_DIR, 'dist');

console.log('Building the web app (a minute or two the first time)');
expo(['export', '--platform', 'web']);

// Expo puts whatever two lazy screens share into one script, and has the page wait for it. Feed needs none
// of it, so the page only names it, for mobile/src/device/sharedScript.web.ts to load.
const SHARED_SCRIPT = /<script src="([^"]*__common-[^"]*)" defer><\/script>/;
const pageFile = path.join(dist, 'index.html');
const page = await readFile(pageFile, 'utf8');
await writeFile(pageFile, page.replace(SHARED_SCRIPT, '<meta name="shared-script" content="$1">'));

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

// Brotli is a fifth smaller, but browsers accept it only over HTTPS, and it is slow on the largest files.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
async function precompress(file: string): Promise<void> {
  const source = path.join(dist, file);
  const bytes = await readFile(source);
  await writeFile(`${source}.gz`, await promisify(gzip)(bytes));
  if (!ON_USE.test(file)) await writeFile(`${source}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}
await Promise.all(files.filter((file) => !file.endsWith('.png')).map(precompress));
