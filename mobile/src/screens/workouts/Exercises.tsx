import { describeDay } from '@athlete/core/calendar';
import { exerciseKey } from '@athlete/core/exercises/names';
import { searchExercises } from '@athlete/core/exercises/search';
import { pluralize } from '@athlete/core/text';
import type { PastExercise } from '@athlete/core/workouts/history';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { RenameSheet } from '@/components/workouts/RenameSheet';
import { WhenLoaded } from '@/components/workouts/WhenLoaded';
import { useToday } from '@/hooks/clock';
import { usePastExercises } from '@/hooks/workoutDrafts';
import { space } from '@/theme';

const TITLE = 'Your exercises';

/** Everything that the athlete has logged, to rename or merge. */
export function Exercises(): ReactElement {
  const today = useToday();
  const past = usePastExercises();
  const [query, setQuery] = useState('');
  const [renaming, setRenaming] = useState<PastExercise>();
  const names = [...past.values()].map(({ name }) => name).sort((one, other) => one.localeCompare(other));

  return (
    <WhenLoaded title={TITLE}>
      <Screen
        scroll={false}
        title={TITLE}
        underHeader={
          <View style={styles.search}>
            <SearchField label="Search your exercises" value={query} onChangeText={setQuery} />
          </View>
        }
      >
        <FlashList
          key={query}
          data={searchExercises(query, names).flatMap((name) => past.get(exerciseKey(name)) ?? [])}
          keyExtractor={({ name }) => name}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              detail={`${pluralize(item.workoutCount, 'workout')} · ${describeDay(item.lastDate, today)}`}
              trailing={<Icon name="create-outline" size={20} ink="muted" />}
              onPress={() => setRenaming(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyNotice
              icon="barbell-outline"
              title={past.size === 0 ? 'No exercises yet' : 'No match'}
              message={
                past.size === 0 ? 'Those that you log appear here, to rename or merge.' : 'Try fewer letters.'
              }
            />
          }
        />
        {renaming && <RenameSheet exercise={renaming} past={past} onClose={() => setRenaming(undefined)} />}
      </Screen>
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.md } });
