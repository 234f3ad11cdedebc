import type { WorkoutEntry } from '@athlete/core/api/training';
import { describeDate } from '@athlete/core/calendar';
import { volumeKg } from '@athlete/core/progress/strength';
import { formatRoundedWeight } from '@athlete/core/progress/wording';
import { formatMinutes } from '@athlete/core/units';
import { TYPE_LABELS } from '@athlete/core/workouts/titles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/hooks/account';
import { colors, radius, space } from '@/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** A workout's title and its four figures. */
export function WorkoutHeadline({ workout }: { workout: WorkoutEntry }): ReactElement {
  const { weightUnit } = useUnits();
  const { title, date, type, durationMin, exercises } = workout;
  const sets = exercises.flatMap((exercise) => exercise.sets);
  const volume = volumeKg(exercises);
  const reps = sets.reduce((total, set) => total + (set.reps ?? 0), 0);
  const figures = {
    Duration: durationMin > 0 ? formatMinutes(durationMin) : '–',
    ...(volume === 0 && reps > 0
      ? { Reps: String(reps) }
      : { Volume: volume > 0 ? formatRoundedWeight(volume, weightUnit) : '–' }),
    Exercises: String(exercises.length),
    Sets: String(sets.length),
  };

  return (
    <Card fill="workout">
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="small" ink="onFill">
          {describeDate(date, 'full')} · {TYPE_LABELS[type]}
        </Text>
      </View>
      <Row wrap>
        {Object.entries(figures).map(([label, value]) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text variant="caption" ink="onFill">
              {label}
            </Text>
            <Text variant="figure">{value}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.shade,
  },
});
