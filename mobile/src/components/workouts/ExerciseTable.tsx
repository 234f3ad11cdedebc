import { MAX_SETS } from '@athlete/core/api/workouts';
import { exerciseKey } from '@athlete/core/exercises/names';
import { addSet } from '@athlete/core/workouts/edits';
import { alignWithLastTime, setMarks, type PastExercises } from '@athlete/core/workouts/history';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useUnits } from '@/hooks/account';
import { editExercise, useDraftExercise, type ExercisePlace } from '@/hooks/workoutDrafts';
import { LIVE_SLOT } from '@/stores/workoutDrafts';
import { space } from '@/theme';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ExerciseMenu, TrackingMenu } from './ExerciseMenu';
import { RestChoice } from './RestChoice';
import { SetRow } from './SetRow';
import { columnName, MAX_FIELDS_BESIDE_LAST_TIME, setTable } from './setTable';

function Heading({
  label,
  style,
  centered = true,
}: {
  label: string;
  style: ViewStyle;
  centered?: boolean;
}): ReactElement {
  return (
    <View style={style}>
      <Text variant="caption" ink="muted" centered={centered} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label.toUpperCase()}
      </Text>
    </View>
  );
}

/** It reads only the shape of its table, so ticking or typing in a set redraws that row alone. */
export const ExerciseTable = memo(function ExerciseTable({
  past,
  ...place
}: ExercisePlace & { past: PastExercises }): ReactElement | null {
  const units = useUnits();
  const [sheet, setSheet] = useState<'menu' | 'tracking'>();
  const exercise = useDraftExercise(place, ({ name, fields }) => ({ name, fields }));
  const setIds = useDraftExercise(place, ({ sets }) => sets.map(({ id }) => id));
  const warmups = useDraftExercise(place, ({ sets }) => sets.map(({ warmup }) => warmup));
  if (!exercise || !setIds || !warmups) return null;

  const { name, fields } = exercise;
  const isLive = place.slot === LIVE_SLOT;
  const kinds = warmups.map((warmup) => ({ warmup }));
  const marks = setMarks(kinds);
  const { lastSets = [], bests } = past.get(exerciseKey(name)) ?? {};
  const lastTimes = alignWithLastTime(kinds, lastSets);
  const showsLastTime = fields.length <= MAX_FIELDS_BESIDE_LAST_TIME;

  return (
    <Card flush>
      <Row gap="xs" style={styles.top}>
        <Fill>
          <Text role="heading" aria-level={2} variant="section" ink="accent">
            {name}
          </Text>
        </Fill>
        {isLive && <RestChoice name={name} />}
        <IconButton
          icon="ellipsis-horizontal"
          label={`${name} options`}
          ink="secondary"
          onPress={() => setSheet('menu')}
        />
      </Row>
      <Row aria-hidden style={[setTable.row, styles.headings]}>
        <Heading label="Set" style={setTable.edge} />
        {showsLastTime && <Heading label="Last" centered={false} style={setTable.lastTime} />}
        {fields.map((field) => (
          <Heading key={field} label={columnName(field, units)} style={setTable.cell} />
        ))}
        {isLive && <Heading label="Done" style={setTable.edge} />}
      </Row>
      {setIds.map((setId, index) => (
        <SetRow
          key={setId}
          {...place}
          setId={setId}
          position={index + 1}
          bests={bests}
          mark={marks[index] ?? ''}
          lastTime={showsLastTime ? lastTimes[index] : null}
        />
      ))}
      <Button
        label="Add set"
        aria-label={`Add set to ${name}`}
        icon="add"
        tone="neutral"
        look="plain"
        size="compact"
        disabled={setIds.length >= MAX_SETS}
        onPress={() => editExercise(place, addSet)}
      />
      {sheet === 'menu' && (
        <ExerciseMenu
          {...place}
          onChooseTracking={() => setSheet('tracking')}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'tracking' && (
        <TrackingMenu {...place} fields={fields} onClose={() => setSheet(undefined)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { paddingLeft: space.md, paddingRight: space.sm, paddingVertical: space.xs },
  headings: { paddingBottom: space.xs },
});
