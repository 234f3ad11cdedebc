import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { EFFORT_DISTANCES_M } from '@athlete/core/api/runs';
import type { BrainRequest } from '../request';
import { ABOUT_OTHERS, isAside, isInPassing } from './asides';
import { MONTH } from './calendarWords';
import { daysIn, PERIOD } from './dates';
import { CLOCK, DISTANCE, metresOf, secondsOf, TIME } from './distances';
import { readDate, type DateReading } from './raceDates';
import { ACHIEVEMENT, IS_DATED, SESSION_LENGTH, type RunningReading } from './running';
import { otherWords } from './vocabulary';
import { anyOf, endsWith, lastWords, startsWith, type Mention, type Wording } from './wording';

export interface RaceWish extends DateReading {
  distanceM?: number;
  goalSec?: number;
  /** "Pushed back two weeks". */
  shiftDays?: number;
  cancelled: boolean;
  /** A long run is asked for that is over the limit given for runs. */
  isTooLong?: boolean;
  /** "I just want to finish". */
  dropsGoal?: boolean;
  /** The word "race", or one like it, was used. */
  named: boolean;
}

export interface RaceReading {
  race: RaceWish;
  /** A time given for the race's distance that is where the athlete stands now. */
  result?: CoachMemory['recentResult'];
  /** The length of one run that is asked for. */
  runM?: number;
}

const RACE_WORD = anyOf('race|event|racing|time trial|fun run');
const NO_RACE =
  anyOf(`no (?:\\w+ )?(?:races?|events?)|no (?:more )?marathons?|(?:decided|going) (?:not to|against) (?:race|racing|(?:do|run|doing|running) (?:it|the \\w+))|(?:wont|dont want to|not going to|no longer) (?:be )?(?:race|racing|(?:do|run|doing|running) (?:it|the race))|(?:pulled|pulling|dropped|dropping|backed) out(?= [,.]|$)|
  not (?:racing|(?:entering|doing|running) any \\w+|(?:training|signed up) for (?:a|an|any)\\w*(?: race)?)|
  nothing (?:on the calendar|booked|planned|coming up)(?: race wise)?|(?:dont|havent) (?:have|got) (?:a|any) (?:races?|events?)|
  (?:didnt|couldnt) get (?:a place|in\\b)|(?:race|marathon|half|km|event)s? (?:is |was |got |has been |been )?(?:cancell?ed|off|called off)|
  (?:cancell?ed|called off) it|deferr(?:ing|ed)|postponed to next year|sold my (?:bib|entry|place)|(?:cant|wont be able to) (?:make|do|run) the race|
  (?:forget|remove|delete|take out|cancel|drop|dropping|scrap|skip|skipping|not doing|not running|pulled out of|pulling out of|dropped out of|withdrawn from|withdrew from|deferred|no longer doing|bailing on)(?: about)? (?:the|my) (?:race|${DISTANCE})`);
const NO_GOAL = anyOf(
  '(?:forget|drop|scrap|no|without)(?: about)?(?: the| a| my)? (?:time )?(?:goal|target)|just (?:want to )?(?:finish|get round)',
);
const RACE_SHIFT = anyOf(
  `(?:postponed?|delay(?:ed)?|push(?:ed)?|moved?|shift(?:ed)?|bring|brought)(?: it| the race| back| up| forward| by)* ${PERIOD}|${PERIOD} (?:later|earlier|sooner)`,
);
const CORRECTS_DATE = anyOf(
  'date|moved|its|actually|sorry|meant|postponed|make it|pushed|instead|signed up|entered|changed|now on|rescheduled',
);
const NEAR_RACE_DAY = endsWith(
  `(?:${DISTANCE}|race|event)(?: ,)?(?: which)?(?: is| was| coming up| took place| happened)?`,
);

const LEADS_ELSEWHERE =
  endsWith(`(?:no|not|instead of|rather than|(?<!out |away |weeks |days |months )from|after|ran|did|done|finished|since|raced|used to \\w+|not (?:\\w+ ){1,2}for|tune up)(?: an?| the| my)?(?: \\d| last| first)?|
  (?:1 day|someday|eventually|(?:wife|husband|partner|friend|sister|brother|mate|dad|mum|mom) is)(?: (?!and )\\w+){0,5}|
  (?:warm ?up|cool ?down|stretch\\w*) (?:\\w+ ){0,2}(?:for|before|after)(?: an?| the| my)?`);
