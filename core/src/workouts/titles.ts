import type { WorkoutType } from '../api/workouts';
import { findExercise } from '../exercises/names';
import { MUSCLE_GROUPS } from '../exercises/traits';

export const TYPE_LABELS: Record<WorkoutType, string> = {
  strength: 'Strength',
  cardio: 'Cardio',
  mobility: 'Mobility',
  sport: 'Sport',
  other: 'Other',
};

/** The title of a workout that was given none: "Chest and arms", "Upper body", "Mobility workout". */
export function suggestTitle(type: WorkoutType, exercises: readonly { name: string }[]): string {
  const mainMuscles = exercises.map(({ name }) => findExercise(name)?.muscles[0]);
  const groups = Object.entries(MUSCLE_GROUPS)
    .filter(([, muscles]) => muscles.some((muscle) => mainMuscles.includes(muscle)))
    .map(([group]) => group);
  const [first, second] = groups;
  if (type !== 'strength' || !first) return type === 'other' ? 'Workout' : `${TYPE_LABELS[type]} workout`;
  if (!second) return first;
  if (groups.length === 2) return `${first} and ${second.toLowerCase()}`;
  return groups.includes('Legs') ? 'Full body' : 'Upper body';
}
