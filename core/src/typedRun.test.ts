import { expect, it } from 'vitest';
import { typedFrom, typedRunSchema } from './typedRun';

const now = () => new Date(2026, 2, 10, 18).getTime();
const typed = { date: '2026-03-10', title: '', notes: '', distance: '5', time: '25:00' };
const read = (changes: object) => typedRunSchema('km', now).safeParse({ ...typed, ...changes });

it.each([
  [{}, 5_000, 1_500],
  [{ distance: '12,5', time: '1:05:00' }, 12_500, 3_900],
  [{ time: '30' }, 5_000, 1_800],
])('reads %o', (changes, distanceM, movingSec) => {
  const run = read(changes).data!;
  expect(run).toMatchObject({ source: 'manual', distanceM, movingSec });
  expect(Date.parse(run.endedAt) - Date.parse(run.startedAt)).toBe(movingSec * 1_000);
});

it.each([
  [{ distance: '' }, 'distance', 'Enter the distance in km, such as 5.2.'],
  [{ distance: '5,000' }, 'distance', 'Type 5000 or 5.'],
  [{ distance: '12', time: '1:05' }, 'distance', 'Nobody runs 12.00 km in 1:05. Check both figures.'],
  [{ time: '25:75' }, 'time', 'Enter a time such as 25:00 or 1:05:00.'],
  [{ time: '0:00' }, 'time', 'Enter a time above zero.'],
  [{ date: '2026-03-11' }, 'date', 'That day has not come yet.'],
])('refuses %o at its field', (changes, field, message) => {
  expect(read(changes).error?.issues).toMatchObject([{ path: [field], message }]);
});

it('changes nothing that was not retyped', () => {
  const content = {
    source: 'gps' as const,
    date: '2026-03-01',
    startedAt: '2026-03-01T07:00:00.000Z',
    endedAt: '2026-03-01T07:31:00.000Z',
    distanceM: 5_003.217,
    movingSec: 1_500,
  };
  const run = { ...content, id: 'a', avgPaceSecPerKm: 299.8, bestEfforts: [], hasRoute: false };
  const edited = typedRunSchema('mi', now, run).parse({ ...typedFrom(run, 'mi'), title: ' Parkrun ' });
  expect(edited).toEqual({ ...content, title: 'Parkrun' });
});
