import type { PostComment } from '@athlete/core/api/posts';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { isMissing } from '@/api/client';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { CommentBar } from '@/components/feed/CommentBar';
import { PostThread } from '@/components/feed/PostThread';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useOnePost } from '@/hooks/posts';
import type { ScreenProps } from '@/routes';

export function PostPage({ route: { params } }: ScreenProps<'Post'>): ReactElement {
  const query = useOnePost(params.postId);
  const thread = useRef<FlashListRef<PostComment>>(null);
  const showNewest = (): void => void setTimeout(() => thread.current?.scrollToEnd(), 50);

  return (
    <Screen
      scroll={false}
      title="Post"
      banner={
        <>
          <OfflineBanner message="Comments can be sent once you are back online." />
          <SuspensionNotice />
        </>
      }
      footer={
        query.data &&
        !isMissing(query.error) && (
          <CommentBar
            postId={params.postId}
            focusRequest={params.commenting ? params : undefined}
            onSent={showNewest}
          />
        )
      }
    >
      <Loaded query={query} whenMissing="This post isn’t available">
        {(post) => <PostThread ref={thread} post={post} />}
      </Loaded>
    </Screen>
  );
}
