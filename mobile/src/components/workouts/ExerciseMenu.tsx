import { TRACKINGS } from '@athlete/core/workouts/draft';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { editExercise, useDraft, type ExercisePlace } from '@/hooks/workoutDrafts';
import { changeDraft } from '@/stores/workoutDrafts';
import { ChoiceChip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { listActions } from './listActions';
import { MenuSheet } from './MenuSheet';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export function ExerciseMenu({
  onClose,
  ...place
}: ExercisePlace & { onClose: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const { slot, exerciseId } = place;
  const exercises = useDraft(slot, (draft) => draft.exercises);
  const exercise = exercises?.find(({ id }) => id === exerciseId);
  if (!exercises || !exercise) return null;

  return (
    <MenuSheet
      title={exercise.name}
      onClose={onClose}
      items={[
        {
          label: 'Replace exercise',
          icon: 'swap-horizontal',
          onPress: () => navigation.navigate('ExercisePicker', { slot, replacing: String(exerciseId) }),
        },
        ...listActions('exercise', exercise, exercises, (change) =>
          changeDraft(slot, (draft) => ({ exercises: change(draft.exercises) })),
        ),
      ]}
    >
      <Row wrap role="group" aria-label="Measured by" style={styles.trackings}>
        {TRACKINGS.map(({ label, fields }) => (
          <ChoiceChip
            key={label}
            label={label}
            selected={fields.join() === exercise.fields.join()}
            onPress={() => {
              editExercise(place, (current) => ({ ...current, fields }));
              onClose();
            }}
          />
        ))}
      </Row>
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  trackings: { rowGap: 0, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
