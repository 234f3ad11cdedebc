import { KILOGRAMS_PER, METRES_PER } from '@athlete/core/units';

/** What Strong, Hevy and FitNotes call each thing. */
const HEADINGS = {
  start: ['date', 'start time'],
  end: ['end time'],
  title: ['workout name', 'title'],
  duration: ['duration', 'duration sec', 'workout duration'],
  workoutNotes: ['workout notes', 'description'],
  exercise: ['exercise name', 'exercise title', 'exercise'],
  category: ['category'],
  exerciseNotes: ['notes', 'exercise notes', 'comment'],
  setKind: ['set order', 'set type'],
  reps: ['reps'],
  seconds: ['seconds', 'duration seconds', 'time'],
  weightUnit: ['weight unit'],
  distanceUnit: ['distance unit'],
};

const unitsOf = (...groups: [factor: number, names: string][]): Map<string, number> =>
  new Map(groups.flatMap(([factor, names]) => names.split(' ').map((name) => [name, factor] as const)));

/** Kilograms or metres in each unit, by its spellings. */
export const UNITS = {
  weight: unitsOf([1, 'kg kgs kilograms'], [KILOGRAMS_PER.lb, 'lb lbs pounds']),
  distance: unitsOf(
    [1, 'm meters metres'],
    [METRES_PER.km, 'km kms kilometers kilometres'],
    [METRES_PER.mi, 'mi mile miles'],
    [0.3048, 'ft feet'],
    [0.9144, 'yd yds yards'],
  ),
};
export type Measure = keyof typeof UNITS;

/** A column's index, or -1. A measure has its unit in the heading, in a column of its own, or nowhere. */
export type SetColumns = Record<keyof typeof HEADINGS, number> &
  Record<Measure, { at: number; factor?: number }>;

function measureColumn(columns: string[], measure: Measure): SetColumns[Measure] {
  const factorOf = (name = ''): number | undefined =>
    name.startsWith(`${measure} `) ? UNITS[measure].get(name.slice(measure.length + 1)) : undefined;
  const at = columns.findIndex((name) => name === measure || factorOf(name) !== undefined);
  return { at, factor: factorOf(columns[at]) };
}

export function findSetColumns(columns: string[]): SetColumns {
  const indexes = Object.entries(HEADINGS).map(([key, names]) => [
    key,
    columns.findIndex((name) => names.includes(name)),
  ]);
  return {
    ...(Object.fromEntries(indexes) as Record<keyof typeof HEADINGS, number>),
    weight: measureColumn(columns, 'weight'),
    distance: measureColumn(columns, 'distance'),
  };
}

export function missingColumns({ start, exercise, weight, reps }: SetColumns): string[] {
  const needed = { Date: start, Exercise: exercise, Weight: weight.at, Reps: reps };
  return Object.entries(needed).flatMap(([name, index]) => (index < 0 ? name : []));
}

/** One column short still counts, so that the athlete is told which. */
export function isSetsHeader(columns: string[]): boolean {
  return missingColumns(findSetColumns(columns)).length <= 1;
}
