import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { useUnreadConversationCount } from '@/hooks/chat';
import { useChatConnection } from '@/hooks/chatConnection';
import { space } from '@/theme';

/** Counts unread conversations on the tab bar, and holds open the socket that keeps the count true. */
export function UnreadBadge(): ReactElement {
  useChatConnection();
  return <CountBadge count={useUnreadConversationCount()} style={styles.corner} />;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 2, left: '50%', marginLeft: space.xs },
});
