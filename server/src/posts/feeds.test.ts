import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import type { Post } from '@athlete/core/api/posts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestAthlete } from '../../test/client';
import { serverForTests, startServer } from '../../test/server';
import { idsOf, publish, readAll, report, uploadPhoto } from '../../test/social';
import { transaction } from '../db/transaction';
import { uploadIdOf } from '../media/addresses';
import { setPostStatus } from './publishing';

const server = serverForTests();
const DAY_MS = 86_400_000;

test('Following needs a token, and a cursor must be one of ours', async () => {
  expect((await server.guest.get('/feed?segment=following')).status).toBe(401);
  expect((await server.guest.get('/feed?segment=explore&cursor=nonsense')).status).toBe(400);
});

test.each(['explore', 'following'])('%s neither skips nor repeats while posts arrive', async (segment) => {
  const author = await server.signIn();
  const { mediaUrl } = await uploadPhoto(author);
  const newestFirst = [];
  for (let count = 0; count < 45; count++) newestFirst.unshift(await publish(author, '', mediaUrl));
  const seen = await readAll(author, `/feed?segment=${segment}`, () => publish(author, 'Late', mediaUrl));
  expect(idsOf(seen.filter(({ authorId }) => authorId === author.id))).toEqual(idsOf(newestFirst));
});

test('a change made through one server shows in the very next page from another', async () => {
  const other = await startServer({ beside: server });
  // As at a real start; SQLite gives no change mark before a process's first write.
  await other.signIn();
  async function newest() {
    const [here, there] = await Promise.all([server, other].map(({ guest }) => guest.get('/feed')));
    expect(here!.body).toEqual(there!.body);
    return there!.body.items[0];
  }
  const author = await server.signIn();
  const [first, second, third] = [await publish(author), await publish(author), await publish(author)];
  try {
    expect(await newest()).toEqual(third);
    await author.put(`/posts/${third.id}/like`);
    expect(await newest()).toEqual({ ...third, likeCount: 1 });
    await author.patch(`/posts/${third.id}`, { caption: 'Edited' });
    await author.patch('/me', { displayName: 'Renamed' });
    expect(await newest()).toMatchObject({ caption: 'Edited', author: { displayName: 'Renamed' } });
    await author.patch('/me', { displayName: author.handle });
    await author.delete(`/posts/${third.id}`);
    expect(await newest()).toEqual(second);
    for (let count = 0; count < 3; count++) await report(await server.signIn(), 'post', second.id);
    expect(await newest()).toEqual(first);
    await author.delete('/me');
    expect((await newest())?.authorId).not.toBe(author.id);
  } finally {
    await other.close();
  }
});

test('a page is the posts as they are read one by one, whatever their captions hold', async () => {
  const author = await server.signIn();
  const newestFirst = [];
  for (const caption of ['["json", 1]', 'a "quote", a \\ and a\nline', '🏃 é \u2028 \u0001', 'null'])
    newestFirst.unshift({ ...(await publish(author, caption)), caption });
  expect((await author.get(`/users/${author.id}/posts`)).body).toEqual({
    items: newestFirst,
    nextCursor: null,
  });
});

test('one athlete’s page is never sent to another', async () => {
  const [author, fan, foe] = [await server.signIn(), await server.signIn(), await server.signIn()];
  const { id } = await publish(author);
  await fan.put(`/posts/${id}/like`);
  await foe.put(`/users/${author.id}/block`);
  const likedBy = [];
  for (const viewer of [fan, server.guest, foe])
    likedBy.push((await viewer.get('/feed')).body.items.find((post: Post) => post.id === id)?.likedByMe);
  expect(likedBy).toEqual([true, false, undefined]);
});

