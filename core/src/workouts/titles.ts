import type { WorkoutType } from '../api/workouts';
import { exerciseGroupOf } from '../exercises/names';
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
  if (type !== 'strength') return type === 'other' ? 'Workout' : `${TYPE_LABELS[type]} workout`;
  const groups = exercises.map(({ name }) => exerciseGroupOf(name));
  const countOf = (group: string): number => groups.filter((other) => other === group).length;
  const trained = Object.keys(MUSCLE_GROUPS).filter(countOf);
  const [first, second] = trained.sort((a, b) => countOf(b) - countOf(a));
  if (!first) return `${groups.find(Boolean) ?? 'Strength'} workout`;
  if (!second) return first;

  // A deadlift does not make a pull day a full-body one: that takes a push and a pull.
  const pushesAndPulls = countOf('Back') > 0 && countOf('Chest') + countOf('Shoulders') > 0;
  if (pushesAndPulls && trained.length > 2) return countOf('Legs') > 0 ? 'Full body' : 'Upper body';
  return `${first} and ${second.toLowerCase()}`;
}
