import { daysIn, PERIOD } from './dates';
import { DAY } from './normalise';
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

export interface TimeReading {
  minutes?: number;
  /** "At least an hour". */
  leastMinutes?: number;
  weekendMinutes?: number;
  weeklyMinutes?: number;
  /** Minutes more, or fewer, than now. */
  step?: number;
  /** "Shorter" or "longer", with no figure. */
  scale?: number;
}

const RUN_WORD = anyOf('runs?|running|jogs?');
const LIFT_WORD = anyOf(
  'lifts?|lifting|strength|gym|weights?|resistance|full body|bodyweight|dumbbell|kettlebell',
);
const KIND = `(?:easy|free|spare|available|short|quick|hard|good|more|extra|training|workout|running|run|gym|lifting|lift|strength|weights?|
  full body|cardio|home|total|light|solid|bodyweight|dumbbell|kettlebell|band|upper body|mobility|yoga|hiit|weekly|#+)`;
const COUNT =
  anyOf(`(?<![.:/\\d])(?:(?<!\\d )x (\\d)(?! x)|(\\d\\d?)(?:(?:-|/| to | or | , maybe | maybe )(\\d))?(?: x)?(?: ${KIND}){0,3}[ ]
  (?:days?|x(?! \\d+(?! min|\\d))|times|sessions?|workouts?|runs?|jogs?|lifts?|mornings|evenings|nights|lunchtimes|walks|visits|slots|outings|trips|classes|goes|afternoons|trainings?|
  (?=a week\\b|weekly\\b)|(?<=\\d )(?:###|strength|lifting|weights|running)(?= [,.]| and| a week|$)))(?: ?(?:a week|weekly))?`);
const NOT_A_COUNT_BEFORE =
  endsWith(`in|missed|skipped|last|past|next|after|within|instead of|not|than|from|did|done|
  took|every|cant (?:do|manage|make)|been`);
const NOT_A_COUNT_AFTER = startsWith(
  'ago|off|in a row|straight|away|before|is too|are too|was too|is a bit|is not|isnt|rest|of rest|a day|a month',
);
const HABIT = anyOf('currently|usually|normally|used to|been|right now|at the moment');
const ONE_MORE =
  anyOf(`(?:add|adding|throw in|chuck in|squeeze in|fit in|slot in|include|tack on|also want|also like|plus)(?: in| on)? (?:a|an|another|1)(?: more| extra| \\d\\w\\w| third| fourth| fifth| sixth)?(?: ${KIND})? (?:day|session|run|workout)|
  (?:1 more|an extra|1 extra|another) (?:training )?(?:day|run|session a week)|more days|more often`);
const ONE_FEWER = anyOf(`(?:drop|remove|cut|lose|take out|take away) (?:a|1) (?:day|session|run|workout)|
  (?:1|a) (?:less|fewer) (?:day|session|run|workout)|(?:1|a) (?:day|session|run) (?:less|fewer)|(?:fewer|less) (?:days|sessions|runs)|
  (?:another|extra|1 more|add a) rest day|more rest days|too many (?:days|sessions)|
  [2-7](?: days| sessions| runs| x| times)?(?: a week)? (?:is|are|was) (?:\\w+ ){0,2}too (?:many|much)`);
