import { workoutExerciseSchema } from '@athlete/core/api/workouts';
import { exerciseKey } from '@athlete/core/exercises/names';
import { searchExercises } from '@athlete/core/exercises/search';
import { pluralize } from '@athlete/core/text';
import {
  knownNames,
  renameExercise,
  type PastExercise,
  type PastExercises,
} from '@athlete/core/workouts/history';
import { useState, type ReactElement } from 'react';
import { showFailure, showToast } from '@/stores/toast';
import { training, useTrainingStore } from '@/stores/training/store';
import { changeDraft, LIVE_SLOT } from '@/stores/workoutDrafts';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

const MAX_SUGGESTIONS = 4;

async function renameEverywhere(from: string, to: string, message: string): Promise<void> {
  const { workouts } = useTrainingStore.getState();
  const changed = renameExercise(workouts, from, to);
  const changedIds = new Set(changed.map(({ id }) => id));
  const before = workouts.filter(({ id }) => changedIds.has(id));
  await training.saveWorkouts(changed);
  changeDraft(LIVE_SLOT, (draft) => renameExercise([draft], from, to)[0] ?? draft);
  showToast({
    message,
    action: { label: 'Undo', onPress: () => void training.saveWorkouts(before).catch(showFailure) },
  });
}

interface RenameSheetProps {
  exercise: PastExercise;
  past: PastExercises;
  onClose: () => void;
}

/** Renaming to a name that has a history of its own merges the two. */
export function RenameSheet({ exercise, past, onClose }: RenameSheetProps): ReactElement {
  const [typed, setTyped] = useState(exercise.name);
  const [saving, setSaving] = useState(false);
  const { data: name, error } = workoutExerciseSchema.shape.name.safeParse(typed);
  const other = past.get(exerciseKey(typed));
  const mergesWith = other && exerciseKey(other.name) !== exerciseKey(exercise.name) ? other : undefined;
  const suggestions = searchExercises(typed, knownNames(past))
    .filter((suggestion) => suggestion !== exercise.name && suggestion !== name)
    .slice(0, MAX_SUGGESTIONS);

  const save = (): void => {
    if (name === undefined) return;
    setSaving(true);
    void renameEverywhere(exercise.name, name, `${mergesWith ? 'Merged into' : 'Renamed to'} ${name}`)
      .then(onClose, showFailure)
      .finally(() => setSaving(false));
  };

  return (
    <Sheet holdsTyping={typed !== exercise.name} title="Rename or merge" onClose={onClose}>
      <Field
        label="Name"
        value={typed}
        onChangeText={setTyped}
        error={error?.issues[0]?.message}
        hint="Give it another exercise’s name to merge the two."
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((suggestion) => (
            <ChoiceChip key={suggestion} label={suggestion} onPress={() => setTyped(suggestion)} />
          ))}
        </Row>
      )}
      {mergesWith && (
        <Notice
          icon="git-merge-outline"
          message={`${exercise.name} (${pluralize(exercise.workoutCount, 'workout')}) and ${mergesWith.name} (${pluralize(mergesWith.workoutCount, 'workout')}) will share one history and one set of records.`}
        />
      )}
      <Button
        label={mergesWith ? 'Merge' : 'Rename'}
        busy={saving}
        disabled={name === undefined || name === exercise.name}
        onPress={save}
      />
    </Sheet>
  );
}
