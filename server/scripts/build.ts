import { readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';

const source = path.resolve(import.meta.dirname, '../src');
const outdir = path.resolve(import.meta.dirname, '../dist');
const workers = (await readdir(source, { recursive: true })).filter((file) => file.endsWith('.worker.ts'));
const piscina = path.dirname(createRequire(import.meta.url).resolve('piscina'));

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: [
    { in: path.join(source, 'main.ts'), out: 'athlete' },
    // Piscina starts its threads from a `worker.js` beside itself.
    { in: path.join(piscina, 'worker.js'), out: 'worker' },
    ...workers.map((file) => ({
      in: path.join(source, file),
      out: file.replaceAll(path.sep, '-').replace(/\.ts$/, ''),
    })),
  ],
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Native code: the first two are installed with the package, and the others are optional.
  external: ['better-sqlite3', 'sharp', '@napi-rs/nice', 'pg-native', 'bufferutil', 'utf-8-validate'],
  define: { __dirname: 'import.meta.dirname', __filename: 'import.meta.filename' },
  banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  logLevel: 'warning',
});
