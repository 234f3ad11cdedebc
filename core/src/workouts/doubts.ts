import type { WorkoutContent, WorkoutSet } from '../api/workouts';
import { daysBetween, describeDate, type LocalDate } from '../calendar';
import { exerciseKey } from '../exercises/names';
import { describeMinutes, type UnitChoice } from '../units';
import { describeSet, SET_FIELDS, type SetField } from './cells';
import type { PastExercise, PastExercises } from './history';

const LIKELY_AT_MOST: Record<SetField, number> = {
  weightKg: 500,
  distanceM: 300_000,
  reps: 200,
  seconds: 6 * 3_600,
};
const LIKELY_MINUTES = 6 * 60;
const LIKELY_DAYS_AGO = 20 * 365;

/** An extra digit shows as a leap over the athlete's heaviest, long before it reaches what nobody lifts. */
function likelyAtMost(field: SetField, past: PastExercise | undefined): number {
  const limit = LIKELY_AT_MOST[field];
  if (!past) return limit;
  if (field !== 'weightKg') return Math.max(limit, ...past.lastSets.map((set) => set[field] ?? 0));
  const { heaviestKg } = past;
  if (heaviestKg === 0) return limit;
  return Math.max(heaviestKg * 1.1, Math.min(limit, Math.max(heaviestKg * 2, heaviestKg + 40)));
}

function isUnlikely(set: WorkoutSet, past: PastExercise | undefined): boolean {
  return SET_FIELDS.some((field) => (set[field] ?? 0) > likelyAtMost(field, past));
}

interface Circumstances {
  today: LocalDate;
  units: UnitChoice;
  past: PastExercises;
  /** The workout before this edit. What it held has been accepted once, and is not questioned again. */
  original?: WorkoutContent;
}

/** One line for each number that is allowed but more probably a slip. */
export function doubtsAbout(
  workout: WorkoutContent,
  { today, units, past, original }: Circumstances,
): string[] {
  const unlikelySets = (content?: WorkoutContent): string[] =>
    (content?.exercises ?? []).flatMap(({ name, sets }) =>
      sets
        .filter((set) => isUnlikely(set, past.get(exerciseKey(name))))
        .map((set) => `${name}: ${describeSet(set, units)}`),
    );
  const accepted = new Set(unlikelySets(original));
  const doubts = [...new Set(unlikelySets(workout))].filter((line) => !accepted.has(line));

  const { date, durationMin } = workout;
  if (date !== original?.date) {
    if (date > today) doubts.push(`${describeDate(date, 'full')} is in the future`);
    if (daysBetween(date, today) > LIKELY_DAYS_AGO) doubts.push(`${describeDate(date, 'full')} is long ago`);
  }
  if (durationMin > LIKELY_MINUTES && durationMin !== original?.durationMin) {
    doubts.push(`It lasted ${describeMinutes(durationMin)}`);
  }
  return doubts;
}
