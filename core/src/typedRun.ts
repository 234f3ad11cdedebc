import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { MAX_RUN } from './api/runConstants';
import { runContentSchema, type RunContent } from './api/runs';
import type { RunEntry } from './api/training';
import { localDateOf } from './calendar';
import { MAX_SPEED_M_PER_SEC } from './track/fixGate';
import { readClock, readDecimal, type Reading } from './typedNumbers';
import { distanceFigure, describeClock, describeDistance, METRES_PER, type DistanceUnit } from './units';

const HOUR_MS = 3_600_000;

/** A typed distance in metres. `movingSec`, where it is known, catches metres typed as kilometres and the like. */
export function readRunDistance(typed: string, unit: DistanceUnit, movingSec?: number): Reading {
  const { value } = readDecimal(typed);
  if (value === undefined && typed.includes(',')) return readDecimal(typed);
  if (!value) return { problem: `Enter the distance in ${unit}, such as 5.2.` };
  const metres = value * METRES_PER[unit];
  if (movingSec !== undefined && metres > movingSec * MAX_SPEED_M_PER_SEC) {
    return {
      problem: `Nobody runs ${describeDistance(metres, unit)} in ${describeClock(movingSec)}. Check both figures.`,
    };
  }
  return metres > MAX_RUN.distanceM ? { problem: 'That is too far for one run.' } : { value: metres };
}

function readRunTime(typed: string): Reading {
  const time = readClock(typed, 'minutes');
  if (time.value === 0) return { problem: 'Enter a time above zero.' };
  return (time.value ?? 0) > MAX_RUN.movingSec ? { problem: 'That is too long for one run.' } : time;
}

export const runWordsSchema = runContentSchema.pick({ title: true, notes: true });

const typedRunFields = runWordsSchema.extend({
  date: runContentSchema.shape.date,
  distance: z.string(),
  time: z.string(),
});
export type TypedRun = z.infer<typeof typedRunFields>;

export function typedFrom(run: RunEntry, unit: DistanceUnit): TypedRun {
  const { date, title = '', notes = '' } = run;
  return {
    date,
    title,
    notes,
    distance: distanceFigure(run.distanceM, unit),
    time: describeClock(run.movingSec),
  };
}

/** A typed run has no time of day: it is taken to have just ended, or on another day to have begun at noon. */
function assumedStartMs(date: string, movingSec: number, nowMs: number): number {
  const midnightMs = parseISO(date).getTime();
  return date === localDateOf(nowMs)
    ? Math.max(midnightMs, nowMs - movingSec * 1_000)
    : midnightMs + 12 * HOUR_MS;
}

/** Turns the run form into a run to save. A figure of `before` that was not retyped keeps its full precision. */
export function typedRunSchema(
  unit: DistanceUnit,
  now: () => number,
  before?: RunEntry,
): z.ZodType<RunContent & { distanceM: number; movingSec: number }, TypedRun> {
  return typedRunFields.transform(({ date, title, notes, ...typed }, context) => {
    const shown = before && typedFrom(before, unit);
    const time: Reading =
      before && typed.time === shown?.time ? { value: before.movingSec } : readRunTime(typed.time);
    const distance: Reading =
      before && typed.distance === shown?.distance
        ? { value: before.distanceM }
        : readRunDistance(typed.distance, unit, time.value);
    const isAhead = date !== before?.date && date > localDateOf(now());
    const problems = {
      distance: distance.problem,
      time: time.problem,
      date: isAhead && 'That day has not come yet.',
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
    if (time.value === undefined || distance.value === undefined) return z.NEVER;

    const startMs =
      date === before?.date ? Date.parse(before.startedAt) : assumedStartMs(date, time.value, now());
    const keepsTimes =
      before && (before.hasRoute || (date === before.date && time.value === before.movingSec));
    return {
      source: before?.source ?? 'manual',
      date,
      startedAt: keepsTimes ? before.startedAt : new Date(startMs).toISOString(),
      endedAt: keepsTimes ? before.endedAt : new Date(startMs + time.value * 1_000).toISOString(),
      title: title || undefined,
      notes: notes || undefined,
      distanceM: distance.value,
      movingSec: time.value,
    };
  });
}
