import type { SharedLogs } from '../api/coachPlan';
import type { RunSummary } from '../api/runs';
import type { WorkoutContent } from '../api/workouts';
import { shiftDate, type LocalDate } from '../calendar';

export const SHARED_DAYS = 30;
/** As many of each kind as a request may carry. */
const MAX_ENTRIES = 300;

interface History {
  runs: readonly Pick<RunSummary, 'date' | 'distanceM' | 'movingSec' | 'bestEfforts'>[];
  workouts: readonly WorkoutContent[];
}

/** What the log switch sends. Fields are picked by name, so routes, notes and times of day stay behind. */
export function logsToShare({ runs, workouts }: History, today: LocalDate): SharedLogs {
  const firstDay = shiftDate(today, 1 - SHARED_DAYS);
  const recent = <Entry extends { date: LocalDate }>(entries: readonly Entry[]): Entry[] =>
    entries.filter(({ date }) => date >= firstDay && date <= today).slice(0, MAX_ENTRIES);
  return {
    runs: recent(runs).map(({ date, distanceM, movingSec, bestEfforts }) => ({
      date,
      distanceM,
      movingSec,
      bestEfforts,
    })),
    workouts: recent(workouts).map(({ date, title, type, durationMin, exercises }) => ({
      date,
      title,
      type,
      durationMin,
      exercises,
    })),
  };
}
