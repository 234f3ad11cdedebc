import { describeDate, localDateOf } from './calendar';

const MINUTES_PER = { hour: 60, day: 24 * 60, week: 7 * 24 * 60 };

/** How long ago something was posted: "now", "5 min", "3 h", "2 d", then its date. */
export function describeAge(instant: string, now: number): string {
  const then = Date.parse(instant);
  const minutes = Math.floor((now - then) / 60_000);
  if (minutes < 1) return 'now';
  if (minutes < MINUTES_PER.hour) return `${minutes} min`;
  if (minutes < MINUTES_PER.day) return `${Math.floor(minutes / MINUTES_PER.hour)} h`;
  if (minutes < MINUTES_PER.week) return `${Math.floor(minutes / MINUTES_PER.day)} d`;
  const date = localDateOf(then);
  const year = date.slice(0, 4);
  return describeDate(date, 'dayMonth') + (localDateOf(now).startsWith(year) ? '' : ` ${year}`);
}
