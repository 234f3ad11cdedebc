import { build } from 'esbuild';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { MOBILE_DIR } from './expo';

const folder = path.join(MOBILE_DIR, 'src/device');

async function exportsOf(file: string) {
  const { metafile } = await build({
    entryPoints: [path.join(folder, file)],
    format: 'esm',
    metafile: true,
    write: false,
  });
  return Object.values(metafile.outputs)[0]!.exports.sort();
}

// The type checker sees only the phone's file.
test.each(readdirSync(folder).filter((file) => /\.web\.tsx?$/.test(file)))(
  '%s exports what its twin on the phone does',
  async (twin) => {
    expect(await exportsOf(twin)).toEqual(await exportsOf(twin.replace('.web', '')));
  },
);
