import type { ReactElement } from 'react';
import { EntryActions } from '@/components/log/EntryActions';
import { BrokenRecords } from '@/components/progress/BrokenRecords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { DoneExercise } from '@/components/workouts/DoneExercise';
import { MissingEntry } from '@/components/log/MissingEntry';
import { WhenLoaded } from '@/components/workouts/WhenLoaded';
import { WorkoutHeadline } from '@/components/workouts/WorkoutHeadline';
import { useStartWorkout } from '@/hooks/startWorkout';
import type { ScreenProps } from '@/routes';
import { useLoggedWorkout } from '@/stores/training/store';

/** A saved workout. Straight after Finish it is also the summary. */
export function WorkoutPage({ route, navigation }: ScreenProps<'Workout'>): ReactElement {
  const { workoutId, justFinished } = route.params;
  const workout = useLoggedWorkout(workoutId);
  const startWorkout = useStartWorkout();
  if (!workout) {
    return (
      <WhenLoaded title="Workout">
        <MissingEntry kind="workout" />
      </WhenLoaded>
    );
  }

  const edit = (): void => navigation.navigate('WorkoutEditor', { workoutId });

  return (
    <Screen
      title={justFinished ? 'Workout saved' : 'Workout'}
      actions={<EntryActions kind="workout" id={workoutId} onEdit={edit} />}
      footer={
        justFinished ? (
          <Button
            label="Done"
            onPress={() => navigation.popTo('Tabs', { screen: 'Train', params: { segment: 'log' } })}
          />
        ) : (
          <Button label="Repeat workout" icon="repeat" tone="workout" onPress={() => startWorkout(workout)} />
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
