import { weightIn } from '@athlete/core/units';
import { describe, expect, test } from 'vitest';
import { FITNOTES_CSV, HEVY_CSV, STRONG_CSV } from '../../../test/historyFiles';
import { importFile } from '../../../test/importFile';

const readStrong = (csv: string | Buffer) => importFile(csv, { weightUnit: 'kg', timeZone: 'Europe/Paris' });

test('Strong: warm-ups stay warm-ups, rest timers are no sets, and times are local', async () => {
  const { workouts, report } = await readStrong(STRONG_CSV);
  expect(report).toMatchObject({
    workouts: 2,
    sets: 4,
    skipped: [],
    firstDate: '2026-03-02',
    lastDate: '2026-03-14',
  });
  expect(workouts[0]).toMatchObject({ title: 'Legs', durationMin: 38 });
  expect(workouts[1]).toMatchObject({
    startedAt: '2026-03-02T17:05:11.000Z',
    durationMin: 64,
    notes: 'Felt good\nBench Press (Barbell): Paused',
  });
  expect(workouts[1]!.exercises).toEqual([
    {
      name: 'Bench Press (Barbell)',
      sets: [
        { reps: 10, weightKg: 40, warmup: true },
        { reps: 8, weightKg: 62.5 },
      ],
    },
    { name: 'Plank', sets: [{ seconds: 90 }] },
  ]);
});

test('the weight unit is asked for only when the file states none, and a stated one wins', async () => {
  expect((await importFile(STRONG_CSV)).report?.needsWeightUnit).toBe(true);
  expect((await importFile(HEVY_CSV)).report?.needsWeightUnit).toBe(false);
  const { workouts } = await importFile(HEVY_CSV, { weightUnit: 'kg' });
  expect(workouts[0]!.exercises[0]!.sets.map(({ weightKg }) => weightIn(weightKg!, 'lb'))).toEqual([
    135, 225,
  ]);
});

test('Hevy: durations come from the end time, and months may be in another language', async () => {
  const { workouts } = await importFile(HEVY_CSV);
  expect(workouts.map(({ type, durationMin }) => [type, durationMin])).toEqual([
    ['strength', 47],
    ['cardio', 30],
  ]);
  expect(workouts[1]!.exercises[0]!.sets).toEqual([{ distanceM: 4_023.35, seconds: 1_500 }]);
  expect((await importFile(HEVY_CSV.replaceAll('Sep', 'août'))).workouts[0]!.date).toBe('2025-08-02');
});

test('FitNotes: a day is a workout, and an exercise’s rows need not be adjacent', async () => {
  const { workouts } = await importFile(FITNOTES_CSV);
  expect(workouts).toMatchObject([{ date: '2025-01-20', title: 'Biceps, Cardio', durationMin: 0 }]);
  expect(workouts[0]!.exercises).toEqual([
    {
      name: 'Barbell Curl',
      sets: [
        { reps: 10, weightKg: expect.closeTo(20.41) },
        { reps: 8, weightKg: 25 },
      ],
    },
    { name: 'Rowing Machine', sets: [{ distanceM: 2_000, seconds: 510 }] },
  ]);
});

describe('a file saved again by a spreadsheet', () => {
  const withDates = (first: string, second: string) =>
    STRONG_CSV.replaceAll('2026-03-02 18:05:11', first).replace('2026-03-14 09:30:00', second);

  test.each(
    Object.entries({
      'semicolons and decimal commas': STRONG_CSV.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2'),
      'units typed into cells': STRONG_CSV.replace('62.5', '62.5 kg').replace(',100,', ',１００,'),
      tabs: STRONG_CSV.replaceAll(',', '\t'),
      'a byte-order mark and CRLF': `\uFEFF${STRONG_CSV.replaceAll('\n', '\r\n')}`,
      'CR line ends': STRONG_CSV.replaceAll('\n', '\r'),
      'a title and empty rows': `My workouts,,,\n\n${STRONG_CSV.replaceAll('\n', '\n,,,,\n')}`,
      'a repeated header': STRONG_CSV + STRONG_CSV.split('\n')[0],
      'US dates': withDates('3/2/26 6:05:11 PM', '3/14/26 9:30:00 AM'),
      'British dates': withDates('02/03/2026 18:05:11', '14/03/2026 09:30'),
      'German dates': withDates('02.03.2026 18:05:11', '14.03.2026 09:30'),
      'month names': withDates('"Mon, March 2, 2026 18:05:11"', '14-Mar-26 09:30'),
      'UTC times': withDates('2026-03-02T17:05:11Z', '2026-03-14T09:30:00+01:00'),
      'date serials': withDates('46083.753599537', '46095.395833333'),
    }),
  )('with %s gives the same result', async (_, csv) => {
    expect(await readStrong(csv)).toEqual(await readStrong(STRONG_CSV));
  });
});

test.each([
  [
    'an ambiguous date',
    STRONG_CSV.replace(/2026-03-(02|14)/g, '02/03/2026'),
    /"02\/03\/2026 18:05:11" is ambiguous/,
  ],
  [
    'another encoding',
    Buffer.from(STRONG_CSV.replace('Push', 'Épaules'), 'latin1'),
    /save it again as "CSV UTF-8"/,
  ],
  ['an open quotation', STRONG_CSV.replace('"Squat (Barbell)"', '"Squat'), /Line 6 has a quotation mark/],
  ['a missing column', STRONG_CSV.replace('Reps', 'Times'), /no Reps column/],
  ['no dates', STRONG_CSV.replace('Date', 'When'), /no Date column/],
  ['another kind of table', 'Name,Amount\nRent,900', /Not a GPX/],
])('%s gets a message that names the cause', async (_, csv, message) => {
  expect((await readStrong(csv)).refusal).toMatch(message);
});

test('a bad row is reported by its line, and the others are read', async () => {
  const csv = STRONG_CSV.replace('Felt good', 'Felt\ngood')
    .replace('62.5', 'heavy')
    .replace('2026-03-14', '2026-02-30');
  expect((await readStrong(csv)).report).toMatchObject({
    sets: 2,
    skipped: [
      { name: 'file, line 5', reason: 'The weight "heavy" is not a number of zero or more.' },
      { name: 'file, line 7', reason: '"2026-02-30 09:30:00" is not a date.' },
    ],
  });
});

test('1,250 follows the file’s other numbers, and is questioned where they do not tell', async () => {
  const read = (other: string) =>
    readStrong(`Date;Exercise;Weight;Reps\n2026-03-02;Sled;1,250;5\n2026-03-02;Sled;${other};5`);
  expect((await read('62,5')).workouts[0]!.exercises[0]!.sets[0]!.weightKg).toBe(1.25);
  expect((await read('62.5')).workouts[0]!.exercises[0]!.sets[0]!.weightKg).toBe(1_250);
  expect((await read('62')).report?.skipped[0]?.reason).toBe('The weight "1,250" could be 1.250 or 1250.');
});
