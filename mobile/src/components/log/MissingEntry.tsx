import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTrainingStore } from '@/stores/training/store';

const KINDS = {
  workout: { title: 'Workout', icon: 'barbell-outline' },
  run: { title: 'Run', icon: 'walk-outline' },
} as const;

/** Stands in for the screen of a workout or run that is not in the log, or not yet. */
export function MissingEntry({ kind }: { kind: keyof typeof KINDS }): ReactElement {
  const navigation = useNavigation();
  const mayStillArrive = useTrainingStore(
    ({ loaded, loadFailed, syncing }) => syncing || (!loaded && !loadFailed),
  );
  const { title, icon } = KINDS[kind];
  return (
    <Screen title={title} scroll={!mayStillArrive}>
      {mayStillArrive ? (
        <Skeleton />
      ) : (
        <EmptyNotice
          icon={icon}
          tone={kind}
          title={`This ${kind} isn’t here`}
          message="It was deleted, or has not reached this device yet."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyNotice>
      )}
    </Screen>
  );
}
