import type { Db } from '../db/tables';
import type { MediaTable } from '../db/tables/media';
import { inBatches } from '../db/batches';
import { lockRecords } from '../people/persons';
import type { Services } from '../services';
import { keysOf } from './addresses';
import { isInHiddenPost, isInUse } from './uploads';

const RECHECK_MS = 3_600_000;

/** Files go before their row, so whatever a crash leaves is found again. */
async function removeUploads(
  { db, media }: Services,
  uploads: Pick<MediaTable, 'id' | 'format'>[],
): Promise<void> {
  for (const { id, format } of uploads) {
    await Promise.all(keysOf(id, format).map((key) => media.remove(key)));
    await db.deleteFrom('media').where('id', '=', id).execute();
  }
}

async function decideFate(trx: Db, id: string, now: number): Promise<Partial<MediaTable>> {
  const needs = await trx
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.ownerId')
    .select((eb) => [
      eb.or([isInUse, isInHiddenPost]).as('isKept'),
      eb
        .exists(
          eb
            .selectFrom('reports')
            .select('reports.id')
            .where('mediaId', '=', id)
            .where('reports.status', '=', 'open'),
        )
        .as('isEvidence'),
    ])
    .where('media.id', '=', id)
    .executeTakeFirst();
  if (needs?.isKept) return { checkAt: null };
  return needs?.isEvidence ? { checkAt: now + RECHECK_MS } : { state: 'removing' };
}

/** Removes uploads that never became a post or an avatar, and those of deleted posts and replaced avatars. */
export async function removeUnusedUploads(services: Services): Promise<void> {
  const { db } = services;
  const now = services.now();
  await inBatches(
    db,
    (trx) =>
      trx
        .selectFrom('media')
        .select(['id', 'ownerId'])
        .where('checkAt', '<=', now)
        .where('state', '!=', 'removing'),
    async (trx, { id, ownerId }) => {
      await lockRecords(trx, ownerId);
      await trx
        .updateTable('media')
        .set(await decideFate(trx, id, now))
        .where('id', '=', id)
        .execute();
    },
  );
  const doomed = db
    .selectFrom('media')
    .select(['id', 'format'])
    .where('checkAt', '<=', now)
    .where('state', '=', 'removing');
  await removeUploads(services, await doomed.execute());
}

export async function purgeUploads(services: Services, ownerId: string): Promise<void> {
  const owned = services.db.selectFrom('media').select(['id', 'format']).where('ownerId', '=', ownerId);
  await removeUploads(services, await owned.execute());
}
