import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { comment, idsOf, publish, readAll } from '../../test/social';

const server = serverForTests();

describe('profiles', () => {
  test('are found by id or by handle in any case, and hold nothing private', async () => {
    const athlete = await server.signIn('Miler');
    await publish(athlete);
    for (const key of [athlete.id, 'miler', 'MILER', '@Miler']) {
      expect((await server.guest.get(`/users/${key}`)).body).toEqual({
        id: athlete.id,
        handle: 'Miler',
        displayName: 'Miler',
        avatarUrl: null,
        isSample: false,
        sport: null,
        followerCount: 0,
        followingCount: 0,
        postCount: 1,
        followedByMe: false,
        createdAt: '2026-06-17T12:00:00.000Z',
      });
    }
    expect((await server.guest.get('/users/nobody_here')).status).toBe(404);
    expect((await server.guest.get('/users/a%00b')).status).toBe(400);
  });
});

describe('search', () => {
  const handlesFor = async (prefix: string) =>
    (await readAll(server.guest, `/search?prefix=${encodeURIComponent(prefix)}`)).map(({ handle }) => handle);

  test('takes every character literally, ignoring case and a leading @', async () => {
    for (const handle of ['a_b', 'A_Bee', 'axb', 'ba_b']) await server.signIn(handle);
    expect(await handlesFor('a_b')).toEqual(['a_b', 'A_Bee']);
    expect(await handlesFor(' @A_BE ')).toEqual(['A_Bee']);
    expect(await handlesFor('b')).toEqual(['ba_b']);
    for (const prefix of ['%', 'a%', '_', '', '@', "a' or 1=1 --", '🏃'])
      expect(await handlesFor(prefix)).toEqual([]);
  });

  test('pages through many matches', async () => {
    const handles = Array.from({ length: 23 }, (_, index) => `club${index}`);
    for (const handle of handles) await server.signIn(handle);
    expect(await handlesFor('club')).toEqual(handles.toSorted());
  });
});

describe('following', () => {
  test('counts once however often it is sent', async () => {
    const [fan, star] = [await server.signIn(), await server.signIn()];
    await fan.put(`/users/${star.id}/follow`);
    expect((await fan.put(`/users/${star.id}/follow`)).body).toMatchObject({
      followedByMe: true,
      followerCount: 1,
    });
    expect((await fan.get('/me')).body.followingCount).toBe(1);
    await fan.delete(`/users/${star.id}/follow`);
    expect((await fan.delete(`/users/${star.id}/follow`)).body).toMatchObject({
      followedByMe: false,
      followerCount: 0,
    });
  });

  test('and blocking refuse oneself and nobody', async () => {
    const athlete = await server.signIn();
    for (const action of ['follow', 'block']) {
      expect((await athlete.put(`/users/${athlete.id}/${action}`)).status).toBe(400);
      expect((await athlete.put(`/users/${randomUUID()}/${action}`)).status).toBe(404);
    }
  });
});

describe('blocking', () => {
  test('ends both follows and hides everything both ways, until it is lifted', async () => {
    const [a, b, bystander] = [
      await server.signIn('blocker'),
      await server.signIn('blocked'),
      await server.signIn(),
    ];
    const neutral = await publish(bystander);
    const sides = [];
    for (const [viewer, other] of [
      [a, b],
      [b, a],
    ] as const) {
      await viewer.put(`/users/${other.id}/follow`);
      sides.push({ viewer, other, post: await publish(other), remark: await comment(other, neutral.id) });
    }

    expect((await a.put(`/users/${b.id}/block`)).status).toBe(204);
    for (const { viewer, other, post, remark } of sides) {
      expect((await viewer.get('/me')).body).toMatchObject({ followerCount: 0, followingCount: 0 });
      for (const segment of ['explore', 'following'])
        expect(idsOf(await readAll(viewer, `/feed?segment=${segment}`))).not.toContain(post.id);
      expect(idsOf(await readAll(viewer, `/posts/${neutral.id}/comments`))).not.toContain(remark.id);
      expect(idsOf(await readAll(viewer, '/search?prefix=block'))).toEqual([viewer.id]);
      const refused = [
        ...[
          `/users/${other.id}`,
          `/users/${other.id}/posts`,
          `/u/${other.handle}`,
          `/posts/${post.id}`,
          `/posts/${post.id}/comments`,
          `/p/${post.id}`,
          post.mediaUrl,
        ].map((path) => viewer.get(path)),
        viewer.put(`/users/${other.id}/follow`),
        viewer.put(`/posts/${post.id}/like`),
        viewer.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: 'Hello?' }),
      ];
      for (const reply of await Promise.all(refused)) expect(reply.status).toBe(404);
      expect((await bystander.get(`/posts/${post.id}`)).status).toBe(200);
    }
    expect(idsOf(await readAll(a, '/me/blocks'))).toEqual([b.id]);
    expect(await readAll(b, '/me/blocks')).toEqual([]);

    await b.delete(`/users/${a.id}/block`);
    expect((await b.get(`/users/${a.id}`)).status).toBe(404);
    await a.delete(`/users/${b.id}/block`);
    expect((await b.get(`/users/${a.id}`)).body).toMatchObject({ followedByMe: false, followerCount: 0 });
  });

  test('can be returned, and then outlasts the first block', async () => {
    const [a, b] = [await server.signIn(), await server.signIn()];
    await a.put(`/users/${b.id}/block`);
    expect((await b.put(`/users/${a.id}/block`)).status).toBe(204);
    await a.delete(`/users/${b.id}/block`);
    expect((await a.get(`/users/${b.id}`)).status).toBe(404);
  });
});
