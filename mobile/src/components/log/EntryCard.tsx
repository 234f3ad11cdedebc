import { describeDay } from '@athlete/core/calendar';
import { isWorkout, kindOf, titleOf, type LogEntry } from '@athlete/core/progress/log';
import { volumeKg } from '@athlete/core/progress/strength';
import { describeRoundedWeight } from '@athlete/core/progress/wording';
import { pluralize } from '@athlete/core/text';
import {
  describeClock,
  describeDistance,
  describeMinutes,
  describePace,
  type UnitChoice,
} from '@athlete/core/units';
import { TYPE_LABELS } from '@athlete/core/workouts/titles';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import { useOpenEntry } from '@/hooks/openEntry';
import { useSyncState } from '@/stores/training/store';
import type { SyncState } from '@/stores/training/view';
import { colors, radius, space } from '@/theme';

const KIND_ICONS = { workout: 'barbell', run: 'walk' } as const;

const SYNC_MARKS: Record<SyncState, { icon: IconName; label: string }> = {
  synced: { icon: 'cloud-done-outline', label: 'Synced' },
  waiting: { icon: 'cloud-upload-outline', label: 'Not synced yet' },
  conflict: { icon: 'git-compare-outline', label: 'Two versions' },
  rejected: { icon: 'alert-circle-outline', label: 'Not accepted' },
};

function figuresOf(entry: LogEntry, { units, weightUnit }: UnitChoice): string[] {
  if (!isWorkout(entry)) {
    const pace = entry.avgPaceSecPerKm ? describePace(entry.avgPaceSecPerKm, units) : [];
    return [describeDistance(entry.distanceM, units), describeClock(entry.movingSec)].concat(pace);
  }
  const sets = entry.exercises.reduce((count, exercise) => count + exercise.sets.length, 0);
  const volume = volumeKg(entry.exercises);
  return [
    entry.durationMin > 0 && describeMinutes(entry.durationMin),
    sets > 0 && pluralize(sets, 'set'),
    volume > 0 && describeRoundedWeight(volume, weightUnit),
  ].filter((figure) => figure !== false);
}

interface EntryCardProps {
  entry: LogEntry;
  today: string;
}

export const EntryCard = memo(function EntryCard({ entry, today }: EntryCardProps): ReactElement {
  const openEntry = useOpenEntry();
  const figures = figuresOf(entry, useUnits());
  const syncState = useSyncState(entry.id);
  const kind = kindOf(entry);
  const day = describeDay(entry.date, today);
  const subtitle = isWorkout(entry) ? `${day} · ${TYPE_LABELS[entry.type]}` : day;
  const exercises = isWorkout(entry) ? entry.exercises.map(({ name }) => name).join(', ') : '';
  const mark = SYNC_MARKS[syncState];

  return (
    <Card
      fill={kind}
      aria-label={[titleOf(entry), subtitle, ...figures, mark.label].join(', ')}
      onPress={() => openEntry(kind, entry.id)}
      style={styles.card}
    >
      <View>
        <Row>
          <Fill>
            <Text variant="figure" numberOfLines={2}>
              {titleOf(entry)}
            </Text>
          </Fill>
          <Icon name={KIND_ICONS[kind]} ink="onFill" />
        </Row>
        <Row wrap style={styles.apart}>
          <Text variant="label" ink="onFill">
            {subtitle}
          </Text>
          <Row gap="xs" style={syncState !== 'synced' && styles.flag}>
            <Icon name={mark.icon} size={14} ink="onFill" />
            <Text variant="caption" ink="onFill">
              {mark.label}
            </Text>
          </Row>
        </Row>
      </View>
      {figures.length > 0 && (
        <Row wrap gap="xs">
          {figures.map((figure, index) => (
            <Text key={index} variant="strong" style={styles.figure}>
              {figure}
            </Text>
          ))}
        </Row>
      )}
      {exercises !== '' && (
        <Text variant="small" ink="onFill" numberOfLines={1}>
          {exercises}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm },
  apart: { justifyContent: 'space-between', rowGap: 0 },
  flag: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.shade,
  },
  figure: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: colors.shade,
  },
});
