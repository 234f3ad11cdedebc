import type { Wishes } from '../understanding/understand';

// The kinds of thing that a message can hold.

const isSaid = (value: unknown): boolean =>
  Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false;

export const some = (...values: unknown[]): boolean => values.some(isSaid);
export const howMany = (...values: unknown[]): number => values.filter(isSaid).length;

/** Says something about more than one day. */
export function shapesAWeek({ counts, race, weekdays, facts, time }: Wishes): boolean {
  return some(
    counts.days,
    counts.runs,
    counts.lifts,
    counts.step,
    counts.scale,
    counts.weeks,
    counts.everyDay,
    race.distanceM,
    race.date,
    race.impossible,
    race.goalSec,
    race.shiftDays,
    race.cancelled,
    race.dropsGoal,
    race.isTooLong,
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
export function reportsChange({ condition, body }: Wishes): boolean {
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

export const changesPlan = (wishes: Wishes): boolean =>
  setsLimits(wishes) || shapesAWeek(wishes) || reportsChange(wishes);

export function describesTraining({
  facts,
  exercises,
  activities,
  body,
  runM,
  weekdays,
  target,
}: Wishes): boolean {
  return some(
    Object.keys(facts),
    exercises.include,
    exercises.lifts,
    activities.wanted,
    activities.runKind,
    body.focus,
    runM,
    weekdays.on,
    target,
  );
}
