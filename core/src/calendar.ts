import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A day on the athlete's own calendar, as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

// Arithmetic runs on UTC midnights, where no clock change can lengthen or skip a day.
const dayNumber = (date: LocalDate): number => Date.parse(date) / DAY_MS;

/** The date of `instant` on this device's clock. */
export function localDateOf(instant: Date | number): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return new Date((dayNumber(date) + days) * DAY_MS).toISOString().slice(0, -'T00:00:00.000Z'.length);
}

export function isLocalDate(text: string): boolean {
  return Number.isInteger(dayNumber(text)) && shiftDate(text, 0) === text;
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** An ISO week is keyed by its Monday. */
export function mondayOf(date: LocalDate): LocalDate {
  return shiftDate(date, -weekdayOf(date));
}

/** Counts ISO weeks from one fixed Monday, so that neighbouring weeks differ by one across any new year. */
export function weekIndexOf(date: LocalDate): number {
  return Math.floor((dayNumber(date) + 3) / 7);
}

const DATE_STYLES = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekday: 'EEE d MMM',
  full: 'EEE d MMM yyyy',
  month: 'MMMM yyyy',
  monthYear: 'MMM yyyy',
} as const;

export function describeDate(date: LocalDate, style: keyof typeof DATE_STYLES): string {
  return format(parseISO(date), DATE_STYLES[style]);
}

/** "Today", "Yesterday", "Tomorrow", or the date, with its year when that is not this one. */
export function describeDay(date: LocalDate, today: LocalDate): string {
  const nearby = ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, date) + 1];
  return nearby ?? describeDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
}
