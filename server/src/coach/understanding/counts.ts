import { isAside } from './asides';
import { daysIn, PERIOD } from './dates';
import { MONTH } from './normalise';
import { NOT } from './stance';
import { anyOf, endsWith, lastWords, startsWith, type Mention, type Wording } from './wording';

type Kind = 'days' | 'runs' | 'lifts';

export interface CountReading {
  days?: number;
  runs?: number;
  lifts?: number;
  /** The sessions come on top of those already planned. */
  extra: boolean;
  /** Days more, or fewer, than now. */
  step?: number;
  /** The kind of session that a step down takes away. */
  drops?: Kind;
  everyDay: boolean;
  restDays?: number;
  /** "But I only have 3 days." */
  mostDays?: number;
  /** The runs or lifts are counted among the days already planned, or take the place of as many others. */
  within?: 'among' | 'instead';
  /** The length of the plan. */
  weeks?: number;
}

/** The sessions a week that are asked for, of every kind. */
export const sessionsIn = ({ days, runs = 0, lifts = 0 }: CountReading): number | undefined =>
  days ?? (runs + lifts || undefined);

const RUN_WORD = anyOf('runs?|running|jogs?|jogging');
const LIFT_WORD = anyOf(
  'lifts?|lifting|strength|gym|weights?|resistance|full body|bodyweight|dumbbell|kettlebell|upper|lower|split',
);
const ACTIVITY = 'runs?|running|lifting|lift|strength|gym|weights';
const KIND = `(?:easy|long|tempo|interval|free|spare|available|short|quick|hard|good|more|extra|training|workout|running|run|gym|lifting|lift|strength|weights?|
  full body|cardio|home|total|light|solid|bodyweight|dumbbell|kettlebell|band|upper body|mobility|yoga|hiit|weekly|weekday|weekend|#+)`;
const OTHER_UNITS = 'percent|km|mile|min|kg|lb|rest|off|recovery|weeks?|months?|years?|sets|reps|[ap]m';
const ANY_ADJECTIVE = `(?!(?:${OTHER_UNITS}|and|or|of|on|the|my|for|with|no)\\b)[a-z]+`;
const SESSIONS = `days?|times|sessions?|workouts?|runs?|jogs?|lifts?|mornings|evenings|afternoons|nights|lunchtimes|walks|visits|slots|outings|
  trips|classes|seances|circuits|goes|of (?:those|these|the) days|(?<=any \\d )of (?:those|these|them)|things|blocks|trainings?|x(?! \\d+(?! min|\\d))`;
/** What can be counted only beside another count: "2 upper and 2 lower". */
const IN_A_SUM = `(?<=\\d )(?:strength|lifting|weights|running|gym|cardio|upper|lower|easy|hard|tempo|weekday)(?= [,./]| and| plus| a week|$)|
  (?<=(?:and|plus) \\d )(?:morning|evening|night|time)`;
const COUNT = anyOf(`(?<![.:/\\d])(?:(?:(?<!\\d )x |(?=\\d ###(?: [,.]| and| a week|$)))(\\d)(?! x)|
  (\\d\\d?)(?:(?:-|/| to | or | , maybe | maybe |(?<=between \\d) and )(\\d))?(?: x)?(?:(?: ${KIND}){0,3}| ${ANY_ADJECTIVE}(?= days| sessions| workouts| runs))[ ]
  (?:${SESSIONS}|(?!${OTHER_UNITS})[a-z]+(?= a week)|(?=a week\\b|weekly\\b)|${IN_A_SUM}))(?: ?(?:a week|weekly))?`);
/** A figure with no unit, where it ends a thought: "I can commit to four", "3 is plenty". */
const LONE_FIGURE = anyOf(
  `(?<![.:/-])([1-7])(?= [,.]|$| (?:is|would|should|will|sounds|seems|feels|works|max|tops|please|instead|then|now|from now|after all|this week|at (?:best|most|a push)|is|but|if|and see|for now|though|again|really|tbh|actually|sorry|not|rather|thanks|i (?:think|mean|reckon|guess))\\b)`,
);
const NOT_A_FIGURE = endsWith(
  `zone|rpe|level|week|day|phase|number|sub|under|age|aged|of|at|by|x|(?<!go |settle )for|till|until|before|after|(?<!more )than|${MONTH}|from|im|set|round|[ap]m|#+|(?:is|are) (?:only )?`,
);
/** "One" is mostly a pronoun, so it needs a firm lead. */
const LEADS_TO_ONE = endsWith('make (?:it|that)|(?:down|it|drop|cut) to|(?:only|just) (?:do|manage)');

