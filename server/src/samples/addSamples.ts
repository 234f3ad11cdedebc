import { randomUUID } from 'node:crypto';
import type { Media } from '@athlete/core/api/media';
import type { Db } from '../db/tables';
import { lock, transaction } from '../db/transaction';
import { changeAvatar } from '../media/avatars';
import { FEED_SIZE, fitPicture } from '../media/pictures';
import { processPhoto } from '../media/processing';
import { saveUpload } from '../media/uploads';
import { follow } from '../people/follows';
import { addComment } from '../posts/comments';
import { setLike } from '../posts/likes';
import { publishPost } from '../posts/publishing';
import type { Services } from '../services';
import { drawAvatar, drawPost } from './artwork';
import { SAMPLE_ATHLETES, SAMPLE_COMMENTS, type SampleAthlete } from './cast';
import { seededDice, type Dice } from './dice';
import type { Scene } from './drawing';

const MINUTE_MS = 60_000;
const BETWEEN_POSTS_MS = 200 * MINUTE_MS;

interface Member extends SampleAthlete {
  id: string;
  avatarUrl: string;
}

interface Draft {
  authorId: string;
  caption: string;
  mediaUrl: string;
}

export async function hasAthletes(db: Db): Promise<boolean> {
  return !!(await db
    .selectFrom('users')
    .select('id')
    .where('handleKey', 'is not', null)
    .limit(1)
    .executeTakeFirst());
}

async function upload(services: Services, ownerId: string, svg: Buffer): Promise<Media> {
  return saveUpload(services, ownerId, await processPhoto(await fitPicture(svg, FEED_SIZE)));
}

/** Without a handle yet, so a start that is cut short shows nobody. */
async function enrol(services: Services, athlete: SampleAthlete, turn: number): Promise<Member> {
  const id = randomUUID();
  const createdAt = services.now() - 200 * BETWEEN_POSTS_MS;
  await services.db.insertInto('users').values({ id, isSample: 1, createdAt }).execute();
  return { ...athlete, id, avatarUrl: (await upload(services, id, drawAvatar(athlete, turn))).thumbUrl };
}

/** Newest first, with the athletes taking turns. */
function draftPosts(services: Services, members: Member[]): Promise<Draft[]> {
  const posts = members
    .flatMap(({ id, posts: own }) =>
      own.map(([scene, caption], round) => ({ authorId: id, scene, caption, round })),
    )
    .sort((a, b) => a.round - b.round);
  // A scene takes the next palette each time that it comes round.
  const turns = new Map<Scene, number>();
  return Promise.all(
    posts.map(async ({ authorId, scene, caption }, index) => {
      const turn = turns.get(scene) ?? index;
      turns.set(scene, turn + 1);
      const { mediaUrl } = await upload(services, authorId, drawPost(scene, turn, index));
      return { authorId, caption, mediaUrl };
    }),
  );
}

async function postWithReactions(
  trx: Db,
  draft: Draft,
  time: number,
  members: Member[],
  dice: Dice,
): Promise<void> {
  const at = (minutesLater: number): Pick<Services, 'db' | 'now'> => ({
    db: trx,
    now: () => time + minutesLater * MINUTE_MS,
  });
  const post = await publishPost(at(0), draft.authorId, { ...draft, id: randomUUID() });
  const firstComment = dice.between(0, SAMPLE_COMMENTS.length);
  for (const [turn, { id }] of members.entries()) {
    if (id === draft.authorId) continue;
    if (dice.chance(0.6)) await setLike(at(turn), id, post.id, true);
    const text = SAMPLE_COMMENTS[(firstComment + turn) % SAMPLE_COMMENTS.length];
    if (text && dice.chance(0.25))
      await addComment(at(turn * 2 + 1), id, post.id, { id: randomUUID(), text });
  }
}

/** Fills a database that has no athletes yet, through the same code that real athletes use. */
export async function addSamples(services: Services): Promise<void> {
  const { db, now } = services;
  if (await hasAthletes(db)) return;
  const members = await Promise.all(SAMPLE_ATHLETES.map((athlete, turn) => enrol(services, athlete, turn)));
  const drafts = await draftPosts(services, members);

  await transaction(db, async (trx) => {
    await lock(trx, 'samples');
    if (await hasAthletes(trx)) return;
    const dice = seededDice(1);
    for (const { id, handle, displayName, sport, avatarUrl } of members) {
      await changeAvatar(trx, id, avatarUrl);
      await trx
        .updateTable('users')
        .set({ handle, handleKey: handle, displayName, sport, avatarUrl })
        .where('id', '=', id)
        .execute();
    }
    for (const follower of members) {
      for (const { id } of members)
        if (id !== follower.id && dice.chance(0.65)) await follow({ db: trx, now }, follower.id, id);
    }
    for (const [age, draft] of [...drafts.entries()].reverse()) {
      await postWithReactions(
        trx,
        draft,
        now() - age * BETWEEN_POSTS_MS - dice.between(20, 55) * MINUTE_MS,
        members,
        dice,
      );
    }
  });
}
