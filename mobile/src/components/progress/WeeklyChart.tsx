import type { WeekTotals } from '@athlete/core/api/progress';
import type { EntryKind } from '@athlete/core/api/training';
import { describeDate, shiftDate } from '@athlete/core/calendar';
import { entriesBetween, kindOf } from '@athlete/core/progress/log';
import { describeRoundedWeight } from '@athlete/core/progress/wording';
import { pluralize } from '@athlete/core/text';
import { describeDistance, METRES_PER, weightIn, type UnitChoice } from '@athlete/core/units';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Chart } from '@/components/charts/Chart';
import type { ChartPoint } from '@/components/charts/layout';
import { useUnits } from '@/hooks/account';
import { useOpenEntry } from '@/hooks/openEntry';
import { useTrainingStore } from '@/stores/training/store';
import type { Tone } from '@/theme';
import { KindLegend } from './KindLegend';

interface WeeklyMeasure {
  title: (choice: UnitChoice) => string;
  tone: Tone;
  whenEmpty: string;
  /** The entries that count towards it, when not all do. */
  kind?: EntryKind;
  plot: (week: WeekTotals, choice: UnitChoice) => Pick<ChartPoint, 'y' | 'part'>;
  read: (week: WeekTotals, choice: UnitChoice) => string;
}

const MEASURES: Record<'sessions' | 'distance' | 'volume', WeeklyMeasure> = {
  sessions: {
    title: () => 'Weekly sessions',
    tone: 'run',
    whenEmpty: 'Nothing logged in this period.',
    plot: ({ workouts, runs }) => ({ y: workouts + runs, part: workouts }),
    read: ({ workouts, runs }) => `${pluralize(workouts, 'workout')}, ${pluralize(runs, 'run')}`,
  },
  distance: {
    title: ({ units }) => `Weekly distance (${units})`,
    tone: 'run',
    whenEmpty: 'Record or enter a run to follow your distance here.',
    kind: 'run',
    plot: ({ distanceM }, { units }) => ({ y: distanceM / METRES_PER[units] }),
    read: ({ distanceM }, { units }) => describeDistance(distanceM, units),
  },
  volume: {
    title: ({ weightUnit }) => `Weekly volume (${weightUnit})`,
    tone: 'workout',
    whenEmpty: 'Log sets with a weight to follow your volume here.',
    kind: 'workout',
    plot: ({ volumeKg }, { weightUnit }) => ({ y: weightIn(volumeKg, weightUnit) }),
    read: ({ volumeKg }, { weightUnit }) => describeRoundedWeight(volumeKg, weightUnit),
  },
};

const YEAR_WEEKS = 52;

function weekLabel(start: string, weeksAgo: number): string {
  return ['This week', 'Last week'][weeksAgo] ?? `Week of ${describeDate(start, 'dayMonthYear')}`;
}

interface WeeklyChartProps {
  measure: keyof typeof MEASURES;
  weeks: readonly WeekTotals[];
}

export function WeeklyChart({ measure, weeks }: WeeklyChartProps): ReactElement {
  const { title, tone, whenEmpty, kind, plot, read } = MEASURES[measure];
  const choice = useUnits();
  const navigation = useNavigation();
  const openEntry = useOpenEntry();
  const points = useMemo(
    () =>
      weeks.map((week, index): ChartPoint => {
        const { y, part } = plot(week, choice);
        return {
          x: index,
          y,
          part,
          get tick() {
            return describeDate(week.start, weeks.length > YEAR_WEEKS ? 'monthYear' : 'dayMonth');
          },
          get label() {
            return weekLabel(week.start, weeks.length - 1 - index);
          },
          get reading() {
            return read(week, choice);
          },
        };
      }),
    [weeks, plot, read, choice],
  );

  const isEmpty = points.every(({ y }) => y === 0);

  /** A week with a single entry opens that entry. */
  const openWeek = (index: number): void => {
    const start = weeks[index]?.start;
    if (start === undefined) return;
    const [first, second] = entriesBetween(useTrainingStore.getState(), start, shiftDate(start, 6)).filter(
      (entry) => !kind || kindOf(entry) === kind,
    );
    if (first && !second) openEntry(kindOf(first), first.id);
    else navigation.navigate('TrainingWeek', { start });
  };

  return (
    <Chart
      title={title(choice)}
      form="bars"
      axis="whole"
      tone={tone}
      partTone="workout"
      points={isEmpty ? [] : points}
      emptyMessage={whenEmpty}
      onOpen={openWeek}
    >
      {!kind && !isEmpty && <KindLegend />}
    </Chart>
  );
}
