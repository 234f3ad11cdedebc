import { EQUIPMENT, type Equipment } from '@athlete/core/exercises/traits';
import { KILOGRAMS_PER, type MassUnit } from '@athlete/core/units';
import {
  allMatches,
  anyOf,
  DISLIKED,
  endsWith,
  listReader,
  NEGATION,
  NUMBER,
  startsWith,
  type Wording,
} from './wording';

export interface EquipmentReading {
  /** Absent when none was spoken of, and empty for body weight. */
  have?: Equipment[];
  lack: Equipment[];
  /** What is named joins what is remembered. */
  adds: boolean;
  awayFromGym: boolean;
  maxLoadKg?: number;
  /** Asked for, as in "a barbell program", by someone who also says that they have nothing. */
  wantedWithout: Equipment[];
}

const NAMES: Record<Equipment, string> = {
  barbell:
    'barbell|olympic bar|bar and plates|(?<=(?:rack|bench) (?:, |and )?(?:an? )?)bar(?! to)|bar(?= (?:, |and )(?:an? )?(?:rack|bench|plates))(?<!(?:up|ups|chin|door) bar)|(?:ez|trap|hex) bar',
  rack: '(?:squat |power |half )?(?:racks?|cage)|squat stands?',
  bench: '(?:weight |flat |incline )?bench(?:es)?',
  dumbbell:
    'dumbbell|(?:hand|free) weights|(?<=some |light |few |of |have |got )weights|adjustables|power ?blocks?|bowflex',
  kettlebell: 'kettlebell|bells',
  machine: '(?<!rowing |cable |row |ski )machine',
  cable: 'cable(?: machine| stack| station)?|pulley',
  band: '(?:resistance |mini |loop |exercise )?band|elastics|tubes',
  pullup_bar: '(?:(?:pull|chin) ?ups?|door(?:way| frame)?|chin) bars?|bars? to hang (?:from|on)|monkey bars',
  medicine_ball: '(?:medicine|med|slam) ?balls?',
};
const PATTERNS = Object.fromEntries(EQUIPMENT.map((item) => [item, anyOf(NAMES[item])]));
const GYM =
  '(?:(?:home|garage|hotel|apartment|basement) )?gym|weight room|(?:fitness|leisure|rec|sports) cent(?:er|re)|health club|ymca|puregym|planet fitness|crossfit box';
const ADJECTIVES = `(?:(?:#+|pair of|set of|adjustable|light|heavy|single|full) )*`;

const NOTHING =
  anyOf(`bodyweight|calisthenics|(?:no|without|0|dont have|dont own|havent got|not got|wont have)(?: access to)?(?: any| gym| special)? (?:equipment|weights)|
  (?:dont|havent) (?:have|own|got) anything|equipment free|nothing to (?:lift|train with)|(?:doesnt|dont) (?:need|require|use) (?:any )?equipment|(?:have|got|own|with) nothing(?! but)|(?:just|only) (?:my body|myself|the floor|a (?:yoga )?mat|floor space)|
  nothing (?:at home|but (?:my body|the floor|a mat))|equipment , none`);
const AT_HOME = anyOf(
  'at home|from home|home (?:workouts?|plan|routine|only|sessions?|training|based)|living room|bedroom|hotel room|dorm|in the park|outdoors|apartment|office',
);

const LIMITS_TO = endsWith(
  '(?:only|just|nothing but|except|other than|apart from|besides|with|using|use)(?: an?| my| some| the| have| got)*',
);
const SEEMS_TO_LIMIT =
  /\b(?:cant|dont|not|never|wont) (?:\w+ ){0,2}(?:use|using|have)\b|\b(?:gym|everything|anything) except|\b(?:nothing|anything) (?:with|using)$/;
const LACKS = endsWith(
  `(?:${NEGATION.source}|swap|replace|left|forgot|returned|broke|cancell?ed|quit|away from)(?: \\w+){0,4}`,
);
const SEEMS_TO_LACK =
  /\bnever (?:been|set foot|used|touched|lifted)|\bno (?:idea|clue|experience|time)|\blose (?:weight|fat)/;
const OUT_OF_USE = startsWith(`(?:(?:is|are|was|has|been|got|will be|membership|always|all) )*
  (?:closed|shut|broken|broke|taken|gone|busy|out|unavailable|expired|cancell?ed|off limits|not|isnt|arent)`);
const AT_HAND = startsWith('only|is all|are all|is fine|are fine|instead');
const NAMES_THE_PLAN = startsWith('program|programme|plan|routine|workout|session');

function stanceBefore(words: string): 'have' | 'lack' | undefined {
  if (LIMITS_TO.test(words) && !SEEMS_TO_LIMIT.test(words)) return 'have';
  const near = words.split(/\b(?:and|(?<!thing )with) (?=\w+ )/).at(-1) ?? '';
  if (LACKS.test(near) && !SEEMS_TO_LACK.test(near)) return 'lack';
  return anyOf('have|got|own|has|bought').test(near) ? 'have' : undefined;
}

