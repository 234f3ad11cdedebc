import { StackActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccountStore } from '@/stores/account';
import { confirmDanger } from '@/stores/dialog';
import { promptSignUp, type Intent } from '@/stores/gate';
import { setReportTarget } from '@/stores/report';
import { showFailure, showToast } from '@/stores/toast';
import { startConversation } from './chat';
import { setBlocked, setFollowing } from './people';
import { setLiked } from './posts';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate' | 'dispatch'>;

async function carryOut(intent: Intent, navigation: Navigation): Promise<void> {
  switch (intent.action) {
    case 'like':
      return setLiked(intent.postId, true);
    case 'comment':
      return navigation.navigate('Post', { postId: intent.postId, commenting: true });
    case 'follow':
      return setFollowing(intent.person, true);
    case 'message':
      return navigation.navigate('Conversation', {
        conversationId: await startConversation(intent.person.id),
      });
    case 'block': {
      const name = `@${intent.person.handle}`;
      const effect =
        'You will not see each other’s posts, comments or messages, and any follows between you end.';
      if (!(await confirmDanger(`Block ${name}?`, effect, 'Block'))) return;
      await setBlocked(intent.person.id, true);
      navigation.dispatch(StackActions.popTo('Tabs'));
      return showToast({ message: `${name} is blocked. You can undo this in Settings.` });
    }
    case 'report':
      return setReportTarget(intent.target);
    case 'post':
      return navigation.navigate('CreatePost');
    case 'open':
      return navigation.dispatch(StackActions.popTo('Tabs', { screen: intent.tab }));
  }
}

/** The one gate: it carries an intent out for an athlete, and shows a guest the sign-up prompt. It never rejects. */
export function useAttempt(): (intent: Intent) => Promise<void> {
  const navigation = useNavigation();
  return useCallback(
    async (intent) => {
      if (useAccountStore.getState().account) await carryOut(intent, navigation).catch(showFailure);
      else promptSignUp(intent);
    },
    [navigation],
  );
}
