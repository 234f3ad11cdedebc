import type { Plan } from '@athlete/core/api/coachPlan';
import { daysBetween } from '@athlete/core/calendar';
import { exerciseKey } from '@athlete/core/exercises/names';
import { estimateOneRepMax } from '@athlete/core/progress/strength';
import { pluralize } from '@athlete/core/text';
import { describeClock, describePace, describeWeight, KILOGRAMS_PER } from '@athlete/core/units';
import type { Brief } from '../planning/brief';
import { raceDemands, WEEKLY_GROWTH } from '../planning/outline';
import { raceSeconds, vdotOf } from '../planning/vdot';
import type { Wishes } from '../understanding/understand';
import { anyOf } from '../understanding/wording';
import { raceName, sentences, roughDistance } from '../phrases';
import { longestRunM } from './planText';

/** VDOT that steady training can add: about a point every three weeks, and faster from a low start. */
const gainIn = (weeks: number, vdot: number): number => Math.min(8, 1 + weeks / 3) * (vdot < 35 ? 1.3 : 1);
/** Beyond these, a goal is out of reach for almost anyone at that level. */
const OUT_OF_REACH = { beginner: 44, intermediate: 66, advanced: 80 };

/** Whether the race and its goal are within reach of this plan. */
export function raceOutlook(plan: Plan, { running, today, units, memory }: Brief): string {
  const { race } = plan;
  if (!race) return '';
  const { distanceM, goalSec } = race;
  const weeks = daysBetween(today, race.date) / 7;
  const time =
    weeks < 2 ? pluralize(daysBetween(today, race.date), 'day') : pluralize(Math.round(weeks), 'week');
  const name = raceName(distanceM, units);
  const longest = Math.max(longestRunM(plan), running.longestM);
  const { leastLongM } = raceDemands(distanceM);
  const isTimeBound =
    memory.minutesPerSession !== undefined &&
    plan.sessions.some(
      ({ durationMin, type }) =>
        type === 'run' && durationMin >= (memory.weekendMinutes ?? memory.minutesPerSession ?? 0) - 2,
    );

  const distanceWarning =
    longest < leastLongM &&
    (isTimeBound
      ? `With the time you have, the longest run stops at ${roughDistance(longestRunM(plan), units)}, which makes running the whole ${name} unrealistic. One longer session a week would fix that.`
      : `Running a whole ${name} in ${time} is unrealistic from ${running.source === 'assumed' ? 'the start I assumed' : 'where you are'}: building safely only gets the longest run to ${roughDistance(longest, units)}. ${longest < leastLongM / 2 ? 'Please pick' : 'Plan on walking parts of it, or pick'} a shorter or later race.`);
  if (!goalSec) return sentences(distanceWarning);

  const goal = describeClock(goalSec);
  const needed = vdotOf(distanceM, goalSec);
  const pace = `${goal} means ${describePace((goalSec * 1_000) / distanceM, units)}`;
  if (running.vdot === undefined) {
    const isFar = needed > OUT_OF_REACH[memory.level] || (running.walks && weeks < 12 && needed > 36);
    return sentences(
      distanceWarning,
      isFar
        ? `${pace}, which is unrealistic in ${time} for almost anyone who isn't already close to it.`
        : `${pace}.`,
    );
  }
  const reachable = running.vdot + gainIn(weeks, running.vdot);
  const [best, now] = [raceSeconds(reachable, distanceM), raceSeconds(running.vdot, distanceM)];
  return sentences(
    distanceWarning,
    needed > reachable
      ? `${goal} is unrealistic in ${time}. Today you could run about ${describeClock(now)}, and ${describeClock(best)} would be an excellent result, so the paces are set for where you are.`
      : `${pace}. Today you could run about ${describeClock(now)}, so it is within reach${distanceM > 30_000 ? ' if the long runs go well' : ''}.`,
  );
}

/** A generous guess at any lift of someone who has not trained. */
const BEGINNERS_BEST_KG = 80;
/** The most that goes well in a week. */
const WEEKLY_KG = { bodyLoss: 1, bodyGain: 0.4, lift: 2.5 };

const TALL_ORDER = anyOf(
  '(?:(?:double|triple) my \\w+|6 pack|(?:get|be) (?:shredded|ripped|jacked))(?: \\w+){0,2} (?:in|within) (?:(?:a|\\d|1[0-2]) weeks?|(?:a|[12]) months?|\\d\\d? days)',
);

/** A warning where a weight to lose, gain or lift is out of reach in the time given. */
export function weightOutlook(
  { target, exercises, text }: Wishes,
  { lifts, weightUnit, stated }: Brief,
): string | undefined {
  if (!target)
    return TALL_ORDER.test(text)
      ? 'That goal is unrealistic in the time: a change like that takes many months, so this plan aims at steady progress.'
      : undefined;
  const [lift = exercises.lifts[0]?.name] = exercises.named;
  const last = lift === undefined ? undefined : lifts.get(exerciseKey(lift));
  const guessKg = stated.level === 'beginner' ? BEGINNERS_BEST_KG : undefined;
  const nowKg = last ? estimateOneRepMax(last.weightKg, Math.max(...last.reps)) : guessKg;
  const changeKg = target.change === 'reach' ? target.weightKg - (nowKg ?? Infinity) : target.weightKg;
  const isLift = lift !== undefined || /\b(?:bench|squat|deadlift|press)\b/.test(text);
  const weeklyKg =
    target.change === 'lose' ? WEEKLY_KG.bodyLoss : isLift ? WEEKLY_KG.lift : WEEKLY_KG.bodyGain;
  if (changeKg <= weeklyKg * Math.max(1, target.weeks)) return undefined;
  const rate = describeWeight(
    weightUnit === 'kg' ? weeklyKg : Math.round(weeklyKg * 2) * KILOGRAMS_PER.lb,
    weightUnit,
  );
  return `That goal is unrealistic in the time. About ${rate} a week is the most to hope for, and slower is usual, so this plan aims at steady progress.`;
}

/** A warning where a weekly distance cannot be reached in the weeks given. */
export function volumeOutlook(
  { goalWeeklyM, counts, span }: Wishes,
  { running, units }: Brief,
): string | undefined {
  const weeks = counts.weeks ?? (span && 1);
  if (!goalWeeklyM || !weeks) return undefined;
  const reachableM = running.weeklyM * WEEKLY_GROWTH ** weeks;
  return goalWeeklyM > reachableM * 1.2
    ? `${roughDistance(goalWeeklyM, units)} a week is unrealistic in ${pluralize(weeks, 'week')}. Adding a tenth each week gets to about ${roughDistance(reachableM, units)}.`
    : undefined;
}
