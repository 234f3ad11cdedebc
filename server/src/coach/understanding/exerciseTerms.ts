import { EXERCISES } from '@athlete/core/exercises/catalogue';
import { plainText } from '@athlete/core/exercises/words';
import { anyOf } from './wording';

const KIT = 'dumbbell|barbell|kettlebell|band|rack|cage|bars?|plates|weights|cable|machine|kg|lb|stands?';
const JOINED = '(?: (?:[,/]|and|or|plus|with|an?|some|no))*';

/** Kinds of exercise as people name them, under the term that is remembered. */
const FAMILIES: Record<string, string> = {
  'overhead press':
    '(?:overhead|over head|shoulder|military) press(?:es|ing)?|press(?:ing|es)? (?:overhead|over my head|above my head)',
  overhead: 'overhead(?: work| movements?| lifts?| lifting| stuff| exercises?)?|(?:over|above) my head',
  // Alone, "bench" is the lift unless it stands among other equipment or after "a".
  'bench press': `bench ?press(?:es|ing)?|benching|benched|(?<!\\b(?:an?|no|flat|weight|incline|adjustable|park|have|got|without|my own|the|${KIT})${JOINED} )bench(?!${JOINED} (?:${KIT})\\b)`,
  jump: '(?<!\\b(?:the|a|big|next) (?=jump\\b))jump(?:s|ing)?(?! (?:rope|squats?|jacks?|in|into|to|from|back)\\b)|plyos?|plyometrics?|hopping|high impact(?: \\w+)?',
  squat: 'squat(?:s|ting)?(?! (?:rack|stand|cage))',
  lunge: 'lung(?:es?|ing)|(?<=no )lungs',
  deadlift: 'dead ?lift(?:s|ing)?|deads|dead(?= \\d\\d| ##)',
  'push-up': '(?:push|press) ?ups?',
  'pull-up': 'pull ?ups?(?! bar)',
  'chin-up': 'chin ?ups?(?! bar)',
  'floor press': 'floor press(?:es)?',
  'leg curl': '(?:leg|hamstring|ham) curls?',
  shrug: 'shrugs?',
  carry: 'carries',
  pulldown: 'pull ?downs?',
  bulgarian: 'bulgarians?|bss',
  'mountain climbers': 'climbers',
  'hip thrust': 'thrusts',
  thruster: 'thrusters?',
  clean: 'cleans',
  'calf raise': 'calf raises?',
  crunch: 'crunch(?:es)?',
  dip: 'dips?(?! under| below)',
  plank: 'plank(?:s|ing)?',
  floor: '(?:on|to|off) the (?:floor|ground)|floor (?:work|exercises|stuff)|lying down|kneeling',
  row: '(?<!in a )rows?',
  curl: '(?:biceps? )?curls?',
  swing: 'swings?',
  fly: 'flyes|flys|flies',
  press: 'pressing|presses',
  'shuttle sprints': 'suicides|(?:suicide|shuttle) (?:sprints?|runs?|drills?)',
  cycling: 'cycling|biking|bike|cycle(?= to| for)|spin(?: bike)?|peloton',
  swimming: 'swim(?:s|ming)?',
  'rowing machine': 'rowing(?: machine)?|rower|erg',
  'jump rope': '(?:jump|skipping) rope',
  'brisk walk':
    '(?<!run |run / |farmers )walk(?:s|ing)?(?! lunge| / run| run| break| like| funny| in the park| the dog| my dog)',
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
export function termsFor(text: string): Term[] {
  const letters = text.replaceAll(' ', '');
  return [
    ...CATALOGUE_TERMS.filter((term) => letters.includes(term.letters)),
    ...FAMILY_TERMS.filter(({ test }) => test.test(text)),
  ];
}

export const IMPLEMENTS = 'barbell|dumbbell|kettlebell|cable|band|machine';

/** The terms in `text`, which is matched in place because some are known only by the words around them. */
export function termsIn(text: string, before = '', after = ''): string[] {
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
