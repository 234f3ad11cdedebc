import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Plan, PlanSession } from '../api/coachPlan';
import { shiftDate } from '../calendar';
import { followedNote, trackPlan, type LoggedSession } from './planProgress';

const START = '2026-03-04';
const day = (offset: number) => shiftDate(START, offset);
const session = (offset: number, type: PlanSession['type'], title: string) => ({
  date: day(offset),
  type,
  title,
  durationMin: 30,
});
const planOf = (...sessions: PlanSession[]): Plan => ({ title: 'Plan', startDate: START, sessions });
const logged = (offset: number, type: LoggedSession['type'], title?: string) => ({
  id: `${offset}${type}`,
  date: day(offset),
  type,
  title,
});

const week = planOf(
  session(0, 'run', 'Easy run'),
  session(1, 'strength', 'Legs'),
  session(3, 'run', 'Easy run'),
  session(5, 'run', 'Long run'),
);
const statuses = (plan: Plan, log: LoggedSession[], today: number) =>
  trackPlan(plan, log, day(today)).map(({ status }) => status);

describe('trackPlan', () => {
  it('marks sessions from entries of the same kind and day', () => {
    expect(statuses(week, [logged(0, 'run'), logged(1, 'run')], 3)).toEqual([
      'done',
      'missed',
      'today',
      'upcoming',
    ]);
  });

  it('credits a session that was started from the plan on another day, and not that day’s own', () => {
    expect(statuses(week, [logged(3, 'run', 'Long run')], 3)).toEqual(['missed', 'missed', 'today', 'done']);
  });

  it('gives an entry to its own day before an earlier session of the same title', () => {
    expect(statuses(week, [logged(3, 'run', 'Easy run')], 3)).toEqual([
      'missed',
      'missed',
      'done',
      'upcoming',
    ]);
  });

  it('ignores what was logged before the plan began', () => {
    expect(statuses(week, [logged(-1, 'run', 'Easy run')], 0)[0]).toBe('today');
  });

  it('does not tick a single workout for other training that day', () => {
    const single = planOf(session(0, 'strength', 'Arms'));
    expect(statuses(single, [logged(0, 'strength', 'Legs')], 0)).toEqual(['today']);
    expect(statuses(single, [logged(0, 'strength', 'Arms')], 0)).toEqual(['done']);
  });

  it('never spends one entry on two sessions', () => {
    const entry = fc.record({
      id: fc.uuid(),
      date: fc.integer({ min: -2, max: 9 }).map(day),
      type: fc.constantFrom('run', 'strength'),
      title: fc.constantFrom('Easy run', 'Legs', 'Long run', undefined),
    });
    fc.assert(
      fc.property(fc.array(entry), (log) => {
        const spent = trackPlan(week, log, day(6)).flatMap(({ doneBy }) => doneBy ?? []);
        expect(new Set(spent).size).toBe(spent.length);
      }),
      { seed: 4 },
    );
  });
});

describe('followedNote', () => {
  const notes = [{}, { plan: planOf(session(0, 'strength', 'Arms')) }, { plan: week }];

  it('follows the newest plan, and returns to the week once a single workout is past', () => {
    expect(followedNote(notes, day(0))).toBe(notes[1]);
    expect(followedNote(notes, day(6))).toBe(notes[2]);
    expect(followedNote(notes, day(7))).toBeUndefined();
  });
});
