import type { Focus, PlannedExercise, PlannedSet, PlanSession } from '@athlete/core/api/coachPlan';
import { exerciseKey, findExercise } from '@athlete/core/exercises/names';
import type { CatalogueExercise } from '@athlete/core/exercises/traits';
import { listOf } from '../phrases';
import type { Brief } from './brief';
import { chooseExercises, skillOf } from './exerciseChoice';
import type { DayLimits } from './limits';
import { inFives, loadable, nextTarget, nextWeight } from './loads';
import type { Slot } from './outline';
import { isOneSided, repeated, secondsFor, warmUpMinutes } from './timing';

const FOCUS_TITLES: Record<Focus, string> = {
  full: 'Full body',
  upper: 'Upper body',
  legs: 'Legs',
  push: 'Push',
  pull: 'Pull',
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  biceps: 'Biceps',
  triceps: 'Triceps',
  glutes: 'Glutes',
  core: 'Core',
};

const USUAL_MINUTES = { fiveByFive: 65, withEquipment: 50, without: 35 };
/** A usual session leaves this much of its time in hand, which a harder one then uses. */
const USUAL_FILL = 0.93;
const HARD_BODYWEIGHT = /Pull-Up|Chin-Up|^Dip|Pike|Diamond|Pistol|Nordic|Hanging/;

function usualSet(
  exercise: CatalogueExercise,
  isMain: boolean,
  slot: Slot,
  brief: Brief,
  effort: number,
): PlannedSet {
  const skill = skillOf(brief);
  const progress = Math.min(slot.stage, 4);
  if (exercise.measure === 'timed') return { seconds: 10 + 10 * skill + 5 * (progress + effort) };
  if (exercise.measure === 'bodyweight') {
    const usual = HARD_BODYWEIGHT.test(exercise.name)
      ? 2 + 2 * skill
      : isOneSided(exercise.name)
        ? 6 + 2 * skill
        : Math.max(10, 6 + 3 * skill);
    return { reps: Math.max(3, usual + progress + effort) };
  }
  if (exercise.name.includes('Swing')) return { reps: 15 };
  const isHeavy = isMain && exercise.equipment[0] === 'barbell';
  if (
    isHeavy &&
    (brief.memory.goal === 'strength' || exercise.name === 'Deadlift' || exercise.pattern === 'power')
  )
    return { reps: 5 };
  return { reps: isHeavy && skill > 1 ? 8 : exercise.compound ? 10 : 12 };
}

/** The set with the athlete's own weight and reps, where any are known. */
function loadedSet(
  exercise: CatalogueExercise,
  set: PlannedSet,
  slot: Slot,
  limits: DayLimits,
  brief: Brief,
): PlannedSet {
  const { weightUnit, afterBreak } = brief;
  const implement = exercise.equipment[0];
  const { maxLoadKg = Infinity } = limits;
  const last = brief.lifts.get(exerciseKey(exercise.name));
  if (!last || set.seconds) {
    // With only a light weight at hand, the big movements take all of it.
    const takesAll =
      exercise.measure === 'weight' && ['squat', 'hinge', 'horizontal_pull'].includes(exercise.pattern);
    return takesAll &&
      maxLoadKg <= (implement === 'kettlebell' && skillOf(brief) > 1 ? 24 : 16) &&
      implement !== 'barbell'
      ? { ...set, weightKg: maxLoadKg }
      : set;
  }
  const usual = nextTarget(last, weightUnit, afterBreak);
  const wantsFives =
    set.reps === 5 && brief.memory.goal === 'strength' && usual.weightKg > 0 && usual.reps > 7;
  const target = wantsFives ? inFives(usual, weightUnit, implement) : usual;
  if (target.weightKg === 0) return { reps: Math.min(target.reps, 30) };
  let { weightKg } = target;
  for (let stage = 2; stage <= Math.min(slot.stage, 8); stage += 2) {
    const heavier = nextWeight(weightKg, weightUnit, implement);
    if (heavier <= target.weightKg * (1 + 0.025 * stage)) weightKg = heavier;
  }
  if (limits.lighter || slot.easing || (brief.memory.effort ?? 0) < 0)
    weightKg = loadable(weightKg * 0.9, weightUnit, implement);
  return { reps: Math.min(target.reps, 30), weightKg: Math.min(weightKg, maxLoadKg) };
}

function setCount(
  exercise: CatalogueExercise,
  set: PlannedSet,
  isMain: boolean,
  minutes: number,
  brief: Brief,
): number {
  // Five sets of deadlifts is more than anyone recovers from beside squats.
  if (brief.memory.split === 'five_by_five' && set.reps === 5 && exercise.name !== 'Deadlift') return 5;
  const isBeginner = skillOf(brief) === 1;
  if (minutes <= (isBeginner ? 30 : 20)) return 2;
  const hasTime = minutes >= (isMain ? 60 : 75);
  return hasTime && exercise.compound && !isBeginner ? 4 : 3;
}

/** In seconds. Short sessions cannot afford full rests. */
function restAfter({ name, measure, compound }: CatalogueExercise, set: PlannedSet, minutes: number): number {
  const isHeavy = measure === 'weight' && (set.reps ?? 10) <= 6;
  if (minutes <= 20) return 30;
  if (minutes <= 35) return isHeavy ? 120 : 45;
  if (isHeavy) return 180;
  if (!compound || (measure !== 'weight' && !HARD_BODYWEIGHT.test(name))) return 60;
  return minutes >= 60 ? 120 : 90;
}

