import type { PlannedExercise, PlannedSet } from '@athlete/core/api/coachPlan';
import { EXERCISES } from '@athlete/core/exercises/catalogue';

const SECONDS_A_REP = 3;
const CHANGEOVER_SEC = 30;
const ONE_SIDED =
  /Single-Leg|Lunge|Split Squat|Step-Up|Side Plank|^Dumbbell Row|Kettlebell Row|Bird Dog|Clamshell|Pistol|Suitcase/;
const oneSided = new Set(EXERCISES.map(({ name }) => name).filter((name) => ONE_SIDED.test(name)));

/** Its sets are done once on each side. */
export const isOneSided = (name: string): boolean => oneSided.has(name);

/** Work, rests and setting up. An exercise with no stated rest is one unbroken block. */
export function secondsFor(exercises: PlannedExercise[]): number {
  const work = ({ reps = 0, seconds }: PlannedSet): number => seconds ?? reps * SECONDS_A_REP;
  return exercises.reduce((total, { name, sets, restSec }) => {
    const working = sets.reduce((sum, set) => sum + work(set), 0) * (isOneSided(name) ? 2 : 1);
    return (
      total +
      working +
      (restSec === undefined ? 0 : restSec * sets.length + (restSec > 30 ? CHANGEOVER_SEC : 0))
    );
  }, 0);
}

export const warmUpMinutes = (minutes: number): number => (minutes >= 30 ? 5 : minutes >= 15 ? 3 : 1);

export const repeated = (count: number, set: PlannedSet): PlannedSet[] =>
  new Array<PlannedSet>(count).fill(set);
