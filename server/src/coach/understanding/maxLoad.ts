import { KILOGRAMS_PER } from '@athlete/core/units';
import type { BrainRequest } from '../request';
import { isAside } from './asides';
import { anyOf, endsWith, NUMBER, startsWith, type Wording } from './wording';

const WEIGHT = anyOf(`(?:\\d+(?:-| to | and | , ))?(${NUMBER}) (kg|lb)`);
const HAND_WEIGHT = anyOf('dumbbell|kettlebell|bells|weights|ball|plates|adjustables?');
const OF_THOSE = anyOf(
  '(?<=\\b(?:(?:they|mine|it) (?:only )?(?:(?:max|top|cap)s? out at|go(?:es)? (?:up )?to|(?:stop|end)s? at|weighs?|are)|its an?|(?:got|have) (?:the|a pair of)) )(\\d+)(?: s)?(?= [,.]|$)',
);
const IS_A_STEP =
  /\b(?:add|adding|by|another|extra|put on|up) #|# (?:more|less|heavier|lighter|off|of)\b|\b(?:for|x) \d/;
const BODY_WEIGHT = {
  before: endsWith(
    '(?:lose|drop|gain|weigh|weight|shed|lost|im|am|cut|currently|been (?:over|under|above)|get to|down to|\\d+ cm|male|female)(?: about| like| is| ,)*',
  ),
  after: startsWith('male|female|man|woman|guy|bloke|overweight|trying|and want'),
};

/** The heaviest weight at hand. Lifts that the athlete described have been taken by now. */
export function readMaxLoad(wording: Wording, { weightUnit, memory }: BrainRequest): number | undefined {
  // After a plan with hand weights: "they only go up to 15".
  const hasHandWeights =
    memory.equipment?.length !== undefined &&
    memory.equipment.length < 5 &&
    /dumbbell|kettlebell/.test(memory.equipment.join());
  const stated = wording
    .take(WEIGHT, ({ before, after }) => {
      if (isAside(before) || BODY_WEIGHT.before.test(before) || BODY_WEIGHT.after.test(after)) return false;
      return (
        HAND_WEIGHT.test(wording.whole) ||
        (hasHandWeights && !IS_A_STEP.test(`${before} # ${after}`)) ||
        (memory.equipment !== undefined && anyOf('they|theyre|them|mine|only').test(before)) ||
        anyOf('over|than|max|maximum|up to|heaviest|limit|under').test(`${before} ${after}`)
      );
    })
    .map(({ groups: [figure, unit] }) => Number(figure) * KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg']);
  const bare = wording
    .take(
      anyOf(
        `(?:(?<=(?:dumbbell|kettlebell) (?:\\w+ ){0,3})(?:up to|max(?: out)?(?: at)?|stop at)|(?<=heaviest (?:\\w+ ){0,3})is) (\\d+)(?! min| days| x|\\d)|(?<=pair of )(\\d+) s`,
      ),
    )
    .map(({ groups: [upTo, pair] }) => Number(upTo ?? pair) * KILOGRAMS_PER[weightUnit]);
  const recalled = hasHandWeights
    ? wording.take(OF_THOSE).map(({ groups }) => Number(groups[0]) * KILOGRAMS_PER[weightUnit])
    : [];
  const loads = [...stated, ...bare, ...recalled];
  return loads.length > 0 ? Math.max(...loads) : undefined;
}
