import type { Focus } from '@athlete/core/api/coachPlan';
import { exerciseKey, findExercise } from '@athlete/core/exercises/names';
import type { CatalogueExercise, Equipment, Muscle } from '@athlete/core/exercises/traits';
import { wordsOf } from '@athlete/core/exercises/words';
import type { Brief } from './brief';
import { isCalled, permittedExercises, type DayLimits } from './limits';
import { freshest } from './variety';

type Test = (exercise: CatalogueExercise) => boolean;

const isolates =
  (muscle: Muscle): Test =>
  ({ pattern, muscles }) =>
    pattern === 'isolation' && muscles[0] === muscle;
const isRearDelt: Test = ({ pattern, muscles }) =>
  pattern === 'isolation' && muscles.includes('shoulders') && muscles.includes('back');
const rows: Test = ({ pattern }) => pattern === 'horizontal_pull';
const pullsDown: Test = ({ pattern }) => pattern === 'vertical_pull';
const backAlone: Test = ({ muscles, pattern, name }) =>
  muscles[0] === 'back' && (pattern === 'isolation' || pattern === 'core') && !name.includes('Shrug');
const bridges: Test = ({ name }) => /Bridge|Hip Thrust/.test(name);

/** Each place in a session, with what fills it and then what stands in. */
const PLACES = {
  squat: [({ pattern }) => pattern === 'squat'],
  hinge: [(exercise) => exercise.pattern === 'hinge' && !bridges(exercise), bridges],
  lunge: [({ pattern }) => pattern === 'lunge'],
  bridge: [bridges],
  press: [({ pattern, muscles }) => pattern === 'horizontal_push' && muscles[0] === 'chest'],
  overhead: [({ pattern, muscles }) => pattern === 'vertical_push' && muscles[0] === 'shoulders'],
  row: [rows, pullsDown, backAlone],
  pulldown: [pullsDown, rows, isRearDelt, backAlone],
  fly: [isolates('chest')],
  raise: [(exercise) => isolates('shoulders')(exercise) && !isRearDelt(exercise)],
  rear: [isRearDelt],
  biceps: [isolates('biceps'), ({ name }) => name === 'Chin-Up'],
  triceps: [isolates('triceps'), ({ muscles }) => muscles[0] === 'triceps'],
  hamstrings: [isolates('hamstrings'), bridges],
  quads: [isolates('quads')],
  hips: [isolates('glutes'), isolates('hips')],
  calves: [isolates('calves')],
  core: [({ pattern, muscles }) => pattern === 'core' && muscles[0] === 'core'],
  loadedCore: [
    ({ pattern, muscles, equipment }) =>
      (pattern === 'carry' || pattern === 'core') && muscles.includes('core') && equipment.length > 0,
  ],
} satisfies Record<string, Test[]>;
type Place = keyof typeof PLACES;

/** Large movements first. Where a focus has two layouts, its sessions take turns. */
// prettier-ignore
const LAYOUTS: Record<Focus, Place[][]> = {
  full: [
    ['squat', 'press', 'row', 'hinge', 'core', 'overhead', 'biceps', 'calves', 'triceps'],
    ['hinge', 'overhead', 'pulldown', 'lunge', 'press', 'core', 'triceps', 'rear', 'biceps'],
  ],
  upper: [
    ['press', 'row', 'overhead', 'pulldown', 'biceps', 'triceps', 'raise', 'core'],
    ['overhead', 'pulldown', 'press', 'row', 'triceps', 'biceps', 'rear', 'core'],
  ],
  legs: [
    ['squat', 'hinge', 'lunge', 'hamstrings', 'calves', 'core', 'quads', 'hips'],
    ['hinge', 'squat', 'bridge', 'lunge', 'core', 'calves', 'hips', 'quads'],
  ],
  push: [['press', 'overhead', 'press', 'raise', 'triceps', 'fly', 'triceps', 'core']],
  pull: [['pulldown', 'row', 'row', 'rear', 'biceps', 'pulldown', 'biceps', 'core']],
  chest: [['press', 'press', 'fly', 'press', 'triceps', 'fly', 'press']],
  back: [['pulldown', 'row', 'pulldown', 'row', 'rear', 'biceps', 'row']],
  shoulders: [['overhead', 'raise', 'rear', 'overhead', 'raise', 'rear']],
  arms: [['biceps', 'triceps', 'biceps', 'triceps', 'biceps', 'triceps']],
  biceps: [['biceps', 'biceps', 'biceps', 'row']],
  triceps: [['triceps', 'triceps', 'triceps', 'press']],
  glutes: [['bridge', 'hinge', 'lunge', 'squat', 'hips', 'bridge', 'hips']],
  core: [['core', 'loadedCore', 'core', 'core', 'core', 'core', 'core']],
};

