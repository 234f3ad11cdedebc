import { daysIn, PERIOD } from './dates';
import { anyOf, endsWith, startsWith, type Mention, type Wording } from './wording';

export interface CountReading {
  days?: number;
  runs?: number;
  lifts?: number;
  /** The sessions come on top of those already planned. */
  extra: boolean;
  /** Days more, or fewer, than now. */
  step?: number;
  everyDay: boolean;
  restDays?: number;
  /** "But I only have 3 days." */
  mostDays?: number;
  /** The length of the plan. */
  weeks?: number;
}

const RUN_WORD = anyOf('runs?|running|jogs?');
const LIFT_WORD = anyOf(
  'lifts?|lifting|strength|gym|weights?|resistance|full body|bodyweight|dumbbell|kettlebell',
);
const KIND = `(?:easy|long|tempo|interval|free|spare|available|short|quick|hard|good|more|extra|training|workout|running|run|gym|lifting|lift|strength|weights?|
  full body|cardio|home|total|light|solid|bodyweight|dumbbell|kettlebell|band|upper body|mobility|yoga|hiit|weekly|#+)`;
const ANY_ADJECTIVE =
  '(?!(?:km|mile|min|kg|lb|rest|off|recovery|weeks?|months?|sets|reps|and|or|of|on|the|my|for|with|no|[ap]m)\\b)[a-z]+';
const COUNT =
  anyOf(`(?<![.:/\\d])(?:(?:(?<!\\d )x |(?=\\d ###(?: [,.]| and| a week|$)))(\\d)(?! x)|(\\d\\d?)(?:(?:-|/| to | or | , maybe | maybe )(\\d))?(?: x)?(?:(?: ${KIND}){0,3}| ${ANY_ADJECTIVE}(?= days| sessions| workouts| runs))[ ]
  (?:days?|x(?! \\d+(?! min|\\d))|times|(?!km|mile|min|kg|lb|rest|sets|reps)[a-z]+(?= a week)|sessions?|workouts?|runs?|jogs?|lifts?|mornings|evenings|(?<=(?:mornings|evenings|nights) and 1 )(?:morning|evening|night)|nights|lunchtimes|walks|visits|slots|outings|trips|classes|goes|things|blocks|afternoons|trainings?|
  (?=a week\\b|weekly\\b)|(?<=\\d )(?:strength|lifting|weights|running)(?= [,.]| and| a week|$)))(?: ?(?:a week|weekly))?`);
const NOT_A_COUNT_BEFORE =
  endsWith(`in|missed|skipped|last|past|next|after|within|instead of|not|than|from|did|done|
  took|every|cant (?:do|manage|make)|been`);
const NOT_A_COUNT_AFTER = startsWith(
  'ago|off|in a row|straight|away|before|is too|are too|was too|is a bit|is not|isnt|rest|of rest|a day|a month',
);
const HABIT = anyOf('currently|usually|normally|used to|been|was doing|right now|at the moment');
const ONE_MORE =
  anyOf(`(?:add|adding|throw in|chuck in|squeeze in|fit in|slot in|include|tack on|also want|also like|plus)(?: in| on)? (?:a|an|another|1)(?: more| extra| \\d\\w\\w| third| fourth| fifth| sixth)?(?: ${KIND})? (?:day|session|run|workout)|
  (?:1 more|an extra|1 extra|another) (?:training )?(?:day|run|session a week)|more days|more often`);
const ONE_FEWER = anyOf(`(?:drop|remove|cut|lose|take out|take away) (?:a|1) (?:day|session|run|workout)|
  (?:1|a) (?:less|fewer) (?:day|session|run|workout)|(?:1|a) (?:day|session|run) (?:less|fewer)|(?:fewer|less) (?:days|sessions|runs)|
  (?:another|extra|1 more|add a) rest day|more rest days|too many (?:days|sessions|runs)|1 too many|
  [2-7](?: days| sessions| runs| x| times)?(?: a week)? (?:is|are|was) (?:\\w+ ){0,2}too (?:many|much)`);
const COUNT_ALONE = anyOf(
  '(?<=^|[,.] |\\b(?:maybe|just|only|do|actually|say|think|prefer|max|ok) )([2-7])(?= [,.]|$| (?:is|would be|should be|sounds|works|max|tops|please|instead|then|now|from now|after all|this week)\\b(?! too))',
);
/** A second thought about a count: "ideally 5 days but realistically 3". */
const REVISED = anyOf(
  `(?:realistically|more like|prefer|rather|preferably|probably|honestly|(?:only|just) (?:want|need)|now(?: its| just| only)+)(?: only| just| about)? ([1-7])(?= [,.]|$| now| a week)|
  ([1-7]) (?:is|would be|seems|sounds) (?:plenty|enough|better|doable|manageable|(?:more )?realistic|my limit)`,
);
const EVERY_DAY = anyOf('every ?day|daily|each day|every single day|every morning|every evening|every night');
const PLAN_LENGTH = anyOf(`(?:(?<=for |over |next |plan |me )|(?=\\d))${PERIOD}(?! ago| off| old)`);

