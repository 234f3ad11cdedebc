import { describeDay, localDateOf } from '@athlete/core/calendar';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { explainFailure } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock';
import type { Exchange } from '@/hooks/coach';
import type { Conversation } from '@/hooks/coachConversation';
import { useIsOnline } from '@/hooks/online';
import { space } from '@/theme';
import { OwnBubble, TypingBubble, UrgentBubble } from './Bubbles';
import { Reply } from './Reply';

interface ThreadProps {
  exchanges: readonly Exchange[];
  conversation: Conversation;
  /** Present while there are earlier messages. */
  earlier?: { load: () => void; isLoading: boolean };
}

const dayOf = (exchange: Exchange | undefined): string | undefined =>
  exchange && localDateOf(Date.parse(exchange.request.createdAt));

export function Thread({ exchanges, conversation, earlier }: ThreadProps): ReactElement {
  const { unanswered, isWaiting, urgent } = conversation;
  const scroller = useRef<ScrollView>(null);
  const shownKey = useRef<string>(undefined);
  const today = useToday();
  const latestPlanId = exchanges.findLast(({ reply }) => reply.plan)?.reply.id;

  const urgentKey = urgent && `urgent ${urgent.text}`;
  const unansweredKey = unanswered && `${unanswered.id} ${isWaiting}`;
  const newestKey = urgentKey ?? unansweredKey ?? exchanges.at(-1)?.reply.id;

  // A plan is taller than the screen, so each new exchange is shown from its start, and only once.
  const reveal = (key: string | undefined, event: LayoutChangeEvent): void => {
    if (key !== newestKey || key === shownKey.current) return;
    const { y } = event.nativeEvent.layout;
    const animated = shownKey.current !== undefined;
    shownKey.current = key;
    requestAnimationFrame(() => scroller.current?.scrollTo({ y: y - space.md, animated }));
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.thread}
    >
      {earlier && (
        <Button
          label="Show earlier messages"
          look="plain"
          size="compact"
          busy={earlier.isLoading}
          onPress={earlier.load}
        />
      )}
      {exchanges.map((exchange, index) => {
        const { request, reply } = exchange;
        const day = dayOf(exchange);
        return (
          <View
            key={reply.id}
            aria-live={reply.id === newestKey ? 'polite' : undefined}
            onLayout={(event) => reveal(reply.id, event)}
            style={styles.exchange}
          >
            {day !== undefined && day !== dayOf(exchanges[index - 1]) && (
              <Text variant="caption" ink="muted" centered>
                {describeDay(day, today)}
              </Text>
            )}
            <OwnBubble
              text={request.text}
              footnote={request.includesLogs ? 'Sent with your logs' : undefined}
            />
            <Reply message={reply} hasLatestPlan={reply.id === latestPlanId} />
          </View>
        );
      })}
      {unanswered && (
        <View key={unansweredKey} onLayout={(event) => reveal(unansweredKey, event)} style={styles.exchange}>
          <OwnBubble text={unanswered.text} />
          {isWaiting ? <TypingBubble /> : <NoReply conversation={conversation} />}
        </View>
      )}
      {urgent && (
        <View key={urgentKey} onLayout={(event) => reveal(urgentKey, event)} style={styles.exchange}>
          <OwnBubble text={urgent.text} footnote="Not sent or saved" />
          <UrgentBubble text={urgent.help} />
          <Row>
            <Button
              label="That’s not what I meant"
              look="plain"
              size="compact"
              onPress={conversation.reword}
            />
          </Row>
        </View>
      )}
    </ScrollView>
  );
}

function NoReply({ conversation: { error, retry, takeBack } }: { conversation: Conversation }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <Notice
        tone="danger"
        title="No reply"
        message={error ? explainFailure(error) : 'The app closed before the coach answered.'}
      />
      <Row>
        <Button label="Retry" icon="refresh" size="compact" disabled={!isOnline} onPress={retry} />
        <Button label="Edit message" tone="neutral" size="compact" onPress={takeBack} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  thread: { padding: space.lg, gap: space.xl },
  exchange: { gap: space.sm },
});
