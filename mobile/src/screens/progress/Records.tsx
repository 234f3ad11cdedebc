import type { TrainingLog } from '@athlete/core/progress/log';
import { exerciseRecords, runRecords, type PersonalRecord } from '@athlete/core/progress/records';
import { longestStreak } from '@athlete/core/progress/streak';
import { pluralize } from '@athlete/core/text';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NothingLogged } from '@/components/log/NothingLogged';
import { RecordGroup, type RecordGroupProps } from '@/components/progress/RecordGroup';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatTile, TileRow } from '@/components/ui/StatTile';
import { useTrainingLog } from '@/hooks/trainingLog';
import type { ScreenProps } from '@/routes';
import { space } from '@/theme';

function groupRecords({ workouts, runs }: TrainingLog): RecordGroupProps[] {
  const byExercise = new Map<string, PersonalRecord[]>();
  for (const record of exerciseRecords(workouts)) {
    if ('exercise' in record)
      byExercise.set(record.exercise, [...(byExercise.get(record.exercise) ?? []), record]);
  }
  return [
    { title: 'Runs', records: runRecords(runs) },
    ...[...byExercise].map(([title, records]) => ({ title, records })),
  ].filter(({ records }) => records.length > 0);
}

export function Records({ navigation }: ScreenProps<'Records'>): ReactElement {
  const log = useTrainingLog();
  const groups = useMemo(() => groupRecords(log), [log]);
  const streak = useMemo(() => longestStreak([...log.workouts, ...log.runs].map(({ date }) => date)), [log]);

  return (
    <Screen title="Records" scroll={false}>
      <FlashList
        data={groups}
        renderItem={({ item }) => (
          <View style={styles.group}>
            <RecordGroup {...item} />
          </View>
        )}
        ListHeaderComponent={
          streak === 0 ? (
            <NothingLogged message="Your heaviest lifts and fastest runs will be kept here." />
          ) : (
            <TileRow>
              <StatTile
                tone="warning"
                icon="flame"
                label="Longest streak"
                value={pluralize(streak, 'week')}
              />
            </TileRow>
          )
        }
        ListFooterComponent={
          log.workouts.length > 0 ? (
            <Button
              label="Rename or merge exercises"
              look="plain"
              style={styles.footer}
              onPress={() => navigation.navigate('Exercises')}
            />
          ) : null
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  group: { paddingTop: space.xl },
  footer: { marginTop: space.lg },
});
