import { EXERCISES } from '@athlete/core/exercises/catalogue';
import { listOf } from '../phrases';
import type { Brief } from '../planning/brief';
import { exerciseCalled } from '../planning/exerciseChoice';
import { limitsOn, permittedExercises } from '../planning/limits';
import type { Wishes } from '../understanding/understand';
import { EQUIPMENT } from '@athlete/core/exercises/traits';

/** "Deadlift alternatives?": exercises that do the same job with what the athlete has. */
export function suggestAlternatives(
  { text, exercises, equipment }: Wishes,
  { stated, memory, today }: Brief,
): string | undefined {
  const [term] = exercises.avoid;
  if (
    !term ||
    /\b(?:workout|session|day|days|week)\b/.test(text) ||
    !/\b(?:alternatives?|substitutes?|instead of|in place of)\b/.test(text)
  )
    return undefined;
  const original = exerciseCalled(term, [...EXERCISES]);
  if (!original) return undefined;
  const limits = limitsOn(today, memory);
  const options = permittedExercises({
    ...limits,
    equipment: equipment.have ?? stated.equipment ?? [...EQUIPMENT],
    avoid: [...limits.avoid, term],
  }).filter(
    ({ pattern, muscles, level }) =>
      pattern === original.pattern && level < 3 && (original.compound || muscles[0] === original.muscles[0]),
  );
  if (options.length === 0) return undefined;
  return `These do the same job as the ${original.name}: ${listOf(options.slice(0, 4).map(({ name }) => name))}. Say "no ${term}" and I will keep it out of your plans.`;
}
