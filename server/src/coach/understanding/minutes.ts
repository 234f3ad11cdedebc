import { inEarnest, isAside } from './asides';
import { DAY } from './calendarWords';
import { anyOf, endsWith, startsWith, type Mention, type Wording } from './wording';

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
  /** "A quick workout", with no figure. */
  isQuick?: boolean;
}

const MINUTES = anyOf('(?:\\d+(?:-| to | or | and | min to | min or ))?(\\d+)(?: ish| or so)? min');
const OTHER_TIME_BEFORE =
  endsWith(`(?:slept|sleep|sleeping|sit|sitting|commute|drive|drove|flew|instead of|rather than|not|
  from|cant (?:do|manage|spare)|rest|i (?:already |also )?(?:walk|cycle|stand)|live|(?<!before |after )work|working|took|not going to do|finish\\w* (?:\\w+ ){0,3}with|(?:dinners?|meeting|train|bus|class|call|leaves?|starts?)(?: is)? in)(?: for| only| about| like| just| maybe| under| barely| is| was)*`);
const OTHER_TIME_AFTER = startsWith(
  '(?:of )?(?:sleep|rest)|shifts?|flight|drive|commute|away|from (?:the|my|home|work)|rests?|warm ?up included|each way|chunks|to shower|later|relay|ago|days\\b|day at work|is too|are too|was too|is way|non ?stop|without stopping|straight',
);
/** A round number left with no unit: "done in under 40". */
const BARE_MINUTES = anyOf(
  '(?<![.:/-])([1-9][05]|120)(?= [,.]|$| (?:off(?= [,.]|$)|instead|max|tops|please|each|a session|or so|ish|now|today|at most|is|per session|with|to (?:exercise|train|spare|workout))\\b)',
);
const NOT_MINUTES = endsWith(
  '(?:im|am|age|aged|turned|turning|weigh|over|woman|man|male|female|[mf]|x|(?<!(?:sessions|workouts|runs) )of|rpe|from|not|at|nearly|almost|pushing|benching|squatting|deadlifting|pressing|lifting|benched|squatted|pulled|bench|squat)(?: about)?|up to',
);
/** "I get an hour, so call it 40". */
const SETTLES_ON = endsWith(
  '(?:done|finished|out|home) (?:in|by|within)|call it|make (?:it|that)|i mean|more like|realistically|leaves(?: me)?|no (?:more|longer) than|(?:only|just) (?:have|got)',
);
/** Less than this is a rest, a round or a hold. */
const SHORTEST_SESSION = 4;
const WEEKEND = `weekend|saturday|sunday|long runs?`;

const ON_WEEKEND = {
  before: endsWith(`(?:${WEEKEND})(?: [a-z]+){0,5}`),
  after: startsWith(`(?:\\w+ ){0,3}?(?:${WEEKEND})`),
};
const SHORTER =
  anyOf(`(?<!\\d )shorter|shorten|too long|less time|quicker|(?:short|tight|pushed) (?:on|for) time|(?:takes?|took) (?:forever|ages)|
  (?:dont|havent) (?:have|got) (?:that much|the|enough) time`);
const QUICK =
  anyOf(`(?<!\\b(?:too|not|no|nothing|than|after|did|had)(?: an?)? )(?:quick|short|brief|speedy|express)(?: (?!(?:question|rests?|on|of|break|warm|term|then|before|after|is|was)\\b)\\w+){0,4} (?:workouts?|sessions?|circuit|routine|run|jog|hiit|cardio|pump|blast|day|1|body|legs|arms|abs|core|chest|back|shoulders?|glutes)|quickie|
  (?:something|(?:make|keep) (?:it|them))(?: really| very| nice and)? (?:quick|short|brief)|(?:short|tight|pushed) (?:on|for) time|in a (?:hurry|rush)|(?:not|dont have|havent got) much time`);
const LENGTH =
  '(?:the|my|their|its|each) (?:(?:session|workout|training|run)s? )?(?:time|length|duration|min)s?';
const SCALES: [RegExp, number][] = [
  [
    anyOf(
      `half (?:as long|that|of that)|(?:half|halve|halving) ${LENGTH}|(?:cut|reduce|shorten) ${LENGTH}(?: of (?:\\w+ ){1,2}?\\w+)? (?:in|by) half`,
    ),
    0.5,
  ],
  [SHORTER, 0.7],
  [
    anyOf(
      '(?:it|them|sessions?|workouts?|bit) longer|longer (?:sessions|workouts)|too short|more time(?!.*\\bdays)',
    ),
    1.3,
  ],
];

const isSessionTime = ({ before, after }: Mention): boolean =>
  !isAside(before) && !OTHER_TIME_BEFORE.test(before) && !OTHER_TIME_AFTER.test(after);

function isForWeekend({ before, after }: Mention): boolean {
  const [rest = ''] = after.split(/\band\b|\d/);
  return (
    (ON_WEEKEND.after.test(rest) && !endsWith('weekday(?: \\w+)?').test(before)) ||
    (ON_WEEKEND.before.test(before) && !/\bweekday\b/.test(rest))
  );
}

