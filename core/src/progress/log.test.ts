import { expect, it } from 'vitest';
import { runOn, workoutOn } from '../../test/entries';
import { readLog, titleOf, type LogFilter } from './log';

const history = {
  workouts: [
    {
      ...workoutOn('2027-01-05', [{ name: 'Romanian Deadlift', sets: [] }], '2027-01-05T06:00:00Z'),
      title: 'Legs',
    },
    { ...workoutOn('2027-01-02', [{ name: 'Bench Press', sets: [] }]), title: 'Séance du matin' },
  ],
  runs: [runOn('2027-01-05'), runOn('2027-01-01', 5_000, 1_500, { title: 'Parkrun (hilly)' })],
};
const titles = (filter: Partial<LogFilter>, limit = 10) =>
  readLog(history, { kind: 'all', query: '', ...filter }, limit).map(titleOf);

it('puts workouts and runs in one order, newest first, a page at a time', () => {
  expect(titles({})).toEqual(['Run', 'Legs', 'Séance du matin', 'Parkrun (hilly)']);
  expect(titles({}, 2)).toEqual(['Run', 'Legs']);
});

it('filters by kind', () => {
  expect(titles({ kind: 'run' })).toEqual(['Run', 'Parkrun (hilly)']);
  expect(titles({ kind: 'workout', query: 'parkrun' })).toEqual([]);
});

it.each([
  ['MATIN seance ', ['Séance du matin']],
  ['bench', ['Séance du matin']],
  ['rdl', ['Legs']],
  ['(hil', ['Parkrun (hilly)']],
  ['swim', []],
])('finds "%s" by title or exercise, beyond the first page', (query, found) => {
  expect(titles({ query }, 1)).toEqual(found);
});
