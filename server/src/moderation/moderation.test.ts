import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test, vi } from 'vitest';
import type { TestAthlete } from '../../test/client';
import { serverForTests } from '../../test/server';
import { comment, publish, readAll, report, uploadFiles } from '../../test/social';
import { createProgram } from '../cli/program';

const server = serverForTests();
let moderator: TestAthlete;
let critics: TestAthlete[];

beforeAll(async () => {
  moderator = await server.signInModerator();
  critics = await Promise.all([1, 2, 3].map(() => server.signIn()));
});

const reportByAll = (type: string, id: string) =>
  Promise.all(critics.map((critic) => report(critic, type, id)));
const queuedFor = async (id: string) =>
  (await readAll(moderator, '/moderation/reports')).filter(({ targetId }) => targetId === id);
const resolve = (id: string, action: string) =>
  moderator.post(`/moderation/reports/${id}/resolve`, { action });
const statusForGuest = async (path: string) => (await server.guest.get(path)).status;

test('three distinct reporters hide a post and put it in the queue', async () => {
  const post = await publish(await server.signIn());
  for (const critic of [critics[0]!, critics[0]!, critics[0]!, critics[1]!])
    await report(critic, 'post', post.id);
  expect(await statusForGuest(`/posts/${post.id}`)).toBe(200);

  await report(critics[2]!, 'post', post.id);
  for (const path of [`/posts/${post.id}`, `/p/${post.id}`, post.mediaUrl, post.thumbUrl])
    expect(await statusForGuest(path)).toBe(404);
  expect((await moderator.get(post.mediaUrl)).status).toBe(200);
  expect(await queuedFor(post.id)).toMatchObject(
    critics.map(() => ({ targetStatus: 'hidden', openReports: 3 })),
  );
});

test('Dismiss closes every report and restores it, and the same people cannot hide it again', async () => {
  const author = await server.signIn();
  const post = await publish(author);
  const [first, second] = await reportByAll('post', post.id);
  expect((await resolve(first.id, 'dismiss')).body).toMatchObject({
    status: 'dismissed',
    resolvedBy: moderator.id,
  });
  expect((await resolve(second.id, 'hide')).status).toBe(409);

  await reportByAll('post', post.id);
  expect(await queuedFor(post.id)).toEqual([]);
  await author.patch(`/posts/${post.id}`, { caption: 'Something new' });
  await reportByAll('post', post.id);
  expect(await queuedFor(post.id)).toHaveLength(3);
  expect(await statusForGuest(`/posts/${post.id}`)).toBe(200);
});

test('a hidden comment leaves the list and the count until it is restored', async () => {
  const author = await server.signIn();
  const post = await publish(author);
  const shown = async () => [
    (await readAll(author, `/posts/${post.id}/comments`)).length,
    (await author.get(`/posts/${post.id}`)).body.commentCount,
  ];
  const [first] = await reportByAll('comment', (await comment(author, post.id)).id);
  expect(await shown()).toEqual([0, 0]);
  await resolve(first.id, 'dismiss');
  expect(await shown()).toEqual([1, 1]);
});

test('reports never hide an athlete, and one who was cleared can be reported again', async () => {
  const athlete = await server.signIn();
  const [first] = await reportByAll('user', athlete.id);
  expect(await statusForGuest(`/users/${athlete.id}`)).toBe(200);
  expect((await resolve(first.id, 'hide')).status).toBe(400);
  await resolve(first.id, 'dismiss');
  expect((await report(critics[0]!, 'user', athlete.id)).status).toBe('open');
});

test('the queue shows a post as it was reported, after an edit and a deletion', async () => {
  const author = await server.signIn();
  const post = await publish(author, 'Buy my pills');
  const { id } = await report(critics[0]!, 'post', post.id);
  await author.patch(`/posts/${post.id}`, { caption: 'Nothing to see' });
  await author.patch('/me', { displayName: 'Reformed' });
  await author.delete(`/posts/${post.id}`);
  await server.runJobs();

  const { content, targetStatus } = (await moderator.get(`/moderation/reports/${id}`)).body;
  expect([content.text, content.author, targetStatus]).toEqual(['Buy my pills', post.author, 'deleted']);
  expect(await statusForGuest(content.media.mediaUrl)).toBe(200);
  expect(await statusForGuest(`${post.mediaUrl}?pass=${id}`)).toBe(404);

  await resolve(id, 'dismiss');
  for (const path of [content.media.mediaUrl, `/posts/${post.id}`])
    expect(await statusForGuest(path)).toBe(404);
  server.clock.advance(2 * 3_600_000);
  await server.runJobs();
  expect((await moderator.get(post.mediaUrl)).status).toBe(404);
});

test('the picture of a hidden post cannot be used again', async () => {
  const author = await server.signIn();
  const { id, mediaUrl } = await publish(author);
  await resolve((await report(critics[0]!, 'post', id)).id, 'hide');
  expect((await author.post('/posts', { id: randomUUID(), mediaUrl, caption: '' })).status).toBe(400);
  expect((await author.patch('/me', { avatarUrl: mediaUrl })).status).toBe(400);
});

test('a suspended athlete cannot post or comment until the command lifts it', async () => {
  const author = await server.signIn();
  const [post, other] = [await publish(author), await publish(critics[0]!)];
  await resolve((await report(critics[0]!, 'post', post.id)).id, 'suspend');
  expect(await statusForGuest(`/posts/${post.id}`)).toBe(404);
  for (const { status, body } of [
    await author.post('/posts', { id: randomUUID(), mediaUrl: post.mediaUrl, caption: '' }),
    await author.post(`/posts/${other.id}/comments`, { id: randomUUID(), text: 'Hi' }),
    await uploadFiles(author, { file: Buffer.from('x') }),
  ])
    expect([status, body.error.code]).toEqual([403, 'suspended']);
  await report(author, 'post', other.id);
  expect((await author.put(`/users/${critics[1]!.id}/block`)).status).toBe(204);

  vi.spyOn(console, 'log').mockImplementationOnce(() => {});
  await createProgram(server.env).parseAsync(['--local', 'suspension', 'lift', `@${author.handle}`], {
    from: 'user',
  });
  await comment(author, other.id);
});

test('only moderators see the queue, and a report needs a real target of someone else’s', async () => {
  const athlete = await server.signIn();
  const { id } = await report(athlete, 'user', moderator.id);
  expect((await athlete.get('/moderation/reports')).status).toBe(403);
  expect((await athlete.post(`/moderation/reports/${id}/resolve`, { action: 'suspend' })).status).toBe(403);
  const statusOf = async (targetType: string, targetId: string, details?: string) =>
    (await athlete.post('/reports', { targetType, targetId, reason: 'other', details })).status;
  expect(await statusOf('user', athlete.id)).toBe(400);
  expect(await statusOf('post', moderator.id)).toBe(404);
  expect(await statusOf('user', critics[0]!.id, 'x'.repeat(501))).toBe(400);
});

test('a block does not shield an athlete from a report', async () => {
  const [bully, victim] = [await server.signIn(), await server.signIn()];
  await bully.put(`/users/${victim.id}/block`);
  await report(victim, 'user', bully.id);
  expect(await queuedFor(bully.id)).toMatchObject([{ reporterId: victim.id, status: 'open' }]);
});
