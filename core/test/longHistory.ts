import type { RunEntry, WorkoutEntry } from '../src/api/training';
import { shiftDate } from '../src/calendar';
import { runOn, workoutOn } from './entries';

const DAYS = [
  {
    title: 'Push day',
    lifts: ['Bench Press', 'Overhead Press', 'Incline Dumbbell Press', 'Lateral Raise', 'Triceps Pushdown'],
  },
  { title: 'Pull day', lifts: ['Deadlift', 'Barbell Row', 'Lat Pulldown', 'Face Pull', 'Barbell Curl'] },
  { title: 'Leg day', lifts: ['Back Squat', 'Romanian Deadlift', 'Leg Press', 'Leg Curl', 'Calf Raise'] },
];
const DISTANCES_M = [5_020, 7_400, 3_200, 10_100, 6_300, 5_500, 14_000, 8_200, 4_100, 6_000, 21_200];

/** `count` workouts of 20 sets and `count` runs, newest first, at the rate of 1,000 each in five years. */
export function longHistory(count: number, today: string): { workouts: WorkoutEntry[]; runs: RunEntry[] } {
  const ages = Array.from({ length: count }, (_, age) => ({
    age,
    date: shiftDate(today, -Math.floor(age * 1.826)),
    form: 1 + 0.5 / (1 + age / 100) + 0.03 * Math.sin(age * 1.7),
  }));
  return {
    workouts: ages.map(({ age, date, form }) => {
      const { title, lifts } = DAYS[age % DAYS.length]!;
      const exercises = lifts.map((name, place) => ({
        name,
        sets: [10, 8, 8, 6].map((reps) => ({ reps, weightKg: 2.5 * Math.round((26 - place * 4) * form) })),
      }));
      return { ...workoutOn(date, exercises, `${date}T06:00:00Z`), title };
    }),
    runs: ages.map(({ age, date, form }) => {
      const distanceM = DISTANCES_M[age % DISTANCES_M.length]!;
      return runOn(date, distanceM, Math.round((0.23 * distanceM ** 1.07) / form));
    }),
  };
}
