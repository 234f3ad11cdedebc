import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { freePort } from '../../test/freePort';
import { startSeaweed } from '../../test/seaweed';
import { serverForTests, startServer, type TestServer } from '../../test/server';

function behavesAsAStore(server: TestServer) {
  async function keys() {
    const found = [];
    for await (const key of server.services.media.keys()) found.push(key);
    return found.sort();
  }

  test('stores, measures, reads in part, lists and removes', async () => {
    const { media, scratchDir } = server.services;
    const video = randomBytes(3_000_000);
    await writeFile(path.join(scratchDir, 'upload'), video);
    await media.put('a.mp4', { path: path.join(scratchDir, 'upload') });
    await media.put('b.jpg', Buffer.from('picture'));

    expect([await media.size('a.mp4'), await media.size('b.jpg')]).toEqual([video.length, 7]);
    expect((await buffer((await media.read('a.mp4'))!)).equals(video)).toBe(true);
    expect(await buffer((await media.read('a.mp4', { start: 10, end: 19 }))!)).toEqual(
      video.subarray(10, 20),
    );
    expect(await keys()).toEqual(['a.mp4', 'b.jpg']);

    for (const key of ['a.mp4', 'a.mp4', 'b.jpg']) await media.remove(key);
    expect([await media.size('a.mp4'), await media.read('a.mp4'), await keys()]).toEqual([null, null, []]);
  });

  test('lists more keys than one reply of S3 holds', async () => {
    const names = Array.from({ length: 1_010 }, (_, index) => `${10_000 + index}.jpg`);
    for (let from = 0; from < names.length; from += 50) {
      await Promise.all(
        names.slice(from, from + 50).map((key) => server.services.media.put(key, Buffer.from(key))),
      );
    }
    expect(await keys()).toEqual(names);
  });

  test('refuses a key that is a path', async () => {
    await expect(server.services.media.read('../athlete.sqlite')).rejects.toThrow('Not a media key');
  });
}

describe('on disk', () => behavesAsAStore(serverForTests()));

describe.runIf(process.env.TEST_SEAWEEDFS)('on SeaweedFS', () => {
  const env = {};
  let seaweed: Awaited<ReturnType<typeof startSeaweed>>;
  beforeAll(async () => {
    seaweed = await startSeaweed(process.env.TEST_SEAWEEDFS!);
    Object.assign(env, seaweed.env);
  }, 180_000);
  afterAll(() => seaweed?.remove());
  behavesAsAStore(serverForTests({ env }));

  test.each([{ S3_BUCKET: 'misspelt' }, { S3_SECRET_ACCESS_KEY: 'wrong' }])(
    '%o stops the server from starting',
    async (mistake) => {
      await expect(startServer({ env: { ...env, ...mistake } })).rejects.toThrow('Check the S3_ settings');
    },
  );

  test('a store that is down does not, and gives a 503', async () => {
    const server = await startServer({
      env: { ...env, S3_ENDPOINT: `http://127.0.0.1:${await freePort()}` },
    });
    await expect(server.services.media.size('a.jpg')).rejects.toMatchObject({ status: 503 });
    await server.close();
  });
});
