import { isDeepStrictEqual } from 'node:util';
import type { PlanChange, PlanSession } from '@athlete/core/api/coachPlan';
import { describeMinutes, type DistanceUnit } from '@athlete/core/units';
import { roughDistance } from '../phrases';

/** "Long run, 12 km" or "Legs, 45 min". */
export function describeSession({ title, distanceM, durationMin }: PlanSession, units: DistanceUnit): string {
  return `${title}, ${distanceM ? roughDistance(distanceM, units) : describeMinutes(durationMin)}`;
}

function describeChange(before: PlanSession, after: PlanSession, units: DistanceUnit): string {
  const [was, now] = [describeSession(before, units), describeSession(after, units)];
  if (before.title !== after.title || after.type === 'run')
    return was === now ? `${now}, with new targets` : `${was} → ${now}`;

  const namesOf = ({ exercises = [] }: PlanSession): string[] => exercises.map(({ name }) => name);
  const gone = namesOf(before).filter((name) => !namesOf(after).includes(name));
  const come = namesOf(after).filter((name) => !namesOf(before).includes(name));
  const setsOf = ({ exercises = [] }: PlanSession): number => exercises.flatMap(({ sets }) => sets).length;
  if (come.length > 2) return `${now}, with other exercises`;
  if (come.length > 0 && gone.length > 0) return `${after.title}: ${gone.join(', ')} → ${come.join(', ')}`;
  if (setsOf(before) === setsOf(after)) return `${now}, with new targets`;
  return `${after.title}: ${setsOf(before)} → ${setsOf(after)} sets, ${describeMinutes(after.durationMin)}`;
}

/** The days on which two lists of sessions differ. */
export function changesBetween(
  before: PlanSession[],
  after: PlanSession[],
  units: DistanceUnit,
): PlanChange[] {
  const dates = [...new Set([...before, ...after].map(({ date }) => date))].sort();
  return dates.flatMap((date): PlanChange[] => {
    const [was, now] = [before, after].map((sessions) => sessions.find((session) => session.date === date));
    if (was && now)
      return isDeepStrictEqual(was, now)
        ? []
        : [{ date, kind: 'changed', summary: describeChange(was, now, units) }];
    if (was) return [{ date, kind: 'removed', summary: `${describeSession(was, units)} → Rest` }];
    return now ? [{ date, kind: 'added', summary: `Rest → ${describeSession(now, units)}` }] : [];
  });
}
