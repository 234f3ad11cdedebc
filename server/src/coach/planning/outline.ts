import type { Focus, PlanSession, RunKind, Weekday } from '@athlete/core/api/coachPlan';
import { daysBetween, shiftDate, weekdayOf, type LocalDate } from '@athlete/core/calendar';
import type { Brief } from './brief';
import { liftRotation, shapeWeek, type Role } from './week';

/** A session as intended, before the limits of its day have had their say. */
export interface Slot {
  date: LocalDate;
  kind: 'run' | 'strength' | 'cardio' | 'circuit' | 'mobility';
  /** Counts the sessions of this kind before it, so that they take turns. */
  turn: number;
  /** Weeks of building so far. */
  stage: number;
  /** An easier week, or the taper. */
  easing?: boolean;
  focus?: Focus[];
  runKind?: RunKind;
  distanceM?: number;
  /** A session of the plan before, which stays as it is if it still can. */
  keep?: PlanSession;
}

/** The longest run and the week that a race asks for, by its distance. */
export function raceDemands(distanceM: number): {
  longM: number;
  leastLongM: number;
  weeklyM: number;
  usualWeeks: number;
} {
  if (distanceM > 30_000) return { longM: 32_000, leastLongM: 24_000, weeklyM: 62_000, usualWeeks: 16 };
  if (distanceM > 14_000)
    return { longM: 19_000, leastLongM: distanceM * 0.62, weeklyM: 42_000, usualWeeks: 12 };
  if (distanceM > 7_000)
    return { longM: 13_000, leastLongM: distanceM * 0.65, weeklyM: 33_000, usualWeeks: 10 };
  return { longM: 9_000, leastLongM: distanceM * 0.62, weeklyM: 25_000, usualWeeks: 8 };
}

export const WEEKLY_GROWTH = 1.1;
const EASIER_WEEK = 0.75;
/** Race week also goes without its long run, which brings it under half. */
const TAPER = 0.57;
/** The long run's usual share of the week, by runs a week. */
const LONG_SHARE = [1, 1, 0.58, 0.45, 0.38, 0.33, 0.3, 0.28];

export function taperDays({ memory: { race }, today, running }: Brief): number {
  if (!race) return 0;
  return race.distanceM < 14_000 && (running.walks || daysBetween(today, race.date) < 35) ? 7 : 14;
}

/** From `start`, evenly towards `peak`, by at most 10% a step. */
function grown(start: number, peak: number, step: number, steps: number): number {
  if (peak <= start) return start;
  return Math.min(peak, start * Math.min(WEEKLY_GROWTH, (peak / start) ** (1 / Math.max(1, steps))) ** step);
}

function runDistances(
  brief: Brief,
  runs: number,
  stage: number,
  stages: number,
): Record<'long' | 'other', number> {
  const { memory, running, afterBreak } = brief;
  const scale = (afterBreak ? 0.7 : 1) * (1 + 0.1 * (memory.effort ?? 0));
  const share = LONG_SHARE[runs] ?? 1;
  const usualWeekM =
    running.source === 'assumed' ? Math.max(running.weeklyM, running.longestM / share) : running.weeklyM;
  const weeklyStart = usualWeekM * scale * (running.source === 'logs' ? 1.03 : 1);
  const longStart = Math.min(
    running.longestM * Math.min(scale, 1.1) * (memory.race ? 1.05 : 1),
    Math.max(weeklyStart * (share + 0.12), 2_000),
  );

  const demands = memory.race && raceDemands(memory.race.distanceM);
  const isNew = running.walks || memory.level === 'beginner';
  const longPeak = demands
    ? isNew
      ? Math.min(demands.longM * 0.95, (memory.race?.distanceM ?? 0) * 0.92)
      : demands.longM
    : Math.min(longStart * 1.07 ** stages, Math.max(longStart, 16_000));
  const weeklyPeak = demands
    ? Math.min(Math.max(demands.weeklyM * (isNew ? 0.8 : 1), longPeak / (share + 0.1)), longPeak / share)
    : weeklyStart * 1.06 ** Math.min(stages, 8);

  const long = grown(longStart, longPeak, stage, stages);
  const weekly = grown(weeklyStart, Math.max(weeklyPeak, weeklyStart * (demands ? 1.15 : 1)), stage, stages);
  if (runs === 1) return { long, other: long };
  // Runs may be shorter than usual where that keeps a known week from jumping.
  const worthwhileM = running.walks ? 4_000 : running.source === 'assumed' ? 3_000 : 1_800;
  const shortest = Math.min(long * 0.85, Math.max(worthwhileM, long * 0.3));
  return {
    long,
    other: Math.max(
      shortest,
      Math.min((weekly - long) / (runs - 1), long * (long < 5_000 ? 0.9 : 0.8), 16_000),
    ),
  };
}

