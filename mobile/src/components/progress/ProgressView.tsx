import type { ProgressRange } from '@athlete/core/api/progress';
import { openingRange, summarizeProgress } from '@athlete/core/progress/summary';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NothingLogged } from '@/components/log/NothingLogged';
import { Segments } from '@/components/ui/Segments';
import { useToday } from '@/hooks/clock';
import { useTrainingLog } from '@/hooks/trainingLog';
import { space } from '@/theme';
import { BandPaceChart } from './BandPaceChart';
import { ExerciseChart } from './ExerciseChart';
import { StreakCard } from './StreakCard';
import { TotalTiles } from './TotalTiles';
import { WeeklyChart } from './WeeklyChart';

const RANGE_OPTIONS: { value: ProgressRange; label: string }[] = [
  { value: '4', label: '4 weeks' },
  { value: '12', label: '12 weeks' },
  { value: '52', label: '52 weeks' },
  { value: 'all', label: 'All time' },
];

export function ProgressView(): ReactElement {
  const log = useTrainingLog();
  const today = useToday();
  const [chosenRange, setRange] = useState<ProgressRange>();
  const range = useMemo(() => chosenRange ?? openingRange(log, today), [chosenRange, log, today]);
  const { weeks, streakWeeks, bestPaces, exercises } = useMemo(
    () => summarizeProgress(log, range, today),
    [log, range, today],
  );
  const { workouts = 0, runs = 0 } = weeks.at(-1) ?? {};
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.content}>
      {log.workouts.length + log.runs.length === 0 ? (
        <NothingLogged message="Your streak, charts and records grow from it." />
      ) : (
        <>
          <StreakCard weeks={streakWeeks} sessionsThisWeek={workouts + runs} />
          <Segments label="Period" options={RANGE_OPTIONS} value={range} onChange={setRange} />
          <TotalTiles weeks={weeks} />
          <WeeklyChart measure="sessions" weeks={weeks} />
          <WeeklyChart measure="distance" weeks={weeks} />
          <BandPaceChart bestPaces={bestPaces} />
          <ExerciseChart trends={exercises} />
          <WeeklyChart measure="volume" weeks={weeks} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, gap: space.md } });
