import { EQUIPMENT, type Equipment } from '@athlete/core/exercises/traits';
import type { BrainRequest } from '../request';
import { readMaxLoad } from './maxLoad';
import { isTakenBack, isTurnedDown, LINKING, turnsDown } from './stance';
import { otherWords } from './vocabulary';
import {
  allMatches,
  anyOf,
  endsWith,
  lastWords,
  listReader,
  startsWith,
  type Listing,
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
    'dumbbell|(?:hand|free) weights|(?<=some |light |few |(?:set|pair|couple|bunch) of |have |got )weights|adjustables|power ?blocks?|bowflex',
  kettlebell: 'kettlebell|bells',
  machine: '(?<!rowing |cable |row |ski |washing |coffee |vending |sewing |time )machine',
  cable: 'cable(?: machine| stack| station)?|pulley',
  band: '(?<!in a |in my |rock |wedding )(?:resistance |mini |loop |exercise )?band(?! practice| rehearsal)|elastics?|tubes',
  pullup_bar:
    '(?:(?:pull|chin) ?ups?|door(?:way| frame)?|chin) bars?|bars? to hang (?:from|on)|monkey bars|bar (?:in|over|on) (?:the|my) door\\w*|(?:park with|playground with|outdoor) bars',
  medicine_ball: '(?:medicine|med|slam) ?balls?',
};
const PATTERNS = Object.fromEntries(EQUIPMENT.map((item) => [item, anyOf(NAMES[item])]));
const SMALL = 'home|garage|basement|shed|garden|backyard|cellar|attic|loft|barn|spare room|hotel|apartment';
const GYM = `(?:(?:${SMALL}) )?gym|weights? room|(?:fitness|leisure|rec|sports) cent(?:er|re)|(?:health|fitness|sports?) (?:club|studio)|ymca|the y|puregym|(?:planet|anytime|la|snap) fitness|david lloyd|nuffield|equinox|virgin active|crossfit box|(?:my|a) membership|(?:all the (?:usual )?|full |every kind of )equipment|fully equipped`;
const ADJECTIVES = `(?:(?:#+|pair of|set of|adjustable|light|heavy|single|full) )*`;

const NOTHING =
  anyOf(`bodyweight|calisthenics|(?:no|nae|without|0|havent|dont have|dont own|havent got|not got|wont have)(?: access to)?(?: any| gym| special| \\w+ n?or)? (?:equipment|weights|material)|
  (?:dont|havent) (?:have|own|got) anything(?! (?:but|except|apart|other|besides))|equipment free|nothing to (?:lift|train with)|(?:doesnt|dont) (?:need|require|use) (?:any )?equipment|(?:have|got|own|with) nothing(?! but| except| other| apart| besides| left| on| planned| booked| against)|nothing that (?:needs|uses|requires) (?:any )?(?:weights|equipment)|(?:just|only) (?:my body|myself|the floor|a (?:yoga )?mat|floor space)|
  (?:everything|all my \\w+)(?: i own)? (?:is|are) (?:in (?:a )?storage|packed|in boxes)|nothing (?:at home|but (?:my body|the floor|a mat))|equipment , none`);
const AT_HOME = anyOf(
  'at home|from home|home (?:workouts?|plan|routine|only|sessions?|training|based)|living room|bedroom|hotel room|dorm|in the park|outdoors|home$|(?<=[,.] )home(?= [,.])|apartment|office|snowed in|stuck (?:indoors|inside)',
);

const LIMITS_TO = endsWith(
  '(?:only|just|nothing but|except|other than|apart from|besides|with|using|use)(?: an?| my| some| the| have| got| few)*',
);
const ALL_THERE_IS = endsWith(
  '(?:nothing|(?:dont|havent) \\w+ anything|no equipment) (?:but|except|other than|apart from|besides)(?: \\w+){0,3}',
);
const SEEMS_TO_LIMIT =
  /\b(?:cant|dont|doesnt|not|never|wont|without) (?:\w+ ){0,2}(?:use|using|have)\b|\b(?:gym|everything|anything) except|\b(?:nothing|anything|everything|exercises|done|up) (?:with|using)(?: an?| the)?$/;
const LACKS = endsWith(
  `(?:swap|replace|left(?! with| is| are)|forgot(?! to)|returned|broke|snapped|busted|ripped|misplaced|donated|packed away|nicked|stole|hogging|cancell?ed|away from|lent(?! me)|gave away|used to (?:have|own|go)|wish i had|(?:about|of|on) (?:buying|getting|joining)|
  (?:might|will|may|to) (?:buy|join)|saving (?:up )?for|(?:wife|husband|partner|son|daughter|roommate|flatmate|brother|sister) (?:uses|took|has taken|borrowed))(?: \\w+){0,4}`,
);
const SEEMS_TO_LACK =
  /\bnever (?:been|set foot|used|touched|lifted)|\bno time\b|\b(?:neither|none) of my$|\b(?:havent|not) been\b|(?<!\b(?:train|workout|be|lift|exercise|not|it|foot)) (?:in|at) the$/;
