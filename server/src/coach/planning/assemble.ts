import type { PlanSession } from '@athlete/core/api/coachPlan';
import { daysBetween } from '@athlete/core/calendar';
import type { Brief } from './brief';
import { sessionFaults } from './checker';
import { longRunCap, type DatedRun } from './fitness';
import { limitsOn } from './limits';
import type { Slot } from './outline';
import { runSession } from './runSession';
import { strengthSession } from './strengthSession';
import { cardioSession, circuitSession, mobilitySession } from './timedSessions';

const STAND_IN_MINUTES = 30;

/** The session for a slot, or the nearest thing to it that the day's limits allow. */
function sessionFor(slot: Slot, runs: DatedRun[], brief: Brief, isSingle: boolean): PlanSession | undefined {
  const limits = limitsOn(slot.date, brief.memory);
  if (limits.rest) return undefined;
  if (slot.keep && sessionFaults(slot.keep, runs, brief).length === 0) return slot.keep;

  const short = { ...limits, minutes: Math.min(limits.minutes ?? Infinity, STAND_IN_MINUTES) };
  const stretch = (): PlanSession | undefined => mobilitySession(slot, limits, brief);
  const standIn = (): PlanSession | undefined =>
    cardioSession(slot, short, brief) ??
    strengthSession({ ...slot, focus: ['upper'] }, short, brief, false) ??
    stretch();
  switch (slot.kind) {
    case 'run':
      return limits.canRun ? runSession(slot, limits, longRunCap(slot.date, runs), brief) : standIn();
    case 'strength':
      return strengthSession(slot, limits, brief, isSingle) ?? standIn();
    case 'circuit':
      return circuitSession(slot, limits, brief) ?? standIn();
    case 'cardio':
      return cardioSession(slot, limits, brief) ?? circuitSession(slot, limits, brief) ?? standIn();
    case 'mobility':
      return stretch() ?? standIn();
  }
}

const repeatsYesterday = (session: PlanSession, previous: PlanSession): boolean =>
  session.type === 'strength' &&
  session.title === previous.title &&
  daysBetween(previous.date, session.date) === 1;

/** Sessions are made in order, because each run is capped by those before it. */
export function assemble(slots: Slot[], brief: Brief, isSingle = false): PlanSession[] {
  const runs = [...brief.running.recent];
  let previous: PlanSession | undefined;
  return slots.flatMap((slot) => {
    let session = sessionFor(slot, runs, brief, isSingle);
    // Sparing one part can leave the same muscles for two days running.
    if (
      session &&
      previous &&
      repeatsYesterday(session, previous) &&
      limitsOn(slot.date, brief.memory).spare.length > 0
    ) {
      session = sessionFor(
        { ...slot, kind: 'mobility', focus: undefined, keep: undefined },
        runs,
        brief,
        isSingle,
      );
    }
    previous = session;
    if (session?.distanceM) runs.push({ date: session.date, distanceM: session.distanceM });
    return session ?? [];
  });
}
