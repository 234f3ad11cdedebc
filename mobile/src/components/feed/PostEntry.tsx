import type { Post } from '@athlete/core/api/posts';
import { formatNumber, pluralize } from '@athlete/core/text';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Byline } from '@/components/people/Byline';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useAttempt } from '@/hooks/gate';
import { setLiked } from '@/hooks/posts';
import { sharePage } from '@/hooks/sharing';
import { colors, space, type Ink } from '@/theme';
import { MediaFrame } from './MediaFrame';
import { PostMenu } from './PostMenu';

interface PostEntryProps {
  post: Post;
  inView: boolean;
  /** On its own page a post is whole, and leads nowhere. */
  whole?: boolean;
}

export const PostEntry = memo(function PostEntry({
  post,
  inView,
  whole = false,
}: PostEntryProps): ReactElement {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { id: postId, caption, likedByMe, likeCount, commentCount } = post;
  const open = (): void => navigation.navigate('Post', { postId });

  return (
    <View role="article" style={styles.post}>
      <Row style={styles.top}>
        <Byline author={post.author} createdAt={post.createdAt} />
        <PostMenu key={postId} post={post} onOwnPage={whole} />
      </Row>
      <MediaFrame media={post} inView={inView} onOpen={whole ? undefined : open} />
      <Row gap="xs" style={styles.actions}>
        <Count
          aria-label={`${likedByMe ? 'Unlike' : 'Like'}, ${pluralize(likeCount, 'like')}`}
          icon={likedByMe ? 'heart' : 'heart-outline'}
          ink={likedByMe ? 'danger' : 'secondary'}
          count={likeCount}
          onPress={() => void (likedByMe ? setLiked(postId, false) : attempt({ action: 'like', postId }))}
        />
        <Count
          aria-label={pluralize(commentCount, 'comment')}
          icon="chatbubble-outline"
          ink="secondary"
          count={commentCount}
          onPress={whole ? () => void attempt({ action: 'comment', postId }) : open}
        />
        <Fill />
        <IconButton
          icon="share-social-outline"
          label="Share post"
          ink="secondary"
          onPress={() => sharePage(`/p/${postId}`)}
        />
      </Row>
      {caption !== '' && (
        <Text
          selectable={whole}
          numberOfLines={whole ? undefined : 3}
          onPress={whole ? undefined : open}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </View>
  );
});

function Count({
  icon,
  ink,
  count,
  ...press
}: { icon: IconName; ink: Ink; count: number } & TouchableProps): ReactElement {
  return (
    <Touchable {...press} style={styles.count}>
      <Icon name={icon} size={24} ink={ink} />
      <Text variant="label" ink="secondary">
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  post: { borderBottomWidth: space.sm, borderBottomColor: colors.surface },
  top: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
  actions: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, paddingHorizontal: space.sm },
  caption: { marginHorizontal: space.lg, marginBottom: space.lg },
});
