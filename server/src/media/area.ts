import type { Area } from '../area';
import { keysOf } from './addresses';
import { purgeUploads, removeUnusedUploads } from './cleanUp';
import { fileRoutes } from './fileRoutes';
import { uploadRoutes } from './uploadRoutes';
import { isInHiddenPost, isInUse } from './uploads';

export const mediaArea: Area = {
  routes: [uploadRoutes, fileRoutes],
  jobs: [{ name: 'remove-unused-uploads', everyMs: 10 * 60_000, run: removeUnusedUploads }],
  purgeAccount: purgeUploads,
  async exportAccount({ db }, userId) {
    const uploads = await db
      .selectFrom('media')
      .innerJoin('users', 'users.id', 'media.ownerId')
      .select(['media.id', 'media.format'])
      .where('media.ownerId', '=', userId)
      .where((eb) => eb.or([isInUse, isInHiddenPost]))
      .execute();
    return { records: {}, mediaKeys: uploads.map(({ id, format }) => keysOf(id, format)[0]) };
  },
};
