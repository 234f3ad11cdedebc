import { expect, it } from 'vitest';
import { logsToShare } from './sharedLogs';

it('shares thirty days of figures, and no route, note or time of day', () => {
  const run = { distanceM: 5_000, movingSec: 1_500, bestEfforts: [] };
  const workout = {
    date: '2026-03-31',
    title: 'Legs',
    type: 'strength' as const,
    durationMin: 40,
    exercises: [],
  };
  const personal = { notes: 'Met Sam', startedAt: '2026-03-31T07:00:00Z', route: [{ lat: 48.8, lng: 2.3 }] };
  const history = {
    runs: ['2026-04-01', '2026-03-02', '2026-03-01'].map((date) => ({ ...run, ...personal, date })),
    workouts: [{ ...workout, ...personal }],
  };
  expect(logsToShare(history, '2026-03-31')).toEqual({
    runs: [{ ...run, date: '2026-03-02' }],
    workouts: [workout],
  });
});
