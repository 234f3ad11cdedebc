import { findExercise } from '@athlete/core/exercises/names';
import { pluralize } from '@athlete/core/text';
import { describeSet } from '@athlete/core/workouts/cells';
import type { PastExercise } from '@athlete/core/workouts/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '@/hooks/account';
import { colors, space } from '@/theme';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

function describeTraits(name: string): string {
  const known = findExercise(name);
  if (!known) return 'Custom exercise';
  const traits = `${known.muscles.join(', ')} · ${known.equipment[0] ?? 'body weight'}`
    .replace('pullup', 'pull-up')
    .replace('_', ' ');
  return traits.charAt(0).toUpperCase() + traits.slice(1);
}

interface PickerRowProps {
  name: string;
  past: PastExercise | undefined;
  isInWorkout: boolean;
  onPick: () => void;
  /** Adds it and stays in the picker. */
  onAdd?: () => void;
}

export function PickerRow({ name, past, isInWorkout, onPick, onAdd }: PickerRowProps): ReactElement {
  const units = useUnits();
  const lastSet = past?.lastSets.at(-1);
  return (
    <Row style={[styles.row, isInWorkout && styles.added]}>
      <Touchable aria-label={name} onPress={onPick} style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" ink={lastSet ? 'workout' : 'muted'}>
          {past && lastSet
            ? `${pluralize(past.lastSets.length, 'set')} · ${describeSet(lastSet, units)}`
            : describeTraits(name)}
        </Text>
      </Touchable>
      {isInWorkout ? (
        <Chip label="Added" tone="success" icon="checkmark" />
      ) : (
        onAdd && (
          <IconButton
            icon="add-circle-outline"
            ink="accent"
            label={`Add ${name} and pick more`}
            onPress={onAdd}
          />
        )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  added: { paddingRight: space.lg },
  words: { flex: 1, paddingVertical: space.sm },
});
