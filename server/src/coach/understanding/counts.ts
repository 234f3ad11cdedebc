import { isInPassing } from './asides';
import { DAY } from './calendarWords';
import { daysIn, PERIOD } from './dates';
import { KIND, kindOf, readFigures, RUN_WORD, sessionsIn, type Figures, type Kind } from './figures';
import { anyOf, startsWith, type Wording } from './wording';

export interface CountReading extends Figures {
  /** Days more, or fewer, than now. */
  step?: number;
  /** "Double it", "halve that". */
  scale?: number;
  /** The kind of session that a step down takes away. */
  drops?: Kind;
  everyDay: boolean;
  restDays?: number;
  /** The runs or lifts are counted among the days already planned, or take the place of as many others. */
  within?: 'among' | 'instead';
  /** The length of the plan. */
  weeks?: number;
}

const ACTIVITY = 'runs?|running|lifting|lift|strength|gym|weights';
const ONE_MORE =
  anyOf(`(?:add|adding|throw|chuck|squeeze|fit|slot|stick|pop|slip|bung|sprinkle|sneak|toss|work|mix|put in|include|tack|also want|also like|plus)(?: in| on)? (?:a|an|another|1)(?: more| extra)?(?: ${KIND})? (?:day|session|run|workout)(?! (?:in|into|within|inside) (?:my |an? |the )?#)|
  (?:1 more|an extra|1 extra|another) (?:${KIND} )?(?:day|run|session a week)|(?<!\\d )more days|more often|(?:freed up|gained|found) (?:a|1) (?:day|evening|morning)|(?:^|(?<=room for |time for |manage |fit in ))1 more(?= [,.]|$| please)|(?:a|1) (?:run|gym day)(?= as well| too)`);
const ORDINALS = ['second|2nd', 'third|3rd', 'fourth|4th', 'fifth|5th', 'sixth|6th'];
const NTH_SESSION = anyOf(
  `(?:an? |^(?=\\w+ \\w+(?: please)?$)|(?<=add ))(${ORDINALS.join('|')})(?:(?: ${KIND})? (?:day|session|run|workout)|(?= [,.]|$| (?:1|and|please|too|if|on|in)\\b))`,
);
const ONE_FEWER =
  anyOf(`(?:drop|remove|cut|lose|lost|minus|subtract|less|delete|bin|take out|take away|take off|knock off|ditch|scrap) (?:a|1)(?: of the)?(?:(?: ${KIND})? (?:day|session|run|workout|lift)s?|(?<=1)(?= [,.]|$))|
  (?:1|a) (?:less|fewer) (?:day|session|run|workout)|(?:1|a) (?:day|session|run|workout) (?:less|fewer)|(?:fewer|less) (?:days|sessions|runs|often)|
  (?:another|an extra|extra|1 more|add a) (?:rest day|day off)|more (?:rest days|days off)|too many (?:days|sessions|runs|workouts)|(?:take|knock|cut|chop|shave) (?:a|1)(?: of the)? (?:day|session|run|workout)s? (?:away|out|off)|1 too many|^1 (?:less|fewer)(?= [,.]|$| please)`);
const TOO_MANY = anyOf(
  '[2-7](?: days| sessions| runs| x| times)?(?: a week)? (?:is|are|was) (?:\\w+ ){0,2}(?:too (?:many|much)|a lot)',
);
const REST_DAYS = anyOf('([1-6]) (?:(?:full )?rest(?: days?|(?= [,.]|$))|days? (?:off|rest|of rest) a week)');
/** "Two of them runs", "only one is a run". */
const SHARE = anyOf(
  `(\\d) (?:of (?:them|those|which|these)|be|should be|being|is|are|to be|can be|as)(?: (?!too|enough)\\w+){0,3}? (${ACTIVITY})`,
);
/** "Swap one of the gym days for a run". */
const EXCHANGE = anyOf(
  `(?:swap|replace|change|turn|switch|trade|make) (\\d|an?)(?: [\\w#]+){1,4}? (?:for|with|into|to|an?)(?: \\w+){0,2}? (${ACTIVITY}|### (?:day|session))`,
);
const MORE_DAYS = anyOf(
  '\\d (?:more|extra) (?:days?|sessions?|workouts?)|\\d days? (?:more|extra)|add \\d (?:days?|sessions?)',
);
const FEWER_DAYS = anyOf(
  '([2-5]) (?:(?:fewer|less) (?:days|sessions|runs|workouts)|(?:days|sessions|runs|workouts) (?:fewer|less))|(?:take|knock|drop|cut|remove|lose) ([1-5])(?: (?:days|sessions|runs)(?! a week)| off(?= [,.]|$))',
);
const HALVES = anyOf(
  'halve (?:it|that|the (?:number of )?(?:days|sessions|workouts|runs))|cut (?:it|that) in half',
);
const DOUBLES = anyOf(
  'double (?:it|that|(?:the |my )(?:number of )?(?:days|sessions|workouts|runs))|2 x as (?:many|often)',
);
const ALTERNATE_DAYS = anyOf('every (?:other|second|2nd) day|alternate days');
const EVERY_DAY = anyOf('every ?day|daily|each day|every single day|every morning|every evening|every night');
const PLAN_LENGTH = anyOf(`(?:(?<=for |over |next |plan |me )|(?=\\d))${PERIOD}(?! ago| off| old)`);

