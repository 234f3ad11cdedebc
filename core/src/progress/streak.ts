import { weekIndexOf, type LocalDate } from '../calendar';

/** Consecutive ISO weeks with a session, up to today. A week still in progress does not break the count. */
export function currentStreak(dates: readonly LocalDate[], today: LocalDate): number {
  const active = new Set(dates.map(weekIndexOf));
  const thisWeek = weekIndexOf(today);
  const last = active.has(thisWeek) ? thisWeek : thisWeek - 1;
  let weeks = 0;
  while (active.has(last - weeks)) weeks += 1;
  return weeks;
}

export function longestStreak(dates: readonly LocalDate[]): number {
  const active = new Set(dates.map(weekIndexOf));
  let longest = 0;
  for (const first of active) {
    if (active.has(first - 1)) continue;
    let weeks = 1;
    while (active.has(first + weeks)) weeks += 1;
    longest = Math.max(longest, weeks);
  }
  return longest;
}
