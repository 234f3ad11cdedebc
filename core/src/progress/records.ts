import type { SetBests } from '../api/progress';
import { EFFORT_DISTANCES_M, type EffortName, type RunSummary } from '../api/runs';
import type { LocalDate } from '../calendar';
import { exerciseKey } from '../exercises/names';
import { bandedPaceOf, DISTANCE_BAND_NAMES, type DistanceBand } from './bands';
import { oldestFirst, type CountedRun, type CountedWorkout, type Dated } from './entries';
import { exerciseTrends } from './trends';

export type RankedRun = CountedRun & Pick<RunSummary, 'bestEfforts'>;
export type ExerciseMeasure = keyof SetBests;

export type RecordCategory =
  | { measure: ExerciseMeasure; exercise: string }
  | { measure: 'longestRun' }
  | { measure: 'effort'; effort: EffortName }
  | { measure: 'bandPace'; band: DistanceBand };

/** `value` is in kilograms, reps, seconds, metres or seconds per kilometre, as its measure says. */
export type PersonalRecord = RecordCategory & {
  key: string;
  value: number;
  entryId: string;
  date: LocalDate;
};
export type BrokenRecord = PersonalRecord & { previous: number };

export const EXERCISE_MEASURES = ['weightKg', 'estimatedMaxKg', 'reps', 'seconds', 'distanceM'] as const;

// A record falls only to a gain that can be seen, so a lift imported as 102.06 kg does not beat its own 225 lb.
// A negative step marks a measure where less is better.
const STEPS: Record<RecordCategory['measure'], number> = {
  weightKg: 0.1,
  estimatedMaxKg: 0.1,
  reps: 1,
  seconds: 1,
  distanceM: 1,
  longestRun: 10,
  effort: -1,
  bandPace: -1,
};

function beats({ measure, value }: PersonalRecord, holder: PersonalRecord): boolean {
  const step = STEPS[measure];
  const inSteps = (amount: number): number => Math.sign(step) * Math.round(amount / Math.abs(step));
  return inSteps(value) > inSteps(holder.value);
}

/** The best of `marks` under each key. They come oldest first, so a tie stays with the first to set it. */
function holdersOf(marks: readonly PersonalRecord[]): Map<string, PersonalRecord> {
  const holders = new Map<string, PersonalRecord>();
  for (const mark of marks) {
    const holder = holders.get(mark.key);
    if (!holder || beats(mark, holder)) holders.set(mark.key, mark);
  }
  return holders;
}

function workoutMarks(workouts: readonly CountedWorkout[]): PersonalRecord[] {
  const marks: PersonalRecord[] = [];
  for (const { name: exercise, points } of exerciseTrends(workouts)) {
    for (const measure of EXERCISE_MEASURES) {
      const key = `${measure}:${exerciseKey(exercise)}`;
      // Only a new high can hold a record, and most workouts set none.
      let high = 0;
      for (const { [measure]: value = 0, workoutId, date } of points) {
        if (value <= high) continue;
        high = value;
        marks.push({ key, measure, exercise, value, entryId: workoutId, date });
      }
    }
  }
  return marks;
}

function runMarks(runs: readonly RankedRun[]): PersonalRecord[] {
  const marks: PersonalRecord[] = [];
  for (const run of [...runs].sort(oldestFirst)) {
    const { id: entryId, date, distanceM } = run;
    if (distanceM > 0)
      marks.push({ key: 'longestRun', measure: 'longestRun', value: distanceM, entryId, date });
    for (const { name: effort, seconds: value } of run.bestEfforts) {
      marks.push({ key: `effort:${effort}`, measure: 'effort', effort, value, entryId, date });
    }
    const banded = bandedPaceOf(run);
    if (banded) {
      const { band, paceSecPerKm: value } = banded;
      marks.push({ key: `bandPace:${band}`, measure: 'bandPace', band, value, entryId, date });
    }
  }
  return marks;
}

const RUN_RECORD_ORDER = [
  'longestRun',
  ...Object.keys(EFFORT_DISTANCES_M).map((effort) => `effort:${effort}`),
  ...DISTANCE_BAND_NAMES.map((band) => `bandPace:${band}`),
];

export function runRecords(runs: readonly RankedRun[]): PersonalRecord[] {
  const holders = holdersOf(runMarks(runs));
  return RUN_RECORD_ORDER.flatMap((key) => holders.get(key) ?? []);
}

/** Grouped by exercise, most often trained first. */
export function exerciseRecords(workouts: readonly CountedWorkout[]): PersonalRecord[] {
  return [...holdersOf(workoutMarks(workouts)).values()];
}

function recordsBroken<Entry extends Dated>(
  entry: Entry,
  history: readonly Entry[],
  marksOf: (entries: readonly Entry[]) => PersonalRecord[],
): BrokenRecord[] {
  // Of two entries on one date, one that has no time of day may have come first, so it must be beaten too.
  const mayPrecede = (other: Entry): boolean =>
    oldestFirst(other, entry) < 0 || (other.date === entry.date && other.startedAt === undefined);
  const holders = holdersOf(marksOf(history.filter((other) => other.id !== entry.id && mayPrecede(other))));
  return marksOf([entry]).flatMap((mark) => {
    const holder = holders.get(mark.key);
    return holder && beats(mark, holder) ? { ...mark, previous: holder.value } : [];
  });
}

/** The records that stood before this workout and that it beat. `history` may hold the workout itself. */
export function recordsBrokenByWorkout(
  workout: CountedWorkout,
  history: readonly CountedWorkout[],
): BrokenRecord[] {
  return recordsBroken(workout, history, workoutMarks);
}

/** The records that stood before this run and that it beat. `history` may hold the run itself. */
export function recordsBrokenByRun(run: RankedRun, history: readonly RankedRun[]): BrokenRecord[] {
  return recordsBroken(run, history, runMarks);
}
