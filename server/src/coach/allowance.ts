import type { CoachAllowance } from '@athlete/core/api/coach';
import { DAILY_COACH_REQUESTS, LIMIT_NOTICE } from '@athlete/core/coach/notices';
import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { toInstant } from '../db/instants';
import { overLimit } from '../http/errors';

export interface Usage {
  used: number;
  resetsAt: number;
}

/** Without this, moving one time zone west after every reset would bring a midnight each hour. */
const SHORTEST_DAY_MS = 12 * 3_600_000;

/** A day's end is fixed by its first request, so a new time zone counts only after the next reset. */
export function usageAt(now: number, stored: Usage, timeZone: string): Usage {
  if (now < stored.resetsAt) return { used: stored.used, resetsAt: stored.resetsAt };
  const withinDay = Math.max(now, stored.resetsAt + SHORTEST_DAY_MS);
  return { used: 0, resetsAt: endOfDay(withinDay, { in: tz(timeZone) }).getTime() + 1 };
}

export function toAllowance({ used, resetsAt }: Usage): CoachAllowance {
  return { remaining: DAILY_COACH_REQUESTS - used, resetsAt: toInstant(resetsAt) };
}

export function requireAllowance({ used, resetsAt }: Usage, now: number): void {
  if (used >= DAILY_COACH_REQUESTS) throw overLimit(LIMIT_NOTICE, resetsAt - now, 'coach_limit');
}
