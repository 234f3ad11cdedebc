import type { PostComment } from '@athlete/core/api/posts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Byline } from '@/components/people/Byline';
import { OverflowMenu, type MenuItem } from '@/components/ui/OverflowMenu';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { removeComment } from '@/hooks/comments';
import { useAttempt } from '@/hooks/gate';
import { showFailure } from '@/stores/toast';
import { space } from '@/theme';

export function CommentEntry({ comment }: { comment: PostComment }): ReactElement {
  const attempt = useAttempt();
  const item: MenuItem =
    useAccount()?.id === comment.authorId
      ? {
          label: 'Delete',
          icon: 'trash-outline',
          danger: true,
          onPress: () => removeComment(comment).catch(showFailure),
        }
      : {
          label: 'Report',
          icon: 'flag-outline',
          onPress: () =>
            attempt({ action: 'report', target: { targetType: 'comment', targetId: comment.id } }),
        };

  return (
    <View style={styles.comment}>
      <Row>
        <Byline small author={comment.author} createdAt={comment.createdAt} />
        <OverflowMenu key={comment.id} label="Comment options" items={[item]} />
      </Row>
      <Text selectable style={styles.text}>
        {comment.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  text: { paddingLeft: space.xxl + space.lg, paddingRight: space.sm },
});
