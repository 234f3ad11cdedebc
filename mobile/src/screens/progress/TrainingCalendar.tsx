import { describeDay, type LocalDate } from '@athlete/core/calendar';
import { entriesBetween } from '@athlete/core/progress/log';
import { pluralize } from '@athlete/core/text';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EntryCard } from '@/components/log/EntryCard';
import { KindLegend } from '@/components/progress/KindLegend';
import { MonthCalendar } from '@/components/progress/MonthCalendar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock';
import { useTrainingLog } from '@/hooks/trainingLog';

export function TrainingCalendar(): ReactElement {
  const log = useTrainingLog();
  const today = useToday();
  const [chosen, setChosen] = useState<LocalDate>(today);
  const [month, setMonth] = useState(today.slice(0, 7));
  const entries = useMemo(() => entriesBetween(log, `${month}-01`, `${month}-31`), [log, month]);
  const ofDay = entries.filter(({ date }) => date === chosen);

  return (
    <Screen title="Calendar">
      <MonthCalendar
        month={month}
        today={today}
        chosen={chosen}
        entries={entries}
        onChoose={setChosen}
        onTurn={setMonth}
      />
      <Row wrap style={styles.tally}>
        <Text variant="small" ink="secondary">
          {pluralize(entries.length, 'session')} in the month
        </Text>
        <KindLegend />
      </Row>
      {chosen.startsWith(month) && (
        <Section title={describeDay(chosen, today)}>
          {ofDay.map((entry) => (
            <EntryCard key={entry.id} entry={entry} today={today} />
          ))}
          {ofDay.length === 0 && (
            <Text ink="muted">Nothing logged. Tap a marked day to see its sessions.</Text>
          )}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tally: { justifyContent: 'space-between' } });
