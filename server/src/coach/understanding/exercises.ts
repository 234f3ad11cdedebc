import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { EXERCISES } from '@athlete/core/exercises/catalogue';
import { findExercise } from '@athlete/core/exercises/names';
import { plainText } from '@athlete/core/exercises/words';
import { KILOGRAMS_PER, type WeightUnit } from '@athlete/core/units';
import {
  anyOf,
  endsWith,
  listReader,
  NEGATION,
  NUMBER,
  startsWith,
  type Cues,
  type Wording,
} from './wording';

export interface ExerciseReading {
  avoid: string[];
  include: string[];
  /** Every exercise that was named, whatever was said about it. */
  named: string[];
  lifts: NonNullable<CoachMemory['lifts']>;
}

/** Kinds of exercise as people name them, under the term that is remembered. */
const FAMILIES: Record<string, string> = {
  'overhead press':
    '(?:overhead|over head|shoulder|military) press(?:es|ing)?|press(?:ing|es)? (?:overhead|over my head|above my head)',
  overhead: 'overhead(?: work| movements?| lifts?| lifting| stuff| exercises?)?|(?:over|above) my head',
  'bench press':
    'bench ?press(?:es|ing)?|benching|(?<=\\b(?:my|i|for|on|swap|replace|hate|of|bigger|improve) )bench(?! and (?:a |some )?(?:dumbbell|barbell))|(?<=(?:squat|deadlift)s? (?:[,/] |and )?)bench|bench(?= (?:[,/] |and )?(?:squat(?! rack)|deadlift)| (?:is |max |at )?\\d\\d+(?! min|\\d)| ##| 1 rm| max)',
  jump: 'jump(?:s|ing)?(?! (?:rope|squats?|jacks?|in|into|to|from|back)\\b)|plyos?|plyometrics?|hopping|high impact(?: \\w+)?',
  squat: 'squat(?:s|ting)?(?! (?:rack|stand|cage))',
  lunge: 'lung(?:es?|ing)',
  deadlift: 'dead ?lift(?:s|ing)?|deads|dead(?= \\d\\d| ##)',
  'push-up': '(?:push|press) ?ups?',
  'pull-up': 'pull ?ups?(?! bar)',
  'chin-up': 'chin ?ups?(?! bar)',
  plank: 'plank(?:s|ing)?',
  floor: '(?:on|to|off) the (?:floor|ground)|floor (?:work|exercises|stuff)|lying down|kneeling',
  row: '(?<!in a )rows?',
  curl: '(?:biceps? )?curls?',
  swing: 'swings?',
  fly: 'flyes|flys|flies',
  press: 'pressing|presses',
  'shuttle sprints': 'suicides|(?:suicide|shuttle) (?:sprints?|runs?|drills?)',
  cycling: 'cycling|biking|bike|cycle(?= to| for)|spin bike|peloton',
  swimming: 'swim(?:s|ming)?',
  'rowing machine': 'rowing(?: machine)?|rower|erg',
  'jump rope': '(?:jump|skipping) rope',
  'brisk walk': '(?<!run |run / |farmers )walk(?:s|ing)?(?! lunge| / run| run| break)',
  intervals:
    '(?<=no |without |hate |skip |drop |remove |the )(?:intervals|speed ?work|sprints|sprinting|track work)',
  tempo: '(?<=no |without |hate |skip |drop |remove )tempos?(?: runs?)?',
  hills: '(?<=no |without |hate |skip |avoid )hills',
};

interface Term {
  term: string;
  pattern: string;
}

const FAMILY_TERMS = Object.entries(FAMILIES).map(([term, pattern]) => ({
  term,
  pattern,
  test: anyOf(pattern),
}));
const isFamily = (name: string): boolean => FAMILY_TERMS.some(({ test }) => test.exec(name)?.[0] === name);

/** Longer names come first, so that "front squat" is not read as "squat". */
const CATALOGUE_TERMS = EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases])
  .filter((name) => !isFamily(plainText(name)) && !/^(?:bench$|treadmill|bodyweight|walk$)/i.test(name))
  .sort((one, other) => other.length - one.length)
  .map((name) => {
    const words = plainText(name).replace(/s$/, '').split(' ');
    return { term: name.toLowerCase(), pattern: `${words.join(' ?')}(?:e?s)?`, letters: words.join('') };
  });

/** The few terms that a text could hold. One pattern of them all would take a second to compile. */
function termsFor(text: string): Term[] {
  const letters = text.replaceAll(' ', '');
  return [
    ...CATALOGUE_TERMS.filter((term) => letters.includes(term.letters)),
    ...FAMILY_TERMS.filter(({ test }) => test.test(text)),
  ];
}

const IMPLEMENTS = 'barbell|dumbbell|kettlebell|cable|band|machine';

/** The terms in `text`, which is matched in place because some are known only by the words around them. */
function termsIn(text: string, before = '', after = ''): string[] {
  const clause = `${before} ${text} ${after}`;
  const terms = termsFor(clause);
  if (terms.length === 0) return [];
  const anyTerm = new RegExp(
    `\\b(?:(${IMPLEMENTS}) )?(?:${terms.map(({ pattern }) => `(${pattern})`).join('|')})\\b`,
    'g',
  );
  return [...clause.matchAll(anyTerm)]
    .filter(({ index }) => index > before.length && index <= before.length + text.length)
    .map(([, implement, ...hits]) => {
      const term = terms[hits.findIndex((hit) => hit !== undefined)]?.term ?? '';
      return implement ? `${implement} ${term}` : term;
    });
}

