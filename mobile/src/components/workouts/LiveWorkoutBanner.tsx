import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { LIVE_SLOT, useDraftStore } from '@/stores/workoutDrafts';
import { ActivityBanner } from '@/components/ui/ActivityBanner';
import { Elapsed, RestLeft } from './Clocks';

export function LiveWorkoutBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { title, liveSince, rest } = useDraftStore(
    useShallow(({ drafts }) => {
      const draft = drafts[LIVE_SLOT];
      return { title: draft?.title.trim(), liveSince: draft?.liveSince, rest: draft?.rest };
    }),
  );
  if (liveSince === undefined) return null;
  return (
    <ActivityBanner
      tone="workout"
      icon="barbell"
      title={title || 'Workout in progress'}
      detail={
        <>
          <Elapsed since={liveSince} />
          {rest && (
            <>
              {' '}
              · Rest <RestLeft rest={rest} />
            </>
          )}
        </>
      }
      actionLabel="Continue"
      onPress={() => navigation.navigate('LiveWorkout')}
    />
  );
}
