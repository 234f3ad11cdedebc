import type { FeedSegment, Post } from '@athlete/core/api/posts';
import { editCache } from './optimistic';
import { changePages, type CachedPages } from './paging';
import { queryClient } from './queryClient';

export const postCacheKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  feeds: ['posts', 'list', 'feed'],
  feed: (segment: FeedSegment) => ['posts', 'list', 'feed', segment],
  byAuthor: (authorId: string) => ['posts', 'list', 'author', authorId],
  one: (id: string) => ['posts', 'one', id],
} as const;

/** A post may be in both feeds, a profile's grid and its own page. This changes it everywhere. */
export function changeCachedPost(id: string, change: (post: Post) => Post): void {
  editCache(postCacheKeys.all, () => {
    changePages<Post>(postCacheKeys.lists, (posts) =>
      posts.map((post) => (post.id === id ? change(post) : post)),
    );
    queryClient.setQueryData<Post>(postCacheKeys.one(id), (post) => post && change(post));
  });
}

export function dropListedPosts(isGone: (post: Post) => boolean): void {
  editCache(postCacheKeys.all, () =>
    changePages<Post>(postCacheKeys.lists, (posts) => posts.filter((post) => !isGone(post))),
  );
}

export function findListedPost(id: string): Post | undefined {
  return queryClient
    .getQueriesData<CachedPages<Post>>({ queryKey: postCacheKeys.lists })
    .flatMap(([, cached]) => cached?.pages ?? [])
    .flatMap((page) => page.items)
    .find((post) => post.id === id);
}
