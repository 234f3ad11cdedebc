import type { RunEntry } from '@athlete/core/api/training';
import { describeDate } from '@athlete/core/calendar';
import type { RaceStanding } from '@athlete/core/track/race';
import { describeClock, describeDistance, type DistanceUnit } from '@athlete/core/units';

/** "5.00 km on 4 Jan", or the run's own title. */
export function nameRun(run: RunEntry, unit: DistanceUnit): string {
  return `${run.title || describeDistance(run.distanceM, unit)} on ${describeDate(run.date, 'dayMonth')}`;
}

/** "10 s ahead", "1:05 behind" or "Level". */
export function describeMargin({ secondsAhead }: RaceStanding): string {
  const seconds = Math.round(Math.abs(secondsAhead));
  if (seconds === 0) return 'Level';
  return `${seconds < 60 ? `${seconds} s` : describeClock(seconds)} ${secondsAhead > 0 ? 'ahead' : 'behind'}`;
}