const FOLLOWS_ELSEWHERE = startsWith(
  'not a sprint|long run|runners?|marathoners?|pace|repeats|reps|splits?|yesterday|last(?! \\w+day| weekend)|every|eventually|someday|1 day|next year',
);
const OTHER_SPORT = anyOf(
  'walk|walking|hike|hiking|ride|cycle|cycling|bike|sportive|swim|row|erg|commute|drive|steps|away|volunteer\\w*|marshal\\w*|every|(?:my|usual|weekly) (?:\\w+day|local)',
);
const ONE_RUN_NOW = anyOf('a run|today|tomorrow|easy|tempo|recovery|steady|workout|session|long run');
const ONE_SESSION_NOW = anyOf('(?:workout|session)(?! plan)');
const BUILDS_UP =
  anyOf(`race|event|signed up|entered|registered|train|training|prepare|prep|ready|couch|first|
  goal|plan (?:for|to)|program|programme|sub|break|faster|improve|pb|pr|weeks|months?|finish|marathon|half|a week|\\d runs`);

const RUN_KIND = 'easy|tempo|recovery|steady|slow|gentle|shakeout|progression';
const ASKS_FOR_WEEKS = anyOf('plan|program|programme|schedule|days|times|runs|prepare|build|sub|goal');

/** "An easy 6 km" or "a 4 mile tempo" is a run to do, whatever else the message tells of races. */
const namesOneRun = ({ text, before, after }: Mention): boolean =>
  /^\d/.test(text) &&
  !LEADS_ELSEWHERE.test(before) &&
  (endsWith(RUN_KIND).test(before) || startsWith(`(?:${RUN_KIND})(?! pace)`).test(after));

const DOES_IT = anyOf(
  `(?:im|i am|i will be|to be) (?:doing|running) (?:it|the same|this)|ive (?:entered|signed up)|(?:entered|signed up|registered)(?: again)? for (?:the )?(?:\\d|${MONTH})\\w*`,
);
const isDated = ({ after, next }: Mention): number => Number(IS_DATED.test(after || next));
const NAMES_A_TIME = anyOf(
  `${MONTH}|\\d+[/-]\\d+|weeks|months?|\\d\\d+ days|easter|spring|summer|autumn|fall|(?:this|next) \\w+day`,
);

/** `hasTime` says that the message names a date or a wait, which is seldom for nothing. */
function mayBeTheRace(distance: Mention, hasTime: boolean): boolean {
  const { before, after } = distance;
  if (FOLLOWS_ELSEWHERE.test(after) || OTHER_SPORT.test(`${lastWords(before, 2)} ${after.split(' ')[0]}`))
    return false;
  // "Count back from my half on 12 December".
  if (IS_DATED.test(after)) return !LEADS_ELSEWHERE.test(before) || /\bfrom (?:my|the)$/.test(before);
  if (
    LEADS_ELSEWHERE.test(before) ||
    isAside(before) ||
    /^(?:from (?:the|my|home|here|work|town)|each way|to work|to the)\b/.test(after)
  )
    return false;
  return hasTime || !isInPassing(distance);
}

const SUB = anyOf(
  '(?:sub|goal(?: time)?(?: is| of)?|target(?: is)?) (\\d\\d?)(?::(\\d\\d))?(?! (?:min|km|mile|kg|lb|days|runs|sessions|x|times|#))',
);

/** Runners name a race by its time alone: "sub 3 on 26 September" can only be a marathon. */
function impliedDistance(wording: Wording): number | undefined {
  const [, whole, part = 0] = (wording.has(anyOf(MONTH)) && SUB.exec(wording.unread)) || [];
  const figure = Number(whole) + Number(part) / 60;
  if (figure >= 2.4 && figure <= 5.5) return EFFORT_DISTANCES_M.marathon;
  if (figure >= 1.2 && figure < 2.4) return EFFORT_DISTANCES_M.half;
  return figure >= 16 && figure <= 30 ? 5_000 : figure >= 38 && figure <= 60 ? 10_000 : undefined;
}

