import { describeClock } from '@athlete/core/units';
import type { Rest } from '@athlete/core/workouts/draft';
import { useNow } from '@/hooks/clock';

// Each is text that ticks by itself inside any Text, so nothing around it is redrawn.

export function Elapsed({ since }: { since: number }): string {
  return describeClock(Math.max(0, (useNow() - since) / 1_000));
}

export function useRestLeftMs({ startedAt, endsAt }: Rest): number {
  return Math.max(0, endsAt - Math.max(useNow(), startedAt));
}

export function RestLeft({ rest }: { rest: Rest }): string {
  return describeClock(useRestLeftMs(rest) / 1_000);
}
