import { describeDate, isLocalDate, mondayOf, shiftDate } from '@athlete/core/calendar';
import { entriesBetween } from '@athlete/core/progress/log';
import { summarizeProgress } from '@athlete/core/progress/summary';
import { useMemo, type ReactElement } from 'react';
import { EntryCard } from '@/components/log/EntryCard';
import { TotalTiles } from '@/components/progress/TotalTiles';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/clock';
import { useTrainingLog } from '@/hooks/trainingLog';
import type { ScreenProps } from '@/routes';

export function TrainingWeek({ route }: ScreenProps<'TrainingWeek'>): ReactElement {
  const log = useTrainingLog();
  const today = useToday();
  // A link may name anything.
  const start = mondayOf(isLocalDate(route.params.start) ? route.params.start : today);
  const entries = useMemo(() => entriesBetween(log, start, shiftDate(start, 6)), [log, start]);
  const totals = useMemo(() => summarizeProgress(log, '4', start).weeks.slice(-1), [log, start]);

  return (
    <Screen title={`Week of ${describeDate(start, 'dayMonthYear')}`}>
      {entries.length > 0 ? (
        <TotalTiles weeks={totals} />
      ) : (
        <EmptyNotice
          icon="calendar-clear-outline"
          title="Nothing logged this week"
          message="If you trained, add the session from Log with its date. That also repairs your streak."
        />
      )}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} today={today} />
      ))}
    </Screen>
  );
}
