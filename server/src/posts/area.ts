import type { Area } from '../area';
import { withInstant } from '../db/instants';
import { MEDIA_COLUMNS, toMedia } from '../media/addresses';
import type { AccountExport, Services } from '../services';
import { commentRoutes } from './commentRoutes';
import { purgeComments } from './comments';
import { purgeLikes } from './likes';
import { purgePosts } from './publishing';
import { postRoutes } from './routes';

async function exportPosts({ db }: Services, userId: string): Promise<AccountExport> {
  const posts = await db
    .selectFrom('posts')
    .innerJoin('media', 'media.id', 'posts.mediaId')
    .select(['posts.id', 'caption', 'status', 'createdAt', 'media.id as mediaId', ...MEDIA_COLUMNS])
    .where('authorId', '=', userId)
    .where('status', '!=', 'deleted')
    .orderBy('createdAt')
    .execute();
  const comments = await db
    .selectFrom('comments')
    .select(['id', 'postId', 'text', 'status', 'createdAt'])
    .where('authorId', '=', userId)
    .where('status', '!=', 'deleted')
    .orderBy('createdAt')
    .execute();
  const likes = await db
    .selectFrom('likes')
    .select(['postId', 'createdAt'])
    .where('userId', '=', userId)
    .execute();
  return {
    records: {
      posts: posts.map(({ id, caption, status, createdAt, mediaId, ...media }) =>
        withInstant({ id, caption, status, createdAt, mediaUrl: toMedia(mediaId, media).mediaUrl }),
      ),
      comments: comments.map(withInstant),
      likes: likes.map(withInstant),
    },
  };
}

export const postsArea: Area = {
  routes: [postRoutes, commentRoutes],
  async purgeAccount({ db }, userId) {
    await purgePosts(db, userId);
    await purgeComments(db, userId);
    await purgeLikes(db, userId);
  },
  exportAccount: exportPosts,
};
