import type { Conversation, Message } from '@athlete/core/api/chat';
import { describeDay, localDateOf } from '@athlete/core/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useMessagePages } from '@/hooks/chat';
import { markRead, useIsChatConnected } from '@/hooks/chatConnection';
import { useToday } from '@/hooks/clock';
import { colors, radius, space, tones } from '@/theme';

const STAY_AT_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

const dayOf = (message: Message): string => localDateOf(Date.parse(message.createdAt));

export function MessageThread({ conversation: { id, other } }: { conversation: Conversation }): ReactElement {
  const pages = useMessagePages(id);
  const today = useToday();
  const connected = useIsChatConnected();
  const isReading = useIsFocused() && connected;
  const lastReceivedId = pages.items?.filter((message) => message.senderId === other.id).at(-1)?.id;

  useEffect(() => {
    if (isReading && lastReceivedId) markRead({ id: lastReceivedId, conversationId: id });
  }, [isReading, lastReceivedId, id]);

  return (
    <PagedList
      // The list decides where to start when it mounts, so it mounts again once there are messages.
      key={String(Boolean(pages.items?.length))}
      pages={pages}
      maintainVisibleContentPosition={pages.items?.length ? STAY_AT_NEWEST : undefined}
      onStartReached={pages.loadMore}
      onEndReached={undefined}
      refreshControl={undefined}
      renderItem={({ item, index }) => {
        const previous = pages.items?.[index - 1];
        const startsDay = !previous || dayOf(previous) !== dayOf(item);
        return (
          <Bubble
            message={item}
            mine={item.senderId !== other.id}
            day={startsDay ? describeDay(dayOf(item), today) : undefined}
          />
        );
      }}
      empty={
        <EmptyNotice
          icon="hand-left-outline"
          title="Say hello"
          message={`This is the start of your chat with ${other.displayName}.`}
        />
      }
    />
  );
}

function Bubble({ message, mine, day }: { message: Message; mine: boolean; day?: string }): ReactElement {
  return (
    <View style={styles.line}>
      {day !== undefined && (
        <Text variant="caption" ink="muted" centered style={styles.day}>
          {day}
        </Text>
      )}
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        <Text selectable testID="message">
          {message.text}
        </Text>
        <Text variant="caption" ink={mine ? 'text' : 'muted'} style={styles.time}>
          {new Date(message.createdAt).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  day: { paddingVertical: space.md },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: tones.accent.fill },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs, backgroundColor: colors.surface },
  time: { textAlign: 'right' },
});