/** In "4 days gym 2 days running" the kind comes after each count, as the first of them shows. */
function kindOf({ original: text, before, after }: Mention, kindsFollow: boolean): 'runs' | 'lifts' | 'days' {
  const kindIn = (words: string): 'runs' | 'lifts' | undefined => {
    const [runs, lifts] = [RUN_WORD.test(words), LIFT_WORD.test(words)];
    return runs === lifts ? undefined : runs ? 'runs' : 'lifts';
  };
  const leading = (before.split(/\d (?:x|days?|times)|\bweek\b/).at(-1) ?? '').split(' ').slice(-4).join(' ');
  const trailing = /^(?:of |in the |at the |for )?\w+/.exec(after)?.[0] ?? '';
  if (kindsFollow || text.length === 1) return kindIn(text) ?? kindIn(trailing) ?? 'days';
  if (RUN_WORD.test(leading) && LIFT_WORD.test(leading)) return kindIn(text) ?? 'days';
  return kindIn(text) ?? kindIn(leading) ?? kindIn(trailing) ?? 'days';
}

/** "1 run" asks for a workout, unless more are listed after it. */
const isOneSession = (text: string, after: string): boolean =>
  /^1 (?:workout|session|(?:long |tempo )?run)/.test(text) && !/^(?:and|plus) \d/.test(after);

/** How often to train, and for how many weeks. */
export function readCounts(wording: Wording): CountReading {
  const reading: CountReading = { extra: false, everyDay: false };
  const [more] = wording.take(ONE_MORE, ({ text }) => !text.includes('rest'));
  if (more && LIFT_WORD.test(more.original)) Object.assign(reading, { lifts: 1, extra: true });
  else if (more && RUN_WORD.test(more.original)) Object.assign(reading, { runs: 1, extra: true });
  else if (more) reading.step = 1;
  if (wording.take(ONE_FEWER).length > 0) reading.step = -1;

  const [rest] = wording.take(anyOf('([1-6]) (?:rest days?|days? (?:off|rest|of rest) a week)'));
  const [part] = wording.take(
    anyOf('(\\d) of (?:them|those|which|these)(?: \\w+){0,2}? (runs?|running|lifting|strength|gym)'),
  );
  if (part) reading[RUN_WORD.test(part.text) ? 'runs' : 'lifts'] = Number(part.groups[0]);

  const counts = wording.take(COUNT, ({ text, before, after }) => {
    const isWeekly = /week/.test(text);
    if (
      NOT_A_COUNT_AFTER.test(after) ||
      (NOT_A_COUNT_BEFORE.test(before) && !(isWeekly && /\bin$/.test(before)))
    )
      return false;
    return isWeekly || (parseInt(text.replace('x ', '')) <= 7 && !isOneSession(text, after));
  });
  const wanted = counts.filter(({ before }) => !HABIT.test(before));
  for (const count of wanted.length > 0 ? wanted : counts) {
    const [afterX, low, high] = count.groups;
    const kind = kindOf(
      count,
      counts.length > 1 && counts[0]?.before === '' && kindOf(counts[0], true) !== 'days',
    );
    const isAllThereIs =
      /\bonly (?:have|got)$|\bonly$/.test(count.before) &&
      /\b(?:want|need|like)\b/.test(counts[0]?.before ?? '') &&
      count !== counts[0];
    const figure = Number(afterX ?? (/\bfrom$/.test(count.before) ? high : low));
    // "1 long run and 2 easy runs" is three.
    const earlier = /\b(?:runs?|mornings?|evenings?|nights?) (?:and|plus)$/.test(count.before)
      ? (reading[kind] ?? 0)
      : 0;
    reading[kind === 'days' && isAllThereIs ? 'mostDays' : kind] = earlier + figure;
    reading.extra ||= anyOf('add|adding|also|extra|more|on top|as well|throw in').test(
      `${count.before} ${count.text} ${count.after}`,
    );
  }
  const kinds = (['days', 'runs', 'lifts'] as const).filter((kind) => reading[kind] !== undefined);
  const [revised] = kinds.length <= 1 ? wording.take(REVISED) : [];
  if (revised) reading[kinds[0] ?? 'days'] = Number(revised.groups[0] ?? revised.groups[1]);
  const [bare] = wording.take(
    anyOf(
      '(?:make (?:it|that)|(?:down|up|back|go|it|bump|drop|cut|change|reduce|increase|lower|raise|switch) to|pick|choose|lets (?:do|say|try)|go (?:for|with)|settle for|stick (?:to|with)|only do|just do|how about|try|from \\d to|manage|i meant|the (?:other|remaining)) ([1-7])(?![.:\\d]| (?:min|km|mile|sets?|weeks?|months?|kg|lb|reps|x))',
    ),
  );
  const [alone] = counts.length > 0 ? [] : wording.take(COUNT_ALONE);
  const lone = bare ?? alone;
  if (lone) reading.days = Number(lone.groups[0]);
  reading.restDays = rest && Number(rest.groups[0]);
  if (reading.days ?? reading.runs) delete reading.step;
  if (rest && !reading.days && !reading.runs && !reading.lifts) reading.days = 7 - Number(rest.groups[0]);
  if (wording.take(anyOf('every (?:other|second|2nd) day|alternate days')).length > 0) reading.days ??= 3;
  reading.everyDay =
    wording.take(EVERY_DAY, ({ before }) => !anyOf('not|cant|dont|sit|work|walk').test(before)).length > 0;

  const [length] = wording.take(
    PLAN_LENGTH,
    ({ groups, before, after }) =>
      daysIn(groups) >= 14 &&
      groups[1] !== 'year' &&
      (startsWith('(?:\\w+ ){0,3}(?:plan|program|programme|block|cycle|routine|schedule)').test(after) ||
        !anyOf('been|havent|missed|off|last|past|lifted|ran|stopped|stuck|stalled').test(before)),
  );
  if (length) reading.weeks = Math.round(daysIn(length.groups) / 7);
  else if (wording.has(anyOf('(?:my|the|this|next|a) month|monthly|month long'))) reading.weeks = 4;
  return reading;
}
