import { blankDraft, draftOfSaved } from '@athlete/core/workouts/draft';
import { usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ExerciseList } from '@/components/workouts/ExerciseList';
import { MissingEntry } from '@/components/log/MissingEntry';
import { WhenLoaded } from '@/components/workouts/WhenLoaded';
import { WorkoutDetails } from '@/components/workouts/WorkoutDetails';
import { newId } from '@/device/ids';
import { useSaveDraft } from '@/hooks/saveDraft';
import { useDraft } from '@/hooks/workoutDrafts';
import type { ScreenProps } from '@/routes';
import { ask } from '@/stores/dialog';
import { useTrainingStore, useLoggedWorkout } from '@/stores/training/store';
import { draftIn, PAST_SLOT, putDraft } from '@/stores/workoutDrafts';

function openDraft(slot: string): void {
  const saved = useTrainingStore.getState().workouts.find(({ id }) => id === slot);
  putDraft(slot, saved ? draftOfSaved(saved) : blankDraft(newId(), Date.now()));
}

function Editor({
  slot,
  title,
  navigation,
}: { slot: string; title: string } & Pick<ScreenProps<'WorkoutEditor'>, 'navigation'>): ReactElement {
  const [isRestored, setIsRestored] = useState(() => draftIn(slot)?.edited === true);
  const isEdited = useDraft(slot, ({ edited }) => edited) === true;
  const { save, saving } = useSaveDraft(slot, (workoutId) =>
    slot === PAST_SLOT
      ? navigation.replace('Workout', { workoutId, justFinished: true })
      : navigation.goBack(),
  );

  useLayoutEffect(() => {
    if (!draftIn(slot)?.edited) openDraft(slot);
    return () => {
      if (!draftIn(slot)?.edited) putDraft(slot, undefined);
    };
  }, [slot]);

  usePreventRemove(isEdited, ({ data: { action } }) => {
    // A draft that has just been saved is gone before this hook hears of it.
    if (!draftIn(slot)) return navigation.dispatch(action);
    const choices = [{ answer: 'discard', label: 'Discard changes', look: 'danger' as const }];
    void ask({ title: 'Leave without saving?', choices, cancelLabel: 'Keep editing' }).then((answer) => {
      if (!answer) return;
      putDraft(slot, undefined);
      navigation.dispatch(action);
    });
  });

  const startOver = (): void => {
    openDraft(slot);
    setIsRestored(false);
  };

  return (
    <Screen
      tight
      title={title}
      actions={<Button label="Save" tone="success" size="compact" busy={saving} onPress={save} />}
      banner={
        isRestored && (
          <Notice
            banner
            message="These are the changes that you had not saved."
            action={{ label: 'Discard', onPress: startOver }}
          />
        )
      }
    >
      <WorkoutDetails slot={slot} />
      <ExerciseList slot={slot} />
    </Screen>
  );
}

/** Edits a saved workout, or enters one that is already over. */
export function WorkoutEditor({ route, navigation }: ScreenProps<'WorkoutEditor'>): ReactElement {
  const slot = route.params?.workoutId ?? PAST_SLOT;
  const title = slot === PAST_SLOT ? 'Past workout' : 'Edit workout';
  const saved = useLoggedWorkout(slot);
  // Changes outlive a deletion on another phone: saving them brings the workout back.
  const isEdited = useDraft(slot, ({ edited }) => edited);
  return (
    <WhenLoaded title={title}>
      {slot === PAST_SLOT || saved || isEdited ? (
        <Editor slot={slot} title={title} navigation={navigation} />
      ) : (
        <MissingEntry kind="workout" />
      )}
    </WhenLoaded>
  );
}
