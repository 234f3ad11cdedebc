import { WEEKDAYS, type Weekday } from '@athlete/core/api/coachPlan';
import { shiftDate, weekdayOf, type LocalDate } from '@athlete/core/calendar';
import { NUMBER } from './wording';

export const weekdayOn = (date: LocalDate): Weekday => WEEKDAYS[weekdayOf(date)] ?? 'mon';

/** "monday" as the API spells it. */
export const weekdayNamed = (name: string): Weekday => WEEKDAYS.find((day) => name.startsWith(day)) ?? 'mon';

/** The first such weekday, counting from today itself. */
export function comingDate(day: Weekday, today: LocalDate): LocalDate {
  return shiftDate(today, (WEEKDAYS.indexOf(day) - weekdayOf(today) + 7) % 7);
}

/** The date meant by "today", "tomorrow" or a weekday's name. */
export function nearDate(word: string, today: LocalDate): LocalDate {
  if (word === 'today') return today;
  return word === 'tomorrow' ? shiftDate(today, 1) : comingDate(weekdayNamed(word), today);
}

export const PERIOD = `(${NUMBER}|an?)(?:(?:-| to | or )\\d+)? (?:more |whole |full )?(day|week|month|year)s?`;
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30.4, year: 365 };

/** The days in a match of `PERIOD`. */
export function daysIn([count, unit = 'day']: (string | undefined)[]): number {
  return Math.min(3_650, Math.round((Number(count) || 1) * (DAYS_IN[unit] ?? 1)));
}
