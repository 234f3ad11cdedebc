import type { Post, PostComment } from '@athlete/core/api/posts';
import type { FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PagedList } from '@/components/ui/PagedList';
import { useCommentPages } from '@/hooks/comments';
import { CommentEntry } from './CommentEntry';
import { PostEntry } from './PostEntry';

/** A post above its comments, oldest first. */
export function PostThread({ post, ref }: { post: Post; ref: Ref<FlashListRef<PostComment>> }): ReactElement {
  const [mediaInView, setMediaInView] = useState(true);
  const { height } = useWindowDimensions();
  return (
    <PagedList
      ref={ref}
      pages={useCommentPages(post.id)}
      onScroll={({ nativeEvent }) => setMediaInView(nativeEvent.contentOffset.y < height / 2)}
      ListHeaderComponent={<PostEntry whole post={post} inView={mediaInView} />}
      renderItem={({ item }) => <CommentEntry comment={item} />}
      empty={
        <EmptyNotice
          icon="chatbubble-outline"
          tone="neutral"
          title="No comments yet"
          message="Say something encouraging."
        />
      }
    />
  );
}
