import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { MAX_PHOTO_BYTES } from '@athlete/core/api/media';
import { isBlurhashValid } from 'blurhash';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { plainPhoto, publish, uploadFiles, uploadPhoto } from '../../test/social';

const server = serverForTests();
const video = (name: string) => readFile(new URL(`../../test/videos/${name}`, import.meta.url));
const download = async (url: string): Promise<Buffer> => (await server.guest.get(url)).body;
const isStored = async (url: string) =>
  (await server.services.media.size(url.replace('/media/', ''))) !== null;

describe('a photo', () => {
  test('comes back upright, in two sizes, without its location', async () => {
    const file = await plainPhoto(3_000, 2_000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Artist: 'Home street' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 28/1' },
      })
      .jpeg()
      .toBuffer();
    expect(file.includes('Home street')).toBe(true);

    const { body } = await uploadFiles(await server.signIn(), { file });
    expect(body).toMatchObject({ mediaType: 'photo', durationSec: null, width: 1_440, height: 2_160 });
    expect(isBlurhashValid(body.blurhash).result).toBe(true);
    for (const [url, size] of [
      [body.mediaUrl, [1_440, 2_160]],
      [body.thumbUrl, [480, 720]],
    ]) {
      const { width, height, exif, xmp, iptc, orientation } = await sharp(await download(url)).metadata();
      expect([width, height]).toEqual(size);
      expect(exif ?? xmp ?? iptc ?? orientation).toBeUndefined();
    }
  });

  test.each(['png', 'webp', 'gif', 'avif'] as const)('may be %s', async (format) => {
    const { body } = await uploadFiles(await server.signIn(), {
      file: await plainPhoto().toFormat(format).toBuffer(),
    });
    expect((await server.guest.get(body.mediaUrl)).headers.get('content-type')).toBe('image/jpeg');
  });
});

describe('a video', () => {
  test.each([
    ['located.mp4', 'video/mp4', 64, 96],
    ['located.mov', 'video/mp4', 96, 64],
    ['located.webm', 'video/webm', 96, 64],
  ])('%s keeps its picture, sound and rotation and loses its location', async (name, type, width, height) => {
    const file = await video(name);
    expect(file.includes('Home street')).toBe(true);
    const { body } = await uploadFiles(await server.signIn(), { file });
    expect(body).toMatchObject({ mediaType: 'video', durationSec: 2, width, height });

    const served = await server.guest.get(body.mediaUrl);
    expect(served.headers.get('content-type')).toBe(type);
    for (const trace of ['Home street', '48.8577', 'loci', 'ISO6709'])
      expect(served.body.includes(trace)).toBe(false);
    const input = new Input({ source: new BufferSource(served.body), formats: ALL_FORMATS });
    expect((await input.getTracks()).map((track) => track.type)).toEqual(['video', 'audio']);
    expect(await (await input.getPrimaryVideoTrack())!.getDisplayWidth()).toBe(width);
    expect((await sharp(await download(body.thumbUrl)).metadata()).format).toBe('jpeg');
  });

  test('may last 60 seconds and no more, and takes its poster as its thumbnail', async () => {
    const athlete = await server.signIn();
    const poster = await plainPhoto(77, 55).png().toBuffer();
    const { body } = await uploadFiles(athlete, { poster, file: await video('60-seconds.mp4') });
    expect(body.durationSec).toBe(60);
    expect((await sharp(await download(body.thumbUrl)).metadata()).width).toBe(77);
    const refused = await uploadFiles(athlete, { file: await video('61-seconds.mp4') });
    expect([refused.status, refused.body.error.code]).toEqual([422, 'video_too_long']);
  });

  test('is served in ranges', async () => {
    const { mediaUrl } = (await uploadFiles(await server.signIn(), { file: await video('located.mp4') }))
      .body;
    const whole = await download(mediaUrl);
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, whole.length - 1],
      ['-10', whole.length - 10, whole.length - 1],
    ] as const) {
      const part = await server.guest.get(mediaUrl, { range: `bytes=${range}` });
      expect([part.status, part.headers.get('content-range')]).toEqual([
        206,
        `bytes ${start}-${end}/${whole.length}`,
      ]);
      expect(part.body).toEqual(whole.subarray(start, end + 1));
    }
    expect((await server.guest.get(mediaUrl, { range: `bytes=${whole.length}-` })).status).toBe(416);
  });
});

