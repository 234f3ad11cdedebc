import type { CoachMemory, RunKind } from '@athlete/core/api/coachPlan';
import { isAside, isInPassing } from './asides';
import { DAY } from './calendarWords';
import { isTurnedDown, NEGATION, welcomes } from './stance';
import { anyOf, endsWith, firstMatch, lastWords, NUMBER, Wording } from './wording';

type Named<Field extends keyof CoachMemory> = Partial<Record<Extract<CoachMemory[Field], string>, RegExp>>;

const NO_RUNNER = '(?:not|never)(?: really| ever)?(?: been| was)?(?: much of)? a (?:runner|jogger)';

const LEVELS: Named<'level'> = {
  intermediate: anyOf(
    'intermediate|(?:past|beyond|out of|(?:no longer|more than|above)) (?:the |a |being a )?(?:beginner|newbie|novice)|(?:not|no) (?:a |an |exactly a )?(?:total |complete )?(?:beginner|newbie|novice|new to)|some experience|middling|average (?:level|fitness)|moderately (?:fit|trained|experienced)|(?:fairly|reasonably|pretty) fit|decent shape',
  ),
  beginner:
    anyOf(`beginners?|debutants?|principiante?|never i \\w+ (?:gym|sport)|starter|(?:years|decades) since (?:school|pe|i (?:last )?(?:exercised|trained|did any))|(?:is|its|all) new (?:for|to) me|never (?:\\w+ ){1,3}(?:weights?|dumbbell|barbell|exercise|routine|program|training plan)(?= in my| before| routine| [,.]|$)|(?:gym|sport|running) first time|newb|newbie|noob|virgin(?! active| gym)|first timer|(?:weights?|gym|lifting|lift|running|exercise|exercising|training|working out) for the (?:very )?first time(?! in| since| after)|novice|rookie|(?:new|brand new) (?:to|at|in (?:running|lifting|the gym|gym|sport))|(?:im|am) (?:\\w+ )?new|couch(?! stretch)|(?:just|only) (?:starting|started|getting started|began)|
    starting (?:out|from (?:0|scratch|nothing|square 1))|from scratch|out of shape|unfit|sedentary|no experience|(?:no|not a) (?:idea|clue) (?:what|where|how)|dont know what im doing|first (?:ever )?(?:workout|gym|training|exercise) (?:plan|program|routine)|(?:my|its) first time|first (?:time|workout|session|gym visit) ever|first ever (?:time|workout|session)|first time (?:\\w+ ){0,3}gym|complete (?:amateur|potato)|day 1 (?:for me|of ever)|first ever (?:day|week)|clueless|first (?:ever )?5 km|(?:0|no) \\w+ (?:background|experience|history)|induction|(?:dont|do not) know where to (?:start|begin)|never exercise|deconditioned|0 experience|not (?:very |that )?fit|
    never (?:really |ever )?(?:ran|run|jogged|lifted|trained|exercised|worked out|(?:done|did|made|played) (?:any|this|(?:the )?(?:sports?|exercise|gym))|been (?:to|in) (?:a|the) gym|set foot|touched)(?! (?:on|more|over|further|a (?:half|marathon|race|\\d)|\\w+day|weekend))|
    (?:havent|not|done nothing) (?:\\w+ ){0,3}(?:(?:in|for) (?:\\w+ ){0,2}(?:years|ages|decades?|a year|forever)|since (?:my|high|school|college|uni\\w*|i was|covid|20\\d\\d))|first time (?:in|at|lifting|running|working|runner|lifter|exerciser)|first (?:day|week|visit) (?:at|in|to) (?:the|a) gym|(?:not|havent) (?:\\w+ ){1,3}(?:training|exercise|sport|running|lifting|trained|exercised|lifted|run) before(?= [,.]|$)|
    (?:want|like|need) to start (?:running|lifting|exercising|working out)|non runner|${NO_RUNNER}|never (?:really |ever )?been (?:much of )?an? (?:lifter|athlete|exerciser|gym (?:person|goer))|do 0 (?:running|exercise)|dont (?:run|exercise) at all|cant run (?:for )?(?:a|1|more than)`),
  advanced: anyOf('advanced|experienced|seasoned|competitive|i compete|elite|veteran|very fit'),
};

const GOALS: Named<'goal'> = {
  muscle: anyOf(
    '(?<!what |which |sore |my )muscles?(?! (?:are|is|up))|hypertrophy|bulk|bulking|mass|size|bigger|jacked|swole|bodybuilding|grow|gains|tone up|toned|toning|get big',
  ),
  strength: anyOf(
    'stronger|get strong|powerlift\\w+|(?:my|build|gain|for|max|pure|raw|increase|maintain|is) strength|5 x 5|strength (?:focus|focused|block|goal)',
  ),
  weight_loss: anyOf(
    `(?:lose|losing|drop(?! the)|shed|burn|burning) (?:\\w+ ){0,3}(?:weight|fat|kg|lb|belly|calories)|(?:weight|fat) loss|slim|lean out|get lean|a cut`,
  ),
  fitness: anyOf(
    'general (?:fitness|health)|get (?:fit|fitter|in shape|healthy|active)|(?:stay|keep) (?:fit|active|healthy|in shape)|overall fitness|all round|back in(?:to)? shape',
  ),
  running: anyOf(
    'endurance|stamina|run (?:faster|further|farther|longer)(?! than)|aerobic base|base building|build (?:a |my )?base',
  ),
};

