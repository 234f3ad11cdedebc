import type { SetBests } from '../api/progress';
import { raiseBests } from '../progress/strength';
import type { DraftExercise } from './draft';
import { savedSet } from './finish';

/** Less than this is rounding between units, not a gain. */
const SAME_WITHIN = 0.02;

/** Whether a ticked set beats one of the athlete's `bests`, and the ticked sets above it. A first attempt beats nothing. */
export function setsRecord({ name, fields, sets }: DraftExercise, setId: number, bests: SetBests): boolean {
  const soFar = { ...bests };
  for (const set of sets.filter(({ doneAt }) => doneAt !== undefined)) {
    const before = { ...soFar };
    raiseBests(soFar, { name, sets: [savedSet(set, fields)] });
    if (set.id !== setId) continue;
    const measures = Object.keys(bests) as (keyof SetBests)[];
    return measures.some((measure) => (soFar[measure] ?? 0) > (before[measure] ?? 0) + SAME_WITHIN);
  }
  return false;
}