const NOT_A_COUNT_BEFORE = endsWith(
  `in|missed|skipped|last|past|next|after|within|did|done|took|every|been|for the first|give (?:it|them)|(?:alone|off|rest|away|sore|it|them) for|tried(?: \\w+)?`,
);
const NOT_A_COUNT_AFTER = startsWith(
  'ago|off|on \\d|in a row|straight|away|before(?! work| school| breakfast)|after(?! work| school)|later|rest|of rest|a day|a month|the \\w+s|as|id|i would|i will|maybe',
);

// What a count is doing in its sentence. Only where none is wished for does a habit stand in.
const REJECTED_BEFORE = endsWith(
  `instead of|not|(?<!(?:more|less|fewer) )than|from|(?:${NOT}|no way (?:can|could) i|no way i can)(?: (?:really|realistically|possibly|do|manage|make|want|need|handle|fit|in|commit|to|train|run|keep up|think))*`,
);
const REJECTED_AFTER = startsWith(
  `(?:is|are|was|were|feels|seems|would be) (?:\\w+ ){0,2}too|is a (?:bit|lot|stretch)|isnt|is not|wont|doesnt|is (?:killing|unrealistic|impossible|pushing)`,
);
const OF_OTHER_THINGS = endsWith(
  `(?:(?<!(?:nt|not) )work|working|shifts?|commute|travel|teach|study|uni|school|away|play \\w+|football|tennis|yoga|climb|swim|cycle|sleep(?: \\w+){0,3}|friend \\w+|(?:wife|husband|partner|brother|sister|mate) \\w+s)(?: about| like)?`,
);
const HABIT_BEFORE = anyOf('currently|usually|normally|used to|been|was|right now|at the moment|already');
const HABIT_AFTER = startsWith('(?:right )?now(?= and| but)|currently|at the moment|atm|already');
const WISH = anyOf('want|like|need|give|plan|make|can|could|lets|up to|down to|go to|these days');

function roleOf({ before, after }: Mention): 'wish' | 'habit' | 'aside' {
  if (REJECTED_BEFORE.test(before) || REJECTED_AFTER.test(after) || OF_OTHER_THINGS.test(before))
    return 'aside';
  if (isAside(before)) return 'habit';
  const lead = before.split(WISH).at(-1) ?? '';
  return HABIT_BEFORE.test(lead) || HABIT_AFTER.test(after) ? 'habit' : 'wish';
}

/** In "4 days gym 2 days running" the kind comes after each count, as the first of them shows. */
function kindOf({ original: text, before, after }: Mention, kindsFollow: boolean): Kind {
  const kindIn = (words: string): Kind | undefined => {
    const [runs, lifts] = [RUN_WORD.test(words), LIFT_WORD.test(words)];
    return runs === lifts ? undefined : runs ? 'runs' : 'lifts';
  };
  const leading = lastWords(before.split(/\d (?:x|days?|times)|\bweek\b/).at(-1) ?? '', 4);
  const trailing = /^(?:of |in the |at the |for )?\w+/.exec(after)?.[0] ?? '';
  if (kindsFollow || text.length === 1) return kindIn(text) ?? kindIn(trailing) ?? 'days';
  if (RUN_WORD.test(leading) && LIFT_WORD.test(leading)) return kindIn(text) ?? 'days';
  return kindIn(text) ?? kindIn(leading) ?? kindIn(trailing) ?? 'days';
}

function isCount({ text, original, before, after }: Mention): boolean {
  const isWeekly = /week(?:ly)?$/.test(text);
  if (NOT_A_COUNT_AFTER.test(after) && !isWeekly) return false;
  if (NOT_A_COUNT_BEFORE.test(before) && !(isWeekly && /\b(?:in|did|done|been)$/.test(before))) return false;
  // "1 run" asks for a workout, unless it is listed with more.
  const isOneSession =
    /^1 (?:.*(?:workout|session)|(?:long |tempo )?run|x$)/.test(original) &&
    !/\bgym\b/.test(original) &&
    !/^(?:\w+ ){0,3}(?:and|plus) \d/.test(after) &&
    !/\d.* (?:and|plus)\b/.test(before);
  const figure = parseInt(text.replace('x ', ''));
  return isWeekly ? figure <= 14 : figure <= 7 && !isOneSession;
}

const COMES_ON_TOP = {
  before: endsWith(
    '(?:add|adding|plus|another|extra|(?:throw|chuck|squeeze|fit|slot|work|mix) in|tack on|include)(?: in| on| some)?|also (?:want|like|need|do)(?: to \\w+)?',
  ),
  after: startsWith('(?:\\w+ ){0,3}(?:on top|as well|too$|alongside)|more'),
};
const NAMES_A_KIND =
  /(?:^|\band )(run|runs|lift|lifts|gym|weights|strength)(?: on)?(?: the other| the remaining)?$/;
