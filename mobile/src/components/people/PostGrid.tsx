import type { Profile } from '@athlete/core/api/people';
import type { Post } from '@athlete/core/api/posts';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaPicture } from '@/components/feed/MediaPicture';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/account';
import { usePostsBy } from '@/hooks/posts';
import { colors, radius, space } from '@/theme';
import { ProfileSummary } from './ProfileSummary';

/** A profile's summary above its posts. */
export function PostGrid({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const isOwn = useAccount()?.id === profile.id;
  return (
    <PagedList
      pages={usePostsBy(profile.id)}
      numColumns={3}
      ListHeaderComponent={<ProfileSummary profile={profile} />}
      renderItem={({ item }) => <PostTile post={item} />}
      empty={
        <EmptyNotice icon="images-outline" tone="neutral" title="No posts yet">
          {isOwn && (
            <Button
              label="Share your first post"
              look="tinted"
              onPress={() => navigation.navigate('CreatePost')}
            />
          )}
        </EmptyNotice>
      }
    />
  );
}

function PostTile({ post }: { post: Post }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      aria-label={`Open post: ${post.caption.slice(0, 80) || post.mediaType}`}
      style={styles.tile}
      onPress={() => navigation.dispatch(StackActions.push('Post', { postId: post.id }))}
    >
      <MediaPicture url={post.thumbUrl} blurhash={post.blurhash} />
      {post.mediaType === 'video' && (
        <View style={styles.videoMark}>
          <Icon name="play" size={12} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: 1 },
  videoMark: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
