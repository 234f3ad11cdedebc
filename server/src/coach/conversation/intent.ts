import type { Wishes } from '../understanding/understand';
import { otherWords } from '../understanding/vocabulary';
import { noWeekdays } from '../understanding/weekdays';
import { anyOf } from '../understanding/wording';
import { asksForWork } from './purpose';
import { describesTraining, reportsChange, setsLimits, shapesAWeek, some } from './signals';

export type PlanIntent = 'plan' | 'workout' | 'adjust';

const SEVERAL_SESSIONS = anyOf(
  'plan(?! (?:me )?(?:an?|my|1|todays?) (?:\\w+ ){0,3}(?:workout|session|run|day)\\b)|program|programme|programming|schedule|split(?! squat)|block|week|weeks|weekly|month|regimen|regime',
);
const ONE_SESSION =
  anyOf(`workout(?! (?:plan|program|programme|schedule|routine|week))|session|circuit|hiit|tabata|emom|amrap|finisher|stretch|stretches|stretching|warm ?up|cool ?down|
  (?:leg|legs|arm|arms|chest|back|push|pull|shoulder|upper|lower|body|glute|core|ab|abs|biceps|triceps) day|something|today|tomorrow|right now|quick|quickie|exercises|flow|pump|blast|burner|ideas?`);
const SURELY_ONE = anyOf(
  '(?:me|want|need|just|^) ?(?:an?|1) (?:\\w+ ){0,4}(?:workout|session)(?! plan| program| routine| schedule)|today|right now',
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
/** `current` is what is left of the latest plan: none of it, one session, or more. */
export function intentOf(wishes: Wishes, current: 'none' | 'workout' | 'plan'): PlanIntent | undefined {
  const { text, body, activities, runM, condition, time, facts } = wishes;
  // A day that is only named does not make a week of "a chest session".
  const isSurelyOne =
    time.minutes !== undefined &&
    SURELY_ONE.test(text) &&
    !shapesAWeek({ ...wishes, weekdays: noWeekdays() }) &&
    current === 'none';
  const forWeeks =
    (shapesAWeek(wishes) && !isSurelyOne) ||
    SEVERAL_SESSIONS.test(
      text.replace(
        /\b(?:last|next|this|all|per|(?<!me )a|for \d+) weeks?\b|\b(?:km|mile) week(?:ly|s)?\b/g,
        '',
      ),
    );
  const namesWork = some(body.focus, activities.wanted, activities.runKind, runM, wishes.exercises.include);
  const hasContent =
    shapesAWeek(wishes) || reportsChange(wishes) || setsLimits(wishes) || describesTraining(wishes);
  const forOneDay =
    !forWeeks &&
    (ONE_SESSION.test(text) ||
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
  if (forOneDay && (hasContent || /\bworkout\b/.test(text) || WHAT_TO_DO.test(text))) return 'workout';
  if (some(body.sore, condition.tired) || /\badjust\b/.test(text)) return time.minutes ? 'workout' : 'adjust';
  if (
    condition.missed ||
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
