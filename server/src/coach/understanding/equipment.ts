import { EQUIPMENT, type Equipment } from '@athlete/core/exercises/traits';
import { KILOGRAMS_PER } from '@athlete/core/units';
import type { BrainRequest } from '../request';
import { isAside } from './asides';
import { otherWords } from './vocabulary';
import { isTakenBack, isTurnedDown, LINKING, turnsDown } from './stance';
import {
  allMatches,
  anyOf,
  endsWith,
  listReader,
  lastWords,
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
  /** Asked for, as in "a barbell program", by someone who also rules it out. */
  wantedWithout: Equipment[];
}

const NAMES: Record<Equipment, string> = {
  barbell:
    'barbell|olympic bar|bar and plates|(?<=(?:rack|bench) (?:, |and )?(?:an? )?)bar(?! to)|bar(?= (?:, |and )(?:an? )?(?:rack|bench|plates))(?<!(?:up|ups|chin|door) bar)|(?:ez|trap|hex) bar',
  rack: '(?:squat |power |half )?(?:racks?(?! of)|cage)|squat stands?',
  bench: '(?:weight |flat |incline )?bench(?:es)?',
  dumbbell:
    'dumbbell|(?:hand|free) weights|(?<=some |light |few |of |have |got )weights|adjustables|power ?blocks?|bowflex',
  kettlebell: 'kettlebell|bells',
  machine: '(?<!rowing |cable |row |ski |washing |coffee |vending |sewing |time )machine',
  cable: 'cable(?: machine| stack| station)?|pulley',
  band: '(?<!in a |my |rock |it )(?:resistance |mini |loop |exercise )?band(?! practice| rehearsal)|elastics?|tubes',
  pullup_bar:
    '(?:(?:pull|chin) ?ups?|door(?:way| frame)?|chin) bars?|bars? to hang (?:from|on)|monkey bars|(?:park with|playground with|outdoor) bars',
  medicine_ball: '(?:medicine|med|slam) ?balls?',
};
const PATTERNS = Object.fromEntries(EQUIPMENT.map((item) => [item, anyOf(NAMES[item])]));
const GYM =
  '(?:(?:home|garage|hotel|apartment|basement) )?gym|weight room|(?:fitness|leisure|rec|sports) cent(?:er|re)|(?:health|fitness|sports?) (?:club|studio)|ymca|the y|puregym|(?:planet|anytime|la|snap) fitness|david lloyd|nuffield|equinox|virgin active|crossfit box|(?:my|a) membership|(?:all the (?:usual )?|full |every kind of )equipment|fully equipped';
const ADJECTIVES = `(?:(?:#+|pair of|set of|adjustable|light|heavy|single|full) )*`;

const NOTHING =
  anyOf(`bodyweight|calisthenics|(?:no|nae|without|0|havent|dont have|dont own|havent got|not got|wont have)(?: access to)?(?: any| gym| special)? (?:equipment|weights|material)|
  (?:dont|havent) (?:have|own|got) anything|equipment free|nothing to (?:lift|train with)|(?:doesnt|dont) (?:need|require|use) (?:any )?equipment|(?:have|got|own|with) nothing(?! but| on| planned| booked| against)|nothing that (?:needs|uses|requires) (?:any )?(?:weights|equipment)|(?:just|only) (?:my body|myself|the floor|a (?:yoga )?mat|floor space)|
  (?:everything|all my \\w+)(?: i own)? (?:is|are) (?:in (?:a )?storage|packed|in boxes)|nothing (?:at home|but (?:my body|the floor|a mat))|equipment , none`);
const AT_HOME = anyOf(
  'at home|from home|home (?:workouts?|plan|routine|only|sessions?|training|based)|living room|bedroom|hotel room|dorm|in the park|outdoors|home$|(?<=[,.] )home(?= [,.])|apartment|office|snowed in|stuck (?:indoors|inside)',
);

const LIMITS_TO = endsWith(
  '(?:only|just|nothing but|except|other than|apart from|besides|with|using|use)(?: an?| my| some| the| have| got| few)*',
);
const SEEMS_TO_LIMIT =
  /\b(?:cant|dont|doesnt|not|never|wont|without) (?:\w+ ){0,2}(?:use|using|have)\b|\b(?:gym|everything|anything) except|\b(?:nothing|anything|everything|exercises|done|up) (?:with|using)(?: an?| the)?$/;
