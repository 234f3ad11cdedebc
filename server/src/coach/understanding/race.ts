import type { CoachMemory } from '@athlete/core/api/coachPlan';
import type { BrainRequest } from '../request';
import { daysIn, PERIOD, readDate, type DateReading } from './dates';
import { CLOCK, DISTANCE, metresOf, secondsOf, TIME } from './distances';
import { ACHIEVEMENT, SESSION_LENGTH } from './running';
import { anyOf, endsWith, startsWith, type Mention, type Wording } from './wording';

export interface RaceWish extends DateReading {
  distanceM?: number;
  goalSec?: number;
  /** "Pushed back two weeks". */
  shiftDays?: number;
  cancelled: boolean;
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
  anyOf(`no (?:\\w+ )?races?|not (?:racing|(?:training|signed up) for (?:a|an|any)\\w*(?: race)?)|
  (?:race|marathon|half|km|event)s? (?:is |was |got |has been |been )?(?:cancell?ed|off|called off)|
  (?:forget|cancel|drop|dropping|scrap|skip|skipping|not doing|not running|pulled out of|pulling out of|no longer doing|bailing on)(?: about)? (?:the|my) (?:race|${DISTANCE})`);
const RACE_SHIFT = anyOf(
  `(?:postponed?|delay(?:ed)?|push(?:ed)?|moved?|shift(?:ed)?|bring|brought)(?: it| the race| back| up| forward| by)* ${PERIOD}|${PERIOD} (?:later|earlier|sooner)`,
);
const NEAR_RACE_DAY = endsWith(`(?:${DISTANCE}|race|event)(?: is| was| coming up)?`);

const LEADS_ELSEWHERE =
  endsWith(`(?:not|instead of|rather than|(?<!out |away |weeks |days |months )from|after|ran|did|done|finished|since|raced|used to \\w+)(?: an?| the| my)?(?: \\d| last| first)?|
  (?:warm ?up|cool ?down|stretch\\w*) (?:\\w+ ){0,2}(?:for|before|after)(?: an?| the| my)?`);
const FOLLOWS_ELSEWHERE = startsWith('runners?|marathoners?|pace|repeats|reps|splits?|yesterday|last');
const ONE_RUN_NOW = anyOf('today|tomorrow|easy|tempo|recovery|steady|workout|session|long run');
const ONE_SESSION_NOW = anyOf('(?:workout|session)(?! plan)');
const BUILDS_UP =
  anyOf(`race|event|signed up|entered|registered|train|training|prepare|prep|ready|couch|first|
  goal|plan (?:for|to)|program|programme|sub|break|faster|improve|pb|pr|weeks|months?|finish|marathon|half|a week`);

const RUN_KIND = 'easy|tempo|recovery|steady|slow|gentle|shakeout|progression';
const ASKS_FOR_WEEKS = anyOf('plan|program|programme|schedule|days|times|runs|prepare|build|sub|goal');

/** "An easy 6 km" or "a 4 mile tempo" is a run to do, whatever else the message tells of races. */
const namesOneRun = ({ text, before, after }: Mention): boolean =>
  /^\d/.test(text) &&
  !LEADS_ELSEWHERE.test(before) &&
  (endsWith(RUN_KIND).test(before) || startsWith(`(?:${RUN_KIND})(?! pace)`).test(after));

const FROM_TO = anyOf(`from (?:about )?(${TIME}) (?:down )?to (?:about |under |sub )?(${TIME})`);
const STANDING = anyOf(`(?:${ACHIEVEMENT})(?: (?:is|was|of|at|a|about|in|time|it|run|running|,))* (${TIME})`);
const FIRM_GOAL =
  'sub|under|below|break|breaking|beat|crack|goal|target|targeting|aim|aiming|hoping|shooting|finish|down to|chasing';
const GOAL = anyOf(`(?:(${FIRM_GOAL})(?: (?:time|is|of|for|a|to|in|about|go|run|do|it|,))* )?(${TIME})`);
const FOLLOWS_GOAL = startsWith(`${DISTANCE}|or bust|goal|finish|target|is the|would be|flat`);
const LEADS_TO_GOAL = endsWith(`(?:${DISTANCE}|it) in(?: about)?`);
const LEADS_TO_LENGTH = endsWith('sessions?|runs|workouts?|(?:keep|cap) \\w+(?: \\w+)?|each');

function readTimes(wording: Wording, distanceM: number): { goalSec?: number; resultSec?: number } {
  const seconds = (text = ''): number | undefined => secondsOf(text, distanceM);
  const isRaceTime = (text: string | undefined, { before, after }: Mention): boolean =>
    seconds(text) !== undefined && !SESSION_LENGTH.test(after) && !LEADS_TO_LENGTH.test(before);

  const [change] = wording.take(
    FROM_TO,
    ({ groups: [from, to] }) => (seconds(from) ?? 0) > (seconds(to) ?? Infinity),
  );
  if (change) return { resultSec: seconds(change.groups[0]), goalSec: seconds(change.groups[1]) };

  const [standing] = wording.take(STANDING, (mention) => {
    const [time = ''] = mention.groups;
    // "Can run 30 min" says how long, not how fast, and a bare number needs a firmer lead than "was".
    const isClear = new RegExp(CLOCK).test(time) || /\b(?:pb|pr|best|at|on|in)\b/.test(mention.text);
    return isClear && isRaceTime(time, mention);
  });
  const [goal] = wording.take(GOAL, (mention) => {
    const [cue, time = ''] = mention.groups;
    const isWished =
      /\b(?:want|like|get|to)(?: an?)?$/.test(mention.before) &&
      (!/ min$/.test(time) || /^by\b/.test(mention.after));
    const isClear =
      cue ??
      (isWished ||
        time.includes(':') ||
        FOLLOWS_GOAL.test(mention.after) ||
        LEADS_TO_GOAL.test(mention.before));
    return Boolean(isClear) && isRaceTime(time, mention);
  });
  return { resultSec: seconds(standing?.groups[0]), goalSec: seconds(goal?.groups[1]) };
}

/** The race and its goal. What describes the athlete's own running has been taken by now. */
export function readRace(wording: Wording, request: BrainRequest, resultM?: number): RaceReading {
  const known = request.memory.race;
  const cancelled = wording.take(NO_RACE).length > 0;
  const distances = wording.take(anyOf(DISTANCE));
  const oneRun = distances.find(namesOneRun);
  if (oneRun && !wording.has(ASKS_FOR_WEEKS))
    return { race: { cancelled, named: false }, runM: metresOf(oneRun.text) };
  // Of several distances, the longest is the one that is still ahead.
  const [mention] = distances
    .filter(({ before, after }) => !LEADS_ELSEWHERE.test(before) && !FOLLOWS_ELSEWHERE.test(after))
    .sort((one, other) => metresOf(other.text) - metresOf(one.text));
  // "Gym session, I race on Sunday" asks for the session.
  const isAside = !mention && !known && wording.has(ONE_SESSION_NOW);
  const named = wording.has(RACE_WORD) && !isAside && (mention !== undefined || distances.length === 0);
  const race: RaceWish = { cancelled, named, distanceM: mention && metresOf(mention.text) };

  const isOneRun = mention && (ONE_RUN_NOW.test(wording.whole) || /^(?:run|jog)\b/.test(mention.after));
  if (isOneRun && !BUILDS_UP.test(`${wording.unread} ${mention.text}`))
    return { race: { cancelled, named }, runM: race.distanceM };

  const distanceM = race.distanceM ?? known?.distanceM ?? resultM;
  const { goalSec, resultSec } = distanceM ? readTimes(wording, distanceM) : {};
  if (goalSec) Object.assign(race, { goalSec, distanceM });
  const result = distanceM && resultSec ? { distanceM, seconds: resultSec } : undefined;

  const correctsDate =
    known !== undefined &&
    wording.has(
      anyOf(
        'date|moved|its|actually|sorry|meant|postponed|make it|pushed|instead|signed up|entered|changed|now on|rescheduled',
      ),
    );
  const shiftsDate = known !== undefined && wording.has(RACE_SHIFT);
  if (!named && !race.distanceM && !correctsDate && !shiftsDate) return { race, result };
  const [shift] = wording.take(RACE_SHIFT);
  if (shift) {
    const days = daysIn(shift.groups[0] ? shift.groups : shift.groups.slice(2));
    race.shiftDays = /up|forward|earlier|sooner/.test(shift.text) ? -days : days;
  }
  return { race: { ...race, ...readDate(wording, request, NEAR_RACE_DAY) }, result };
}
