import type { Progress, ProgressRange } from '../api/progress';
import { mondayOf, shiftDate, weekIndexOf, type LocalDate } from '../calendar';
import type { CountedHistory } from './entries';
import { emptyWeek, fastestOf, summarizePeriod, type Period } from './periods';
import { currentStreak } from './streak';
import { joinTrends, type Trend } from './trends';

/** A century. It keeps a workout mistyped as the year 202 from making 95,000 weeks. */
const MAX_WEEKS = 5_218;

/** The first Monday that a range can reach. */
export function rangeStart(range: ProgressRange, today: LocalDate): LocalDate {
  return shiftDate(mondayOf(today), -7 * ((range === 'all' ? MAX_WEEKS : Number(range)) - 1));
}

/** Twelve weeks, or as much more as it takes to show a session, as after importing an old history. */
export function openingRange({ workouts, runs }: CountedHistory, today: LocalDate): ProgressRange {
  const holdsSession = (range: ProgressRange): boolean => {
    const from = rangeStart(range, today);
    return [workouts, runs].some((entries) => entries.some(({ date }) => date >= from));
  };
  return (['12', '52'] as const).find(holdsSession) ?? 'all';
}

/** Entries count by the local date stored with them, up to this Sunday. */
export function rangeFilter(range: ProgressRange, today: LocalDate): (entry: { date: LocalDate }) => boolean {
  const from = rangeStart(range, today);
  return ({ date }) => date >= from && (date <= today || weekIndexOf(date) === weekIndexOf(today));
}

/** Everything that Progress charts. */
export function summarizeProgress(history: CountedHistory, range: ProgressRange, today: LocalDate): Progress {
  const isInRange = rangeFilter(range, today);
  const period = summarizePeriod({
    workouts: history.workouts.filter(isInRange),
    runs: history.runs.filter(isInRange),
  });
  const otherDates = [...history.workouts, ...history.runs]
    .filter((entry) => !isInRange(entry))
    .map(({ date }) => date);
  return joinPeriods([period], otherDates, range, today);
}

/** The same from a range's periods, oldest first. The streak also needs the dates of entries before it. */
export function joinPeriods<Point>(
  periods: readonly Period<Point>[],
  earlierDates: readonly LocalDate[],
  range: ProgressRange,
  today: LocalDate,
): Omit<Progress, 'exercises'> & { exercises: Trend<Point>[] } {
  const active = new Map(periods.flatMap(({ weeks }) => [...weeks]));
  const mondays = [...active.values()].map(({ start }) => start).sort();
  const from = range === 'all' ? (mondays[0] ?? mondayOf(today)) : rangeStart(range, today);
  const firstWeek = weekIndexOf(from);
  return {
    weeks: Array.from(
      { length: weekIndexOf(today) - firstWeek + 1 },
      (_, index) => active.get(firstWeek + index) ?? emptyWeek(shiftDate(from, 7 * index)),
    ),
    streakWeeks: currentStreak(mondays.concat(earlierDates), today),
    bestPaces: fastestOf(periods.flatMap(({ bestPaces }) => bestPaces)),
    exercises: joinTrends(periods.flatMap(({ trends }) => trends)),
  };
}
