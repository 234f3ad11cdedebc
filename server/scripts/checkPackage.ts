// Installs the last commit outside the checkout, from a tarball and from a git URL, and tries each installation.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { aPhotoForm, bodyOf } from '../test/club';
import { startProcess } from '../test/process';

const BUILD_TOOLS = ['expo', 'react-native', 'metro', 'typescript', 'esbuild', 'tsx'];
const root = path.resolve(import.meta.dirname, '../..');
const scratch = await mkdtemp(path.join(tmpdir(), 'athlete-package-'));

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();
}

const sources: Record<string, () => string> = {
  tarball: () => path.join(scratch, npm(root, 'pack', '--silent', '--pack-destination', scratch)),
  git: () => `git+${pathToFileURL(root).href}`,
};

async function check(name: string, source: string): Promise<void> {
  const folder = path.join(scratch, name);
  await mkdir(folder);
  await writeFile(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', source);
  const modules = path.join(folder, 'node_modules');
  assert.deepEqual(
    BUILD_TOOLS.filter((tool) => existsSync(path.join(modules, tool))),
    [],
  );

  const program = [await realpath(path.join(modules, '.bin/athlete'))];
  const server = await startProcess({ DATA_DIR: path.join(folder, 'data') }, { program });
  try {
    const page = String(bodyOf(await server.guest.get('/app/')));
    bodyOf(await server.guest.get(/<script src="([^"]+)"/.exec(page)?.[1] ?? '/no-script'));
    const athlete = await server.signIn('runner');
    bodyOf(await athlete.post('/media', await aPhotoForm()));
    // A video goes through a worker thread.
    const form = new FormData();
    form.set('file', await openAsBlob(path.join(root, 'server/test/videos/located.mp4')));
    bodyOf(await athlete.post('/media', form));
  } finally {
    await server.stop();
  }
  console.log(`${name}: the API and the web app run, and no build tool was installed`);
}

try {
  const named = process.argv.slice(2);
  for (const [name, source] of Object.entries(sources)) {
    if (named.length === 0 || named.includes(name)) await check(name, source());
  }
} finally {
  await rm(scratch, { recursive: true, force: true });
}
