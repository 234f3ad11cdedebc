import { DAY } from './calendarWords';
import { daysIn, PERIOD } from './dates';
import { DENIES, readEffort } from './effort';
import { anyOf, startsWith, type Wording } from './wording';

/** How the athlete is doing, and what has happened to their training. */
export interface ConditionReading {
  tired: boolean;
  /** 1 for harder, -1 for easier. */
  effort?: 1 | -1;
  travelling: boolean;
  backToNormal: boolean;
  /** A day or more without training is asked for. */
  rests: boolean;
  missed: boolean;
  daysOff?: number;
}

const SPENT =
  'beat|dead|flat|wrecked|spent|cooked|fried|rough|meh|stressed|zonked|pooped|toast|destroyed|rubbish|crap|awful|stiff|heavy|weak|done in|broken|battered|whacked';
const TIRED =
  anyOf(`tired(?! of\\b)|tiredness|wiped|exhausted|exhaustion|knackered|crackered|shattered|drained|fatigued?|worn out|run down|burnt out|burned out|frazzled|depleted|weary|battery|lethargic|zombie|dead on my|
  hungover|hangover|jet ?lagged|sluggish|sleepy|(?:no|low|0|without|out of|low on|little|lack|lacking|dont have(?: the| any| much)?) energy|energy (?:is|levels are) (?:\\w+ )?(?:low|gone|0)|
  (?:barely|hardly|didnt|havent|not|nobody is|no 1 is) (?:been )?(?:slept|sleep|sleeping)|(?:slept|sleeping) (?:\\w+ ){0,2}(?:\\d+ min|badly|terribly|poorly|awful|like)|(?:bad|no|poor|little|terrible|awful|of|min) sleep|
  sleep deprived|(?:rough|bad|sleepless) night|up (?:all|half the) night|all nighter|(?:im|am|feel|feeling|so|totally) (?:\\w+ )?(?:${SPENT})|
  (?:killed|wrecked|destroyed) me|sore|doms|not feeling it|overtrained|running on (?:empty|fumes)|deload|(?:easy|easier|light|lighter|recovery|down|cutback|rest) week|week (?:an? )?(?:easy|light)`);
const TRAVELLING =
  anyOf(`travell?ing|travel|(?:flying|flew|flown) (?:out|to)|(?:i|ive) packed|hand luggage|on the road|hotel|trip|vacation|(?<!day (?:is )?(?:a |my )?)holidays?|out of town|(?:im|am|be|going) away|airbnb|
  abroad|camping|conference|out of a suitcase|work trip|out of the country|overseas|on tour|staying (?:at|with)|(?:at|to) (?:my|the) (?:in laws|parents|mums|moms|dads|sisters|brothers)|visiting|cruise`);
const BACK_TO_NORMAL =
  anyOf(`back (?:home|from|to normal|at the gym|in the gym)|(?:im|am) back|trip is over|recovered|
  (?:feel|feeling) (?:much |a lot )?(?:better|fresh|great|good)|(?:not|no longer) (?:sore|tired)|home again`);
const RESTS = anyOf(`(?:cant|wont|not able to|unable to|no time to) (?:\\w+ ){0,3}?(?:today|tomorrow)|
  (?:skip|cancel|rest|rest day|day off|busy|no time|no training|no workout|no run|not training|not running)(?: for)? (?:today|tomorrow)|
  (?:today|tomorrow) (?:off|is out|doesnt work|wont work|a rest day)|(?<=\\b(?:need|take|taking|want) (?:\\w+ ){0,3})(?<!# needs? (?:\\w+ ){0,3})(?:week|days) off(?= please| [,.]|$)`);
const MISSED =
  anyOf(`missed|skipped|didnt (?:do|run|train|make|get|manage|go)|(?:fell|fallen|falling) (?:off|behind)|(?:im|got) behind|only (?:ran|trained|managed|did|made it|got)(?= (?:once|1|2)\\b(?! (?:min|days? a week|\\w+ a week|dumbbell|kettlebell|days?\\b(?! in))))|(?:(?:wasnt|havent been) able|(?:was|been) unable) to (?:train|run|lift|go|do|make|get|complete|finish)|ghosted|forgot to (?:train|run|go|lift)|lost the (?:training|session|workout)|no show|(?:did|done) (?:none of|nothing (?:all|last|this))|i (?:not|no) (?:went|trained|ran|did)|bailed|blew off|lost (?:a|\\d) weeks?|off the wagon|didnt happen|slacked|slacking|behind on|
  havent (?:trained|run|ran|lifted|done|worked out|been|exercised)|couldnt (?:train|run|make|do)|took (?:\\w+ ){1,3}off|been off|
  (?<!(?:my|on|your|rest) )(?:weeks?|months?|days|time|years?) off|(?:a|long) break|layoff|was (?:sick|ill|away)|been (?:sick|ill|away)|(?:had|with|after) (?:a cold|the flu|flu|covid|a bug)|getting back into`);

/** "I'm away on Fridays" rules out days, and is no trip. */
const NAMES_DAYS = startsWith(`(?:(?:on|every|at|most|for work|with work) )*(?:${DAY}|weekend)`);
const LONG_AGO = anyOf('since (?:my|high|school|college|i was)');

const TIME_OFF = anyOf(
  `${PERIOD}|(?:last|this|the|whole|all) (week|month)|(?:in|for) (weeks|months|years|ages)`,
);
const SOME_SESSIONS = anyOf('(?:a|1|2|my|the) (?:\\w+ )?(?:runs?|sessions?|workouts?|days?)');
const VAGUE_DAYS = { weeks: 21, longer: 180 };

function readDaysOff(wording: Wording): number | undefined {
  const [period] = wording.take(
    TIME_OFF,
    ({ before, after, text }) =>
      MISSED.test(`${before} ${text} ${after}`) &&
      !/^a week/.test(after) &&
      !/\d (?:days?|x|times|runs)$/.test(before),
  );
  if (!period) return undefined;
  const [count, unit, whole, many] = period.groups;
  if (count) return daysIn([count, unit]);
  if (many) return many === 'weeks' ? VAGUE_DAYS.weeks : VAGUE_DAYS.longer;
  // "I missed a run this week" is not a week off.
  return SOME_SESSIONS.test(period.before) ? undefined : daysIn(['1', whole]);
}

export function readCondition(wording: Wording): ConditionReading {
  const backToNormal = wording.has(BACK_TO_NORMAL);
  const rests = wording.has(RESTS);
  const missed = !rests && MISSED.test(wording.whole) && !LONG_AGO.test(wording.whole);
  const daysOff = missed ? readDaysOff(wording) : undefined;
  return {
    // Left unread, as "an easier week" also tells of effort and of a span.
    tired: wording.find(TIRED).some(({ before }) => !DENIES.test(before)),
    effort: readEffort(wording),
    travelling:
      !backToNormal && !missed && wording.find(TRAVELLING).some(({ after }) => !NAMES_DAYS.test(after)),
    backToNormal,
    rests,
    missed,
    daysOff,
  };
}
