import type { WorkoutSet } from '@athlete/core/api/workouts';
import { describeDate } from '@athlete/core/calendar';
import { describeClock, describeDistance, describeMinutes, type UnitChoice } from '@athlete/core/units';
import { describeSet } from '@athlete/core/workouts/cells';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import type { Version } from '@/stores/training/records';
import { colors, radius, space } from '@/theme';

const setLine = (set: WorkoutSet, units: UnitChoice): string =>
  describeSet(set, units) + (set.warmup ? ' (warm-up)' : '');

/** Everything that an edit can change, so that two versions can be told apart. */
function linesOf(version: Version | undefined, units: UnitChoice): (string | undefined)[] {
  if (!version?.record) return ['Deleted'];
  const { title, date, notes } = version.record;
  const day = describeDate(date, 'full');
  if (version.kind === 'run') {
    const { distanceM, movingSec } = version.record;
    return [
      title || 'Run',
      `${day} · ${describeDistance(distanceM, units.units)} · ${describeClock(movingSec)}`,
      notes,
    ];
  }
  const { type, durationMin, exercises } = version.record;
  const lifts = exercises.map(
    ({ name, sets }) => `${name}: ${sets.map((set) => setLine(set, units)).join(', ')}`,
  );
  return [title, `${day} · ${type} · ${describeMinutes(durationMin)}`, ...lifts, notes];
}

export function VersionSummary({
  label,
  version,
}: {
  label: string;
  version: Version | undefined;
}): ReactElement {
  const [heading, ...details] = linesOf(version, useUnits());
  return (
    <View style={styles.version}>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      <Text variant="strong">{heading}</Text>
      {details.length > 0 && <Text variant="small">{details.filter(Boolean).join('\n')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  version: { padding: space.md, gap: space.xs, borderRadius: radius.tile, backgroundColor: colors.page },
});
