import { randomUUID } from 'node:crypto';
import type { Media } from '@athlete/core/api/media';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/tables';
import { transaction } from '../db/transaction';
import { invalid, unavailable } from '../http/errors';
import { actAs } from '../people/persons';
import { isPublished } from '../people/visibility';
import type { Services } from '../services';
import { keysOf, MEDIA_COLUMNS, toMedia, uploadIdOf } from './addresses';
import type { ProcessedMedia } from './processing';

/** How long an upload waits to become a post or an avatar. */
const UNUSED_FOR_MS = 24 * 3_600_000;

// Conditions on `media` joined to its owner in `users`.
const postsUsingIt = sql`select 1 from posts where posts."mediaId" = media.id`;
export const isInHiddenPost = sql<SqlBool>`exists (${postsUsingIt} and posts.status = 'hidden')`;
export const isInUse = sql<SqlBool>`(exists (${postsUsingIt} and ${isPublished})
  or coalesce(users."avatarUrl", '') like '/media/' || media.id || '%')`;
export const isShowable: RawBuilder<SqlBool> = sql`(media.state = 'fresh' or (${isInUse} and not ${isInHiddenPost}))`;

/** The row comes first, so that the clean-up finds the files of an upload that was cut short. */
export async function saveUpload(
  { db, media, now }: Services,
  ownerId: string,
  { main, thumb, ...row }: ProcessedMedia,
): Promise<Media> {
  const id = randomUUID();
  await transaction(db, async (trx) => {
    await actAs(trx, ownerId);
    await trx
      .insertInto('media')
      .values({ ...row, id, ownerId, state: 'fresh', checkAt: now() + UNUSED_FOR_MS })
      .execute();
  });
  const [mainKey, thumbKey] = keysOf(id, row.format);
  try {
    await media.put(mainKey, main);
    await media.put(thumbKey, thumb);
  } catch (error) {
    throw unavailable('The server could not store the file. Try again later.', error);
  }
  return toMedia(id, row);
}

/** Keeps one of the athlete's own uploads for a post or an avatar, and gives its id. */
export async function claimUpload(
  trx: Db,
  ownerId: string,
  field: 'mediaUrl' | 'avatarUrl',
  address: string,
): Promise<string> {
  const row = await trx
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.ownerId')
    .select(['media.id', ...MEDIA_COLUMNS])
    .where('media.id', '=', uploadIdOf(address))
    .where('media.ownerId', '=', ownerId)
    .where(isShowable)
    .executeTakeFirst();
  const upload = row && toMedia(row.id, row);
  if (!row || (address !== upload?.mediaUrl && address !== upload?.thumbUrl)) {
    throw invalid(field, 'This upload is no longer there. Upload the file again.');
  }
  if (field === 'avatarUrl' && row.format !== 'jpg') throw invalid(field, 'Choose a photo.');
  await trx.updateTable('media').set({ state: 'used', checkAt: null }).where('id', '=', row.id).execute();
  return row.id;
}

/** Has the next clean-up remove an upload, unless something else still needs it. */
export async function releaseUpload(trx: Db, id: string | null): Promise<void> {
  await trx.updateTable('media').set({ checkAt: 0 }).where('id', '=', id).execute();
}
