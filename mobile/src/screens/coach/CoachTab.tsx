import { DISCLAIMER } from '@athlete/core/coach/notices';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { CoachActions } from '@/components/coach/CoachActions';
import { CoachComposer } from '@/components/coach/CoachComposer';
import { OpeningPage } from '@/components/coach/OpeningPage';
import { Thread } from '@/components/coach/Thread';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Notice, OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCoachThread } from '@/hooks/coach';
import { useCoachConversation } from '@/hooks/coachConversation';
import { useIsOnline } from '@/hooks/online';
import type { TabRoutes } from '@/routes';
import { useCoachDraftStore } from '@/stores/coachDraft';

const STARTERS = ['Plan my week', 'Adjust for sore legs', 'What should I do next?'];
const AFTER_A_PLAN = ['Adjust for sore legs', 'Make it easier', 'Make it harder', 'Plan my week'];
const AFTER_A_MISS = 'I missed a session, adjust my plan';

export function CoachTab({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Coach'>): ReactElement {
  const thread = useCoachThread();
  const exchanges = thread.data ?? [];
  const conversation = useCoachConversation(exchanges);
  const draft = useCoachDraftStore();
  const isOnline = useIsOnline();
  const input = useRef<TextInput>(null);

  const prompt = route.params?.prompt;
  useEffect(() => {
    if (!prompt) return;
    draft.setState(({ text }) => ({ text: text || prompt }));
    navigation.setParams({ prompt: undefined });
  }, [prompt, draft, navigation]);

  const hasThread =
    exchanges.length > 0 || conversation.unanswered !== undefined || conversation.urgent !== undefined;
  const suggestions = [
    ...(conversation.hasMissedSessions ? [AFTER_A_MISS] : []),
    ...(exchanges.at(-1)?.reply.plan ? AFTER_A_PLAN : STARTERS),
  ];

  function suggest(text: string): void {
    draft.setState((typed) => ({ text: typed.text || text }));
    input.current?.focus();
  }

  function content(): ReactElement {
    if (hasThread) {
      const earlier = { load: () => void thread.fetchNextPage(), isLoading: thread.isFetchingNextPage };
      return (
        <Thread
          exchanges={exchanges}
          conversation={conversation}
          earlier={thread.hasNextPage ? earlier : undefined}
        />
      );
    }
    if (isOnline && thread.isPending) return <Skeleton />;
    if (isOnline && thread.isLoadingError)
      return <LoadFailure error={thread.error} onRetry={thread.refetch} />;
    return <OpeningPage disabled={!isOnline} onAsk={conversation.send} onSuggest={suggest} />;
  }

  return (
    <Screen
      isTab
      title="Coach"
      scroll={false}
      actions={<CoachActions canClear={exchanges.length > 0} />}
      banner={
        <>
          <Notice banner message={DISCLAIMER} />
          <OfflineBanner message="The coach needs a connection. Your saved plans are in Train." />
        </>
      }
      footer={
        <CoachComposer
          conversation={conversation}
          suggestions={hasThread && !conversation.urgent ? suggestions : []}
          inputRef={input}
        />
      }
    >
      {content()}
    </Screen>
  );
}
