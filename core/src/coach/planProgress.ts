import type { Plan, PlanSession } from '../api/coachPlan';
import type { WorkoutType } from '../api/workouts';
import { daysBetween, shiftDate, type LocalDate } from '../calendar';

/** A logged workout or run, as far as a plan cares. */
export interface LoggedSession {
  id: string;
  date: LocalDate;
  type: WorkoutType | 'run';
  title?: string;
}

export type SessionStatus = 'done' | 'missed' | 'today' | 'upcoming';

export interface TrackedSession {
  session: PlanSession;
  status: SessionStatus;
  doneBy?: LoggedSession;
}

const COUNTS_AS: Record<PlanSession['type'], readonly LoggedSession['type'][]> = {
  run: ['run'],
  strength: ['strength'],
  cardio: ['cardio', 'sport', 'run'],
  mobility: ['mobility'],
};

const MOVED_BY_AT_MOST_DAYS = 6;

/**
 * Marks each session from the log. An entry of the right kind on its day completes it, and so does one that
 * bears its title on a nearby day. Each entry completes one session at most.
 */
export function trackPlan(plan: Plan, log: readonly LoggedSession[], today: LocalDate): TrackedSession[] {
  const lastChance = shiftDate(lastDayOf(plan), MOVED_BY_AT_MOST_DAYS);
  const unclaimed = new Set(log.filter(({ date }) => date >= plan.startDate && date <= lastChance));
  const doneBy = new Map<PlanSession, LoggedSession>();
  const claim = (matches: (session: PlanSession, entry: LoggedSession) => boolean): void => {
    for (const session of plan.sessions.filter((planned) => !doneBy.has(planned))) {
      const entry = [...unclaimed].find((logged) => matches(session, logged));
      if (!entry) continue;
      doneBy.set(session, entry);
      unclaimed.delete(entry);
    }
  };

  claim((session, entry) => entry.title === session.title && entry.date === session.date);
  claim(
    (session, entry) =>
      entry.title === session.title &&
      Math.abs(daysBetween(session.date, entry.date)) <= MOVED_BY_AT_MOST_DAYS,
  );
  // Someone who asks for one workout after training that morning wants another, not a tick.
  if (plan.sessions.length > 1) {
    claim((session, entry) => entry.date === session.date && COUNTS_AS[session.type].includes(entry.type));
  }

  return plan.sessions.map((session) => {
    const entry = doneBy.get(session);
    if (entry) return { session, status: 'done', doneBy: entry };
    if (session.date === today) return { session, status: 'today' };
    return { session, status: session.date < today ? 'missed' : 'upcoming' };
  });
}

export function datesWithStatus(sessions: readonly TrackedSession[], status: SessionStatus): LocalDate[] {
  return sessions.filter((tracked) => tracked.status === status).map(({ session }) => session.date);
}

/** 0 for the seven days from the plan's start. */
export function weekIndexOf(plan: Plan, date: LocalDate): number {
  return Math.floor(daysBetween(plan.startDate, date) / 7);
}

/** A single workout or a race ends its plan. Any other runs to the end of its last week. */
export function lastDayOf(plan: Plan): LocalDate {
  const lastSession = plan.sessions.at(-1)?.date ?? plan.startDate;
  if (plan.race) return plan.race.date;
  if (plan.sessions.length === 1) return lastSession;
  return shiftDate(plan.startDate, weekIndexOf(plan, lastSession) * 7 + 6);
}

/** Of notes listed newest first, the one being followed: the newest whose plan covers today. */
export function followedNote<Note extends { plan?: Plan }>(
  notes: readonly Note[],
  today: LocalDate,
): Note | undefined {
  return notes.find(({ plan }) => plan && plan.startDate <= today && today <= lastDayOf(plan));
}
