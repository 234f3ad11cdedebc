import { type Plan, type PlanChange } from '@athlete/core/api/coachPlan';
import { daysBetween, describeDate, describeDay, type LocalDate } from '@athlete/core/calendar';
import { exerciseKey } from '@athlete/core/exercises/names';
import { pluralize } from '@athlete/core/text';
import { describeClock, describeMinutes, describeWeight } from '@athlete/core/units';
import type { Brief } from '../planning/brief';
import { describeSession } from '../planning/changes';
import { affectsRunning } from '../planning/limits';
import { taperDays } from '../planning/outline';
import { weekdayOn } from '../understanding/dates';
import type { Wishes } from '../understanding/understand';
import {
  dayList,
  equipmentPhrase,
  listOf,
  raceName,
  sentences,
  roughDistance,
  statedWeight,
} from '../phrases';

export const NOTHING_FITS =
  "I couldn't fit a session into all of those limits, so rest is the plan. Ease one of them and I'll try again.";

const hasRuns = ({ sessions }: Plan): boolean => sessions.some(({ type }) => type === 'run');
const hasLifting = ({ sessions }: Plan): boolean =>
  sessions.some(({ type, title }) => type === 'strength' || title === 'Circuit');
export const longestRunM = ({ sessions }: Plan): number =>
  Math.max(0, ...sessions.map(({ distanceM = 0 }) => distanceM));

const PLURALS: Record<string, string> = {
  jump: 'jumping',
  overhead: 'overhead work',
  fly: 'flyes',
  floor: 'floor work',
  tempo: 'tempo runs',
};

/** "lunges and jumping". */
const termList = (terms: string[]): string =>
  listOf(
    terms.map(
      (term) =>
        (Object.hasOwn(PLURALS, term) ? PLURALS[term] : undefined) ??
        (/(?:[^s]s|ing)$/.test(term) ? term : `${term}${/(?:ss|ch)$/.test(term) ? 'es' : 's'}`),
    ),
  );

/** "today", "tomorrow" or "on Fri 8 Jan". */
export function onDay(date: LocalDate, today: LocalDate): string {
  return daysBetween(today, date) <= 1
    ? describeDay(date, today).toLowerCase()
    : `on ${describeDay(date, today)}`;
}

/** What the plan is, with the constraints that it keeps. */
export function overview(plan: Plan, brief: Brief, isSingle: boolean): string {
  const { stated, units, today, weightUnit } = brief;
  const { race, sessions } = plan;
  const kit =
    hasLifting(plan) &&
    stated.equipment &&
    (stated.equipment.length === 0 ||
      sessions.some(({ exercises }) => exercises?.some(({ equipment }) => equipment.length > 0))) &&
    `It uses ${equipmentPhrase(stated.equipment)}${stated.maxLoadKg && stated.equipment.length > 0 ? `, up to ${statedWeight(stated.maxLoadKg, weightUnit)}` : ''}.`;
  const leftOut = stated.avoid && `It leaves out ${termList(stated.avoid)}.`;
  const spared =
    stated.spare &&
    (hasRuns(plan) && affectsRunning(stated.spare)
      ? `To go easy on your ${listOf(stated.spare)}, every run is gentle.`
      : `It goes easy on your ${listOf(stated.spare)}.`);
  const [first] = sessions;
  if (isSingle && first)
    return sentences(
      `For ${onDay(first.date, today).replace(/^on /, '')}: ${describeSession(first, units)}.`,
      kit,
      leftOut,
      spared,
    );

  const firstWeek = sessions.filter(({ date }) => daysBetween(today, date) < 7);
  const days = firstWeek.map(({ date }) => weekdayOn(date));
  const length = stated.minutesPerSession
    ? `, within ${describeMinutes(stated.minutesPerSession)} each${stated.weekendMinutes ? ` (${describeMinutes(stated.weekendMinutes)} at weekends)` : ''}`
    : '';
  const weeks = Math.ceil((daysBetween(today, sessions.at(-1)?.date ?? today) + 1) / 7);
  const rhythm = `${pluralize(firstWeek.length, 'session')}${weeks > 1 ? ' a week' : ''}, ${days.length === 7 ? 'one a day' : `on ${dayList(days)}`}${length}.`;
  const runM = firstWeek.reduce((total, { distanceM = 0 }) => total + distanceM, 0);
  const opening = race
    ? `Here is your plan for the ${raceName(race.distanceM, units)} on ${describeDate(race.date, 'full')}:`
    : weeks > 1
      ? `Here are your next ${weeks} weeks:`
      : 'Here is your week:';
  return sentences(
    opening,
    rhythm,
    runM > 0 &&
      (weeks > 2
        ? `It starts at ${roughDistance(runM, units)} a week, and the longest run reaches ${roughDistance(longestRunM(plan), units)}.`
        : `The running adds up to ${roughDistance(runM, units)}${weeks > 1 ? ' in the first week' : ''}.`),
    weeks > 5 && 'Every fourth week is easier.',
    race &&
      `The last ${taperDays(brief) === 7 ? 'week tapers' : 'two weeks taper'}, so you reach the start fresh.`,
    kit,
    leftOut,
    spared,
  );
}

