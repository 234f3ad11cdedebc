import type { Wishes } from '../understanding/understand';
import { anyOf, startsWith } from '../understanding/wording';

export type PlanIntent = 'plan' | 'workout' | 'adjust';

const QUESTION =
  /(?:^|[.,] )(?:(?:so|ok|hey|hi|and|but|also|coach) )*(?:whats?|why|hows?|is|are|should|shouldnt|does|do (?:i|you|we|\w+s)|did|can (?=i\b)|could i|when|which|will|would(?! like| love| you)|am i|explain|define|convert|tell me (?:about|what|why|how)|any (?:tips|advice|way|guidelines)|tips|advice|benefits|ok to|difference)\b|\bvs\b/;
const ASKS_FOR_WORK =
  anyOf(`what (?:\\w+ ){0,3}(?:should|can|could|shall|do) i (?:do|train|run|lift|hit|work)(?! (?:about|if|when|before|between|during|on rest|with my))|what to (?:do|train)|
  (?:good|best|some|any|which|what) (?:\\w+ ){0,3}(?:workouts?|exercises|routine|session|plan|program|programme|stretches|moves)|
  give me|(?:make|build|write|create|design|plan|get) me|(?:can|could|would) (?:you|u|we)|can i (?:get|have)|how (?:do|should|can|would) i (?:train|prepare) for`);
const SEVERAL_SESSIONS = anyOf(
  'plan(?! (?:me )?(?:an?|my|1|todays?) (?:\\w+ ){0,3}(?:workout|session|run|day)\\b)|program|programme|programming|schedule|split(?! squat)|block|week|weeks|weekly|month|regimen|regime',
);
const ONE_SESSION =
  anyOf(`workout(?! (?:plan|program|programme|schedule|routine|week))|session|circuit|hiit|tabata|emom|amrap|finisher|stretch|stretches|warm ?up|cool ?down|
  (?:leg|legs|arm|arms|chest|back|push|pull|shoulder|upper|lower|body|glute|core|ab|abs|biceps|triceps) day|something|today|tomorrow|right now|quick|quickie|exercises|flow|pump|blast|burner|ideas?`);
const STARTS_OVER =
  anyOf(`(?:new|another|different|fresh) (?:\\w+ )?(?:plan|program|programme|week|block)|start (?:over|again)|
  (?:plan|map out|sort out|program|schedule) (?:out )?(?:my|the|this|next|a|me)|(?:give|make|build|write|create|design) me (?:\\w+ ){0,6}(?:plan|program|programme|week)`);
const EDITS =
  anyOf(`make (?:it|that|this|them|today|tomorrow)|instead|swap|replace|change|adjust|actually|only (?:have|got)|ive only|cant|either|too|add|drop|
  remove|skip|without|shorter|longer|more|less|move|switch|same|redo|update|tweak|modify|adapt|rework|now`);
const EVERY_SESSION = anyOf(
  'sessions|workouts|runs|each|per|min a \\w+|a day|mornings|evenings|max|cap|keep|limit|from now',
);
const ASKS_FOR_ADVICE = anyOf(
  'is (?:this|that|it) normal|any (?:advice|tips)|ideas (?:to|on how)|do i have to|do you (?:really )?need',
);
const BARE_REQUEST = startsWith(
  '(?:\\w+ ){0,4}(?:get started|where (?:do|should) i (?:start|begin)|surprise me)',
);

const some = (...values: unknown[]): boolean =>
  values.some((value) => (Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false));

/** Says something about more than one day. */
export function shapesAWeek({ counts, race, weekdays, facts, time }: Wishes): boolean {
  return some(
    counts.days,
    counts.runs,
    counts.lifts,
    counts.step,
    counts.weeks,
    counts.everyDay,
    race.distanceM,
    race.date,
    race.impossible,
    race.goalSec,
    race.shiftDays,
    race.cancelled,
    weekdays.on.length > 1,
    weekdays.exclusive,
    weekdays.off,
    weekdays.freed,
    weekdays.longRunDay,
    weekdays.move,
    facts.split,
    time.weekendMinutes,
    time.weeklyMinutes,
  );
}

/** Says that something has come up. */
function reportsChange({ condition, body }: Wishes): boolean {
  const { tired, effort, travelling, rests, missed, backToNormal } = condition;
  return some(tired, effort, travelling, rests, missed, backToNormal, body.sore, body.recovered);
}