const SPLITS: Named<'split'> = {
  push_pull_legs: anyOf('ppl|push (?:[,/] )?pull (?:[,/] |and )?legs?'),
  five_by_five: anyOf('5 x 5|strong ?lifts'),
  upper_lower: anyOf('upper (?:[,/] |and )?lower'),
  body_part: anyOf('bro split|body ?part split|1 (?:muscle|body ?part)(?: group)? (?:a|per) day'),
};

const RUN_KINDS: Partial<Record<RunKind, RegExp>> = {
  hills: anyOf('hills?|uphill'),
  intervals: anyOf(
    'intervals?|speed ?work|speed (?:session|workout)|(?<!\\bon |keep )track|repeats|fartlek|vo ?2|sprints?|[48]00 (?:s|m)|x (?:[2468]00|1000)',
  ),
  tempo: anyOf('tempo|threshold'),
  long: anyOf('long run'),
  run_walk: anyOf('run (?:/ )?walk|walk (?:/ )?run'),
  easy: anyOf('(?:easy|recovery|slow|gentle|zone 2) (?:#+ )?(?:run|jog)|jog|shakeout'),
};

const ACTIVITIES = {
  run: anyOf(
    '(?<!long |school |nursery |coffee |beer |dry )runs?(?! down|(?<=the run) of |(?<=should run|must run|to run) (?:longer than|over) #| (?:an?|my own|the) (?:\\w+ )?(?:business|company|shop|bakery|cafe|pub|team|farm|charity|household|restaurant)| errands| out)|running(?! (?:on (?:empty|fumes)|late|out|low)\\b)|runner|jogs?|trot|plod|treadmill|mileage',
  ),
  lift: anyOf(
    'lift|lifts|lifting|lifter|strength|weights|weight training|weightlifting|resistance training|powerlifting|bodybuilding|(?<=(?:day|gym|#) )split(?! over| across| between| into)',
  ),
  cardio: anyOf('cardio|conditioning|cross train(?:ing)?|aerobic(?! base)'),
  mobility: anyOf(
    '(?<!at a |home |is a |bit of a )stretch(?!(?: it)? to (?:an? |\\d|#))|stretchy|stretches|stretching|mobility|yoga|flexibility|(?:more|get|be) flexible|cool ?down|(?<!(?:is|was|like|its|thats) (?:just )?a )warm ?up|loosen|unwind|unkink|unstiffen|open up|bendy?|foam roll\\w*|limber|active recovery',
  ),
  circuit: anyOf(
    'hiit|circuits?|tabata|metcon|amrap|emom|bootcamp|crossfit|(?<!broke a |break a |breaking a )sweaty?|finisher',
  ),
};
export type Activity = keyof typeof ACTIVITIES;

export interface ProfileReading {
  facts: CoachMemory;
  wanted: Activity[];
  unwanted: Activity[];
  runKind?: RunKind;
}

/** What may follow "no running" for it to mean none at all, unlike "no running on Mondays". */
const OUTRIGHT =
  /^(?:$|(?:and|or|nor|at all|please|any ?more|this|for (?:now|a|the|me)|today|tomorrow|just|only|with|though|ever|whatsoever|either|involved|thanks|stuff|in it|right now|until|sessions|days|part|altogether|entirely|completely|from|so|but|i|im|dont|no)\b)/;
/** "50 minutes including the warm-up". */
const IS_PART_OF_IT = endsWith(
  '(?:incl?|including|includes?|counting|with|plus|warm ?up and)(?: an?| the| my| some)?(?: short| quick| proper)?',
);
const NEVER_RUN = anyOf(
  `never (?:really |ever )?(?:ran|run|jogged)|couch|first (?:ever )?5 km|(?:0|no) running (?:background|experience|history)|non runner|${NO_RUNNER}|dont run|cant run|from (?:0|scratch)`,
);
const YEARS_TRAINED = anyOf(
  `(?:lifting|running|training|lifted|trained)(?: \\w+){0,3}? (${NUMBER}|a) years?|(${NUMBER}) years? (?:of )?(?:lifting|running|training|experience|under the bar|in the gym)`,
);

const AT_WORK = anyOf('i work|job|warehouse|boxes|patients|all day|for a living');
const TAKES_UP = anyOf(
  'i|some|also|plus|more|into|new to|for|days?|week|weekly|x|times|min|been|beginner|me|us|again|back|get|do|try',
);