const LACKS = endsWith(
  `(?:swap|replace|left(?! with)|forgot(?! to)|returned|broke|nicked|stole|hogging|cancell?ed|away from|lent(?! me)|gave away|used to (?:have|own|go)|wish i had|(?:about|of|on) (?:buying|getting|joining)|
  (?:might|will|may|to) (?:buy|join)|saving (?:up )?for|(?:wife|husband|partner|son|daughter|roommate|flatmate|brother|sister) (?:uses|took|has taken|borrowed))(?: \\w+){0,4}`,
);
const SEEMS_TO_LACK = /\bnever (?:been|set foot|used|touched|lifted)|\bno time\b|\b(?:havent|not) been\b/;
const OUT_OF_USE = startsWith(`(?:membership |its |theyre )?${LINKING}
  (?:closed?|closing|shut|broken|broke|taken|busy|packed|expired|lapsed|ran out|ended|frozen|cancell?ed|stolen|rusted|flooded|snapped|sold|missing|in storage|on order|far|(?:[4-9]\\d|\\d{3}) min away|expensive|pricey|
  not|isnt|arent|havent (?:arrived|come))(?!(?: \\w+){0,2} (?:\\w+day|weekend|heavy)\\b)`);
const SMALL_GYM_WITH = anyOf(
  '(?:tiny|small|little|basic|building|condo|work|office)(?: \\w+){0,3} gym (?:with|that)',
);
const GOES_TO = endsWith('(?:at|in|to|of|have|got|use|joined|full|and)(?: an?| the| my)?(?: \\w+)?');
const NEWLY = anyOf(
  'also|too(?= ,|$)|as well|bought|new|add|now have|now got|(?:have|got)\\b.*\\bnow|picked up|got myself|(?:gave|lent|brought|got) me|arrived|ordered|found|borrowed|invested|inherited',
);
const AT_HAND = startsWith('only|is all|are all|is fine|are fine|instead');
const NAMES_THE_PLAN = startsWith(
  '(?:\\w+ ){0,2}(?:program|programme|plan|routine|workout|session|training)',
);

function stanceBefore(words: string): 'have' | 'lack' | undefined {
  if (LIMITS_TO.test(words) && !SEEMS_TO_LIMIT.test(words)) return 'have';
  const near = words.split(/\b(?:and|(?<!thing )with) (?=\w+ )/).at(-1) ?? '';
  if (
    (LACKS.test(near) || turnsDown(lastWords(near, 6)) || /\brather\b.*\bthan\b|^than\b/.test(words)) &&
    !SEEMS_TO_LACK.test(near)
  )
    return 'lack';
  return anyOf('have|got|own|has|bought').test(near) ? 'have' : undefined;
}

const readLists = listReader(`${ADJECTIVES}(?:${GYM}|${Object.values(NAMES).join('|')})`, {
  before: stanceBefore,
  after: (words) =>
    OUT_OF_USE.test(words) || (isTurnedDown(words) && !/\b(?:\w+day|weekend)\b/.test(words))
      ? 'lack'
      : AT_HAND.test(words)
        ? 'have'
        : undefined,
});

const WEIGHT = anyOf(`(?:\\d+(?:-| to | and | , ))?(${NUMBER}) (kg|lb)`);
const HAND_WEIGHT = anyOf('dumbbell|kettlebell|bells|weights|ball|plates|adjustables?');
const BODY_WEIGHT = {
  before: endsWith(
    '(?:lose|drop|gain|weigh|weight|shed|lost|im|am|cut|currently|get to|down to|\\d+ cm|male|female)(?: about| like| is| ,)*',
  ),
  after: startsWith('male|female|man|woman|guy|bloke|overweight|trying|and want'),
};

