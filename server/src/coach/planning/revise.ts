import type { PlanSession } from '@athlete/core/api/coachPlan';
import { daysBetween, shiftDate, type LocalDate } from '@athlete/core/calendar';
import { nearDate, weekdayOn } from '../understanding/dates';
import type { Move } from '../understanding/placing';
import type { Brief } from './brief';
import { limitsOn } from './limits';
import type { Slot } from './outline';

const byDate = (one: { date: LocalDate }, other: { date: LocalDate }): number =>
  one.date.localeCompare(other.date);

/** The slots of existing sessions. Each is kept as it is unless `isStale` says so or its day's limits forbid it. */
export function slotsOf(
  sessions: PlanSession[],
  { today }: Brief,
  isStale: (date: LocalDate) => boolean,
): Slot[] {
  return sessions.map((session, index) => {
    const { date, type, title, focus, runKind, distanceM } = session;
    return {
      date,
      kind: title === 'Circuit' ? 'circuit' : type,
      turn: sessions.slice(0, index).filter((earlier) => earlier.title === title).length,
      stage: Math.floor((daysBetween(today, date) / 7) * 0.75),
      focus,
      runKind,
      distanceM,
      keep: isStale(date) ? undefined : session,
    };
  });
}

/** A session on a day off, or a key run on sore legs, goes to the next open day of its week if there is one. */
export function aroundDaysOff(slots: Slot[], { today, memory, openDays }: Brief): Slot[] {
  const taken = new Set(slots.map(({ date }) => date));
  const runsInWeek = slots.filter(({ kind, date }) => kind === 'run' && daysBetween(today, date) < 7).length;
  return slots
    .map((slot) => {
      const isKeyRun =
        slot.kind === 'run' && slot.keep !== undefined && (slot.runKind === 'long' || runsInWeek === 1);
      const isOff = (date: LocalDate): boolean => {
        const { rest, canRun } = limitsOn(date, memory);
        return rest || (isKeyRun && !canRun);
      };
      if (!isOff(slot.date)) return slot;
      const date = [1, 2, 3]
        .map((days) => shiftDate(slot.date, days))
        .find(
          (later) =>
            !taken.has(later) &&
            !isOff(later) &&
            openDays.includes(weekdayOn(later)) &&
            Math.floor(daysBetween(today, later) / 7) === Math.floor(daysBetween(today, slot.date) / 7) &&
            later < (memory.race?.date ?? '9999'),
        );
      if (!date) return slot;
      taken.add(date);
      return { ...slot, date, keep: slot.keep && { ...slot.keep, date } };
    })
    .sort(byDate);
}

/** The two dates that a move exchanges, or undefined where the plan has nothing to move. */
export function datesOfMove(
  { from, to }: Move,
  sessions: PlanSession[],
  today: LocalDate,
): [LocalDate, LocalDate] | undefined {
  const isDay = /day$|^tomorrow$/.test(from);
  const stem = from.replace(/s$/, '').replace('lower', 'leg');
  const source = isDay
    ? nearDate(from, today)
    : sessions.find(({ title }) => /^(?:it|that)$/.test(from) || title.toLowerCase().includes(stem))?.date;
  const target = nearDate(to, today);
  return source && sessions.some(({ date }) => date === source || date === target)
    ? [source, target]
    : undefined;
}

/** Exchanges two days, and the same two weekdays of later weeks if `everyWeek`. */
export function exchangeDays(
  sessions: PlanSession[],
  [one, other]: [LocalDate, LocalDate],
  everyWeek: boolean,
  raceDate?: LocalDate,
): PlanSession[] {
  const isOn = (date: LocalDate, first: LocalDate): boolean =>
    date === first || (everyWeek && date > first && daysBetween(first, date) % 7 === 0);
  const apart = daysBetween(one, other);
  return sessions
    .map((session) => {
      const shift = isOn(session.date, one) ? apart : isOn(session.date, other) ? -apart : 0;
      return { ...session, date: shiftDate(session.date, shift) };
    })
    .filter(({ date }) => !raceDate || date < raceDate)
    .sort(byDate);
}