test('pages neither skip nor repeat across spans when posts and authors go between them', async () => {
  const { db } = server;
  const departure = fc.constantFrom('unfollow', 'block', 'blockedBy', 'deletePost', 'hide', 'leave', 'purge');
  const drafts = fc.array(
    // Half days, give or take a millisecond, fall on both sides of a span's edge and tie.
    fc.record({ author: fc.nat(5), halfDays: fc.nat(20), off: fc.integer({ min: -1, max: 1 }) }),
    { minLength: 90, maxLength: 130 },
  );
  const departures = fc.array(departure, { minLength: 4, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(drafts, departures, async (timeline, ways) => {
      await db.deleteFrom('posts').execute();
      const viewer = await server.signIn();
      const authors: (TestAthlete & { mediaId: string })[] = [];
      for (let count = 0; count < 6; count++) {
        const author = await server.signIn();
        await viewer.put(`/users/${author.id}/follow`);
        authors.push({ ...author, mediaId: uploadIdOf((await uploadPhoto(author)).mediaUrl)! });
      }
      const posts = timeline.map(({ author, halfDays, off }) => ({
        id: randomUUID(),
        authorId: authors[author]!.id,
        mediaId: authors[author]!.mediaId,
        caption: '',
        status: 'published' as const,
        createdAt: (20_000 + halfDays / 2) * DAY_MS + off,
      }));
      await db.insertInto('posts').values(posts).execute();
      let left = await db
        .selectFrom('posts')
        .select(['id', 'authorId'])
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .execute();

      for (let cursor = ''; ;) {
        const { items, nextCursor } = (await viewer.get(`/feed?segment=following&cursor=${cursor}`)).body;
        expect(idsOf(items)).toEqual(idsOf(left.splice(0, PAGE_SIZE)));
        expect(nextCursor === null).toBe(left.length === 0);
        if (nextCursor === null) return;
        cursor = nextCursor;

        // The post that the cursor names goes, alone or with all of its author's.
        const { id, authorId } = items.at(-1);
        const author = authors.find((one) => one.id === authorId)!;
        const way = ways.pop() ?? 'deletePost';
        if (way === 'deletePost' || way === 'hide') {
          await transaction(db, (trx) => setPostStatus(trx, id, way === 'hide' ? 'hidden' : 'deleted'));
          continue;
        }
        if (way === 'unfollow') await viewer.delete(`/users/${authorId}/follow`);
        else if (way === 'block') await viewer.put(`/users/${authorId}/block`);
        else if (way === 'blockedBy') await author.put(`/users/${viewer.id}/block`);
        else await author.delete('/me');
        if (way === 'purge') await server.services.purgeAccount(authorId);
        left = left.filter((post) => post.authorId !== authorId);
      }
    }),
    { seed: 8, numRuns: Number(process.env.FUZZ_RUNS ?? 6) },
  );
});

test('Following is the visible posts of those followed and oneself, in order, across days and when times tie', async () => {
  const { db } = server;
  const viewer = await server.signIn();
  const mediaId = uploadIdOf((await uploadPhoto(viewer)).mediaUrl);
  const authorIds = [viewer.id];
  for (let count = 0; count < 34; count++) authorIds.push((await server.signIn()).id);
  const followed = authorIds.slice(0, 30);
  for (const id of followed.slice(1)) await viewer.put(`/users/${id}/follow`);

  const timeline = fc
    .tuple(fc.constantFrom(1, 3, 34), fc.constantFrom(1, 10, 40, 10_000), fc.constantFrom(1, DAY_MS))
    .chain(([authors, span, unit]) =>
      fc.array(
        fc.record({
          authorId: fc.constantFrom(...authorIds.slice(0, authors + 1)),
          createdAt: fc.integer({ min: 1, max: span }).map((count) => count * unit),
          status: fc.constantFrom('published', 'published', 'published', 'hidden', 'deleted'),
        }),
        { minLength: 1, maxLength: 200, size: 'max' },
      ),
    );
  await fc.assert(
    fc.asyncProperty(timeline, async (drafts) => {
      const posts = drafts.map((draft) => ({ ...draft, id: randomUUID(), mediaId, caption: '' }));
      await db.deleteFrom('posts').execute();
      await db.insertInto('posts').values(posts).execute();
      const expected = await db
        .selectFrom('posts')
        .select('id')
        .where('status', '=', 'published')
        .where('authorId', 'in', followed)
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .execute();
      expect(idsOf(await readAll(viewer, '/feed?segment=following'))).toEqual(idsOf(expected));
    }),
    { seed: 3, numRuns: 40 },
  );
});