const OUT_OF_USE = startsWith(`(?:membership |its |theyre )?${LINKING}
  (?:closed?|closing|shut|broken|broke|taken|busy|packed|expired|lapsed|ran out|ended|frozen|cancell?ed|stolen|rusted|flooded|snapped|sold|missing|boxed|locked|lost|in storage|in boxes|had a (?:flood|fire)|went back|at my (?:old|ex\\w*|parents|mums|moms)|on order|on loan to|lent out|far|(?:[4-9]\\d|\\d{3}) min away|expensive|pricey|
  not|isnt|arent|havent (?:arrived|come))(?!(?: \\w+){0,2} (?:\\w+day|weekend|heavy)\\b)`);
const SMALL_GYM_WITH = anyOf(
  '(?:tiny|small|little|basic|building|condo|work|office)(?: \\w+){0,3} gym (?:with|that)|gym (?:in|at) (?:my|the|our|work)(?: \\w+)? with',
);
const GOES_TO = endsWith('(?:at|in|to|of|have|got|use|joined|full|and)(?: an?| the| my)?(?: \\w+)?');
const NEWLY = anyOf(
  'also|too(?= ,|$)|as well|bought|new|add|now have|now got|(?:have|got)\\b.*\\bnow|picked up|got myself|(?:gave|lent|brought|got) me|arrived|ordered|found|borrowed|invested|inherited',
);
const AT_HAND = startsWith('only|is all|are all|is fine|are fine|instead');
const NAMES_THE_PLAN = startsWith(
  '(?:\\w+ ){0,2}(?:program|programme|plan|routine|workout|session|training)',
);

const OWNS_NOTHING = anyOf(
  '(?:(?:have|got|own) (?:no equipment|0 equipment|nothing)|dont (?:have|own) any equipment)(?! (?:but|except|apart|other|besides|else))',
);
/** "I don't like the gym when it's busy" rules out a time, and "swap a gym day" a session. */
const NOT_THE_PLACE = startsWith(
  'when|then|those|that day|on|at(?! the moment| all)|before|after|in the|day|session',
);
const TELLS_OF_THE_GYM = /^(?!days?|sessions?|plan|with|and|has|access|member)[a-z]/;
const PUTS_RIGHT = endsWith('(?:really|actually|now) (?:just|only)');
const IS_ALL = anyOf('only|just|has|nothing but|all');

type Stance = 'have' | 'lack';

function stanceBefore(words: string): Stance | undefined {
  if (ALL_THERE_IS.test(words) || (LIMITS_TO.test(words) && !SEEMS_TO_LIMIT.test(words))) return 'have';
  const near = words.split(/\b(?:and|(?<!thing )with) (?=\w+ )/).at(-1) ?? '';
  const lacks =
    LACKS.test(near) || turnsDown(lastWords(near, 6)) || /\brather\b.*\bthan\b|^than\b/.test(words);
  if (lacks && !SEEMS_TO_LACK.test(near)) return 'lack';
  return anyOf('have|got|own|has|bought').test(near) ? 'have' : undefined;
}

function stanceAfter(words: string): Stance | undefined {
  if (
    OUT_OF_USE.test(words) ||
    ((isTurnedDown(words) || /\bis (?:shut|closed)\b/.test(words)) && !/\b(?:\w+day|weekend)\b/.test(words))
  )
    return 'lack';
  return AT_HAND.test(words) ? 'have' : undefined;
}

const readLists = listReader(`${ADJECTIVES}(?:${GYM}|${Object.values(NAMES).join('|')})`, {
  before: stanceBefore,
  after: stanceAfter,
});

const isLacking = ({ led, followed, next }: Listing<Stance>): boolean =>
  led === 'lack' ||
  followed === 'lack' ||
  (/^(?:its|theyre) /.test(next) && OUT_OF_USE.test(next)) ||
  (isTakenBack(next) && !/\bday|then\b/.test(next));

/** Only spoken of, which "no equipment" outweighs. */
const isInPassing = ({ led, followed, before, after }: Listing<Stance>): boolean =>
  !led &&
  !followed &&
  !NAMES_THE_PLAN.test(after) &&
  (/^(?:included|too)$/.test(after) || otherWords(`${before} ${after}`).length > 1);

const STILL_THERE = anyOf(
  'still|keep|same|fine|good|great|love|like|ok|light|heavy|adjustable|arrived|back|found|plan|workouts?|sessions?|exercises?|and',
);
const isNews = (listing: Listing<Stance>): boolean =>
  isInPassing(listing) &&
  /\b(?:my|the)$/.test(listing.before) &&
  !STILL_THERE.test(`${listing.before} ${listing.after}`);

/** What the lists of a message come to. */
interface Stock {
  have: Equipment[];
  lack: Equipment[];
  /** Named as the kind of plan. */
  asked: Equipment[];
  gym?: string;
  /** The gym is where they train, and not only something that they tell of. */
  goesToGym: boolean;
  asksForGym: boolean;
  lacksGym: boolean;
  isAll: boolean;
  isNew: boolean;
}