const FROM_TO = anyOf(`(?:from|my) (?:about )?(${TIME}) (?:down )?to (?:about |under |sub )?(${TIME})`);
const STANDING = anyOf(`(?:${ACHIEVEMENT})(?: (?:is|was|of|at|a|about|in|time|it|run|running|,))* (${TIME})`);
const FIRM_GOAL =
  'sub|under|below|break|breaking|beat|crack|goal|objective|ambition|target|targeting|aim|aiming|hoping|shooting|finish|down to|chasing|inside|in less than|(?:faster|quicker|better) than|time(?= (?:of |is |about )*\\d)|(?:trying|looking) for|dream|(?:happy|thrilled|pleased|delighted|chuffed|stoked|content|satisfied|buzzing|ecstatic|over the moon) with|(?:need|going for|go for)(?! \\d\\b(?![:.]\\d))|qualify|dip under';
const GOAL = anyOf(`(?:(${FIRM_GOAL})(?: (?:time|is|of|for|a|to|in|about|go|run|do|it|,))* )?(${TIME})`);
const FOLLOWS_GOAL = startsWith(
  `${DISTANCE}|or bust|goal|finish|target|is the|is my|would (?:be|make|do)|flat|or (?:better|faster|quicker|under)`,
);
const LEADS_TO_GOAL = endsWith(`(?:${DISTANCE}|it) in(?: about)?|(?:${MONTH}|\\d\\w*) in`);
const LEADS_TO_LENGTH = endsWith(
  '(?:sessions?|runs|long run|workouts?|weekend|weekday|(?:keep|cap) \\w+(?: \\w+)?|each|have|got|spare|nothing|max|up to)(?: (?:of|can|be|up|to|over|about|under|max|at|for))*',
);

/** Nobody has "48 minutes" to train, and beside a long race two hours is its time. */
function isNoSessionLength(time: string, distanceM: number): boolean {
  const minutes = parseInt(time);
  return time.endsWith('min') && (minutes % 5 !== 0 || (distanceM > 20_000 && minutes > 90));
}

/** After a goal of 50 minutes, a bare "54" is the new one. A round figure may as well be a session's length. */
function revisesGoal(time: string, seconds = 0, knownSec = 0, message: string): boolean {
  const isNear = seconds !== knownSec && Math.abs(seconds - knownSec) < knownSec / 4;
  return (
    isNear &&
    (parseInt(time) % 5 !== 0 ||
      anyOf('think|reckon|go for|faster|slower').test(message) ||
      message.split(' ').includes(String(knownSec / 60)))
  );
}

function readTimes(
  wording: Wording,
  distanceM: number,
  knownSec?: number,
): { goalSec?: number; resultSec?: number } {
  const seconds = (text = ''): number | undefined => secondsOf(text, distanceM);
  const isRaceTime = (text: string | undefined, { before, after }: Mention): boolean =>
    seconds(text) !== undefined &&
    !(ABOUT_OTHERS.test(before) && isAside(before)) &&
    !SESSION_LENGTH.test(after) &&
    !LEADS_TO_LENGTH.test(before);

  const [change] = wording.take(
    FROM_TO,
    ({ groups: [from, to] }) => (seconds(from) ?? 0) > (seconds(to) ?? Infinity),
  );
  if (change) return { resultSec: seconds(change.groups[0]), goalSec: seconds(change.groups[1]) };

  const [standing] = wording.take(STANDING, (mention) => {
    const [time = ''] = mention.groups;
    // "Can run 30 min" says how long, not how fast, and a bare number needs a firmer lead than "was".
    const isClear = new RegExp(CLOCK).test(time) || /\b(?:pb|pr|best|at|on|in|ran)\b/.test(mention.text);
    return isClear && isRaceTime(time, mention);
  });
  const goals = wording.take(GOAL, (mention) => {
    const [cue, time = ''] = mention.groups;
    const isWished =
      /\b(?:want|like|get|to)(?: an?)?$/.test(mention.before) &&
      time.length > 1 &&
      (!/ min$/.test(time) || /^(?:by\b|(?:with)?in (?:\d|a )|$)/.test(mention.after));
    const isClear =
      cue ??
      (isWished ||
        revisesGoal(time, seconds(time), knownSec, wording.whole) ||
        isNoSessionLength(time, distanceM) ||
        /^(?:at|in|for|on) (?:my|the) race/.test(mention.after) ||
        /[:.]\d\d/.test(time) ||
        (FOLLOWS_GOAL.test(mention.after) && !/^(?:half )?marathons/.test(mention.after)) ||
        LEADS_TO_GOAL.test(mention.before));
    return Boolean(isClear) && isRaceTime(time, mention);
  });
  // The old goal may be named on the way to the new one.
  const goal = goals.find(({ groups }) => seconds(groups[1]) !== knownSec) ?? goals[0];
  return { resultSec: seconds(standing?.groups[0]), goalSec: seconds(goal?.groups[1]) };
}

