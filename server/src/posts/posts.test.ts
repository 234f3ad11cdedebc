import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { comment, idsOf, publish, readAll, uploadPhoto } from '../../test/social';

const server = serverForTests();

describe('a post', () => {
  test('reaches a guest with all that its card shows', async () => {
    const author = await server.signIn();
    const media = await uploadPhoto(author);
    const { id, createdAt } = await publish(author, '<script>alert(1)</script>', media.mediaUrl);
    expect((await server.guest.get('/feed?segment=explore')).body.items[0]).toEqual({
      ...media,
      id,
      createdAt,
      authorId: author.id,
      author: {
        id: author.id,
        handle: author.handle,
        displayName: author.handle,
        avatarUrl: null,
        isSample: false,
      },
      caption: '<script>alert(1)</script>',
      likeCount: 0,
      commentCount: 0,
      likedByMe: false,
      status: 'published',
    });
  });

  test('is published once however often it is sent, and not again after it is deleted', async () => {
    const [author, other] = [await server.signIn(), await server.signIn()];
    const draft = { id: randomUUID(), mediaUrl: (await uploadPhoto(author)).mediaUrl, caption: 'Once' };
    const replies = await Promise.all([1, 2, 3].map(() => author.post('/posts', draft)));
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(idsOf(await readAll(other, `/users/${author.id}/posts`))).toEqual([draft.id]);
    expect((await other.post('/posts', draft)).status).toBe(409);

    await author.delete(`/posts/${draft.id}`);
    expect((await author.post('/posts', draft)).status).toBe(404);
    expect((await other.get(`/users/${author.id}`)).body.postCount).toBe(0);
  });

  test('takes only an upload of its author’s', async () => {
    const [author, other] = [await server.signIn(), await server.signIn()];
    const own = (await uploadPhoto(author)).mediaUrl;
    for (const mediaUrl of [
      (await uploadPhoto(other)).mediaUrl,
      `${own}/../x`,
      'https://example.com/a.jpg',
      '',
    ]) {
      const { status, body } = await author.post('/posts', { id: randomUUID(), mediaUrl, caption: '' });
      expect([status, body.error.field]).toEqual([400, 'mediaUrl']);
    }
  });

  test('is edited and deleted by its author alone, and an edit keeps its date', async () => {
    const [author, other] = [await server.signIn(), await server.signIn()];
    const post = await publish(author);
    const path = `/posts/${post.id}`;
    expect((await other.patch(path, { caption: 'Mine' })).status).toBe(403);
    expect((await other.delete(path)).status).toBe(403);

    server.clock.advance(60_000);
    const caption = '🏃'.repeat(2_200);
    expect((await author.patch(path, { caption: `${caption}!` })).status).toBe(400);
    await author.patch(path, { caption });
    expect((await other.get(path)).body).toEqual({ ...post, caption });

    expect((await author.delete(path)).status).toBe(204);
    expect((await author.delete(path)).status).toBe(204);
    for (const gone of [path, `${path}/comments`, post.mediaUrl, post.thumbUrl])
      expect((await author.get(gone)).status).toBe(404);
  });

  test('counts one like from each athlete and none from a guest', async () => {
    const [author, fan] = [await server.signIn(), await server.signIn()];
    const path = `/posts/${(await publish(author)).id}`;
    expect((await server.guest.put(`${path}/like`)).status).toBe(401);
    await fan.put(`${path}/like`);
    expect((await fan.put(`${path}/like`)).body).toEqual({ likeCount: 1, likedByMe: true });
    expect((await author.get(path)).body).toMatchObject({ likeCount: 1, likedByMe: false });
    await fan.delete(`${path}/like`);
    expect((await fan.delete(`${path}/like`)).body).toEqual({ likeCount: 0, likedByMe: false });
  });
});

describe('comments', () => {
  test('are listed oldest first across pages', async () => {
    const athlete = await server.signIn();
    const post = await publish(athlete);
    const written = [];
    for (let count = 0; count < 25; count++) written.push(await comment(athlete, post.id, `Lap ${count}`));
    expect(await readAll(server.guest, `/posts/${post.id}/comments`)).toEqual(written);
  });

  test('hold 1 to 500 characters, an emoji being one', async () => {
    const athlete = await server.signIn();
    const path = `/posts/${(await publish(athlete)).id}/comments`;
    const statusOf = async (text: string) => (await athlete.post(path, { id: randomUUID(), text })).status;
    expect(await statusOf('💪'.repeat(500))).toBe(201);
    for (const text of ['a'.repeat(501), '  ', 'a\0b']) expect(await statusOf(text)).toBe(400);
  });

  test('are added once, and deleted only by their author', async () => {
    const [author, fan] = [await server.signIn(), await server.signIn()];
    const post = await publish(author);
    const count = async () => (await author.get(`/posts/${post.id}`)).body.commentCount;
    const remark = { id: randomUUID(), text: 'Fast!' };
    await Promise.all([1, 2].map(() => fan.post(`/posts/${post.id}/comments`, remark)));
    expect(await count()).toBe(1);
    expect((await author.post(`/posts/${post.id}/comments`, remark)).status).toBe(409);
    expect((await author.delete(`/comments/${remark.id}`)).status).toBe(403);

    await Promise.all([1, 2].map(() => fan.delete(`/comments/${remark.id}`)));
    await fan.post(`/posts/${post.id}/comments`, remark);
    expect(await count()).toBe(0);
    expect(await readAll(fan, `/posts/${post.id}/comments`)).toEqual([]);
  });
});
