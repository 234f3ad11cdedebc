import type { Focus, PlannedExercise, PlanSession } from '@athlete/core/api/coachPlan';
import type { CatalogueExercise, Muscle } from '@athlete/core/exercises/traits';
import type { Brief } from './brief';
import { exerciseCalled, isSteadyCardio, skillOf } from './exerciseChoice';
import { permittedExercises, type DayLimits } from './limits';
import type { Slot } from './outline';
import { isOneSided, repeated, secondsFor, warmUpMinutes } from './timing';
import { freshest, staleness } from './variety';

/** The permitted ones among `names`, in that order. */
const pick = (names: string[], permitted: CatalogueExercise[]): CatalogueExercise[] =>
  names.flatMap((name) => permitted.find((exercise) => exercise.name === name) ?? []);

const askedFor = ({ memory }: Brief, permitted: CatalogueExercise[]): CatalogueExercise[] =>
  (memory.include ?? []).flatMap((term) => exerciseCalled(term, permitted) ?? []);

/** The minutes to fill: fewer on a lighter day, and never more than `most`, however long the athlete has. */
function minutesFor(limits: DayLimits, slot: Slot, usual: number, most: number, brief: Brief): number {
  const effort = brief.memory.effort ?? 0;
  const base = Math.min(limits.minutes ?? usual, most);
  const eased = limits.lighter || slot.easing ? 0.7 : 1;
  return Math.max(4, Math.min(limits.minutes ?? Infinity, Math.round(base * eased * (1 + 0.15 * effort))));
}

const STEADY = ['Stationary Bike', 'Elliptical', 'Rowing Machine', 'Brisk Walk'];
const ON_REQUEST = ['Cycling', 'Swimming', 'Stair Climber', 'Treadmill Run'];

export function cardioSession(slot: Slot, limits: DayLimits, brief: Brief): PlanSession | undefined {
  const permitted = permittedExercises(limits);
  const asked = askedFor(brief, permitted).filter(({ name }) => [...STEADY, ...ON_REQUEST].includes(name));
  const options = asked.length > 0 ? asked : freshest(pick(STEADY, permitted), brief).slice(0, 3);
  const exercise = options[slot.turn % options.length];
  if (!exercise) return undefined;
  const minutes = minutesFor(
    limits,
    slot,
    30 + Math.min(slot.stage, 3) * 5,
    skillOf(brief) === 1 ? 40 : 60,
    brief,
  );
  return {
    date: slot.date,
    type: 'cardio',
    title: exercise.name.charAt(0) + exercise.name.slice(1).toLowerCase(),
    durationMin: minutes,
    note: 'Keep it steady: breathing harder than at rest, and still able to talk.',
    exercises: [{ name: exercise.name, equipment: exercise.equipment, sets: [{ seconds: minutes * 60 }] }],
  };
}

// Legs, upper body and trunk take turns, and those that use equipment come first.
// prettier-ignore
const STATIONS = [
  ['Kettlebell Swing', 'Dumbbell Thruster', 'Wall Ball', 'Kettlebell Goblet Squat', 'Goblet Squat', 'Medicine Ball Squat', 'Band Squat', 'Romanian Deadlift', 'Jump Squat', 'Bodyweight Squat', 'Glute Bridge'],
  ['Medicine Ball Chest Pass', 'Dumbbell Floor Press', 'Push-Up', 'Shadow Boxing'],
  ['Medicine Ball Slam', 'Mountain Climbers', 'Bicycle Crunch', 'Dead Bug'],
  ['Skater Jump', 'Jumping Jacks', 'Marching in Place'],
  ['Kettlebell Row', 'Dumbbell Row', 'Band Row', 'Barbell Row', 'Negative Pull-Up', 'Burpee', 'Superman'],
  ['Medicine Ball Twist', 'Plank', 'Reverse Crunch'],
];
const MOST_ROUNDS = 6;