/** What is left to train when the focus itself is ruled out. */
const ANYTHING: Place[] = [
  'press',
  'row',
  'squat',
  'hinge',
  'overhead',
  'pulldown',
  'lunge',
  'bridge',
  'core',
  'hips',
  'calves',
  'biceps',
  'triceps',
  'core',
  'core',
];
const FEWEST_EXERCISES = 4;
const HEAVY_PULL = /^(?:Sumo |Trap Bar )?Deadlift$/;

const FOR_BEGINNERS: (Equipment | undefined)[] = [
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'barbell',
  'pullup_bar',
  'band',
  'medicine_ball',
];
const FOR_MAIN_LIFTS: (Equipment | undefined)[] = [
  'barbell',
  'pullup_bar',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'band',
  'medicine_ball',
];
const FOR_THE_REST: (Equipment | undefined)[] = [
  'dumbbell',
  'cable',
  'machine',
  'kettlebell',
  'barbell',
  'pullup_bar',
  'band',
  'medicine_ball',
];

/** Done for many minutes at a time, so never as a set among others. */
export const isSteadyCardio = (name: string): boolean => ['Brisk Walk', 'Cycling', 'Swimming'].includes(name);

export const skillOf = ({ memory, stated }: Brief): number =>
  memory.level === 'advanced' ? 3 : stated.level === 'beginner' ? 1 : 2;

/** The permitted exercise that best fits a term such as "skull crusher". */
export function exerciseCalled(term: string, permitted: CatalogueExercise[]): CatalogueExercise | undefined {
  const exact = findExercise(term);
  if (exact && permitted.includes(exact)) return exact;
  const words = wordsOf(term);
  return permitted.find((exercise) => isCalled(exercise, words));
}

export interface Choice {
  exercises: CatalogueExercise[];
  /** False when the limits left too little of the focus, and other work took its place. */
  keptFocus: boolean;
}