/** Every session from today to `lastDate`: three weeks build, the fourth is easier, and a race has its taper. */
export function outlinePlan(brief: Brief, lastDate: LocalDate, usedBefore: Weekday[]): Slot[] {
  const { today, memory } = brief;
  const shape = shapeWeek(brief, usedBefore);
  const rotation = liftRotation(brief, shape);
  const isRun = (role?: Role): boolean => role === 'long' || role === 'quality' || role === 'easy';
  const runs = [...shape.values()].filter(isRun).length;

  const length = daysBetween(today, lastDate) + 1;
  // A week builds if its long run comes before the taper, so the last of those runs is the peak.
  const longDay = [...shape].find(([, role]) => role === 'long')?.[0];
  const daysToLongRun = longDay === undefined ? 3 : (longDay - weekdayOf(today) + 7) % 7;
  const buildWeeks = Math.max(1, Math.ceil((length - taperDays(brief) - daysToLongRun) / 7));
  const isEasier = (week: number): boolean => week % 4 === 3 && (memory.race ? week < buildWeeks - 1 : true);
  const stageOf = (week: number): number =>
    Array.from({ length: Math.min(week, buildWeeks - 1) }).filter((_, earlier) => !isEasier(earlier + 1))
      .length;

  const turns = new Map<Role, number>();
  const slots: Slot[] = [];
  for (let day = 0; day < length; day++) {
    const date = shiftDate(today, day);
    const role = shape.get(weekdayOf(date));
    if (!role) continue;
    const week = Math.floor(day / 7);
    const turn = turns.get(role) ?? 0;
    turns.set(role, turn + 1);
    const daysToRace = memory.race ? daysBetween(date, memory.race.date) : Infinity;
    const tapering = daysToRace <= taperDays(brief);
    const slot = { date, turn, stage: stageOf(week), easing: tapering || isEasier(week) };

    if (role === 'lift' && daysToRace > 3) {
      const focus = rotation[turn % rotation.length] ?? 'full';
      const next = shape.get(weekdayOf(shiftDate(date, 1)));
      const beforeKeyRun =
        (next === 'long' || next === 'quality') &&
        (focus === 'full' || focus === 'legs') &&
        !brief.running.walks;
      const repeats = rotation.filter((each) => each === focus).length;
      slots.push({
        ...slot,
        kind: 'strength',
        focus: [beforeKeyRun ? 'upper' : focus],
        turn: Math.floor((turn * repeats) / rotation.length),
      });
    } else if (isRun(role)) {
      const { long, other } = runDistances(brief, runs, slot.stage, stageOf(buildWeeks));
      const isLong = role === 'long' && daysToRace > 5;
      const usual = isLong ? long : other;
      const eased = Math.max(
        Math.min(usual * (tapering ? 0.62 : 0.8), 2_500),
        usual * (tapering ? TAPER : isEasier(week) ? EASIER_WEEK : 1),
      );
      const isHard =
        role === 'quality' &&
        daysToRace > 3 &&
        (tapering || !isEasier(week)) &&
        !(brief.afterBreak && week === 0);
      const runKind = isLong ? 'long' : isHard ? (turn % 2 === 0 ? 'tempo' : 'intervals') : 'easy';
      slots.push({
        ...slot,
        kind: 'run',
        runKind,
        distanceM: daysToRace === 1 ? Math.min(eased, 4_000) : eased,
      });
    } else {
      slots.push({
        ...slot,
        kind:
          role === 'cardio'
            ? memory.activity === 'cardio' && turn % 2 === 1
              ? 'circuit'
              : 'cardio'
            : 'mobility',
      });
    }
  }
  return slots;
}
