import { findExercise } from '../exercises/names';
import type { Rest } from './draft';

/** Seconds. 0 turns the timer off. */
export const REST_CHOICES = [0, 30, 60, 90, 120, 180, 300] as const;

/** Until the athlete chooses: longest after a heavy lift, none after cardio or a stretch. */
export function usualRestSec(name: string): number {
  const known = findExercise(name);
  if (known?.pattern === 'cardio' || known?.pattern === 'mobility') return 0;
  if (!known) return 90;
  return known.compound && known.measure === 'weight' ? 120 : 60;
}

/** A deadline and not a countdown, so that it runs on while the app is closed. */
export function restFrom(now: number, seconds: number): Rest | undefined {
  return seconds > 0 ? { startedAt: now, endsAt: now + seconds * 1_000 } : undefined;
}

export function shiftRest(rest: Rest, seconds: number, now: number): Rest | undefined {
  const endsAt = rest.endsAt + seconds * 1_000;
  return endsAt > now ? { ...rest, endsAt } : undefined;
}
