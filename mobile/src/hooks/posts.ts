import type { FeedSegment, Post } from '@athlete/core/api/posts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { isMissing } from '@/api/client';
import { postsApi } from '@/api/posts';
import { toggleAtOnce } from './optimistic';
import { usePages, type Pages } from './paging';
import { changeCachedPost, dropListedPosts, findListedPost, postCacheKeys } from './postCache';
import { queryClient } from './queryClient';

export function useFeedPages(segment: FeedSegment): Pages<Post> {
  return usePages(postCacheKeys.feed(segment), (cursor) => postsApi.feed(segment, cursor), { endless: true });
}

export function usePostsBy(authorId: string): Pages<Post> {
  return usePages(postCacheKeys.byAuthor(authorId), (cursor) => postsApi.byAuthor(authorId, cursor));
}

/** Opens at once with the copy from the list that it was tapped in. */
export function useOnePost(id: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: postCacheKeys.one(id),
    queryFn: () =>
      postsApi.read(id).catch((error: unknown) => {
        if (isMissing(error)) dropListedPost(id);
        throw error;
      }),
    initialData: () => findListedPost(id),
    staleTime: 0,
  });
}

export function setLiked(id: string, liked: boolean): Promise<void> {
  return toggleAtOnce({
    id,
    on: liked,
    send: () => postsApi.setLiked(id, liked),
    show: (on) =>
      changeCachedPost(id, (post) => ({
        ...post,
        likedByMe: on,
        likeCount: post.likeCount + Number(on) - Number(post.likedByMe),
      })),
    settle: (likes) => changeCachedPost(id, (post) => ({ ...post, ...likes })),
  });
}

export function useCaptionChange(id: string): UseMutationResult<Post, Error, string> {
  return useMutation({
    mutationFn: (caption: string) => postsApi.recaption(id, caption),
    onSuccess: ({ caption }) => changeCachedPost(id, (post) => ({ ...post, caption })),
  });
}

export async function removePost(id: string): Promise<void> {
  await postsApi.delete(id);
  dropListedPost(id);
  void queryClient.invalidateQueries({ queryKey: ['people'] });
}

function dropListedPost(id: string): void {
  dropListedPosts((post) => post.id === id);
}
