import { changeSet } from '@athlete/core/workouts/edits';
import type { ReactElement } from 'react';
import { editExercise, useDraftExercise, type ExercisePlace } from '@/hooks/workoutDrafts';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { listActions } from './listActions';

interface SetMenuProps extends ExercisePlace {
  setId: number;
  title: string;
  onClose: () => void;
}

export function SetMenu({ setId, title, onClose, ...place }: SetMenuProps): ReactElement | null {
  const sets = useDraftExercise(place, (exercise) => exercise.sets);
  const set = sets?.find(({ id }) => id === setId);
  if (!sets || !set) return null;
  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        {
          label: set.warmup ? 'Make it a working set' : 'Make it a warm-up',
          icon: set.warmup ? 'barbell-outline' : 'flame-outline',
          onPress: () =>
            editExercise(place, (exercise) =>
              changeSet(exercise, setId, { warmup: set.warmup ? undefined : true }),
            ),
        },
        ...listActions('set', set, sets, (change) =>
          editExercise(place, (exercise) => ({ ...exercise, sets: change(exercise.sets) })),
        ),
      ]}
    />
  );
}
