import { daysBetween } from '@athlete/core/calendar';
import { KILOGRAMS_PER } from '@athlete/core/units';
import type { BrainRequest } from '../request';
import { MONTH } from './calendarWords';
import { daysIn, PERIOD } from './dates';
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
  `(?<=\\b(lose|losing|drop|shed|shift|cut|add|gain|put|put on|pack on) (?:me )?(?:about |like )?)(${NUMBER}|a) (kg|lb|stone)`,
);
/** "10 kg of muscle", "20 lb lighter". */
const AMOUNT_OF = anyOf(
  `(${NUMBER}|a) (kg|lb|stone)(?= (?:of (?:\\w+ )?)?(muscle|mass|bigger|heavier|fat|lighter|gone|off me))`,
);
const BODY_GOAL = anyOf(`(?<=\\b(?:to weigh|(?:get|be) down to) )(${NUMBER})(?: (kg|lb|stone))?`);
const WEIGHT_NOW = anyOf(
  `(?:im|i am|i weigh|currently|now)(?: at| about| on)* (${NUMBER})(?: (?:kg|lb|stone)| now)`,
);
const MULTIPLE = anyOf(`(double|triple) my (${NUMBER}) (kg|lb)`);
const REACH = anyOf(
  `(?<=\\b(?:${WANT}(?: to (?:bench|squat|deadlift|lift|press|hit|pull|reach|be at))?|get (?:\\w+ ){0,3}to)(?: an?| about| like)? )(?=\\d\\d)(${NUMBER})
  (?: (kg|lb)(?! dumbbell| kettlebell)|(?= (?:in|by|within|bench|squat|deadlift)\\b))`,
);
/** "200 now, 600 by next month". */
const REACH_BY = anyOf(
  `(?<![:.])(?=\\d\\d)(${NUMBER})(?: (kg|lb))?(?= (?:(?:bench|squat|deadlift) )?(?:by (?:next|the end|${MONTH})|(?:in|within) (?:\\d+|a) (?:weeks?|months?)))`,
);
const FROM_TO = anyOf(
  `from (?:an? )?(${NUMBER})(?: kg| lb)?(?: [a-z]+){0,2} to (?:an? )?(${NUMBER}) (kg|lb|stone)`,
);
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

/** A target as it was put. */
interface Stated {
  change: WeightTarget['change'];
  figure: number;
  unit?: string;
}

const GAINS = /add|gain|put|pack|muscle|mass|bigger|heavier/;

const stepBetween = (from: string | undefined, to: string | undefined, unit?: string): Stated => ({
  change: Number(to) < Number(from) ? 'lose' : 'add',
  figure: Math.abs(Number(to) - Number(from)),
  unit,
});

/** "From 60 to 100 kg", "double my 50 kg bench", "I'm 95 kg and want to weigh 80". */
function readBothEnds(wording: Wording, now?: string): Stated | undefined {
  const [, times, figure, unit] = MULTIPLE.exec(wording.whole) ?? [];
  if (times) return { change: 'add', figure: Number(figure) * (times === 'double' ? 1 : 2), unit };
  const [range] = wording.take(FROM_TO, () => !/dumbbell|kettlebell|adjustable/.test(wording.whole));
  if (range) return stepBetween(range.groups[0], range.groups[1], range.groups[2]);
  const [body] = now ? wording.take(BODY_GOAL) : [];
  return body && stepBetween(now, body.groups[0], body.groups[1]);
}

function readAmount(wording: Wording): Stated | undefined {
  const [change] = wording.take(CHANGE);
  const [amount] = wording.take(AMOUNT_OF);
  const [cue, figure, unit] = change?.groups ?? [amount?.groups[2], ...(amount?.groups ?? [])];
  return cue ? { change: GAINS.test(cue) ? 'add' : 'lose', figure: Number(figure) || 1, unit } : undefined;
}

function readLoadToReach(wording: Wording, now?: string): Stated | undefined {
  const namesALift = /\b(?:squat|bench|deadlift|press|lift|pull)/.test(wording.whole);
  const [reach] = [
    ...wording.take(REACH, ({ before }) => !/\bhave$/.test(before)),
    ...wording.take(REACH_BY, ({ before }) => namesALift && !/\b(?:im|turn|turning|be|my)$/.test(before)),
  ];
  if (!reach) return undefined;
  const [figure, unit] = reach.groups;
  return /\b(?:currently|now)\b/.test(wording.whole) && Number(now) < Number(figure)
    ? stepBetween(now, figure, unit)
    : { change: 'reach', figure: Number(figure), unit };
}

export function readWeightTarget(wording: Wording, request: BrainRequest): WeightTarget | undefined {
  const [, now] = WEIGHT_NOW.exec(wording.whole) ?? [];
  // Each takes its words, so that no later reader mistakes them for the weight of a dumbbell.
  const stated = [readBothEnds(wording, now), readAmount(wording), readLoadToReach(wording, now)].find(
    Boolean,
  );
  const weeks = stated && weeksToDeadline(wording.whole, request);
  if (!weeks) return undefined;
  const { change, figure, unit = request.weightUnit } = stated;
  const kilogramsEach = unit === 'stone' ? STONE_KG : KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg'];
  return { change, weightKg: figure * kilogramsEach, weeks };
}
