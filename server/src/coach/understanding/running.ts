import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { EFFORT_DISTANCES_M } from '@athlete/core/api/runs';
import type { LocalDate } from '@athlete/core/calendar';
import { METRES_PER, type DistanceUnit } from '@athlete/core/units';
import { daysIn, PERIOD, readDate, type DateReading } from './dates';
import { anyOf, endsWith, NUMBER, startsWith, type Mention, type Wording } from './wording';

const { half: HALF_M, marathon: MARATHON_M } = EFFORT_DISTANCES_M;

export interface RaceWish extends DateReading {
  distanceM?: number;
  goalSec?: number;
  /** "Pushed back two weeks". */
  shiftDays?: number;
  cancelled: boolean;
  /** The word "race" or a stand-in for it was used. */
  named: boolean;
}

export interface RunningReading {
  facts: CoachMemory;
  race: RaceWish;
  /** The length of one run that is asked for. */
  runM?: number;
}

const MEASURED = `(?:\\d+(?:-| to | or ))?(${NUMBER}) (km|mile)`;
const NAMED = `half marathon|full marathon|marathons?|park ?run|13\\.1(?: mile)?|26\\.2(?: mile)?|
  (?<!in |by |second |first half |other |cut |and a )half(?! (?:the|of|my|as|a|that|term|way|day|ironman|rack))`;
const DISTANCE = `(?:${NAMED}|${NUMBER} (?:km|mile)|(?<=a |the |my )mile)`;
const CLOCK = '\\d{1,3}[:.]\\d\\d(?::\\d\\d)?(?: min)?';
const BARE = '\\d+(?![.:/-]?\\d|st|nd|rd|th| (?:km|mile|weeks?|months?|days?|x|times|runs|years?|kg|lb))';
const TIME = `(?:${CLOCK}|\\d+ min|${BARE})`;

function metresOf(text: string): number {
  if (/half|13\.1|^21(?:\.\d+)? km/.test(text)) return HALF_M;
  if (/marathon|26\.2|^42(?:\.\d+)? km/.test(text)) return MARATHON_M;
  if (text.startsWith('park')) return 5_000;
  return (parseFloat(text) || 1) * METRES_PER[text.endsWith('km') ? 'km' : 'mi'];
}

/** "1:45" is hours for a half and "24:30" is minutes for 5 km: the reading nearest a usual pace wins. */
function secondsOf(text: string, distanceM: number): number {
  const parts = text.replace(' min', '').split(/[:.]/).map(Number);
  const count = parts.reduce((total, part) => total * 60 + part, 0);
  if (parts.length === 3) return count;
  const short = parts.length === 2 ? count : count * 60;
  if (text.endsWith('min')) return short;
  const oddness = (seconds: number): number => Math.abs(Math.log(seconds / (distanceM * 0.36)));
  return oddness(short) <= oddness(short * 60) ? short : short * 60;
}

const PACE = anyOf(
  `(\\d\\d?)(?:[:.](\\d\\d))?(?: min)? (?:(?:/|per|a) (km|mile)|(?<=min )(km|mile)|pace)(?: pace)?`,
);
const WEEKLY = [
  anyOf(`${MEASURED}(?: or so| total| ish)? (?:a week|weekly|weeks)`),
  anyOf(
    `(?:weekly(?: \\w+)?|mileage|volume)(?: is| of| at| about| currently| ,)* (${NUMBER})(?: (km|mile))?`,
  ),
];
const AMBITION =
  anyOf(`want|goal|aim|aiming|target|targeting|hope|hoping|break|breaking|sub|under|get|like to|
  love to|need to|trying|going for|shooting|chasing|train|training|beat|crack|build|work up|reach|plan|help`);
const ACHIEVEMENT =
  anyOf(`ran|did|done|finished|pb|pr|best|current|currently|recent|recently|last|latest|clocked|
  took|takes|now|was|can (?:run|do)|i run|i do|im an?|im at|stuck at`);
const LINK = `(?:time|pb|pr|best|personal|record|race|result|is|was|of|in|at|about|currently|now|right|takes|took|me|
  just|last|week|month|year|recently|yesterday|stands|sits|stuck|,|a|like)`;