function readWeeks(wording: Wording, isForARace: boolean): number | undefined {
  const [length] = wording.take(
    PLAN_LENGTH,
    ({ groups, before, after }) =>
      daysIn(groups) >= 14 &&
      !/^(?:apart|old)\b/.test(after) &&
      groups[1] !== 'year' &&
      (startsWith('(?:\\w+ ){0,3}(?:plan|program|programme|block|cycle|routine|schedule)').test(after) ||
        !anyOf('been|havent|missed|off|last|past|lifted|ran|stopped|stuck|stalled|after|baby|is').test(
          before,
        )),
  );
  if (length && (!isInPassing(length) || isForARace)) return Math.round(daysIn(length.groups) / 7);
  return wording.has(anyOf('(?:my|the|this|next|a) month|monthly|month long')) ? 4 : undefined;
}

/** How often to train, and for how many weeks. */
export function readCounts(wording: Wording, isForARace: boolean): CountReading {
  const [several] = wording.take(FEWER_DAYS);
  const [fewer] = wording.take(ONE_FEWER);
  const [nth] = wording.take(NTH_SESSION);
  const [more] = wording.take(ONE_MORE);
  const [rest] = wording.take(REST_DAYS);
  const [exchange] = wording.take(EXCHANGE, ({ text }) => !/\b(?:plan|week|program|me)\b/.test(text));
  const [share = exchange] = wording.take(SHARE);
  const reading: CountReading = { ...readFigures(wording), everyDay: false };
  if (share) {
    reading[RUN_WORD.test(share.groups[1] ?? '') ? 'runs' : 'lifts'] = Number(share.groups[0]) || 1;
    reading.within = share === exchange ? 'instead' : 'among';
  }

  if (nth) reading[kindOf(nth, true)] = 2 + ORDINALS.findIndex((words) => anyOf(words).test(nth.text));
  else if (more) {
    const kind = kindOf(more, true);
    if (kind === 'days') reading.step = 1;
    else if (reading[kind] !== undefined) reading[kind] += 1;
    else Object.assign(reading, { [kind]: 1, extra: sessionsIn(reading) === undefined });
  }
  if (fewer ?? TOO_MANY.test(wording.whole)) reading.step = -1;
  if (reading.days && MORE_DAYS.test(wording.whole)) [reading.step, reading.days] = [reading.days, undefined];
  else if (reading.days ?? reading.runs) delete reading.step;

  if (several) reading.step = -Number(several.groups[0] ?? several.groups[1]);
  if (!sessionsIn(reading))
    reading.scale = wording.has(DOUBLES) ? 2 : HALVES.test(wording.whole) ? 0.5 : undefined;
  reading.drops = fewer && kindOf(fewer, true);
  reading.restDays = rest && Number(rest.groups[0]);
  if (reading.restDays && !sessionsIn(reading)) reading.days = 7 - reading.restDays;
  if (wording.take(ALTERNATE_DAYS).length > 0 && !wording.has(anyOf(`${DAY}.*${DAY}`))) reading.days ??= 3;
  reading.everyDay =
    wording.take(EVERY_DAY, ({ before }) => !anyOf('not|cant|dont|sit|work|walk|commute').test(before))
      .length > 0;
  reading.weeks = readWeeks(wording, isForARace);
  return reading;
}
