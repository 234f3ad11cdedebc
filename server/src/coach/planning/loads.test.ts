import { weightIn } from '@athlete/core/units';
import { describe, expect, it } from 'vitest';
import { lastLifts, nextTarget } from './loads';

const lift = (name: string, weightKg: number, reps: number[], stalledFor = 0) => ({
  name,
  weightKg,
  reps,
  stalledFor,
});

describe('the next target for a lift', () => {
  it.each([
    ['tops its range', lift('Bench Press', 60, [12, 12, 12]), 62.5, 8],
    ['is inside its range', lift('Bench Press', 60, [10, 9, 8]), 60, 9],
    ['makes all its fives', lift('Squat', 140, [5, 5, 5]), 145, 5],
    ['misses a five once', lift('Squat', 100, [5, 5, 3]), 100, 4],
    ['keeps missing', lift('Squat', 100, [5, 4, 3], 2), 90, 5],
    ['is a dumbbell', lift('Dumbbell Curl', 12, [12, 12]), 14, 8],
    ['is a dumbbell from a 2.5 kg rack', lift('Dumbbell Row', 22.5, [12, 12]), 25, 8],
    ['is a kettlebell', lift('Kettlebell Row', 16, [12, 12]), 20, 8],
    ['is body weight', lift('Pull-Up', 0, [7, 6]), 0, 7],
  ])('when it %s', (_, last, weightKg, reps) => {
    expect(nextTarget(last, 'kg', false)).toMatchObject({ weightKg, reps });
  });

  it('can be loaded in pounds, whatever unit was logged', () => {
    expect(weightIn(nextTarget(lift('Bench Press', 60, [12, 12, 12]), 'lb', false).weightKg, 'lb')).toBe(135);
  });

  it('drops a tenth after a break', () => {
    expect(nextTarget(lift('Squat', 100, [5, 5, 5]), 'kg', true).weightKg).toBe(90);
  });
});

it('takes the last working sets at the top weight, under any spelling', () => {
  const workout = (date: string, name: string, weightKg: number) => ({
    date,
    title: 'Push',
    type: 'strength' as const,
    durationMin: 40,
    exercises: [
      {
        name,
        sets: [
          { reps: 3, weightKg: 90, warmup: true },
          { reps: 8, weightKg },
          { reps: 12, weightKg: 40 },
        ],
      },
    ],
  });
  const workouts = [workout('2027-01-04', 'bench', 62.5), workout('2027-01-01', 'Bench Press (Barbell)', 60)];
  expect([...lastLifts({ runs: [], workouts }, {}).values()]).toEqual([
    { name: 'Bench Press', date: '2027-01-04', weightKg: 62.5, reps: [8], stalledFor: 0 },
  ]);
});
