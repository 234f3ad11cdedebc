import type { Fix, Pause } from '../src/api/runs';
import { METRES_PER_DEGREE, longitudeNear, type Position } from '../src/track/geo';

export const START_MS = Date.parse('2026-03-10T07:00:00Z');
const HOME = { lat: 47.37, lng: 8.54 };

/** Metres east and north after `metres` along a course. */
export type Course = (metres: number) => [number, number];

const dueNorth: Course = (metres) => [0, metres];
export const dueEast: Course = (metres) => [metres, 0];

/** A standard 400 m track. */
export const laps: Course = (metres) => {
  const radius = 36.5;
  const straight = 200 - Math.PI * radius;
  const side = metres % 400 < 200 ? 1 : -1;
  const along = metres % 200;
  const angle = Math.max(0, along - straight) / radius;
  return [
    side * (Math.min(along, straight) - straight / 2 + radius * Math.sin(angle)),
    -side * radius * Math.cos(angle),
  ];
};

/** A right angle every 100 m. */
export const staircase: Course = (metres) => {
  const steps = Math.floor(metres / 200) * 100;
  return [steps + Math.min(metres % 200, 100), steps + Math.max(0, (metres % 200) - 100)];
};

export function fixAt(second: number, [east, north]: [number, number], home: Position = HOME): Fix {
  const lng = home.lng + east / METRES_PER_DEGREE / Math.cos((home.lat * Math.PI) / 180);
  return {
    lat: home.lat + north / METRES_PER_DEGREE,
    lng: longitudeNear(lng, 0),
    t: START_MS + second * 1_000,
    acc: 5,
  };
}

interface Leg {
  metres: number;
  seconds: number;
  fromM?: number;
  fromSec?: number;
  course?: Course;
  home?: Position;
}

/** Noise-free fixes, one a second, at an even pace. Both ends are included. */
export function leg({ metres, seconds, fromM = 0, fromSec = 0, course = dueNorth, home }: Leg): Fix[] {
  return Array.from({ length: seconds + 1 }, (_, second) =>
    fixAt(fromSec + second, course(fromM + (metres * second) / seconds), home),
  );
}

export function pauseBetween(fromSec: number, toSec: number): Pause {
  return { from: START_MS + fromSec * 1_000, to: START_MS + toSec * 1_000 };
}

/** A run from the first second to the last fix. */
export function runAlong(route: Fix[], pauses: Pause[] = []) {
  return {
    date: '2026-03-10',
    source: 'gps' as const,
    startedAt: new Date(START_MS).toISOString(),
    endedAt: new Date(route.at(-1)!.t).toISOString(),
    route,
    pauses,
  };
}

/** A repeatable stream of numbers from -1 to 1. */
export function seededNoise(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 1_073_741_823.5 - 1;
  };
}
