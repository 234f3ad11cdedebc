import type { FeedSegment, Post } from '@athlete/core/api/posts';
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { Fill, Row } from '@/components/ui/Row';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { useFeedPages } from '@/hooks/posts';
import { useGateStore } from '@/stores/gate';
import { radius } from '@/theme';
import { ComposerRow } from './ComposerRow';
import { PostEntry } from './PostEntry';

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 100 };

interface PostStreamProps {
  segment: FeedSegment;
  /** Shown above the posts. */
  lead?: ReactElement;
  empty: ReactElement;
}

/** The post that a guest acted on, when the app was closed during the sign-up that followed. */
function interruptedPostId(): string | undefined {
  const intent = useGateStore.getState().waiting?.intent;
  if (intent && 'postId' in intent) return intent.postId;
  return intent?.action === 'report' ? intent.target.targetId : undefined;
}

export function PostStream({ segment, lead, empty }: PostStreamProps): ReactElement {
  const pages = useFeedPages(segment);
  const list = useRef<FlashListRef<Post>>(null);
  useScrollToTop(list);

  // Only the first video in view plays.
  const [playingId, setPlayingId] = useState<string>();
  const pickVideo = useCallback(({ viewableItems }: { viewableItems: ViewToken<Post | undefined>[] }) => {
    // FlashList reports a moment late, when a post may already have left the list.
    setPlayingId(viewableItems.find(({ item }) => item?.mediaType === 'video')?.item?.id);
  }, []);

  // FlashList redraws every row when this changes, and a like should redraw one.
  const renderPost = useCallback(
    ({ item }: { item: Post }) => <PostEntry post={item} inView={item.id === playingId} />,
    [playingId],
  );

  const [returnTo, setReturnTo] = useState(interruptedPostId);
  const returnIndex = pages.items?.findIndex(({ id }) => id === returnTo) ?? -1;
  const signingUp = useGateStore((gate) => gate.waiting !== null);
  useFocusEffect(
    useCallback(() => {
      if (signingUp || returnIndex < 0) return;
      void list.current?.scrollToIndex({ index: returnIndex, animated: false });
      setReturnTo(undefined);
    }, [signingUp, returnIndex]),
  );

  return (
    <PagedList
      ref={list}
      pages={pages}
      renderItem={renderPost}
      getItemType={(post) => post.mediaType}
      viewabilityConfig={MOSTLY_IN_VIEW}
      onViewableItemsChanged={pickVideo}
      // Starting afresh would drop the page that holds the post to return to.
      onStartReached={returnIndex < 0 ? pages.reachTop : undefined}
      ListHeaderComponent={
        <>
          <ComposerRow />
          {pages.items?.length ? lead : null}
        </>
      }
      empty={empty}
      skeleton={<PostSkeleton />}
    />
  );
}

function PostSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="md">
        <Bone width={44} height={44} borderRadius={radius.round} />
        <Fill>
          <Bone width="55%" height={16} />
        </Fill>
      </Row>
      <Bone aspectRatio={1} />
      <Bone width="80%" height={16} />
    </Skeleton>
  );
}