// "I want 5 days but can only do 3" needs asking about, where "ideally 5" has already given way.
const ALL_THERE_IS = endsWith('only(?: have| got| do| train| free| available)?');
const INSISTS = anyOf('(?<!ideally i )want|need|give me|plan');
const PART_OF_A_SUM = /\d(?: \w+){1,5} (?:and|plus)$/;

function readFigures(wording: Wording, reading: CountReading): void {
  const counts = wording.take(COUNT, isCount);
  const lone = wording.take(
    LONE_FIGURE,
    ({ text, before }) => !NOT_A_FIGURE.test(before) && (text !== '1' || LEADS_TO_ONE.test(before)),
  );
  const withRole = (role: string): Mention[] => counts.filter((count) => roleOf(count) === role);
  const wished = withRole('wish');
  const chosen = wished.length > 0 ? wished : withRole('habit');
  const [first] = counts;
  const kindsFollow = counts.length > 1 && first?.before === '' && kindOf(first, true) !== 'days';

  let previous: Kind | undefined;
  for (const count of chosen) {
    const { text, before, after, groups } = count;
    const figure = Number(groups[0] ?? groups[1]);
    const named = kindOf(count, kindsFollow);
    // "1 long run and 2 easy" is three, and "twice in the week and once at the weekend" too.
    const addsTo =
      PART_OF_A_SUM.test(before) &&
      (named === previous || named === 'days') &&
      !/cardio|mobility|yoga/.test(text)
        ? previous
        : undefined;
    const isAllThereIs =
      previous && named === 'days' && ALL_THERE_IS.test(before) && INSISTS.test(first?.before ?? '');
    if (isAllThereIs) reading.mostDays = figure;
    else if (addsTo) reading[addsTo] = (reading[addsTo] ?? 0) + figure;
    else if (previous === 'lifts' && /cardio/.test(text)) reading.days = (reading.lifts ?? 0) + figure;
    else reading[named] = figure;
    previous = addsTo ?? named;
    reading.extra ||=
      /\b(?:more|extra)\b/.test(text) ||
      (count === first && COMES_ON_TOP.before.test(before)) ||
      COMES_ON_TOP.after.test(after);
  }

  // "Run three days and lift two".
  const paired = lone.filter(({ before }) => NAMES_A_KIND.test(before));
  for (const { text, before } of paired)
    reading[RUN_WORD.test(NAMES_A_KIND.exec(before)?.[1] ?? '') ? 'runs' : 'lifts'] = Number(text);
  if (paired.length > 0) return;

  // A figure alone has the last word: "ideally 5 days but realistically 3".
  const kinds = [...new Set(counts.map((count) => kindOf(count, kindsFollow)))];
  const last = lone.findLast((figure) => roleOf(figure) === 'wish');
  if (!last || (wished.length > 0 && last.index < (wished.at(-1)?.index ?? 0))) return;
  const isRevision = wished.length === 0 || REVISES.test(`${last.before} ${last.text} ${last.after}`);
  if (isRevision && kinds.length <= 1)
    reading[chosen.length > 0 ? (kinds[0] ?? 'days') : 'days'] = Number(last.text);
}

const REVISES =
  anyOf(`realistic\\w*|more like|prefer|rather|preferably|probably|honestly|actually|only|just|now|want|need|make (?:it|that)|mean|meant|sorry|say|lets|
  call it|manage|plenty|enough|better|doable|manageable|my limit|(?:up|down|go|back|stretch|push) to|then`);

const ONE_MORE =
  anyOf(`(?:add|adding|throw in|chuck in|squeeze in|fit in|slot in|include|tack on|also want|also like|plus)(?: in| on)? (?:a|an|another|1)(?: more| extra)?(?: ${KIND})? (?:day|session|run|workout)|
  (?:1 more|an extra|1 extra|another) (?:${KIND} )?(?:day|run|session a week)|(?<!\\d )more days|more often`);
