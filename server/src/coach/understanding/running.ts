import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { METRES_PER, type DistanceUnit } from '@athlete/core/units';
import { ABOUT_OTHERS, isAside } from './asides';
import { DAY, MONTH } from './calendarWords';
import { CLOCK, DISTANCE, metresOf, secondsOf, TIME } from './distances';
import { anyOf, endsWith, lastWords, NUMBER, startsWith, type Mention, type Wording } from './wording';

const MEASURED = `(?:\\d+(?:-| to | or ))?(${NUMBER}) (km|mile)`;
export const PACE = anyOf(
  '(\\d\\d?)(?:[:.](\\d\\d))?(?: min)? (?:(?:/|per|a) (km|mile)|(?<=min |\\d:\\d\\d )(km|mile)(?<!(?:pb|best|ran|run) an? \\S+ mile)|pace)(?: pace)?',
);
const WEEKLY = [
  anyOf(`(?<=\\btotal(?:ling)? (?:of )?(?:about )?)${MEASURED}`),
  anyOf(`(?<=\\bweek of (?:about )?)${MEASURED}`),
  anyOf(
    `${MEASURED}(?: or so| total| ish| in total)? (?:a week|weekly|weeks?|most weeks|(?:across|over|through) (?:a|the) week|a month|(?=(?:spread |split )?(?:across|over|between) \\d (?:runs|days|sessions)))`,
  ),
  anyOf(
    `(?:weekly(?: (?:km|mile|distance|total|mileage|volume|i \\w+))?|(?:^|(?<=[,.] ))a week i \\w+|mileage|volume|averaging|average)(?: is| of| at| about| currently| ,)* (${NUMBER})(?: (km|mile))?(?![:.]?\\d| (?:(?:long|easy|short|hard|gym|strength|tempo) )?(?:min|runs?|days?|times|x|sessions?|workouts?)\\b)`,
  ),
];

const LEADS_TO_VOLUME = endsWith(
  '(?<!(?:\\d|used|keep it|stick) )to|reach|hit|to be (?:at|on|doing|running)',
);
const FROM_TO_WEEKLY = anyOf(
  `from (${NUMBER})(?: (km|mile))?( a week)? (?:up )?to (${NUMBER})(?: (km|mile))?( a week)?`,
);
const WEEK_TOTAL = anyOf(
  `(?<=\\b(?:runs|times|days)(?: a week| weekly)?(?: [,.])? (?:(?:i|do|run|doing|about|currently|usually|totall?ing) )*)(?=(?:1[2-9]|[2-9]\\d)\\b)(?!21|42|13\\.|26\\.)${MEASURED}(?= \\.|$| total| in total| like| same| at the moment| currently| now| ,(?! (?:on |in )?(?:\\d|${MONTH})))`,
);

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
  'sessions?|runs|each|a day|per|max|on weekday|to (?:run|train|spare)|at a time|workouts?|weekday|a run|tops|a go',
);

const LINK = `(?:time|pb|pr|best|personal|record|race|result|is|was|of|in|at|about|currently|now|right|takes|took|me|
  ${MONTH} \\d\\d?\\w*|\\d\\d?\\w* ${MONTH}|${MONTH}|just|last|week|weekend|month|year|recently|yesterday|today|stands|sits|stuck|on|\\w+day|,|a|like)`;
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
  comfortably|currently|usually|normally|typically|regularly|tend to|ran|did|done|i run|i do|i jog|most ive|so far|finished|completed|after|recovering from|gone|puffed|gassed`);
/** What follows a distance that is a race to come. */
export const IS_DATED = startsWith(
  `(?:race )?(?:(?:on|in|is|the|${DAY}) )*(?:${MONTH}|\\d\\d?\\w* (?:of )?${MONTH}|\\d+[/-]\\d+|(?<=in )\\d+ (?:weeks|months))`,
);
const IS_EACH_RUN = startsWith(
  'each|a time|at a time|per run|a run|(?:about )?\\d (?:x|times)|every (?:\\w*day|morning|week)',
);
const RACING = anyOf(
  `race|event|ultra|trail|signed|entered|train(?:ing)? for|ready for|prepare|finish|today|tomorrow|\\d+ (?:weeks|months)|${MONTH}|\\d+/\\d+`,
);
const RACE_LENGTH = /^(?:(?:21|42)\S* km|(?:10|13\.1|26\.2) mile)/;
const LONGEST_EVERYDAY_M = 15_000;
const HABITUALLY = endsWith(
  '(?:(?:i|currently|usually|normally|typically) (?:run|do|cover|average|jog|log)|(?:been|im|am|currently) (?:doing|running|covering|averaging|on|at))(?: about| like| maybe| only| just)*',
);
const NEVER_FURTHER = endsWith(
  '(?:never|havent|not|cant|struggle|barely)(?: \\w+){0,2} (?:run|ran|gone|done|been|managed|manage|get|go|do)(?: \\w+){0,2} (?:than|over|beyond|past)|barely (?:run|do|manage)',
);
/** How long someone can keep running, at a guessed `STEADY_PACE`. */
const STINT = anyOf(
  '(?<=\\bcan (?:only |barely |just about |currently |comfortably )?(?:run|jog) for (?:about )?)(\\d+) min(?! (?:a day|each|on|\\d))',
);
const STEADY_PACE = 420;
const CEILING =
  endsWith(`(?:no|none|neither|nothing|not|never|dont)\\b.*\\b(?:over|than|above|beyond|past|exceed(?:s|ing)?)|max|maximum|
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
      // In "5k on 27 Feb, currently 27:10" the date is that of the race to come.
      const datesAhead = anyOf(MONTH).test(text) && !/\b(?:did|ran|raced|finished|last|done)\b/.test(lead);
      if (
        !isOwn ||
        datesAhead ||
        /\bfrom \S+ (?:min )?(?:down )?to$/.test(before) ||
        LEADS_TO_GOAL.test(lead) ||
        SESSION_LENGTH.test(after)
      )
        return false;
      const distanceM = metresOf(groups[distance] ?? '');
      const seconds = secondsOf(groups[time] ?? '', distanceM);
      if (seconds) result = { distanceM, seconds };
      return seconds !== undefined;
    });
  }
  return result;
}