function choose(focus: Focus[], turn: number, isSingle: boolean, limits: DayLimits, brief: Brief): Choice {
  const permitted = permittedExercises(limits);
  const asked = (brief.memory.include ?? [])
    .flatMap((term) => exerciseCalled(term, permitted) ?? [])
    .filter(({ pattern, name }) => pattern !== 'mobility' && !isSteadyCardio(name));
  const skill = skillOf(brief);
  const chosen: CatalogueExercise[] = [];

  const fill = (place: Place): void => {
    const order =
      skill === 1 ? FOR_BEGINNERS : chosen.length < 2 || place === 'bridge' ? FOR_MAIN_LIFTS : FOR_THE_REST;
    const isVariation = place === 'press' && chosen.some(({ name }) => name === 'Bench Press');
    const pushUps = chosen.filter(({ name }) => name.includes('Push-Up')).length;
    const cost = (exercise: CatalogueExercise): number => {
      if (asked.includes(exercise)) return -20;
      if (brief.lifts.has(exerciseKey(exercise.name))) return -10;
      // A second heavy pull from the floor, or deadlifts beside barbell squats, is too much for one day.
      const overloads = HEAVY_PULL.test(exercise.name)
        ? chosen.length > 0
        : exercise.name === 'Squat' && chosen.some(({ name }) => HEAVY_PULL.test(name));
      const rank =
        place === 'core'
          ? 0
          : order.includes(exercise.equipment[0])
            ? order.indexOf(exercise.equipment[0])
            : order.length;
      const suits = isVariation
        ? /^Incline Dumbbell/.test(exercise.name)
        : skill === 1 && exercise.name === 'Incline Push-Up';
      return (
        rank -
        (suits ? 0.5 : 0) +
        (exercise.name === 'Knee Push-Up' ? 1 : 0) +
        (overloads ? 5 : 0) +
        (exercise.level === 3 ? 1.5 : 0)
      );
    };
    for (const test of PLACES[place]) {
      const suitable = permitted
        .filter(
          (exercise) =>
            test(exercise) && !chosen.includes(exercise) && (exercise.level <= skill || cost(exercise) < 0),
        )
        .filter(({ name }) => !name.includes('Push-Up') || pushUps < (focus.includes('full') ? 2 : 3))
        .sort((one, other) => cost(one) - cost(other));
      const options = suitable.some((exercise) => asked.includes(exercise))
        ? suitable
        : freshest(suitable, brief);
      const [first] = options;
      if (!first) continue;
      const varies = place === 'core' && cost(first) >= 0;
      chosen.push(
        varies
          ? (options[(turn * 3 + chosen.length * (focus.includes('core') ? 1 : 0)) % options.length] ?? first)
          : first,
      );
      return;
    }
  };

  // A second focus gets a smaller share, and a lone emphasis about half of a full-body session.
  const share = focus[0] === 'full' && focus.length === 2 ? 3 : 2;
  const layouts = focus.map((each, index) =>
    (LAYOUTS[each][turn % LAYOUTS[each].length] ?? []).slice(0, index === 0 ? undefined : share),
  );
  const places = Array.from({ length: 9 }, (_, index) =>
    layouts.flatMap((layout) => layout[index] ?? []),
  ).flat();
  places.forEach(fill);
  const onFocus = chosen.filter(({ pattern }) => pattern !== 'core' || focus.includes('core')).length;
  const keptFocus = onFocus >= 2 || (isSingle && onFocus > 0);
  const wanted = keptFocus ? FEWEST_EXERCISES : FEWEST_EXERCISES + 3;
  if (!keptFocus) chosen.length = 0;
  const pulls = focus.every((each) => each === 'back' || each === 'pull');
  const nearest: Place[] = [...places.slice(0, 2), pulls ? 'bridge' : 'press', 'core'];
  for (const place of keptFocus ? [...nearest, ...ANYTHING] : ANYTHING) {
    if (chosen.length < wanted) fill(place);
  }

  // What was asked for by name must survive when time cuts the list short.
  const belongs = ({ muscles: [main] }: CatalogueExercise): boolean =>
    isSingle ||
    focus.includes('full') ||
    (main === 'forearms' && focus.some((each) => ['upper', 'pull', 'back', 'arms'].includes(each))) ||
    chosen.some(
      ({ muscles, compound }) =>
        muscles[0] === main || (compound && main === 'glutes' && muscles.includes(main)),
    );
  const promised = asked.filter(belongs);
  const lead = chosen
    .slice(0, 1)
    .filter((exercise) => exercise.compound && !promised.some(({ compound }) => compound));
  return { exercises: [...new Set([...lead, ...promised, ...chosen])], keptFocus };
}

// The sessions of a long plan repeat a few choices many times.
const choices = new WeakMap<Brief, Map<string, Choice>>();
const VARIATIONS = 6;

/** More exercises than a session has time for, the most important first. */
export function chooseExercises(
  focus: Focus[],
  turn: number,
  isSingle: boolean,
  limits: DayLimits,
  brief: Brief,
): Choice {
  const known = choices.get(brief) ?? new Map<string, Choice>();
  const key = JSON.stringify([focus, turn % VARIATIONS, isSingle, limits.equipment, limits.spare]);
  const choice = known.get(key) ?? choose(focus, turn % VARIATIONS, isSingle, limits, brief);
  choices.set(brief, known.set(key, choice));
  return choice;
}