const RESULTS = [
  { pattern: anyOf(`(${DISTANCE})(?: ${LINK}){0,6} (${TIME})`), distance: 0, time: 1 },
  {
    pattern: anyOf(`(${CLOCK}|\\d+ min)(?: for| in| at| on| over)?(?: the| a| my)?(?: last)? (${DISTANCE})`),
    distance: 1,
    time: 0,
  },
];
const GOAL_TIME =
  anyOf(`(sub|under|below|break|breaking|beat|crack|goal|target|targeting|aim|aiming|hoping|shooting|
  going|want|finish|down to|chasing|like|in|for|run|to)(?: time| is| of| for| a| to| in| about| go| run| do| it| ,)* (${TIME})`);
const SESSION_LENGTH = anyOf('sessions?|runs|each|a day|per|max|at a time|workouts?|weekday|a run|tops');
const RACE_WORD = anyOf('race|event|racing|time trial|fun run');
const RACE_CONTEXT =
  anyOf(`race|event|signed up|entered|registered|train|training|prepare|prep|ready|couch|first|
  goal|plan|program|programme|sub|break|faster|improve|pb|pr|weeks|months?|want to|finish|marathon|half`);
const NO_RACE =
  anyOf(`no (?:\\w+ )?races?|not (?:racing|(?:training|signed up) for (?:a|an|any)\\w*(?: race)?)|
  (?:race|marathon|half|km|event) (?:is|was|got|has been) (?:cancell?ed|off|called off)|
  (?:forget|cancel|drop|scrap|skip|not doing|pulled out of|no longer doing)(?: about)? (?:the|my) (?:race|${DISTANCE})`);
const RACE_SHIFT = anyOf(
  `(?:postponed|delayed|pushed(?: back)?|moved(?: back| up| forward)?|brought forward)(?: by)? ${PERIOD}`,
);
const ONE_RUN_NOW = anyOf('today|tomorrow|easy|tempo|recovery|steady|workout|session|long run');
const ABILITY =
  anyOf(`longest|furthest|farthest|long runs?|can|could|able to|manage|managed|up to|comfortable|
  comfortably|currently|usually|ran|did|done|i run|i do|i jog|most ive|so far|finished|completed|after|recovering from`);
const CEILING =
  endsWith(`(?:no|nothing|not|never|dont|cant)\\b.*\\b(?:over|than|above|beyond|past|exceed)|max|maximum|
  at most|(?:keep|cap|limit)\\b.*\\b(?:under|below|at|to)|runs under`);

function readDescription(wording: Wording, units: DistanceUnit): CoachMemory {
  const facts: CoachMemory = {};
  const metresPer = (unit?: string): number => METRES_PER[unit ? (unit === 'km' ? 'km' : 'mi') : units];

  const isPace = ({ groups: [whole, , , bare] }: Mention): boolean => !bare || Number(whole) < 16;
  for (const { groups, before } of wording.take(PACE, isPace)) {
    const [whole, seconds = 0, unit, bareUnit] = groups;
    if (AMBITION.test(before)) continue;
    facts.easyPaceSecPerKm = ((Number(whole) * 60 + Number(seconds)) * 1_000) / metresPer(unit ?? bareUnit);
  }
  for (const { groups, before } of WEEKLY.flatMap((pattern) => wording.take(pattern))) {
    if (endsWith('to|reach|hit').test(before)) continue;
    facts.weeklyDistanceM = Number(groups[0]) * metresPer(groups[1]);
  }
  for (const { pattern, distance, time } of RESULTS) {
    wording.take(pattern, ({ groups, before, after, text }) => {
      const lead = before.split(' ').slice(-4).join(' ');
      const isPast = ACHIEVEMENT.test(`${lead} ${text}`) || (/\bmy$/.test(lead) && / is /.test(text));
      const isOwn = isPast || startsWith('pb|pr|runner|best|last|recently|now|currently').test(after);
      if (!isOwn || endsWith(`${AMBITION.source}(?: to)?(?: run| do)?(?: an?| my)?`).test(lead)) return false;
      const distanceM = metresOf(groups[distance] ?? '');
      const seconds = secondsOf(groups[time] ?? '', distanceM);
      const secPerKm = (seconds * 1_000) / distanceM;
      if (secPerKm < 130 || secPerKm > 900 || startsWith(SESSION_LENGTH.source).test(after)) return false;
      facts.recentResult = { distanceM, seconds };
      return true;
    });
  }
  wording.take(anyOf(MEASURED), ({ groups, before, after }) => {
    const distanceM = Number(groups[0]) * metresPer(groups[1]);
    if (CEILING.test(before) || startsWith('max|maximum|at most|tops').test(after)) facts.maxRunM = distanceM;
    else if (ABILITY.test(before) && !AMBITION.test(before) && !/\bcan (?:you|i)\b|\bnever\b/.test(before)) {
      facts.longestRunM = distanceM;
    } else if (/^(?:is |was )?(?:my |the )?(?:longest|furthest)/.test(after)) facts.longestRunM = distanceM;
    else return false;
    return true;
  });
  return facts;
}

