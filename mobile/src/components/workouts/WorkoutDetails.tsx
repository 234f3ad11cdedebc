import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { WORKOUT_TYPES } from '@athlete/core/api/workouts';
import { detailProblems } from '@athlete/core/workouts/finish';
import { suggestTitle, TYPE_LABELS } from '@athlete/core/workouts/titles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDraft } from '@/hooks/workoutDrafts';
import { changeDraft, LIVE_SLOT } from '@/stores/workoutDrafts';
import { space } from '@/theme';
import { Card } from '@/components/ui/Card';
import { ChoiceChip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Row } from '@/components/ui/Row';

export function WorkoutDetails({ slot }: { slot: string }): ReactElement | null {
  const problems = useDraft(slot, detailProblems);
  const details = useDraft(slot, ({ title, type, date, duration, notes, exercises }) => ({
    title,
    type,
    date,
    duration,
    notes,
    suggestedTitle: suggestTitle(type, exercises),
  }));
  if (!details || !problems) return null;

  return (
    <Card>
      <Field
        label="Title"
        value={details.title}
        placeholder={details.suggestedTitle}
        limit={TEXT_LIMITS.title}
        error={problems.title}
        onChangeText={(title) => changeDraft(slot, { title })}
      />
      <Row gap="md" wrap style={styles.pair}>
        <View style={styles.date}>
          <DateField
            label="Date"
            value={details.date}
            error={problems.date}
            onChange={(date) => changeDraft(slot, { date })}
          />
        </View>
        <View style={styles.minutes}>
          <Field
            label="Minutes"
            inputMode="numeric"
            value={details.duration}
            placeholder={slot === LIVE_SLOT ? 'Clock' : '–'}
            error={problems.durationMin}
            onChangeText={(duration) => changeDraft(slot, { duration })}
          />
        </View>
      </Row>
      <Labelled label="Type">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.toCardEdges}
          contentContainerStyle={styles.types}
        >
          {WORKOUT_TYPES.map((type) => (
            <ChoiceChip
              key={type}
              label={TYPE_LABELS[type]}
              tone="workout"
              selected={type === details.type}
              onPress={() => changeDraft(slot, { type })}
            />
          ))}
        </ScrollView>
      </Labelled>
      <Field
        label="Notes"
        multiline
        value={details.notes}
        placeholder="How did it feel?"
        limit={TEXT_LIMITS.notes}
        error={problems.notes}
        onChangeText={(notes) => changeDraft(slot, { notes })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  date: { flexGrow: 2 },
  minutes: { flexGrow: 1, flexBasis: 72 },
  toCardEdges: { marginHorizontal: -space.lg },
  types: { gap: space.xs, paddingHorizontal: space.lg },
});
