import { LOWER_BODY } from './lowerBody';
import { COMPOUND_PATTERNS, type CatalogueExercise, type CatalogueRow, type MovementPattern } from './traits';
import { UPPER_BODY } from './upperBody';
import { WHOLE_BODY } from './wholeBody';

/** Within a pattern, the more usual exercise for each kind of equipment comes first. */
export const EXERCISES: readonly CatalogueExercise[] = [UPPER_BODY, LOWER_BODY, WHOLE_BODY]
  .flatMap((table) => Object.entries(table) as [MovementPattern, CatalogueRow[]][])
  .flatMap(([pattern, rows]) =>
    rows.map(([name, measure, level, muscles, equipment, stresses, ...aliases]) => ({
      name,
      aliases,
      muscles,
      equipment,
      pattern,
      measure,
      compound: COMPOUND_PATTERNS.some((compound) => compound === pattern),
      level,
      stresses,
    })),
  );

/** What most people look for first, offered ahead of the rest. */
export const STAPLES: readonly string[] = [
  'Bench Press',
  'Squat',
  'Deadlift',
  'Overhead Press',
  'Pull-Up',
  'Push-Up',
  'Lat Pulldown',
  'Barbell Row',
  'Dumbbell Curl',
  'Triceps Pushdown',
  'Lateral Raise',
  'Leg Press',
  'Romanian Deadlift',
  'Plank',
];
