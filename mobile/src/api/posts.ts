import type { Page } from '@athlete/core/api/envelope';
import type { FeedSegment, LikeState, NewComment, NewPost, Post, PostComment } from '@athlete/core/api/posts';
import { bodyOf, http, setMark } from './client';

export const postsApi = {
  feed: (segment: FeedSegment, cursor?: string): Promise<Page<Post>> =>
    bodyOf(http.get('/feed', { params: { segment, cursor } })),
  byAuthor: (authorId: string, cursor?: string): Promise<Page<Post>> =>
    bodyOf(http.get(`/users/${authorId}/posts`, { params: { cursor } })),
  read: (id: string): Promise<Post> => bodyOf(http.get(`/posts/${encodeURIComponent(id)}`)),
  publish: (post: NewPost): Promise<Post> => bodyOf(http.post('/posts', post)),
  recaption: (id: string, caption: string): Promise<Post> => bodyOf(http.patch(`/posts/${id}`, { caption })),
  delete: (id: string): Promise<void> => bodyOf(http.delete(`/posts/${id}`)),
  setLiked: (id: string, liked: boolean): Promise<LikeState> => setMark(`/posts/${id}/like`, liked),
  comments: (id: string, cursor?: string): Promise<Page<PostComment>> =>
    bodyOf(http.get(`/posts/${encodeURIComponent(id)}/comments`, { params: { cursor } })),
  comment: (postId: string, comment: NewComment): Promise<PostComment> =>
    bodyOf(http.post(`/posts/${postId}/comments`, comment)),
  deleteComment: (id: string): Promise<void> => bodyOf(http.delete(`/comments/${id}`)),
};
