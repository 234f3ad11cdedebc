import type { BandPace, Progress, ProgressRange, WeekTotals } from '../api/progress';
import { daysBetween, mondayOf, shiftDate, weekIndexOf, type LocalDate } from '../calendar';
import { bandedPaceOf, DISTANCE_BAND_NAMES } from './bands';
import { oldestFirst, type CountedRun, type CountedWorkout, type Dated } from './entries';
import { currentStreak } from './streak';
import { volumeKg } from './strength';
import { exerciseTrends } from './trends';

/** A century. It keeps a workout mistyped as the year 202 from making 95,000 weeks. */
const MAX_WEEKS = 5_218;

export interface CountedHistory {
  workouts: readonly CountedWorkout[];
  runs: readonly CountedRun[];
  /** Dates of entries before `rangeStart`, for a caller that leaves those entries out. The streak needs them. */
  earlierDates?: readonly LocalDate[];
}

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

/** Everything that Progress charts. Entries count by the local date stored with them, up to this Sunday. */
export function summarizeProgress(history: CountedHistory, range: ProgressRange, today: LocalDate): Progress {
  const thisMonday = mondayOf(today);
  const from = rangeStart(range, today);
  const lastWeek = weekIndexOf(today);
  const isInRange = ({ date }: Dated): boolean =>
    date >= from && (date <= today || weekIndexOf(date) === lastWeek);
  const within = <Entry extends Dated>(entries: readonly Entry[]): Entry[] =>
    entries.filter(isInRange).sort(oldestFirst);
  const workouts = within(history.workouts);
  const runs = within(history.runs);
  const [earliest = today] = [workouts[0]?.date, runs[0]?.date].sort();
  const dates = [...history.workouts, ...history.runs].map(({ date }) => date);

  return {
    weeks: weeklyTotals(workouts, runs, range === 'all' ? mondayOf(earliest) : from, thisMonday),
    streakWeeks: currentStreak(dates.concat(history.earlierDates ?? []), today),
    bestPaces: bestPaces(runs),
    exercises: exerciseTrends(workouts),
  };
}

function weeklyTotals(
  workouts: readonly CountedWorkout[],
  runs: readonly CountedRun[],
  firstMonday: LocalDate,
  lastMonday: LocalDate,
): WeekTotals[] {
  const weeks = Array.from({ length: daysBetween(firstMonday, lastMonday) / 7 + 1 }, (_, index) => ({
    start: shiftDate(firstMonday, 7 * index),
    workouts: 0,
    runs: 0,
    distanceM: 0,
    volumeKg: 0,
    activeSec: 0,
  }));
  const firstWeek = weekIndexOf(firstMonday);
  for (const workout of workouts) {
    const week = weeks[weekIndexOf(workout.date) - firstWeek];
    if (!week) continue;
    week.workouts += 1;
    week.volumeKg += volumeKg(workout.exercises);
    week.activeSec += workout.durationMin * 60;
  }
  for (const run of runs) {
    const week = weeks[weekIndexOf(run.date) - firstWeek];
    if (!week) continue;
    week.runs += 1;
    week.distanceM += run.distanceM;
    week.activeSec += run.movingSec;
  }
  return weeks;
}

/** `runs` come oldest first, so a tie stays with the run that set the pace. */
function bestPaces(runs: readonly CountedRun[]): BandPace[] {
  const best = new Map<string, BandPace>();
  for (const run of runs) {
    const banded = bandedPaceOf(run);
    if (banded && banded.paceSecPerKm < (best.get(banded.band)?.paceSecPerKm ?? Infinity)) {
      best.set(banded.band, { ...banded, runId: run.id, date: run.date, distanceM: run.distanceM });
    }
  }
  return DISTANCE_BAND_NAMES.flatMap((band) => best.get(band) ?? []);
}