test('what cannot be used is refused, and leaves nothing behind', async () => {
  const athlete = await server.signIn();
  const jpeg = await plainPhoto(400, 300).jpeg().toBuffer();
  const refusals: [number, Record<string, Buffer>][] = [
    [422, { file: Buffer.alloc(0) }],
    [422, { file: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') }],
    [422, { file: jpeg.subarray(0, 200) }],
    [422, { file: (await video('located.mp4')).subarray(0, 900) }],
    [422, { file: await video('located.mp4'), poster: Buffer.from('text') }],
    [413, { file: Buffer.concat([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)]) }],
    [400, { poster: jpeg }],
    [400, { photo: jpeg }],
  ];
  for (const [status, files] of refusals) expect((await uploadFiles(athlete, files)).status).toBe(status);
  expect((await athlete.post('/media', { file: 'x' })).status).toBe(400);
  expect(await readdir(server.services.scratchDir)).toEqual([]);
  expect(
    await server.db.selectFrom('media').select('id').where('ownerId', '=', athlete.id).execute(),
  ).toEqual([]);
  for (const key of ['..%2Fathlete.sqlite', `${randomUUID()}.jpg`, '%00'])
    expect((await server.guest.get(`/media/${key}`)).status).toBe(404);
});

test('an upload that is cut off midway leaves nothing behind', async () => {
  const { token } = await server.signIn();
  const scratch = async () => (await readdir(server.services.scratchDir, { recursive: true })).length;
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=cut' },
  }).on('error', () => {});
  upload.write(
    `--cut\r\ncontent-disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n${'x'.repeat(9_999)}`,
  );
  await expect.poll(scratch, { timeout: 20_000 }).toBe(2);
  upload.destroy();
  await expect.poll(scratch, { timeout: 20_000 }).toBe(0);
});

test('an avatar is a photo of one’s own, and the one it replaces stops being served', async () => {
  const [athlete, other] = [await server.signIn(), await server.signIn()];
  const clip = (await uploadFiles(athlete, { file: await video('located.mp4') })).body;
  for (const avatarUrl of ['https://example.com/me.jpg', (await uploadPhoto(other)).mediaUrl, clip.mediaUrl])
    expect((await athlete.patch('/me', { avatarUrl })).status).toBe(400);

  const [first, second] = [await uploadPhoto(athlete), await uploadPhoto(athlete)];
  await athlete.patch('/me', { avatarUrl: first.mediaUrl });
  await athlete.patch('/me', { avatarUrl: second.thumbUrl });
  expect((await other.get(`/users/${athlete.id}`)).body.avatarUrl).toBe(second.thumbUrl);
  expect((await other.get(first.mediaUrl)).status).toBe(404);
  await server.runJobs();
  expect([await isStored(first.mediaUrl), await isStored(second.thumbUrl)]).toEqual([false, true]);
});

test('the clean-up removes a deleted post’s files, and an unused upload after a day', async () => {
  const athlete = await server.signIn();
  const [unused, kept, deleted] = [
    await uploadPhoto(athlete),
    await publish(athlete),
    await publish(athlete),
  ];
  const twin = await publish(athlete, 'Same picture', kept.mediaUrl);
  for (const { id } of [deleted, twin]) await athlete.delete(`/posts/${id}`);
  const stored = () => Promise.all([unused, kept, deleted].map(({ thumbUrl }) => isStored(thumbUrl)));

  await server.runJobs();
  expect(await stored()).toEqual([true, true, false]);
  server.clock.advance(25 * 3_600_000);
  await server.runJobs();
  expect(await stored()).toEqual([false, true, false]);
  expect((await server.guest.get(kept.mediaUrl)).status).toBe(200);
});
