import { hasContent } from '@athlete/core/workouts/draft';
import { suggestTitle } from '@athlete/core/workouts/titles';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Screen } from '@/components/ui/Screen';
import { ExerciseList } from '@/components/workouts/ExerciseList';
import { LiveFigures } from '@/components/workouts/LiveFigures';
import { RestBar } from '@/components/workouts/RestBar';
import { WhenLoaded } from '@/components/workouts/WhenLoaded';
import { WorkoutDetails } from '@/components/workouts/WorkoutDetails';
import { useSaveDraft } from '@/hooks/saveDraft';
import { useStartWorkout } from '@/hooks/startWorkout';
import { useDraft } from '@/hooks/workoutDrafts';
import type { ScreenProps } from '@/routes';
import { confirmDanger } from '@/stores/dialog';
import { draftIn, LIVE_SLOT, putDraft } from '@/stores/workoutDrafts';

export function LiveWorkout({ navigation }: ScreenProps<'LiveWorkout'>): ReactElement {
  const startWorkout = useStartWorkout();
  const title = useDraft(
    LIVE_SLOT,
    (draft) => draft.title.trim() || suggestTitle(draft.type, draft.exercises),
  );
  const { save, saving } = useSaveDraft(LIVE_SLOT, (workoutId) =>
    navigation.replace('Workout', { workoutId, justFinished: true }),
  );

  const discard = async (): Promise<void> => {
    const draft = draftIn(LIVE_SLOT);
    const losesSomething = draft && hasContent(draft);
    if (
      losesSomething &&
      !(await confirmDanger('Discard this workout?', 'Nothing in it will be saved.', 'Discard'))
    )
      return;
    putDraft(LIVE_SLOT, undefined);
    navigation.goBack();
  };

  return (
    <WhenLoaded title="Workout">
      {title === undefined ? (
        <Screen title="Workout">
          <EmptyNotice icon="barbell-outline" title="No workout in progress">
            <Button label="New workout" onPress={() => startWorkout()} />
          </EmptyNotice>
        </Screen>
      ) : (
        <Screen
          tight
          title={title}
          underHeader={<LiveFigures />}
          dock={<RestBar />}
          actions={
            <Button
              label="Finish"
              icon="checkmark-done"
              tone="success"
              size="compact"
              busy={saving}
              onPress={save}
            />
          }
        >
          <ExerciseList slot={LIVE_SLOT} />
          <WorkoutDetails slot={LIVE_SLOT} />
          <Button label="Discard workout" tone="danger" look="plain" onPress={() => void discard()} />
        </Screen>
      )}
    </WhenLoaded>
  );
}
