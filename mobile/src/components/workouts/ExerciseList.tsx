import { MAX_EXERCISES } from '@athlete/core/api/workouts';
import { addExercise } from '@athlete/core/workouts/edits';
import { likelyNext } from '@athlete/core/workouts/history';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDraft, usePastExercises } from '@/hooks/workoutDrafts';
import { useTrainingStore } from '@/stores/training/store';
import { changeDraft } from '@/stores/workoutDrafts';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ExerciseTable } from './ExerciseTable';

const SUGGESTIONS = { toBegin: 10, toGoOn: 3 };

/** A draft's exercises, and the ways to add another. */
export function ExerciseList({ slot }: { slot: string }): ReactElement {
  const navigation = useNavigation();
  const past = usePastExercises(slot);
  const workouts = useTrainingStore((state) => state.workouts);
  const ids = useDraft(slot, ({ exercises }) => exercises.map(({ id }) => id)) ?? [];
  const names = useDraft(slot, ({ exercises }) => exercises.map(({ name }) => name));
  const isEmpty = ids.length === 0;
  const suggestions = useMemo(
    () =>
      names?.length
        ? likelyNext(workouts, names).slice(0, SUGGESTIONS.toGoOn)
        : [...past.values()].slice(0, SUGGESTIONS.toBegin).map(({ name }) => name),
    [workouts, past, names],
  );

  return (
    <>
      {ids.map((id) => (
        <ExerciseTable key={id} slot={slot} exerciseId={id} past={past} />
      ))}
      {isEmpty && suggestions.length === 0 && (
        <EmptyNotice
          icon="barbell"
          tone="workout"
          title="Add your first exercise"
          message="Next time, its sets will be filled in for you."
        />
      )}
      {suggestions.length > 0 && (
        <Row wrap gap="xs">
          <Text variant="label" ink="secondary" style={styles.lead}>
            {isEmpty ? 'Start with a recent exercise' : 'Last time you went on to'}
          </Text>
          {suggestions.map((name) => (
            <ChoiceChip
              key={name}
              icon="add"
              label={name}
              onPress={() => changeDraft(slot, (draft) => addExercise(draft, name, past))}
            />
          ))}
        </Row>
      )}
      <Button
        label="Add exercise"
        icon="search"
        look={isEmpty ? 'solid' : 'tinted'}
        disabled={ids.length >= MAX_EXERCISES}
        onPress={() => navigation.navigate('ExercisePicker', { slot })}
      />
    </>
  );
}

const styles = StyleSheet.create({ lead: { width: '100%' } });