/** The race and its goal. What describes the athlete's own running has been taken by now. */
export function readRace(wording: Wording, request: BrainRequest, running: RunningReading): RaceReading {
  const known = request.memory.race;
  const cancelled =
    wording.take(
      NO_RACE,
      ({ before }) =>
        !/\b(?:colleague|friend|mate|sister|brother|wife|husband|partner)s?(?: has)?$/.test(before),
    ).length > 0;
  const distances = wording.take(anyOf(DISTANCE));
  const long = distances.find(({ after }) => after.startsWith('long run'));
  const isTooLong = long !== undefined && metresOf(long.text) > (running.maxRunM ?? Infinity);
  // After one run was asked for, "make it 8k" is its new length.
  const editsRun = request.memory.workout?.kind === 'run' && otherWords(wording.unread).length === 0;
  const oneRun = distances.find(
    (distance) => namesOneRun(distance) || (editsRun && /^\d/.test(distance.text)),
  );
  if (oneRun && !wording.has(ASKS_FOR_WEEKS) && !IS_DATED.test(oneRun.after))
    return { race: { cancelled, named: false }, runM: metresOf(oneRun.text) };
  const isOnlyOne = distances.length === 1 && DOES_IT.test(wording.whole);
  const namesATime = wording.has(NAMES_A_TIME);
  // Of several distances, one with a date, or else the longest, is the one that is still ahead.
  const [mention] = (cancelled && !known ? [] : distances)
    .filter(
      (distance) =>
        isOnlyOne ||
        mayBeTheRace(
          distance,
          namesATime || (known !== undefined && /\bto (?:the|a)$/.test(distance.before)),
        ),
    )
    .sort((one, other) => isDated(other) - isDated(one) || metresOf(other.text) - metresOf(one.text));
  // "Gym session, I race on Sunday" asks for the session.
  const asksForSession = !mention && !known && wording.has(ONE_SESSION_NOW);
  const named =
    wording.has(RACE_WORD) && !asksForSession && (mention !== undefined || distances.length === 0);
  const race: RaceWish = { cancelled, named, isTooLong, distanceM: mention && metresOf(mention.text) };

  const isOneRun = mention && (ONE_RUN_NOW.test(wording.whole) || /^(?:run|jog)\b/.test(mention.after));
  if (isOneRun && !namesATime && !BUILDS_UP.test(`${wording.unread} ${mention.text}`))
    return { race: { cancelled, named }, runM: race.distanceM };

  const distanceM =
    race.distanceM ?? known?.distanceM ?? running.recentResult?.distanceM ?? impliedDistance(wording);
  if (!race.distanceM && !known && !running.recentResult) race.distanceM = distanceM;
  const { goalSec, resultSec } = distanceM ? readTimes(wording, distanceM, known?.goalSec) : {};
  race.dropsGoal = !goalSec && known !== undefined && wording.has(NO_GOAL);
  if (goalSec) Object.assign(race, { goalSec, distanceM });
  else if (running.goalPaceSecPerKm && distanceM && (mention ?? known))
    race.goalSec = Math.round((running.goalPaceSecPerKm * distanceM) / 1_000);
  if (named && !known) race.distanceM ??= distanceM;
  const result = distanceM && resultSec ? { distanceM, seconds: resultSec } : undefined;

  const correctsDate =
    known !== undefined &&
    (wording.has(CORRECTS_DATE) || (otherWords(wording.unread).length <= 2 && wording.has(anyOf(MONTH))));
  const shiftsDate = known !== undefined && wording.has(RACE_SHIFT);
  if (!named && !race.distanceM && !correctsDate && !shiftsDate) return { race, result };
  const [shift] = wording.take(RACE_SHIFT);
  if (shift) {
    const days = daysIn(shift.groups[0] ? shift.groups : shift.groups.slice(2));
    race.shiftDays = /up|forward|earlier|sooner/.test(shift.text) ? -days : days;
  }
  return { race: { ...race, ...readDate(wording, request, NEAR_RACE_DAY, mention?.index) }, result };
}