/** Of a match of `PACE`. "8 min miles" is a pace, and "25 min km" cannot be. */
export function paceOf(
  { groups }: Mention,
  units: DistanceUnit,
): { secPerKm: number; unit: DistanceUnit } | undefined {
  const [minutes, seconds = 0, per, bare] = groups;
  if (Number(minutes) < 2 || Number(minutes) >= 16) return undefined;
  const named = per ?? bare;
  const unit = named ? (named === 'km' ? 'km' : 'mi') : units;
  return { secPerKm: ((Number(minutes) * 60 + Number(seconds)) * 1_000) / METRES_PER[unit], unit };
}

export type RunningReading = CoachMemory & { goalPaceSecPerKm?: number; goalWeeklyM?: number };

/** The running that the athlete does now: pace, weekly distance, a result, their longest run. */
export function readRunning(wording: Wording, units: DistanceUnit): RunningReading {
  const facts: RunningReading = {};
  const metresPer = (unit?: string): number => METRES_PER[unit ? (unit === 'km' ? 'km' : 'mi') : units];

  wording.take(PACE, (mention) => {
    const pace = paceOf(mention, units);
    const isGoal =
      HAS_AMBITION.test(mention.before) || /^(?:ideally|hopefully|goal|would be)\b/.test(mention.after);
    if (pace) facts[isGoal ? 'goalPaceSecPerKm' : 'easyPaceSecPerKm'] = pace.secPerKm;
    return pace !== undefined;
  });
  const [climb] = wording.take(FROM_TO_WEEKLY, ({ text }) => /(?:km|mile) a week/.test(text));
  if (climb) {
    const [from, fromUnit, , to, unit = fromUnit] = climb.groups;
    Object.assign(facts, {
      weeklyDistanceM: Number(from) * metresPer(unit),
      goalWeeklyM: Number(to) * metresPer(unit),
    });
  }
  for (const { text, groups, before } of WEEKLY.flatMap((pattern) => wording.take(pattern))) {
    // "Three 5ks a week".
    const times = text.endsWith('month') ? 7 / 30 : Number(/\b([2-7])(?: x)?$/.exec(before)?.[1] ?? 1);
    const distanceM = Number(groups[0]) * metresPer(groups[1]) * times;
    const isGoal = LEADS_TO_VOLUME.test(before) || distanceM > 1.3 * (facts.weeklyDistanceM ?? Infinity);
    facts[isGoal ? 'goalWeeklyM' : 'weeklyDistanceM'] = distanceM;
  }
  const recentResult = readResult(wording);
  if (recentResult) facts.recentResult = recentResult;
  // "4 runs a week, 30 km" is the week's total.
  const [total] = wording.take(WEEK_TOTAL);
  if (total) facts.weeklyDistanceM ??= Number(total.groups[0]) * metresPer(total.groups[1]);
  const [stint] = wording.take(STINT);
  if (stint)
    facts.longestRunM = Math.round(
      (Number(stint.groups[0]) * 60 * 1_000) / (facts.easyPaceSecPerKm ?? STEADY_PACE),
    );

  const mayBeRacing = RACING.test(wording.whole) || !/\b(?:week|weekly|runs|days)\b/.test(wording.whole);
  wording.take(anyOf(MEASURED), ({ text, groups, before, after }) => {
    const distanceM = Number(groups[0]) * metresPer(groups[1]);
    const lead = lastWords(before, 6);
    const isAbility =
      (ABILITY.test(lead) &&
        !HAS_AMBITION.test(lead.split(ABILITY).at(-1) ?? '') &&
        !/\b(?:want|like|hope|goal|need|plan)\b/.test(lead) &&
        !/\bnever\b/.test(lead)) ||
      /^(?:is |was )?(?:about )?(?:my |the )?(?:longest|furthest|most|limit|as far as)/.test(after);
    if (IS_DATED.test(after) && !/\b(?:did|ran|finished|completed)\b/.test(lead)) return false;
    if (ABOUT_OTHERS.test(before) && isAside(before)) return false;
    // Nobody's everyday run is this long, so it is their week.
    const isAWeek =
      distanceM >= LONGEST_EVERYDAY_M &&
      (HABITUALLY.test(before) ||
        (!mayBeRacing && !isAbility && !RACE_LENGTH.test(text) && !CEILING.test(before))) &&
      !IS_EACH_RUN.test(after) &&
      !/\blong/.test(`${before} ${after}`);
    if (isAWeek && !NEVER_FURTHER.test(before))
      facts[facts.weeklyDistanceM === undefined ? 'weeklyDistanceM' : 'goalWeeklyM'] = distanceM;
    else if (NEVER_FURTHER.test(before)) facts.longestRunM = distanceM;
    else if (
      CEILING.test(before) ||
      /^(?:max|maximum|at most|tops|(?:or|and) (?:less|under|shorter|fewer|below))\b/.test(after)
    )
      facts.maxRunM = distanceM;
    else if (isAbility || IS_EACH_RUN.test(after)) facts.longestRunM = distanceM;
    else return false;
    return true;
  });
  return facts;
}
