import type { Conversation } from '@athlete/core/api/chat';
import { TEXT_LIMITS } from '@athlete/core/api/limits';
import type { ReactElement } from 'react';
import { isMissing } from '@/api/client';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { MessageThread } from '@/components/chat/MessageThread';
import { Composer } from '@/components/ui/Composer';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsSuspended } from '@/hooks/account';
import { useConversation } from '@/hooks/chat';
import { deliverMessage, useIsChatConnected } from '@/hooks/chatConnection';
import { useIsOnline } from '@/hooks/online';
import { useOutgoingText } from '@/hooks/outgoingText';
import type { ScreenProps } from '@/routes';

export function ConversationPage({ route, navigation }: ScreenProps<'Conversation'>): ReactElement {
  const query = useConversation(route.params.conversationId);
  const conversation = isMissing(query.error) ? undefined : query.data;
  const handle = conversation?.other.handle;
  return (
    <Screen
      scroll={false}
      title={conversation?.other.displayName ?? 'Conversation'}
      actions={
        handle && (
          <IconButton
            icon="person-circle-outline"
            label="View profile"
            onPress={() => navigation.push('Profile', { handle })}
          />
        )
      }
      banner={
        <>
          <OfflineBanner message="Messages can be sent once you are back online." />
          <SuspensionNotice />
        </>
      }
      footer={conversation && <MessageBar conversation={conversation} />}
    >
      <Loaded query={query} whenMissing="This conversation isn’t available">
        {(loaded) => <MessageThread conversation={loaded} />}
      </Loaded>
    </Screen>
  );
}

function MessageBar({ conversation: { id, other } }: { conversation: Conversation }): ReactElement {
  const outgoing = useOutgoingText(id, (messageId, text) => deliverMessage(id, messageId, text));
  const online = useIsOnline();
  const connected = useIsChatConnected();
  const suspended = useIsSuspended();
  if (other.isDeleted) {
    return (
      <Text ink="muted" centered>
        This account has been deleted.
      </Text>
    );
  }
  return (
    <>
      {online && !connected && (
        <Text role="status" variant="caption" ink="warning">
          Connecting…
        </Text>
      )}
      <Composer
        label="Message"
        limit={TEXT_LIMITS.message}
        disabled={!online || !connected || suspended}
        {...outgoing}
      />
    </>
  );
}
