import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTrainingStore } from '@/stores/training/store';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

export function MissingWorkout(): ReactElement {
  const navigation = useNavigation();
  const mayStillArrive = useTrainingStore(({ syncing }) => syncing);
  return (
    <Screen title="Workout">
      {mayStillArrive ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="barbell-outline"
          title="This workout isn’t here"
          message="It was deleted, or has not reached this device yet."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
