import { workoutExerciseSchema } from '@athlete/core/api/workouts';
import { STAPLES } from '@athlete/core/exercises/catalogue';
import { exerciseGroupOf, exerciseKey } from '@athlete/core/exercises/names';
import { searchExercises } from '@athlete/core/exercises/search';
import { MUSCLE_GROUPS } from '@athlete/core/exercises/traits';
import { addExercise, replaceExercise } from '@athlete/core/workouts/edits';
import { knownNames } from '@athlete/core/workouts/history';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { PickerRow } from '@/components/workouts/PickerRow';
import { useDraft, usePastExercises } from '@/hooks/workoutDrafts';
import type { ScreenProps } from '@/routes';
import { changeDraft } from '@/stores/workoutDrafts';
import { space } from '@/theme';

const GROUPS = [...Object.keys(MUSCLE_GROUPS), 'Cardio', 'Mobility'];

export function ExercisePicker({ route, navigation }: ScreenProps<'ExercisePicker'>): ReactElement {
  const { slot, replacing } = route.params;
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<string>();
  const [hasAdded, setHasAdded] = useState(false);
  const past = usePastExercises();
  const pastBeforeDraft = usePastExercises(slot);
  const inWorkout = useDraft(slot, ({ exercises }) => exercises.map(({ name }) => exerciseKey(name)));
  const allNames = useMemo(() => knownNames(past), [past]);

  const typed = query.trim();
  // A search looks everywhere, so that a chip cannot hide the very exercise that was typed.
  const names = typed
    ? searchExercises(typed, allNames)
    : allNames.filter((name) => !group || exerciseGroupOf(name) === group);
  const custom =
    typed && exerciseKey(names[0] ?? '') !== exerciseKey(typed)
      ? workoutExerciseSchema.shape.name.safeParse(typed)
      : undefined;
  const sectionOf = (name: string): string => {
    if (past.has(exerciseKey(name))) return 'Recent';
    return STAPLES.includes(name) ? 'Staples' : 'A to Z';
  };
  const sections = typed ? [] : names.map(sectionOf);

  const add = (name: string): void => {
    changeDraft(slot, (draft) =>
      replacing === undefined
        ? addExercise(draft, name, pastBeforeDraft)
        : replaceExercise(draft, Number(replacing), name, pastBeforeDraft),
    );
    setHasAdded(true);
  };
  const pick = (name: string): void => {
    // A second tap may land while the screen slides away.
    if (!navigation.isFocused()) return;
    add(name);
    navigation.goBack();
  };

  return (
    <Screen
      scroll={false}
      title={replacing === undefined ? 'Add exercise' : 'Replace exercise'}
      actions={
        hasAdded ? (
          <Button label="Done" size="compact" onPress={() => navigation.goBack()} />
        ) : (
          past.size > 0 && (
            <IconButton
              icon="create-outline"
              label="Rename or merge exercises"
              onPress={() => navigation.navigate('Exercises')}
            />
          )
        )
      }
      underHeader={
        <>
          <View style={styles.search}>
            <SearchField
              label="Search exercises"
              placeholder="Search, or name your own"
              autoCapitalize="words"
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.groups}
          >
            {[undefined, ...GROUPS].map((choice) => (
              <ChoiceChip
                key={choice ?? 'All'}
                label={choice ?? 'All'}
                selected={choice === (typed ? undefined : group)}
                onPress={() => {
                  setGroup(choice);
                  setQuery('');
                }}
              />
            ))}
          </ScrollView>
        </>
      }
    >
      <FlashList
        // Another list starts from its top.
        key={typed || group}
        data={names}
        extraData={inWorkout}
        keyExtractor={(name) => name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: name, index }) => (
          <>
            {sections[index] !== sections[index - 1] && (
              <Text role="heading" aria-level={2} variant="label" ink="secondary" style={styles.heading}>
                {sections[index]}
              </Text>
            )}
            <PickerRow
              name={name}
              past={past.get(exerciseKey(name))}
              isInWorkout={inWorkout?.includes(exerciseKey(name)) === true}
              onPick={() => pick(name)}
              onAdd={replacing === undefined ? () => add(name) : undefined}
            />
          </>
        )}
        ListFooterComponent={
          custom && (
            <ListRow
              icon="add-circle"
              ink="accent"
              trailing={null}
              disabled={!custom.success}
              title={`Add “${typed}”`}
              detail={custom.error?.issues[0]?.message ?? 'As an exercise of your own'}
              onPress={() => pick(typed)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg },
  groups: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
