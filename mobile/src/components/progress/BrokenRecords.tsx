import {
  recordsBrokenByRun,
  recordsBrokenByWorkout,
  type BrokenRecord,
  type RankedRun,
} from '@athlete/core/progress/records';
import type { CountedWorkout } from '@athlete/core/progress/entries';
import { describeCategory, describeMeasure } from '@athlete/core/progress/wording';
import { pluralize } from '@athlete/core/text';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import { useTrainingStore } from '@/stores/training/store';
import { tones } from '@/theme';

type BrokenRecordsProps =
  { workout: CountedWorkout; run?: undefined } | { run: RankedRun; workout?: undefined };

/** The records that a workout or run broke, saved or not. Nothing shows when it broke none. */
export function BrokenRecords({ workout, run }: BrokenRecordsProps): ReactElement | null {
  const workouts = useTrainingStore((state) => state.workouts);
  const runs = useTrainingStore((state) => state.runs);
  const records = useMemo(
    () => (workout ? recordsBrokenByWorkout(workout, workouts) : recordsBrokenByRun(run, runs)),
    [workout, workouts, run, runs],
  );
  if (records.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="trophy" ink="warning" />
        <Text role="heading" aria-level={2} variant="section" ink="warning">
          {pluralize(records.length, 'record')} broken
        </Text>
      </Row>
      {records.map((record) => (
        <BrokenRow key={record.key} record={record} />
      ))}
    </Card>
  );
}

function BrokenRow({ record }: { record: BrokenRecord }): ReactElement {
  const unitChoice = useUnits();
  const category = describeCategory(record);
  return (
    <Row accessible gap="md">
      <Fill>
        <Text variant="strong">{'exercise' in record ? record.exercise : category}</Text>
        {'exercise' in record && (
          <Text variant="small" ink="secondary">
            {category}
          </Text>
        )}
      </Fill>
      <View style={styles.figures}>
        <Text variant="strong">{describeMeasure(record.measure, record.value, unitChoice)}</Text>
        <Text variant="small" ink="secondary">
          was {describeMeasure(record.measure, record.previous, unitChoice)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tones.warning.tint },
  figures: { alignItems: 'flex-end' },
});
