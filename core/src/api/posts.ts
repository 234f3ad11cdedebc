import * as z from 'zod';
import { cursorQuery } from './envelope';
import { idField, instantField, requiredTextField, textField } from './fields';
import { TEXT_LIMITS } from './limits';
import { mediaSchema } from './media';
import { personSchema } from './people';

export const captionField = textField(TEXT_LIMITS.caption);
export const commentField = requiredTextField(TEXT_LIMITS.comment, 'Write a comment.');

export const postSchema = mediaSchema.extend({
  id: idField,
  authorId: idField,
  author: personSchema,
  caption: z.string(),
  likeCount: z.int(),
  commentCount: z.int(),
  likedByMe: z.boolean(),
  status: z.literal('published'),
  createdAt: instantField,
});
export type Post = z.infer<typeof postSchema>;

export const newPost = z.object({ id: idField, mediaUrl: textField(500), caption: captionField.default('') });
export type NewPost = z.infer<typeof newPost>;

export const postChanges = z.object({ caption: captionField });

export const feedQuery = cursorQuery.extend({ segment: z.enum(['following', 'explore']).default('explore') });
export type FeedSegment = z.infer<typeof feedQuery>['segment'];

/** The reply to a like or an unlike. */
export const likeStateSchema = postSchema.pick({ likeCount: true, likedByMe: true });
export type LikeState = z.infer<typeof likeStateSchema>;

export const commentSchema = z.object({
  id: idField,
  postId: idField,
  authorId: idField,
  author: personSchema,
  text: z.string(),
  status: z.literal('visible'),
  createdAt: instantField,
});
export type PostComment = z.infer<typeof commentSchema>;

export const newComment = z.object({ id: idField, text: commentField });
export type NewComment = z.infer<typeof newComment>;