const readLists = listReader(`${ADJECTIVES}(?:${GYM}|${Object.values(NAMES).join('|')})`, {
  before: stanceBefore,
  after: (words) =>
    OUT_OF_USE.test(words) || DISLIKED.test(words) ? 'lack' : AT_HAND.test(words) ? 'have' : undefined,
});

const WEIGHT = anyOf(`(?:\\d+(?:-| to | and | , ))?(${NUMBER}) (kg|lb)`);
const HAND_WEIGHT = anyOf('dumbbell|kettlebell|bells|weights|ball|plates|adjustables?');

/** The heaviest weight at hand. Lifts that the athlete described have been taken by now. */
function readMaxLoad(wording: Wording, weightUnit: MassUnit): number | undefined {
  const stated = wording
    .take(WEIGHT, ({ before, after }) => {
      if (endsWith('(?:lose|drop|gain|weigh|shed|lost|im|am|cut)(?: about| like)?').test(before))
        return false;
      return (
        HAND_WEIGHT.test(wording.whole) ||
        anyOf('over|than|max|maximum|up to|heaviest|limit|under').test(`${before} ${after}`)
      );
    })
    .map(({ groups: [figure, unit] }) => Number(figure) * KILOGRAMS_PER[unit === 'lb' ? 'lb' : 'kg']);
  const bare = wording
    .take(
      anyOf(
        `(?<=(?:dumbbell|kettlebell) (?:\\w+ ){0,3})up to (\\d+)(?! min| days| x|\\d)|(?<=pair of )(\\d+) s`,
      ),
    )
    .map(({ groups: [upTo, pair] }) => Number(upTo ?? pair) * KILOGRAMS_PER[weightUnit]);
  const loads = [...stated, ...bare];
  return loads.length > 0 ? Math.max(...loads) : undefined;
}

export function readEquipment(wording: Wording, weightUnit: MassUnit): EquipmentReading {
  const maxLoadKg = readMaxLoad(wording, weightUnit);
  const hasNothing = wording.take(NOTHING, ({ before }) => !endsWith('my|x|times').test(before)).length > 0;
  const have: Equipment[] = [];
  const lack: Equipment[] = [];
  const wantedWithout: Equipment[] = [];
  const ownsNothing = /\b(?:have|got|own) (?:no equipment|nothing)(?: [,.]|$)/.test(wording.whole);
  let gym: string | undefined;
  let awayFromGym = wording.has(AT_HOME);
  let isLimited = false;

  for (const { text, led, followed, before, after } of readLists(wording)) {
    const place = anyOf(GYM).exec(text)?.[0];
    const items = allMatches(text, PATTERNS) as Equipment[];
    if (led === 'lack' && !followed && place !== undefined && text.endsWith(` , ${place}`)) {
      // "No machines, gym 4 days": the place is not among what is ruled out.
      lack.push(...items);
      gym ??= place;
      continue;
    }
    if (led === 'lack' || followed === 'lack') {
      // "No gym, dumbbells": the place is ruled out, and what follows the comma is at hand.
      const areAtHand = place !== undefined && text.includes(' , ') && !/\bn?or\b/.test(text);
      (areAtHand ? have : lack).push(...items);
      if (!areAtHand && text.includes('free weights')) lack.push('barbell', 'kettlebell');
      awayFromGym ||= place !== undefined;
      continue;
    }
    have.push(...items);
    if (ownsNothing && NAMES_THE_PLAN.test(after)) wantedWithout.push(...items);
    gym ??= place;
    isLimited ||= items.length > 0 && anyOf('only|just|has|nothing but|all').test(`${before} ${after}`);
  }

  const adds =
    !isLimited &&
    (anyOf(
      'also|too|as well|bought|new|add|now have|now got|picked up|got myself|gave me|arrived|ordered',
    ).test(wording.whole) ||
      /\b(?:have|got)\b.*\bnow\b/.test(wording.whole) ||
      have.every((item) => item === 'bench' || item === 'rack'));
  const reading = {
    lack,
    adds: adds && have.length > 0 && !hasNothing,
    awayFromGym,
    maxLoadKg,
    wantedWithout,
  };
  const isSmallGym = gym !== undefined && /home|garage|basement|hotel|apartment/.test(gym);
  if (have.length > 0 && (!gym || isSmallGym || isLimited)) return { ...reading, have };
  if (hasNothing) return { ...reading, have: [] };
  if (!gym) return reading;
  if (!isSmallGym) return { ...reading, have: [...EQUIPMENT] };
  return {
    ...reading,
    have: /hotel|apartment/.test(gym) ? ['dumbbell'] : ['barbell', 'rack', 'bench', 'dumbbell'],
  };
}