export function circuitSession(slot: Slot, limits: DayLimits, brief: Brief): PlanSession | undefined {
  const permitted = permittedExercises(limits);
  const skilled = permitted.filter(({ level, name }) => level <= skillOf(brief) && !isOneSided(name));
  const minutes = minutesFor(limits, slot, 25, 45, brief);
  const warmUp = warmUpMinutes(minutes);
  const work = Math.max(20, Math.min(45, (skillOf(brief) === 1 ? 30 : 40) + 5 * (brief.memory.effort ?? 0)));
  const stations = [
    ...new Set([
      ...askedFor(brief, permitted).filter(({ name }) => !isSteadyCardio(name)),
      ...STATIONS.flatMap((names) => freshest(pick(names, skilled), brief).slice(0, 1)),
    ]),
  ];

  const asRounds = (count: number, rounds: number): PlannedExercise[] =>
    stations.slice(0, count).map(({ name, equipment }) => ({
      name,
      equipment,
      sets: repeated(rounds, { seconds: work }),
      restSec: Math.min(30, 60 - work),
    }));
  const [exercises] = [6, 5, 4, 3, 2]
    .flatMap((count) => Array.from({ length: MOST_ROUNDS }, (_, index) => asRounds(count, index + 1)))
    .filter((option) => option.length >= 2 && secondsFor(option) <= (minutes - warmUp) * 60)
    .sort((one, other) => secondsFor(other) + other.length * 45 - secondsFor(one) - one.length * 45);
  if (!exercises) return undefined;
  return {
    date: slot.date,
    type: 'cardio',
    title: 'Circuit',
    durationMin: warmUp + Math.ceil(secondsFor(exercises) / 60),
    note: `Warm up for ${warmUp} min. Then go round the list, one set of each: ${work} s of work and ${exercises[0]?.restSec} s of rest.`,
    exercises,
  };
}

const LOWER: Muscle[] = ['hamstrings', 'quads', 'calves', 'hips', 'glutes'];
const UPPER: Muscle[] = ['back', 'shoulders', 'chest'];
const STRETCHED: Partial<Record<Focus, Muscle[]>> = {
  legs: LOWER,
  glutes: ['hips', 'glutes'],
  back: ['back'],
  core: ['back'],
};
// prettier-ignore
const STRETCH_ORDER = [
  'Cat-Cow', 'Hip Flexor Stretch', 'Hamstring Stretch', 'Thoracic Rotation', 'Calf Stretch', 'Figure-Four Stretch', 'Doorway Chest Stretch',
  'Quad Stretch', "Child's Pose", 'Downward Dog', 'Wall Slide', 'Leg Swings', '90/90 Hip Switch', 'Arm Circles', 'Ankle Circles',
];
// A warm-up keeps moving: long holds are for afterwards.
// prettier-ignore
const WARM_UP_ORDER = [
  'Marching in Place', 'Leg Swings', 'Arm Circles', "World's Greatest Stretch", 'Ankle Circles', 'High Knees', 'Thoracic Rotation', 'Cat-Cow',
];
const HOLD_SEC = 45;
const SWITCH_SEC = 15;

export function mobilitySession(slot: Slot, limits: DayLimits, brief: Brief): PlanSession | undefined {
  const wanted = (slot.focus ?? []).flatMap((focus) => (focus === 'full' ? [] : (STRETCHED[focus] ?? UPPER)));
  const isWanted = ({ muscles: [main] }: CatalogueExercise): number =>
    main && wanted.includes(main) ? 1 : 0;
  const warmsUp = brief.memory.workout?.warmUp === true;
  const stretches = pick(warmsUp ? WARM_UP_ORDER : STRETCH_ORDER, permittedExercises(limits)).sort(
    (one, other) =>
      isWanted(other) - isWanted(one) || staleness(one.name, brief) - staleness(other.name, brief),
  );
  const minutes = minutesFor(limits, slot, 15, brief.memory.activity === 'mobility' ? 45 : 20, brief);
  const holds = minutes > stretches.length * 3 ? 4 : 2;
  const exercises = stretches.slice(0, Math.floor(minutes / holds)).map(({ name, equipment }) => ({
    name,
    equipment,
    sets: repeated(holds, { seconds: HOLD_SEC }),
    restSec: SWITCH_SEC,
  }));
  if (exercises.length === 0) return undefined;
  return {
    date: slot.date,
    type: 'mobility',
    title: warmsUp ? 'Warm-up' : 'Mobility',
    durationMin: Math.ceil(secondsFor(exercises) / 60),
    note: warmsUp
      ? 'Start gently and keep moving, a little quicker on each second set.'
      : 'Change sides between sets. Breathe slowly, and go only as far as a mild stretch.',
    exercises,
  };
}
