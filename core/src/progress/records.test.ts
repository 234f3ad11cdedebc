import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyHistory, runOn, workoutOn } from '../../test/entries';
import type { WorkoutSet } from '../api/workouts';
import { KILOGRAMS_PER, type UnitChoice } from '../units';
import {
  exerciseRecords,
  recordsBrokenByRun,
  recordsBrokenByWorkout,
  runRecords,
  type PersonalRecord,
} from './records';
import { volumeKg } from './strength';
import { describeCategory, describeMeasure } from './wording';

const METRIC: UnitChoice = { units: 'km', weightUnit: 'kg' };
const inWords = (records: PersonalRecord[], choice = METRIC) =>
  records.map(
    (record) => `${describeCategory(record)}: ${describeMeasure(record.measure, record.value, choice)}`,
  );
const bench = (date: string, ...sets: WorkoutSet[]) => workoutOn(date, [{ name: 'Bench Press', sets }]);

describe('records broken by a workout', () => {
  const before = bench('2027-01-01', { reps: 5, weightKg: 100 });

  it('names each measure that it beat, with the old value', () => {
    const workout = workoutOn('2027-01-04', [{ name: 'bench', sets: [{ reps: 5, weightKg: 102.5 }] }]);
    const broken = recordsBrokenByWorkout(workout, [workout, before]);

    expect(inWords(broken)).toEqual(['Heaviest weight: 102.5 kg', 'Estimated 1RM: 119.6 kg']);
    expect(broken[0]).toMatchObject({ previous: 100, entryId: workout.id });
  });

  it('credits more reps at the same weight', () => {
    const broken = recordsBrokenByWorkout(bench('2027-01-04', { reps: 6, weightKg: 100 }), [before]);
    expect(inWords(broken)).toEqual(['Estimated 1RM: 120 kg']);
  });

  it.each([
    ['a tie', { reps: 5, weightKg: 100 }],
    ['a warm-up', { reps: 5, weightKg: 120, warmup: true }],
    ['a failed attempt', { reps: 0, weightKg: 120 }],
    ['a long light set', { reps: 50, weightKg: 60 }],
  ])('gives nothing for %s', (_, set) => {
    expect(recordsBrokenByWorkout(bench('2027-01-04', set), [before])).toEqual([]);
  });

  it('gives nothing the first time', () => {
    expect(recordsBrokenByWorkout(before, [before])).toEqual([]);
  });

  it('sees no gain in a rounded copy of the same lift', () => {
    const exact = bench('2027-01-01', { reps: 1, weightKg: 225 * KILOGRAMS_PER.lb });
    expect(recordsBrokenByWorkout(bench('2027-01-04', { reps: 1, weightKg: 102.06 }), [exact])).toEqual([]);
  });

  it('is judged against what came before it', () => {
    const [middle, later] = [
      bench('2027-01-02', { reps: 1, weightKg: 105 }),
      bench('2027-01-03', { reps: 1, weightKg: 110 }),
    ];
    expect(inWords(recordsBrokenByWorkout(middle, [later, middle, before]))).toEqual([
      'Heaviest weight: 105 kg',
    ]);
  });

  it('must beat a workout of the same date that has no time of day', () => {
    const untimed = bench('2027-01-02', { reps: 5, weightKg: 110 });
    const timed = { ...bench('2027-01-02', { reps: 5, weightKg: 105 }), startedAt: '2027-01-02T18:00:00Z' };
    expect(recordsBrokenByWorkout(timed, [before, untimed])).toEqual([]);
  });
});

describe('records', () => {
  it('has a measure for body weight, timed and distance sets', () => {
    const workout = workoutOn('2027-01-01', [
      { name: 'Pull-up', sets: [{ reps: 8 }, { reps: 11, weightKg: 0 }] },
      { name: 'Plank', sets: [{ seconds: 95 }] },
      { name: 'Rowing', sets: [{ seconds: 110, distanceM: 500 }] },
    ]);
    expect(inWords(exerciseRecords([workout]))).toEqual([
      'Most reps: 11 reps',
      'Longest set: 1:35',
      'Farthest set: 500 m',
    ]);
  });

  it('does not count the help of an assisted machine as weight lifted', () => {
    const workout = workoutOn('2027-01-01', [
      { name: 'Pull Up (Assisted)', sets: [{ reps: 8, weightKg: 30 }] },
    ]);
    expect(inWords(exerciseRecords([workout]))).toEqual(['Most reps: 8 reps']);
    expect(volumeKg(workout.exercises)).toBe(0);
  });

  it('ranks runs by length, best effort and band, in either unit', () => {
    const short = runOn('2027-01-01', 5_000, 1_500, { bestEfforts: [{ name: '5k', seconds: 1_500 }] });
    const long = runOn('2027-01-03', 10_000, 3_100, { bestEfforts: [{ name: '5k', seconds: 1_480 }] });

    expect(inWords(runRecords([long, short]), { units: 'mi', weightUnit: 'lb' })).toEqual([
      'Longest run: 6.21 mi',
      'Fastest 5 km: 24:40',
      'Best pace, 5 km+: 8:03 /mi',
      'Best pace, 10 km+: 8:19 /mi',
    ]);
    expect(inWords(recordsBrokenByRun(long, [short, long]))).toEqual([
      'Longest run: 10.00 km',
      'Fastest 5 km: 24:40',
    ]);
  });

  it('leaves a tie with the run that set it', () => {
    const [first, second] = [runOn('2027-01-01'), runOn('2027-01-02')];
    expect(runRecords([second, first]).map(({ entryId }) => entryId)).toEqual([first.id, first.id]);
  });

  it('agrees with what a new entry is said to break', () => {
    const takenBy = (id: string, before: PersonalRecord[], after: PersonalRecord[]) =>
      after.filter(({ key, entryId }) => entryId === id && before.some((old) => old.key === key));
    const keys = (records: PersonalRecord[]) => records.map(({ key }) => key).sort();

    fc.assert(
      fc.property(anyHistory, ({ workouts: [someWorkout, ...workouts], runs: [someRun, ...runs] }) => {
        fc.pre(someWorkout !== undefined && someRun !== undefined);
        const [workout, run] = [
          { ...someWorkout, date: '2028-01-01' },
          { ...someRun, date: '2028-01-01' },
        ];
        expect(keys(recordsBrokenByWorkout(workout, workouts))).toEqual(
          keys(takenBy(workout.id, exerciseRecords(workouts), exerciseRecords([workout, ...workouts]))),
        );
        expect(keys(recordsBrokenByRun(run, runs))).toEqual(
          keys(takenBy(run.id, runRecords(runs), runRecords([run, ...runs]))),
        );
      }),
      { seed: 6 },
    );
  });
});
