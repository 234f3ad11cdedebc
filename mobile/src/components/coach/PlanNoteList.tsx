import type { PlanNote } from '@athlete/core/api/coach';
import { describeDay, localDateOf } from '@athlete/core/calendar';
import { followedNote } from '@athlete/core/coach/planProgress';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock';
import { usePlanNotes } from '@/hooks/planNotes';
import { space } from '@/theme';
import { PlanCard } from './PlanCard';
import { PlanTally } from './PlanTally';

export function PlanNoteList(): ReactElement {
  const { notes, isLoading, error, refresh } = usePlanNotes();
  const navigation = useNavigation();
  const followed = followedNote(notes, useToday());

  if (isLoading) return <Skeleton />;
  if (notes.length === 0) {
    return (
      <ScrollView>
        {error ? (
          <LoadFailure error={error} onRetry={refresh} />
        ) : (
          <EmptyNotice
            icon="calendar-outline"
            tone="plan"
            title="No saved plans yet"
            message="Save a reply from the coach and it stays here, even offline, with each session ready to start."
          >
            <Button
              label="Ask the coach"
              icon="sparkles"
              tone="plan"
              onPress={() => navigation.navigate('Tabs', { screen: 'Coach' })}
            />
          </EmptyNotice>
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={notes}
      extraData={followed}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <NoteCard note={item} isFollowed={item === followed} />
        </View>
      )}
    />
  );
}

function NoteCard({ note, isFollowed }: { note: PlanNote; isFollowed: boolean }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const open = (): void => navigation.navigate('PlanNote', { noteId: note.id });
  return note.plan ? (
    <PlanCard plan={note.plan} icon="chevron-forward" onPress={open}>
      <PlanTally plan={note.plan} standing={isFollowed ? 'Current plan' : undefined} />
    </PlanCard>
  ) : (
    <Card onPress={open} style={styles.note}>
      <Text variant="caption" ink="plan">
        Note · {describeDay(localDateOf(Date.parse(note.createdAt)), today)}
      </Text>
      <Text numberOfLines={3}>{note.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  item: { paddingBottom: space.md },
  note: { gap: space.xs },
});
