import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { comment, publish, uploadFiles } from '../../test/social';
import { seededDice } from '../samples/dice';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = serverForTests({
  env: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_FINGERPRINTS: FINGERPRINT },
});

test('a post’s page has preview tags, the media, the words and both ways in', async () => {
  const athlete = await server.signIn();
  const post = await publish(athlete, 'Hill repeats');
  await comment(athlete, post.id, 'Six of them');
  const { headers, body } = await server.guest.get(`/p/${post.id}`);
  expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
  for (const part of [
    `property="og:image" content="${server.url}${post.mediaUrl}"`,
    'property="og:description" content="Hill repeats"',
    `src="${post.mediaUrl}"`,
    '>Six of them<',
    `href="/app/p/${post.id}"`,
    `href="athlete://p/${post.id}"`,
  ])
    expect(body).toContain(part);
  expect((await server.guest.get(`/u/${athlete.handle.toUpperCase()}`)).body).toContain(
    `src="${post.thumbUrl}"`,
  );
});

test('a video’s page plays it, and previews its poster', async () => {
  const athlete = await server.signIn();
  const file = await readFile(new URL('../../test/videos/located.mp4', import.meta.url));
  const post = await publish(athlete, '', (await uploadFiles(athlete, { file })).body.mediaUrl);
  const { body } = await server.guest.get(`/p/${post.id}`);
  expect(body).toContain('<video');
  expect(body).toContain(`property="og:image" content="${server.url}${post.thumbUrl}"`);
});

test('what athletes type stays text', async () => {
  const markup = `"'><script>alert(1)</script>`;
  const athlete = await server.signIn();
  await athlete.patch('/me', { displayName: markup, sport: markup });
  const post = await publish(athlete, markup);
  await comment(athlete, post.id, markup);
  for (const path of [`/p/${post.id}`, `/u/${athlete.handle}`]) {
    const { body } = await server.guest.get(path);
    expect(body).toContain('&quot;&#39;&gt;&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(body).not.toContain('<script');
  }
});

test('the heaviest pages weigh under 15 kB gzipped', async () => {
  const dice = seededDice(1);
  const noise = (length: number) =>
    String.fromCodePoint(...Array.from({ length }, () => dice.between(0x20000, 0x2a6df)));
  const athlete = await server.signIn();
  const post = await publish(athlete, noise(2_200));
  for (let count = 0; count < 20; count++) {
    await comment(athlete, post.id, noise(500));
    await publish(athlete, noise(2_200), post.mediaUrl);
  }
  for (const path of [`/p/${post.id}`, `/u/${athlete.handle}`])
    expect(gzipSync((await server.guest.get(path)).body).length).toBeLessThan(15_000);
});

test('a dead or cut-off link gets a page that says so', async () => {
  for (const path of [`/p/${randomUUID()}`, '/p/1b9d6bcd-bbfd', '/u/nobody_here']) {
    const { status, body } = await server.guest.get(path);
    expect(status).toBe(404);
    expect(body).toContain('<h1>Not available</h1>');
  }
});

test('the link files name the phone app', async () => {
  expect((await server.guest.get('/.well-known/apple-app-site-association')).body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.athletesocial.fitness'], components: [{ '/': '/p/*' }, { '/': '/u/*' }] },
  ]);
  expect((await server.guest.get('/.well-known/assetlinks.json')).body).toMatchObject([
    { target: { package_name: 'com.athletesocial.fitness', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
