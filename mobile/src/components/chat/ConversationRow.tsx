import { describeAge } from '@athlete/core/age';
import type { Conversation } from '@athlete/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMinute } from '@/hooks/clock';
import { space } from '@/theme';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const { id, other, lastMessage, unreadCount } = conversation;
  const preview = lastMessage
    ? `${lastMessage.senderId === other.id ? '' : 'You: '}${lastMessage.text}`
    : 'No messages yet';

  return (
    <Touchable
      aria-label={[other.displayName, unreadCount > 0 && `${unreadCount} unread`, preview]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <Avatar person={other.isDeleted ? null : other} size={52} />
      <Fill>
        <Row>
          <Text variant="strong" numberOfLines={1} style={styles.grows}>
            {other.displayName}
          </Text>
          <Text variant="caption" ink="muted">
            {lastMessage && describeAge(lastMessage.createdAt, now)}
          </Text>
        </Row>
        <Row>
          <Text
            variant={unreadCount > 0 ? 'label' : 'small'}
            ink={unreadCount > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.grows}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  grows: { flex: 1 },
});
