import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAttempt } from '@/hooks/gate';
import { queryClient } from '@/hooks/queryClient';
import { useGateStore } from '@/stores/gate';
import { useStage } from './stage';

/** Opens Sign-in and Profile setup over whatever is showing, and afterwards does what the guest had tried. */
export function useSignUpJourney(): void {
  const stage = useStage();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const cacheIsAGuests = useRef(false);

  useEffect(() => {
    const resume = async (): Promise<void> => {
      const { waiting } = useGateStore.getState();
      if (waiting) {
        useGateStore.setState({ waiting: null });
        await attempt(waiting.intent);
      }
      // What a guest loaded knows nothing of this athlete's likes, follows and blocks.
      if (cacheIsAGuests.current) await queryClient.invalidateQueries();
      cacheIsAGuests.current = false;
    };

    const isSignedIn = stage === 'athlete' || stage === 'moderator';
    if (!isSignedIn) cacheIsAGuests.current = true;
    if (stage === 'guest') return;
    // The navigator learns of a new set of screens only after its children's effects have run.
    const timer = setTimeout(() => (isSignedIn ? void resume() : navigation.navigate(stage)));
    return () => clearTimeout(timer);
  }, [stage, navigation, attempt]);
}
