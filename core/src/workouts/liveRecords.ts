import type { SetBests } from '../api/progress';
import { raiseBests } from '../progress/strength';
import type { DraftExercise } from './draft';
import { savedSet } from './finish';

/** As on the records page, a gain has to show at one decimal: less is rounding between units. */
const inTenths = (value = 0): number => Math.round(value * 10);

/** Whether a ticked set beats one of the athlete's `bests`, and the ticked sets above it. A first attempt beats nothing. */
export function setsRecord({ name, fields, sets }: DraftExercise, setId: number, bests: SetBests): boolean {
  const soFar = { ...bests };
  for (const set of sets.filter(({ doneAt }) => doneAt !== undefined)) {
    const before = { ...soFar };
    raiseBests(soFar, { name, sets: [savedSet(set, fields)] });
    if (set.id !== setId) continue;
    const measures = Object.keys(bests) as (keyof SetBests)[];
    return measures.some((measure) => inTenths(soFar[measure]) > inTenths(before[measure]));
  }
  return false;
}
