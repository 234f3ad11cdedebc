import { WEEKDAYS, type Focus, type Weekday } from '@athlete/core/api/coachPlan';
import { weekdayOf } from '@athlete/core/calendar';
import type { Brief } from './brief';
import { affectsRunning, limitsOn } from './limits';

export type Role = 'long' | 'quality' | 'easy' | 'lift' | 'cardio' | 'mobility';

/** What each training day of the week is for, by its index from Monday. */
export type WeekShape = Map<number, Role>;

const MOST_LIFTING_DAYS = 6;

function subsets(items: number[], size: number): number[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    subsets(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

function best<Option>(options: Option[], score: (option: Option) => number): Option | undefined {
  return options.map((option) => ({ option, score: score(option) })).sort((a, b) => b.score - a.score)[0]
    ?.option;
}

const dayAfter = (day: number): number => (day + 1) % 7;
const gap = (one: number, other: number): number => Math.min((one - other + 7) % 7, (other - one + 7) % 7);

/** Grows with each pair, and more with each run of three, days in a row. */
function crowding(days: number[]): number {
  const pairs = days.filter((day) => days.includes(dayAfter(day)));
  return pairs.length + pairs.filter((day) => pairs.includes(dayAfter(day))).length;
}

const longestGap = (days: number[]): number =>
  Math.max(...days.map((day, index) => (days[index + 1] ?? (days[0] ?? 0) + 7) - day));

/** How many of the week's days are for running, or for other cardio where running is ruled out. */
function enduranceDays({ memory, running, logs }: Brief): number {
  const { activity, daysPerWeek: days, runsPerWeek, runDays, race, goal } = memory;
  if (activity === 'run' || activity === 'cardio') return days;
  if (activity !== 'both') return 0;
  const logged = logs.workouts.length > 0 && running.source === 'logs' ? running.runsPerWeek : undefined;
  const share =
    race || goal === 'running' ? Math.max(Math.ceil(days * 0.6), Math.min(3, days)) : Math.floor(days / 2);
  const wanted = runsPerWeek ?? (runDays?.length || Math.max(logged ?? 0, share));
  return Math.min(wanted, race && days <= 3 && !runsPerWeek ? days : days - 1);
}

function hardRuns({ memory, running, stated }: Brief, runs: number): number {
  const effort = memory.effort ?? 0;
  if (running.walks || affectsRunning(memory.spare) || effort < 0) return 0;
  const isNew =
    memory.level === 'beginner' || (running.source === 'assumed' && !stated.level && !memory.race);
  if (isNew) return effort > 0 && runs >= 2 ? 1 : 0;
  if (runs >= 6 || (runs >= 4 && effort > 0) || (runs === 5 && memory.level === 'advanced')) return 2;
  return runs >= 3 || (runs === 2 && (effort > 0 || memory.race?.goalSec)) ? 1 : 0;
}

/** Spreads the sessions out, starts today if it can, and keeps to the days of the plan before. */
export function shapeWeek(brief: Brief, usedBefore: Weekday[]): WeekShape {
  const { memory, openDays, today, stated } = brief;
  const indexOf = (day: Weekday): number => WEEKDAYS.indexOf(day);
  const endurance = enduranceDays(brief);
  const choseRunning =
    stated.activity === 'run' || memory.race !== undefined || stated.runsPerWeek !== undefined;
  const prefersOtherCardio = memory.include?.some((term) =>
    /walk$|cycling|swimming|rowing|elliptical/.test(term),
  );
  const runs =
    memory.activity !== 'cardio' &&
    limitsOn(today, { ...memory, temporary: [] }).canRun &&
    (choseRunning || !(prefersOtherCardio || affectsRunning(memory.spare) || memory.avoid?.includes('jump')));
  const longDay = memory.longRunDay && indexOf(memory.longRunDay);
  const pinned = (memory.runDays ?? []).map(indexOf);
  const pinnedLifts = (memory.liftDays ?? []).map(indexOf);
  const hasLongRun = runs && endurance >= 2;

  const days =
    best(subsets(openDays.map(indexOf), memory.daysPerWeek), (option) => {
      const has = (day: number | undefined): number => (day !== undefined && option.includes(day) ? 1 : 0);
      const kept = usedBefore.filter((day) => has(indexOf(day))).length;
      const long = hasLongRun ? Math.max(has(5), has(6)) * 6 : 0;
      return (
        20 * (has(longDay) + [...pinned, ...pinnedLifts].filter(has).length) +
        long +
        1.5 * kept +
        5 * has(weekdayOf(today)) -
        2 * crowding(option) -
        0.4 * longestGap(option) -
        0.1 * has(6)
      );
    }) ?? [];

  const longOf = (option: number[]): number | undefined =>
    longDay !== undefined && option.includes(longDay) ? longDay : option.at(-1);
  const enduring =
    best(subsets(days, endurance), (option) => {
      const lifting = days.filter((day) => !option.includes(day));
      const long = longOf(option) ?? 0;
      const placed =
        (long === longDay ? 20 : 0) +
        (hasLongRun && long >= 5 ? 6 : 0) +
        20 * pinned.filter((day) => option.includes(day)).length +
        20 * pinnedLifts.filter((day) => lifting.includes(day)).length;
      return (
        placed -
        2 * crowding(lifting) -
        crowding(option) -
        (lifting.some((day) => dayAfter(day) === long) ? 2.5 : 0)
      );
    }) ?? [];

  const shape: WeekShape = new Map(
    days.map((day) => [day, memory.activity === 'mobility' ? 'mobility' : 'lift']),
  );
  for (const day of enduring) shape.set(day, runs ? 'easy' : 'cardio');
  const lifting = days.filter((day) => shape.get(day) === 'lift');
  const mostLifting = memory.level === 'beginner' && !memory.split ? 4 : MOST_LIFTING_DAYS;
  const recovery = best(
    subsets(lifting, Math.max(0, lifting.length - mostLifting)),
    (option) =>
      -crowding(lifting.filter((day) => !option.includes(day))) -
      (option.includes(weekdayOf(today)) ? 0.5 : 0),
  );
  for (const day of recovery ?? []) shape.set(day, 'mobility');

  const long = longOf(enduring);
  if (!hasLongRun || long === undefined) return shape;
  shape.set(long, 'long');
  const hard = best(
    subsets(
      enduring.filter((day) => day !== long),
      hardRuns(brief, endurance),
    ),
    (option) => {
      const keyDays = [...option, long];
      const afterLifting = option.filter((day) => shape.get((day + 6) % 7) === 'lift').length;
      // Lifting before a key run is upper body, and a runner's legs need one session at least.
      const leavesLegsOut = lifting.length > 0 && lifting.every((day) => keyDays.includes(dayAfter(day)));
      return (
        Math.min(
          ...keyDays.flatMap((one, index) => keyDays.slice(index + 1).map((other) => gap(one, other))),
          3,
        ) -
        afterLifting / 2 -
        (leavesLegsOut ? 1.25 : 0)
      );
    },
  );
  for (const day of hard ?? []) shape.set(day, 'quality');
  return shape;
}

const ROTATIONS: Record<NonNullable<Brief['memory']['split']>, Focus[]> = {
  full_body: ['full'],
  five_by_five: ['full'],
  upper_lower: ['upper', 'legs'],
  push_pull_legs: ['push', 'pull', 'legs'],
  body_part: ['chest', 'back', 'legs', 'shoulders', 'arms', 'core'],
};

/** The focus of each lifting day in turn. */
export function liftRotation({ memory }: Brief, shape: WeekShape): Focus[] {
  const days = [...shape].filter(([, role]) => role === 'lift').map(([day]) => day);
  // A split by body part that names its parts trains only those.
  if (memory.split === 'body_part' && memory.emphasis?.length) return memory.emphasis;
  if (memory.split) return ROTATIONS[memory.split];
  if (days.length >= 5 && memory.equipment.length > 0) {
    return days.length === 6 ? ROTATIONS.push_pull_legs : ['upper', 'legs', 'push', 'pull', 'legs'];
  }
  if (days.length === 3 && crowding(days) > 0)
    return crowding(days) > 1 ? ['upper', 'legs', 'upper'] : ROTATIONS.full_body;
  return days.length >= 4 || crowding(days) > 0 ? ROTATIONS.upper_lower : ROTATIONS.full_body;
}