/** Shortens rests, then drops sets from the end, until the work fits. */
function squeeze(exercises: PlannedExercise[], budgetSec: number): void {
  const overruns = (): boolean => secondsFor(exercises) > budgetSec;
  for (let round = 0; round < 3 && overruns(); round++) {
    for (const exercise of exercises.toReversed()) {
      if (overruns()) exercise.restSec = Math.max(30, (exercise.restSec ?? 0) - 15);
    }
  }
  while (overruns()) {
    const fullest = exercises.toReversed().sort((one, other) => other.sets.length - one.sets.length)[0];
    if (!fullest) return;
    if (fullest.sets.length > 1) fullest.sets.pop();
    else exercises.pop();
  }
}

/** Large movements come first, and the trunk last. */
function placeInSession({ name }: PlannedExercise): number {
  const known = findExercise(name);
  return known?.compound ? 0 : known?.pattern === 'core' ? 2 : 1;
}

function titleFor(
  focus: Focus[],
  exercises: CatalogueExercise[],
  keptFocus: boolean,
): { title: string; focus: Focus[] } {
  const isLower = ({ muscles: [main] }: CatalogueExercise): boolean =>
    /quads|hamstrings|glutes|calves|hips/.test(main ?? '');
  const work = exercises.filter(({ pattern }) => pattern !== 'core');
  const lower = work.filter(isLower).length;
  const actual: Focus =
    work.length === 0 ? 'core' : lower === 0 ? 'upper' : lower === work.length ? 'legs' : 'full';
  const shown = keptFocus && !focus.includes('full') ? focus : [actual];
  const [first = '', ...others] = shown.map((each) => FOCUS_TITLES[each]);
  return { title: listOf([first, ...others.map((name) => name.toLowerCase())]), focus: shown };
}

export function strengthSession(
  slot: Slot,
  limits: DayLimits,
  brief: Brief,
  isSingle: boolean,
): PlanSession | undefined {
  const { memory } = brief;
  const effort = memory.effort ?? 0;
  const style =
    memory.equipment.length === 0
      ? 'without'
      : memory.split === 'five_by_five'
        ? 'fiveByFive'
        : 'withEquipment';
  const minutes = limits.minutes ?? USUAL_MINUTES[style];
  const warmUp = warmUpMinutes(minutes);
  const budgetSec = (minutes - warmUp) * 60;
  const fillSec = budgetSec * (effort > 0 ? 1 : USUAL_FILL);
  const focus = slot.focus ?? ['full'];
  const emphasis = focus.includes('full') && !isSingle ? (memory.emphasis ?? []) : [];
  const choice = chooseExercises([...focus, ...emphasis], slot.turn, isSingle, limits, brief);

  const exercises: PlannedExercise[] = [];
  const used: CatalogueExercise[] = [];
  for (const exercise of choice.exercises.slice(0, skillOf(brief) === 1 ? 6 : 8)) {
    const isMain = exercise.compound && exercises.length < (memory.goal === 'strength' ? 3 : 2);
    const set = loadedSet(exercise, usualSet(exercise, isMain, slot, brief, effort), slot, limits, brief);
    const planned = {
      name: exercise.name,
      equipment: exercise.equipment,
      sets: repeated(setCount(exercise, set, isMain, minutes, brief), set),
      restSec: restAfter(exercise, set, minutes),
    };
    if (exercises.length >= 3 && secondsFor([...exercises, planned]) > fillSec) continue;
    exercises.push(planned);
    used.push(exercise);
  }

  squeeze(exercises, budgetSec);
  const setChange =
    effort - (limits.lighter || slot.easing || (brief.afterBreak && slot.stage === 0) ? 1 : 0);
  exercises.forEach((exercise, index) => {
    const [set = {}] = exercise.sets;
    const change = setChange > 0 && index >= 3 ? setChange - 1 : setChange;
    exercise.sets = repeated(Math.max(1, exercise.sets.length + change), set);
  });
  if (limits.lighter && exercises.length > 4) exercises.pop();
  squeeze(exercises, limits.minutes ? budgetSec : Infinity);
  if (exercises.length === 0) return undefined;

  const needsWeights = used.some(
    ({ measure }, index) => measure === 'weight' && exercises[index]?.sets[0]?.weightKg === undefined,
  );
  const spareReps = limits.lighter || slot.easing ? 'four' : effort > 0 ? 'one or two' : 'two or three';
  return {
    date: slot.date,
    type: 'strength',
    ...titleFor(focus, used.slice(0, exercises.length), choice.keptFocus),
    durationMin: warmUp + Math.ceil(secondsFor(exercises) / 60),
    note: [
      `Warm up for ${warmUp} min.`,
      needsWeights
        ? `Where no weight is given, pick one that leaves ${spareReps} reps to spare.`
        : `Stop each set with ${spareReps} reps to spare.`,
      exercises.some(({ name }) => isOneSided(name)) ? 'One-sided moves count each side.' : '',
    ]
      .join(' ')
      .trim(),
    exercises: exercises.toSorted((one, other) => placeInSession(one) - placeInSession(other)),
  };
}