const CUES: Cues<'avoid' | 'include' | 'aside'> = {
  before: (words) => {
    if (
      endsWith('(?:from|after|did|doing|missed)(?: \\w+){0,2}').test(words) &&
      !NEGATION.test(words) &&
      !/\baway from/.test(words)
    )
      return 'aside';
    if (anyOf('(?:dont|do not) (?:mind|forget|skip)|bring back|put back|love').test(words)) return 'include';
    const near = words.split(/\b(?:and (?=\w+ )|with(?= |$)|just|only|add|more(?<!no more))/).at(-1) ?? '';
    const swaps = anyOf(
      'swap|swapping|replace|replacing|substitute|sub|switch|change|alternatives?|other than|away from|cut|not a fan|fewer|less|no more|in place of|nothing',
    );
    if (
      NEGATION.test(near) ||
      swaps.test(near) ||
      /\b(?:nothing|no \w+|anything|done|up|without) with$|\bbut$/.test(words)
    )
      return 'avoid';
    return anyOf('with|include|including|add|want|more|like|for|do').test(words) ? 'include' : undefined;
  },
  after: (words) => {
    if (
      startsWith(
        '(?:(?:is|are|really|just|always|kind of|a|way|all|both) )*(?:out|off|banned|suck|sucks|no go|not|arent|isnt|dont|doesnt|too hard|boring|awful|impossible|bother|bothers|hurt|hurts|aggravate|kill|alternatives?|substitutes?|replacements?|free|make me|can go|have to go|gone|the worst)',
      ).test(words)
    )
      return 'avoid';
    return startsWith('(?:is|are) (?:fine|ok|okay|good|great)|instead|again|back').test(words)
      ? 'include'
      : undefined;
  },
};

const LOAD = `(${NUMBER})(?: (kg|lb))?`;
const SETS_THEN_LOAD = anyOf(`\\d+ (?:x|sets of) (\\d+)(?: reps)?(?: \\w+){0,3}? (?:at|with) ${LOAD}`);
const REPS_THEN_LOAD = anyOf(`(\\d+) reps?(?: \\w+){0,3}? (?:at|with|of) ${LOAD}`);
const LOAD_THEN_REPS = anyOf(
  `(?<![.\\d])(?=\\d\\d|\\d (?:kg|lb))${LOAD}(?: [a-z]+){0,2}? (?:x|for|times|by) (?:\\d (?:x|sets of) )?(\\d\\d?)(?! (?:min|weeks?|days?|months?))`,
);
const LOAD_ALONE = anyOf(
  `(?=\\d\\d)${LOAD}(?! ?(?:\\d|kg|lb|dumbbell|kettlebell|weights|plates|bells|med|min|reps|x|km|mile|days|weeks))`,
);

/** Sets that the athlete says they have lifted, such as "100 kg x 5 on deadlift". */
function readLifts(wording: Wording, weightUnit: WeightUnit): ExerciseReading['lifts'] {
  const lifts: ExerciseReading['lifts'] = [];
  const forms = [
    { pattern: SETS_THEN_LOAD, reps: 0, load: 1 },
    { pattern: REPS_THEN_LOAD, reps: 0, load: 1 },
    { pattern: LOAD_THEN_REPS, reps: 2, load: 0 },
    { pattern: LOAD_ALONE, reps: 3, load: 0 },
  ];
  for (const { pattern, reps, load } of forms) {
    wording.take(pattern, ({ groups, before, after, text }) => {
      const lead = before
        .replace(/\bdead$/, 'deadlift')
        .replace(/\bbench(?:ed)?\b(?! press)/, 'bench press')
        .replace(/\b(squat|deadlift)t?ed\b/, '$1');
      const term =
        termsIn(lead).at(-1) ?? termsIn(`${text} ${after}`.replace(/\bbench\b(?! press)/, 'bench press'))[0];
      const isBare = pattern === LOAD_ALONE;
      if (
        isBare &&
        (!term || anyOf('dumbbell|kettlebell|want|goal|to|have|lose|weigh|over|than').test(before))
      )
        return false;
      if (isBare && !groups[1] && !endsWith('squats?|bench|press|deadlifts?|dead|is|max').test(before))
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

export function readExercises(wording: Wording, weightUnit: WeightUnit): ExerciseReading {
  const reading: ExerciseReading = {
    avoid: [],
    include: [],
    named: [],
    lifts: readLifts(wording, weightUnit),
  };
  const patterns = termsFor(wording.unread).map(({ pattern }) => pattern);
  const item = `(?:(?:${IMPLEMENTS}|heavy|any) )?(?:${patterns.join('|')})`;
  const listings = patterns.length > 0 ? listReader(item, CUES)(wording) : [];
  for (const { text, before, after, led, followed } of listings) {
    const terms = termsIn(text, before, after);
    reading.named.push(...terms);
    if (led === 'avoid' || followed === 'avoid') reading.avoid.push(...terms);
    else if (led !== 'aside') reading.include.push(...terms.filter((term) => term !== 'floor'));
  }
  if (reading.avoid.includes('intervals') && /\bspeed|\b(?:just|only) easy\b/.test(wording.whole))
    reading.avoid.push('tempo');
  if (
    wording.has(anyOf('low impact|no impact|neighbou?rs|quiet|apartment friendly|joint friendly|my joints'))
  )
    reading.avoid.push('jump');
  return reading;
}
