import { KILOGRAMS_PER } from '@athlete/core/units';
import { daysIn, PERIOD } from './dates';
import { anyOf, NUMBER, type Wording } from './wording';

/** A weight to lose, to add to a lift or to the body, or to reach on a lift, by a deadline. */
export interface WeightTarget {
  change: 'lose' | 'add' | 'reach';
  weightKg: number;
  weeks: number;
}

const STONE_KG = 6.35;
const TARGET =
  anyOf(`(?<=\\b(lose|drop|shed|cut|add|gain|put on|(?:want|like|need|hoping|trying) to (?:bench|squat|deadlift|lift|press|hit)|get (?:\\w+ ){0,3}to) (?:about |like )?)
  (${NUMBER}) (kg|lb|stone)`);
const DEADLINE = anyOf(
  `(?:in|within|over|by next|by the end of the) (?:just |only |the next )?(?:${PERIOD}|(month))`,
);

export function readWeightTarget(wording: Wording): WeightTarget | undefined {
  const [target] = wording.take(TARGET);
  const deadline = DEADLINE.exec(wording.whole);
  if (!target || !deadline) return undefined;
  const [verb = '', figure, unit] = target.groups;
  return {
    change: /lose|drop|shed|cut/.test(verb) ? 'lose' : /add|gain|put on/.test(verb) ? 'add' : 'reach',
    weightKg: Number(figure) * (unit === 'stone' ? STONE_KG : KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg']),
    weeks: daysIn([deadline[1], deadline[2] ?? deadline[3]]) / 7,
  };
}
