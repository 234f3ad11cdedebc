import type { SetField } from '@athlete/core/workouts/cells';
import { TRACKINGS } from '@athlete/core/workouts/draft';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { editExercise, useDraft, type ExercisePlace } from '@/hooks/workoutDrafts';
import { changeDraft } from '@/stores/workoutDrafts';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { listActions } from './listActions';

type MenuProps = ExercisePlace & { onClose: () => void };

export function ExerciseMenu({
  slot,
  exerciseId,
  onClose,
  onChooseTracking,
}: MenuProps & { onChooseTracking: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const exercises = useDraft(slot, (draft) => draft.exercises);
  const exercise = exercises?.find(({ id }) => id === exerciseId);
  if (!exercises || !exercise) return null;

  return (
    <MenuSheet
      title={exercise.name}
      onClose={onClose}
      items={[
        { label: 'Track weight, reps or time', icon: 'options-outline', onPress: onChooseTracking },
        {
          label: 'Replace exercise',
          icon: 'swap-horizontal',
          onPress: () => navigation.navigate('ExercisePicker', { slot, replacing: String(exerciseId) }),
        },
        ...listActions('exercise', exercise, exercises, (change) =>
          changeDraft(slot, (draft) => ({ exercises: change(draft.exercises) })),
        ),
      ]}
    />
  );
}

export function TrackingMenu({
  fields: current,
  onClose,
  ...place
}: MenuProps & { fields: SetField[] }): ReactElement {
  return (
    <MenuSheet
      title="Track"
      onClose={onClose}
      items={TRACKINGS.map(({ label, fields }) => ({
        label,
        icon: fields.join() === current.join() ? 'radio-button-on' : 'radio-button-off',
        onPress: () => editExercise(place, (exercise) => ({ ...exercise, fields })),
      }))}
    />
  );
}