function readGoalTime(wording: Wording, distanceM: number, leading?: Mention): number | undefined {
  const isRaceTime = (seconds: number, fastest: number): boolean =>
    seconds >= distanceM * fastest && seconds <= distanceM * 0.75;
  let goalSec: number | undefined;
  wording.take(GOAL_TIME, ({ groups: [cue = '', time = ''], before, after }) => {
    const seconds = secondsOf(time, distanceM);
    const isWeakCue = /^(?:in|for|run|to|like|going|want)$/.test(cue);
    const followsDistance = cue === 'in' && endsWith(`${DISTANCE}|it`).test(before);
    const precedesDistance = startsWith(DISTANCE).test(after);
    if (isWeakCue && !/[:.]/.test(time) && !followsDistance && !precedesDistance) return false;
    if (
      startsWith(SESSION_LENGTH.source).test(after) ||
      endsWith('sessions?|runs|workouts?|keep \\w+').test(before)
    ) {
      return false;
    }
    if (!isRaceTime(seconds, 0.1)) return false;
    goalSec = seconds;
    return true;
  });
  if (goalSec) return goalSec;
  // "a 3:30 marathon", "marathon 3:30 goal"
  const [clock] = wording.take(anyOf(`${CLOCK}(?! [ap]m)|\\d+ min(?= #)`), ({ text, after }) => {
    const beside = text.includes(':') || (leading !== undefined && after.startsWith(leading.text));
    return beside && isRaceTime(secondsOf(text, distanceM), 0.1);
  });
  return clock && secondsOf(clock.text, distanceM);
}

/** Races, results, paces and distances. `knownRaceM` is the remembered race, which a follow-up may speak of. */
export function readRunning(
  wording: Wording,
  today: LocalDate,
  units: DistanceUnit,
  knownRaceM?: number,
): RunningReading {
  const cancelled = wording.take(NO_RACE).length > 0;
  const facts = readDescription(wording, units);
  const named = wording.has(RACE_WORD);

  const distances = wording
    .take(anyOf(DISTANCE))
    .filter(
      ({ before, after }) =>
        !endsWith(
          '(?:not|instead of|rather than|from|after|ran|did|done|finished|since)(?: an?| the| my)?(?: \\d| last| first)?',
        ).test(before) && !startsWith('pace|repeats|reps|splits?|yesterday|last').test(after),
    );
  const mention = distances.at(-1);
  const mentionedM = mention && metresOf(mention.text);
  const asksForOneRun =
    mention !== undefined &&
    !named &&
    /km|mile/.test(mention.text) &&
    (ONE_RUN_NOW.test(`${mention.before} ${mention.after}`) || /^(?:run|jog)\b/.test(mention.after)) &&
    !RACE_CONTEXT.test(wording.whole.replace(/\bwant to\b/g, ''));
  if (asksForOneRun) return { facts, race: { cancelled, named }, runM: mentionedM };

  const race: RaceWish = { cancelled, named, distanceM: mentionedM };
  const distanceM = mentionedM ?? facts.recentResult?.distanceM ?? knownRaceM;
  if (distanceM) race.goalSec = readGoalTime(wording, mentionedM ?? knownRaceM ?? distanceM, mention);
  if (race.goalSec) race.distanceM ??= knownRaceM ?? distanceM;

  const speaksOfRace =
    named || race.distanceM !== undefined || (knownRaceM && wording.has(anyOf('date|moved|its')));
  if (!speaksOfRace) return { facts, race };
  const [shift] = wording.take(RACE_SHIFT);
  if (shift) race.shiftDays = daysIn(shift.groups) * (/up|forward/.test(shift.text) ? -1 : 1);
  const nearDays = endsWith(`(?:${DISTANCE}|race|event)(?: is| coming up)?`);
  return { facts, race: { ...race, ...readDate(wording, today, units, nearDays) } };
}
