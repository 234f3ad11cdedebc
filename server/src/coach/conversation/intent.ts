import { sessionsIn } from '../understanding/figures';
import type { Wishes } from '../understanding/understand';
import { otherWords } from '../understanding/vocabulary';
import { anyOf } from '../understanding/wording';
import { asksForWork } from './purpose';
import { describesTraining, reportsChange, setsLimits, shapesAWeek, some } from './signals';

export type PlanIntent = 'plan' | 'workout' | 'adjust';

const SEVERAL_SESSIONS = anyOf(
  'plan(?! (?:me )?(?:an?|my|1|today|tomorrow) (?:\\w+ ){0,3}(?:workout|session|run|day)\\b)|program|programme|programming|schedule|split(?! squat)|block|week|weeks|weekly|month|regimen|regime',
);
const ONE_SESSION =
  anyOf(`workout(?! (?:plan|program|programme|schedule|routine|week))|session|circuit|hiit|tabata|emom|amrap|finisher|stretch|stretches|stretching|warm ?up|cool ?down|
  (?:leg|legs|arm|arms|chest|back|push|pull|shoulder|upper|lower|body|glute|core|ab|abs|biceps|triceps) day|something|today|tomorrow|right now|min to (?:kill|burn|fill)|day pass|^(?:an? |got an? )?(?:free|spare) (?:evening|morning|afternoon)|quick|quickie|exercises|flow|pump|blast|burner|ideas?`);
const SURELY_ONE = anyOf(
  '(?:me|want|need|just|plan|write|suggest|^) ?(?:an?|1) (?:\\w+ ){0,4}(?:workout|session|run)(?! plan| a week| streak| program| routine| schedule)|for today|pump|burner|finisher',
);
const STARTS_OVER =
  anyOf(`(?:new|another|different|fresh) (?:\\w+ )?(?:plan|program|programme|week|block)|start (?:over|again)|
  (?:plan|map out|sort out|program|schedule) (?:out )?(?:my|the|this|next|a|me)|(?:give|make|build|write|create|design) me (?:\\w+ ){0,6}(?:plan|program|programme|week)`);
const EDITS =
  anyOf(`make (?:it|that|this|them|today|tomorrow)|instead|swap|replace|change|adjust|actually|only (?:have|got)|ive only|cant|either|too|add|drop|
  remove|skip|without|shorter|longer|more|less|move|switch|same|redo|update|tweak|modify|adapt|rework|now`);
const WHAT_TO_DO = anyOf(
  'what (?:\\w+ ){0,3}(?:should|can|could|shall|do) i (?:do|train)|what to (?:do|train)|surprise me|(?:give|need|want|prescribe) (?:me )?something',
);
const EVERY_SESSION = anyOf(
  'sessions|workouts|runs|each|per|min a \\w+|a day|mornings|evenings|max|cap|keep|limit|from now',
);
const NOT_THE_PLANS_WEEK =
  /\b(?:last|next|this|all|per|(?<!me )a|for \d+) weeks?\b|\b(?:km|mile) week(?:ly|s)?\b/g;
const PLAN_WORD = anyOf(
  'plan(?! (?:me )?(?:an?|my|1|today|tomorrow) )|program|programme|schedule|weekly|a week|each|sessions|workouts|runs',
);

/** One session is asked for in so many words, so that a day, a race or some weeks in the same message are only its setting. */
function asksForOne({ text, counts, race, weekdays, facts, time, target }: Wishes): boolean {
  const isOne =
    SURELY_ONE.test(text) || (time.minutes !== undefined && /\b(?:workout|session|right now)\b/.test(text));
  const isWeekly = some(
    sessionsIn(counts),
    counts.step,
    counts.everyDay,
    facts.split,
    race.distanceM && race.date,
    race.impossible,
    target,
  );
  return (
    isOne &&
    !isWeekly &&
    !PLAN_WORD.test(text) &&
    !some(weekdays.on.length > 1, weekdays.move, weekdays.longRunDay)
  );
}

/** `current` is what is left of the latest plan: none of it, one session, or more. */
export function intentOf(wishes: Wishes, current: 'none' | 'workout' | 'plan'): PlanIntent | undefined {
  const { text, body, activities, runM, condition, time, facts } = wishes;
  const forWeeks =
    !(current !== 'plan' && asksForOne(wishes)) &&
    (shapesAWeek(wishes) || SEVERAL_SESSIONS.test(text.replace(NOT_THE_PLANS_WEEK, '')));
  const namesWork = some(body.focus, activities.wanted, activities.runKind, runM, wishes.exercises.include);
  const hasContent =
    shapesAWeek(wishes) || reportsChange(wishes) || setsLimits(wishes) || describesTraining(wishes);
  const forOneDay =
    !forWeeks &&
    (ONE_SESSION.test(text) ||
      asksForOne(wishes) ||
      runM !== undefined ||
      (asksForWork(text) && time.minutes !== undefined && !wishes.span));

  if (current !== 'none' && !STARTS_OVER.test(text)) {
    const isFreshWorkout =
      !forWeeks &&
      (!EDITS.test(text) || /\bgive me (?:an?|1)\b/.test(text)) &&
      !condition.missed &&
      !condition.rests &&
      !(condition.travelling && !forOneDay) &&
      (namesWork
        ? forOneDay || (time.minutes !== undefined && !EVERY_SESSION.test(text))
        : /\b(?:give me|want|need|a) (?:\w+ ){0,4}(?:workout|session)\b/.test(text)) &&
      !(current === 'plan' && some(body.sore, condition.tired));
    if (current === 'workout' && !forWeeks && !namesWork && time.isQuick) return 'adjust';
    if (isFreshWorkout) return 'workout';
    if (current === 'workout' && forWeeks) return 'plan';
    if (
      hasContent ||
      (current === 'workout' && wishes.span) ||
      /\b(?:adjust|redo|update|replan)\b/.test(text)
    )
      return 'adjust';
  }

  if (
    forWeeks ||
    (/\b(?:this|next|all) week\b/.test(text) && hasContent) ||
    /\b(?:get started|where (?:do|should|to) (?:i )?(?:start|begin))\b/.test(text)
  )
    return 'plan';
  if (forOneDay && (hasContent || time.isQuick || /\bworkout\b/.test(text) || WHAT_TO_DO.test(text)))
    return 'workout';
  if (some(body.sore, condition.tired) || /\badjust\b/.test(text)) return time.minutes ? 'workout' : 'adjust';
  if (
    condition.missed ||
    wishes.target ||
    facts.goal ||
    facts.level ||
    (/\b(?:sessions|workouts|runs|each|per|min a \w+|a day|routine|mornings|evenings)\b/.test(text) &&
      hasContent)
  ) {
    return /\broutine\b/.test(text) && time.minutes && !facts.goal ? 'workout' : 'plan';
  }
  const isForNow = activities.wanted.includes('mobility') || /\b(?:im|am) (?:at|in) the gym\b/.test(text);
  if (some(time.minutes, body.focus, activities.runKind, isForNow) && !(condition.travelling && wishes.span))
    return 'workout';
  if (hasContent || /\broutine\b/.test(text)) return 'plan';
  if (WHAT_TO_DO.test(text)) return 'workout';
  return current === 'none' && asksForWork(text) && otherWords(text).length <= 1 ? 'plan' : undefined;
}
