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

const FROM_TO = anyOf(`from (${NUMBER})(?: kg| lb)? (?:up |down )?to (${NUMBER}) (kg|lb|stone)`);

const kilogramsOf = (figure: number, unit?: string): number =>
  figure * (unit === 'stone' ? STONE_KG : KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg']);

export function readWeightTarget(wording: Wording): WeightTarget | undefined {
  const [range] = wording.take(FROM_TO, () => !/dumbbell|kettlebell|adjustable/.test(wording.whole));
  const [target] = wording.take(TARGET);
  const deadline = DEADLINE.exec(wording.whole);
  if (!deadline) return undefined;
  const weeks = daysIn([deadline[1], deadline[2] ?? deadline[3]]) / 7;
  if (range) {
    const [from, to, unit] = range.groups;
    const gain = Number(to) - Number(from);
    return { change: gain < 0 ? 'lose' : 'add', weightKg: kilogramsOf(Math.abs(gain), unit), weeks };
  }
  if (!target) return undefined;
  const [verb = '', figure, unit] = target.groups;
  const change = /lose|drop|shed|cut/.test(verb) ? 'lose' : /add|gain|put on/.test(verb) ? 'add' : 'reach';
  return { change, weightKg: kilogramsOf(Number(figure), unit), weeks };
}
