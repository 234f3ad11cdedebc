import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAttempt } from '@/hooks/gate';
import { queryClient } from '@/hooks/queryClient';
import { useGateStore } from '@/stores/gate';
import { useStage, type Stage } from './stage';

const isSignedIn = (stage: Stage): stage is 'athlete' | 'moderator' =>
  stage === 'athlete' || stage === 'moderator';

/** Opens Sign-in and Profile setup over whatever is showing, and afterwards does what the guest had tried. */
export function useSignUpJourney(): void {
  const stage = useStage();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const lastStage = useRef(stage);

  useEffect(() => {
    const wasSignedIn = isSignedIn(lastStage.current);
    lastStage.current = stage;

    const resume = async (): Promise<void> => {
      const { waiting } = useGateStore.getState();
      if (waiting) {
        useGateStore.setState({ waiting: null });
        await attempt(waiting.intent);
      }
      // What a guest loaded knows nothing of this athlete's likes, follows and blocks.
      if (!wasSignedIn) await queryClient.invalidateQueries();
    };

    // The navigator learns of a new set of screens only after its children's effects have run.
    const timer = setTimeout(() => {
      if (isSignedIn(stage)) return void resume();
      if (wasSignedIn) navigation.dispatch(StackActions.popTo('Tabs'));
      if (stage !== 'guest') navigation.navigate(stage);
    });
    return () => clearTimeout(timer);
  }, [stage, navigation, attempt]);
}
