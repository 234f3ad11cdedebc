import { expect, test, vi } from 'vitest';
import { FROM_SOURCE, startProcess } from '../../test/process';
import { serverForTests } from '../../test/server';
import { idsOf, publish, readAll } from '../../test/social';
import { createProgram } from '../cli/program';
import { addSamples } from './addSamples';

const server = serverForTests();

test('samples fill an empty database once, are labelled, and go with one command', async () => {
  await (await startProcess(server.env, { program: FROM_SOURCE, flags: ['--local', '--samples'] })).stop();
  await addSamples(server.services);
  const posts = await readAll(server.guest, '/feed');
  expect(posts).toHaveLength(60);
  for (const { author, createdAt } of posts) {
    expect(author).toMatchObject({ isSample: true, displayName: expect.stringMatching(/^Sample /) });
    expect(Date.parse(createdAt)).toBeLessThan(Date.now());
  }
  expect(
    posts.filter(({ likeCount, commentCount }) => likeCount > 0 && commentCount > 0).length,
  ).toBeGreaterThan(40);
  for (const url of [posts[0].mediaUrl, posts[0].author.avatarUrl])
    expect((await server.guest.get(url)).status).toBe(200);

  const athlete = await server.signIn();
  const own = await publish(athlete);
  await athlete.put(`/users/${posts[0].authorId}/follow`);
  vi.spyOn(console, 'log').mockImplementationOnce(() => {});
  await createProgram(server.env).parseAsync(['--local', 'samples', 'remove'], { from: 'user' });
  await addSamples(server.services);

  expect(idsOf(await readAll(server.guest, '/feed'))).toEqual([own.id]);
  expect((await athlete.get('/me')).body.followingCount).toBe(0);
  const files = [];
  for await (const key of server.services.media.keys()) files.push(`/media/${key}`);
  expect(files.sort()).toEqual([own.mediaUrl, own.thumbUrl].sort());
}, 180_000);