/** The first name whose pattern is found outside a story. */
const firstMeant = <Name extends string>(
  wording: Wording,
  patterns: Partial<Record<Name, RegExp>>,
): Name | undefined =>
  (Object.entries(patterns) as [Name, RegExp][]).find(([, pattern]) =>
    wording.find(pattern).some((mention) => !isAside(mention.before) && !isInPassing(mention)),
  )?.[0];

/** Split names hold words that are also body parts, so they are taken early. */
export function readSplit(wording: Wording): CoachMemory['split'] {
  const split = firstMatch(wording.unread, SPLITS);
  const pattern = split && SPLITS[split];
  if (pattern) wording.take(pattern);
  return split;
}

/** Who the athlete is and what they want to do. */
export function readProfile(wording: Wording, hasPlan: boolean): ProfileReading {
  const [years] = wording.take(YEARS_TRAINED, ({ before }) => !NEGATION.test(before));
  const yearsTrained = years && (Number(years.groups[0] ?? years.groups[1]) || 1);
  const named = /\b(?:im|am|an) advanced\b/.test(wording.whole)
    ? 'advanced'
    : firstMatch(wording.whole, LEVELS);
  const byYears = yearsTrained ? (yearsTrained >= 4 ? 'advanced' : 'intermediate') : undefined;
  // "No beginner" says less than the years do.
  const level =
    named === 'intermediate' && !/\bintermediate\b/.test(wording.whole)
      ? (byYears ?? named)
      : (named ?? byYears);
  const hasNeverRun = level === 'beginner' && NEVER_RUN.test(wording.whole);
  const goal = firstMeant(new Wording(wording.whole), GOALS);
  const reading: ProfileReading = {
    facts: { ...(level && { level }), ...(goal && { goal }), ...(hasNeverRun && { weeklyDistanceM: 0 }) },
    wanted: [],
    unwanted: [],
    runKind: firstMeant(wording, RUN_KINDS),
  };

  const counted = wording.find(/#+(?= |$)/).filter(({ original }) => /^\d/.test(original));
  for (const [activity, pattern] of Object.entries(ACTIVITIES) as [Activity, RegExp][]) {
    // A count such as "4 mobility sessions" has been taken with the word in it.
    const isCounted =
      activity !== 'run' && activity !== 'lift' && counted.some(({ original }) => pattern.test(original));
    if (isCounted) reading.wanted.push(activity);
    for (const mention of wording.take(pattern)) {
      const { text, before, after } = mention;
      // "I do yoga on Sundays" is what the plan goes around.
      if (
        activity !== 'run' &&
        activity !== 'lift' &&
        /\b(?:i|we) (?:already |also )?(?:do|have|get|teach|take|go to)(?: [\w ]+ and)?(?: \w+)?$/.test(
          before,
        ) &&
        !/\b(?:can|could|may)\b/.test(before)
      )
        continue;
      if (/^(?:warm|cool)/.test(text) && IS_PART_OF_IT.test(before)) continue;
      const isTakenUp =
        TAKES_UP.test(`${lastWords(before, 3)} ${after.split(' ', 2).join(' ')}`) ||
        NEGATION.test(`${before} ${after}`);
      if (
        isAside(before) ||
        (isInPassing(mention) && !isTakenUp && (hasPlan || AT_WORK.test(`${before} ${after}`)))
      )
        continue;
      const isRefused =
        !welcomes(before) &&
        endsWith(
          `${NEGATION.source}(?: (?:do|doing|like|want|to|any|more|the|all|enjoy|stand|into|really|a fan of|interested in|keen on|bothered about|need|be|make me|much|of|for|have|a))*(?: \\w+(?: ,)? n?or)?`,
        ).test(before);
      const isOutright = isRefused
        ? OUTRIGHT.test(after) &&
          !new RegExp(DAY).test(text === 'runs' && after === '' ? wording.whole : before) &&
          !endsWith('never|havent|lose').test(before)
        : /^(?:is|isnt|bores|sucks)\b/.test(after) && isTurnedDown(after) && !/day|weekend/.test(after);
      if (isOutright) reading.unwanted.push(activity);
      else if (isRefused && !/\bnever\b/.test(before)) continue;
      else if (
        !endsWith(
          '(?:after|before|post|pre|from|missed|skipped)(?! work| school| breakfast| dinner| lunch)(?: \\w+){0,2}',
        ).test(before) ||
        activity !== 'run'
      )
        reading.wanted.push(activity);
    }
  }
  // Taken last, as they share words with the activities.
  for (const pattern of [...Object.values(LEVELS), ...Object.values(GOALS), ...Object.values(RUN_KINDS)])
    wording.take(pattern);
  // "Drop the gym sessions" speaks of lifting by its place.
  if (
    anyOf(
      `(?:${NEGATION.source}) (?:the |my |all |any |more )*gym (?:sessions|days|work|workouts|bit|part)`,
    ).test(wording.whole)
  )
    reading.unwanted.push('lift');
  if (wording.has(anyOf('hybrid|mix of both|half and half|bit of both|do both')))
    reading.wanted.push('run', 'lift');
  return reading;
}
