import type { SetBests } from '@athlete/core/api/progress';
import type { WorkoutSet } from '@athlete/core/api/workouts';
import { describeSet } from '@athlete/core/workouts/cells';
import { changeExercise, changeSet, copyIntoSet } from '@athlete/core/workouts/edits';
import { isBlank, setProblem, unreadableCell } from '@athlete/core/workouts/finish';
import { setsRecord } from '@athlete/core/workouts/liveRecords';
import { restFrom } from '@athlete/core/workouts/rest';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { signalSetDone } from '@/device/workoutSignals';
import { useUnits } from '@/hooks/account';
import { editExercise, restSecFor, useDraftExercise, type ExercisePlace } from '@/hooks/workoutDrafts';
import { changeDraft, LIVE_SLOT } from '@/stores/workoutDrafts';
import { colors, radius, space, TEXT_GROWTH, tones } from '@/theme';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SetCell } from './SetCell';
import { SetMenu } from './SetMenu';
import { setTable } from './setTable';

interface SetRowProps extends ExercisePlace {
  setId: number;
  /** Its number, or W. */
  mark: string;
  /** From 1, among all the exercise's sets. */
  position: number;
  bests: SetBests | undefined;
  /** The matching set of last time. Null leaves the column out. */
  lastTime: WorkoutSet | undefined | null;
}

export const SetRow = memo(function SetRow({
  setId,
  mark,
  position,
  bests,
  lastTime,
  ...place
}: SetRowProps): ReactElement | null {
  const units = useUnits();
  const [isTyping, setIsTyping] = useState(false);
  const [tickRefused, setTickRefused] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const row = useDraftExercise(place, (exercise, { refused }) => ({
    name: exercise.name,
    fields: exercise.fields,
    refused,
    set: exercise.sets.find(({ id }) => id === setId),
    isRecord: bests && setsRecord(exercise, setId, bests),
  }));
  if (!row?.set) return null;

  const { name, fields, set, refused, isRecord } = row;
  const done = set.doneAt !== undefined;
  const setName = `${name} ${set.warmup ? `warm-up ${position}` : `set ${mark}`}`;
  const mustBeComplete = tickRefused || done || (refused && !isBlank(set, fields));
  const problem = isTyping ? undefined : (mustBeComplete ? setProblem : unreadableCell)(set, fields);

  const toggle = (): void => {
    Keyboard.dismiss();
    const isRefused = !done && setProblem(set, fields) !== undefined;
    setTickRefused(isRefused);
    if (isRefused) return;
    const doneAt = done ? undefined : Date.now();
    changeDraft(place.slot, (draft) => {
      const ticked = changeExercise(draft, place.exerciseId, (exercise) =>
        changeSet(exercise, setId, { doneAt }),
      );
      if (doneAt !== undefined) return { ...ticked, rest: restFrom(doneAt, restSecFor(name)) };
      return draft.rest?.startedAt === set.doneAt ? { ...ticked, rest: undefined } : ticked;
    });
    if (!done) signalSetDone();
  };

  return (
    <View style={[styles.set, done && styles.done]}>
      <Row style={setTable.row}>
        <Touchable aria-label={`${setName} options`} onPress={() => setMenuOpen(true)} style={setTable.edge}>
          <View style={styles.mark}>
            <Text
              variant="label"
              ink={set.warmup ? 'warning' : 'text'}
              maxFontSizeMultiplier={TEXT_GROWTH.tight}
            >
              {mark}
            </Text>
          </View>
        </Touchable>
        {lastTime === undefined && (
          <View style={setTable.lastTime}>
            <Text aria-hidden variant="small" ink="muted">
              –
            </Text>
          </View>
        )}
        {lastTime && (
          <Touchable
            aria-label={`Use last time’s ${describeSet(lastTime, units)}`}
            onPress={() => editExercise(place, (exercise) => copyIntoSet(exercise, setId, lastTime))}
            style={setTable.lastTime}
          >
            <Text
              variant="small"
              ink={done ? 'secondary' : 'muted'}
              numberOfLines={2}
              maxFontSizeMultiplier={TEXT_GROWTH.tight}
            >
              {describeSet(lastTime, units, 'short')}
            </Text>
          </Touchable>
        )}
        {fields.map((field) => (
          <SetCell
            key={field}
            {...place}
            setId={setId}
            setName={setName}
            field={field}
            fields={fields}
            cell={set.cells[field]}
            done={done}
            invalid={problem?.field === field}
            onTyping={setIsTyping}
          />
        ))}
        {place.slot === LIVE_SLOT && (
          <Touchable
            role="checkbox"
            aria-checked={done}
            aria-label={`${setName} done${isRecord ? ', a new record' : ''}`}
            onPress={toggle}
            style={[setTable.edge, styles.tick, done && styles.ticked, isRecord && styles.record]}
          >
            {isRecord ? (
              <Icon name="trophy" ink="warning" />
            ) : (
              <Icon name="checkmark" size={24} ink={done ? 'text' : 'muted'} />
            )}
          </Touchable>
        )}
      </Row>
      {problem && (
        <Text role="alert" variant="small" ink="danger" style={styles.problem}>
          {problem.message}
        </Text>
      )}
      {menuOpen && <SetMenu {...place} setId={setId} title={setName} onClose={() => setMenuOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  set: { paddingVertical: space.xs - 1 },
  done: { backgroundColor: tones.success.tint },
  mark: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.shade,
  },
  tick: { borderRadius: radius.button, borderWidth: 1, borderColor: colors.border },
  ticked: { borderColor: tones.success.fill, backgroundColor: tones.success.fill },
  record: { borderColor: tones.warning.ink, backgroundColor: tones.warning.fill },
  problem: { paddingHorizontal: space.md, paddingTop: space.xs, textAlign: 'right' },
});
