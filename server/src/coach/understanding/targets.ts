import { daysBetween } from '@athlete/core/calendar';
import { KILOGRAMS_PER } from '@athlete/core/units';
import type { BrainRequest } from '../request';
import { daysIn, PERIOD } from './dates';
import { MONTH } from './normalise';
import { readDate } from './raceDates';
import { anyOf, NUMBER, Wording } from './wording';

/** A weight to lose, to add to a lift or to the body, or to reach on a lift, by a deadline. */
export interface WeightTarget {
  change: 'lose' | 'add' | 'reach';
  weightKg: number;
  weeks: number;
}

const STONE_KG = 6.35;
const WANT = '(?:want|like|need|hoping|trying|aiming|going|goal is|have)';
const CHANGE = anyOf(
  `(?<=\\b(lose|losing|drop|shed|shift|cut|add|gain|put|put on|pack on) (?:about |like )?)(${NUMBER}|a) (kg|lb|stone)`,
);
const REACH = anyOf(
  `(?<=\\b(?:${WANT}(?: to (?:bench|squat|deadlift|lift|press|hit|pull|reach|be at))?|get (?:\\w+ ){0,3}to)(?: an?| about| like)? )(?=\\d\\d)(${NUMBER})
  (?: (kg|lb)(?! dumbbell| kettlebell)|(?= (?:in|by|within|bench|squat|deadlift)\\b))`,
);
/** "200 now, 600 by next month". */
const REACH_BY = anyOf(
  `(?<![:.])(?=\\d\\d)(${NUMBER})(?: (kg|lb))?(?= (?:by (?:next|the end|${MONTH})|(?:in|within) (?:\\d+|a) (?:weeks?|months?)))`,
);
const FROM_TO = anyOf(`from (${NUMBER})(?: kg| lb)? (?:up |down )?to (${NUMBER}) (kg|lb|stone)`);
const DEADLINE = anyOf(
  `(?:in|within|over|before|inside|by next|by the end of the|this|have|got|for) (?:just |only |the next |like |about )?(?:${PERIOD}|(month|week))`,
);
const NO_NEAR_DAY = /$^/;

function weeksToDeadline(text: string, request: BrainRequest): number | undefined {
  const [, count, unit, bareUnit] = DEADLINE.exec(text) ?? [];
  if (unit ?? bareUnit) return daysIn([count, unit ?? bareUnit]) / 7;
  const { date } = readDate(new Wording(text), request, NO_NEAR_DAY);
  return date ? daysBetween(request.today, date) / 7 : undefined;
}

export function readWeightTarget(wording: Wording, request: BrainRequest): WeightTarget | undefined {
  const kilogramsOf = (figure: number, unit: string = request.weightUnit): number =>
    figure * (unit === 'stone' ? STONE_KG : KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg']);
  const [range] = wording.take(FROM_TO, () => !/dumbbell|kettlebell|adjustable/.test(wording.whole));
  const [change] = wording.take(CHANGE);
  const [reach] = [
    ...wording.take(REACH, ({ before }) => !/\bhave$/.test(before)),
    ...wording.take(
      REACH_BY,
      ({ before }) =>
        /\b(?:squat|bench|deadlift|press|lift|pull)/.test(wording.whole) &&
        !/\b(?:im|turn|turning|be)$/.test(before),
    ),
  ];
  const weeks = (range ?? change ?? reach) && weeksToDeadline(wording.whole, request);
  if (!weeks) return undefined;
  if (range) {
    const [from, to, unit] = range.groups;
    const gain = Number(to) - Number(from);
    return { change: gain < 0 ? 'lose' : 'add', weightKg: kilogramsOf(Math.abs(gain), unit), weeks };
  }
  if (change) {
    const [verb = '', figure, unit] = change.groups;
    const weightKg = kilogramsOf(Number(figure) || 1, unit);
    return { change: /add|gain|put|pack/.test(verb) ? 'add' : 'lose', weightKg, weeks };
  }
  return { change: 'reach', weightKg: kilogramsOf(Number(reach?.groups[0]), reach?.groups[1]), weeks };
}
