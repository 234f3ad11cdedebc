import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { findExercise } from '@athlete/core/exercises/names';
import { KILOGRAMS_PER, type MassUnit } from '@athlete/core/units';
import { termsIn } from './exerciseTerms';
import { anyOf, endsWith, NUMBER, type Wording } from './wording';

export type StatedLifts = NonNullable<CoachMemory['lifts']>;

const LOAD = `(${NUMBER})(?: (kg|lb))?`;
const SETS_THEN_LOAD = anyOf(`\\d+ (?:x|sets of) (\\d+)(?: reps)?(?: \\w+){0,3}? (?:at|with) ${LOAD}`);
const REPS_THEN_LOAD = anyOf(`(\\d+)(?: reps?(?: \\w+){0,3}?|(?<=set of \\d+)) (?:at|with|of) ${LOAD}`);
const LOAD_THEN_REPS = anyOf(
  `(?<![.\\d])(?=\\d\\d|\\d (?:kg|lb))${LOAD}(?: [a-z]+){0,2}? (?:x|for|times|by) (?:\\d (?:x|sets of) )?(\\d\\d?)(?! (?:min|weeks?|days?|months?))`,
);
const LOAD_THEN_TIMES = anyOf(
  `(?=\\d\\d)${LOAD}(?: lifted| done)? (\\d\\d?) (?:times|reps)(?! a week| weekly)`,
);
const LOAD_ALONE = anyOf(
  `(?=\\d\\d)${LOAD}(?! ?(?:\\d|kg|lb|dumbbell|kettlebell|weights|plates|bells|med|min|reps|x|km|mile|days|weeks))`,
);

/** Sets that the athlete says they have lifted, such as "100 kg x 5 on deadlift". */
export function readLifts(wording: Wording, weightUnit: MassUnit): StatedLifts {
  const lifts: StatedLifts = [];
  const forms = [
    { pattern: SETS_THEN_LOAD, reps: 0, load: 1 },
    { pattern: REPS_THEN_LOAD, reps: 0, load: 1 },
    { pattern: LOAD_THEN_REPS, reps: 2, load: 0 },
    { pattern: LOAD_THEN_TIMES, reps: 2, load: 0 },
    { pattern: LOAD_ALONE, reps: 3, load: 0 },
  ];
  for (const { pattern, reps, load } of forms) {
    wording.take(pattern, ({ groups, before, after, text }) => {
      const lead = before
        .replace(/\bdead$/, 'deadlift')
        .replace(/\bbench(?:ed)?\b(?! press)/, 'bench press')
        .replace(/\b(squat|deadlift)t?ed\b/, '$1')
        .replace(/\bpulled\b/, 'deadlift');
      const term =
        termsIn(lead).at(-1) ?? termsIn(`${text} ${after}`.replace(/\bbench\b(?! press)/, 'bench press'))[0];
      // "10 kg dumbbells x 2" counts the weights.
      if (!term && /dumbbell|kettlebell|plates/.test(text)) return false;
      if (pattern === LOAD_THEN_TIMES && !groups[1]) return false;
      const isBare = pattern === LOAD_ALONE;
      if (
        isBare &&
        (!term || anyOf('dumbbell|kettlebell|want|goal|to|have|lose|weigh|over|than').test(before))
      )
        return false;
      if (
        isBare &&
        !groups[1] &&
        !endsWith('squats?|bench|press|deadlifts?|dead|is|max|at|about|currently').test(before)
      )
        return false;
      const unit = groups[load + 1] ?? weightUnit;
      lifts.push({
        name: (term && findExercise(term)?.name) ?? term ?? 'that lift',
        weightKg: Number(groups[load]) * KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg'],
        // A weight given alone is taken as a best single, which errs on the light side.
        reps: Number(groups[reps] ?? 1),
      });
      return true;
    });
  }
  return lifts;
}