const ORDINALS = ['second|2nd', 'third|3rd', 'fourth|4th', 'fifth|5th', 'sixth|6th'];
const NTH_SESSION = anyOf(
  `an? (${ORDINALS.join('|')})(?:(?: ${KIND})? (?:day|session|run|workout)|(?= [,.]|$| 1\\b))`,
);
const ONE_FEWER =
  anyOf(`(?:drop|remove|cut|lose|take out|take away|take off|knock off|ditch|scrap) (?:a|1)(?: of the)?(?:(?: ${KIND})? (?:day|session|run|workout|lift)s?|(?<=1)(?= [,.]|$))|
  (?:1|a) (?:less|fewer) (?:day|session|run|workout)|(?:1|a) (?:day|session|run|workout) (?:less|fewer)|(?:fewer|less) (?:days|sessions|runs|often)|
  (?:another|an extra|extra|1 more|add a) (?:rest day|day off)|more (?:rest days|days off)|too many (?:days|sessions|runs|workouts)|1 too many`);
const TOO_MANY = anyOf(
  '[2-7](?: days| sessions| runs| x| times)?(?: a week)? (?:is|are|was) (?:\\w+ ){0,2}too (?:many|much)',
);
const REST_DAYS = anyOf('([1-6]) (?:(?:full )?rest days?|days? (?:off|rest|of rest) a week)');
/** "Two of them runs", "only one is a run". */
const SHARE = anyOf(
  `(\\d) (?:of (?:them|those|which|these)|should be|being|is|are|to be|can be|as)(?: (?!too|enough)\\w+){0,3}? (${ACTIVITY})`,
);
/** "Swap one of the gym days for a run". */
const EXCHANGE = anyOf(
  `(?:swap|replace|change|turn|switch|trade|make) (\\d|an?)(?: [\\w#]+){1,4}? (?:for|with|into|to|an?)(?: \\w+){0,2}? (${ACTIVITY}|### (?:day|session))`,
);
const EVERY_DAY = anyOf('every ?day|daily|each day|every single day|every morning|every evening|every night');
const PLAN_LENGTH = anyOf(`(?:(?<=for |over |next |plan |me )|(?=\\d))${PERIOD}(?! ago| off| old)`);

function readWeeks(wording: Wording): number | undefined {
  const [length] = wording.take(
    PLAN_LENGTH,
    ({ groups, before, after }) =>
      daysIn(groups) >= 14 &&
      groups[1] !== 'year' &&
      (startsWith('(?:\\w+ ){0,3}(?:plan|program|programme|block|cycle|routine|schedule)').test(after) ||
        !anyOf('been|havent|missed|off|last|past|lifted|ran|stopped|stuck|stalled|after|baby|is').test(
          before,
        )),
  );
  if (length) return Math.round(daysIn(length.groups) / 7);
  return wording.has(anyOf('(?:my|the|this|next|a) month|monthly|month long')) ? 4 : undefined;
}

/** How often to train, and for how many weeks. */
export function readCounts(wording: Wording): CountReading {
  const reading: CountReading = { extra: false, everyDay: false };
  const [fewer] = wording.take(ONE_FEWER);
  const [nth] = wording.take(NTH_SESSION);
  const [more] = wording.take(ONE_MORE);
  const [rest] = wording.take(REST_DAYS);
  const [exchange] = wording.take(EXCHANGE, ({ text }) => !/\b(?:plan|week|program|me)\b/.test(text));
  const [share = exchange] = wording.take(SHARE);
  if (share) {
    reading[RUN_WORD.test(share.groups[1] ?? '') ? 'runs' : 'lifts'] = Number(share.groups[0]) || 1;
    reading.within = share === exchange ? 'instead' : 'among';
  }
  readFigures(wording, reading);

  if (nth) reading[kindOf(nth, true)] = 2 + ORDINALS.findIndex((words) => anyOf(words).test(nth.text));
  else if (more) {
    const kind = kindOf(more, true);
    if (kind === 'days') reading.step = 1;
    else if (reading[kind] !== undefined) reading[kind] += 1;
    else Object.assign(reading, { [kind]: 1, extra: sessionsIn(reading) === undefined });
  }
  if (fewer ?? TOO_MANY.test(wording.whole)) reading.step = -1;
  if (reading.days && /\d (?:more|extra) /.test(wording.whole))
    [reading.step, reading.days] = [reading.days, undefined];
  else if (reading.days ?? reading.runs) delete reading.step;

  reading.drops = fewer && kindOf(fewer, true);
  reading.restDays = rest && Number(rest.groups[0]);
  if (reading.restDays && !sessionsIn(reading)) reading.days = 7 - reading.restDays;
  if (wording.take(anyOf('every (?:other|second|2nd) day|alternate days')).length > 0) reading.days ??= 3;
  reading.everyDay =
    wording.take(EVERY_DAY, ({ before }) => !anyOf('not|cant|dont|sit|work|walk|commute').test(before))
      .length > 0;
  reading.weeks = readWeeks(wording);
  return reading;
}