const COUNT_ALONE = anyOf(
  '(?<=^|[,.] |\\b(?:maybe|just|only|do|actually|say|think|prefer|max|ok) )([2-7])(?= [,.]|$| (?:is|would be|should be|sounds|works|max|tops|please|instead|then|now|from now|after all|this week)\\b(?! too))',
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
  if (kindsFollow) return kindIn(text) ?? kindIn(trailing) ?? 'days';
  if (RUN_WORD.test(leading) && LIFT_WORD.test(leading)) return kindIn(text) ?? 'days';
  return kindIn(text) ?? kindIn(leading) ?? kindIn(trailing) ?? 'days';
}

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
    return isWeekly || (parseInt(text.replace('x ', '')) <= 7 && !/^1 (?:workout|session|run)/.test(text));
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
    reading[kind === 'days' && isAllThereIs ? 'mostDays' : kind] = Number(
      afterX ?? (/\bfrom$/.test(count.before) ? high : low),
    );
    reading.extra ||= anyOf('add|adding|also|extra|more|on top|as well|throw in').test(
      `${count.before} ${count.text} ${count.after}`,
    );
  }
  const [bare] = wording.take(
    anyOf(
      '(?:make (?:it|that)|(?:down|up|back|go|it|bump|drop|cut|change) to|lets do|only do|just do|how about|try|from \\d to|manage|i meant) ([1-7])(?![.:\\d]| (?:min|km|mile|sets?|weeks?|months?|kg|lb|reps|x))',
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

const MINUTES = anyOf('(?:\\d+(?:-| to | or | and | min to | min or ))?(\\d+)(?: ish| or so)? min');
const OTHER_TIME_BEFORE =
  endsWith(`(?:slept|sleep|sleeping|sit|sitting|commute|drove|flew|instead of|rather than|not|
  from|cant (?:do|manage|spare)|rest|(?<!before |after )work|working|took)(?: for| only| about| like| just| maybe| under| barely)*`);
const OTHER_TIME_AFTER = startsWith(
  '(?:of )?(?:sleep|rest)|shifts?|flight|drive|commute|ago|days? at work|is too|are too|was too|is way|non ?stop|without stopping|straight',
);
/** A round number left with no unit: "done in under 40". */
const BARE_MINUTES = anyOf(
  '(?<![.:/-])([1-9][05]|120)(?= [,.]|$| (?:instead|max|tops|please|each|a session|or so|ish|now|today|at most|is|per session)\\b)',
);
const NOT_MINUTES = endsWith(
  '(?:im|am|age|aged|turned|turning|weigh|over|woman|man|male|female|[mf]|x|of|rpe|from|not|at|nearly|almost|pushing)(?: about)?|up to',
);
const WEEKEND = `weekend|saturday|sunday|long runs?|long 1`;

/** How long a session may last. Race times have been taken by now. */
export function readTime(wording: Wording): TimeReading {
  const reading: TimeReading = {};
  const lengths = wording.take(
    MINUTES,
    ({ before, after }) =>
      !OTHER_TIME_BEFORE.test(before) &&
      !OTHER_TIME_AFTER.test(after) &&
      !endsWith('can (?:run|jog)(?: for)?(?: about)?').test(before),
  );
  for (const { groups, before, after } of lengths) {
    const minutes = Number(groups[0]);
    const onWeekend =
      (startsWith(`(?:\\w+ ){0,3}?(?:${WEEKEND})`).test(after.split(/\band\b|\d/)[0] ?? '') &&
        !endsWith('weekday(?: \\w+)?').test(before)) ||
      (endsWith(`(?:${WEEKEND})(?: [a-z]+){0,5}`).test(before) &&
        !/\bweekday\b/.test(after.split(/\band\b|\d/)[0] ?? ''));
    if (startsWith('(?:total |in total |of training )?(?:a week|weekly)').test(after))
      reading.weeklyMinutes = minutes;
    else if (
      startsWith('shorter|less|off').test(after) ||
      endsWith('(?:cut|shorten|reduce)\\b.* by|shave|knock').test(before)
    )
      reading.step = -minutes;
    else if (startsWith('longer|more|extra').test(after) || endsWith('add|extra|another').test(before))
      reading.step = minutes;
    else if (endsWith('at least|minimum(?: of)?|no less than').test(before) && lengths.length > 1)
      reading.leastMinutes = minutes;
    else if (onWeekend && (lengths.length > 1 || /\blong (?:run|1)/.test(`${before} ${after}`)))
      reading.weekendMinutes = minutes;
    else reading.minutes = minutes;
  }
  if (reading.weekendMinutes && reading.minutes) {
    // These day names only said when each length applies.
    wording.take(anyOf(`weekday|during the week|weekend|${DAY}`), ({ before, after }) =>
      /\bmin\b/.test(`${before} ${after}`),
    );
  }
  const [bare] = wording.take(
    BARE_MINUTES,
    ({ before, after }) => lengths.length === 0 && !NOT_MINUTES.test(before) && !OTHER_TIME_AFTER.test(after),
  );
  if (bare) reading.minutes = Number(bare.groups[0]);
  if (lengths.length === 0 && !bare) {
    if (wording.has(anyOf('shorter|shorten|too long|less time|quicker|short on time'))) reading.scale = 0.7;
    else if (
      wording.has(
        anyOf('(?:it|them|sessions?|workouts?|bit) longer|longer (?:sessions|workouts)|too short|more time'),
      )
    )
      reading.scale = 1.3;
  }
  return reading;
}
