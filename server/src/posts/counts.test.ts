import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Reply } from '../../test/client';
import { serverForTests } from '../../test/server';
import { publish } from '../../test/social';
import { seededDice } from '../samples/dice';

const server = serverForTests();

test('counts equal their rows after a concurrent mix of likes, follows, blocks, hides and deletions', async () => {
  const moderator = await server.signInModerator();
  const athletes = await Promise.all(Array.from({ length: 10 }, () => server.signIn()));
  const posts = await Promise.all(
    [...athletes, ...athletes.slice(6)].map(async (author) => ({ ...(await publish(author)), by: author })),
  );
  const comments = Array.from({ length: 40 }, (_, index) => ({
    id: randomUUID(),
    by: athletes[index % 10]!,
    postId: posts[index % 7].id,
  }));

  const dice = seededDice(7);
  function nextAction(): Promise<Reply> {
    const [athlete, other, post, remark] = [
      dice.pick(athletes),
      dice.pick(athletes),
      dice.pick(posts),
      dice.pick(comments),
    ];
    const [target, action] = [
      dice.pick([
        ['post', post.id],
        ['comment', remark.id],
      ]),
      dice.pick(['dismiss', 'dismiss', 'hide']),
    ];
    const roll = dice.between(1, 100);
    if (roll <= 20) return athlete.put(`/posts/${post.id}/like`);
    if (roll <= 26) return athlete.delete(`/posts/${post.id}/like`);
    if (roll <= 44) return athlete.put(`/users/${other.id}/follow`);
    if (roll <= 49) return athlete.delete(`/users/${other.id}/follow`);
    if (roll <= 52) return athlete.put(`/users/${other.id}/block`);
    if (roll <= 58) return athlete.delete(`/users/${other.id}/block`);
    if (roll <= 74) return remark.by.post(`/posts/${remark.postId}/comments`, { id: remark.id, text: 'Go!' });
    if (roll <= 77) return remark.by.delete(`/comments/${remark.id}`);
    if (roll <= 94)
      return athlete.post('/reports', { targetType: target[0], targetId: target[1], reason: 'spam' });
    return moderator
      .get('/moderation/reports')
      .then(({ body }) =>
        moderator.post(`/moderation/reports/${body.items[0]?.id ?? randomUUID()}/resolve`, { action }),
      );
  }

  const replies: Reply[] = [];
  for (let round = 0; round < 20; round++) {
    const burst = Array.from({ length: 30 }, nextAction);
    if (round % 6 === 3) burst.push(posts[round % 14].by.delete(`/posts/${posts[round % 14].id}`));
    if (round % 6 === 5) burst.push(athletes[(round + 1) / 6]!.delete('/me'));
    replies.push(...(await Promise.all([Promise.all(burst), server.runJobs()]))[0]);
  }
  await server.runJobs();
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);

  for (const [table, count, rows] of [
    ['posts', 'likeCount', sql`likes where "postId" = posts.id`],
    ['posts', 'commentCount', sql`comments where "postId" = posts.id and comments.status = 'visible'`],
    ['users', 'postCount', sql`posts where "authorId" = users.id and posts.status = 'published'`],
    ['users', 'followerCount', sql`follows where "followeeId" = users.id`],
    ['users', 'followingCount', sql`follows where "followerId" = users.id`],
  ] as const) {
    const query = sql<{ stored: number; actual: number }>`
      select ${sql.ref(count)} as stored, (select count(*) from ${rows}) as actual from ${sql.table(table)}`;
    const counts = (await query.execute(server.db)).rows;
    expect(
      counts.map(({ stored }) => stored),
      count,
    ).toEqual(counts.map(({ actual }) => actual));
    expect(
      counts.some(({ actual }) => actual > 0),
      count,
    ).toBe(true);
  }
  const followsAcrossBlocks = await sql`select 1 from follows join blocks
    on ("followerId", "followeeId") in (("blockerId", "blockedId"), ("blockedId", "blockerId"))`.execute(
    server.db,
  );
  expect(followsAcrossBlocks.rows).toEqual([]);
});
