import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { METRES_PER, type DistanceUnit } from '@athlete/core/units';
import { CLOCK, DISTANCE, metresOf, secondsOf, TIME } from './distances';
import { anyOf, endsWith, lastWords, NUMBER, startsWith, type Mention, type Wording } from './wording';

const MEASURED = `(?:\\d+(?:-| to | or ))?(${NUMBER}) (km|mile)`;
const PACE = anyOf(
  '(\\d\\d?)(?:[:.](\\d\\d))?(?: min)? (?:(?:/|per|a) (km|mile)|(?<=min )(km|mile)|pace)(?: pace)?',
);
const WEEKLY = [
  anyOf(`${MEASURED}(?: or so| total| ish| in total)? (?:a week|weekly|weeks|most weeks)`),
  anyOf(
    `(?:weekly(?: \\w+)?|mileage|volume|averaging|average)(?: is| of| at| about| currently| ,)* (${NUMBER})(?: (km|mile))?(?![:.]\\d| min)`,
  ),
];

const AMBITION = `want|goal|aim|aiming|target|targeting|hope|hoping|break|breaking|sub|under|get|like|love|need|trying|
  give me|going for|shooting|chasing|train|training|beat|crack|build|work up|reach|plan|help|dream|able to(?<=be able to)`;
const HAS_AMBITION = anyOf(AMBITION);
const LEADS_TO_GOAL = endsWith(`(?:${AMBITION})(?: to)?(?: run| do| finish)?(?: an?| my| the)?`);
export const ACHIEVEMENT = `ran|did|done|finished|pb|pr|best|current|currently|recent|recently|last|latest|clocked|took|
  takes|now|was|can (?:run|do)|i run|i do|ive run|im an?|im at|im on|stuck (?:at|on)|managed|raced|usually|from`;
const HAS_ACHIEVEMENT = anyOf(ACHIEVEMENT);
const FOLLOWS_RESULT = startsWith(
  'pb|pr|runner|best|last|recently|now|currently|yesterday|today|at the moment',
);
export const SESSION_LENGTH = startsWith(
  'sessions?|runs|each|a day|per|max|at a time|workouts?|weekday|a run|tops|a go',
);

const LINK = `(?:time|pb|pr|best|personal|record|race|result|is|was|of|in|at|about|currently|now|right|takes|took|me|
  just|last|week|weekend|month|year|recently|yesterday|today|stands|sits|stuck|on|\\w+day|,|a|like)`;
const RESULTS = [
  { pattern: anyOf(`(${DISTANCE})(?: ${LINK}){0,6} (${TIME})`), distance: 0, time: 1 },
  {
    pattern: anyOf(`(${CLOCK}|\\d+ min)(?: for| in| at| on| over)?(?: the| a| my)?(?: last)? (${DISTANCE})`),
    distance: 1,
    time: 0,
  },
];

const ABILITY =
  anyOf(`longest|furthest|farthest|long runs?|can(?! you| i\\b| we)|could(?! you| i\\b)|able to|manage|managed|up to|comfortable|
  comfortably|currently|usually|ran|did|done|i run|i do|i jog|most ive|so far|finished|completed|after|recovering from|gone`);
const NEVER_FURTHER = endsWith(
  '(?:never|havent|not|cant|struggle|barely)(?: \\w+){0,2} (?:run|ran|gone|done|been|managed|manage|get|go|do)(?: \\w+){0,2} (?:than|over|beyond|past)|barely (?:run|do|manage)',
);
const CEILING =
  endsWith(`(?:no|nothing|not|never|dont)\\b.*\\b(?:over|than|above|beyond|past|exceed)|max|maximum|
  at most|(?:keep|cap|limit)\\b.*\\b(?:under|below|at|to)|runs under`);

function readResult(wording: Wording): CoachMemory['recentResult'] {
  let result: CoachMemory['recentResult'];
  for (const { pattern, distance, time } of RESULTS) {
    wording.take(pattern, ({ groups, before, after, text }) => {
      const lead = lastWords(before, 4);
      const isOwn =
        HAS_ACHIEVEMENT.test(`${lead} ${text}`) ||
        (/\bmy$/.test(lead) && / is /.test(text)) ||
        FOLLOWS_RESULT.test(after);
      if (!isOwn || LEADS_TO_GOAL.test(lead) || SESSION_LENGTH.test(after)) return false;
      const distanceM = metresOf(groups[distance] ?? '');
      const seconds = secondsOf(groups[time] ?? '', distanceM);
      if (seconds) result = { distanceM, seconds };
      return seconds !== undefined;
    });
  }
  return result;
}

/** The running that the athlete does now: pace, weekly distance, a result, their longest run. */
export function readRunning(wording: Wording, units: DistanceUnit): CoachMemory {
  const facts: CoachMemory = {};
  const metresPer = (unit?: string): number => METRES_PER[unit ? (unit === 'km' ? 'km' : 'mi') : units];

  // "8 min miles" is a pace, and "25 min km" cannot be.
  const isPace = ({ groups: [whole] }: Mention): boolean => Number(whole) < 16;
  for (const { groups, before } of wording.take(PACE, isPace)) {
    const [whole, seconds = 0, unit, bareUnit] = groups;
    if (HAS_AMBITION.test(before)) continue;
    facts.easyPaceSecPerKm = ((Number(whole) * 60 + Number(seconds)) * 1_000) / metresPer(unit ?? bareUnit);
  }
  for (const { groups, before } of WEEKLY.flatMap((pattern) => wording.take(pattern))) {
    if (!/\b(?:to|reach|hit)$/.test(before)) facts.weeklyDistanceM = Number(groups[0]) * metresPer(groups[1]);
  }
  const recentResult = readResult(wording);
  if (recentResult) facts.recentResult = recentResult;

  wording.take(anyOf(MEASURED), ({ groups, before, after }) => {
    const distanceM = Number(groups[0]) * metresPer(groups[1]);
    const lead = lastWords(before, 6);
    const isAbility =
      (ABILITY.test(lead) && !HAS_AMBITION.test(lead) && !/\bnever\b/.test(lead)) ||
      /^(?:is |was )?(?:my |the )?(?:longest|furthest|most|limit)/.test(after);
    if (NEVER_FURTHER.test(before)) facts.longestRunM = distanceM;
    else if (CEILING.test(before) || /^(?:max|maximum|at most|tops)\b/.test(after)) facts.maxRunM = distanceM;
    else if (isAbility) facts.longestRunM = distanceM;
    else return false;
    return true;
  });
  return facts;
}