/** The heaviest weight at hand. Lifts that the athlete described have been taken by now. */
function readMaxLoad(wording: Wording, { weightUnit, memory }: BrainRequest): number | undefined {
  const stated = wording
    .take(WEIGHT, ({ before, after }) => {
      if (isAside(before) || BODY_WEIGHT.before.test(before) || BODY_WEIGHT.after.test(after)) return false;
      return (
        HAND_WEIGHT.test(wording.whole) ||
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
  const loads = [...stated, ...bare];
  return loads.length > 0 ? Math.max(...loads) : undefined;
}

export function readEquipment(wording: Wording, request: BrainRequest): EquipmentReading {
  const maxLoadKg = readMaxLoad(wording, request);
  // "A couple of 5 kg weights" are dumbbells.
  const hasHandWeights = /\d (?:kg|lb) weights\b/.test(wording.whole);
  const hasNothing = wording.take(NOTHING, ({ before }) => !endsWith('my|x|times').test(before)).length > 0;
  const have: Equipment[] = hasHandWeights ? ['dumbbell'] : [];
  const lack: Equipment[] = [];
  const asked: Equipment[] = [];
  const ownsNothing =
    /\b(?:(?:have|got|own) (?:no equipment|0 equipment|nothing)|dont (?:have|own) any equipment)(?! (?:but|except|apart|other|besides|else))/.test(
      wording.whole,
    );
  let gym: string | undefined;
  let awayFromGym = wording.has(AT_HOME);
  let isLimited = false;
  let isNew = false;
  let goesToGym = false;

  for (const { text, led, followed, before, after, next } of readLists(wording)) {
    const place = anyOf(GYM).exec(text)?.[0];
    const items = allMatches(text, PATTERNS) as Equipment[];
    // "I don't like the gym when it's busy" is said by someone who goes.
    if (
      place &&
      items.length === 0 &&
      led === 'lack' &&
      /^(?:when|on|at|before|after|in the)\b/.test(after) &&
      !/^(?:at the moment|at all)/.test(after)
    ) {
      gym ??= request.memory.equipment ? undefined : place;
      continue;
    }
    if (
      place &&
      /^(?:days?|sessions?|workouts?)\b/.test(after) &&
      led === 'lack' &&
      /\b(?:swap|replace) /.test(before)
    )
      continue;
    if (led === 'lack' && !followed && place !== undefined && text.endsWith(` , ${place}`)) {
      // "No machines, gym 4 days": the place is not among what is ruled out.
      lack.push(...items);
      gym ??= place;
      continue;
    }
    if (
      led === 'lack' ||
      followed === 'lack' ||
      (/^(?:its|theyre) /.test(next) && OUT_OF_USE.test(next)) ||
      (isTakenBack(next) && !/\bday|then\b/.test(next))
    ) {
      // "No gym, dumbbells": the place is ruled out, and what follows the comma is at hand.
      const areAtHand = place !== undefined && text.includes(' , ') && !/\bn?or\b/.test(text);
      (areAtHand ? have : lack).push(...items);
      if (!areAtHand && text.includes('free weights')) lack.push('barbell', 'kettlebell');
      awayFromGym ||= place !== undefined;
      continue;
    }
    // "No equipment" outweighs a thing that is only spoken of.
    if (
      hasNothing &&
      !led &&
      !followed &&
      !NAMES_THE_PLAN.test(after) &&
      (/^(?:included|too)$/.test(after) || otherWords(`${before} ${after}`).length > 1)
    )
      continue;
    // "It is really just dumbbells" puts right what was said before.
    if (/\b(?:really|actually|now) (?:just|only)$/.test(before)) have.length = 0;
    have.push(...items);
    if (NAMES_THE_PLAN.test(after)) asked.push(...items);
    gym ??= place;
    goesToGym ||=
      place !== undefined &&
      (GOES_TO.test(before) || !/^(?!days?|sessions?|plan|with|and|has|access|member)[a-z]/.test(after));
    isNew ||= items.length > 0 && NEWLY.test(`${before} # ${after} , ${next}`);
    isLimited ||=
      items.length > 0 &&
      (anyOf('only|just|has|nothing but|all').test(`${before} ${after}`) ||
        SMALL_GYM_WITH.test(wording.whole));
  }

  const adds = !isLimited && (isNew || have.every((item) => item === 'bench' || item === 'rack'));
  const reading = {
    lack,
    adds: adds && have.length > 0 && !hasNothing,
    awayFromGym,
    maxLoadKg,
    wantedWithout: asked.filter(
      (item) => ownsNothing || lack.includes(item) || (hasNothing && /\bbut\b/.test(wording.whole)),
    ),
  };
  const isSmallGym = gym !== undefined && /home|garage|basement|hotel|apartment/.test(gym);
  if (have.length > 0 && (!goesToGym || isSmallGym || isLimited)) return { ...reading, have };
  if (hasNothing) return { ...reading, have: [] };
  if (!gym) return reading;
  if (!isSmallGym) return { ...reading, have: [...EQUIPMENT] };
  return {
    ...reading,
    have: /hotel|apartment/.test(gym) ? ['dumbbell'] : ['barbell', 'rack', 'bench', 'dumbbell'],
  };
}