export function setsLimits({ time, equipment, exercises, body, activities, facts }: Wishes): boolean {
  return some(
    time.minutes,
    time.step,
    time.scale,
    equipment.have !== undefined,
    equipment.lack,
    equipment.awayFromGym,
    equipment.maxLoadKg,
    exercises.avoid,
    body.spare,
    activities.unwanted,
    facts.maxRunM,
  );
}

function describesTraining({ facts, exercises, activities, body, runM, weekdays }: Wishes): boolean {
  return some(
    Object.keys(facts),
    exercises.include,
    exercises.lifts,
    activities.wanted,
    activities.runKind,
    body.focus,
    runM,
    weekdays.on,
  );
}

/** Whether the message reads as a question about training rather than as a request for some. */
export function isQuestion(wishes: Wishes, typed: string): boolean {
  const { text, race, counts, weekdays, body, time, equipment } = wishes;
  if (ASKS_FOR_ADVICE.test(text) && !race.date && !counts.days) return true;
  if (ASKS_FOR_WORK.test(text) || STARTS_OVER.test(text)) return false;
  const reportsMissing = wishes.condition.missed && !/\b(?:a|if i|if you|when i) miss/.test(text);
  const asksForChange =
    /\b(?:can|could) i\b.*\b(?:instead|swap|move|switch|drop|skip|add|make|change|replace)\b|\b(?:how|what) about\b|\bwhat if\b/.test(
      text,
    );
  if (
    asksForChange ||
    some(race.date, race.impossible, weekdays.move, weekdays.off, body.sore, reportsMissing)
  )
    return false;
  // "Is 20 minutes enough?" is a question. With two limits or a change in it, it is a request.
  const limits = [counts.days ?? counts.runs ?? counts.lifts, time.minutes, equipment.have, weekdays.on[0]];
  if (limits.filter(Boolean).length > 1 || some(time.step, counts.step)) return false;
  const isTerseRequest =
    shapesAWeek(wishes) ||
    some(time.minutes, equipment.have, wishes.exercises.avoid) ||
    ONE_SESSION.test(text) ||
    SEVERAL_SESSIONS.test(text);
  return QUESTION.test(text) || (typed.includes('?') && !isTerseRequest);
}

/** `current` is what is left of the latest plan: none of it, one session, or more. */
export function intentOf(wishes: Wishes, current: 'none' | 'workout' | 'plan'): PlanIntent | 'other' {
  const { text, body, activities, runM, condition, time, facts } = wishes;
  const forWeeks =
    shapesAWeek(wishes) ||
    SEVERAL_SESSIONS.test(
      text.replace(/\b(?:last|next|this|all|per|a|for \d+) weeks?\b|\b(?:km|mile) week(?:ly|s)?\b/g, ''),
    );
  const namesWork = some(body.focus, activities.wanted, activities.runKind, runM, wishes.exercises.include);
  const hasContent =
    shapesAWeek(wishes) || reportsChange(wishes) || setsLimits(wishes) || describesTraining(wishes);
  const forOneDay =
    !forWeeks &&
    (ONE_SESSION.test(text) ||
      runM !== undefined ||
      (ASKS_FOR_WORK.test(text) && time.minutes !== undefined && !wishes.span));

  if (current !== 'none' && !STARTS_OVER.test(text)) {
    const isFreshWorkout =
      !forWeeks &&
      !EDITS.test(text) &&
      !condition.missed &&
      !condition.rests &&
      !(condition.travelling && !forOneDay) &&
      (namesWork
        ? forOneDay || (time.minutes !== undefined && !EVERY_SESSION.test(text))
        : /\b(?:give me|want|need|a) (?:\w+ ){0,4}(?:workout|session)\b/.test(text)) &&
      !(current === 'plan' && some(body.sore, condition.tired));
    if (isFreshWorkout) return 'workout';
    if (current === 'workout' && forWeeks) return 'plan';
    if (hasContent || /\b(?:adjust|redo|update|replan)\b/.test(text)) return 'adjust';
  }

  if (forWeeks || (/\b(?:this|next|all) week\b/.test(text) && hasContent) || BARE_REQUEST.test(text))
    return 'plan';
  if (forOneDay && (hasContent || ASKS_FOR_WORK.test(text) || /\bworkout\b/.test(text))) return 'workout';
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
  if (some(time.minutes, body.focus, activities.runKind) && !condition.travelling) return 'workout';
  if (hasContent || /\broutine\b/.test(text)) return 'plan';
  return /\bwhat\b.*\b(?:do|train)\b/.test(text) && ASKS_FOR_WORK.test(text) ? 'workout' : 'other';
}