function addLacking(
  { text, led, followed, after }: Listing<Stance>,
  items: Equipment[],
  place: string | undefined,
  stock: Stock,
): void {
  // "No machines, gym 4 days": the place is not among what is ruled out.
  const keepsPlace =
    led === 'lack' &&
    !followed &&
    (items.length > 0 ? text.endsWith(` , ${place}`) : NOT_THE_PLACE.test(after));
  // "No gym, dumbbells": the place is ruled out, and what follows the comma is at hand.
  const areAtHand = place !== undefined && !keepsPlace && text.includes(' , ') && !/\bn?or\b/.test(text);
  (areAtHand ? stock.have : stock.lack).push(...items);
  if (!areAtHand && text.includes('free weights')) stock.lack.push('barbell', 'kettlebell');
  if (keepsPlace) stock.gym ??= place;
  else stock.lacksGym ||= place !== undefined;
}

function addAtHand(
  { before, after, next }: Listing<Stance>,
  items: Equipment[],
  place: string | undefined,
  stock: Stock,
): void {
  if (PUTS_RIGHT.test(before)) stock.have = [];
  stock.have.push(...items);
  if (NAMES_THE_PLAN.test(after) || /\bonly$/.test(before)) stock.asked.push(...items);
  stock.asksForGym ||= place !== undefined && /^(?:only|based|plan|program|routine|workout)\b/.test(after);
  stock.gym ??= place;
  stock.goesToGym ||= place !== undefined && (GOES_TO.test(before) || !TELLS_OF_THE_GYM.test(after));
  stock.isNew ||= items.length > 0 && NEWLY.test(`${before} # ${after} , ${next}`);
  stock.isAll ||= items.length > 0 && IS_ALL.test(`${before} ${after}`);
}

function equipmentOf({ have, gym, goesToGym, isAll }: Stock, hasNothing: boolean): Equipment[] | undefined {
  const isSmallGym = gym !== undefined && anyOf(SMALL).test(gym);
  if (have.length > 0 && (!goesToGym || isSmallGym || isAll)) return have;
  if (hasNothing) return [];
  if (!gym) return undefined;
  if (!isSmallGym) return [...EQUIPMENT];
  return /hotel|apartment/.test(gym) ? ['dumbbell'] : ['barbell', 'rack', 'bench', 'dumbbell'];
}

/** "Bodyweight only, and it must use my dumbbells", where no word makes an exception of them. */
function wantsBoth(message: string, { have, isAll }: Stock): boolean {
  if (/\bno equipment(?: ,)? (?:and )?using\b/.test(message))
    return have.includes('machine') || have.includes('barbell');
  if (/\b(?:plus|or|with|except|apart|other than|besides)\b/.test(message)) return false;
  if (/\bbodyweight only|\bonly bodyweight/.test(message))
    return /\b(?:uses|must|make sure)\b/.test(message) || (isAll && !/\band\b/.test(message));
  return /\bno weights\b/.test(message) && have.includes('barbell');
}

export function readEquipment(wording: Wording, request: BrainRequest): EquipmentReading {
  const { whole } = wording;
  const maxLoadKg = readMaxLoad(wording, request);
  const hasNothing = wording.take(NOTHING, ({ before }) => !endsWith('my|x|times').test(before)).length > 0;
  const isAtHome = wording.has(AT_HOME);
  const known =
    request.plan && request.memory.equipment?.length !== EQUIPMENT.length
      ? (request.memory.equipment ?? [])
      : [];
  const stock: Stock = {
    // "A couple of 5 kg weights" are dumbbells.
    have: /\d (?:kg|lb) weights\b|\bweights of \d/.test(whole) ? ['dumbbell'] : [],
    lack: [],
    asked: [],
    goesToGym: false,
    asksForGym: false,
    lacksGym: false,
    isAll: SMALL_GYM_WITH.test(whole),
    isNew: false,
  };
  for (const listing of readLists(wording)) {
    const place = anyOf(GYM).exec(listing.text)?.[0];
    const items = allMatches(listing.text, PATTERNS) as Equipment[];
    // News of what is already known to be at hand is that it is gone: "the dumbbells are in my ex's garage".
    const isGone =
      maxLoadKg === undefined &&
      items.length > 0 &&
      items.every((item) => known.includes(item)) &&
      isNews(listing);
    if (isGone || isLacking(listing)) addLacking(listing, items, place, stock);
    else if (!hasNothing || !isInPassing(listing)) addAtHand(listing, items, place, stock);
  }

  const { have, lack, asked, isAll, isNew, lacksGym } = stock;
  const isFurniture = have.every((item) => item === 'bench' || item === 'rack');
  const rulesOutAll = OWNS_NOTHING.test(whole) || (hasNothing && /\bbut\b/.test(whole));
  return {
    have: equipmentOf(stock, hasNothing),
    lack,
    adds: have.length > 0 && !hasNothing && (isFurniture || (isNew && !isAll)),
    awayFromGym: isAtHome || lacksGym,
    maxLoadKg,
    wantedWithout:
      stock.asksForGym && lacksGym && have.length === 0
        ? [...EQUIPMENT]
        : wantsBoth(whole, stock)
          ? have
          : asked.filter((item) => rulesOutAll || lack.includes(item) || (lacksGym && item === 'machine')),
  };
}
