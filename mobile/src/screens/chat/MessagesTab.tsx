import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { OfflineBanner } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useConversationPages } from '@/hooks/chat';

export function MessagesTab(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      isTab
      scroll={false}
      title="Messages"
      banner={<OfflineBanner message="New messages arrive once you are back online." />}
    >
      <PagedList
        pages={useConversationPages()}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        empty={
          <EmptyNotice
            icon="chatbubbles-outline"
            title="No conversations yet"
            message="Open an athlete’s profile and tap Message."
          >
            <Button label="Find athletes" icon="search" onPress={() => navigation.navigate('Search')} />
          </EmptyNotice>
        }
      />
    </Screen>
  );
}
