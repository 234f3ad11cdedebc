import type { ReactElement } from 'react';
import { BrokenRecords } from '@/components/progress/BrokenRecords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { DoneExercise } from '@/components/workouts/DoneExercise';
import { MissingWorkout } from '@/components/workouts/MissingWorkout';
import { WhenLoaded } from '@/components/workouts/WhenLoaded';
import { WorkoutHeadline } from '@/components/workouts/WorkoutHeadline';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import type { ScreenProps } from '@/routes';
import { showFailure, showToast } from '@/stores/toast';
import { training, useLoggedWorkout } from '@/stores/training/store';

/** A saved workout. Straight after Finish it is also the summary. */
export function WorkoutPage({ route, navigation }: ScreenProps<'Workout'>): ReactElement {
  const { workoutId, justFinished } = route.params;
  const workout = useLoggedWorkout(workoutId);
  const startWorkout = useStartWorkout();
  if (!workout) {
    return (
      <WhenLoaded title="Workout">
        <MissingWorkout />
      </WhenLoaded>
    );
  }

  const edit = (): void => navigation.navigate('WorkoutEditor', { workoutId });
  const remove = async (): Promise<void> => {
    navigation.goBack();
    const undo = await training.deleteEntry(workoutId);
    showToast({
      message: 'Workout deleted',
      action: { label: 'Undo', onPress: () => void undo().catch(showFailure) },
    });
  };

  return (
    <Screen
      title={justFinished ? 'Workout saved' : 'Workout'}
      actions={
        <>
          <IconButton icon="create-outline" label="Edit workout" onPress={edit} />
          <IconButton
            icon="trash-outline"
            label="Delete workout"
            onPress={() => void remove().catch(showFailure)}
          />
        </>
      }
      footer={
        justFinished ? (
          <Button
            label="Done"
            onPress={() => navigation.popTo('Tabs', { screen: 'Train', params: { segment: 'log' } })}
          />
        ) : (
          <Button label="Repeat workout" icon="repeat" onPress={() => startWorkout(workout)} />
        )
      }
    >
      <WorkoutHeadline workout={workout} />
      <BrokenRecords workout={workout} />
      {workout.notes ? (
        <Card>
          <Text selectable ink="secondary">
            {workout.notes}
          </Text>
        </Card>
      ) : (
        justFinished && <Button label="Add a note" icon="create-outline" look="tinted" onPress={edit} />
      )}
      {workout.exercises.map((exercise, index) => (
        <DoneExercise key={index} {...exercise} />
      ))}
    </Screen>
  );
}