/** The athlete's own numbers that the plan was built on. */
export function evidence(
  plan: Plan,
  { running, units, weightUnit, lifts, logs, daysOff, afterBreak, stated }: Brief,
): string {
  const planned = new Set(
    plan.sessions.flatMap(({ exercises = [] }) => exercises.map(({ name }) => exerciseKey(name))),
  );
  const known = [...lifts]
    .filter(([key, { weightKg }]) => planned.has(key) && weightKg > 0)
    .map(([, lift]) => lift)
    .slice(-3);
  const liftList = listOf(
    known.map(
      ({ name, weightKg, reps }) => `${name} (${describeWeight(weightKg, weightUnit)} × ${reps.join(', ')})`,
    ),
  );
  const { recentResult } = stated;
  return sentences(
    running.source === 'logs' &&
      `Your logs show ${pluralize(running.runsPerWeek ?? 1, 'run')} and about ${roughDistance(running.weeklyM, units)} a week, with a longest run of ${roughDistance(running.longestM, units)}.`,
    running.source === 'logs' &&
      hasRuns(plan) &&
      'No run here goes more than 10% past your longest of the month before it.',
    running.source === 'stated' &&
      hasRuns(plan) &&
      `I started from your ${stated.weeklyDistanceM ? `${roughDistance(running.weeklyM, units)} a week` : `longest run of ${roughDistance(running.longestM, units)}`}.`,
    recentResult &&
      hasRuns(plan) &&
      `Paces come from your ${describeClock(recentResult.seconds)} ${raceName(recentResult.distanceM, units)}.`,
    known.length > 0 &&
      `Weights follow on from your last ${known[0]?.date ? 'logged ' : ''}sets: ${liftList}.`,
    known.length === 0 &&
      logs.workouts.length > 0 &&
      `Your logs show ${pluralize(logs.workouts.length, 'workout')} in the last 30 days.`,
    afterBreak &&
      `Your last session was ${daysOff} days ago, so this starts lighter than where you left off.`,
  );
}

/** What was guessed, so that the athlete can put it right. */
export function assumptions(
  plan: Plan,
  { stated, memory, running, units, logs }: Brief,
  isSingle: boolean,
): string {
  const hasLogs = logs.runs.length + logs.workouts.length > 0;
  const guesses = [
    !isSingle && !stated.daysPerWeek && !hasLogs && `${pluralize(memory.daysPerWeek, 'day')} a week`,
    hasLifting(plan) &&
      !stated.equipment &&
      !stated.temporary?.some(({ equipment }) => equipment) &&
      equipmentPhrase(memory.equipment),
    hasLifting(plan) && !stated.level && !hasLogs && 'that you have trained before',
    hasRuns(plan) &&
      running.source === 'assumed' &&
      (running.walks
        ? 'that you are starting with little or no running'
        : `that you can already run ${roughDistance(running.longestM, units)}`),
  ].filter((guess) => guess !== false);
  return sentences(
    guesses.length > 0 && `I assumed ${listOf(guesses)}. Tell me if that's off and I'll redo it.`,
    hasRuns(plan) &&
      running.vdot === undefined &&
      !running.walks &&
      'Share your logs or a recent race time and I will add paces.',
  );
}

/** What an adjustment did, and why. */
export function adjustment(
  { body, condition, exercises }: Wishes,
  changes: PlanChange[] | undefined,
  { memory, today }: Brief,
): string {
  const untilFor = (has: (entry: NonNullable<Brief['memory']['temporary']>[number]) => unknown): string => {
    const entry = memory.temporary?.findLast(has);
    if (!entry) return 'for now';
    if (entry.from === entry.until) return onDay(entry.from, today);
    return `${entry.from > today ? `from ${onDay(entry.from, today).replace(/^on /, '')} ` : ''}until ${describeDate(entry.until, 'weekday')}`;
  };
  const hasTrip = condition.travelling && memory.temporary?.findLast(({ equipment }) => equipment)?.equipment;
  return sentences(
    body.sore.length > 0 &&
      `Nothing loads your ${listOf([...new Set(body.sore)])} ${untilFor(({ spare }) => spare)}. Ordinary soreness fades in two or three days, and gentle movement helps.`,
    condition.tired &&
      `I've kept things light ${untilFor(({ lighter }) => lighter)}. If you still feel flat after the warm-up, rest instead.`,
    hasTrip &&
      `While you're away (${untilFor(({ equipment }) => equipment)}), sessions use ${equipmentPhrase(hasTrip)}.`,
    condition.missed &&
      ((condition.daysOff ?? 0) >= 5
        ? 'After time off, the first week back is lighter. Nothing needs making up.'
        : "Missed sessions don't need making up, so nothing is crammed in."),
    !condition.tired && condition.effort === -1 && changes && "I've eased it off.",
    condition.effort === 1 && changes && "I've made it harder, within the same limits.",
    changes &&
      changes.length > 0 &&
      exercises.avoid.length > 0 &&
      `I've put other work in place of ${termList(exercises.avoid)}.`,
    changes?.length === 0 && 'The sessions already fit that, so they stay as they are.',
  );
}
