import { cellText, scaleOf, type Cell, type SetField } from '@athlete/core/workouts/cells';
import { followersOf, tidyTimes, typeInSets } from '@athlete/core/workouts/edits';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useUnits } from '@/hooks/account';
import { editExercise, type ExercisePlace } from '@/hooks/workoutDrafts';
import { draftIn } from '@/stores/workoutDrafts';
import { colors, space, TEXT_GROWTH, typeScale } from '@/theme';
import { Input } from '@/components/ui/Input';
import { columnName, setTable } from './setTable';

// Number pads have no colon, which a time needs.
const KEYPADS = {
  weightKg: { inputMode: 'decimal' },
  distanceM: { inputMode: 'decimal' },
  reps: { inputMode: 'numeric' },
  seconds: { keyboardType: 'numbers-and-punctuation' },
} as const;

// On Android, a drag that begins on a centred single-line box does not scroll the page.
const LETS_PAGE_SCROLL =
  Platform.OS === 'android' && ({ multiline: true, submitBehavior: 'blurAndSubmit' } as const);

/** Longer text, such as 1:35:00, is set smaller to fit a narrow phone. */
const ROOMY_LENGTH = 5;

interface SetCellProps extends ExercisePlace {
  setId: number;
  setName: string;
  field: SetField;
  fields: readonly SetField[];
  cell: Cell | undefined;
  done: boolean;
  invalid: boolean;
  onTyping: (isTyping: boolean) => void;
}

export function SetCell({
  setId,
  setName,
  field,
  fields,
  cell,
  done,
  invalid,
  onTyping,
  ...place
}: SetCellProps): ReactElement {
  const units = useUnits();
  const scale = scaleOf(field, fields, units);
  const shown = cellText(field, cell, scale);
  // Chosen at the first keystroke, since half a number may match other sets by chance.
  const followers = useRef<number[]>(undefined);

  const type = (text: string): void =>
    editExercise(place, (exercise) => {
      followers.current ??= draftIn(place.slot)?.original ? [] : followersOf(exercise, setId, field);
      const stillToDo = exercise.sets.filter(
        ({ id, doneAt }) => followers.current?.includes(id) && doneAt === undefined,
      );
      return typeInSets(exercise, [setId, ...stillToDo.map(({ id }) => id)], field, { text, scale });
    });
  const leave = (): void => {
    if (field === 'seconds' && followers.current) editExercise(place, tidyTimes);
    followers.current = undefined;
    onTyping(false);
  };

  return (
    <Input
      label={`${setName} ${columnName(field, units)}`}
      {...KEYPADS[field]}
      {...LETS_PAGE_SCROLL}
      value={shown}
      placeholder={field === 'seconds' ? (scale === 1 ? 'sec' : 'min') : '–'}
      invalid={invalid}
      selectTextOnFocus
      autoCorrect={false}
      enterKeyHint="done"
      maxFontSizeMultiplier={TEXT_GROWTH.tight}
      onChangeText={type}
      onFocus={() => onTyping(true)}
      onBlur={leave}
      style={[setTable.cell, styles.input, shown.length > ROOMY_LENGTH && styles.long, done && styles.done]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 0,
    paddingVertical: space.xs,
    textAlign: 'center',
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  long: { fontSize: typeScale.small.fontSize },
  done: { backgroundColor: colors.clear, borderColor: colors.clear },
});
