import type { Generated } from 'kysely';

export interface PostsTable {
  id: string;
  authorId: string;
  /** Null once a deleted post's files are gone. */
  mediaId: string | null;
  caption: string;
  likeCount: Generated<number>;
  /** Counts visible comments. */
  commentCount: Generated<number>;
  status: 'published' | 'hidden' | 'deleted';
  createdAt: number;
}

export interface CommentsTable {
  id: string;
  postId: string;
  authorId: string;
  text: string;
  status: 'visible' | 'hidden' | 'deleted';
  createdAt: number;
}

export interface PostsTables {
  posts: PostsTable;
  comments: CommentsTable;
  likes: { postId: string; userId: string; createdAt: number };
}