/** What a length is of. `isAlone` says that the message gives no other. */
function roleOf(
  length: Mention,
  isAlone: boolean,
): 'weeklyMinutes' | 'shorter' | 'longer' | 'leastMinutes' | 'weekendMinutes' | 'minutes' {
  const { before, after } = length;
  if (startsWith('(?:total |in total |of training )?(?:a week|weekly)').test(after)) return 'weeklyMinutes';
  if (startsWith('shorter|less|fewer|off').test(after)) return 'shorter';
  if (endsWith('(?:cut|shorten|reduce)\\b.* by|shave|knock').test(before)) return 'shorter';
  if (startsWith('longer|more|extra').test(after) || endsWith('add|extra|another').test(before))
    return 'longer';
  if (isForWeekend(length) && (!isAlone || /\blong run/.test(`${before} ${after}`))) return 'weekendMinutes';
  const isLeast =
    endsWith('at least|minimum(?: of)?|no (?:less|shorter) than|(?:has|containing) an?').test(before) ||
    /^(?:minimum|at least|or (?:more|longer))\b/.test(after);
  return isLeast && !isAlone ? 'leastMinutes' : 'minutes';
}

const CAPS = endsWith(
  'only (?:have|got)|(?:cant|mustnt) (?:go over|exceed)|that (?:\\w+ ){0,4}(?:than|under|in)|(?:done|finished|over) (?:in|within)',
);
const AT_MOST = endsWith('under|less than|no (?:more|longer) than|at most|max|maximum(?: of)?|nothing over');
const FOR_ALL = anyOf('(?:each|every|all)(?!.*\\b(?:week|other)\\b)|must');
const HOLDS = endsWith('(?:with|has|including|includes?|containing|lasts|lasting|takes)(?: an?)?');

/** "A 45 minute workout, but I only have 20 minutes" insists on both, and so does one "with an hour's run in it". */
function insistsOnBoth(first: Mention, second: Mention): boolean {
  const lengthens = Number(second.groups[0]) > Number(first.groups[0]);
  if (
    lengthens &&
    AT_MOST.test(first.before) &&
    FOR_ALL.test(`${second.before} ${second.after}`) &&
    !/\b(?:weekend|\w+day|long run)/.test(`${second.before} ${second.after}`)
  )
    return true;
  const namesTheSession =
    /^(?:\w+ ){0,2}(?:workout|session|run)\b|^long (?:sessions|workouts)$/.test(first.after) &&
    !/\b(?:usual\w*|normal\w*|was|my|the|that)\b/.test(first.before);
  return (
    namesTheSession &&
    ((lengthens ? HOLDS : CAPS).test(second.before) ||
      (lengthens && /^of (?:it|which|that)\b/.test(second.after)))
  );
}

/** "I have a call in 12 minutes". */
const UNTIL_SOMETHING = anyOf(
  '(?<=\\b(?:dinners?|meeting|train|bus|class|call|leaves?|starts?)(?: is)? in )([1-9]\\d|[5-9]) min',
);
const TIME_OF_DAY = anyOf(
  '(\\d\\d?)[:.]([0-5]\\d)(?: [ap]m)?|(?<=(?:between|from) )(\\d\\d?)(?: [ap]m)?(?= (?:and|to|until) \\d\\d?:)',
);

/** The minutes between two times of day: "from 6:10 to 6:50". */
function readWindow(wording: Wording): number | undefined {
  const [start, end, ...others] = wording
    .find(TIME_OF_DAY)
    .map(({ groups: [hour, minute = 0, wholeHour] }) => Number(hour ?? wholeHour) * 60 + Number(minute));
  const minutes = start !== undefined && end !== undefined && others.length === 0 ? end - start : 0;
  return minutes >= 10 && minutes <= 120 ? minutes : undefined;
}

/** How long a session may last. Race times have been taken by now. */
export function readTime(wording: Wording): TimeReading {
  const reading: TimeReading = {};
  const lengths = wording.take(
    MINUTES,
    (length) =>
      Number(length.groups[0]) >= SHORTEST_SESSION &&
      isSessionTime(length) &&
      !endsWith('can (?:run|jog)(?: for)?(?: about)?').test(length.before),
  );
  for (const length of inEarnest(lengths)) {
    const minutes = Number(length.groups[0]);
    const role = roleOf(length, lengths.length === 1);
    if (role === 'shorter' || role === 'longer') reading.step = role === 'longer' ? minutes : -minutes;
    else reading[role] = minutes;
  }
  const [first, second] = lengths;
  if (first && second && insistsOnBoth(first, second)) {
    const both = [Number(first.groups[0]), Number(second.groups[0])];
    return { minutes: Math.min(...both), leastMinutes: Math.max(...both) };
  }
  if (reading.weekendMinutes && reading.minutes) {
    // These day names only said when each length applies.
    wording.take(anyOf(`weekday|weekend|${DAY}`), ({ before, after }) =>
      /\bmin\b/.test(`${before} ${after}`),
    );
  }

  const bare = wording
    .take(
      BARE_MINUTES,
      (figure) =>
        (!first || SETTLES_ON.test(figure.before)) &&
        !NOT_MINUTES.test(figure.before) &&
        isSessionTime(figure),
    )
    .at(-1);
  if (bare && first && /at least$/.test(first.before)) reading.leastMinutes = reading.minutes;
  if (bare?.after === 'off') reading.step = -Number(bare.groups[0]);
  else if (bare) reading.minutes = Number(bare.groups[0]);
  else if (!first) {
    reading.minutes =
      readWindow(wording) ?? (Number(wording.take(UNTIL_SOMETHING)[0]?.groups[0]) || undefined);
    reading.scale = SCALES.find(([pattern]) => wording.has(pattern))?.[1];
    if (!reading.minutes && QUICK.test(wording.whole)) reading.isQuick = true;
  }
  return reading;
}
