import type { Account } from '@athlete/core/api/accounts';
import type { PostComment } from '@athlete/core/api/posts';
import { postsApi } from '@/api/posts';
import { editCache } from './optimistic';
import { changePages, usePages, type Pages } from './paging';
import { changeCachedPost, postCacheKeys } from './postCache';
import { queryClient } from './queryClient';

const commentsKey = (postId: string): string[] => ['comments', postId];

export function useCommentPages(postId: string): Pages<PostComment> {
  return usePages(commentsKey(postId), (cursor) => postsApi.comments(postId, cursor), { staleTime: 0 });
}

function show(comment: PostComment, present: boolean): void {
  const key = commentsKey(comment.postId);
  editCache(key, () =>
    changePages<PostComment>(key, (comments, { isLast }) => {
      const others = comments.filter(({ id }) => id !== comment.id);
      return present && isLast ? [...others, comment] : others;
    }),
  );
  const post = queryClient.getQueryData<{ commentCount: number }>(postCacheKeys.one(comment.postId));
  if (!post) return;
  const commentCount = post.commentCount + (present ? 1 : -1);
  changeCachedPost(comment.postId, (cached) => ({ ...cached, commentCount }));
}

/** Shows the comment at once, and rejects after taking it back if the server refuses. */
export async function addComment(account: Account, postId: string, id: string, text: string): Promise<void> {
  const { avatarUrl, handle, displayName } = account;
  const author = {
    id: account.id,
    handle: handle ?? '',
    displayName: displayName ?? '',
    avatarUrl,
    isSample: false,
  };
  const comment: PostComment = {
    id,
    postId,
    text,
    author,
    authorId: author.id,
    status: 'visible',
    createdAt: new Date().toISOString(),
  };
  show(comment, true);
  try {
    await postsApi.comment(postId, { id, text });
  } catch (error) {
    show(comment, false);
    throw error;
  }
}

export async function removeComment(comment: PostComment): Promise<void> {
  const key = commentsKey(comment.postId);
  const before = queryClient.getQueryData(key);
  show(comment, false);
  try {
    await postsApi.deleteComment(comment.id);
  } catch (error) {
    show(comment, true);
    // Back to its old place, not the end.
    queryClient.setQueryData(key, before);
    throw error;
  }
}
