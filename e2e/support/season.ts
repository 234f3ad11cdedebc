import { shiftDate } from '@athlete/core/calendar';
import { randomUUID } from 'node:crypto';
import { leg, runAlong, type Course } from '../../core/test/traces';
import type { TestAthlete } from './athletes';

/** The day of `simulateGps`'s clock, a Tuesday. The season ends the day before. */
const TODAY = '2026-03-10';
const DAY_MS = 86_400_000;
const WEEKS = 12;

const LAP_STEPS = 5_200;

/** A winding lap of about 5 km. The pace rises and falls with the bends. */
export const lakeLoop: Course = (step) => {
  const angle = (2 * Math.PI * step) / LAP_STEPS;
  const reach = 1 + 0.2 * Math.sin(3 * angle) + 0.09 * Math.cos(7 * angle);
  return [830 * reach * Math.cos(angle), 520 * reach * Math.sin(angle)];
};

const lift = (name: string, reps: number, weightKg: number) => ({
  name,
  sets: Array.from({ length: 3 }, () => ({ reps, weightKg })),
});

function workoutsOf(week: number) {
  const gain = 2.5 * Math.floor(week / 2);
  const push = [lift('Bench Press', 8, 60 + gain), lift('Overhead Press', 8, 30 + gain)];
  const legs = [lift('Squat', 5, 80 + 2 * gain), lift('Romanian Deadlift', 8, 70 + gain)];
  return [
    { day: 6, title: 'Push day', durationMin: 52, exercises: push },
    { day: 3, title: 'Leg day', durationMin: 58, exercises: legs },
  ].slice(0, week % 5 === 2 ? 1 : 2);
}

/** Saves twelve weeks of lifting and running. The last run has a route, and its id is returned. */
export async function logSeason(athlete: TestAthlete): Promise<string> {
  for (let week = 0; week < WEEKS; week++) {
    const dateOf = (day: number) => shiftDate(TODAY, 7 * (week - WEEKS) + day);
    for (const { day, ...workout } of workoutsOf(week)) {
      await athlete.call('PUT', `/workouts/${randomUUID()}`, {
        ...workout,
        date: dateOf(day),
        type: 'strength',
      });
    }
    for (const day of week % 3 === 0 ? [4] : [1, 4]) {
      const distanceM = 5_000 + day * 100 * week;
      const movingSec = Math.round((distanceM / 1_000) * (340 - 3 * week));
      const startMs = Date.parse(`${dateOf(day)}T07:00:00Z`);
      await athlete.call('PUT', `/runs/${randomUUID()}`, {
        date: dateOf(day),
        startedAt: new Date(startMs).toISOString(),
        endedAt: new Date(startMs + movingSec * 1_000).toISOString(),
        source: 'manual',
        distanceM,
        movingSec,
      });
    }
  }

  const runId = randomUUID();
  const date = shiftDate(TODAY, -2);
  const route = leg({ metres: LAP_STEPS, seconds: 1_530, course: lakeLoop }).map((fix) => ({
    ...fix,
    t: fix.t - 2 * DAY_MS,
  }));
  await athlete.call('PUT', `/runs/${runId}`, {
    ...runAlong(route),
    date,
    startedAt: `${date}T07:00:00Z`,
    title: 'Lake loop',
  });
  return runId;
}
