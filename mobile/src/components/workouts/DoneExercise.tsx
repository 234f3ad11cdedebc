import type { WorkoutExercise } from '@athlete/core/api/workouts';
import { describeSet } from '@athlete/core/workouts/cells';
import { setMarks } from '@athlete/core/workouts/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/hooks/account';
import { space } from '@/theme';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function DoneExercise({ name, sets }: WorkoutExercise): ReactElement {
  const units = useUnits();
  const marks = setMarks(sets);
  return (
    <Card flush>
      <ListRow title={name} ink="accent" />
      {sets.length > 0 && (
        <View style={styles.sets}>
          {sets.map((set, index) => (
            <Row key={index} accessible>
              <Text variant="label" ink={set.warmup ? 'warning' : 'muted'} style={styles.mark}>
                {marks[index]}
              </Text>
              <Text ink={set.warmup ? 'secondary' : 'text'}>{describeSet(set, units)}</Text>
            </Row>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sets: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  mark: { minWidth: space.xl },
});
