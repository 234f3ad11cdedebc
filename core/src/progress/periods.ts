import type { BandPace, ExerciseTrend, WeekTotals } from '../api/progress';
import { mondayOf, weekIndexOf, type LocalDate } from '../calendar';
import { bandedPaceOf, DISTANCE_BAND_NAMES } from './bands';
import { oldestFirst, type CountedHistory, type CountedRun } from './entries';
import { volumeKg } from './strength';
import { collectTrends, type Trend } from './trends';

/** What some whole weeks add to Progress. It can be kept for as long as their entries do not change. */
export interface Period<Point = ExerciseTrend['points'][number]> {
  /** Those with a session, by `weekIndexOf`. */
  weeks: ReadonlyMap<number, WeekTotals>;
  bestPaces: BandPace[];
  trends: Trend<Point>[];
}

export function emptyWeek(start: LocalDate): WeekTotals {
  return { start, workouts: 0, runs: 0, distanceM: 0, volumeKg: 0, activeSec: 0 };
}

function weeklyTotals({ workouts, runs }: CountedHistory): Map<number, WeekTotals> {
  const weeks = new Map<number, WeekTotals>();
  function weekOf(date: LocalDate): WeekTotals {
    const index = weekIndexOf(date);
    const week = weeks.get(index) ?? emptyWeek(mondayOf(date));
    weeks.set(index, week);
    return week;
  }
  for (const workout of workouts) {
    const week = weekOf(workout.date);
    week.workouts += 1;
    week.volumeKg += volumeKg(workout.exercises);
    week.activeSec += workout.durationMin * 60;
  }
  for (const run of runs) {
    const week = weekOf(run.date);
    week.runs += 1;
    week.distanceM += run.distanceM;
    week.activeSec += run.movingSec;
  }
  return weeks;
}

function paceOf(run: CountedRun): BandPace | [] {
  const banded = bandedPaceOf(run);
  return banded ? { ...banded, runId: run.id, date: run.date, distanceM: run.distanceM } : [];
}

/** The best in each band. `paces` come oldest first, so a tie stays with the run that set the pace. */
export function fastestOf(paces: readonly BandPace[]): BandPace[] {
  const best = new Map<string, BandPace>();
  for (const pace of paces) {
    if (pace.paceSecPerKm < (best.get(pace.band)?.paceSecPerKm ?? Infinity)) best.set(pace.band, pace);
  }
  return DISTANCE_BAND_NAMES.flatMap((band) => best.get(band) ?? []);
}

export function summarizePeriod(history: CountedHistory): Period {
  const workouts = [...history.workouts].sort(oldestFirst);
  const runs = [...history.runs].sort(oldestFirst);
  return {
    weeks: weeklyTotals({ workouts, runs }),
    bestPaces: fastestOf(runs.flatMap(paceOf)),
    trends: collectTrends(workouts),
  };
}
