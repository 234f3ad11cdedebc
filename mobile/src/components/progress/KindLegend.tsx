import type { EntryKind } from '@athlete/core/api/training';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, space, tones } from '@/theme';

/** Round for a run and square for a workout, so that colour is not the only difference. */
export function KindDot({ kind }: { kind: EntryKind }): ReactElement {
  return <View style={[styles.dot, kind === 'run' && styles.round, { backgroundColor: tones[kind].ink }]} />;
}

export function KindLegend(): ReactElement {
  return (
    <Row aria-hidden gap="xs">
      <KindDot kind="workout" />
      <Text variant="caption" ink="secondary" style={styles.name}>
        Workouts
      </Text>
      <KindDot kind="run" />
      <Text variant="caption" ink="secondary">
        Runs
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 1 },
  round: { borderRadius: radius.round },
  name: { marginRight: space.sm },
});
