import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { webAppRoutes } from './routes';

const SCRIPT = `entry-${'0123456789abcdef'.repeat(2)}.js`;
const folder = await mkdtemp(path.join(tmpdir(), 'athlete-web-'));
const root = path.join(folder, 'dist');
await mkdir(root);
await writeFile(path.join(folder, 'private.txt'), 'private');
await writeFile(path.join(root, 'index.html'), '<p>The app</p>');
await writeFile(path.join(root, SCRIPT), 'start()');
await writeFile(path.join(root, `${SCRIPT}.br`), brotliCompressSync('start()'));
afterAll(() => rm(folder, { recursive: true }));

const server = serverForTests({ routes: [webAppRoutes(root)] });

test('/ leads to the app, and any screen’s address gives its page, never from a cache', async () => {
  expect((await server.guest.get('/')).headers.get('location')).toBe('/app/');
  for (const address of ['/app/', '/app/train/log']) {
    const { body, headers } = await server.guest.get(address);
    expect([body, headers.get('cache-control')]).toEqual(['<p>The app</p>', 'no-cache']);
  }
});

test('a hashed file comes compressed and is cached for good', async () => {
  const { body, headers } = await server.guest.get(`/app/${SCRIPT}`, { 'accept-encoding': 'br' });
  expect(String(body)).toBe('start()');
  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toContain('immutable');
});

test.each([`old-${SCRIPT}`, '..%2Fprivate.txt', 'a%00.js', `${'a'.repeat(300)}.js`])(
  'a file that the app lacks is an error that nobody caches (%#)',
  async (file) => {
    const { status, headers } = await server.guest.get(`/app/${file}`);
    expect([400, 404]).toContain(status);
    expect(headers.get('cache-control')).toBe('no-store');
  },
);
