import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { serverForTests, startServer } from '../../test/server';
import { comment, publish, readAll, report, uploadPhoto } from '../../test/social';

const server = serverForTests();

/** The tables in which any row mentions `text`. */
async function tablesMentioning(text: string) {
  const names = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(server.db);
    if (JSON.stringify(rows).includes(text)) names.push(name);
  }
  return names.sort();
}

test('deleting hides everything at once and frees the e-mail and the handle', async () => {
  const [leaver, friend] = [await server.signIn('leaver'), await server.signIn()];
  const [own, theirs] = [await publish(leaver), await publish(friend)];
  await comment(leaver, theirs.id);
  await friend.put(`/users/${leaver.id}/follow`);

  expect((await leaver.delete('/me')).status).toBe(204);
  expect((await leaver.get('/me')).status).toBe(401);
  for (const path of [`/users/${leaver.id}`, '/u/leaver', `/posts/${own.id}`, own.mediaUrl])
    expect((await friend.get(path)).status).toBe(404);
  expect(await readAll(friend, '/feed?segment=following')).toMatchObject([{ id: theirs.id }]);
  expect(await readAll(friend, `/posts/${theirs.id}/comments`)).toEqual([]);

  expect((await server.guest.post('/auth/verify', { email: leaver.email, code: '000000' })).body.isNew).toBe(
    true,
  );
  const fresh = await server.signIn('leaver');
  expect(fresh.id).not.toBe(leaver.id);
  expect((await friend.get('/users/leaver')).body).toMatchObject({
    id: fresh.id,
    postCount: 0,
    followerCount: 0,
  });
});

test('the purge survives a failure and a restart, and leaves only the emptied user', async () => {
  const [leaver, friend, foe] = [
    await server.signIn('gone_for_good'),
    await server.signIn(),
    await server.signIn(),
  ];
  const [own, theirs, avatar, unused] = [
    await publish(leaver),
    await publish(friend),
    await uploadPhoto(leaver),
    await uploadPhoto(leaver),
  ];
  await leaver.patch('/me', { avatarUrl: avatar.thumbUrl, sport: 'Fell running' });
  await leaver.put(`/posts/${theirs.id}/like`);
  await comment(leaver, theirs.id);
  await comment(friend, own.id);
  await leaver.put(`/users/${friend.id}/follow`);
  await friend.put(`/users/${leaver.id}/follow`);
  await report(leaver, 'user', foe.id);
  await report(foe, 'post', own.id);
  await leaver.put(`/users/${foe.id}/block`);
  await leaver.delete('/me');

  vi.spyOn(server.services.media, 'remove').mockRejectedValueOnce(new Error('The store is down'));
  await server.runJobs();
  const restarted = await startServer({ beside: server });
  await restarted.runJobs().finally(() => restarted.close());

  expect(await tablesMentioning(leaver.id)).toEqual(['users']);
  for (const trace of ['gone_for_good', 'Fell running', own.id])
    expect(await tablesMentioning(trace)).toEqual([]);
  for (const url of [own, avatar, unused].flatMap(({ mediaUrl, thumbUrl }) => [mediaUrl, thumbUrl]))
    expect(await server.services.media.size(url.replace('/media/', ''))).toBeNull();
  expect((await friend.get(`/posts/${theirs.id}`)).body).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect((await friend.get('/me')).body).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test('content that only deleted accounts reported does not stay hidden unreviewed', async () => {
  const post = await publish(await server.signIn());
  const critics = await Promise.all([1, 2, 3].map(() => server.signIn()));
  for (const critic of critics) await report(critic, 'post', post.id);
  const statuses = [];
  for (const critic of critics) {
    await critic.delete('/me');
    await server.runJobs();
    statuses.push((await server.guest.get(`/posts/${post.id}`)).status);
  }
  expect(statuses).toEqual([404, 404, 200]);
});
